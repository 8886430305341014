"""Development settings. They need no environment variable, Redis or mail server."""

from config.base_settings import *  # noqa: F403
from config.base_settings import INSTALLED_APPS, MIDDLEWARE, RATE_LIMITS

SECRET_KEY = "development-only"
# A phone reaches the server by the computer's address in the local network.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
RATE_LIMITS = {name: (100_000, window) for name, (_, window) in RATE_LIMITS.items()}
