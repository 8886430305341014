from typing import Any

from rest_framework import serializers

from core.choices import Language
from core.fields import CountryField
from core.limits import MAX_DATE, MAX_REGION_LENGTH, MIN_DATE
from public_holidays.services import Holiday, Region, get_region_codes_by_country


class CountryQuerySerializer(serializers.Serializer[Any]):
    country = CountryField()

    def validate_country(self, country: str) -> str:
        if country not in get_region_codes_by_country():
            raise serializers.ValidationError(f"There is no holiday table for {country}.")
        return country


class HolidayQuerySerializer(CountryQuerySerializer):
    year = serializers.IntegerField(min_value=MIN_DATE.year, max_value=MAX_DATE.year)
    region = serializers.CharField(max_length=MAX_REGION_LENGTH, allow_blank=True, default="")
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        country = attrs["country"]
        codes = {code.upper(): code for code in ["", *get_region_codes_by_country()[country]]}
        region = codes.get(attrs["region"].upper())
        if region is None:
            raise serializers.ValidationError({"region": f"Must be a region code of {country}."})
        return attrs | {"region": region}


class HolidaySerializer(serializers.Serializer[list[Holiday]]):
    country = serializers.CharField()
    date = serializers.DateField()
    localName = serializers.CharField(source="local_name")
    name = serializers.CharField()


class HolidayRegionSerializer(serializers.Serializer[list[Region]]):
    code = serializers.CharField()
    name = serializers.CharField()
