from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory
from tests.imports.factories import build_upload, upload_file
from tests.inventory.factories import WarehouseFactory
from tests.route_case import RouteRequest, route_case


def create_job_id(membership):
    return upload_file(membership.company, "products", "Όνομα\nΦέτα ΠΟΠ\n")["id"]


def build_options_request(membership):
    warehouse = WarehouseFactory(company=membership.company)
    return RouteRequest([create_job_id(membership)], body={"warehouse_id": warehouse.id})


@route_case("POST /imports", roles=OFFICE_ROLES)
def upload_import(membership):
    return RouteRequest(body={"kind": "contacts", "file": build_upload()}, format="multipart")


@route_case("GET /imports/{id}", roles=OFFICE_ROLES)
def get_import(membership):
    return RouteRequest([create_job_id(membership)])


@route_case("POST /imports/{id}/preview", roles=OFFICE_ROLES)
def preview_import(membership):
    return build_options_request(membership)


@route_case("POST /imports/{id}/confirm", roles=OFFICE_ROLES)
def confirm_import(membership):
    return build_options_request(membership)


@route_case("GET /imports/template", roles=OFFICE_ROLES)
def download_template(membership):
    return RouteRequest(query={"kind": "products"})


@route_case("GET /contacts/export", roles=READER_ROLES)
def export_contacts(membership):
    ContactFactory(company=membership.company)
    return RouteRequest()


@route_case("GET /products/export", roles=READER_ROLES)
def export_products(membership):
    ProductFactory(company=membership.company)
    return RouteRequest()
