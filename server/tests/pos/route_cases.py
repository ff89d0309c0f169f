from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.pos.models import ReviewItem, ReviewKind
from tefteri.pos.services.shifts import add_cash_movement, open_shift
from tests.catalog.factories import ProductFactory
from tests.clients import create_member_client
from tests.inventory.factories import WarehouseFactory, create_stocked_product
from tests.pos.factories import (
    build_card_sale,
    build_cash_sale,
    build_return,
    build_sale_line,
    create_register,
    get_document,
    get_transmitted_document,
    post_card_sale,
    post_cash_sale,
)
from tests.route_case import RouteRequest, route_case


def sell_for_cash(membership, register):
    return post_cash_sale(create_member_client(membership), register)


def create_shift(membership):
    register = create_register(membership.company)
    return open_shift(company=membership.company, user=membership.user, register_id=register.id, opening_float_cents=0)


def create_review_item(company):
    return ReviewItem.objects.create(company=company, kind=ReviewKind.LOCKED_PERIOD, subject_id=company.id)


@route_case("POST /pos/registers", roles=SELLER_ROLES)
def set_up_register(membership):
    return RouteRequest(body={"secret": "s" * 32})


@route_case("GET /pos/registers", roles=OFFICE_ROLES)
def list_registers(membership):
    create_register(membership.company)
    return RouteRequest()


@route_case("PUT /pos/registers/{id}", roles=OFFICE_ROLES)
def update_register(membership):
    body = {"terminal_id": "", "warehouse_id": WarehouseFactory(company=membership.company).id}
    return RouteRequest([create_register(membership.company).id], body=body)


@route_case("PUT /pos/scale-settings", roles=OFFICE_ROLES)
def update_scale_settings(membership):
    return RouteRequest(body={"price_label_prefixes": [21]})


@route_case("GET /pos/registers/{id}/stock", roles=SELLER_ROLES)
def get_stock(membership):
    create_stocked_product(membership.company, "1")
    return RouteRequest([create_register(membership.company).id])


@route_case("GET /pos/products", roles=SELLER_ROLES)
def get_products(membership):
    ProductFactory(company=membership.company)
    return RouteRequest()


@route_case("POST /pos/cash-sales", roles=SELLER_ROLES)
def create_cash_sale(membership):
    lines = [build_sale_line(ProductFactory(company=membership.company))]
    return RouteRequest(body=build_cash_sale(create_register(membership.company), lines, is_offline=True))


@route_case("POST /pos/card-sales", roles=SELLER_ROLES)
def create_card_sale(membership):
    lines = [build_sale_line(ProductFactory(company=membership.company))]
    return RouteRequest(body=build_card_sale(create_register(membership.company), lines, approval_code="123456"))


@route_case("POST /pos/returns", roles=SELLER_ROLES)
def create_return(membership):
    register = create_register(membership.company)
    return RouteRequest(body=build_return(register, get_transmitted_document(sell_for_cash(membership, register))))


@route_case("POST /pos/operations/{id}/resolve", roles=SELLER_ROLES)
def resolve_operation(membership):
    response = post_card_sale(create_member_client(membership), create_register(membership.company), approval_code="1")
    return RouteRequest([response.json()["id"]])


@route_case("GET /pos/receipts", roles=SELLER_ROLES)
def list_receipts(membership):
    register = create_register(membership.company)
    sell_for_cash(membership, register)
    return RouteRequest(query={"register_id": register.id})


@route_case("GET /pos/receipts/{id}", roles=SELLER_ROLES)
def get_receipt(membership):
    return RouteRequest([get_document(sell_for_cash(membership, create_register(membership.company))).id])


@route_case("GET /pos/shifts", roles=SELLER_ROLES)
def list_shifts(membership):
    return RouteRequest(query={"register_id": create_shift(membership).register_id})


@route_case("POST /pos/shifts", roles=SELLER_ROLES)
def open_register_shift(membership):
    return RouteRequest(body={"register_id": create_register(membership.company).id, "opening_float_cents": 5000})


@route_case("GET /pos/shifts/{id}", roles=SELLER_ROLES)
def get_shift(membership):
    return RouteRequest([create_shift(membership).id])


@route_case("POST /pos/shifts/{id}/cash-movements", roles=SELLER_ROLES)
def repeat_cash_movement(membership):
    shift = create_shift(membership)
    movement = add_cash_movement(shift=shift, user=membership.user, movement_id=None, amount_cents=100, note="")
    return RouteRequest([shift.id], body={"id": movement.id, "amount_cents": 100})


@route_case("POST /pos/shifts/{id}/close", roles=SELLER_ROLES)
def close_shift(membership):
    return RouteRequest([create_shift(membership).id], body={"counted_cash_cents": 0})


@route_case("GET /pos/review-items", roles=READER_ROLES)
def list_review_items(membership):
    create_review_item(membership.company)
    return RouteRequest()


@route_case("POST /pos/review-items/{id}/resolve", roles=OFFICE_ROLES)
def resolve_review_item(membership):
    return RouteRequest([create_review_item(membership.company).id])
