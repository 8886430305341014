from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.models import SignInCode, User
from core.tests.concurrency import run_in_parallel
from core.tests.sockets import open_refusing_port, open_unresponsive_port

EMAIL = "sam@example.com"

pytestmark = pytest.mark.django_db


def post_request(email=EMAIL, **request_meta):
    return APIClient().post("/auth/request", {"email": email}, **request_meta)


def post_requests(count):
    return [post_request().status_code for _ in range(count)]


@pytest.fixture(params=[open_refusing_port, open_unresponsive_port])
def unavailable_smtp(request, settings):
    with request.param() as port:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
        settings.EMAIL_TIMEOUT = 0.05
        yield


def test_code_is_sent_to_the_normalized_address(mailoutbox):
    post_request("  Sam@Example.COM ")

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_response_does_not_reveal_whether_the_account_exists(owner):
    responses = [post_request(owner.email), post_request(EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_request_creates_no_account():
    post_request()

    assert not User.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_subject"),
    [({}, "{} is your Twoshift code"), ({"language": "es"}, "{} es tu código de Twoshift")],
)
def test_email_is_in_the_requested_language(request_code, mailoutbox, fields, expected_subject):
    code = request_code(EMAIL, **fields)

    assert mailoutbox[0].subject == expected_subject.format(code)


def test_neither_code_nor_address_is_stored_in_plain_text(request_code):
    code = request_code(EMAIL)

    assert {code, EMAIL}.isdisjoint(SignInCode.objects.values_list().get())


def test_revoked_token_does_not_block_the_request():
    assert post_request(HTTP_AUTHORIZATION="Bearer revoked").status_code == 204


@pytest.mark.parametrize(
    "email",
    [
        "sam",
        "sam@example",
        "sam@example.com\nBcc: eve@example.com",
        '"sam"@example.com',
        "=?utf-8?q?sam?=@example.com",
    ],
)
def test_invalid_address_is_refused(email):
    assert post_request(email).json() == {
        "code": "invalid",
        "message": "email: Enter a valid email address.",
    }


@pytest.mark.parametrize("email", ["josé@example.com", "sam@españa.example"])
def test_non_ascii_address_is_refused_with_its_cause(email):
    assert post_request(email).json()["message"] == "email: Must contain only ASCII characters."


def test_sixth_request_in_an_hour_is_refused():
    assert post_requests(6) == [204] * 5 + [429]


def test_refusal_says_when_to_retry(clock):
    post_requests(5)
    clock.shift(timedelta(minutes=59))

    assert post_request().headers["Retry-After"] == "60"


def test_refused_requests_do_not_count_toward_the_daily_limit(clock):
    post_requests(12)
    clock.shift(timedelta(hours=1))

    assert post_requests(5) == [204] * 5


def test_eleventh_request_in_a_day_is_refused(clock):
    for _ in range(2):
        post_requests(5)
        clock.shift(timedelta(hours=1))

    assert "sign_in_address_daily" in post_request().json()["message"]


def test_fifty_first_request_from_an_ip_address_is_refused():
    status_codes = [post_request(f"user{index}@example.com").status_code for index in range(51)]

    assert status_codes == [204] * 50 + [429]


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_cannot_exceed_the_limit():
    responses = run_in_parallel([post_request] * 16)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 11


@pytest.mark.usefixtures("unavailable_smtp")
def test_smtp_failure_is_reported():
    response = post_request()

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


@pytest.mark.usefixtures("unavailable_smtp")
def test_smtp_failure_does_not_count_toward_the_address_limits():
    assert post_requests(11) == [503] * 11


@pytest.mark.usefixtures("unavailable_smtp")
def test_smtp_failure_is_logged_without_the_address(caplog):
    post_request()

    assert "sign_in failed" in caplog.text
    assert EMAIL not in caplog.text
