from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tests.catalog.factories import PriceListFactory, PriceListItemFactory, ProductFactory
from tests.inventory.factories import WarehouseFactory, create_stocked_product
from tests.route_case import RouteRequest, route_case

PRODUCT_READER_ROLES = READER_ROLES | SELLER_ROLES


def create_item(membership):
    return PriceListItemFactory(price_list__company=membership.company)


@route_case("GET /products", roles=PRODUCT_READER_ROLES)
def list_products(membership):
    ProductFactory(company=membership.company)
    warehouse = WarehouseFactory(company=membership.company)
    return RouteRequest(query={"warehouse_id": warehouse.id, "price_list_id": create_item(membership).price_list_id})


@route_case("GET /products/categories", roles=PRODUCT_READER_ROLES)
def list_product_categories(membership):
    ProductFactory(company=membership.company, category="Καφές")
    return RouteRequest()


@route_case("POST /products", roles=OFFICE_ROLES)
def create_product(membership):
    warehouse = WarehouseFactory(company=membership.company)
    return RouteRequest(body={"name": "Φέτα ΠΟΠ", "opening_stock": "5", "warehouse_id": warehouse.id})


@route_case("GET /products/{id}", roles=PRODUCT_READER_ROLES)
def get_product(membership):
    return RouteRequest([ProductFactory(company=membership.company).id])


@route_case("GET /products/{id}/stock", roles=PRODUCT_READER_ROLES)
def get_product_stock(membership):
    return RouteRequest([create_stocked_product(membership.company, "5").id])


@route_case("PATCH /products/{id}", roles=OFFICE_ROLES)
def update_product(membership):
    return RouteRequest([ProductFactory(company=membership.company).id], body={"name": "Φέτα ΠΟΠ"})


@route_case("DELETE /products/{id}", roles=OFFICE_ROLES)
def delete_product(membership):
    return RouteRequest([ProductFactory(company=membership.company).id])


@route_case("GET /price-lists", roles=READER_ROLES)
def list_price_lists(membership):
    create_item(membership)
    return RouteRequest()


@route_case("POST /price-lists", roles=OFFICE_ROLES)
def create_price_list(membership):
    item = {"product_id": ProductFactory(company=membership.company).id, "price_cents": 900}
    return RouteRequest(body={"name": "Εστίαση", "items": [item]})


@route_case("GET /price-lists/{id}", roles=READER_ROLES)
def get_price_list(membership):
    return RouteRequest([PriceListFactory(company=membership.company).id])


@route_case("PATCH /price-lists/{id}", roles=OFFICE_ROLES)
def rename_price_list(membership):
    return RouteRequest([PriceListFactory(company=membership.company).id], body={"name": "Εστίαση"})


@route_case("DELETE /price-lists/{id}", roles=OFFICE_ROLES)
def delete_price_list(membership):
    return RouteRequest([PriceListFactory(company=membership.company).id])


@route_case("GET /price-lists/{id}/items", roles=READER_ROLES)
def list_price_list_items(membership):
    return RouteRequest([create_item(membership).price_list_id])


@route_case("PUT /price-lists/{id}/items/{product_id}", roles=OFFICE_ROLES)
def set_price(membership):
    item = create_item(membership)
    return RouteRequest([item.price_list_id, item.product_id], body={"price_cents": 850})


@route_case("DELETE /price-lists/{id}/items/{product_id}", roles=OFFICE_ROLES)
def remove_price(membership):
    item = create_item(membership)
    return RouteRequest([item.price_list_id, item.product_id])
