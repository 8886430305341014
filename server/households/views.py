from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import AuthenticatedView
from core.serializers import ErrorSerializer
from households.serializers import CreateHouseholdSerializer, HouseholdSerializer
from households.services import create_household, renew_invite


class CreateHouseholdView(AuthenticatedView):
    @extend_schema(
        operation_id="createHousehold",
        request=CreateHouseholdSerializer,
        responses={201: HouseholdSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create a household. A user who already has one gets that household, unchanged."""
        serializer = CreateHouseholdSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        household = create_household(user=self.user, **serializer.validated_data)
        return Response(HouseholdSerializer(household).data, status=status.HTTP_201_CREATED)


class RenewInviteView(AuthenticatedView):
    @extend_schema(
        operation_id="renewInvite",
        request=None,
        responses={200: HouseholdSerializer, 409: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Replace the household's invite code with one that lasts 7 days."""
        return Response(HouseholdSerializer(renew_invite(user=self.user)).data)
