import pytest
import time_machine

from sync.tests.device import Device
from sync.tests.payloads import NOW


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
