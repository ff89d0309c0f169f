from uuid import uuid4

import pytest

from tefteri.contacts.models import Contact
from tefteri.contacts.services import update_contact
from tefteri.ledger.models import LedgerEntry
from tests.catalog.factories import PriceListFactory
from tests.clients import get_errors
from tests.contacts.factories import ContactFactory

URL = "/api/v1/contacts"


def post_contact(api_client, **fields):
    return api_client.post(URL, {"kind": "customer", "name": "Καφέ Ακρόπολη", **fields}, format="json")


def list_names(api_client, **query):
    return [contact["name"] for contact in api_client.get(URL, query).json()["results"]]


def test_tax_id_is_stored_without_its_prefix(api_client):
    contact = post_contact(api_client, tax_id="EL 700000011").json()

    assert (contact["tax_id"], contact["country"], contact["balance_cents"]) == ("700000011", "GR", 0)


@pytest.mark.parametrize(("tax_id", "country"), [("000000000", "GR"), ("123456789", "GR"), ("DE123", "DE")])
def test_invalid_tax_id_is_refused(api_client, tax_id, country):
    assert get_errors(post_contact(api_client, tax_id=tax_id, country=country)) == [("invalid_tax_id", "tax_id")]


def test_contact_needs_no_tax_id(api_client):
    assert post_contact(api_client, tax_id=None).json()["tax_id"] == ""


def test_unknown_country_is_refused(api_client):
    assert get_errors(post_contact(api_client, country="XX")) == [("invalid_country", "country")]


def test_greek_postal_code_needs_five_digits(api_client):
    response = post_contact(api_client, address={"postal_code": "1056"})

    assert get_errors(response) == [("invalid_postal_code", "address.postal_code")]


def test_repeated_create_posts_the_opening_balance_once(api_client):
    contact_id = str(uuid4())

    replies = [post_contact(api_client, id=contact_id, balance_cents=12400).json() for _ in range(2)]

    assert [reply["balance_cents"] for reply in replies] == [12400, 12400]
    assert LedgerEntry.objects.count() == 1


def test_changed_balance_posts_the_difference(api_client):
    contact_id = post_contact(api_client, balance_cents=12400).json()["id"]

    api_client.patch(f"{URL}/{contact_id}", {"balance_cents": 10000}, format="json")

    assert sorted(LedgerEntry.objects.values_list("amount_cents", flat=True)) == [-2400, 12400]


def test_update_keeps_a_concurrent_balance_change(company):
    contact = ContactFactory(company=company)
    Contact.objects.update(balance_cents=500)

    update_contact(contact=contact, fields={"phone": "2101234567"})

    assert Contact.objects.get().balance_cents == 500


def test_partial_address_keeps_the_other_parts(api_client, company):
    contact = ContactFactory(company=company)

    response = api_client.patch(f"{URL}/{contact.id}", {"address": {"number": "14"}}, format="json")

    assert response.json()["address"] == {"street": "Ερμού", "number": "14", "postal_code": "10563", "city": "Αθήνα"}


def test_list_row_equals_the_detail(api_client, company):
    contact = ContactFactory(company=company, price_list=PriceListFactory(company=company))

    assert api_client.get(URL).json()["results"] == [api_client.get(f"{URL}/{contact.id}").json()]


def test_list_pages_in_greek_alphabetical_order(api_client, company):
    for name in ["Ώρα", "βήτα", "Άλφα", "Γάμμα"]:
        ContactFactory(company=company, name=name)

    cursor = api_client.get(URL, {"page_size": 2}).json()["next"]

    assert list_names(api_client, page_size=2) + list_names(api_client, cursor=cursor) == [
        "Άλφα",
        "βήτα",
        "Γάμμα",
        "Ώρα",
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["Α πελάτης", "Β προμηθευτής", "Γ και τα δύο"]),
        ({"kind": "supplier"}, ["Β προμηθευτής", "Γ και τα δύο"]),
        ({"has_balance": "true"}, ["Α πελάτης"]),
        ({"tax_id": "700000011"}, ["Α πελάτης"]),
        ({"search": "ΠΡΟΜΗΘΕΥΤΗΣ"}, ["Β προμηθευτής"]),
        ({"is_archived": "true"}, ["Δ παλιός"]),
    ],
)
def test_list_filters(api_client, company, query, expected):
    ContactFactory(company=company, name="Α πελάτης", balance_cents=100)
    ContactFactory(company=company, name="Β προμηθευτής", kind="supplier", tax_id="")
    ContactFactory(company=company, name="Γ και τα δύο", kind="both", tax_id="")
    ContactFactory(company=company, name="Δ παλιός", is_archived=True)

    assert list_names(api_client, **query) == expected


def test_names_that_start_with_the_search_come_first_across_pages(api_client, company):
    for name in ["Αφοί Παπαδάκη", "Παπαδόπουλος", "Παπαδάκης"]:
        ContactFactory(company=company, name=name)

    first_page = api_client.get(URL, {"search": "παπαδ", "page_size": 2}).json()

    assert [contact["name"] for contact in first_page["results"]] == ["Παπαδάκης", "Παπαδόπουλος"]
    assert list_names(api_client, search="παπαδ", cursor=first_page["next"]) == ["Αφοί Παπαδάκη"]


@pytest.mark.parametrize("contact_count", [1, 60])
def test_search_runs_two_queries(api_client, company, contact_count, django_assert_num_queries):
    ContactFactory.create_batch(contact_count, company=company)

    with django_assert_num_queries(2):
        api_client.get(URL, {"search": "παπα"})


def test_unused_contact_is_deleted(api_client, company):
    api_client.delete(f"{URL}/{ContactFactory(company=company).id}")

    assert not Contact.objects.exists()


def test_contact_with_ledger_entries_cannot_be_deleted(api_client):
    contact_id = post_contact(api_client, balance_cents=100).json()["id"]

    response = api_client.delete(f"{URL}/{contact_id}")

    assert (response.status_code, get_errors(response)) == (409, [("record_in_use", None)])
