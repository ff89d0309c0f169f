from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.catalog.models import Product
from tefteri.catalog.selectors import annotate_list_price, get_product_categories, search_products
from tefteri.catalog.serializers.products import (
    ProductCategoriesSerializer,
    ProductCreateSerializer,
    ProductQuerySerializer,
    ProductSerializer,
    ProductStockSerializer,
    ProductUpdateSerializer,
)
from tefteri.catalog.services.products import create_product, delete_product, update_product
from tefteri.companies.api import CompanyViewSet
from tefteri.companies.records import create_idempotently
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.core.errors import NotFoundError
from tefteri.core.serializers import serialize_rows
from tefteri.inventory.operations import check_product_has_no_stock, post_opening_stock
from tefteri.inventory.selectors import (
    annotate_stock_quantity,
    filter_in_transit,
    filter_low_stock,
    get_product_stock_levels,
)

PRODUCT_READER_ROLES = READER_ROLES | SELLER_ROLES
PRODUCT_ROW_FIELDS = list(ProductSerializer().get_fields())


class ProductViewSet(CompanyViewSet):
    queryset = Product.objects.all()
    serializer_class = ProductSerializer
    allowed_roles = {
        "list": PRODUCT_READER_ROLES,
        "retrieve": PRODUCT_READER_ROLES,
        "list_categories": PRODUCT_READER_ROLES,
        "get_stock": PRODUCT_READER_ROLES,
        "create": OFFICE_ROLES,
        "partial_update": OFFICE_ROLES,
        "destroy": OFFICE_ROLES,
    }

    @extend_schema(parameters=[ProductQuerySerializer])
    def list(self, request: Request) -> Response:
        filters = self.validate_query(ProductQuerySerializer)
        warehouse = filters.pop("warehouse", None)
        price_list = filters.pop("price_list", None)
        is_low_stock = filters.pop("is_low_stock", False)
        is_in_transit = filters.pop("is_in_transit", False)
        warehouse_id = warehouse.id if warehouse else None
        products = annotate_stock_quantity(search_products(company=self.company, **filters), warehouse_id=warehouse_id)
        if is_low_stock:
            products = filter_low_stock(products, warehouse_id=warehouse_id)
        if is_in_transit:
            products = filter_in_transit(products)
        products = annotate_list_price(products, price_list=price_list)
        rows = self.paginate_queryset(products.values(*PRODUCT_ROW_FIELDS, "search_rank")) or []
        return self.get_paginated_response(self.serialize_products(rows))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self.serialize_product(pk))

    @extend_schema(request=ProductCreateSerializer, responses={201: ProductSerializer})
    def create(self, request: Request) -> Response:
        fields = self.validate_body(ProductCreateSerializer)
        record_id = fields.pop("id", None)
        warehouse = fields.pop("warehouse", None)
        opening_stock = fields.pop("opening_stock", None)
        if opening_stock is not None:
            fields["track_stock"] = True

        def create_with_stock(product_id: UUID) -> Product:
            product = create_product(company=self.company, product_id=product_id, fields=fields)
            if opening_stock:
                quantities = {product_id: opening_stock}
                post_opening_stock(
                    company=self.company, warehouse=warehouse, quantities=quantities, created_by_id=self.user.id
                )
            return product

        product = create_idempotently(Product, company=self.company, record_id=record_id, create=create_with_stock)
        return Response(self.serialize_product(product.id), status=status.HTTP_201_CREATED)

    @extend_schema(request=ProductUpdateSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        was_tracked = self.get_object().track_stock
        fields = self.validate_body(ProductUpdateSerializer, partial=True)
        product = update_product(company=self.company, product_id=pk, fields=fields)
        if was_tracked and not product.track_stock:
            check_product_has_no_stock(product=product)
        return Response(self.serialize_product(pk))

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_product(product=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=ProductCategoriesSerializer)
    @action(detail=False, url_path="categories")
    def list_categories(self, request: Request) -> Response:
        return Response({"categories": get_product_categories(company=self.company)})

    @extend_schema(responses=ProductStockSerializer)
    @action(detail=True, url_path="stock")
    def get_stock(self, request: Request, pk: UUID) -> Response:
        levels = get_product_stock_levels(product_id=self.get_object().id)
        return Response(ProductStockSerializer({"levels": levels}).data)

    def serialize_product(self, product_id: UUID) -> dict[str, Any]:
        products = annotate_list_price(annotate_stock_quantity(self.get_queryset()), price_list=None)
        row = products.filter(id=product_id).values(*PRODUCT_ROW_FIELDS).first()
        if row is None:
            raise NotFoundError
        return self.serialize_products([row])[0]

    def serialize_products(self, rows: Iterable[dict[str, Any]]) -> Sequence[dict[str, Any]]:
        if self.membership.role not in READER_ROLES:
            rows = (row | {"cost_cents": None} for row in rows)
        return serialize_rows(ProductSerializer, rows)
