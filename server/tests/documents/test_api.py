from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory
from tests.documents.factories import create_transmitted_document


def test_issue_invoice_returns_totals_and_first_number(api_client, company):
    line = {"product_id": ProductFactory(company=company).id, "quantity": "3"}
    body = {"document_type": "1.1", "contact_id": ContactFactory(company=company).id, "lines": [line]}
    draft = api_client.post("/api/v1/documents", body).json()

    document = api_client.post(f"/api/v1/documents/{draft['id']}/issue").json()

    assert (document["net_cents"], document["vat_cents"], document["gross_cents"]) == (3000, 720, 3720)
    assert (document["status"], document["series_code"], document["number"]) == ("queued", "ΤΠ", 1)


def test_smoke(api_client, membership):
    d = create_transmitted_document(membership)
    for u in ("", f"/{d.id}", f"/{d.id}/xml", f"/{d.id}/remainder", "?search=τπ 1&status=transmitted,draft"):
        r = api_client.get("/api/v1/documents" + u)
        assert r.status_code == 200
    assert len(r.json()["results"]) == 1
    r = api_client.post(f"/api/v1/documents/{d.id}/credit", {})
    assert r.json()["gross_cents"] == 1240, r.json()
