from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.records import create_idempotently
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.core.serializers import serialize_rows
from tefteri.documents.models import Document
from tefteri.inventory.models import StockMovement, Warehouse
from tefteri.inventory.operations import OperationLine, StockOperation, StockOperationKind, post_stock_operation
from tefteri.inventory.selectors import compute_running_totals, describe_movements
from tefteri.inventory.serializers import (
    StockMovementQuerySerializer,
    StockMovementSerializer,
    StockOperationSerializer,
    WarehouseCreateSerializer,
    WarehouseSerializer,
    WarehouseUpdateSerializer,
)
from tefteri.inventory.services import get_default_warehouse
from tefteri.inventory.warehouses import create_warehouse, delete_warehouse, update_warehouse

STOCK_READER_ROLES = READER_ROLES | SELLER_ROLES


class WarehouseViewSet(CompanyViewSet):
    queryset = Warehouse.objects.order_by("-is_default", "name", "id")
    serializer_class = WarehouseSerializer
    allowed_roles = {
        "list": STOCK_READER_ROLES,
        "create": OFFICE_ROLES,
        "partial_update": OFFICE_ROLES,
        "destroy": OFFICE_ROLES,
    }

    def list(self, request: Request) -> Response:
        """The default warehouse is first. Archived warehouses are included."""
        get_default_warehouse(company=self.company)
        warehouses = self.paginate_queryset(self.get_queryset())
        return self.get_paginated_response(WarehouseSerializer(warehouses, many=True).data)

    @extend_schema(request=WarehouseCreateSerializer, responses={201: WarehouseSerializer})
    def create(self, request: Request) -> Response:
        fields = self.validate_body(WarehouseCreateSerializer)
        warehouse = create_idempotently(
            Warehouse,
            company=self.company,
            record_id=fields.pop("id", None),
            create=lambda record_id: create_warehouse(company=self.company, warehouse_id=record_id, fields=fields),
        )
        return Response(WarehouseSerializer(warehouse).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=WarehouseUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        warehouse = self.get_object()
        update_warehouse(warehouse=warehouse, fields=self.validate_body(WarehouseUpdateSerializer, partial=True))
        return Response(WarehouseSerializer(warehouse).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_warehouse(warehouse=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)


class StockMovementViewSet(CompanyViewSet):
    queryset = StockMovement.objects.order_by("-id")
    serializer_class = StockMovementSerializer
    allowed_roles = {"list": STOCK_READER_ROLES, "create": OFFICE_ROLES}

    @extend_schema(parameters=[StockMovementQuerySerializer])
    def list(self, request: Request) -> Response:
        filters = self.validate_query(StockMovementQuerySerializer)
        page = self.paginate_queryset(describe_movements(self.get_queryset().filter(**filters))) or []
        running_totals = compute_running_totals(page=page, **filters) if "product" in filters else {}
        documents = Document.objects.filter(id__in={row["document_id"] for row in page})
        labels = {document.id: document.label for document in documents.only("series_code", "number")}
        for row in page:
            row["running_total"] = running_totals.get(row["id"])
            row["document_label"] = labels.get(row["document_id"], "")
        return self.get_paginated_response(serialize_rows(StockMovementSerializer, page))

    @extend_schema(request=StockOperationSerializer, responses={204: None})
    def create(self, request: Request) -> Response:
        fields = self.validate_body(StockOperationSerializer)
        operation = StockOperation(
            id=fields.get("id") or uuid4(),
            kind=StockOperationKind(fields["kind"]),
            warehouse=fields.get("warehouse") or get_default_warehouse(company=self.company),
            destination_warehouse=fields.get("destination_warehouse"),
            note=fields.get("note", ""),
            lines=[OperationLine(**line) for line in fields["lines"]],
        )
        post_stock_operation(company=self.company, operation=operation, created_by_id=self.user.id)
        return Response(status=status.HTTP_204_NO_CONTENT)
