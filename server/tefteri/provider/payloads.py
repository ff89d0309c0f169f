"""What the provider receives. Callers fill in everything they know; the XML omits what a type must not send."""

from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from enum import IntEnum, StrEnum

from tefteri.tax.codes import DEFAULT_UNIT, PaymentMethod
from tefteri.tax.other_taxes import TaxKind


@dataclass(frozen=True, kw_only=True)
class Address:
    street: str
    number: str
    postal_code: str
    city: str


@dataclass(frozen=True, kw_only=True)
class Party:
    tax_id: str
    name: str
    address: Address
    country: str = "GR"
    branch: int = 0


@dataclass(frozen=True, kw_only=True)
class Line:
    description: str
    quantity: Decimal
    net_cents: int
    vat_cents: int
    vat_category: int
    exemption_code: int | None = None
    unit: int = DEFAULT_UNIT
    unit_name: str = ""
    product_code: str = ""
    category: str = ""
    e3_code: str = ""


@dataclass(frozen=True, kw_only=True)
class OtherTax:
    kind: TaxKind
    code: int | None
    base_cents: int
    amount_cents: int


@dataclass(frozen=True, kw_only=True)
class Payment:
    method: PaymentMethod
    amount_cents: int
    transaction_id: str = ""
    terminal_id: str = ""


@dataclass(frozen=True, kw_only=True)
class Shipment:
    purpose: int
    loading_address: Address
    delivery_address: Address
    dispatch_date: date
    dispatch_time: time | None = None
    purpose_title: str = ""
    vehicle_plate: str = ""
    carrier_tax_id: str = ""
    is_recipient_non_obligated: bool = False


class TransmissionFailure(IntEnum):
    PROVIDER_UNREACHABLE = 1
    AADE_UNREACHABLE = 2


@dataclass(frozen=True, kw_only=True)
class ProviderDocument:
    document_type: str
    series: str
    number: int
    issue_date: date
    company: Party
    counterparty: Party | None
    lines: tuple[Line, ...]
    other_taxes: tuple[OtherTax, ...] = ()
    payments: tuple[Payment, ...] = ()
    original_mark: str = ""
    is_self_billed: bool = False
    shipment: Shipment | None = None
    receiving_purpose: int | None = None
    receiving_purpose_title: str = ""
    table_number: str = ""
    transmission_failure: TransmissionFailure | None = None

    @property
    def issuer(self) -> Party:
        """On a self-billed document the supplier stays the issuer."""
        return self.counterparty if self.is_self_billed and self.counterparty else self.company


@dataclass(frozen=True, kw_only=True)
class TransferStart:
    qr_url: str
    transport_type: int
    vehicle_plate: str
    carrier_tax_id: str
    started_at: datetime


class DeliveryOutcome(StrEnum):
    FULL = "FULL"
    NONE = "NONE"
