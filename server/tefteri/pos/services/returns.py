from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.records import get_company_record
from tefteri.core.errors import ConflictError, DomainError
from tefteri.documents.content import PaymentContent
from tefteri.documents.models import Document, DocumentOrigin, SeriesKind
from tefteri.documents.services.credits import issue_credit
from tefteri.pos.models import RETURN_DOCUMENT_TYPE, OperationKind, OperationStatus, PaymentOperation, Receipt, Register
from tefteri.pos.selectors.receipts import get_card_charge, get_card_refundable_cents
from tefteri.pos.services.payments import build_payments, create_approval_code_error
from tefteri.pos.services.registers import get_register_series
from tefteri.pos.services.sales import create_receipt
from tefteri.tax.codes import PaymentMethod


def prepare_return(
    register: Register,
    *,
    user: User,
    return_id: UUID,
    receipt_id: UUID,
    quantities: Mapping[UUID, Decimal],
    goods_returned: bool,
    refund_method: str,
    approval_code: str,
) -> PaymentOperation:
    """Return the unsaved operation. A card gets back at most what it paid, and the rest is refunded in cash."""
    receipts = Receipt.objects.select_for_update(no_key=True)
    original = get_company_record(receipts, company=register.company, record_id=receipt_id, field="receipt_id")
    if not original.document.mark:
        message = f"Receipt {receipt_id} has no MARK."
        raise DomainError(code="original_not_transmitted", message=message, field="receipt_id")
    if original.returns.filter(status=OperationStatus.PENDING).exists():
        raise ConflictError(code="refund_pending", message=f"Receipt {receipt_id} has a refund in progress.")

    operation = PaymentOperation(
        id=return_id,
        company=register.company,
        kind=OperationKind.RETURN,
        register=register,
        created_by=user,
        original_receipt=original,
        request={
            "quantities": {str(line_id): str(quantity) for line_id, quantity in quantities.items()},
            "goods_returned": goods_returned,
        },
    )
    # Issuing and rolling back checks the return and gives its prorated total before any money moves.
    with transaction.atomic():
        operation.cash_cents = issue_return(operation, register, original.id, payments=[]).gross_cents
        transaction.set_rollback(True)
    if refund_method == PaymentMethod.CARD:
        move_refund_to_card(operation, original, approval_code)
    return operation


def move_refund_to_card(operation: PaymentOperation, original: Receipt, approval_code: str) -> None:
    charge = get_card_charge(original)
    refundable_cents = get_card_refundable_cents(original, charge)
    if charge is None or refundable_cents == 0:
        message = f"Receipt {original.id} has no card payment left to refund."
        raise DomainError(code="card_refund_unavailable", message=message, field="refund_method")
    if not charge.uses_gateway and not approval_code:
        raise create_approval_code_error()

    operation.electronic_method = PaymentMethod.CARD
    operation.electronic_cents = min(operation.cash_cents, refundable_cents)
    operation.cash_cents -= operation.electronic_cents
    operation.approval_code = approval_code
    operation.terminal_id = charge.terminal_id
    operation.request["charge_transaction_id"] = charge.transaction_id


def post_return(operation: PaymentOperation, register: Register, original_id: UUID) -> Receipt:
    document = issue_return(operation, register, original_id, payments=build_payments(operation))
    return create_receipt(register=register, user=operation.created_by, document=document, sold_at=timezone.now())


def issue_return(
    operation: PaymentOperation, register: Register, original_id: UUID, *, payments: Sequence[PaymentContent]
) -> Document:
    return issue_credit(
        company=register.company,
        user=operation.created_by,
        document_id=operation.id,
        original_id=original_id,
        quantities={UUID(line_id): Decimal(quantity) for line_id, quantity in operation.request["quantities"].items()},
        goods_returned=operation.request["goods_returned"],
        series=get_register_series(register=register, document_type=RETURN_DOCUMENT_TYPE, kind=SeriesKind.REGISTER),
        origin=DocumentOrigin.POS,
        payments=payments,
    )
