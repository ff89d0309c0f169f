from tefteri.ledger.services.balances import set_contact_balances
from tefteri.ledger.services.documents import (
    DocumentPosting,
    PaymentData,
    post_document,
    repost_document,
    reverse_document,
)
from tefteri.ledger.services.payments import (
    AllocationData,
    allocate_entry,
    record_payment,
    remove_allocation,
    reverse_payment,
)

__all__ = [
    "AllocationData",
    "DocumentPosting",
    "PaymentData",
    "allocate_entry",
    "post_document",
    "record_payment",
    "remove_allocation",
    "repost_document",
    "reverse_document",
    "reverse_payment",
    "set_contact_balances",
]
