from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from tefteri.core.errors import DomainError
from tefteri.documents.models import Document
from tefteri.inventory.models import StockLevel
from tefteri.pos.models import ReviewItem
from tefteri.pos.services import operations
from tefteri.pos.tasks import enqueue_abandoned_operations
from tests.clients import create_member_client, get_errors, run_concurrently
from tests.inventory.factories import create_stocked_product
from tests.pos.factories import build_sale_line, create_register, get_document, post_card_sale, post_cash_sale


def resolve_operation(client, operation_id):
    return client.post(f"/api/v1/pos/operations/{operation_id}/resolve").json()["status"]


def start_sale_with_unknown_outcome(client, register, gateway, lines=None):
    gateway.mode, gateway.can_resolve = "lost_reply", False
    operation = post_card_sale(client, register, lines).json()
    assert operation["status"] == "pending"
    gateway.can_resolve = True
    return operation["id"]


def test_approval_issues_a_receipt_in_the_server_series(api_client, register, gateway):
    document = get_document(post_card_sale(api_client, register))

    assert document.label == "Τ1Κ 1"
    assert gateway.charges == [{"amount_cents": 749, "reference": str(document.id), "terminal_id": "TID-1"}]


def test_terminal_and_transaction_ids_reach_the_xml(api_client, register, gateway):
    document = get_document(post_card_sale(api_client, register))

    xml = api_client.get(f"/api/v1/documents/{document.id}/xml").content.decode()

    assert "<tid>TID-1</tid>" in xml
    assert "<transactionId>TX-1</transactionId>" in xml


@pytest.mark.parametrize(("mode", "expected_status"), [("decline", "declined"), ("offline", "not_processed")])
def test_a_failed_charge_issues_nothing_and_uses_no_number(api_client, register, gateway, mode, expected_status):
    gateway.mode = mode
    status = post_card_sale(api_client, register).json()["status"]
    gateway.mode = "approve"

    post_card_sale(api_client, register)

    assert (status, Document.objects.get().label) == (expected_status, "Τ1Κ 1")


def test_a_basket_that_stock_refuses_is_not_charged(api_client, register, gateway, company):
    lines = [build_sale_line(create_stocked_product(company, "1"), "2")]

    response = post_card_sale(api_client, register, lines)

    assert (get_errors(response), gateway.charges) == ([("insufficient_stock", "lines.0.quantity")], [])


def test_a_split_payment_charges_only_the_card_part(api_client, register, gateway):
    document = get_document(post_card_sale(api_client, register, amount_cents=500, tendered_cents=300))

    assert list(document.payments.values_list("method", "amount_cents")) == [("card", 500), ("cash", 249)]
    assert gateway.charges[0]["amount_cents"] == 500


def test_a_card_part_above_the_total_is_refused(api_client, register, gateway):
    response = post_card_sale(api_client, register, amount_cents=750)

    assert get_errors(response) == [("payment_exceeds_total", "amount_cents")]


def test_a_lost_gateway_reply_is_resolved_by_reference(api_client, register, gateway):
    gateway.mode = "lost_reply"

    response = post_card_sale(api_client, register)

    assert (response.json()["status"], len(gateway.charges), Document.objects.count()) == ("succeeded", 1, 1)


def test_a_repeated_request_never_charges_again(api_client, register, gateway):
    sale_id = start_sale_with_unknown_outcome(api_client, register, gateway)

    post_card_sale(api_client, register, id=sale_id)

    assert (resolve_operation(api_client, sale_id), len(gateway.charges)) == ("succeeded", 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_resolutions_issue_one_receipt(membership, register, gateway):
    clients = [create_member_client(membership) for _ in range(4)]
    sale_id = start_sale_with_unknown_outcome(clients[0], register, gateway)

    statuses = run_concurrently([lambda client=client: resolve_operation(client, sale_id) for client in clients])

    assert (statuses, Document.objects.count()) == (["succeeded"] * 4, 1)


def test_the_server_finishes_a_sale_whose_device_is_gone(
    api_client, register, gateway, eager_tasks, django_capture_on_commit_callbacks
):
    sale_id = start_sale_with_unknown_outcome(api_client, register, gateway)

    with time_machine.travel(timezone.now() + timedelta(minutes=1)), django_capture_on_commit_callbacks() as callbacks:
        enqueue_abandoned_operations()
    [run_resolution_task] = callbacks
    run_resolution_task()

    assert str(Document.objects.get().id) == sale_id


def test_a_request_that_arrives_after_its_resolution_charges_nothing(api_client, register, gateway):
    sale_id = str(uuid4())
    resolve_operation(api_client, sale_id)

    response = post_card_sale(api_client, register, id=sale_id)

    assert (response.json()["status"], gateway.charges) == ("not_processed", [])


def test_a_charged_sale_is_issued_although_its_stock_is_gone(api_client, register, gateway, company):
    lines = [build_sale_line(create_stocked_product(company, "1", retail_price_cents=749))]
    sale_id = start_sale_with_unknown_outcome(api_client, register, gateway, lines)
    get_document(post_cash_sale(api_client, register, lines))

    assert resolve_operation(api_client, sale_id) == "succeeded"
    assert (ReviewItem.objects.get().kind, StockLevel.objects.get().quantity) == ("stock_shortfall", 0)


def test_a_charge_whose_receipt_is_refused_is_listed_until_it_posts(api_client, register, gateway, monkeypatch):
    def refuse_receipt(operation, register):
        raise DomainError(code="invalid", message="The receipt is refused.")

    sale_id = start_sale_with_unknown_outcome(api_client, register, gateway)
    with monkeypatch.context() as patch:
        patch.setattr(operations, "post_card_sale", refuse_receipt)
        assert resolve_operation(api_client, sale_id) == "pending"
        assert ReviewItem.objects.get().kind == "unposted_payment"

    assert (resolve_operation(api_client, sale_id), ReviewItem.objects.count()) == ("succeeded", 0)


def test_a_cash_sale_cannot_take_the_id_of_a_pending_charge(api_client, register, gateway):
    sale_id = start_sale_with_unknown_outcome(api_client, register, gateway)

    assert get_errors(post_cash_sale(api_client, register, id=sale_id)) == [("receipt_id_in_use", "id")]


@pytest.mark.parametrize("method", ["card", "iris"])
def test_a_payment_taken_outside_the_gateway_is_recorded_with_its_code(api_client, company, gateway, method):
    document = get_document(post_card_sale(api_client, create_register(company), method=method, approval_code="A12"))

    assert (list(document.payments.values_list("method", "reference")), gateway.charges) == ([(method, "A12")], [])


def test_a_register_with_no_terminal_needs_the_approval_code(api_client, company, gateway):
    response = post_card_sale(api_client, create_register(company))

    assert get_errors(response) == [("approval_code_required", "approval_code")]
