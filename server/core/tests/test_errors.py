import pytest
from django.db import OperationalError, connection

from core.errors import describe_error


def post_body(client, body, content_type="application/json"):
    response = client.post("/auth/request", body, content_type=content_type)
    return response.status_code, response.json()["code"]


def fail_queries_with(exception):
    def raise_exception(*query):
        raise exception

    return connection.execute_wrapper(raise_exception)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="not UTF-8"),
        pytest.param(b'{"email": "\\ud800"}', id="lone surrogate"),
        pytest.param(b'{"email": NaN}', id="NaN"),
        pytest.param(b'{"language": ' + b"[" * 1000 + b"]" * 1000 + b"}", id="1,000 levels"),
        pytest.param(b"[" * 100_000, id="100,000 levels"),
    ],
)
def test_malformed_json_is_a_parse_error(client, body):
    assert post_body(client, body) == (400, "parse_error")


@pytest.mark.parametrize("body", [b"null", b"[]", b"1", b'"text"', b""])
def test_body_that_is_not_an_object_is_invalid(client, body):
    assert post_body(client, body) == (400, "invalid")


def test_body_over_five_megabytes_is_too_large(client):
    assert post_body(client, b" " * (5 * 1024 * 1024 + 1)) == (413, "body_too_large")


def test_body_of_another_media_type_is_unsupported(client):
    assert post_body(client, b"email", "text/plain") == (415, "unsupported_media_type")


def test_query_with_too_many_parameters_is_a_parse_error(owner_client):
    response = owner_client.get("/holidays?" + "a=1&" * 1001)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_unknown_path_is_not_found(client):
    response = client.get("/health/")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unknown_host_is_a_bad_request(client):
    response = client.get("/health", headers={"Host": "other.example"})

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_lock_timeout_asks_for_a_retry(client):
    with fail_queries_with(OperationalError("database is locked")):
        response = client.get("/health")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")


def test_unexpected_exception_reveals_no_detail(client):
    client.raise_request_exception = False

    with fail_queries_with(RuntimeError("detail")):
        response = client.get("/health")

    assert response.json() == {"code": "server_error", "message": "A server error occurred."}


@pytest.mark.parametrize(
    ("detail", "expected_message"),
    [
        ({"repeat": {"until": ["Too late."]}}, "repeat.until: Too late."),
        ({"steps": {3: ["Not a UUID."]}}, "steps.3: Not a UUID."),
        ({"non_field_errors": ["Reversed."]}, "Reversed."),
        ({"changes": [{}, {"id": ["Required."]}]}, "changes.id: Required."),
    ],
)
def test_message_starts_with_the_path_of_its_field(detail, expected_message):
    assert describe_error(detail) == expected_message
