from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.roles import SELLER_ROLES
from tefteri.pos.models import Shift
from tefteri.pos.selectors.shifts import filter_visible_shifts, summarize_shift
from tefteri.pos.serializers.shifts import (
    NewCashMovementSerializer,
    ShiftClosingSerializer,
    ShiftOpeningSerializer,
    ShiftQuerySerializer,
    ShiftReportSerializer,
    ShiftRowSerializer,
)
from tefteri.pos.services import shifts


def build_report_response(shift: Shift) -> Response:
    return Response(ShiftReportSerializer({"shift": shift, "summary": summarize_shift(shift)}).data)


class ShiftViewSet(CompanyViewSet):
    queryset = Shift.objects.select_related("register", "opened_by").order_by("-opened_at", "-id")
    allowed_roles = dict.fromkeys(["list", "retrieve", "create", "add_cash_movement", "close_shift"], SELLER_ROLES)

    def get_queryset(self) -> QuerySet[Shift]:
        queryset = super().get_queryset()
        return queryset if self.request.auth is None else filter_visible_shifts(queryset, self.membership)

    @extend_schema(parameters=[ShiftQuerySerializer], responses=ShiftRowSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = self.validate_query(ShiftQuerySerializer)
        queryset = self.get_queryset().filter(closed_at=None) if query.pop("is_open") else self.get_queryset()
        page = self.paginate_queryset(queryset.filter(**query))
        return self.get_paginated_response(ShiftRowSerializer(page, many=True).data)

    @extend_schema(responses=ShiftReportSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return build_report_response(self.get_object())

    @extend_schema(request=ShiftOpeningSerializer, responses={200: ShiftReportSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(ShiftOpeningSerializer)
        return build_report_response(shifts.open_shift(company=self.company, user=self.user, **body))

    @extend_schema(request=NewCashMovementSerializer, responses=ShiftReportSerializer)
    @action(detail=True, methods=["post"], url_path="cash-movements")
    def add_cash_movement(self, request: Request, pk: UUID) -> Response:
        shift = self.get_object()
        shifts.add_cash_movement(shift=shift, user=self.user, **self.validate_body(NewCashMovementSerializer))
        return build_report_response(shift)

    @extend_schema(request=ShiftClosingSerializer, responses=ShiftReportSerializer)
    @action(detail=True, methods=["post"], url_path="close")
    def close_shift(self, request: Request, pk: UUID) -> Response:
        shift = shifts.close_shift(
            shift=self.get_object(), user=self.user, **self.validate_body(ShiftClosingSerializer)
        )
        return build_report_response(shift)
