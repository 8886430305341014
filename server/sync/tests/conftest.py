import pytest
import time_machine

from sync.tests.device import Device
from sync.tests.payloads import NOW, build_care_need


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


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
