from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.core.serializers import serialize_rows
from tefteri.pos.models import Receipt, ReviewItem
from tefteri.pos.selectors.receipts import get_receipt_detail, get_receipt_rows
from tefteri.pos.selectors.review import get_open_review_items
from tefteri.pos.serializers.receipts import (
    ReceiptQuerySerializer,
    ReceiptRowSerializer,
    ReceiptSerializer,
    ReviewItemSerializer,
)
from tefteri.pos.services.review import resolve_review_item


class ReceiptViewSet(CompanyViewSet):
    queryset = Receipt.objects.all()
    allowed_roles = {"list": SELLER_ROLES, "retrieve": SELLER_ROLES}

    @extend_schema(parameters=[ReceiptQuerySerializer], responses=ReceiptRowSerializer(many=True))
    def list(self, request: Request) -> Response:
        rows = get_receipt_rows(company=self.company, **self.validate_query(ReceiptQuerySerializer))
        page = self.paginate_queryset(rows) or []
        return self.get_paginated_response(serialize_rows(ReceiptRowSerializer, page))

    @extend_schema(responses=ReceiptSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(ReceiptSerializer(get_receipt_detail(company=self.company, receipt_id=pk)).data)


class ReviewItemViewSet(CompanyViewSet):
    queryset = ReviewItem.objects.all()
    serializer_class = ReviewItemSerializer
    allowed_roles = {"list": READER_ROLES, "resolve_item": OFFICE_ROLES}

    def list(self, request: Request) -> Response:
        items = self.paginate_queryset(get_open_review_items(self.company))
        return self.get_paginated_response(ReviewItemSerializer(items, many=True).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="resolve")
    def resolve_item(self, request: Request, pk: UUID) -> Response:
        resolve_review_item(item=self.get_object(), user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
