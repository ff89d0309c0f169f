from dataclasses import replace
from datetime import date, time
from decimal import Decimal

from tefteri.provider.payloads import Address, Line, OtherTax, Party, ProviderDocument, Shipment
from tefteri.tax.classifications import get_default_classification
from tefteri.tax.document_types import CounterpartyRule, resolve_document_type
from tefteri.tax.line_defaults import get_default_vat
from tefteri.tax.other_taxes import TaxKind
from tefteri.tax.totals import add_vat

ADDRESS = Address(street="Ερμού", number="12", postal_code="10563", city="Αθήνα")
COMPANY = Party(tax_id="700000011", name="Δοκιμή Α.Ε.", address=ADDRESS)
CUSTOMER = Party(tax_id="700000023", name="Παπαδόπουλος Α.Ε.", address=ADDRESS)
FOREIGN_CUSTOMERS = {
    CounterpartyRule.EU: Party(tax_id="136695976", name="Müller GmbH", address=ADDRESS, country="DE"),
    CounterpartyRule.NON_EU: Party(tax_id="123456789", name="Acme Inc.", address=ADDRESS, country="US"),
}
SHIPMENT = Shipment(
    purpose=1,
    loading_address=ADDRESS,
    delivery_address=ADDRESS,
    dispatch_date=date(2027, 1, 10),
    dispatch_time=time(9, 30),
    vehicle_plate="ΙΚΑ1234",
)
EVERY_OTHER_TAX = (
    OtherTax(kind=TaxKind.WITHHOLDING, code=3, base_cents=3000, amount_cents=600),
    OtherTax(kind=TaxKind.FEE, code=9, base_cents=3000, amount_cents=60),
    OtherTax(kind=TaxKind.STAMP, code=1, base_cents=3000, amount_cents=36),
    OtherTax(kind=TaxKind.DIGITAL_FEE, code=2, base_cents=3000, amount_cents=72),
    OtherTax(kind=TaxKind.OTHER, code=17, base_cents=3000, amount_cents=100),
    OtherTax(kind=TaxKind.DEDUCTION, code=None, base_cents=3000, amount_cents=5),
)
CLIMATE_FEE = OtherTax(kind=TaxKind.OTHER, code=22, base_cents=0, amount_cents=2100)
ORIGINAL_MARK = "400001234567890"


def build_line(rules, preferred_category=None):
    vat_category, exemption_code = get_default_vat(rules, is_company_exempt=False)
    classification = get_default_classification(rules, preferred_category=preferred_category)
    net_cents = 3000 if rules.has_values and not rules.is_tax_only else 0
    return Line(
        description="Ελαιόλαδο 5L",
        product_code="A-100",
        quantity=Decimal("3.000"),
        net_cents=net_cents,
        vat_cents=add_vat(net_cents, vat_category) - net_cents,
        vat_category=vat_category,
        exemption_code=exemption_code,
        category=classification.category if classification else "",
        e3_code=classification.e3_code if classification else "",
    )


def build_provider_document(document_type="1.1", *, line_changes=None, **changes):
    """Return a valid document of `document_type` with 30.00 of net, if the type has values."""
    rules = resolve_document_type(document_type, is_self_billed=changes.get("is_self_billed", False))
    lines = [replace(build_line(rules), **line_changes or {})]
    if rules.has_settlement_lines:
        lines.append(build_line(rules, "category1_1" if changes.get("is_self_billed") else "category2_9"))
    document = ProviderDocument(
        document_type=document_type,
        series="A",
        number=1,
        issue_date=date(2027, 1, 10),
        company=COMPANY,
        counterparty=FOREIGN_CUSTOMERS.get(rules.counterparty, CUSTOMER),
        lines=tuple(lines),
        other_taxes=(CLIMATE_FEE,) if rules.is_tax_only else (),
        original_mark=ORIGINAL_MARK if rules.requires_original else "",
        shipment=SHIPMENT if rules.requires_shipment else None,
        receiving_purpose=1,
        table_number="4",
    )
    return replace(document, **changes)
