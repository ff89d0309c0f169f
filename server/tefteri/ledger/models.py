"""The contact ledger. A positive amount means that the contact owes the company."""

import pgtrigger
from django.conf import settings
from django.db import models
from django.db.models import F, Q

from tefteri.companies.models import CompanyModel
from tefteri.contacts.models import Contact
from tefteri.core.models import CentsField


class Side(models.TextChoices):
    RECEIVABLE = "receivable"
    PAYABLE = "payable"


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    CARD = "card"
    CREDIT = "credit"
    BANK = "bank"
    CHEQUE = "cheque"
    IRIS = "iris"


class PaymentKind(models.TextChoices):
    CUSTOMER_RECEIPT = "customer_receipt"
    CUSTOMER_REFUND = "customer_refund"
    SUPPLIER_PAYMENT = "supplier_payment"
    SUPPLIER_REFUND = "supplier_refund"


class EntryKind(models.TextChoices):
    OPENING_BALANCE = "opening_balance"
    CORRECTION = "correction"
    DOCUMENT = "document"
    PAYMENT = "payment"
    PAYMENT_REVERSAL = "payment_reversal"
    # Cancels an entry of a voided or reposted document. It has that entry's date, so the pair is zero in any period.
    VOID = "void"


INCOMING_PAYMENT_KINDS = (PaymentKind.CUSTOMER_RECEIPT, PaymentKind.SUPPLIER_REFUND)
RECEIVABLE_PAYMENT_KINDS = (PaymentKind.CUSTOMER_RECEIPT, PaymentKind.CUSTOMER_REFUND)


def get_payment_kind(*, side: str, is_incoming: bool) -> PaymentKind:
    if side == Side.RECEIVABLE:
        return PaymentKind.CUSTOMER_RECEIPT if is_incoming else PaymentKind.CUSTOMER_REFUND
    return PaymentKind.SUPPLIER_REFUND if is_incoming else PaymentKind.SUPPLIER_PAYMENT


class Payment(CompanyModel):
    contact = models.ForeignKey(Contact, models.RESTRICT, null=True, related_name="payments")
    kind = models.CharField(max_length=20, choices=PaymentKind)
    method = models.CharField(max_length=10, choices=PaymentMethod)
    amount_cents = CentsField()
    date = models.DateField()
    reference = models.CharField(max_length=200, blank=True)
    terminal_id = models.CharField(max_length=200, blank=True)
    transaction_id = models.CharField(max_length=200, blank=True)
    # Set only on a payment that was posted together with its document.
    document_id = models.UUIDField(null=True)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    reversed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["company", "-date", "-created_at", "-id"],
                condition=Q(contact__isnull=False),
                name="payment_newest",
            ),
            models.Index(fields=["company", "amount_cents"], name="payment_amount"),
            models.Index(fields=["document_id"], name="payment_document"),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(amount_cents__gt=0), name="payment_amount_is_positive"),
            models.CheckConstraint(condition=~Q(method=PaymentMethod.CREDIT), name="payment_method_moves_money"),
        ]
        triggers = [
            pgtrigger.Protect(name="protect_delete", operation=pgtrigger.Delete),
            pgtrigger.ReadOnly(name="protect_update", exclude=["reversed_at"]),
        ]

    @property
    def is_incoming(self) -> bool:
        return self.kind in INCOMING_PAYMENT_KINDS

    @property
    def entry(self) -> "LedgerEntry":
        return self.entries.get(kind=EntryKind.PAYMENT)

    @property
    def side(self) -> Side:
        return Side.RECEIVABLE if self.kind in RECEIVABLE_PAYMENT_KINDS else Side.PAYABLE


class LedgerEntry(CompanyModel):
    """One append-only change to a balance. An anonymous retail sale has entries without a contact."""

    contact = models.ForeignKey(Contact, models.RESTRICT, null=True, related_name="ledger_entries", db_index=False)
    kind = models.CharField(max_length=20, choices=EntryKind)
    side = models.CharField(max_length=10, choices=Side)
    date = models.DateField()
    due_date = models.DateField()
    amount_cents = CentsField()
    # Projection: amount_cents moved towards zero by the sum of the entry's allocations.
    open_cents = CentsField()
    document_id = models.UUIDField(null=True)
    label = models.CharField(max_length=200, blank=True)
    description = models.CharField(max_length=300, blank=True)
    payment = models.ForeignKey(Payment, models.RESTRICT, null=True, related_name="entries")
    reversed_entry = models.OneToOneField("self", models.RESTRICT, null=True, related_name="reversal")
    is_reversed = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["contact", "date", "created_at"], name="entry_statement"),
            models.Index(fields=["document_id"], name="entry_document"),
            models.Index(fields=["company", "side", "due_date"], condition=~Q(open_cents=0), name="entry_open"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(open_cents__gte=0, open_cents__lte=F("amount_cents"))
                | Q(open_cents__lte=0, open_cents__gte=F("amount_cents")),
                name="entry_open_within_amount",
            ),
            models.UniqueConstraint(
                fields=["document_id"],
                condition=Q(kind=EntryKind.DOCUMENT, is_reversed=False),
                name="entry_one_active_per_document",
            ),
        ]
        triggers = [
            pgtrigger.Protect(name="protect_delete", operation=pgtrigger.Delete),
            pgtrigger.ReadOnly(name="protect_update", exclude=["open_cents", "is_reversed"]),
        ]


class Allocation(CompanyModel):
    """Settles part of a positive (debit) entry with a negative (credit) entry of the same contact."""

    debit_entry = models.ForeignKey(LedgerEntry, models.CASCADE, related_name="debit_allocations")
    credit_entry = models.ForeignKey(LedgerEntry, models.CASCADE, related_name="credit_allocations")
    amount_cents = CentsField()

    class Meta:
        constraints = [models.CheckConstraint(condition=Q(amount_cents__gt=0), name="allocation_amount_is_positive")]

    def get_other_entry(self, entry: LedgerEntry) -> LedgerEntry:
        return self.credit_entry if self.debit_entry_id == entry.id else self.debit_entry
