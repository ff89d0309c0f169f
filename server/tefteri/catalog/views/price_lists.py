from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.catalog.models import PriceList, PriceListItem, Product
from tefteri.catalog.serializers.price_lists import (
    PriceListCreateSerializer,
    PriceListItemQuerySerializer,
    PriceListItemSerializer,
    PriceListSerializer,
    PriceListUpdateSerializer,
    PriceSerializer,
)
from tefteri.catalog.services.price_lists import (
    create_price_list,
    delete_price_list,
    remove_price,
    rename_price_list,
    set_prices,
)
from tefteri.companies.api import CompanyViewSet
from tefteri.companies.records import create_idempotently, get_company_record
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.search import filter_by_search_text


def count_per_price_list(rows: QuerySet[Any]) -> Coalesce:
    counts = rows.filter(price_list=OuterRef("id")).values("price_list").annotate(count=Count("*")).values("count")
    return Coalesce(Subquery(counts), 0)


class PriceListViewSet(CompanyViewSet):
    queryset = PriceList.objects.order_by("name", "id")
    serializer_class = PriceListSerializer
    allowed_roles = {
        "list": READER_ROLES,
        "retrieve": READER_ROLES,
        "list_items": READER_ROLES,
        "create": OFFICE_ROLES,
        "partial_update": OFFICE_ROLES,
        "destroy": OFFICE_ROLES,
        "set_item": OFFICE_ROLES,
        "remove_item": OFFICE_ROLES,
    }

    def list(self, request: Request) -> Response:
        price_lists = self.paginate_queryset(self.get_counted_queryset())
        return self.get_paginated_response(PriceListSerializer(price_lists, many=True).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self.serialize_price_list(pk))

    @extend_schema(request=PriceListCreateSerializer, responses={201: PriceListSerializer})
    def create(self, request: Request) -> Response:
        fields = self.validate_body(PriceListCreateSerializer)
        prices = {item["product_id"]: item["price_cents"] for item in fields.get("items", [])}
        price_list = create_idempotently(
            PriceList,
            company=self.company,
            record_id=fields.get("id"),
            create=lambda record_id: create_price_list(
                company=self.company, price_list_id=record_id, name=fields["name"], prices=prices
            ),
        )
        return Response(self.serialize_price_list(price_list.id), status=status.HTTP_201_CREATED)

    @extend_schema(request=PriceListUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        price_list = self.get_object()
        fields = self.validate_body(PriceListUpdateSerializer, partial=True)
        rename_price_list(price_list=price_list, name=fields.get("name", price_list.name))
        return Response(self.serialize_price_list(pk))

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_price_list(price_list=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(parameters=[PriceListItemQuerySerializer], responses=PriceListItemSerializer(many=True))
    @action(detail=True, url_path="items")
    def list_items(self, request: Request, pk: UUID) -> Response:
        items = self.get_object().items.select_related("product").order_by("product__name", "id")
        search = self.validate_query(PriceListItemQuerySerializer)["search"]
        page = self.paginate_queryset(filter_by_search_text(items, search, field="product__search_text"))
        return self.get_paginated_response(PriceListItemSerializer(page, many=True).data)

    @extend_schema(request=PriceSerializer, responses={204: None})
    @action(detail=True, methods=["put"], url_path="items/<uuid:product_id>")
    def set_item(self, request: Request, pk: UUID, product_id: UUID) -> Response:
        price_list = self.get_object()
        set_prices(price_list=price_list, prices={product_id: self.validate_body(PriceSerializer)["price_cents"]})
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @set_item.mapping.delete
    def remove_item(self, request: Request, pk: UUID, product_id: UUID) -> Response:
        product = get_company_record(Product.objects.all(), company=self.company, record_id=product_id)
        remove_price(price_list=self.get_object(), product=product)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def get_counted_queryset(self) -> QuerySet[Any]:
        price_lists: QuerySet[PriceList] = self.get_queryset()
        return price_lists.annotate(
            item_count=count_per_price_list(PriceListItem.objects.all()),
            contact_count=count_per_price_list(Contact.objects.filter(is_archived=False)),
        )

    def serialize_price_list(self, price_list_id: UUID) -> dict[str, Any]:
        price_list = get_company_record(self.get_counted_queryset(), company=self.company, record_id=price_list_id)
        return PriceListSerializer(price_list).data
