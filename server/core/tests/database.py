import os
from urllib.parse import urlsplit

from django.db import connection


def get_test_database_url():
    """Return the DATABASE_URL with which a child process reaches the test database."""
    name = connection.settings_dict["NAME"]
    if connection.vendor == "sqlite":
        return f"sqlite:///{name}"
    return urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{name}").geturl()
