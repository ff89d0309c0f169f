from uuid import UUID

from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company
from tefteri.companies.records import create_idempotently, get_company_record
from tefteri.core.errors import DomainError
from tefteri.core.events import publish_event
from tefteri.core.locks import acquire_advisory_lock
from tefteri.documents.models import Document, Series, SeriesKind
from tefteri.documents.models.series import MAX_DOCUMENT_NUMBER
from tefteri.tax.document_types import DOCUMENT_TYPES


def create_series(
    *,
    company: Company,
    user: User,
    document_type: str,
    code: str,
    starting_number: int = 1,
    is_default: bool = False,
    series_id: UUID | None = None,
) -> Series:
    """Create a series. The first one of a type becomes its default."""

    def create(new_id: UUID) -> Series:
        _lock_type(company, document_type)
        series = Series(id=new_id, company=company, document_type=document_type, code=code)
        series.starting_number = series.next_number = starting_number
        _check_code_is_free(series)
        if is_default or _find_default_series(company, document_type) is None:
            _make_default(series)
        series.save(force_insert=True)
        _record_change(series, user, "series.created")
        return series

    return create_idempotently(Series, company=company, record_id=series_id, create=create)


@transaction.atomic
def update_series(
    *,
    company: Company,
    user: User,
    series_id: UUID,
    code: str | None = None,
    starting_number: int | None = None,
    is_default: bool | None = None,
    is_archived: bool | None = None,
) -> Series:
    _lock_type(company, get_company_record(Series.objects.all(), company=company, record_id=series_id).document_type)
    series = Series.objects.select_for_update(no_key=True).get(id=series_id)
    if series.kind != SeriesKind.STANDARD:
        raise DomainError(code="series_belongs_to_register", message="A register's series cannot be changed.")
    if code not in (None, series.code) or starting_number not in (None, series.starting_number):
        if series.is_used:
            message = "code and starting_number cannot change after the series' first use."
            raise DomainError(code="series_in_use", message=message, field="starting_number")
        series.code = code or series.code
        series.starting_number = series.next_number = starting_number or series.starting_number
        _check_code_is_free(series)
    if is_archived is not None:
        series.is_archived = is_archived
    if is_default:
        _make_default(series)
    if series.is_default and (series.is_archived or is_default is False):
        raise DomainError(code="default_series_required", message="Make another series the default first.")
    series.save()
    _record_change(series, user, "series.updated")
    return series


def assign_number(document: Document, *, number: int | None = None) -> None:
    """Give `document` the next number of its series, or the `number` that a device gave it. Locks the series."""
    series = _lock_series(document)
    document.series, document.series_code = series, series.code
    document.number = number or series.next_number
    if document.number > MAX_DOCUMENT_NUMBER:
        message = f"Series '{series.code}' has reached number {MAX_DOCUMENT_NUMBER}."
        raise DomainError(code="series_exhausted", message=message, field="series_id")
    series.next_number = max(series.next_number, document.number + 1)
    series.save(update_fields=["next_number"])


def _lock_series(document: Document) -> Series:
    company, document_type = document.company, document.document_type
    if document.series_id:
        return Series.objects.select_for_update(no_key=True).get(id=document.series_id)
    if series := _find_default_series(company, document_type):
        return series
    _lock_type(company, document_type)
    return _find_default_series(company, document_type) or Series.objects.create(
        company=company, document_type=document_type, code=DOCUMENT_TYPES[document_type].series_code, is_default=True
    )


def _find_default_series(company: Company, document_type: str) -> Series | None:
    defaults = Series.objects.filter(company=company, document_type=document_type, is_default=True)
    return defaults.select_for_update(no_key=True).first()


def _lock_type(company: Company, document_type: str) -> None:
    acquire_advisory_lock(f"series:{company.id}:{document_type}")


def _make_default(series: Series) -> None:
    siblings = Series.objects.filter(company_id=series.company_id, document_type=series.document_type)
    siblings.filter(is_default=True).update(is_default=False)
    series.is_default = True


def _check_code_is_free(series: Series) -> None:
    siblings = Series.objects.filter(company_id=series.company_id, document_type=series.document_type)
    if siblings.filter(code=series.code).exclude(id=series.id).exists():
        message = f"Type {series.document_type} already has a series with code '{series.code}'."
        raise DomainError(code="series_code_taken", message=message, field="code")


def _record_change(series: Series, user: User, action: str) -> None:
    details = {"document_type": series.document_type, "starting_number": series.starting_number}
    record_audit_entry(
        company=series.company, user=user, action=action, resource_id=series.id, label=series.code, details=details
    )
    publish_event(company_id=series.company_id, resource="series", resource_id=series.id)
