from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tests.inventory.factories import WarehouseFactory, create_stocked_product
from tests.route_case import RouteRequest, route_case


@route_case("GET /warehouses", roles=READER_ROLES | SELLER_ROLES)
def list_warehouses(membership):
    WarehouseFactory(company=membership.company)
    return RouteRequest()


@route_case("POST /warehouses", roles=OFFICE_ROLES)
def create_warehouse(membership):
    return RouteRequest(body={"name": "Κατάστημα"})


@route_case("PATCH /warehouses/{id}", roles=OFFICE_ROLES)
def update_warehouse(membership):
    return RouteRequest([WarehouseFactory(company=membership.company).id], body={"name": "Κατάστημα"})


@route_case("DELETE /warehouses/{id}", roles=OFFICE_ROLES)
def delete_warehouse(membership):
    return RouteRequest([WarehouseFactory(company=membership.company).id])


@route_case("GET /stock-movements", roles=READER_ROLES | SELLER_ROLES)
def list_stock_movements(membership):
    warehouse = WarehouseFactory(company=membership.company)
    product = create_stocked_product(membership.company, "5", warehouse)
    return RouteRequest(query={"product_id": product.id, "warehouse_id": warehouse.id})


@route_case("POST /stock-movements", roles=OFFICE_ROLES)
def transfer_stock(membership):
    source, destination = WarehouseFactory.create_batch(2, company=membership.company)
    product = create_stocked_product(membership.company, "5", source)
    body = {
        "kind": "transfer",
        "warehouse_id": source.id,
        "destination_warehouse_id": destination.id,
        "lines": [{"product_id": product.id, "quantity": "2"}],
    }
    return RouteRequest(body=body)
