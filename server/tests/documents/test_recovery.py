import pytest
from django.core.management import CommandError, call_command

from tefteri.companies.models import AuditEntry
from tefteri.documents.models import Series, SeriesKind
from tests.documents.factories import create_issued_document


def test_next_document_follows_the_skipped_numbers(membership):
    create_issued_document(membership)

    call_command("skip_series_numbers", 100)

    assert create_issued_document(membership).number == 102


def test_skipped_range_is_audited(membership):
    series_code = create_issued_document(membership).series_code

    call_command("skip_series_numbers", 100)

    assert AuditEntry.objects.get(action="series.numbers_skipped").label == f"{series_code} 2–101"


def test_series_that_a_device_numbers_is_unchanged(company):
    Series.objects.create(company=company, document_type="11.1", code="Τ1", kind=SeriesKind.DEVICE)

    call_command("skip_series_numbers", 100)

    assert Series.objects.get().next_number == 1


def test_count_must_be_positive():
    with pytest.raises(CommandError, match="count must be from 1"):
        call_command("skip_series_numbers", 0)
