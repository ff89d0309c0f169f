"""Balances equal the ledger and the open items after any sequence of operations, also concurrent ones."""

import contextlib
import random
from dataclasses import dataclass, field

import pytest

from tefteri.companies.models import Membership
from tefteri.core.errors import DomainError
from tefteri.ledger import services
from tefteri.ledger.models import Allocation, LedgerEntry, PaymentKind, Side
from tefteri.ledger.selectors import get_open_entries
from tefteri.ledger.verification import find_ledger_mismatches
from tests.clients import run_concurrently
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import (
    build_allocations,
    build_posting,
    create_document_entry,
    create_payment,
    get_balance_cents,
    get_open_cents,
)


@dataclass
class Simulation:
    """Applies random operations, and tracks the effect that each live record should have on a balance."""

    membership: Membership
    contacts: list
    generator: random.Random
    postings: dict = field(default_factory=dict)
    payments: dict = field(default_factory=dict)

    def build_random_posting(self, sign, **overrides):
        amount_cents = self.generator.randint(1, 5000)
        paid_cents = self.generator.choice([0, 0, amount_cents // 2, amount_cents])
        payments = [services.PaymentData(method="cash", amount_cents=paid_cents)]
        contact = overrides.pop("contact", None) or self.generator.choice(self.contacts)
        return build_posting(contact, sign * amount_cents, payments=payments, **overrides)

    def post(self, posting):
        services.post_document(posting)
        self.postings[posting.document_id] = posting

    def pick_allocations(self, contact_id, source_cents):
        entries = get_open_entries(company_id=self.membership.company_id).filter(contact_id=contact_id)
        amounts, available_cents = {}, abs(source_cents)
        for entry in entries.order_by("created_at"):
            if entry.open_cents * source_cents < 0 and available_cents and self.generator.random() < 0.6:
                amounts[entry] = self.generator.randint(1, min(available_cents, abs(entry.open_cents)))
                available_cents -= amounts[entry]
        return amounts

    def issue_invoice(self):
        self.post(self.build_random_posting(1))

    def record_purchase(self):
        self.post(self.build_random_posting(-1, side=Side.PAYABLE))

    def issue_credit(self):
        original = self.generator.choice(list(self.postings.values()))
        contact = next(contact for contact in self.contacts if contact.id == original.contact_id)
        self.post(self.build_random_posting(-1, contact=contact, original_document_id=original.document_id))

    def correct_document(self):
        document_id = self.generator.choice(list(self.postings))
        self.postings[document_id] = self.build_random_posting(1, document_id=document_id)
        services.repost_document(self.postings[document_id])

    def cancel_document(self):
        if len(self.postings) > 1:
            posting = self.postings.pop(self.generator.choice(list(self.postings)))
            services.reverse_document(company_id=posting.company_id, document_id=posting.document_id)

    def record_payment(self):
        contact, amount_cents = self.generator.choice(self.contacts), self.generator.randint(1, 5000)
        kind, sign = self.generator.choice([(PaymentKind.CUSTOMER_RECEIPT, -1), (PaymentKind.SUPPLIER_PAYMENT, 1)])
        allocations = self.pick_allocations(contact.id, sign * amount_cents)
        payment = create_payment(self.membership, contact, amount_cents, allocations, kind=kind)
        self.payments[payment] = sign * amount_cents

    def reverse_payment(self):
        if self.payments:
            payment = self.generator.choice(list(self.payments))
            services.reverse_payment(membership=self.membership, payment=payment)
            del self.payments[payment]

    def allocate_entry(self):
        if entries := list(get_open_entries(company_id=self.membership.company_id).order_by("created_at")):
            entry = self.generator.choice(entries)
            allocations = build_allocations(self.pick_allocations(entry.contact_id, entry.open_cents))
            services.allocate_entry(membership=self.membership, entry=entry, allocations=allocations)

    def remove_allocation(self):
        removable = Allocation.objects.filter(debit_entry__is_reversed=False, credit_entry__is_reversed=False)
        if allocations := list(removable.order_by("created_at")):
            services.remove_allocation(membership=self.membership, allocation=self.generator.choice(allocations))

    def get_expected_balance(self, contact):
        document_cents = sum(
            posting.amount_cents - posting.payments[0].amount_cents * (1 if posting.amount_cents > 0 else -1)
            for posting in self.postings.values()
            if posting.contact_id == contact.id
        )
        return document_cents + sum(cents for row, cents in self.payments.items() if row.contact_id == contact.id)


OPERATIONS = [
    Simulation.issue_invoice,
    Simulation.issue_invoice,
    Simulation.record_purchase,
    Simulation.issue_credit,
    Simulation.correct_document,
    Simulation.cancel_document,
    Simulation.record_payment,
    Simulation.record_payment,
    Simulation.reverse_payment,
    Simulation.allocate_entry,
    Simulation.remove_allocation,
]


@pytest.mark.parametrize("seed", range(3))
def test_random_operations_keep_balances_equal_to_ledger_and_open_items(membership, company, seed):
    contacts = ContactFactory.create_batch(2, company=company, kind="both")
    simulation = Simulation(membership, contacts, random.Random(seed))
    simulation.issue_invoice()

    for operation in simulation.generator.choices(OPERATIONS, k=120):
        operation(simulation)

    assert list(map(get_balance_cents, contacts)) == list(map(simulation.get_expected_balance, contacts))
    assert list(find_ledger_mismatches()) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_payments_never_over_allocate_an_invoice(membership, contact):
    invoice = create_document_entry(contact, 1000)

    def pay_invoice():
        with contextlib.suppress(DomainError):
            create_payment(membership, contact, 300, {invoice: 300})

    run_concurrently([pay_invoice] * 8)

    assert (get_open_cents(invoice), get_balance_cents(contact)) == (100, 100)
    assert list(find_ledger_mismatches()) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_allocations_never_over_allocate_a_payment(membership, contact):
    entry = create_payment(membership, contact, 1000).entry

    def build_allocator(invoice):
        def try_allocation():
            with contextlib.suppress(DomainError):
                allocations = build_allocations({invoice: 400})
                services.allocate_entry(membership=membership, entry=entry, allocations=allocations)

        return try_allocation

    run_concurrently([build_allocator(create_document_entry(contact, 400)) for _ in range(8)])

    assert (get_open_cents(entry), LedgerEntry.objects.filter(open_cents=0).count()) == (-200, 2)
    assert list(find_ledger_mismatches()) == []
