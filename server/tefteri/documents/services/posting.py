"""What an issued document does to stock and to the contact's ledger."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta

from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.core.errors import DomainError
from tefteri.core.time import ATHENS
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.balance import calculate_balance_change
from tefteri.documents.content import PaymentContent
from tefteri.documents.models import Document, DocumentLine, DocumentPayment, LineLink
from tefteri.inventory.models import MovementReason
from tefteri.inventory.services import Shortfall, StockChange, get_default_warehouse, post_stock_movements
from tefteri.ledger.models import Side as LedgerSide
from tefteri.ledger.services import DocumentPosting, PaymentData
from tefteri.tax.codes import PaymentMethod
from tefteri.tax.document_types import DocumentGroup, Side


def apply_issue_defaults(aggregate: DocumentAggregate) -> None:
    """Fill the dates that depend on the day of issue."""
    document, shipment = aggregate.document, aggregate.shipment
    if document.payment_method == PaymentMethod.CREDIT and document.due_date is None and document.contact:
        terms_days = 0 if document.type_rules.is_credit else document.contact.payment_terms_days
        document.due_date = document.issue_date + timedelta(days=terms_days)
    if shipment and shipment.movement_purpose:
        shipment.dispatch_date = shipment.dispatch_date or document.issue_date
        if shipment.dispatch_time is None and shipment.dispatch_date == document.issue_date:
            shipment.dispatch_time = timezone.localtime(document.issued_at, ATHENS).time().replace(microsecond=0)


def build_payments(document: Document, contents: Sequence[PaymentContent] = ()) -> list[DocumentPayment]:
    """Return the rows of `contents`, or one row for the whole gross by the document's `payment_method`."""
    if not document.type_rules.has_payment:
        return []
    contents = contents or [PaymentContent(method=document.payment_method, amount_cents=document.gross_cents)]
    if (paid_cents := sum(content.amount_cents for content in contents)) != document.gross_cents:
        message = f"payments sum to {paid_cents} cents, and gross_cents is {document.gross_cents}."
        raise DomainError(code="payments_differ_from_total", message=message, field="payments")
    document.payment_method = max(contents, key=lambda content: content.amount_cents).method
    return [DocumentPayment(document=document, index=index, **asdict(item)) for index, item in enumerate(contents)]


def post_stock(aggregate: DocumentAggregate, *, user: User | None, cover_shortfall: bool = False) -> list[Shortfall]:
    document = aggregate.document
    moving_lines = [line for line in aggregate.lines if line.product_id and line.goods_quantity]
    if not moving_lines:
        return []
    document.warehouse_id = document.warehouse_id or get_default_warehouse(company=document.company).id
    changes = [
        StockChange(line.product_id, document.warehouse_id, line.goods_quantity, f"lines.{line.index}.quantity")
        for line in moving_lines
        if line.product_id
    ]
    return post_stock_movements(
        company=document.company,
        changes=changes,
        reason=_get_movement_reason(aggregate, moving_lines[0]),
        document_id=document.id,
        created_by_id=user.id if user else None,
        cover_shortfall=cover_shortfall,
    )


def _get_movement_reason(aggregate: DocumentAggregate, line: DocumentLine) -> MovementReason:
    is_outbound = line.goods_quantity < 0
    if is_outbound and aggregate.shipment:
        return MovementReason.TRANSIT
    if aggregate.document.type_rules.is_credit or line.link == LineLink.RETURN:
        return MovementReason.RETURN
    return MovementReason.SALE if is_outbound else MovementReason.PURCHASE


def build_ledger_posting(aggregate: DocumentAggregate, *, user: User) -> DocumentPosting | None:
    """Return None for a type that does not change a balance."""
    document = aggregate.document
    rules = document.type_rules
    if not rules.balance_sign:
        return None
    amount_cents = calculate_balance_change(document, aggregate.lines)
    # A card receipt is itself the payment, and a settlement that nets its lines leaves the difference on account.
    posts_payments = rules.group != DocumentGroup.CARD_RECEIPT and abs(amount_cents) == document.gross_cents
    is_payable = (rules.side == Side.EXPENSE) != (amount_cents * rules.balance_sign < 0)
    return DocumentPosting(
        company_id=document.company_id,
        document_id=document.id,
        contact_id=document.contact_id,
        side=LedgerSide.PAYABLE if is_payable else LedgerSide.RECEIVABLE,
        amount_cents=amount_cents,
        date=document.issue_date,
        due_date=document.due_date,
        label=document.external_number if rules.is_recorded and document.external_number else document.label,
        description=rules.name,
        created_by_id=user.id,
        payments=[_build_payment_data(row) for row in aggregate.payments if posts_payments and _is_paid(row)],
        original_document_id=document.related_document_id if rules.is_credit else None,
    )


def _is_paid(payment: DocumentPayment) -> bool:
    return payment.method != PaymentMethod.CREDIT


def _build_payment_data(payment: DocumentPayment) -> PaymentData:
    return PaymentData(
        method=payment.method,
        amount_cents=payment.amount_cents,
        reference=payment.reference,
        terminal_id=payment.terminal_id,
        transaction_id=payment.transaction_id,
    )
