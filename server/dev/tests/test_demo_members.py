import pytest
from django.core.management import call_command

pytestmark = pytest.mark.urls("dev.urls")


def test_seeded_members_are_listed(client):
    call_command("seed_demo")

    assert client.get("/dev/demo-members").json() == [
        {"email": "ana@example.com", "displayName": "Ana"},
        {"email": "luis@example.com", "displayName": "Luis"},
    ]


def test_other_accounts_are_not_listed(client, owner):
    assert client.get("/dev/demo-members").json() == []
