from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone


def test_earlier_cursor_gets_a_snapshot(owner_client, time_machine):
    cursor = owner_client.get("/sync").json()["cursor"]
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    call_command("reset_sync_cursors")

    assert owner_client.get("/sync", {"since": cursor}).json()["isSnapshot"]
