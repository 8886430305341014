import pytest
from django.db import transaction

from core.tests.sockets import open_refusing_port, open_unresponsive_port
from households.broadcast import broadcast_change


@pytest.fixture(params=[open_refusing_port, open_unresponsive_port])
def unavailable_redis(request, settings):
    with request.param() as port:
        settings.REDIS_TIMEOUT_SECONDS = 0.05
        settings.CHANNEL_LAYERS = {
            "default": {
                "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
                "CONFIG": {"hosts": [f"redis://127.0.0.1:{port}"]},
            }
        }
        yield


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("unavailable_redis")
def test_write_succeeds_without_redis(household, owner_client):
    response = owner_client.post("/households/invite")

    household.refresh_from_db()
    assert response.json()["inviteCode"] == household.invite_code


def test_rolled_back_write_is_not_broadcast(household, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks, transaction.atomic():
        broadcast_change(household_id=household.id)
        transaction.set_rollback(True)

    assert callbacks == []
