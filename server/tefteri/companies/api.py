"""Base classes of every route that works on one company's data."""

from collections.abc import Collection, Mapping
from typing import Any, ClassVar, TypeVar, cast

from django.db.models import Model, QuerySet
from drf_spectacular.plumbing import get_lib_doc_excludes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSetMixin

from tefteri.accounts.api import UserAPIView, ValidatingAPIView
from tefteri.companies.authentication import MembershipAuthentication
from tefteri.companies.models import Company, Membership

ModelT = TypeVar("ModelT", bound=Model)


class HasAllowedRole(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not isinstance(request.auth, Membership) or not isinstance(view, CompanyAPIView):
            return False
        action = getattr(view, "action", None) or str(request.method).lower()
        return request.auth.role in view.allowed_roles.get(action, ())


class CompanyAPIView(ValidatingAPIView):
    """A view on the company that X-Company-Id names.

    `allowed_roles` maps a viewset action ("list") or a lowercase HTTP method ("get") to the roles that may call it.
    Anything unlisted is refused.
    """

    authentication_classes = [MembershipAuthentication]
    permission_classes = [HasAllowedRole]
    allowed_roles: ClassVar[Mapping[str, Collection[str]]] = {}

    @property
    def membership(self) -> Membership:
        return cast(Membership, self.request.auth)

    @property
    def company(self) -> Company:
        return self.membership.company

    def get_queryset(self) -> QuerySet[Any]:
        """Return `queryset`, limited to the company."""
        queryset = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return queryset.none()
        return queryset.filter(company=self.company)


class CompanyViewSet(ViewSetMixin, CompanyAPIView):
    lookup_value_converter = "uuid"


@extend_schema_field({"type": "string", "format": "uuid"})
class CompanyRelatedField(serializers.PrimaryKeyRelatedField[ModelT]):
    """The ID of a record of the request's company. Any other ID is a 404. It costs one query per value."""

    default_error_messages = {"not_found": "Not found."}

    def get_queryset(self) -> QuerySet[ModelT]:
        queryset = cast(QuerySet[ModelT], super().get_queryset())
        return queryset.filter(company=self.context["request"].auth.company)

    def to_internal_value(self, data: Any) -> ModelT:
        record_id = serializers.UUIDField().run_validation(data)
        record = self.get_queryset().filter(pk=record_id).first()
        if record is None:
            self.fail("not_found")
        return record


def get_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings are left out of the OpenAPI descriptions."""
    return [*get_lib_doc_excludes(), CompanyAPIView, UserAPIView, ViewSetMixin]
