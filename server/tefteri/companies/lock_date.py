import datetime

from django.utils import timezone

from tefteri.companies.models import Company
from tefteri.core.errors import DomainError
from tefteri.core.locks import acquire_advisory_lock, acquire_shared_advisory_lock
from tefteri.core.time import get_local_date

# An upper bound on the duration of a transaction that posts a record.
MAX_TRANSACTION_DURATION = datetime.timedelta(minutes=10)


def acquire_lock_date_for_update(company: Company) -> None:
    """Wait for the transactions that called `pin_lock_date`, block new ones, and reload `company.lock_date`."""
    acquire_advisory_lock(f"lock_date:{company.id}")
    company.refresh_from_db(fields=["lock_date"])


def pin_lock_date(*, company: Company, date: datetime.date) -> None:
    """Keep `is_period_locked` accurate for `date` until the transaction ends."""
    # Only a past date can be locked, so today's records need no query until shortly before midnight.
    if date < get_local_date(timezone.now() + MAX_TRANSACTION_DURATION):
        acquire_shared_advisory_lock(f"lock_date:{company.id}")
        company.refresh_from_db(fields=["lock_date"])


def is_period_locked(*, company: Company, date: datetime.date) -> bool:
    return company.lock_date is not None and date <= company.lock_date


def check_period_is_open(*, company: Company, date: datetime.date, field: str | None = None) -> None:
    pin_lock_date(company=company, date=date)
    if is_period_locked(company=company, date=date):
        raise DomainError(
            code="period_locked",
            message=f"date {date} is on or before the company's lock_date {company.lock_date}.",
            field=field,
            params={"lock_date": str(company.lock_date)},
        )
