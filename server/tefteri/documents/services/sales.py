"""Posting of register sales, which bring their own series, number, time and payments."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.lock_date import check_period_is_open, pin_lock_date
from tefteri.companies.models import Company
from tefteri.core.time import get_local_date
from tefteri.documents.aggregate import insert_aggregate
from tefteri.documents.building.builder import build_aggregate
from tefteri.documents.content import DocumentContent, PaymentContent
from tefteri.documents.models import Document, DocumentOrigin, Series
from tefteri.documents.services.issue import post_prepared_document
from tefteri.documents.validation import validate_document
from tefteri.inventory.services import Shortfall
from tefteri.provider.payloads import TransmissionFailure


@transaction.atomic(savepoint=False)
def post_sale(
    *,
    company: Company,
    user: User,
    document_id: UUID,
    content: DocumentContent,
    payments: Sequence[PaymentContent],
    series: Series,
    issued_at: datetime,
    number: int | None = None,
    external_number: str = "",
    is_offline: bool = False,
    is_final: bool = False,
) -> tuple[Document, list[Shortfall]]:
    """Issue a sale in one step. The caller makes sure that `document_id` and `number` are free.

    With `is_final` the customer has left, so the sale is not validated, and missing stock is covered and returned.
    """
    document = Document(id=document_id, company=company, created_by=user, origin=DocumentOrigin.POS)
    aggregate, link_errors = build_aggregate(document, content)
    document.issued_at = document.listed_at = issued_at
    document.issue_date = get_local_date(issued_at)
    if is_final:
        pin_lock_date(company=company, date=document.issue_date)
    else:
        validate_document(aggregate, link_errors=link_errors)
        check_period_is_open(company=company, date=document.issue_date)

    document.series = series
    document.external_number = external_number
    document.transmission_failure = TransmissionFailure.PROVIDER_UNREACHABLE if is_offline else None
    insert_aggregate(aggregate)
    shortfalls = post_prepared_document(
        aggregate, user=user, payments=payments, number=number, cover_shortfall=is_final
    )
    return document, shortfalls
