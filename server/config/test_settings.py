"""Settings for pytest, mypy and schema generation."""

from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, DATABASES

SECRET_KEY = "test-only"

# Concurrency tests need a file: connections to an in-memory database do not wait for its locks.
if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    DATABASES["default"]["TEST"] = {"NAME": BASE_DIR / "test.sqlite3"}
