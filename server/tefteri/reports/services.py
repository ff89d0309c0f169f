from datetime import date

from django.db import transaction

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.lock_date import acquire_lock_date_for_update
from tefteri.companies.models import Membership
from tefteri.core.errors import ConflictError, DomainError
from tefteri.core.events import publish_event
from tefteri.core.time import get_today
from tefteri.documents.selectors import has_unsettled_documents


@transaction.atomic
def set_lock_date(*, membership: Membership, lock_date: date | None) -> None:
    """Lock every date up to `lock_date`. An earlier date, or None, reopens what was locked."""
    company = membership.company
    acquire_lock_date_for_update(company)
    previous_lock_date = company.lock_date
    if lock_date == previous_lock_date:
        return
    if lock_date and lock_date >= get_today():
        raise DomainError(code="lock_date_not_past", message="lock_date must be before today.", field="lock_date")
    if lock_date and has_unsettled_documents(company=company, through_date=lock_date):
        raise ConflictError(
            code="lock_date_has_unsettled_documents",
            message=f"Documents dated on or before lock_date {lock_date} are queued or failed.",
            field="lock_date",
        )
    company.lock_date = lock_date
    company.save(update_fields=["lock_date"])
    record_audit_entry(
        company=company,
        user=membership.user,
        action="lock_date.changed",
        label=f"{lock_date:%d/%m/%Y}" if lock_date else "",
        details={"previous_lock_date": previous_lock_date, "lock_date": lock_date},
    )
    publish_event(company_id=company.id, resource="company")
