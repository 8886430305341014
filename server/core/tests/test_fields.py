import pytest
from rest_framework.exceptions import ValidationError

from core.fields import BoundedDateField, CodeField, InstantField, LocalTimeField, TimeZoneField


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        (BoundedDateField(), "2000-01-01", "2000-01-01"),
        (BoundedDateField(), "2099-12-31", "2099-12-31"),
        (CodeField(), " k7m\u2013 q2x ", "K7MQ2X"),
        (InstantField(), "2027-03-09T10:00:00.123456+01:00", "2027-03-09T09:00:00.123Z"),
        (InstantField(), "2100-01-01T00:00:00Z", "2100-01-01T00:00:00.000Z"),
        (LocalTimeField(), "7:05", "07:05"),
        (TimeZoneField(), "Asia/Calcutta", "Asia/Calcutta"),
    ],
)
def test_valid_value_is_normalized(field, value, expected_value):
    assert field.to_representation(field.run_validation(value)) == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        (BoundedDateField(), "1999-12-31", "out_of_range"),
        (BoundedDateField(), "2100-01-01", "out_of_range"),
        (BoundedDateField(), "2027-02-30", "invalid"),
        (InstantField(), "0001-01-01T00:00:00+14:00", "out_of_range"),
        (InstantField(), "2027-03-09T10:00:00", "invalid"),
        (InstantField(), 1804586400, "invalid"),
        (LocalTimeField(), "24:00", "invalid"),
        (LocalTimeField(), "07:05:30", "invalid"),
        (TimeZoneField(), "../UTC", "unknown"),
        (TimeZoneField(), "localtime", "unknown"),
    ],
)
def test_invalid_value_is_refused(field, value, expected_code):
    with pytest.raises(ValidationError) as error:
        field.run_validation(value)

    assert error.value.get_codes() == [expected_code]
