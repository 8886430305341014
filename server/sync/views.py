from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import AuthenticatedView
from core.serializers import ErrorSerializer
from households.serializers import (
    CreateHouseholdSerializer,
    HouseholdSerializer,
    JoinHouseholdSerializer,
)
from sync.change_serializers import ChangeResultsSerializer, ChangesSerializer
from sync.changes import apply_changes
from sync.membership import create_household, delete_account, join_household, leave_household
from sync.pull import pull_changes
from sync.pull_serializers import PullQuerySerializer, PullSerializer


class SyncView(AuthenticatedView):
    @extend_schema(
        operation_id="pullChanges", parameters=[PullQuerySerializer], responses=PullSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the rows that changed after `since`, or a snapshot of the household."""
        serializer = PullQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        return Response(pull_changes(user=self.user, since=serializer.validated_data.get("since")))


class ChangesView(AuthenticatedView):
    @extend_schema(
        operation_id="pushChanges", request=ChangesSerializer, responses=ChangeResultsSerializer
    )
    def post(self, request: Request) -> Response:
        """Apply a batch of changes in order. An invalid change is rejected by itself."""
        serializer = ChangesSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response({"results": apply_changes(user=self.user, **serializer.validated_data)})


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


class JoinHouseholdView(AuthenticatedView):
    @extend_schema(
        operation_id="joinHousehold",
        request=JoinHouseholdSerializer,
        responses={
            200: HouseholdSerializer,
            404: ErrorSerializer,
            409: ErrorSerializer,
            410: ErrorSerializer,
            429: ErrorSerializer,
        },
    )
    def post(self, request: Request) -> Response:
        """Join the household of an invite code. The caller's rows move with them."""
        serializer = JoinHouseholdSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        household = join_household(user=self.user, **serializer.validated_data)
        return Response(HouseholdSerializer(household).data)


class LeaveHouseholdView(AuthenticatedView):
    @extend_schema(operation_id="leaveHousehold", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Leave the household and keep one's own rows. Without a household, nothing changes."""
        leave_household(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(AuthenticatedView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the caller's account and rows at once."""
        delete_account(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
