"""December 2026 of one company. The expected totals in the tests are calculated separately from this list."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
import time_machine

from tefteri.catalog.models import Product
from tefteri.contacts.models import Contact
from tefteri.documents.content import TaxContent
from tefteri.documents.services.cancellation import cancel_document
from tefteri.documents.services.credits import issue_credit
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    build_line,
    create_document_draft,
    create_issued_document,
    create_transmitted_document,
    run_transmissions,
)
from tests.reports.factories import create_failed_document, create_offline_receipt


@dataclass
class December:
    oil: Product
    feta: Product
    customer: Contact
    consulting_client: Contact


def move_to(clock, month, day, hour=10, minute=0):
    clock.move_to(datetime(2027 if month == 1 else 2026, month, day, hour, minute, tzinfo=UTC))


@pytest.fixture(autouse=True)
def clock():
    """Today is Sunday 10 January 2027."""
    with time_machine.travel(datetime(2027, 1, 10, 10, tzinfo=UTC)) as clock:
        yield clock


@pytest.fixture
def december(membership, clock):
    company, actor = membership.company, {"company": membership.company, "user": membership.user}
    oil = ProductFactory(company=company, code="A-100", name="Ελαιόλαδο 5L")
    feta = ProductFactory(company=company, code="0010", name="Φέτα ΠΟΠ", vat_category=2, wholesale_price_cents=1250)
    customer = ContactFactory(company=company)
    client = ContactFactory(company=company, name="=1+1", tax_id="700000023")
    supplier = ContactFactory(company=company, kind="supplier", name="Δέλτα Τρόφιμα Ο.Ε.", tax_id="700123453")

    def create_invoice(contact, *lines, document_type="1.1", create=create_transmitted_document, **fields):
        return create(membership, document_type, contact=contact, lines=lines, payment_method="credit", **fields)

    # 23:59 in Athens is still November: 10.00 + 2.40.
    move_to(clock, 11, 30, 21, 59)
    create_invoice(customer, build_line(oil))
    # 00:01 on 1 December: 100.00 + 24.00 of oil, and 25.00 + 3.25 of feta.
    move_to(clock, 11, 30, 22, 1)
    invoice = create_invoice(customer, build_line(oil, 10), build_line(feta, 2))
    # A credit of two oils: -20.00 - 4.80.
    move_to(clock, 12, 5)
    run_transmissions(issue_credit(**actor, original_id=invoice.id, quantities={invoice.lines.first().id: Decimal(2)}))
    # Services: 2,000.00 + 480.00, with 400.00 withheld.
    withholding = TaxContent(kind="withholding", code=3)
    create_invoice(client, build_line(unit_price_cents=200_000), document_type="2.1", other_taxes=[withholding])
    # Cancelled by a credit: two documents that sum to zero.
    move_to(clock, 12, 7)
    cancelled_invoice = create_invoice(customer, build_line(unit_price_cents=5_000))
    cancel_document(**actor, document_id=cancelled_invoice.id)
    run_transmissions(cancelled_invoice)
    # Not sales: a voided invoice with a withholding, a draft, a quote and a delivery note.
    voided_invoice = create_invoice(
        customer, build_line(oil, 7), create=create_failed_document, other_taxes=[withholding]
    )
    cancel_document(**actor, document_id=voided_invoice.id)
    create_document_draft(membership, contact=customer)
    create_issued_document(membership, "quote", contact=customer, other_taxes=[withholding])
    create_transmitted_document(membership, "9.3", contact=customer, lines=[build_line(oil)])
    # Purchases: 200.00 + 48.00, and 100.00 + 24.00 whose VAT is not deductible.
    move_to(clock, 12, 10)
    purchase = {"create": create_issued_document, "issue_date": date(2026, 12, 10)}
    create_invoice(
        supplier, build_line(unit_price_cents=20_000), document_type="purchase", external_number="1", **purchase
    )
    expense_line = build_line(unit_price_cents=10_000, classification_category="category2_5")
    create_invoice(supplier, expense_line, document_type="expense", external_number="2", **purchase)
    # Exempt and still queued: 300.00.
    exempt_line = build_line(unit_price_cents=30_000, vat_category=7, exemption_code=8)
    create_invoice(client, exempt_line, create=create_issued_document)
    # Two offline receipts arrive in January. The one sold at 23:50 is December's: 20.00 + 4.80.
    move_to(clock, 1, 1)
    create_offline_receipt(membership, oil, quantity=2, sold_at=datetime(2026, 12, 31, 21, 50, tzinfo=UTC))
    create_offline_receipt(membership, oil, quantity=1, sold_at=datetime(2026, 12, 31, 22, 30, tzinfo=UTC))
    move_to(clock, 1, 10)
    return December(oil, feta, customer, client)
