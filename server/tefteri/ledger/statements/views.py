from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from django.utils.text import get_valid_filename
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.banking.selectors import get_printed_bank_accounts
from tefteri.companies.api import CompanyViewSet
from tefteri.companies.email import EmailRequestSerializer
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.csv_export import build_csv_response
from tefteri.core.pdf.rendering import PDF_CONTENT_TYPE, build_pdf_response
from tefteri.ledger.models import Side
from tefteri.ledger.selectors import get_open_totals
from tefteri.ledger.serializers import (
    StatementEmailSerializer,
    StatementPeriodSerializer,
    StatementRowSerializer,
    StatementSerializer,
)
from tefteri.ledger.statements import email, files
from tefteri.ledger.statements.selectors import Statement, get_page_rows, get_statement, get_statement_entries


class StatementViewSet(CompanyViewSet):
    queryset = Contact.objects.all()
    filter_backends = []
    allowed_roles = {
        **dict.fromkeys(["get_summary", "list_rows", "get_pdf", "get_csv"], READER_ROLES),
        **dict.fromkeys(["send_statement", "send_reminder"], OFFICE_ROLES),
    }

    def load_statement(self) -> Statement:
        return get_statement(contact=self.get_object(), **self.validate_query(StatementPeriodSerializer))

    @extend_schema(parameters=[StatementPeriodSerializer], responses=StatementSerializer)
    @action(detail=True, url_path="statement")
    def get_summary(self, request: Request, pk: UUID) -> Response:
        statement = self.load_statement()
        receivable = get_open_totals(company_id=self.company.id, side=Side.RECEIVABLE, contact_id=pk)
        summary = vars(statement) | {"closing_cents": statement.closing_cents, "receivable": receivable}
        return Response(StatementSerializer(summary).data)

    @extend_schema(parameters=[StatementPeriodSerializer], responses=StatementRowSerializer(many=True))
    @action(detail=True, url_path="statement/rows")
    def list_rows(self, request: Request, pk: UUID) -> Response:
        """List the period's entries newest first, each with the balance after it."""
        contact = self.get_object()
        entries = get_statement_entries(contact=contact, **self.validate_query(StatementPeriodSerializer))
        page = self.paginate_queryset(entries.order_by("-date", "-created_at", "-id"))
        rows = get_page_rows(contact=contact, newest_entries=page or [])
        return self.get_paginated_response(StatementRowSerializer(rows, many=True).data)

    @extend_schema(parameters=[StatementPeriodSerializer], responses={(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY})
    @action(detail=True, url_path="statement/pdf")
    def get_pdf(self, request: Request, pk: UUID) -> HttpResponse:
        statement, bank_accounts = self.load_statement(), get_printed_bank_accounts(self.company)
        return build_pdf_response(
            files.render_statement_pdf(statement, company=self.company, bank_accounts=bank_accounts)
        )

    @extend_schema(parameters=[StatementPeriodSerializer], responses={(200, "text/csv"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="statement/csv")
    def get_csv(self, request: Request, pk: UUID) -> StreamingHttpResponse:
        statement = self.load_statement()
        return build_csv_response(
            file_name=get_valid_filename(f"Καρτέλα {statement.contact.name}.csv"),
            header=files.CSV_HEADER,
            rows=files.iterate_csv_rows(statement),
        )

    @extend_schema(request=StatementEmailSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="statement/email")
    def send_statement(self, request: Request, pk: UUID) -> Response:
        contact = self.get_object()
        data = self.validate_body(StatementEmailSerializer)
        email.send_statement(
            get_statement(contact=contact, date_from=data.get("date_from"), date_to=data.get("date_to")),
            membership=self.membership,
            recipient=data["email"],
            message=data["message"],
            bank_accounts=get_printed_bank_accounts(self.company),
        )
        return Response(status=204)

    @extend_schema(request=EmailRequestSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="reminder")
    def send_reminder(self, request: Request, pk: UUID) -> Response:
        contact = self.get_object()
        data = self.validate_body(EmailRequestSerializer)
        email.send_reminder(
            contact=contact,
            membership=self.membership,
            recipient=data["email"],
            message=data["message"],
            bank_accounts=get_printed_bank_accounts(self.company),
        )
        return Response(status=204)
