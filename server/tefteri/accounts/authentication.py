from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from tefteri.accounts.models import User
from tefteri.accounts.tokens import find_valid_token, hash_token_key, renew_token


class BearerAuthentication(BaseAuthentication):
    """Authenticates `Authorization: Bearer TOKEN`. `request.auth` is the Token."""

    def authenticate(self, request: Request) -> tuple[User, Any] | None:
        scheme, _, key = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        return self.authenticate_key_hash(request, hash_token_key(key.strip()))

    def authenticate_key_hash(self, request: Request, key_hash: str) -> tuple[User, Any]:
        token = find_valid_token(key_hash)
        if token is None:
            raise AuthenticationFailed("The token is unknown, expired or revoked.")
        renew_token(key_hash=key_hash, last_used_at=token.last_used_at)
        return token.user, token

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "bearer"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
