from typing import cast
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin, UpdateModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from tefteri.accounts import serializers
from tefteri.accounts.api import PublicAPIView, UserAPIView, UserViewSet
from tefteri.accounts.models import Token, User
from tefteri.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from tefteri.accounts.tokens import create_token, revoke_token


class SignInCodeView(PublicAPIView):
    @extend_schema(request=serializers.SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a six-digit code. The reply is the same for known and unknown addresses."""
        body = self.validate_body(serializers.SignInCodeSerializer)
        send_sign_in_code(email=body["email"], ip_address=BaseThrottle().get_ident(request) or "")
        return Response(status=204)


class SignInView(PublicAPIView):
    @extend_schema(request=serializers.SignInSerializer, responses=serializers.SignInResultSerializer)
    def post(self, request: Request) -> Response:
        """Exchange the emailed code for a bearer token."""
        body = self.validate_body(serializers.SignInSerializer)
        user = verify_sign_in_code(email=body["email"], code=body["code"])
        token = create_token(user=user, device_name=body["device_name"])
        return Response(serializers.SignInResultSerializer({"token": token, "user": user}).data)


class SignOutView(UserAPIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the request's token."""
        revoke_token(user=self.user, token_id=cast(Token, request.auth).id)
        return Response(status=204)


class ProfileViewSet(RetrieveModelMixin, UpdateModelMixin, UserViewSet):
    """The signed-in user."""

    serializer_class = serializers.ProfileSerializer

    def get_object(self) -> User:
        return self.user


class SessionViewSet(ListModelMixin, UserViewSet):
    """The user's signed-in devices."""

    queryset = Token.objects.none()
    serializer_class = serializers.SessionSerializer

    def get_queryset(self) -> QuerySet[Token]:
        return Token.objects.filter(user=self.user, expires_at__gt=timezone.now()).order_by("-last_used_at")

    def destroy(self, request: Request, pk: UUID) -> Response:
        revoke_token(user=self.user, token_id=pk)
        return Response(status=204)
