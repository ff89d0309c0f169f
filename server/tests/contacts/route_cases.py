from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tests.catalog.factories import PriceListFactory
from tests.contacts.factories import ContactFactory
from tests.route_case import RouteRequest, route_case


@route_case("GET /contacts", roles=READER_ROLES)
def list_contacts(membership):
    ContactFactory(company=membership.company)
    return RouteRequest()


@route_case("POST /contacts", roles=OFFICE_ROLES)
def create_contact(membership):
    price_list = PriceListFactory(company=membership.company)
    return RouteRequest(body={"name": "Καφέ Ακρόπολη", "price_list_id": price_list.id})


@route_case("GET /contacts/{id}", roles=READER_ROLES)
def get_contact(membership):
    return RouteRequest([ContactFactory(company=membership.company).id])


@route_case("PATCH /contacts/{id}", roles=OFFICE_ROLES)
def update_contact(membership):
    price_list = PriceListFactory(company=membership.company)
    return RouteRequest([ContactFactory(company=membership.company).id], body={"price_list_id": price_list.id})


@route_case("DELETE /contacts/{id}", roles=OFFICE_ROLES)
def delete_contact(membership):
    return RouteRequest([ContactFactory(company=membership.company).id])
