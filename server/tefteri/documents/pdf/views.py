from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.banking.selectors import get_printed_bank_accounts
from tefteri.companies.api import CompanyAPIView
from tefteri.companies.email import EmailRequestSerializer
from tefteri.companies.models import Role
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.core.pdf.rendering import PDF_CONTENT_TYPE, build_pdf_response
from tefteri.documents.models import Document
from tefteri.documents.pdf.email import send_document_email
from tefteri.documents.pdf.rendering import render_document_pdf
from tefteri.documents.selectors import get_visible_documents


class DocumentFileView(CompanyAPIView):
    filter_backends = []

    def get_queryset(self) -> QuerySet[Document]:
        return get_visible_documents(self.membership).select_related("related_document", "shipment")


class DocumentPdfView(DocumentFileView):
    allowed_roles = {"get": READER_ROLES | {Role.CASHIER}}

    @extend_schema(responses={(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        document = self.get_object()
        bank_accounts = get_printed_bank_accounts(self.company)
        return build_pdf_response(render_document_pdf(document, company=self.company, bank_accounts=bank_accounts))


class DocumentEmailView(DocumentFileView):
    allowed_roles = {"post": OFFICE_ROLES}

    @extend_schema(request=EmailRequestSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        document = self.get_object()
        data = self.validate_body(EmailRequestSerializer)
        send_document_email(
            document,
            membership=self.membership,
            recipient=data["email"],
            message=data["message"],
            bank_accounts=get_printed_bank_accounts(self.company),
        )
        return Response(status=204)
