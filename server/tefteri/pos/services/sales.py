from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.companies.records import create_idempotently
from tefteri.core.errors import ConflictError, DomainError, NotFoundError
from tefteri.core.events import publish_event
from tefteri.documents.content import DocumentContent, LineContent, PaymentContent
from tefteri.documents.models import Document, Series, SeriesKind
from tefteri.documents.services.sales import post_sale
from tefteri.inventory.selectors import get_active_warehouse_id
from tefteri.pos.models import PaymentOperation, Receipt, Register
from tefteri.pos.services.registers import get_register_series, lock_register
from tefteri.pos.services.review import record_review_items, update_number_gaps
from tefteri.pos.services.shifts import get_or_open_shift
from tefteri.tax.codes import PaymentMethod
from tefteri.tax.totals import calculate_line_value

# A larger jump is a corrupt counter. Accepting it would use up the series.
MAX_NUMBER_GAP = 10_000


@dataclass(frozen=True, kw_only=True)
class Basket:
    id: UUID
    document_type: str
    lines: Sequence[LineContent]
    # The cash that the customer handed over. None is the exact amount.
    tendered_cents: int | None = None

    @property
    def gross_cents(self) -> int:
        return sum(get_line_gross(line) for line in self.lines)


def get_line_gross(line: LineContent) -> int:
    value_cents = calculate_line_value(quantity=line.quantity, unit_price_cents=line.unit_price_cents or 0)
    return value_cents - line.discount_cents


def check_amounts(basket: Basket) -> None:
    """Refuse amounts that no register produces. A final sale skips the validation of documents, but not this."""
    for index, line in enumerate(basket.lines):
        if get_line_gross(line) < 0:
            message = f"discount_cents {line.discount_cents} exceeds the line's value."
            raise DomainError(code="discount_exceeds_value", message=message, field=f"lines.{index}.discount_cents")
    if basket.gross_cents == 0:
        raise DomainError(code="total_is_zero", message="The lines sum to zero.", field="lines")


def create_cash_sale(
    *, company: Company, user: User, register_id: UUID, basket: Basket, number: int, sold_at: datetime, is_offline: bool
) -> Receipt:
    """Post a sale that the device numbered. A repeated call returns the first receipt."""

    def create_sale(receipt_id: UUID) -> Receipt:
        register = lock_register(company=company, register_id=register_id)
        check_id_is_unused(receipt_id)
        return record_sale(
            register=register,
            user=user,
            basket=basket,
            payments=[PaymentContent(method=PaymentMethod.CASH, amount_cents=basket.gross_cents)],
            device_number=number,
            # The device's clock may be wrong, but the sale happened between the register's set-up and now.
            sold_at=max(register.created_at, min(sold_at, timezone.now())),
            is_offline=is_offline,
            is_final=is_offline,
        )

    return create_idempotently(Receipt, company=company, record_id=basket.id, create=create_sale)


def check_id_is_unused(receipt_id: UUID) -> None:
    document_ids = Document.objects.filter(id=receipt_id).values("id")
    if document_ids.union(PaymentOperation.objects.filter(id=receipt_id).values("id")).exists():
        raise ConflictError(code="receipt_id_in_use", message=f"id {receipt_id} names another record.", field="id")


def record_sale(
    *,
    register: Register,
    user: User,
    basket: Basket,
    payments: Sequence[PaymentContent],
    sold_at: datetime,
    is_final: bool,
    device_number: int | None = None,
    is_offline: bool = False,
) -> Receipt:
    """Issue the receipt. The caller holds the lock of `register`. With `is_final` the customer has already paid."""
    check_amounts(basket)
    change_cents = calculate_change(basket, payments)
    products = load_products(register.company, basket.lines, is_final=is_final)

    series_kind = SeriesKind.REGISTER if device_number is None else SeriesKind.DEVICE
    series = get_register_series(register=register, document_type=basket.document_type, kind=series_kind)
    number, printed_number, expected_number = device_number, "", series.next_number
    if number is not None and not is_number_available(series, number):
        number, printed_number = None, f"{series.code} {number}"
        series = get_register_series(register=register, document_type=basket.document_type, kind=SeriesKind.RECOVERY)

    document, shortfalls = post_sale(
        company=register.company,
        user=user,
        document_id=basket.id,
        content=DocumentContent(
            document_type=basket.document_type,
            warehouse_id=get_active_warehouse_id(register.warehouse),
            # The line of a deleted product becomes free text.
            lines=[line if line.product_id in products else replace(line, product_id=None) for line in basket.lines],
        ),
        payments=payments,
        series=series,
        number=number,
        external_number=printed_number,
        issued_at=sold_at,
        is_offline=is_offline,
        is_final=is_final,
    )
    receipt = create_receipt(
        register=register, user=user, document=document, sold_at=sold_at, change_cents=change_cents
    )
    record_review_items(receipt=receipt, lines=basket.lines, products=products, shortfalls=shortfalls)
    if number is not None:
        update_number_gaps(series=series, number=number, expected_number=expected_number)
    return receipt


def is_number_available(series: Series, number: int) -> bool:
    if number >= series.next_number:
        return number - series.next_number <= MAX_NUMBER_GAP
    return not series.documents.filter(number=number).exists()


def create_receipt(
    *, register: Register, user: User, document: Document, sold_at: datetime, change_cents: int = 0
) -> Receipt:
    publish_event(company_id=register.company_id, resource="pos", resource_id=document.id)
    return Receipt.objects.create(
        id=document.id,
        company=register.company,
        document=document,
        register=register,
        shift=get_or_open_shift(register=register, user=user, opened_at=sold_at),
        sold_at=sold_at,
        change_cents=change_cents,
    )


def calculate_change(basket: Basket, payments: Sequence[PaymentContent]) -> int:
    if basket.tendered_cents is None:
        return 0
    cash_cents = sum(payment.amount_cents for payment in payments if payment.method == PaymentMethod.CASH)
    if basket.tendered_cents < cash_cents:
        message = f"tendered_cents {basket.tendered_cents} is less than the {cash_cents} due in cash."
        raise DomainError(code="tendered_too_small", message=message, field="tendered_cents")
    return basket.tendered_cents - cash_cents


def load_products(company: Company, lines: Sequence[LineContent], *, is_final: bool) -> dict[UUID, Product]:
    """Return the products that still exist. Unless `is_final`, a deleted or archived one refuses the sale."""
    checked_products = Product.objects.only("company_id", "name", "retail_price_cents", "is_archived", "updated_at")
    products = checked_products.in_bulk({line.product_id for line in lines if line.product_id})
    for index, line in enumerate(lines):
        product = products.get(line.product_id) if line.product_id else None
        field = f"lines.{index}.product_id"
        if product and product.company_id != company.id:
            raise NotFoundError(field=field)
        if line.product_id and not is_final and (product is None or product.is_archived):
            raise DomainError(
                code="product_unavailable",
                message=f"Product {line.product_id} is archived or deleted.",
                field=field,
                params={"product_name": line.description},
            )
    return products
