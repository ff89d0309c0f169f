from collections.abc import Sequence
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.banking import selectors, serializers
from tefteri.banking.models import BankAccount, BankMovement
from tefteri.banking.services import accounts, matching, movements
from tefteri.banking.suggestions.ranking import Suggestion
from tefteri.banking.suggestions.selectors import get_matchable_payments, get_suggestions, select_best_suggestions
from tefteri.companies.api import CompanyViewSet
from tefteri.companies.records import create_idempotently
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.core.search import filter_by_search_text
from tefteri.ledger.serializers import PaymentSerializer


class BankAccountViewSet(CompanyViewSet):
    queryset = selectors.get_accounts()
    filter_backends = []
    pagination_class = None
    allowed_roles = {
        **dict.fromkeys(["list", "retrieve"], READER_ROLES),
        **dict.fromkeys(["create", "partial_update", "destroy"], OFFICE_ROLES),
    }

    def serialize_account(self, account_id: UUID) -> Any:
        return serializers.BankAccountSerializer(self.get_queryset().get(id=account_id)).data

    @extend_schema(responses=serializers.BankAccountSerializer(many=True))
    def list(self, request: Request) -> Response:
        return Response(serializers.BankAccountSerializer(self.get_queryset(), many=True).data)

    @extend_schema(responses=serializers.BankAccountSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(serializers.BankAccountSerializer(self.get_object()).data)

    @extend_schema(request=serializers.BankAccountInputSerializer, responses={201: serializers.BankAccountSerializer})
    def create(self, request: Request) -> Response:
        data = self.validate_body(serializers.BankAccountInputSerializer)
        account = create_idempotently(
            BankAccount,
            company=self.company,
            record_id=data.pop("id", None),
            create=lambda new_id: accounts.create_account(membership=self.membership, account_id=new_id, **data),
        )
        return Response(self.serialize_account(account.id), status=201)

    @extend_schema(request=serializers.BankAccountUpdateSerializer, responses=serializers.BankAccountSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        account = self.get_object()
        data = self.validate_body(serializers.BankAccountUpdateSerializer, partial=True)
        accounts.update_account(membership=self.membership, account=account, **data)
        return Response(self.serialize_account(pk))

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        accounts.delete_account(membership=self.membership, account=self.get_object())
        return Response(status=204)


class BankMovementViewSet(CompanyViewSet):
    queryset = selectors.get_movements()
    filter_backends = []
    allowed_roles = {
        **dict.fromkeys(["list", "retrieve"], READER_ROLES),
        **dict.fromkeys(
            ["create", "partial_update", "destroy", "match_movement", "unmatch_movement", "list_payments"], OFFICE_ROLES
        ),
    }

    def load_suggestions(self, rows: Sequence[Any]) -> dict[UUID, list[Suggestion]]:
        amounts = {row: row.remaining_cents for row in rows if row.status in selectors.PENDING_STATUSES}
        return get_suggestions(company_id=self.company.id, remaining_amounts=amounts)

    def serialize_movement(self, movement: Any) -> Any:
        movement.suggestions = self.load_suggestions([movement]).get(movement.id, [])
        return serializers.BankMovementSerializer(movement).data

    @extend_schema(
        parameters=[serializers.BankMovementQuerySerializer], responses=serializers.BankMovementSerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        query = self.validate_query(serializers.BankMovementQuerySerializer)
        rows = filter_by_search_text(self.get_queryset(), query.get("search", ""))
        if "account_id" in query:
            rows = rows.filter(account_id=query["account_id"])
        if "state" in query:
            select = rows.filter if query["state"] == serializers.BankMovementFilter.PENDING else rows.exclude
            rows = select(status__in=selectors.PENDING_STATUSES)
        page = self.paginate_queryset(rows) or []
        best_suggestions = select_best_suggestions(self.load_suggestions(page))
        for row in page:
            row.suggestions = [best_suggestions[row.id]] if row.id in best_suggestions else []
        return self.get_paginated_response(serializers.BankMovementSerializer(page, many=True).data)

    @extend_schema(responses=serializers.BankMovementSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self.serialize_movement(self.get_object()))

    @extend_schema(request=serializers.BankMovementInputSerializer, responses={201: serializers.BankMovementSerializer})
    def create(self, request: Request) -> Response:
        data = self.validate_body(serializers.BankMovementInputSerializer)
        movement = create_idempotently(
            BankMovement,
            company=self.company,
            record_id=data.pop("id", None),
            create=lambda new_id: movements.create_movement(membership=self.membership, movement_id=new_id, **data),
        )
        return Response(self.serialize_movement(self.get_queryset().get(id=movement.id)), status=201)

    @extend_schema(request=serializers.BankMovementUpdateSerializer, responses=serializers.BankMovementSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        movement = self.get_object()
        data = self.validate_body(serializers.BankMovementUpdateSerializer)
        movements.set_movement_ignored(membership=self.membership, movement=movement, **data)
        return self.retrieve(request, pk)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        movements.delete_movement(membership=self.membership, movement=self.get_object())
        return Response(status=204)

    @extend_schema(request=serializers.BankMatchInputSerializer, responses=serializers.BankMovementSerializer)
    @action(detail=True, methods=["post"], url_path="match")
    def match_movement(self, request: Request, pk: UUID) -> Response:
        movement = self.get_object()
        data = self.validate_body(serializers.BankMatchInputSerializer)
        matching.match_movement(membership=self.membership, movement=movement, **data)
        return self.retrieve(request, pk)

    @extend_schema(request=None, responses=serializers.BankMovementSerializer)
    @action(detail=True, methods=["post"], url_path="unmatch")
    def unmatch_movement(self, request: Request, pk: UUID) -> Response:
        matching.unmatch_movement(membership=self.membership, movement=self.get_object())
        return self.retrieve(request, pk)

    @extend_schema(parameters=[serializers.BankSearchSerializer], responses=PaymentSerializer(many=True))
    @action(detail=True, url_path="payments")
    def list_payments(self, request: Request, pk: UUID) -> Response:
        """List the recorded payments that fit in what remains of the movement, newest first."""
        movement = self.get_object()
        search = self.validate_query(serializers.BankSearchSerializer).get("search", "")
        payments = get_matchable_payments(movement=movement, remaining_cents=movement.remaining_cents)
        page = self.paginate_queryset(filter_by_search_text(payments, search, field="contact__search_text"))
        return self.get_paginated_response(PaymentSerializer(page, many=True).data)
