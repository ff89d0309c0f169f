from tefteri.core.errors import DomainError
from tefteri.documents.content import PaymentContent
from tefteri.pos.models import PaymentOperation
from tefteri.tax.codes import PaymentMethod


def build_payments(operation: PaymentOperation) -> list[PaymentContent]:
    electronic_payment = PaymentContent(
        method=operation.electronic_method,
        amount_cents=operation.electronic_cents,
        reference=operation.approval_code,
        terminal_id=operation.terminal_id,
        transaction_id=operation.transaction_id or operation.approval_code,
    )
    cash_payment = PaymentContent(method=PaymentMethod.CASH, amount_cents=operation.cash_cents)
    return [payment for payment in (electronic_payment, cash_payment) if payment.amount_cents]


def create_approval_code_error() -> DomainError:
    message = "approval_code is required for a payment that the gateway does not take."
    return DomainError(code="approval_code_required", message=message, field="approval_code")
