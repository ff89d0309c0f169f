from uuid import uuid4

from django.db import transaction

from tefteri.core.time import get_today
from tefteri.ledger.models import PaymentKind, Side
from tefteri.ledger.selectors import get_document_entries
from tefteri.ledger.services import AllocationData, DocumentPosting, post_document, record_payment


def build_posting(contact, amount_cents, **overrides):
    """Return the posting of a sales invoice on credit, dated today."""
    defaults = {
        "company_id": contact.company_id,
        "document_id": uuid4(),
        "contact_id": contact.id,
        "side": Side.RECEIVABLE,
        "amount_cents": amount_cents,
        "date": get_today(),
        "label": "ΤΠ 1",
        "description": "Τιμολόγιο πώλησης",
    }
    return DocumentPosting(**defaults | overrides)


@transaction.atomic
def create_document_entry(contact, amount_cents, **overrides):
    """Post a document that exists only in the ledger, and return its entry."""
    posting = build_posting(contact, amount_cents, **overrides)
    post_document(posting)
    return get_document_entries(company_id=contact.company_id).get(document_id=posting.document_id)


def create_payment(membership, contact, amount_cents, allocations=None, **overrides):
    """Record a bank receipt dated today. `allocations` maps entries to cents."""
    defaults = {"kind": PaymentKind.CUSTOMER_RECEIPT, "method": "bank", "date": get_today()}
    return record_payment(
        membership=membership,
        contact_id=contact.id,
        amount_cents=amount_cents,
        allocations=build_allocations(allocations or {}),
        **defaults | overrides,
    )


def build_allocations(amounts_by_entry):
    return [AllocationData(entry_id=entry.id, amount_cents=cents) for entry, cents in amounts_by_entry.items()]


def get_open_cents(entry):
    entry.refresh_from_db()
    return entry.open_cents


def get_balance_cents(contact):
    contact.refresh_from_db()
    return contact.balance_cents
