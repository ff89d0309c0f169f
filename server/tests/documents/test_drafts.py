from uuid import uuid4

import pytest

from tefteri.documents.models import Document
from tests.catalog.factories import PriceListItemFactory, ProductFactory
from tests.clients import get_errors
from tests.contacts.factories import ContactFactory
from tests.documents.factories import build_line, create_document_draft, create_issued_document
from tests.documents.helpers import create_converted_document, get_url


@pytest.fixture
def post_draft(api_client):
    return lambda **body: api_client.post(get_url(), {"document_type": "1.1"} | body)


def test_draft_accepts_a_type_alone(post_draft):
    response = post_draft()

    assert response.status_code == 201
    assert (response.data["status"], response.data["number"], response.data["gross_cents"]) == ("draft", None, 0)


def test_repeated_id_returns_the_first_draft(post_draft):
    document_id = uuid4()
    post_draft(id=document_id, notes="first")

    assert post_draft(id=document_id, notes="second").data["notes"] == "first"
    assert Document.objects.count() == 1


def test_line_takes_its_defaults_from_the_product(post_draft, company):
    product = ProductFactory(company=company, name="Φέτα ΠΟΠ", unit=2, vat_category=2, income_category="category1_2")

    [line] = post_draft(lines=[{"product_id": product.id}]).data["lines"]

    assert (line["description"], line["unit"], line["unit_price_cents"], line["vat_category"]) == (
        "Φέτα ΠΟΠ",
        2,
        1000,
        2,
    )
    assert (line["classification_category"], line["e3_code"]) == ("category1_2", "E3_561_001")


@pytest.mark.parametrize(
    ("document_type", "has_price_list", "expected_cents"),
    [("1.1", False, 1000), ("11.1", False, 1240), ("1.1", True, 900), ("11.1", True, 1116), ("purchase", True, 600)],
)
def test_default_price_follows_price_list_and_type(post_draft, company, document_type, has_price_list, expected_cents):
    product = ProductFactory(company=company, cost_cents=600)
    item = PriceListItemFactory(price_list__company=company, product=product, price_cents=900)
    contact = ContactFactory(company=company, price_list=item.price_list if has_price_list else None)

    draft = post_draft(document_type=document_type, contact_id=contact.id, lines=[{"product_id": product.id}]).data

    assert draft["lines"][0]["unit_price_cents"] == expected_cents


def test_exempt_company_defaults_to_category_7_reason_15(post_draft, company):
    company.vat_regime = "exempt"
    company.save()

    [line] = post_draft(lines=[{"product_id": ProductFactory(company=company).id}]).data["lines"]

    assert (line["vat_category"], line["exemption_code"]) == (7, 15)


@pytest.mark.parametrize("discount", [{"discount_cents": 2000}, {"discount_percent": "10"}])
def test_discount_is_taken_before_vat(post_draft, discount):
    draft = post_draft(lines=[{"unit_price_cents": 20000, **discount}]).data

    assert (draft["net_cents"], draft["vat_cents"], draft["gross_cents"]) == (18000, 4320, 22320)


def test_receipt_prices_include_vat(post_draft):
    lines = [
        {"quantity": "2", "unit_price_cents": 196, "vat_category": 2},
        {"quantity": "2", "unit_price_cents": 4, "vat_category": 1},
    ]

    draft = post_draft(document_type="11.1", lines=lines).data

    assert [(line["net_cents"], line["vat_cents"]) for line in draft["lines"]] == [(347, 45), (6, 2)]
    assert draft["gross_cents"] == 400


def test_unit_tax_is_multiplied_by_its_unit_count(post_draft):
    draft = post_draft(document_type="8.2", other_taxes=[{"kind": "other", "code": 22, "unit_count": 3}]).data

    assert draft["gross_cents"] == 2100


def test_put_replaces_the_whole_content(api_client, membership):
    draft = create_document_draft(membership, notes="old")

    document = api_client.put(get_url(draft), {"document_type": "2.1"}).data

    assert (document["document_type"], document["notes"], document["contact_id"], document["lines"]) == (
        "2.1",
        "",
        None,
        [],
    )


def test_patch_keeps_the_other_fields(api_client, membership):
    draft = create_document_draft(membership)

    document = api_client.patch(get_url(draft), {"notes": "new"}).data

    assert (document["notes"], document["contact_id"], document["gross_cents"]) == ("new", str(draft.contact_id), 1240)


def test_delete_removes_a_draft(api_client, membership):
    assert api_client.delete(get_url(create_document_draft(membership))).status_code == 204
    assert not Document.objects.exists()


@pytest.mark.parametrize("method", ["put", "patch", "delete"])
def test_issued_document_cannot_be_changed(api_client, membership, method):
    response = getattr(api_client, method)(get_url(create_issued_document(membership)), {"document_type": "1.1"})

    assert (response.status_code, get_errors(response)) == (409, [("document_state_invalid", None)])


def test_duplicate_is_a_draft_with_no_link_to_the_order(api_client, membership):
    order = create_issued_document(membership, "order", lines=[build_line(quantity=2)])
    invoice = create_converted_document(membership, order, "1.1")

    duplicate = api_client.post(get_url(invoice, "duplicate"), {}).data

    assert (duplicate["status"], duplicate["gross_cents"], duplicate["mark"]) == ("draft", 2480, None)
    assert duplicate["lines"][0]["source_line_id"] is None


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        ({"document_type": "99.9"}, ("invalid_choice", "document_type")),
        ({"document_type": ["1.1"]}, ("invalid_choice", "document_type")),
        ({"notes": "a\x00b"}, ("null_characters_not_allowed", "notes")),
        ({"lines": [{"quantity": "0"}]}, ("min_value", "lines.0.quantity")),
        ({"lines": [{"quantity": "NaN"}]}, ("invalid", "lines.0.quantity")),
        ({"lines": [{"vat_category": ""}]}, ("invalid_choice", "lines.0.vat_category")),
        ({"lines": [{"vat_category": 11}]}, ("invalid_choice", "lines.0.vat_category")),
        ({"lines": [{"unit_price_cents": 10**30}]}, ("max_value", "lines.0.unit_price_cents")),
        (
            {"lines": [{"quantity": "999999999", "unit_price_cents": 99_999_999_999}]},
            ("document_amount_too_large", "lines.0.quantity"),
        ),
        ({"lines": [{"unit_price_cents": 60_000_000_000}] * 2}, ("document_amount_too_large", "lines")),
    ],
)
def test_bad_input_is_refused_at_its_field(post_draft, body, expected_error):
    response = post_draft(**body)

    assert (response.status_code, get_errors(response)) == (400, [expected_error])


def test_more_than_1000_lines_are_refused(post_draft):
    assert [code for code, _ in get_errors(post_draft(lines=[{}] * 1001))] == ["max_length"]


@pytest.mark.parametrize("name", ["payment_method", "goods_returned"])
def test_null_takes_the_default(post_draft, name):
    assert post_draft(**{name: None}).data["payment_method"] == "credit"
