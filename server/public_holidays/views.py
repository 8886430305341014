from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import AuthenticatedView
from public_holidays.serializers import (
    CountryQuerySerializer,
    HolidayQuerySerializer,
    HolidayRegionSerializer,
    HolidaySerializer,
)
from public_holidays.services import list_holidays, list_regions


class HolidaysView(AuthenticatedView):
    @extend_schema(
        operation_id="listHolidays",
        parameters=[HolidayQuerySerializer],
        responses=HolidaySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List the public holidays of one year, by date."""
        query = HolidayQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        return Response(HolidaySerializer(list_holidays(**query.validated_data), many=True).data)


class HolidayRegionsView(AuthenticatedView):
    @extend_schema(
        operation_id="listHolidayRegions",
        parameters=[CountryQuerySerializer],
        responses=HolidayRegionSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List the regions of a country that have their own holiday table, by name."""
        query = CountryQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        regions = list_regions(**query.validated_data)
        return Response(HolidayRegionSerializer(regions, many=True).data)
