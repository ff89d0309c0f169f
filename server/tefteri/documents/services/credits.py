from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.companies.records import create_idempotently
from tefteri.core.errors import DomainError
from tefteri.documents.aggregate import get_document, insert_aggregate
from tefteri.documents.content import DocumentContent, LineContent, PaymentContent
from tefteri.documents.conversions import FINAL_STATUSES
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.models import Document, DocumentOrigin, Series
from tefteri.documents.remainders import get_line_remainders, has_creditable_amount
from tefteri.documents.services.issue import post_prepared_document, prepare_document
from tefteri.tax.codes import PaymentMethod


def issue_credit(
    *,
    company: Company,
    user: User,
    original_id: UUID,
    document_id: UUID | None = None,
    quantities: Mapping[UUID, Decimal] | None = None,
    rebates_cents: Mapping[UUID, int] | None = None,
    goods_returned: bool | None = None,
    payment_method: str | None = None,
    payments: Sequence[PaymentContent] = (),
    external_number: str = "",
    issue_date: date | None = None,
    notes: str = "",
    series: Series | None = None,
    origin: DocumentOrigin = DocumentOrigin.EDITOR,
    cancels_original: bool = False,
) -> Document:
    """Issue a credit of `quantities` and `rebates_cents`, by original line ID, or with neither of all that remains.

    It stays on the contact's account unless `payment_method` or `payments` refund it. With no contact it is
    refunded by the original's `payment_method`. A repeated `document_id` returns the existing credit.
    """

    def create(new_id: UUID) -> Document:
        original = get_document(company=company, document_id=original_id)
        credit_type = original.type_rules.credit_type
        if credit_type is None or original.status not in FINAL_STATUSES:
            raise DocumentStateError(original, "credit")
        is_full = quantities is None and rebates_cents is None
        content = DocumentContent(
            document_type=credit_type,
            related_document_id=original.id,
            payment_method=payment_method or (PaymentMethod.CREDIT if original.contact_id else original.payment_method),
            external_number=external_number,
            issue_date=issue_date,
            notes=notes,
            goods_returned=goods_returned,
            lines=_build_remaining_lines(original) if is_full else _build_lines(quantities or {}, rebates_cents or {}),
        )
        credit = Document(id=new_id, company=company, created_by=user, origin=origin, cancels_original=cancels_original)
        aggregate = prepare_document(credit, content)
        credit.series = series
        insert_aggregate(aggregate)
        post_prepared_document(aggregate, user=user, payments=payments)
        return credit

    return create_idempotently(Document, company=company, record_id=document_id, create=create)


def _build_lines(quantities: Mapping[UUID, Decimal], rebates_cents: Mapping[UUID, int]) -> list[LineContent]:
    return [
        *(LineContent(source_line_id=line_id, quantity=quantity) for line_id, quantity in quantities.items()),
        *(
            LineContent(source_line_id=line_id, unit_price_cents=amount_cents, is_rebate=True)
            for line_id, amount_cents in rebates_cents.items()
        ),
    ]


def _build_remaining_lines(original: Document) -> list[LineContent]:
    remainders = get_line_remainders(list(original.lines.all()))
    if not has_creditable_amount(remainders):
        raise DomainError(code="nothing_to_credit", message=f"Document {original.label} is fully credited.")
    quantities = {line_id: item.creditable_quantity for line_id, item in remainders.items() if item.creditable_quantity}
    return _build_lines(quantities, {})
