"""Settings for pytest, mypy and schema generation."""

from config.base_settings import *  # noqa: F403
from config.base_settings import INSTALLED_APPS

SECRET_KEY = "test-only"
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
