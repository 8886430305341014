"""Settings for pytest, mypy and schema generation."""

from config.base_settings import *  # noqa: F403

SECRET_KEY = "test-only"
