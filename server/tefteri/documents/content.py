"""What a user enters in a document. None, or an empty string, takes the default that the editor would propose."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from tefteri.documents.models import AddressSnapshot


@dataclass(frozen=True, kw_only=True)
class LineContent:
    product_id: UUID | None = None
    description: str = ""
    quantity: Decimal = Decimal(1)
    unit: int | None = None
    unit_name: str = ""
    unit_price_cents: int | None = None
    discount_cents: int = 0
    discount_percent: Decimal | None = None
    vat_category: int | None = None
    exemption_code: int | None = None
    classification_category: str = ""
    e3_code: str = ""
    source_line_id: UUID | None = None
    # On a credit: the line's value is an amount off the source line, whose quantity stays.
    is_rebate: bool = False


@dataclass(frozen=True, kw_only=True)
class TaxContent:
    kind: str
    code: int | None = None
    base_cents: int | None = None
    unit_count: int = 1
    # Ignored when the code has a rate.
    amount_cents: int | None = None


@dataclass(frozen=True, kw_only=True)
class ShipmentContent:
    movement_purpose: int | None = None
    receiving_purpose: int | None = None
    purpose_title: str = ""
    transport_type: int | None = None
    vehicle_number: str = ""
    carrier_tax_id: str = ""
    dispatch_date: datetime.date | None = None
    dispatch_time: datetime.time | None = None
    loading_address: AddressSnapshot | None = None
    delivery_address: AddressSnapshot | None = None
    destination_warehouse_id: UUID | None = None
    # A membership ID.
    driver_id: UUID | None = None
    is_recipient_non_obligated: bool = False


@dataclass(frozen=True, kw_only=True)
class PaymentContent:
    method: str
    amount_cents: int
    reference: str = ""
    terminal_id: str = ""
    transaction_id: str = ""


@dataclass(frozen=True, kw_only=True)
class DocumentContent:
    document_type: str
    series_id: UUID | None = None
    contact_id: UUID | None = None
    related_document_id: UUID | None = None
    warehouse_id: UUID | None = None
    # Only a recorded purchase has a date and a number of its own.
    issue_date: datetime.date | None = None
    external_number: str = ""
    due_date: datetime.date | None = None
    payment_method: str | None = None
    notes: str = ""
    table_number: str = ""
    is_self_billing: bool = False
    goods_returned: bool | None = None
    lines: Sequence[LineContent] = ()
    other_taxes: Sequence[TaxContent] = ()
    # On an invoice, a shipment makes it a delivery note too.
    shipment: ShipmentContent | None = None
