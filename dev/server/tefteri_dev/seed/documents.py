"""Three months of the demo grocery's wholesale trade, issued through the services on a moved clock."""

import random
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import count
from typing import Any

import time_machine
from django.utils import timezone

from tefteri.catalog.models import Product, ProductUnit
from tefteri.companies.models import Company, Role
from tefteri.contacts.models import Contact, ContactKind
from tefteri.core.time import ATHENS, get_today
from tefteri.documents.aggregate import load_aggregate
from tefteri.documents.content import DocumentContent, LineContent, TaxContent
from tefteri.documents.models import Document, Transmission, TransmissionOperation, TransmissionStatus
from tefteri.documents.services.cancellation import cancel_document
from tefteri.documents.services.conversion import convert_document
from tefteri.documents.services.credits import issue_credit
from tefteri.documents.services.drafts import create_draft
from tefteri.documents.services.issue import issue_document
from tefteri.documents.transmission import outcomes
from tefteri.documents.transmission.payloads import build_provider_document
from tefteri.provider.errors import RejectedError, RejectionReason
from tefteri.provider.interface import Acceptance
from tefteri.provider.uid import calculate_uid
from tefteri_dev.seed.company import Demo

DAY_COUNT = 90
SUNDAY = 6
# Older invoices are mostly paid at issue, so that few are overdue.
OPEN_INVOICE_DAY_COUNT = 35
WHOLESALE_CODES = ("A-100", "A-101", "00230", "A-140", "B-220", "00220", "3050", "3051", "P-420", "P-421", "P-430")
PURCHASED_CODES = {
    "Δέλτα Τρόφιμα Ο.Ε.": ("3050", "P-420", "P-421", "P-430"),
    "Ελαιουργία Μεσσηνίας Ι.Κ.Ε.": ("A-100", "A-101", "00230"),
    "Τυροκομείο Ηπείρου": ("B-220", "00220"),
}

_marks = count(400_000_900_000_001)


def transmit_all(company: Company) -> None:
    """Record every pending transmission as accepted. The seeds run before the provider stand-in starts."""
    pending = Transmission.objects.filter(company=company, status=TransmissionStatus.PENDING)
    for transmission in pending.select_related("document").order_by("created_at"):
        document, mark = transmission.document, str(next(_marks))
        document.company = company
        transmission.attempt_count = 1
        if transmission.operation == TransmissionOperation.SUBMISSION:
            uid = calculate_uid(build_provider_document(load_aggregate(document)))
            acceptance = Acceptance(mark=mark, uid=uid, qr_url=f"https://example.test/qr/{uid}")
            outcomes.accept_submission(document, transmission, acceptance)
        else:
            outcomes.accept_operation(document, transmission, mark=mark)


def seed_documents(demo: Demo) -> None:
    seeder = _DocumentSeeder(demo)
    special_cases = {
        58: seeder.issue_export,
        41: seeder.issue_service_invoice,
        26: seeder.issue_cancelled_invoice,
        12: seeder.issue_invoice_with_return,
        9: seeder.issue_service_invoice,
        5: seeder.issue_partly_invoiced_order,
        3: seeder.issue_quote,
    }
    for days_ago in range(DAY_COUNT, -1, -1):
        day = get_today() - timedelta(days=days_ago)
        is_trading_day = day.weekday() != SUNDAY and seeder.random.random() < 0.6
        with seeder.move_clock(days_ago):
            if days_ago % 10 == 4:
                seeder.record_purchase()
            if day.day == 5:
                seeder.record_expenses()
            if is_trading_day or days_ago < 7:
                seeder.issue_invoice(is_paid=days_ago > OPEN_INVOICE_DAY_COUNT and seeder.random.random() < 0.85)
            if days_ago in special_cases:
                special_cases[days_ago]()
    seeder.issue_rejected_invoice()
    seeder.create_draft("2.1", "Νικολάου Μαρία", [seeder.build_line("Y-910", 3)])


