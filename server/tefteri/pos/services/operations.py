"""Runs a payment operation: commit it, call the gateway with no lock held, then record the outcome and the receipt.

The gateway is asked to move money only by the call that created the operation. Every later call resolves by reference.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.companies.records import create_idempotently
from tefteri.core.errors import DomainError
from tefteri.core.locks import acquire_advisory_lock
from tefteri.pos.gateway import http
from tefteri.pos.gateway.interface import GatewayResult, GatewayStatus, GatewayUnavailableError
from tefteri.pos.models import OperationKind, OperationStatus, PaymentOperation, Register, ReviewItem
from tefteri.pos.services.card_sales import post_card_sale
from tefteri.pos.services.registers import lock_register
from tefteri.pos.services.returns import post_return
from tefteri.pos.services.review import record_unposted_payment
from tefteri.pos.services.sales import check_id_is_unused

logger = logging.getLogger(__name__)

# Longer than the request that created the operation can wait for the gateway.
ABANDONMENT_DELAY = timedelta(seconds=30)


def run_operation(
    *, company: Company, register_id: UUID, operation_id: UUID, prepare: Callable[[Register], PaymentOperation]
) -> PaymentOperation:
    """Run the operation that `prepare` returns. A repeated `operation_id` returns the first in its current state."""
    is_new = False

    def create_operation(_operation_id: UUID) -> PaymentOperation:
        nonlocal is_new
        is_new = True
        register = lock_register(company=company, register_id=register_id)
        check_id_is_unused(operation_id)
        operation = prepare(register)
        if not operation.uses_gateway:
            post_receipt(operation, register)
        operation.save(force_insert=True)
        return operation

    operation = create_idempotently(PaymentOperation, company=company, record_id=operation_id, create=create_operation)
    if not is_new or operation.status != OperationStatus.PENDING:
        return operation

    try:
        result = send_to_gateway(operation)
    except GatewayUnavailableError as error:
        logger.warning("Operation %s was not processed: %s", operation.id, error)
        return record_failure(operation, OperationStatus.NOT_PROCESSED)
    if result.status == GatewayStatus.PENDING:
        return resolve_with_gateway(operation)
    return record_result(operation, result)


def resolve_operation(*, company: Company, user: User, operation_id: UUID) -> PaymentOperation:
    """Return the operation's outcome. An unknown `operation_id` is voided, so its delayed request moves no money."""

    def void_id(record_id: UUID) -> PaymentOperation:
        return PaymentOperation.objects.create(
            id=record_id, company=company, created_by=user, status=OperationStatus.NOT_PROCESSED
        )

    operation = create_idempotently(PaymentOperation, company=company, record_id=operation_id, create=void_id)
    return resolve_with_gateway(operation) if operation.status == OperationStatus.PENDING else operation


def get_abandoned_operation_ids() -> list[UUID]:
    pending_operations = PaymentOperation.objects.filter(status=OperationStatus.PENDING)
    abandoned_operations = pending_operations.filter(created_at__lt=timezone.now() - ABANDONMENT_DELAY)
    return list(abandoned_operations.values_list("id", flat=True))


def resolve_with_gateway(operation: PaymentOperation) -> PaymentOperation:
    try:
        result = http.create_card_gateway().resolve_reference(reference=str(operation.id))
    except GatewayUnavailableError as error:
        logger.warning("Operation %s stays pending: %s", operation.id, error)
        return operation
    return record_result(operation, result)


def send_to_gateway(operation: PaymentOperation) -> GatewayResult:
    gateway = http.create_card_gateway()
    amount_cents, reference, terminal_id = operation.electronic_cents, str(operation.id), operation.terminal_id
    if operation.kind == OperationKind.SALE:
        return gateway.charge_card(amount_cents=amount_cents, reference=reference, terminal_id=terminal_id)
    return gateway.refund_card(
        amount_cents=amount_cents,
        reference=reference,
        terminal_id=terminal_id,
        charge_transaction_id=operation.request["charge_transaction_id"],
    )


def record_result(operation: PaymentOperation, result: GatewayResult) -> PaymentOperation:
    if result.status == GatewayStatus.SUCCEEDED:
        return record_approval(operation, result.transaction_id)
    if result.status == GatewayStatus.FAILED:
        return record_failure(operation, OperationStatus.DECLINED)
    return operation


def record_failure(operation: PaymentOperation, status: OperationStatus) -> PaymentOperation:
    PaymentOperation.objects.filter(id=operation.id, status=OperationStatus.PENDING).update(status=status)
    operation.refresh_from_db(fields=["status"])
    return operation


@transaction.atomic
def record_approval(operation: PaymentOperation, transaction_id: str) -> PaymentOperation:
    """If the receipt is refused, the operation stays pending, is listed for review and is attempted again."""
    acquire_advisory_lock(str(operation.id))
    operation.refresh_from_db(fields=["status"])
    if operation.status != OperationStatus.PENDING or operation.register_id is None:
        return operation

    register = lock_register(company=operation.company, register_id=operation.register_id)
    operation.transaction_id = transaction_id
    try:
        with transaction.atomic():
            ReviewItem.objects.filter(subject_id=operation.id).delete()
            post_receipt(operation, register)
    except DomainError as error:
        logger.error("Operation %s was approved, but its receipt was refused: %s", operation.id, error.code)
        record_unposted_payment(operation)
    operation.save(update_fields=["status", "transaction_id"])
    return operation


def post_receipt(operation: PaymentOperation, register: Register) -> None:
    if operation.original_receipt_id is None:
        post_card_sale(operation, register)
    else:
        post_return(operation, register, operation.original_receipt_id)
    operation.status = OperationStatus.SUCCEEDED
