from django.db import models
from django.db.models import Q

from tefteri.companies.models import CompanyModel
from tefteri.core.models import CentsField
from tefteri.core.search import build_search_field
from tefteri.ledger.models import Payment

MAX_DESCRIPTION_LENGTH = 500


class BankAccount(CompanyModel):
    """Its balance is `opening_balance_cents` plus all its movements."""

    name = models.CharField(max_length=100)
    # Stored in upper case, without spaces.
    iban = models.CharField(max_length=34)
    opening_balance_cents = CentsField(default=0)
    is_printed = models.BooleanField(default=True)
    is_archived = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["company", "iban"], name="bank_account_iban_unique")]


class BankMovement(CompanyModel):
    account = models.ForeignKey(BankAccount, models.RESTRICT, related_name="movements", db_index=False)
    date = models.DateField()
    # Positive for money in.
    amount_cents = CentsField()
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    counterparty_name = models.CharField(max_length=200, blank=True)
    # The bank's own transaction ID, where its statement has one.
    reference = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    # Shared by the movements of one statement import. Null on a movement that was entered by hand.
    import_id = models.UUIDField(null=True, db_index=True)
    # The user decided that no payment corresponds to it, as for a bank fee or a transfer between own accounts.
    is_ignored = models.BooleanField(default=False)
    search_text = build_search_field("description", "counterparty_name", "reference")

    class Meta:
        indexes = [models.Index(fields=["account", "-date", "-created_at", "-id"], name="bank_movement_newest")]
        constraints = [models.CheckConstraint(condition=~Q(amount_cents=0), name="bank_movement_amount_is_not_zero")]

    @property
    def is_incoming(self) -> bool:
        return self.amount_cents > 0


class BankMatch(CompanyModel):
    """Says that a whole payment is part of a movement. It stops counting when the payment is reversed."""

    movement = models.ForeignKey(BankMovement, models.CASCADE, related_name="matches")
    payment = models.OneToOneField(Payment, models.CASCADE, related_name="bank_match")
    # True when the match recorded the payment, so that unmatching reverses it.
    created_payment = models.BooleanField()
