import pytest

from public_holidays.services import get_region_codes_by_country, list_holidays


@pytest.fixture
def get_holidays(newcomer_client):
    return lambda **query: newcomer_client.get("/holidays", {"year": 2027} | query)


def get_dates(response):
    return [holiday["date"] for holiday in response.json()]


def test_holiday_has_its_local_and_english_names(get_holidays):
    assert get_holidays(country="ES").json()[0] == {
        "country": "ES",
        "date": "2027-01-01",
        "localName": "Año Nuevo",
        "name": "New Year's Day",
    }


@pytest.mark.parametrize(
    ("country", "expected_name"), [("ES", "Año Nuevo"), ("DE", "New Year's Day")]
)
def test_name_is_spanish_where_translated(get_holidays, country, expected_name):
    assert get_holidays(country=country, language="es").json()[0]["name"] == expected_name


def test_names_ignore_the_locale_of_the_process(get_holidays, monkeypatch):
    monkeypatch.setenv("LANGUAGE", "uk")

    assert get_holidays(country="ES").json()[0]["localName"] == "Año Nuevo"


def test_region_adds_its_own_holidays(get_holidays):
    national_dates = get_dates(get_holidays(country="DE"))
    bavarian_dates = get_dates(get_holidays(country="DE", region="BY"))

    assert "2027-01-06" in set(bavarian_dates) - set(national_dates)


def test_united_kingdom_has_easter_monday_without_a_region(get_holidays):
    assert "2027-03-29" in get_dates(get_holidays(country="GB"))


def test_country_and_region_ignore_case(get_holidays):
    assert "2027-01-06" in get_dates(get_holidays(country="de", region="augsburg"))


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ({"country": "ZZ"}, "country: There is no holiday table for ZZ."),
        ({"country": "Spain"}, "country: Must be a two-letter ISO 3166 country code."),
        ({"country": "ES", "region": "BY"}, "region: Must be a region code of ES."),
        ({"country": "ES", "year": 2100}, "year: Ensure this value is less than or equal to 2099."),
    ],
)
def test_invalid_query_names_the_parameter(get_holidays, query, expected_message):
    response = get_holidays(**query)

    assert (response.status_code, response.json()["message"]) == (400, expected_message)


def test_every_holiday_of_every_country_has_both_names():
    holidays = [
        holiday
        for country in get_region_codes_by_country()
        for holiday in list_holidays(country=country, year=2027, region="", language="es")
    ]

    assert {bool(holiday.name and holiday.local_name) for holiday in holidays} == {True}
