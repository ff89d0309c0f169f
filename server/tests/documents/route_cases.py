from uuid import uuid4

from tefteri.companies.roles import ADMIN_ROLES, OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.core.time import get_today
from tefteri.documents.models import Series
from tests.catalog.factories import ProductFactory
from tests.companies.factories import MembershipFactory
from tests.contacts.factories import ContactFactory
from tests.documents.factories import (
    create_document_draft,
    create_document_to_review,
    create_failed_document,
    create_issued_document,
    create_register_sale,
    create_transmitted_document,
)
from tests.inventory.factories import WarehouseFactory
from tests.route_case import RouteRequest, route_case


def create_series(company, document_type="1.1"):
    return Series.objects.create(company=company, document_type=document_type, code=uuid4().hex[:8])


def build_content(membership):
    company = membership.company
    original = create_transmitted_document(membership, "9.3")
    line = {"product_id": ProductFactory(company=company).id, "source_line_id": original.lines.get().id}
    return {
        "document_type": "9.1",
        "series_id": create_series(company, "9.1").id,
        "contact_id": original.contact_id,
        "related_document_id": original.id,
        "warehouse_id": WarehouseFactory(company=company).id,
        "lines": [line],
        "shipment": {
            "movement_purpose": 8,
            "destination_warehouse_id": WarehouseFactory(company=company).id,
            "driver_id": MembershipFactory(company=company, role="driver").id,
        },
    }


@route_case("GET /documents", roles=READER_ROLES | SELLER_ROLES)
def list_documents(membership):
    return RouteRequest(query={"contact_id": create_issued_document(membership).contact_id})


@route_case("GET /documents/{id}", roles=READER_ROLES | SELLER_ROLES)
def get_document(membership):
    return RouteRequest([create_register_sale(membership).id])


@route_case("POST /documents", roles=OFFICE_ROLES)
def create_document(membership):
    return RouteRequest(body=build_content(membership))


@route_case("PUT /documents/{id}", roles=OFFICE_ROLES)
def replace_document(membership):
    return RouteRequest([create_document_draft(membership).id], body=build_content(membership))


@route_case("PATCH /documents/{id}", roles=OFFICE_ROLES)
def change_document(membership):
    return RouteRequest([create_document_draft(membership).id], body=build_content(membership))


@route_case("DELETE /documents/{id}", roles=OFFICE_ROLES)
def delete_document(membership):
    return RouteRequest([create_document_draft(membership).id])


@route_case("POST /documents/{id}/issue", roles=OFFICE_ROLES)
def issue_document(membership):
    return RouteRequest([create_document_draft(membership).id])


@route_case("POST /documents/{id}/retry", roles=READER_ROLES)
def retry_document(membership):
    return RouteRequest([create_failed_document(membership).id])


@route_case("POST /documents/{id}/cancel", roles=OFFICE_ROLES)
def cancel_document(membership):
    return RouteRequest([create_issued_document(membership, "quote").id], body={})


@route_case("POST /documents/{id}/resolve", roles=ADMIN_ROLES)
def resolve_document(membership):
    return RouteRequest([create_document_to_review(membership).id], body={"mark": None})


@route_case("POST /documents/{id}/duplicate", roles=OFFICE_ROLES)
def duplicate_document(membership):
    return RouteRequest([create_issued_document(membership).id], body={})


@route_case("GET /documents/{id}/remainder", roles=READER_ROLES)
def get_remainder(membership):
    return RouteRequest([create_transmitted_document(membership).id])


@route_case("POST /documents/{id}/credit", roles=OFFICE_ROLES)
def credit_document(membership):
    invoice = create_transmitted_document(membership)
    line_id = invoice.lines.get().id
    lines, rebates = [{"source_line_id": line_id, "quantity": "0.5"}], [{"source_line_id": line_id, "amount_cents": 10}]
    return RouteRequest([invoice.id], body={"lines": lines, "rebates": rebates})


@route_case("POST /documents/{id}/convert", roles=OFFICE_ROLES)
def convert_document(membership):
    order = create_issued_document(membership, "order")
    lines = [{"source_line_id": order.lines.get().id, "quantity": "1"}]
    return RouteRequest([order.id], body={"document_type": "1.1", "lines": lines})


@route_case("POST /documents/previous", roles=OFFICE_ROLES)
def register_previous_document(membership):
    company = membership.company
    body = {
        "document_type": "1.1",
        "contact_id": ContactFactory(company=company).id,
        "number": 7,
        "issue_date": str(get_today()),
        "mark": "400001234567890",
        "lines": [{"product_id": ProductFactory(company=company).id}],
    }
    return RouteRequest(body=body)


@route_case("GET /documents/{id}/xml", roles=READER_ROLES)
def get_xml(membership):
    return RouteRequest([create_issued_document(membership).id])


@route_case("GET /series", roles=READER_ROLES)
def list_series(membership):
    create_series(membership.company)
    return RouteRequest()


@route_case("POST /series", roles=ADMIN_ROLES)
def add_series(membership):
    return RouteRequest(body={"document_type": "1.1", "code": "Β"})


@route_case("PATCH /series/{id}", roles=ADMIN_ROLES)
def change_series(membership):
    return RouteRequest([create_series(membership.company).id], body={"starting_number": 10})
