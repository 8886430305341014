"""The rules that a payload must meet by itself."""

import pytest

from sync.tests.entity_cases import (
    ASSIGNMENT,
    CARE_NEED,
    CAREGIVER_WINDOW,
    EVENT,
    PATTERN,
    SHIFT_TYPE,
)
from sync.tests.payloads import omit_keys

DAILY = {"freq": "daily", "until": None}
WEEKLY = {"freq": "weekly", "until": None}
MONTHLY = {"freq": "monthly", "until": None}
SECOND_PERIOD = {"secondPeriodStart": "22:00", "secondPeriodEnd": "01:00"}


def describe_parameter(value):
    return getattr(value, "name", str(value)[:60])


@pytest.mark.parametrize(
    ("case", "fields", "cause"),
    [
        (SHIFT_TYPE, {"name": "  "}, "name"),
        (SHIFT_TYPE, {"name": "n" * 31}, "30"),
        (SHIFT_TYPE, {"name": "a\x00b"}, "name"),
        (SHIFT_TYPE, {"code": "LATE"}, "3"),
        (SHIFT_TYPE, {"colour": "red"}, "colour"),
        (SHIFT_TYPE, {"start": "24:00"}, "start"),
        (SHIFT_TYPE, {"end": None}, "start and end are required"),
        (SHIFT_TYPE, {"isDayOff": True, "start": "00:00", "end": None}, "isDayOff"),
        (SHIFT_TYPE, {"secondPeriodStart": "23:00"}, "together"),
        (SHIFT_TYPE, SECOND_PERIOD | {"end": "22:01"}, "first period"),
        (SHIFT_TYPE, SECOND_PERIOD | {"end": "06:00"}, "first period"),
        (SHIFT_TYPE, {"travelMinutes": 181}, "180"),
        (SHIFT_TYPE, {"sleepMinutes": 721}, "720"),
        (SHIFT_TYPE, {"sleepMinutes": -1}, "sleepMinutes"),
        (SHIFT_TYPE, {"updatedAt": "2027-03-01T08:00:00"}, "updatedAt"),
        (PATTERN, {"steps": []}, "steps"),
        (PATTERN, {"steps": [None] * 57}, "56"),
        (PATTERN, {"steps": [None, "off"]}, "steps.1"),
        (PATTERN, {"appliedStartDate": "2027-03-02", "appliedEndDate": "2027-03-01"}, "precede"),
        (ASSIGNMENT, {"date": "1999-12-31"}, "2000-01-01"),
        (ASSIGNMENT, {"date": "2100-01-01"}, "2099-12-31"),
        (ASSIGNMENT, {"source": "import"}, "source"),
        (ASSIGNMENT, {"endOverride": "18:00"}, "together"),
        (EVENT, {"title": "t" * 81}, "80"),
        (EVENT, {"note": "n" * 501}, "500"),
        (EVENT, {"ownerId": None}, "ownerId"),
        (EVENT, {"ownerId": "both"}, "shared"),
        (EVENT, {"end": "2027-03-03T15:00:00Z"}, "after start"),
        (EVENT, {"end": "2028-03-03T15:01:00Z"}, "366"),
        (EVENT, {"end": "2027-03-04T15:01:00Z", "repeat": DAILY}, "1 day"),
        (EVENT, {"end": "2027-03-10T15:01:00Z", "repeat": WEEKLY}, "7 day"),
        (EVENT, {"end": "2027-03-31T15:01:00Z", "repeat": MONTHLY}, "28 day"),
        (EVENT, {"allDay": True}, "midnight"),
        (EVENT, {"timeZone": "../etc"}, "timeZone"),
        (EVENT, {"reminderMinutes": 5}, "reminderMinutes"),
        (EVENT, {"repeat": None}, "repeat"),
        (EVENT, {"repeat": {"freq": "yearly", "until": None}}, "repeat.freq"),
        (EVENT, {"excludedDates": ["2027-03-03"] * 1001}, "1000"),
        (CARE_NEED, {"weekdays": []}, "weekdays"),
        (CARE_NEED, {"weekdays": [0]}, "weekdays"),
        (CARE_NEED, {"weekdays": [8]}, "weekdays"),
        (CARE_NEED, {"startDate": "2027-03-02", "endDate": "2027-03-01"}, "precede"),
        (CAREGIVER_WINDOW, {"caregiverName": "n" * 31}, "30"),
    ],
    ids=describe_parameter,
)
def test_invalid_payload_is_rejected_with_its_cause(case, fields, cause, owner_device):
    result = owner_device.upsert(case.name, case.build_payload(owner_device.user) | fields)

    assert result["code"] == "invalid"
    assert cause in result["message"]


