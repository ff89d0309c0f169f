from django.db import transaction

from tefteri.companies.audit import record_audit_entry
from tefteri.documents.models import Series, SeriesKind


@transaction.atomic
def skip_series_numbers(*, count: int) -> int:
    """Advance every series that the server numbers by `count`, and return how many series changed.

    A restored backup has lost the numbers that were issued after it. Devices keep their own counters.
    """
    all_series = Series.objects.exclude(kind=SeriesKind.DEVICE).select_related("company")
    locked_series = list(all_series.select_for_update(of=["self"], no_key=True))
    for series in locked_series:
        first_skipped_number = series.next_number
        series.next_number += count
        series.save(update_fields=["next_number"])
        record_audit_entry(
            company=series.company,
            user=None,
            action="series.numbers_skipped",
            resource_id=series.id,
            label=f"{series.code} {first_skipped_number}–{series.next_number - 1}",
        )
    return len(locked_series)
