import pytest

from accounts.tokens import issue_token
from sync.tests.device import Device
from sync.tests.payloads import build_care_need


@pytest.fixture
def owner_device(owner, owner_client):
    return Device(owner, owner_client)


@pytest.fixture
def partner_device(partner, partner_client):
    return Device(partner, partner_client)


@pytest.fixture
def outsider_device(outsider, outsider_client):
    return Device(outsider, outsider_client)


@pytest.fixture
def newcomer_device(newcomer, newcomer_client):
    return Device(newcomer, newcomer_client)


@pytest.fixture
def token(owner):
    """A bearer token of `owner`."""
    return issue_token(user=owner)


@pytest.fixture
def care_need(owner_device):
    return owner_device.save("careNeed", build_care_need())


@pytest.fixture
def shift(owner_device):
    return owner_device.save_shift()


@pytest.fixture
def gap(care_need, shift, owner_device):
    """The conflict of a sole member who works through WEDNESDAY's care window."""
    [conflict] = owner_device.pull()["conflicts"]
    return conflict