@pytest.mark.parametrize(
    ("case", "fields"),
    [
        (SHIFT_TYPE, {"name": "🌙" * 30, "code": "🌙" * 3}),
        (SHIFT_TYPE, {"start": "00:00", "end": "00:00"}),
        (SHIFT_TYPE, SECOND_PERIOD | {"travelMinutes": 180, "sleepMinutes": 720}),
        (PATTERN, {"steps": [None] * 56}),
        (EVENT, {"end": "2028-03-03T15:00:00.000Z"}),
        (EVENT, {"start": "2099-12-31T00:00:00.000Z", "end": "2100-01-01T00:00:00.000Z"}),
        # From noon to noon across the end of summer time, which is 25 hours.
        (
            EVENT,
            {
                "start": "2027-10-30T10:00:00.000Z",
                "end": "2027-10-31T11:00:00.000Z",
                "repeat": DAILY,
            },
        ),
        (CARE_NEED, {"startDate": "2027-03-03", "endDate": "2027-03-03"}),
    ],
    ids=describe_parameter,
)
def test_payload_at_its_limit_is_stored(case, fields, owner_device):
    owner_device.save(case.name, case.build_payload(owner_device.user) | fields)

    assert owner_device.pull()[case.list_name][0].items() >= fields.items()


@pytest.mark.parametrize(
    ("case", "fields", "expected"),
    [
        (SHIFT_TYPE, {"name": " Late "}, {"name": "Late"}),
        (CARE_NEED, {"weekdays": [5, 1, 5]}, {"weekdays": [1, 5]}),
        (
            CARE_NEED,
            {"excludedDates": ["2027-03-09", "2027-03-02", "2027-03-09"]},
            {"excludedDates": ["2027-03-02", "2027-03-09"]},
        ),
        (EVENT, {"start": "2027-03-03T16:00:00+01:00"}, {"start": "2027-03-03T15:00:00.000Z"}),
        (
            ASSIGNMENT,
            {"source": "pattern", "startOverride": "00:00", "endOverride": "08:00"},
            {"source": "manual"},
        ),
    ],
    ids=describe_parameter,
)
def test_payload_is_normalized(case, fields, expected, owner_device):
    owner_device.save(case.name, case.build_payload(owner_device.user) | fields)

    assert owner_device.pull()[case.list_name][0].items() >= expected.items()


@pytest.mark.parametrize(
    ("case", "optional_keys"),
    [
        (SHIFT_TYPE, ["secondPeriodStart", "secondPeriodEnd", "travelMinutes", "sleepMinutes"]),
        (PATTERN, ["appliedStartDate", "appliedEndDate", "deleted"]),
        (ASSIGNMENT, ["startOverride", "endOverride"]),
        (EVENT, ["providesChildcare", "excludedDates"]),
        (CARE_NEED, ["startDate", "endDate", "excludedDates"]),
    ],
    ids=describe_parameter,
)
def test_omitted_optional_fields_take_defaults(case, optional_keys, owner_device):
    row = case.build_payload(owner_device.user)

    owner_device.save(case.name, omit_keys(row, *optional_keys))

    assert owner_device.pull()[case.list_name][0].items() >= row.items()
