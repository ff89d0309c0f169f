"""Fills in the keys of the names that the triggers on contacts and products have copied."""

from django.db import transaction
from django.db.models import QuerySet

from tefteri.assistant.models import RecordName
from tefteri.assistant.parsing.name_keys import build_code_key, build_name_keys

BATCH_SIZE = 1_000


def index_pending_names(names: QuerySet[RecordName]) -> None:
    pending_names = names.filter(name_keys__isnull=True)
    while pending_names.exists():
        if index_batch(pending_names) == 0:
            # Another transaction has locked the remaining names.
            break


@transaction.atomic
def index_batch(pending_names: QuerySet[RecordName]) -> int:
    """Return the number of indexed names. The row locks keep a concurrent rename from getting the old name's keys."""
    batch = list(pending_names.select_for_update(skip_locked=True)[:BATCH_SIZE])
    name_keys = build_name_keys([record.name for record in batch])
    for record, keys in zip(batch, name_keys, strict=True):
        record.name_keys = keys
        record.code_key = build_code_key(record.code)
    # An upsert of existing rows is several times faster than bulk_update.
    RecordName.objects.bulk_create(
        batch, update_conflicts=True, unique_fields=["id"], update_fields=["name_keys", "code_key"]
    )
    return len(batch)
