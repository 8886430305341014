from datetime import date, timedelta

import pytest

from schedules.limits import MAX_EXCLUDED_DATE_COUNT
from sync.tests.entity_cases import SHARED_CASES
from sync.tests.payloads import build_delete, format_minutes_ago

FIRST, SECOND, THIRD = "2027-03-10", "2027-03-17", "2027-03-24"


@pytest.fixture(params=SHARED_CASES, ids=lambda case: case.name)
def case(request):
    return request.param


@pytest.fixture
def row(case, owner_device):
    """A row that both members last pulled with FIRST excluded."""
    payload = case.build_payload(owner_device.user) | {"excludedDates": [FIRST]}
    return owner_device.save(case.name, payload)


@pytest.fixture
def set_dates(case, row):
    def push_dates(device, dates, minutes_ago=5, **fields):
        payload = row | {"excludedDates": dates, "updatedAt": format_minutes_ago(minutes_ago)}
        return device.upsert(case.name, payload | fields, baseExcludedDates=[FIRST])

    return push_dates


@pytest.fixture
def pull_rows(case, owner_device):
    return lambda: owner_device.pull()[case.list_name]


def test_members_who_cancel_different_dates_keep_both(
    set_dates, pull_rows, owner_device, partner_device
):
    set_dates(owner_device, [FIRST, THIRD])

    set_dates(partner_device, [FIRST, SECOND])

    assert pull_rows()[0]["excludedDates"] == [FIRST, SECOND, THIRD]


def test_restoring_date_keeps_partners_cancellation(
    set_dates, pull_rows, owner_device, partner_device
):
    set_dates(owner_device, [FIRST, SECOND])

    set_dates(partner_device, [])

    assert pull_rows()[0]["excludedDates"] == [SECOND]


def test_superseded_upsert_contributes_only_its_dates(
    case, set_dates, pull_rows, owner_device, partner_device
):
    set_dates(owner_device, [FIRST, THIRD], minutes_ago=1)
    [stored] = pull_rows()

    result = set_dates(partner_device, [FIRST, SECOND], minutes_ago=5, **case.edit)

    assert result["status"] == "superseded"
    assert pull_rows() == [stored | {"excludedDates": [FIRST, SECOND, THIRD]}]


def test_superseded_upsert_does_not_restore_deleted_row(
    case, row, set_dates, pull_rows, owner_device, partner_device
):
    owner_device.push(build_delete(case.name, row, minutes_ago=1))

    set_dates(partner_device, [FIRST, SECOND], minutes_ago=5)

    assert pull_rows() == []


def test_upsert_without_base_replaces_dates(case, row, pull_rows, owner_device):
    owner_device.save(case.name, row | {"excludedDates": [SECOND]})

    assert pull_rows()[0]["excludedDates"] == [SECOND]


def test_merged_dates_cannot_exceed_limit(set_dates, owner_device, partner_device):
    dates = [str(date(2028, 1, 1) + timedelta(index)) for index in range(MAX_EXCLUDED_DATE_COUNT)]
    set_dates(owner_device, dates)

    assert set_dates(partner_device, [FIRST, SECOND])["code"] == "limit_exceeded"
