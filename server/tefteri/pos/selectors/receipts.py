import re
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet, Sum

from tefteri.companies.models import Company
from tefteri.companies.records import get_company_record
from tefteri.documents.models import Document, DocumentLine, DocumentStatus
from tefteri.documents.remainders import LineRemainder, get_line_remainders
from tefteri.pos.models import OperationStatus, PaymentOperation, Receipt, Register
from tefteri.tax.codes import PaymentMethod

RECEIPT_NUMBER_PATTERN = re.compile(r"([0-9]{1,9})\s*$")


@dataclass(frozen=True)
class ReceiptLine:
    line: DocumentLine
    remainder: LineRemainder


@dataclass(frozen=True)
class ReceiptDetail:
    receipt: Receipt
    document: Document
    lines: list[ReceiptLine]
    card_refundable_cents: int
    refund_needs_approval_code: bool

    @property
    def is_returnable(self) -> bool:
        is_transmitted_sale = self.document.sign == 1 and self.document.status == DocumentStatus.TRANSMITTED
        return is_transmitted_sale and any(line.remainder.creditable_quantity for line in self.lines)


def get_receipt_rows(*, company: Company, register_id: UUID | None = None, search: str = "") -> QuerySet[Any, Any]:
    """`search` finds a receipt by the number at its end, so both "42" and the printed label work."""
    receipts = Receipt.objects.filter(company=company)
    if register_id:
        receipts = receipts.filter(register_id=register_id)
    if search:
        match = RECEIPT_NUMBER_PATTERN.search(search)
        receipts = filter_by_number(receipts, company, int(match[1])) if match else receipts.none()
    document_fields = ("document_type", "series_code", "number", "external_number", "status", "gross_cents", "sign")
    columns = {name: F(f"document__{name}") for name in (*document_fields, "payment_method")}
    return receipts.order_by("-sold_at", "-id").values("id", "sold_at", **columns)


def filter_by_number(receipts: QuerySet[Receipt], company: Company, number: int) -> QuerySet[Receipt]:
    """A sale in a recovery series matches the number on the customer's printout too."""
    printed_numbers = [f"{register.code} {number}" for register in Register.objects.filter(company=company)]
    has_number = Q(document__number=number) | Q(document__external_number__in=printed_numbers)
    return receipts.filter(has_number, document__company=company)


def get_receipt_detail(*, company: Company, receipt_id: UUID) -> ReceiptDetail:
    receipts = Receipt.objects.select_related("document__related_document")
    receipt = get_company_record(receipts, company=company, record_id=receipt_id)
    lines = list(receipt.document.lines.all())
    remainders = get_line_remainders(lines)
    charge = get_card_charge(receipt)
    return ReceiptDetail(
        receipt=receipt,
        document=receipt.document,
        lines=[ReceiptLine(line, remainders[line.id]) for line in lines],
        card_refundable_cents=get_card_refundable_cents(receipt, charge),
        refund_needs_approval_code=charge is not None and not charge.uses_gateway,
    )


def get_card_charge(receipt: Receipt) -> PaymentOperation | None:
    charges = PaymentOperation.objects.filter(original_receipt=None, electronic_method=PaymentMethod.CARD)
    return charges.filter(id=receipt.id).first()


def get_card_refundable_cents(receipt: Receipt, charge: PaymentOperation | None) -> int:
    if charge is None:
        return 0
    refunds = receipt.returns.filter(status__in=[OperationStatus.PENDING, OperationStatus.SUCCEEDED])
    refunded_cents: int = refunds.aggregate(total=Sum("electronic_cents", default=0))["total"]
    return charge.electronic_cents - refunded_cents
