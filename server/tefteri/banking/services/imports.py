import datetime
from dataclasses import dataclass
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Sum
from django.utils import timezone

from tefteri.banking.models import BankAccount, BankMovement
from tefteri.banking.services.accounts import lock_account
from tefteri.banking.services.changes import record_bank_change
from tefteri.banking.statements.duplicates import StoredMovement, find_new_movements
from tefteri.banking.statements.reader import BankStatement, StatementMovement
from tefteri.companies.lock_date import is_period_locked, pin_lock_date
from tefteri.companies.models import Company, Membership

BULK_BATCH_SIZE = 2000


@dataclass(frozen=True, kw_only=True)
class ImportPlan:
    new_movements: list[StatementMovement]
    duplicate_count: int
    # Rows on or before the company's lock date, which are left out.
    locked_count: int
    # The file's last balance less the account's balance on that date after the import. None if the file has none.
    balance_difference_cents: int | None


@dataclass(frozen=True, kw_only=True)
class ImportResult:
    import_id: UUID
    created_count: int
    duplicate_count: int
    locked_count: int


def plan_import(*, company: Company, account: BankAccount, statement: BankStatement) -> ImportPlan:
    rows = statement.movements
    if not rows:
        return ImportPlan(new_movements=[], duplicate_count=0, locked_count=0, balance_difference_cents=None)
    stored_rows = account.movements.filter(date__range=(rows[0].date, rows[-1].date)).order_by("created_at")
    stored_values = stored_rows.values_list("date", "amount_cents", "description", "reference", "import_id")
    absent_rows = find_new_movements(rows, map(StoredMovement._make, stored_values))
    new_rows = [row for row in absent_rows if not is_period_locked(company=company, date=row.date)]

    balance_difference_cents = None
    if rows[-1].balance_cents is not None:
        stored_totals = account.movements.filter(date__lte=rows[-1].date).aggregate(
            total=Sum("amount_cents", default=0)
        )
        balance_cents = (
            account.opening_balance_cents + stored_totals["total"] + sum(row.amount_cents for row in new_rows)
        )
        balance_difference_cents = rows[-1].balance_cents - balance_cents
    return ImportPlan(
        new_movements=new_rows,
        duplicate_count=len(rows) - len(absent_rows),
        locked_count=len(absent_rows) - len(new_rows),
        balance_difference_cents=balance_difference_cents,
    )


@transaction.atomic
def import_statement(*, membership: Membership, account: BankAccount, statement: BankStatement) -> ImportResult:
    """Add the statement's movements that the account lacks. A file with any invalid row adds nothing."""
    statement.table.check_is_valid()
    account = lock_account(account)
    if statement.movements:
        pin_lock_date(company=membership.company, date=statement.movements[0].date)
    plan = plan_import(company=membership.company, account=account, statement=statement)
    import_id, now = uuid4(), timezone.now()
    movements = [
        BankMovement(
            company_id=account.company_id,
            account_id=account.id,
            # Lists order one day's movements by created_at.
            created_at=now + datetime.timedelta(microseconds=index),
            date=row.date,
            amount_cents=row.amount_cents,
            description=row.description,
            counterparty_name=row.counterparty_name,
            reference=row.reference,
            import_id=import_id,
        )
        for index, row in enumerate(plan.new_movements)
    ]
    BankMovement.objects.bulk_create(movements, batch_size=BULK_BATCH_SIZE)
    record_bank_change(membership, action="bank_import.completed", resource_id=import_id, label=account.name)
    return ImportResult(
        import_id=import_id,
        created_count=len(movements),
        duplicate_count=plan.duplicate_count,
        locked_count=plan.locked_count,
    )
