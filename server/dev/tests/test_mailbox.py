import pytest
from django.core.mail import send_mail


@pytest.fixture(autouse=True)
def dev_settings(settings):
    settings.ROOT_URLCONF = "dev.urls"
    settings.EMAIL_BACKEND = "dev.mailbox.MailboxBackend"


def send_message(subject, recipient):
    send_mail(subject, "Body", from_email=None, recipient_list=[recipient])


def test_code_from_the_mailbox_signs_in(client):
    client.post("/auth/request", {"email": "sam@example.com"})

    code = client.get("/dev/mailbox").json()["code"]

    response = client.post("/auth/verify", {"email": "sam@example.com", "code": code})
    assert response.status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_subject"), [({}, "Third"), ({"email": " SAM@example.com "}, "Second")]
)
def test_latest_matching_message_is_returned(client, query, expected_subject):
    send_message("First", "sam@example.com")
    send_message("Second", "sam@example.com")
    send_message("Third", "kim@example.com")

    assert client.get("/dev/mailbox", query).json()["subject"] == expected_subject


def test_message_without_a_code_has_a_null_code(client):
    send_message("Conflicts", "sam@example.com")

    assert client.get("/dev/mailbox").json()["code"] is None


def test_address_without_a_message_is_not_found(client):
    send_message("First", "sam@example.com")

    assert client.get("/dev/mailbox", {"email": "kim@example.com"}).status_code == 404
