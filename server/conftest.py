import re

import pytest
from django.db import connection
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from core.tests.clock import NOW
from households.tests.factories import HouseholdFactory, MembershipFactory


@pytest.fixture(scope="session")
def django_db_modify_db_settings(tmp_path_factory):
    """Gives SQLite a file: connections to an in-memory database do not wait for its locks."""
    if connection.vendor == "sqlite":
        connection.settings_dict["TEST"]["NAME"] = tmp_path_factory.mktemp("db") / "test.sqlite3"


@pytest.fixture(autouse=True)
def clock(time_machine):
    """The current time, stopped at NOW until a test calls `shift` or `move_to`."""
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def household(db):
    return HouseholdFactory()


@pytest.fixture
def owner(household):
    """The first member of `household`."""
    return MembershipFactory(household=household).user


@pytest.fixture
def partner(household, owner):
    """The second member of `household`."""
    return MembershipFactory(household=household).user


@pytest.fixture
def outsider(db):
    """The sole member of another household."""
    return MembershipFactory().user


@pytest.fixture
def newcomer(db):
    """A user without a household."""
    return UserFactory()


@pytest.fixture
def client(db):
    """A client without a session."""
    return APIClient()


@pytest.fixture
def create_client(db):
    """A function that signs a user in on a new device and returns its client."""
    return lambda user: APIClient(HTTP_AUTHORIZATION=f"Bearer {issue_token(user=user)}")


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def partner_client(create_client, partner):
    return create_client(partner)


@pytest.fixture
def outsider_client(create_client, outsider):
    return create_client(outsider)


@pytest.fixture
def newcomer_client(create_client, newcomer):
    return create_client(newcomer)


@pytest.fixture
def request_code(client, mailoutbox):
    """A function that requests a sign-in code and returns it from the e-mail."""

    def request_and_read_code(email, **fields):
        client.post("/auth/request", {"email": email, **fields})
        return re.search(r"\d{6}", mailoutbox[-1].body)[0]

    return request_and_read_code
