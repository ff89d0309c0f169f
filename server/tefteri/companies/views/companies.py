from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Collate
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.accounts.api import UserAPIView, UserViewSet
from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.credentials import ProviderCredentials, save_provider_credentials
from tefteri.companies.models import AuditEntry, Company, Membership
from tefteri.companies.roles import ADMIN_ROLES, ALL_ROLES
from tefteri.companies.serializers import companies as serializers
from tefteri.companies.services import companies, plans
from tefteri.core.errors import DomainError, NotFoundError
from tefteri.core.parsers import LimitedMultiPartParser
from tefteri.documents.models import Document
from tefteri.documents.services.series import create_series
from tefteri.documents.transmission.queue import retry_company_transmissions


def serialize_company(membership: Membership, *, status: int = 200) -> Response:
    return Response(serializers.CompanySerializer(membership.company, context={"membership": membership}).data, status)


class CompanyListViewSet(ListModelMixin, UserViewSet):
    """The companies of which the signed-in user is a member."""

    queryset = Membership.objects.none()
    serializer_class = serializers.CompanySummarySerializer

    def get_queryset(self) -> QuerySet[Membership]:
        memberships = Membership.objects.filter(user=self.user).select_related("company")
        return memberships.annotate(sort_name=Collate("company__name", "el-x-icu")).order_by("sort_name")

    @extend_schema(request=serializers.NewCompanySerializer, responses={201: serializers.CompanySerializer})
    @transaction.atomic
    def create(self, request: Request) -> Response:
        details = self.validate_body(serializers.NewCompanySerializer)
        company_id, initial_series = details.pop("id", None), details.pop("series", [])
        company, is_new = companies.create_company(owner=self.user, details=details, company_id=company_id)
        if is_new:
            for series in initial_series:
                create_series(company=company, user=self.user, **series)
        return serialize_company(company.memberships.get(user=self.user), status=201)


class CurrentCompanyView(CompanyAPIView):
    serializer_class = serializers.CompanySerializer
    allowed_roles = {"get": ALL_ROLES, "patch": ADMIN_ROLES}

    def get(self, request: Request) -> Response:
        return serialize_company(self.membership)

    @extend_schema(request=serializers.CompanyDetailsSerializer)
    def patch(self, request: Request) -> Response:
        details = self.validate_body(serializers.CompanyDetailsSerializer, partial=True)
        is_tax_id_changed = details.get("tax_id", self.company.tax_id) != self.company.tax_id
        if is_tax_id_changed and Document.objects.filter(company=self.company, number__isnull=False).exists():
            raise DomainError(
                code="company_tax_id_locked", message="tax_id cannot change after the first issue.", field="tax_id"
            )
        companies.update_company(company=self.company, user=self.user, details=details)
        return serialize_company(self.membership)


class CompanyLogoView(CompanyAPIView):
    parser_classes = [LimitedMultiPartParser]
    allowed_roles = {"get": ALL_ROLES, "post": ADMIN_ROLES, "delete": ADMIN_ROLES}

    @extend_schema(responses={(200, "image/png"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> FileResponse:
        if not self.company.logo:
            raise NotFoundError(message="The company has no logo.")
        return FileResponse(self.company.logo.open("rb"), content_type="image/png")

    @extend_schema(request=serializers.LogoSerializer, responses=serializers.CompanySerializer)
    def post(self, request: Request) -> Response:
        upload = self.validate_body(serializers.LogoSerializer)["logo"]
        companies.set_company_logo(company=self.company, user=self.user, upload=upload)
        return serialize_company(self.membership)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        companies.remove_company_logo(company=self.company, user=self.user)
        return Response(status=204)


class OwnerPlanView(UserAPIView):
    """The plan of the companies that the signed-in user owns."""

    serializer_class = serializers.OwnerPlanSerializer

    def get(self, request: Request) -> Response:
        owned_companies = list(Company.objects.filter(owner=self.user))
        owner_plan = {
            "plan": plans.get_owner_plan(owned_companies),
            "owned_company_count": len(owned_companies),
            "can_add_company": plans.can_own_another_company(owned_companies),
        }
        return Response(serializers.OwnerPlanSerializer(owner_plan).data)

    def put(self, request: Request) -> Response:
        plans.change_plan(owner=self.user, plan=self.validate_body(serializers.OwnerPlanSerializer)["plan"])
        return self.get(request)


class ProviderCredentialsView(CompanyAPIView):
    serializer_class = serializers.ProviderConnectionSerializer
    allowed_roles = {"get": ADMIN_ROLES, "put": ADMIN_ROLES}

    def get(self, request: Request) -> Response:
        """The status of the provider connection. The credentials are never returned."""
        return Response(serializers.ProviderConnectionSerializer(self.company).data)

    @extend_schema(request=serializers.ProviderCredentialsSerializer)
    @transaction.atomic
    def put(self, request: Request) -> Response:
        """Save the credentials and retry the company's queued transmissions at once."""
        credentials = ProviderCredentials(**self.validate_body(serializers.ProviderCredentialsSerializer))
        save_provider_credentials(company=self.company, user=self.user, credentials=credentials)
        retry_company_transmissions(company=self.company)
        return self.get(request)


class AuditEntryViewSet(ListModelMixin, CompanyViewSet):
    queryset = AuditEntry.objects.select_related("user")
    serializer_class = serializers.AuditEntrySerializer
    allowed_roles = {"list": ADMIN_ROLES}
