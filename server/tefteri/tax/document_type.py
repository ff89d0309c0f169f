"""The columns of the document type table."""

from dataclasses import dataclass
from enum import StrEnum


class DocumentGroup(StrEnum):
    SALES_INVOICE = "sales_invoice"
    SERVICE_INVOICE = "service_invoice"
    RETAIL = "retail"
    CREDIT = "credit"
    PRE_SALE = "pre_sale"
    DELIVERY_NOTE = "delivery_note"
    RECEIVING_NOTE = "receiving_note"
    PURCHASE = "purchase"
    ACQUISITION_TITLE = "acquisition_title"
    SPECIAL_INCOME = "special_income"
    SELF_SUPPLY = "self_supply"
    CARD_RECEIPT = "card_receipt"


class Side(StrEnum):
    INCOME = "income"
    EXPENSE = "expense"


class CounterpartyRule(StrEnum):
    """Every rule but OPTIONAL requires a counterparty."""

    OPTIONAL = "optional"
    ANY = "any"
    GREEK = "greek"
    EU = "eu"
    NON_EU = "non_eu"


class StockEffect(StrEnum):
    NONE = "none"
    DECREASE = "decrease"
    INCREASE = "increase"
    INCREASE_IF_RETURNED = "increase_if_returned"
    DECREASE_IF_RETURNED = "decrease_if_returned"
    BY_MOVEMENT_PURPOSE = "by_movement_purpose"


@dataclass(frozen=True, slots=True, kw_only=True)
class DocumentType:
    code: str
    name: str
    """Short Greek name for lists and pickers."""
    title: str
    """Greek title printed on the document."""
    title_en: str
    group: DocumentGroup
    series_code: str
    """Code of the series that is created on first use."""
    is_transmitted: bool = True
    is_recorded: bool = False
    """A supplier issued the document, so it carries the supplier's number and date."""
    side: Side = Side.INCOME

    counterparty: CounterpartyRule = CounterpartyRule.ANY
    sends_counterparty: bool = True
    """Whether the XML names the counterparty, who then needs a valid tax ID."""

    original_types: tuple[str, ...] = ()
    """Types that the document may be linked to."""
    requires_original: bool = False
    inherits_from_original: bool = False
    original_mark_element: str | None = "correlatedInvoices"
    """The XML element that carries the original's MARK; None if AADE forbids the link."""
    is_credit: bool = False
    credit_type: str | None = None
    """Type of the credit that reverses this type."""
    is_cancellable_through_provider: bool = False

    has_values: bool = True
    prices_include_vat: bool = False
    is_outside_vat: bool = False
    """Every line has VAT category 8, which the other transmitted types reject."""
    default_exemption_code: int | None = None
    """If set, lines default to VAT category 7 with this reason."""
    has_payment: bool = True
    allows_other_taxes: bool = True
    is_tax_only: bool = False
    """The net is zero and the document consists of taxes of kind `other`."""
    has_settlement_lines: bool = False
    """Needs both income and expense lines, which move the balance in opposite directions."""
    max_gross_cents: int | None = None
    requires_table_number: bool = False
    sends_quantity: bool = True

    allows_self_billing: bool = False
    allows_shipment: bool = False
    """The document may double as a delivery note."""
    requires_shipment: bool = False
    requires_receiving_purpose: bool = False

    balance_sign: int = 1
    """1 if the counterparty owes the company more after this document, -1 if less, before payments."""
    sales_sign: int = 1
    purchases_sign: int = 0
    stock_effect: StockEffect = StockEffect.NONE

    classification_table: str | None = None
    """Key of the allowed classifications; None if lines are not classified."""
    default_category: str | None = None
    default_e3_code: str | None = None
