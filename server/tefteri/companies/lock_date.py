import datetime

from tefteri.companies.models import Company
from tefteri.core.errors import DomainError


def is_period_locked(*, company: Company, date: datetime.date) -> bool:
    return company.lock_date is not None and date <= company.lock_date


def check_period_is_open(*, company: Company, date: datetime.date, field: str | None = None) -> None:
    if is_period_locked(company=company, date=date):
        raise DomainError(
            code="period_locked",
            message=f"date {date} is on or before the company's lock_date {company.lock_date}.",
            field=field,
            params={"lock_date": str(company.lock_date)},
        )
