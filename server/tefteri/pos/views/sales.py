from functools import partial
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyAPIView
from tefteri.companies.roles import SELLER_ROLES
from tefteri.documents.content import LineContent
from tefteri.pos.serializers.receipts import ReceiptNumberSerializer
from tefteri.pos.serializers.sales import (
    CardSaleSerializer,
    CashSaleSerializer,
    PaymentOperationSerializer,
    ReturnSerializer,
)
from tefteri.pos.services.card_sales import prepare_card_sale
from tefteri.pos.services.operations import resolve_operation, run_operation
from tefteri.pos.services.returns import prepare_return
from tefteri.pos.services.sales import Basket, create_cash_sale


def build_basket(body: dict[str, Any]) -> Basket:
    return Basket(
        id=body["id"],
        document_type=body["document_type"],
        lines=[LineContent(**line) for line in body["lines"]],
        tendered_cents=body["tendered_cents"],
    )


class SellerView(CompanyAPIView):
    allowed_roles = {"post": SELLER_ROLES}


class CashSaleView(SellerView):
    @extend_schema(request=CashSaleSerializer, responses=ReceiptNumberSerializer)
    def post(self, request: Request) -> Response:
        body = self.validate_body(CashSaleSerializer)
        receipt = create_cash_sale(
            company=self.company,
            user=self.user,
            register_id=body["register_id"],
            basket=build_basket(body),
            number=body["number"],
            sold_at=body["sold_at"],
            is_offline=body["is_offline"],
        )
        return Response(ReceiptNumberSerializer(receipt.document).data)


class CardSaleView(SellerView):
    @extend_schema(request=CardSaleSerializer, responses=PaymentOperationSerializer)
    def post(self, request: Request) -> Response:
        body = self.validate_body(CardSaleSerializer)
        operation = run_operation(
            company=self.company,
            register_id=body["register_id"],
            operation_id=body["id"],
            prepare=partial(
                prepare_card_sale,
                user=self.user,
                basket=build_basket(body),
                method=body["method"],
                amount_cents=body["amount_cents"],
                approval_code=body["approval_code"],
            ),
        )
        return Response(PaymentOperationSerializer(operation).data)


class ReturnView(SellerView):
    @extend_schema(request=ReturnSerializer, responses=PaymentOperationSerializer)
    def post(self, request: Request) -> Response:
        body = self.validate_body(ReturnSerializer)
        operation = run_operation(
            company=self.company,
            register_id=body["register_id"],
            operation_id=body["id"],
            prepare=partial(
                prepare_return,
                user=self.user,
                return_id=body["id"],
                receipt_id=body["receipt_id"],
                quantities={line["line_id"]: line["quantity"] for line in body["lines"]},
                goods_returned=body["goods_returned"],
                refund_method=body["refund_method"],
                approval_code=body["approval_code"],
            ),
        )
        return Response(PaymentOperationSerializer(operation).data)


class OperationResolutionView(SellerView):
    @extend_schema(request=None, responses=PaymentOperationSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        operation = resolve_operation(company=self.company, user=self.user, operation_id=pk)
        return Response(PaymentOperationSerializer(operation).data)
