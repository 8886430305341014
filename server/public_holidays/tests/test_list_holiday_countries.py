from django.core.management import call_command


def test_country_list_of_the_app_is_current(settings, capsys):
    committed_list = settings.BASE_DIR.parent / "constants" / "holidayCountries.json"

    call_command("list_holiday_countries")

    assert committed_list.read_text() == capsys.readouterr().out
