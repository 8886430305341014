import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token
from households.tests.factories import HouseholdFactory, MembershipFactory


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
