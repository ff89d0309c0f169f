from uuid import UUID

import pytest

from tefteri.documents.models import Series
from tests.clients import get_errors
from tests.documents.factories import create_issued_document, create_register_sale
from tests.documents.helpers import catch_errors

URL = "/api/v1/series"


@pytest.fixture
def post_series(api_client):
    return lambda **body: api_client.post(URL, {"document_type": "1.1", "code": "Α"} | body)


@pytest.fixture
def patch_series(api_client):
    return lambda series_id, **body: api_client.patch(f"{URL}/{series_id}", body)


def test_first_series_is_the_default_and_starts_at_its_number(post_series, membership):
    post_series(starting_number=813)

    assert create_issued_document(membership).label == "Α 813"


def test_each_series_counts_alone(post_series, membership):
    create_issued_document(membership)

    assert create_issued_document(membership, series_id=UUID(post_series(code="Β").data["id"])).label == "Β 1"


def test_new_default_replaces_the_old_one(post_series, patch_series, membership):
    post_series()
    patch_series(post_series(code="Β").data["id"], is_default=True)

    assert create_issued_document(membership).label == "Β 1"


def test_unused_series_can_change_its_starting_number(post_series, patch_series):
    assert patch_series(post_series().data["id"], starting_number=50).data["next_number"] == 50


@pytest.mark.parametrize("changes", [{"starting_number": 50}, {"code": "Β"}])
def test_used_series_keeps_its_code_and_starting_number(patch_series, membership, changes):
    series_id = create_issued_document(membership).series_id

    assert get_errors(patch_series(series_id, **changes)) == [("series_in_use", "starting_number")]


def test_code_is_unique_within_a_type(post_series):
    post_series()

    assert get_errors(post_series()) == [("series_code_taken", "code")]


@pytest.mark.parametrize("code", ["Α Β", "Ж", "Α\nΒ"])
def test_code_is_limited_to_the_characters_of_a_uid(post_series, code):
    assert get_errors(post_series(code=code)) == [("invalid", "code")]


def test_default_series_cannot_be_archived(post_series, patch_series):
    assert get_errors(patch_series(post_series().data["id"], is_archived=True)) == [("default_series_required", None)]


def test_archived_series_numbers_nothing(post_series, patch_series, membership):
    post_series()
    series_id = UUID(post_series(code="Β").data["id"])
    patch_series(series_id, is_archived=True)

    assert catch_errors(create_issued_document, membership, series_id=series_id) == [("series_invalid", "series_id")]


def test_series_of_a_register_cannot_be_changed(patch_series, membership):
    response = patch_series(create_register_sale(membership).series_id, is_default=True)

    assert get_errors(response) == [("series_belongs_to_register", None)]


def test_series_ends_at_the_largest_number(post_series, membership):
    post_series(starting_number=999_999_999)
    create_issued_document(membership)

    assert catch_errors(create_issued_document, membership) == [("series_exhausted", "series_id")]
    assert Series.objects.get().next_number == 1_000_000_000
