from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from tefteri.banking.models import BankAccount
from tefteri.banking.services.changes import record_bank_change
from tefteri.companies.lock_date import check_period_is_open
from tefteri.companies.models import Membership
from tefteri.core.errors import ConflictError, DomainError


@transaction.atomic
def create_account(*, membership: Membership, account_id: UUID, **values: Any) -> BankAccount:
    account = BankAccount(id=account_id, company=membership.company, **values)
    _save_account(account, membership=membership, action="bank_account.created")
    return account


@transaction.atomic
def update_account(*, membership: Membership, account: BankAccount, **values: Any) -> None:
    account = lock_account(account)
    if values.get("opening_balance_cents", account.opening_balance_cents) != account.opening_balance_cents:
        _check_opening_balance_is_unlocked(account, membership=membership)
    for name, value in values.items():
        setattr(account, name, value)
    _save_account(account, membership=membership, action="bank_account.updated")


@transaction.atomic
def delete_account(*, membership: Membership, account: BankAccount) -> None:
    if lock_account(account).movements.exists():
        raise ConflictError(code="bank_account_in_use", message=f"Account {account.id} has movements; archive it.")
    record_bank_change(membership, action="bank_account.deleted", resource_id=account.id, label=account.iban)
    account.delete()


def lock_account(account: BankAccount) -> BankAccount:
    return BankAccount.objects.select_for_update().get(id=account.id)


def _check_opening_balance_is_unlocked(account: BankAccount, *, membership: Membership) -> None:
    """The balance after every movement includes the opening balance, so the first movement's period must be open."""
    if first_movement := account.movements.order_by("date").first():
        check_period_is_open(company=membership.company, date=first_movement.date, field="opening_balance_cents")


def _save_account(account: BankAccount, *, membership: Membership, action: str) -> None:
    try:
        account.save()
    except IntegrityError as error:
        raise DomainError(
            code="bank_account_exists", message=f"An account with iban {account.iban} exists.", field="iban"
        ) from error
    record_bank_change(membership, action=action, resource_id=account.id, label=account.iban)
