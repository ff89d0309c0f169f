from typing import Any
from uuid import UUID

from django.http import FileResponse, StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.accounts.api import UserAPIView
from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.roles import ADMIN_ROLES
from tefteri.core.csv_export import build_csv_response
from tefteri.core.errors import ConflictError
from tefteri.core.openapi import AutoSchema
from tefteri.privacy import serializers
from tefteri.privacy.deletion import delete_account
from tefteri.privacy.exports import start_export
from tefteri.privacy.models import CompanyExport
from tefteri.privacy.selectors import get_owned_companies
from tefteri.privacy.tax_records import TAX_RECORD_HEADER, get_tax_record_rows


class ExportViewSet(ListModelMixin, CompanyViewSet):
    """Full exports of the company, newest first."""

    queryset = CompanyExport.objects.all()
    serializer_class = serializers.CompanyExportSerializer
    allowed_roles = dict.fromkeys(["list", "create", "download_archive"], ADMIN_ROLES)

    @extend_schema(request=None)
    def create(self, request: Request) -> Response:
        """Start an export in the background, or return the one that is running."""
        export = start_export(company=self.company, user=self.user)
        return Response(serializers.CompanyExportSerializer(export).data, status=201)

    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="archive")
    def download_archive(self, request: Request, pk: UUID) -> FileResponse:
        export = self.get_object()
        if not export.archive:
            raise ConflictError(code="export_not_ready", message=f"The export's status is {export.status}.")
        record_audit_entry(company=self.company, user=self.user, action="export.downloaded", resource_id=export.id)
        return FileResponse(
            export.archive.open("rb"),
            as_attachment=True,
            filename=f"tefteri-{self.company.tax_id}.zip",
            content_type="application/zip",
        )


class TaxRecordsView(CompanyAPIView):
    allowed_roles = {"get": ADMIN_ROLES}

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request) -> StreamingHttpResponse:
        """Every numbered document, transmitted or not, with the last number of its series."""
        return build_csv_response(
            file_name=f"tax-records-{self.company.tax_id}.csv",
            header=TAX_RECORD_HEADER,
            rows=get_tax_record_rows(self.company),
        )


class DeletionPreviewView(UserAPIView):
    serializer_class = serializers.DeletionPreviewSerializer

    def get(self, request: Request) -> Response:
        """The companies that deleting the account would delete."""
        return Response(serializers.DeletionPreviewSerializer({"companies": get_owned_companies(self.user)}).data)


class AccountDeletionSchema(AutoSchema):
    """Documents the request body, which drf-spectacular leaves out of DELETE operations."""

    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        body_schema = self.resolve_serializer(serializers.AccountDeletionSerializer, "request").ref
        return {
            **operation,
            "requestBody": {"required": True, "content": {"application/json": {"schema": body_schema}}},
        }


class AccountView(UserAPIView):
    schema = AccountDeletionSchema()

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account and the companies that it owns."""
        delete_account(user=self.user, **self.validate_body(serializers.AccountDeletionSerializer))
        return Response(status=204)
