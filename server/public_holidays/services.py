"""Public holidays from the tables bundled with the `holidays` package."""

from datetime import date
from functools import cache
from typing import NamedTuple

import holidays
from django.utils.text import slugify

from core.choices import Language

# The United Kingdom as a whole lacks Easter Monday and the August bank holiday.
DEFAULT_REGIONS = {"GB": "ENG"}
PACKAGE_LANGUAGES: dict[str, str] = {Language.ENGLISH: "en_US", Language.SPANISH: "es"}


class Holiday(NamedTuple):
    country: str
    date: date
    local_name: str
    name: str


class Region(NamedTuple):
    code: str
    name: str


@cache
def get_region_codes_by_country() -> dict[str, list[str]]:
    return holidays.list_supported_countries(include_aliases=False)


def list_holidays(*, country: str, year: int, region: str, language: str) -> list[Holiday]:
    """Return one entry per date. `name` is in `language` if translated, else in English."""
    subdivision = region or DEFAULT_REGIONS.get(country)
    table = holidays.country_holidays(country)
    local_names, names = (
        # Without an explicit language the package follows the locale of the process.
        holidays.country_holidays(country, subdiv=subdivision, years=year, language=table_language)
        for table_language in (table.default_language, _choose_language(table, language))
    )
    return [Holiday(country, day, local_names[day], names[day]) for day in sorted(names)]


def list_regions(*, country: str) -> list[Region]:
    """Return the regions of `country` under their local names; the package has no others."""
    aliases_by_code = holidays.country_holidays(country).get_subdivision_aliases()
    regions = (
        # An alias in upper case is an abbreviation. A region without an alias has a name as code.
        Region(code, next((alias for alias in aliases if not alias.isupper()), code))
        for code, aliases in aliases_by_code.items()
    )
    return sorted(regions, key=lambda region: slugify(region.name))


def _choose_language(table: holidays.HolidayBase, language: str) -> str:
    # A table's own variant, such as en_GB, has the names that its country uses.
    if table.default_language and table.default_language.partition("_")[0] == language:
        return table.default_language
    if PACKAGE_LANGUAGES[language] in table.supported_languages:
        return PACKAGE_LANGUAGES[language]
    return PACKAGE_LANGUAGES[Language.ENGLISH]
