import json
from typing import Any

from django.core.management.base import BaseCommand

from public_holidays.services import get_region_codes_by_country


class Command(BaseCommand):
    help = "Print the countries that have a holiday table, for constants/holidayCountries.json."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(json.dumps(sorted(get_region_codes_by_country()), indent=2))
