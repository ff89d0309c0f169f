from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from tefteri.core.time import get_today
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    create_document_draft,
    create_failed_document,
    create_issued_document,
    create_register_sale,
    create_transmitted_document,
    issue_draft,
)
from tests.documents.helpers import get_url


@pytest.fixture
def documents(membership, company):
    cafe = ContactFactory(company=company, name="Καφέ Ακρόπολη", tax_id="700000023")
    with time_machine.travel(timezone.now() - timedelta(days=3)):
        overdue_invoice = create_transmitted_document(membership, contact=cafe)
    return {
        "overdue_invoice": overdue_invoice,
        "paid_invoice": create_issued_document(membership, payment_method="cash"),
        "purchase": create_issued_document(membership, "purchase", external_number="ΤΔΑ-17"),
        "draft": create_document_draft(membership, "2.1"),
    }


def list_names(client, documents, **query):
    names = {str(document.id): name for name, document in documents.items()}
    return [names[row["id"]] for row in client.get(get_url(), query).data["results"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["draft", "purchase", "paid_invoice", "overdue_invoice"]),
        ({"status": "draft,queued"}, ["draft", "paid_invoice"]),
        ({"document_type": ["2.1", "purchase"]}, ["draft", "purchase"]),
        ({"side": "expense"}, ["purchase"]),
        ({"date_to": get_today() - timedelta(days=1)}, ["overdue_invoice"]),
        ({"date_from": get_today(), "document_type": "1.1"}, ["paid_invoice"]),
        ({"payment": "open"}, ["purchase", "overdue_invoice"]),
        ({"payment": "overdue"}, ["overdue_invoice"]),
        ({"search": "ΑΚΡΟΠΟΛΗ"}, ["overdue_invoice"]),
        ({"search": "700000023"}, ["overdue_invoice"]),
        ({"search": "1"}, ["purchase", "overdue_invoice"]),
        ({"search": "τπ 2"}, ["paid_invoice"]),
        ({"search": "ΤΠ-1"}, ["overdue_invoice"]),
        ({"search": "ΤΔΑ-17"}, ["purchase"]),
        ({"search": "99999999999999999999²"}, []),
    ],
)
def test_list_is_filtered(api_client, documents, query, expected_names):
    assert list_names(api_client, documents, **query) == expected_names


def test_list_is_searched_by_mark(api_client, documents):
    assert list_names(api_client, documents, search=documents["overdue_invoice"].mark) == ["overdue_invoice"]


def test_old_draft_comes_first_once_it_is_issued(api_client, membership):
    documents = {"old": create_document_draft(membership), "new": create_issued_document(membership)}
    issue_draft(membership, documents["old"])

    assert list_names(api_client, documents) == ["old", "new"]


def test_next_page_continues_the_list(api_client, documents):
    cursor = api_client.get(get_url(), {"page_size": 3}).data["next"]

    assert list_names(api_client, documents, cursor=cursor) == ["overdue_invoice"]


def test_list_takes_two_queries(api_client, documents, django_assert_num_queries):
    with django_assert_num_queries(2):
        api_client.get(get_url())


def test_cashier_sees_only_the_sales_of_registers(create_role_client, membership):
    documents = {"invoice": create_issued_document(membership), "sale": create_register_sale(membership)}
    client = create_role_client("cashier")

    assert list_names(client, documents) == ["sale"]
    assert client.get(get_url(documents["invoice"])).status_code == 404


@pytest.mark.parametrize(
    ("create_document", "role", "expected_actions"),
    [
        (create_document_draft, "backoffice", {"edit", "delete", "issue", "duplicate"}),
        (create_issued_document, "backoffice", {"retry_now", "duplicate", "record_payment", "email"}),
        (create_failed_document, "backoffice", {"edit", "retry", "cancel", "duplicate", "record_payment", "email"}),
        (create_failed_document, "accountant", {"retry"}),
        (
            create_transmitted_document,
            "backoffice",
            {"cancel", "credit", "supplement", "convert", "duplicate", "record_payment", "email"},
        ),
    ],
)
def test_actions_follow_status_and_role(create_role_client, membership, create_document, role, expected_actions):
    assert set(create_role_client(role).get(get_url(create_document(membership))).data["actions"]) == expected_actions
