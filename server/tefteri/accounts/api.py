from typing import Any, cast

from rest_framework.generics import GenericAPIView
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ViewSetMixin

from tefteri.accounts.models import User


class ValidatingAPIView(GenericAPIView[Any]):
    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def validate_body(self, serializer_class: type[BaseSerializer[Any]], *, partial: bool = False) -> Any:
        """Return the request body's validated data, or raise its errors."""
        return self.validate_data(serializer_class, self.request.data, partial=partial)

    def validate_query(self, serializer_class: type[BaseSerializer[Any]]) -> Any:
        """Return the query string's validated data, or raise its errors."""
        return self.validate_data(serializer_class, self.request.query_params, partial=False)

    def validate_data(self, serializer_class: type[BaseSerializer[Any]], data: Any, *, partial: bool) -> Any:
        serializer = serializer_class(data=data, partial=partial, context={"request": self.request, "view": self})
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data


class UserAPIView(ValidatingAPIView):
    """The base of routes that need a signed-in user but no company."""

    filter_backends = []


class UserViewSet(ViewSetMixin, UserAPIView):
    lookup_value_converter = "uuid"


class PublicAPIView(UserAPIView):
    authentication_classes = []
    permission_classes = []
