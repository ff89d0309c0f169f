import pytest
from django.utils import timezone

from tefteri.companies.models import AuditEntry
from tests.clients import get_errors
from tests.companies.factories import MembershipFactory


def get_all_pages(client, path, page_size):
    pages = [client.get(path, {"page_size": page_size}).json()]
    while pages[-1]["next"]:
        pages.append(client.get(path, {"page_size": page_size, "cursor": pages[-1]["next"]}).json())
    return [page["results"] for page in pages]


def test_rows_with_equal_sort_values_are_each_listed_once(api_client, company):
    created_at = timezone.now()
    entries = AuditEntry.objects.bulk_create([AuditEntry(company=company, created_at=created_at) for _ in range(5)])
    ids = sorted((str(entry.id) for entry in entries), reverse=True)

    pages = get_all_pages(api_client, "/api/v1/audit-entries", page_size=2)

    assert [[row["id"] for row in page] for page in pages] == [ids[:2], ids[2:4], ids[4:]]


def test_pages_follow_a_collated_annotation(api_client, user):
    for name in ["Ωμέγα", "βήτα", "Άλφα"]:
        MembershipFactory(user=user, company__name=name)

    pages = get_all_pages(api_client, "/api/v1/companies", page_size=1)

    assert [page[0]["name"] for page in pages] == ["Αιγαίο Τρόφιμα Ι.Κ.Ε.", "Άλφα", "βήτα", "Ωμέγα"]


def test_cursor_of_another_list_is_refused(api_client, company):
    MembershipFactory(company=company)
    cursor = api_client.get("/api/v1/members", {"page_size": 1}).json()["next"]

    assert get_errors(api_client.get("/api/v1/audit-entries", {"cursor": cursor})) == [("invalid", "cursor")]


@pytest.mark.parametrize("page_size", ["0", "201", "-1", "many", "9" * 5000], ids=lambda text: text[:5])
def test_page_size_outside_the_range_is_refused(api_client, page_size):
    assert get_errors(api_client.get("/api/v1/members", {"page_size": page_size})) == [("invalid", "page_size")]
