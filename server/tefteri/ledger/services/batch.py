"""The only code that writes entries, allocations, open amounts and contact balances."""

import datetime
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Q

from tefteri.contacts.models import Contact
from tefteri.ledger.models import Allocation, EntryKind, LedgerEntry, Payment
from tefteri.ledger.verification import build_ledger_sum

BULK_BATCH_SIZE = 1000


@dataclass(frozen=True)
class ReleasedAllocation:
    """An allocation that a reversal removed. `entry` is the side that was not reversed."""

    entry: LedgerEntry
    amount_cents: int


def lock_contacts(contact_ids: Iterable[UUID | None]) -> dict[UUID, int]:
    """Lock the contacts and return their balances. A contact's lock guards all its open amounts."""
    contacts = Contact.objects.filter(id__in=[contact_id for contact_id in contact_ids if contact_id])
    return dict(contacts.select_for_update(no_key=True).order_by("id").values_list("id", "balance_cents"))


class LedgerBatch:
    """Collects changes in memory and saves them with one query per table.

    Lock the contact before loading its stored entries, and load them only through `load_entries`.
    """

    def __init__(self, company_id: UUID) -> None:
        self.company_id = company_id
        self._new_payments: list[Payment] = []
        self._new_entries: list[LedgerEntry] = []
        self._new_allocations: list[Allocation] = []
        self._stored_entries: dict[UUID, LedgerEntry] = {}
        self._changed_entry_ids: set[UUID] = set()

    def load_entries(self, condition: Q) -> list[LedgerEntry]:
        """Lock and return stored entries. An entry that is loaded twice is the same object both times."""
        entries = LedgerEntry.objects.filter(condition, company_id=self.company_id)
        locked_entries = entries.select_for_update(no_key=True).order_by("due_date", "created_at", "id")
        return [self._stored_entries.setdefault(entry.id, entry) for entry in locked_entries]

    def add_entry(self, entry: LedgerEntry) -> LedgerEntry:
        entry.company_id = self.company_id
        entry.open_cents = entry.amount_cents
        self._new_entries.append(entry)
        return entry

    def add_payment(self, payment: Payment, *, label: str = "") -> LedgerEntry:
        """Add the payment and return its entry."""
        payment.company_id = self.company_id
        self._new_payments.append(payment)
        return self.add_entry(
            LedgerEntry(
                contact_id=payment.contact_id,
                kind=EntryKind.PAYMENT,
                side=payment.side,
                date=payment.date,
                due_date=payment.date,
                amount_cents=-payment.amount_cents if payment.is_incoming else payment.amount_cents,
                document_id=payment.document_id,
                label=label,
                payment=payment,
            )
        )

    def allocate_entries(self, first: LedgerEntry, second: LedgerEntry, *, limit_cents: int | None = None) -> int:
        """Settle as much of both entries as `limit_cents` allows, and return that amount.

        Entries of different contacts, or with open amounts of the same sign, settle nothing.
        """
        debit, credit = (first, second) if first.open_cents > 0 else (second, first)
        amount_cents = min(debit.open_cents, -credit.open_cents)
        if limit_cents is not None:
            amount_cents = min(amount_cents, limit_cents)
        if amount_cents <= 0 or debit.contact_id != credit.contact_id:
            return 0
        self._change_open_amount(debit, -amount_cents)
        self._change_open_amount(credit, amount_cents)
        self._new_allocations.append(
            Allocation(company_id=self.company_id, debit_entry=debit, credit_entry=credit, amount_cents=amount_cents)
        )
        return amount_cents

    def release_allocations(self, condition: Q) -> list[Allocation]:
        """Delete stored allocations and reopen both entries of each."""
        allocations = list(Allocation.objects.filter(condition, company_id=self.company_id).order_by("created_at"))
        entry_ids = [entry_id for row in allocations for entry_id in (row.debit_entry_id, row.credit_entry_id)]
        self.load_entries(Q(id__in=entry_ids))
        for allocation in allocations:
            allocation.debit_entry = self._stored_entries[allocation.debit_entry_id]
            allocation.credit_entry = self._stored_entries[allocation.credit_entry_id]
            self._change_open_amount(allocation.debit_entry, allocation.amount_cents)
            self._change_open_amount(allocation.credit_entry, -allocation.amount_cents)
        Allocation.objects.filter(id__in=[allocation.id for allocation in allocations]).delete()
        return allocations

    def reverse_entry(self, entry: LedgerEntry, *, kind: EntryKind, date: datetime.date) -> list[ReleasedAllocation]:
        """Release the entry's allocations and settle it with a new opposite entry."""
        allocations = self.release_allocations(Q(debit_entry=entry) | Q(credit_entry=entry))
        reversal = self.add_entry(
            LedgerEntry(
                contact_id=entry.contact_id,
                kind=kind,
                side=entry.side,
                date=date,
                due_date=date,
                amount_cents=-entry.amount_cents,
                document_id=entry.document_id,
                label=entry.label,
                description=entry.description,
                payment_id=entry.payment_id,
                reversed_entry=entry,
            )
        )
        entry.is_reversed = True
        self._changed_entry_ids.add(entry.id)
        self.allocate_entries(entry, reversal)
        return [ReleasedAllocation(row.get_other_entry(entry), row.amount_cents) for row in allocations]

    def save_changes(self) -> None:
        changed_entries = [entry for entry in self._stored_entries.values() if entry.id in self._changed_entry_ids]
        # Stored entries go first, because a reposted document may have only one entry that is not reversed.
        LedgerEntry.objects.bulk_update(changed_entries, ["open_cents", "is_reversed"], batch_size=BULK_BATCH_SIZE)
        Payment.objects.bulk_create(self._new_payments)
        LedgerEntry.objects.bulk_create(self._new_entries, batch_size=BULK_BATCH_SIZE)
        Allocation.objects.bulk_create(self._new_allocations, batch_size=BULK_BATCH_SIZE)
        self._save_balances()

    def _change_open_amount(self, entry: LedgerEntry, change_cents: int) -> None:
        entry.open_cents += change_cents
        self._changed_entry_ids.add(entry.id)

    def _save_balances(self) -> None:
        changes: Counter[UUID] = Counter()
        for entry in self._new_entries:
            if entry.contact_id:
                changes[entry.contact_id] += entry.amount_cents
        contact_ids = [contact_id for contact_id, change_cents in changes.items() if change_cents]
        contacts = Contact.objects.filter(id__in=contact_ids)
        if len(contact_ids) == 1:
            contacts.update(balance_cents=F("balance_cents") + changes[contact_ids[0]])
        elif contact_ids:
            contacts.update(balance_cents=build_ledger_sum("amount_cents"))
