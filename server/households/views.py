from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import AuthenticatedView
from core.serializers import ErrorSerializer
from households.serializers import HouseholdSerializer
from households.services import renew_invite


class RenewInviteView(AuthenticatedView):
    @extend_schema(
        operation_id="renewInvite",
        request=None,
        responses={200: HouseholdSerializer, 409: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Replace the household's invite code with one that lasts 7 days."""
        return Response(HouseholdSerializer(renew_invite(user=self.user)).data)
