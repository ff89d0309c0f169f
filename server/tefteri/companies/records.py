"""Company-scoped look-ups and idempotent creation, for services."""

from collections.abc import Callable, Iterable
from typing import TypeVar
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet

from tefteri.companies.models import Company, CompanyModel
from tefteri.core.errors import NotFoundError
from tefteri.core.locks import acquire_advisory_lock

RecordT = TypeVar("RecordT", bound=CompanyModel)


def get_company_record(
    queryset: QuerySet[RecordT], *, company: Company, record_id: UUID, field: str | None = None
) -> RecordT:
    """Return the company's record, or raise NotFoundError at `field`."""
    return get_company_records(queryset, company=company, record_ids=[record_id], field=field)[record_id]


def get_company_records(
    queryset: QuerySet[RecordT], *, company: Company, record_ids: Iterable[UUID], field: str | None = None
) -> dict[UUID, RecordT]:
    """Return the company's records by ID in one query, or raise NotFoundError at `field` if any is missing."""
    unique_ids = set(record_ids)
    records = {record.id: record for record in queryset.filter(company=company, id__in=unique_ids)}
    if missing_ids := unique_ids - records.keys():
        raise NotFoundError(message=f"{queryset.model.__name__} {min(missing_ids)} was not found.", field=field)
    return records


@transaction.atomic
def create_idempotently(
    model: type[RecordT], *, company: Company, record_id: UUID | None, create: Callable[[UUID], RecordT]
) -> RecordT:
    """Call `create` with the new record's ID, unless the client's `record_id` exists: then return that record.

    Concurrent calls with one `record_id` run one after the other.
    """
    if record_id is None:
        return create(uuid4())
    acquire_advisory_lock(str(record_id))
    records = model._default_manager.filter(id=record_id)
    # The record is almost always new, and `exists` has no column list to compile.
    if not records.exists():
        return create(record_id)
    existing_record = records.get()
    if existing_record.company_id != company.id:
        raise NotFoundError(field="id")
    return existing_record
