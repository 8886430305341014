from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.client_ip import get_client_ip
from accounts.models import DeviceToken, User
from accounts.serializers import SessionSerializer, SignInSerializer, VerificationSerializer
from accounts.sign_in import request_sign_in_code, verify_sign_in_code
from accounts.tokens import issue_token, revoke_token
from core.choices import Language
from core.serializers import ErrorSerializer
from core.views import PublicView, UncachedView


class AuthenticatedView(UncachedView):
    """Exposes the result of DeviceTokenAuthentication with its types."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def token(self) -> DeviceToken:
        return cast(DeviceToken, self.request.auth)


class RequestCodeView(PublicView):
    @extend_schema(
        operation_id="requestCode",
        request=SignInSerializer,
        responses={204: None, 429: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """E-mail a sign-in code. The response is the same whether or not the account exists."""
        serializer = SignInSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        request_sign_in_code(
            email=serializer.validated_data["email"],
            language=serializer.validated_data.get("language", Language.ENGLISH),
            client_ip=get_client_ip(request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode", request=VerificationSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a session. The first sign-in creates the account."""
        serializer = VerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = verify_sign_in_code(**serializer.validated_data)
        return Response(SessionSerializer({"token": issue_token(user=user), "user": user}).data)


class LogoutView(AuthenticatedView):
    @extend_schema(operation_id="logout", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's token."""
        revoke_token(token=self.token)
        return Response(status=status.HTTP_204_NO_CONTENT)
