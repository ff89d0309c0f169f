from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.records import create_idempotently, get_company_record
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.errors import DomainError
from tefteri.core.search import filter_by_search_text
from tefteri.core.time import get_today
from tefteri.documents.selectors import is_cancellation_pair
from tefteri.ledger import selectors, serializers, services
from tefteri.ledger.models import RECEIVABLE_PAYMENT_KINDS, Allocation, LedgerEntry, Payment, Side


def filter_rows(queryset: QuerySet[Any], query: dict[str, Any], *, text_field: str) -> QuerySet[Any]:
    """Apply `contact_id` and `search`, which matches the contact or the row's own `text_field`."""
    if "contact_id" in query:
        queryset = queryset.filter(contact_id=query["contact_id"])
    if search := query.get("search"):
        rows_by_text = queryset.filter(**{f"{text_field}__icontains": search})
        return rows_by_text | filter_by_search_text(queryset, search, field="contact__search_text")
    return queryset


class PaymentViewSet(CompanyViewSet):
    queryset = Payment.objects.select_related("contact")
    filter_backends = []
    allowed_roles = {
        "list": READER_ROLES,
        "retrieve": READER_ROLES,
        "create": OFFICE_ROLES,
        "reverse_payment": OFFICE_ROLES,
    }

    @extend_schema(
        parameters=[serializers.PaymentQuerySerializer], responses=serializers.PaymentRowSerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        """List the payments that have a contact. Anonymous retail payments belong to their receipts."""
        query = self.validate_query(serializers.PaymentQuerySerializer)
        payments = filter_rows(
            selectors.get_contact_payments(company_id=self.company.id), query, text_field="reference"
        )
        if "side" in query:
            is_receivable = Q(kind__in=RECEIVABLE_PAYMENT_KINDS)
            payments = payments.filter(is_receivable if query["side"] == Side.RECEIVABLE else ~is_receivable)
        return self.get_paginated_response(
            serializers.PaymentRowSerializer(self.paginate_queryset(payments), many=True).data
        )

    @extend_schema(responses=serializers.PaymentDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(serializers.PaymentDetailSerializer(self.get_object()).data)

    @extend_schema(request=serializers.PaymentInputSerializer, responses={201: serializers.PaymentDetailSerializer})
    def create(self, request: Request) -> Response:
        data = {"date": get_today()} | self.validate_body(serializers.PaymentInputSerializer)
        get_company_record(
            Contact.objects.all(), company=self.company, record_id=data["contact_id"], field="contact_id"
        )
        payment = create_idempotently(
            Payment,
            company=self.company,
            record_id=data.pop("id", None),
            create=lambda payment_id: services.record_payment(
                membership=self.membership, payment_id=payment_id, **data
            ),
        )
        return Response(serializers.PaymentDetailSerializer(payment).data, status=201)

    @extend_schema(request=None, responses=serializers.PaymentDetailSerializer)
    @action(detail=True, methods=["post"], url_path="reverse")
    def reverse_payment(self, request: Request, pk: UUID) -> Response:
        services.reverse_payment(membership=self.membership, payment=self.get_object())
        return self.retrieve(request, pk)


class OpenEntryViewSet(CompanyViewSet):
    queryset = LedgerEntry.objects.all()
    filter_backends = []
    allowed_roles = {"list": READER_ROLES, "get_totals": READER_ROLES}

    @extend_schema(
        parameters=[serializers.OpenEntryQuerySerializer], responses=serializers.LedgerEntrySerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        """List the entries that are not fully allocated, earliest due date first."""
        query = self.validate_query(serializers.OpenEntryQuerySerializer)
        get_entries = selectors.get_overdue_entries if query.get("is_overdue") else selectors.get_open_entries
        entries = get_entries(company_id=self.company.id, side=query.get("side"))
        entries = filter_rows(entries, query, text_field="label")
        if query.get("is_debit") is not None:
            entries = entries.filter(Q(open_cents__gt=0) if query["is_debit"] else Q(open_cents__lt=0))
        page = self.paginate_queryset(entries.select_related("contact", "payment").order_by("due_date", "created_at"))
        return self.get_paginated_response(serializers.LedgerEntrySerializer(page, many=True).data)

    @extend_schema(responses=serializers.LedgerTotalsSerializer)
    @action(detail=False, url_path="totals")
    def get_totals(self, request: Request) -> Response:
        totals = {side: selectors.get_open_totals(company_id=self.company.id, side=side) for side in Side.values}
        return Response(serializers.LedgerTotalsSerializer(totals).data)


class LedgerEntryViewSet(CompanyViewSet):
    queryset = LedgerEntry.objects.select_related("contact", "payment")
    filter_backends = []
    allowed_roles = {"retrieve": READER_ROLES, "allocate_entry": OFFICE_ROLES}

    @extend_schema(responses=serializers.LedgerEntryDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(serializers.LedgerEntryDetailSerializer(self.get_object()).data)

    @extend_schema(request=serializers.AllocateSerializer, responses=serializers.LedgerEntryDetailSerializer)
    @action(detail=True, methods=["post"], url_path="allocate")
    def allocate_entry(self, request: Request, pk: UUID) -> Response:
        entry = self.get_object()
        data = self.validate_body(serializers.AllocateSerializer)
        services.allocate_entry(membership=self.membership, entry=entry, allocations=data["allocations"])
        return self.retrieve(request, pk)


class AllocationViewSet(CompanyViewSet):
    queryset = Allocation.objects.select_related("debit_entry", "credit_entry")
    filter_backends = []
    allowed_roles = {"destroy": OFFICE_ROLES}

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        allocation = self.get_object()
        if is_cancellation_pair(allocation.debit_entry.document_id, allocation.credit_entry.document_id):
            message = f"Allocation {allocation.id} settles a document with the credit that cancels it."
            raise DomainError(code="allocation_is_reversal", message=message)
        services.remove_allocation(membership=self.membership, allocation=allocation)
        return Response(status=204)


class DocumentEntryView(CompanyAPIView):
    allowed_roles = {"get": READER_ROLES}

    @extend_schema(responses=serializers.LedgerEntryDetailSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Return the document's entry with what settles it. A document that is not posted has none."""
        entries = selectors.get_document_entries(company_id=self.company.id).select_related("contact")
        return Response(serializers.LedgerEntryDetailSerializer(get_object_or_404(entries, document_id=pk)).data)