class _DocumentSeeder:
    def __init__(self, demo: Demo) -> None:
        self.company = demo.company
        self.user = demo.memberships[Role.BACKOFFICE].user
        self.random = random.Random(1)
        self.products = {product.code: product for product in Product.objects.filter(company=self.company)}
        self.contacts = {contact.name: contact for contact in Contact.objects.filter(company=self.company)}
        self.supplier_numbers = count(4810, 37)

    @contextmanager
    def move_clock(self, days_ago: int) -> Iterator[None]:
        opening_time = datetime.combine(get_today() - timedelta(days=days_ago), time(9), ATHENS)
        moment = opening_time + timedelta(minutes=self.random.randrange(7 * 60))
        with time_machine.travel(min(moment, timezone.now())):
            yield

    def build_line(self, code: str, quantity: int | None = None, **fields: Any) -> LineContent:
        product = self.products[code]
        units = Decimal(quantity or self.random.choice((2, 3, 4, 6, 8, 12)))
        if quantity is None and product.unit == ProductUnit.KILOGRAM:
            units += Decimal(self.random.randrange(0, 1000, 50)) / 1000
        return LineContent(product_id=product.id, quantity=units, **fields)

    def create_draft(
        self, code: str, contact_name: str | None, lines: Sequence[LineContent], **fields: Any
    ) -> Document:
        contact_id = self.contacts[contact_name].id if contact_name else None
        content = DocumentContent(document_type=code, contact_id=contact_id, lines=lines, **fields)
        return create_draft(company=self.company, user=self.user, content=content).document

    def issue(self, draft: Document) -> Document:
        document = issue_document(company=self.company, user=self.user, document_id=draft.id).document
        transmit_all(self.company)
        return document

    def issue_invoice(self, *, is_paid: bool = False) -> Document:
        names = sorted(
            name
            for name, contact in self.contacts.items()
            if contact.kind != ContactKind.SUPPLIER and contact.country == "GR"
        )
        lines = [self.build_line(code) for code in self.random.sample(WHOLESALE_CODES, self.random.randint(2, 5))]
        method = self.random.choice(("bank", "bank", "card", "cash")) if is_paid else "credit"
        return self.issue(self.create_draft("1.1", self.random.choice(names), lines, payment_method=method))

    def record_purchase(self) -> None:
        name, codes = self.random.choice(sorted(PURCHASED_CODES.items()))
        lines = [self.build_line(code, self.random.choice((12, 18, 24))) for code in codes]
        method = self.random.choice(("bank", "bank", "credit"))
        number = f"ΤΔΑ-{next(self.supplier_numbers)}"
        self.issue(self.create_draft("purchase", name, lines, external_number=number, payment_method=method))

    def record_expenses(self) -> None:
        lines = [
            LineContent(
                description="Ηλεκτρικό ρεύμα", unit_price_cents=self.random.randint(18000, 26000), vat_category=3
            ),
            LineContent(description="Τηλέφωνο και ίντερνετ", unit_price_cents=3800),
        ]
        self.issue(self.create_draft("expense", None, lines, payment_method="bank"))

    def issue_export(self) -> None:
        lines = [self.build_line("A-101", 48), self.build_line("A-140", 24, discount_percent=Decimal(5))]
        self.issue(self.create_draft("1.2", "Feinkost Olymp GmbH", lines, payment_method="bank"))

    def issue_service_invoice(self) -> None:
        withholding = TaxContent(kind="withholding", code=3)
        contact_name = "Ξενοδοχειακές Επιχειρήσεις Σαρωνικού Α.Ε."
        self.issue(self.create_draft("2.1", contact_name, [self.build_line("Y-910", 10)], other_taxes=[withholding]))

    def issue_cancelled_invoice(self) -> None:
        cancel_document(company=self.company, user=self.user, document_id=self.issue_invoice().id)
        transmit_all(self.company)

    def issue_invoice_with_return(self) -> None:
        lines = [self.build_line("P-421", 12), self.build_line("A-100", 4), self.build_line("B-220", 6)]
        invoice = self.issue(self.create_draft("1.1", "Παπαδόπουλος Α.Ε.", lines))
        quantities = {invoice.lines.all()[0].id: Decimal(2)}
        issue_credit(company=self.company, user=self.user, original_id=invoice.id, quantities=quantities)
        transmit_all(self.company)

    def issue_partly_invoiced_order(self) -> None:
        lines = [self.build_line("A-100", 10), self.build_line("P-420", 48), self.build_line("B-220", 15)]
        order = self.issue(self.create_draft("order", "Ταβέρνα Το Λιμάνι", lines))
        quantities = {line.id: line.quantity / 2 for line in order.lines.all()[:2]}
        invoice = convert_document(
            company=self.company, user=self.user, source_id=order.id, document_type="1.1", quantities=quantities
        )
        self.issue(invoice.document)

    def issue_quote(self) -> None:
        lines = [self.build_line("3050", 24, discount_percent=Decimal(10)), self.build_line("3051", 36)]
        self.issue(self.create_draft("quote", "Καφέ Ακρόπολη", lines, notes="Η προσφορά ισχύει για 30 ημέρες."))

    def issue_rejected_invoice(self) -> None:
        draft = self.create_draft("1.1", "Μεζεδοπωλείο Η Αυλή", [self.build_line("P-430", 6), self.build_line("00230")])
        document = issue_document(company=self.company, user=self.user, document_id=draft.id).document
        message = f"Vat number {self.contacts[document.counterparty_name].tax_id} does not belong to active corporation"
        error = RejectedError([RejectionReason("102", message)])
        outcomes.record_rejection(document, document.transmissions.get(), error, may_have_arrived_before=False)
