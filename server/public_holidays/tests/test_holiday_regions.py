import pytest


@pytest.fixture
def get_regions(newcomer_client):
    return lambda country: newcomer_client.get("/holidays/regions", {"country": country}).json()


def test_regions_are_sorted_by_name(get_regions):
    names = [region["name"] for region in get_regions("FR")]

    assert names[:4] == ["Alsace", "Guadeloupe", "Guyane", "La Réunion"]


@pytest.mark.parametrize(
    ("country", "expected_region"),
    [
        ("GB", {"code": "SCT", "name": "Scotland"}),
        ("FR", {"code": "971", "name": "Guadeloupe"}),
        ("DE", {"code": "Augsburg", "name": "Augsburg"}),
    ],
)
def test_region_has_its_full_name(get_regions, country, expected_region):
    assert expected_region in get_regions(country)


def test_country_without_regions_has_an_empty_list(get_regions):
    assert get_regions("DK") == []
