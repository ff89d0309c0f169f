"""Sales paid wholly or partly by card or IRIS. The server numbers them after the payment succeeds."""

from dataclasses import asdict, replace
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.core.errors import DomainError
from tefteri.documents.content import LineContent
from tefteri.pos.gateway.http import is_gateway_configured
from tefteri.pos.models import OperationKind, PaymentOperation, Receipt, Register
from tefteri.pos.services.payments import build_payments, create_approval_code_error
from tefteri.pos.services.sales import Basket, record_sale
from tefteri.tax.codes import PaymentMethod


def prepare_card_sale(
    register: Register, *, user: User, basket: Basket, method: str, amount_cents: int, approval_code: str
) -> PaymentOperation:
    """Return the unsaved operation. The basket of one that the gateway will charge is known to be valid."""
    if amount_cents > basket.gross_cents:
        message = f"amount_cents {amount_cents} exceeds the total of {basket.gross_cents}."
        raise DomainError(code="payment_exceeds_total", message=message, field="amount_cents")
    can_charge = method == PaymentMethod.CARD and register.terminal_id and is_gateway_configured()
    if not approval_code and not can_charge:
        raise create_approval_code_error()

    operation = PaymentOperation(
        id=basket.id,
        company=register.company,
        kind=OperationKind.SALE,
        register=register,
        created_by=user,
        request=asdict(basket),
        cash_cents=basket.gross_cents - amount_cents,
        electronic_cents=amount_cents,
        electronic_method=method,
        approval_code=approval_code,
        terminal_id=register.terminal_id if method == PaymentMethod.CARD else "",
    )
    if operation.uses_gateway:
        # Posting and rolling back applies exactly the checks that the receipt must pass.
        with transaction.atomic():
            post_card_sale(operation, register, is_final=False)
            transaction.set_rollback(True)
    return operation


def post_card_sale(operation: PaymentOperation, register: Register, *, is_final: bool = True) -> Receipt:
    basket = Basket(
        id=operation.id,
        document_type=operation.request["document_type"],
        lines=[parse_line(line) for line in operation.request["lines"]],
        tendered_cents=operation.request["tendered_cents"],
    )
    return record_sale(
        register=register,
        user=operation.created_by,
        basket=basket,
        payments=build_payments(operation),
        sold_at=timezone.now(),
        is_final=is_final,
    )


def parse_line(values: dict[str, Any]) -> LineContent:
    """JSON stores the product ID and the quantity as strings."""
    product_id = values["product_id"] and UUID(str(values["product_id"]))
    return replace(LineContent(**values), product_id=product_id, quantity=Decimal(values["quantity"]))
