from typing import ClassVar
from urllib.parse import unquote
from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.core.csv_export import build_csv_response
from tefteri.core.parsers import LimitedMultiPartParser
from tefteri.core.tables.serializers import read_uploaded_file
from tefteri.core.tasks import enqueue_task
from tefteri.imports.importers.plan import ImportOptions
from tefteri.imports.importers.registry import IMPORTERS
from tefteri.imports.models import ImportJob, ImportKind
from tefteri.imports.serializers import (
    ImportJobSerializer,
    ImportKindSerializer,
    ImportOptionsSerializer,
    ImportPreviewSerializer,
    ImportUploadSerializer,
)
from tefteri.imports.services import create_import, preview_import, queue_import
from tefteri.imports.tasks import run_import_job
from tefteri.imports.template import XLSX_CONTENT_TYPE, build_template


class ImportUploadView(CompanyAPIView):
    parser_classes = [LimitedMultiPartParser]
    allowed_roles = {"post": OFFICE_ROLES}

    @extend_schema(request=ImportUploadSerializer, responses={201: ImportPreviewSerializer})
    def post(self, request: Request) -> Response:
        fields = self.validate_body(ImportUploadSerializer)
        file = fields["file"]
        preview = create_import(
            company=self.company,
            user=self.user,
            kind=fields["kind"],
            # React Native percent-encodes the file name of a multipart part.
            file_name=unquote(file.name).replace("\0", ""),
            content=read_uploaded_file(file),
        )
        return Response(ImportPreviewSerializer(preview).data, status=status.HTTP_201_CREATED)


class ImportViewSet(CompanyViewSet):
    queryset = ImportJob.objects.all()
    serializer_class = ImportJobSerializer
    allowed_roles = dict.fromkeys(["retrieve", "preview_job", "confirm_job", "download_template"], OFFICE_ROLES)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(ImportJobSerializer(self.get_object()).data)

    @extend_schema(request=ImportOptionsSerializer, responses=ImportPreviewSerializer)
    @action(detail=True, methods=["post"], url_path="preview")
    def preview_job(self, request: Request, pk: UUID) -> Response:
        preview = preview_import(job=self.get_object(), options=self.parse_options())
        return Response(ImportPreviewSerializer(preview).data)

    @extend_schema(request=ImportOptionsSerializer, responses={202: ImportJobSerializer})
    @action(detail=True, methods=["post"], url_path="confirm")
    def confirm_job(self, request: Request, pk: UUID) -> Response:
        job = self.get_object()
        if queue_import(job=job, options=self.parse_options()):
            enqueue_task(run_import_job, str(job.id))
        return Response(ImportJobSerializer(job).data, status=status.HTTP_202_ACCEPTED)

    @extend_schema(parameters=[ImportKindSerializer], responses={(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY})
    @action(detail=False, url_path="template")
    def download_template(self, request: Request) -> HttpResponse:
        kind = self.validate_query(ImportKindSerializer)["kind"]
        headers = {"Content-Disposition": content_disposition_header(as_attachment=True, filename=f"{kind}.xlsx")}
        return HttpResponse(build_template(IMPORTERS[kind].columns), content_type=XLSX_CONTENT_TYPE, headers=headers)

    def parse_options(self) -> ImportOptions:
        return ImportOptions(**self.validate_body(ImportOptionsSerializer))


class ExportView(CompanyAPIView):
    kind: ClassVar[ImportKind]
    allowed_roles = {"get": READER_ROLES}

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        """Every record, in the columns that the import reads."""
        importer = IMPORTERS[self.kind]
        header = [column.label for column in importer.columns]
        return build_csv_response(file_name=f"{self.kind}.csv", header=header, rows=importer.export_rows(self.company))


class ContactExportView(ExportView):
    kind = ImportKind.CONTACTS


class ProductExportView(ExportView):
    kind = ImportKind.PRODUCTS
