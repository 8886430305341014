from datetime import timedelta

from django.core.management import call_command


def test_earlier_cursor_gets_a_snapshot(owner_client, clock):
    cursor = owner_client.get("/sync").json()["cursor"]
    clock.shift(timedelta(hours=1))

    call_command("reset_sync_cursors")

    assert owner_client.get("/sync", {"since": cursor}).json()["isSnapshot"]
