from datetime import timedelta
from functools import partial

import pytest
from rest_framework.test import APIClient

from accounts.models import DeviceToken, SignInCode
from core.tests.concurrency import run_in_parallel

EMAIL = "sam@example.com"


def post_code(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def get_incorrect_code(code):
    return "111111" if code == "000000" else "000000"


def test_first_sign_in_creates_a_user_without_a_household(request_code):
    user = post_code(request_code(EMAIL)).json()["user"]

    assert (user["authSubject"], user["displayName"], user["householdId"]) == (EMAIL, "", None)


def test_new_user_takes_the_language_of_the_request(request_code):
    assert post_code(request_code(EMAIL, language="es")).json()["user"]["language"] == "es"


def test_existing_member_gets_their_account(request_code, owner, household):
    user = post_code(request_code(owner.email), owner.email).json()["user"]

    assert (user["id"], user["householdId"]) == (str(owner.id), str(household.id))


def test_token_authenticates_later_requests(request_code, client):
    token = post_code(request_code(EMAIL)).json()["token"]

    response = client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 204


def test_token_is_not_stored_in_plain_text(request_code):
    token = post_code(request_code(EMAIL)).json()["token"]

    assert token not in DeviceToken.objects.values_list().get()


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_ignores_separators(request_code, separator):
    code = request_code(EMAIL)

    assert post_code(f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


def test_address_ignores_case_and_surrounding_spaces(request_code):
    assert post_code(request_code(EMAIL), " SAM@example.com ").status_code == 200


def test_incorrect_code_is_refused(request_code):
    response = post_code(get_incorrect_code(request_code(EMAIL)))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_code_of_another_address_is_refused(request_code):
    assert post_code(request_code(EMAIL), "eve@example.com").status_code == 400


def test_code_works_once(request_code):
    code = request_code(EMAIL)

    assert [post_code(code).status_code for _ in range(2)] == [200, 400]


def test_new_code_cancels_the_last(request_code, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    codes = [request_code(EMAIL), request_code(EMAIL)]

    assert [post_code(code).status_code for code in codes] == [400, 200]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(request_code, clock, age_seconds, expected_status):
    code = request_code(EMAIL)
    clock.shift(timedelta(seconds=age_seconds))

    assert post_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, failure_count, expected_status):
    code = request_code(EMAIL)
    for _ in range(failure_count):
        post_code(get_incorrect_code(code))

    assert post_code(code).status_code == expected_status


def test_new_code_has_new_attempts(request_code):
    incorrect_code = get_incorrect_code(request_code(EMAIL))
    for _ in range(5):
        post_code(incorrect_code)

    assert post_code(request_code(EMAIL)).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_cannot_exceed_the_attempts(request_code):
    incorrect_code = get_incorrect_code(request_code(EMAIL))

    run_in_parallel([partial(post_code, incorrect_code)] * 16)

    assert SignInCode.objects.get().attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_cannot_use_a_code_twice(request_code):
    responses = run_in_parallel([partial(post_code, request_code(EMAIL))] * 16)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 15
