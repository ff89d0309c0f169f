from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.accounts.api import UserAPIView
from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.models import Role
from tefteri.companies.roles import READER_ROLES
from tefteri.core.serializers import get_shared_serializer
from tefteri.documents.transmission.queue import retry_company_transmissions
from tefteri.reports.selectors.dashboard import get_company_overviews, get_dashboard
from tefteri.reports.selectors.transmissions import list_unsettled_transmissions
from tefteri.reports.serializers.queries import LockDateSerializer, PeriodQuerySerializer
from tefteri.reports.serializers.status import DashboardSerializer, OverviewSerializer, UnsettledTransmissionSerializer
from tefteri.reports.services import set_lock_date


class DashboardView(CompanyAPIView):
    allowed_roles = {"get": READER_ROLES}

    @extend_schema(responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            get_shared_serializer(DashboardSerializer).to_representation(get_dashboard(company=self.company))
        )


class TransmissionViewSet(CompanyViewSet):
    filter_backends = []
    allowed_roles = {"list": READER_ROLES, "retry_all": READER_ROLES}

    @extend_schema(responses=UnsettledTransmissionSerializer(many=True))
    def list(self, request: Request) -> Response:
        page = self.paginate_queryset(list_unsettled_transmissions(company=self.company))
        return self.get_paginated_response(UnsettledTransmissionSerializer(page, many=True).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="retry")
    def retry_all(self, request: Request) -> Response:
        """Make every queued operation due now. A rejected document must be corrected instead."""
        retry_company_transmissions(company=self.company)
        return Response(status=status.HTTP_204_NO_CONTENT)


class OverviewView(UserAPIView):
    @extend_schema(parameters=[PeriodQuerySerializer], responses=OverviewSerializer)
    def get(self, request: Request) -> Response:
        companies = get_company_overviews(user=self.user, **self.validate_query(PeriodQuerySerializer))
        return Response(OverviewSerializer({"companies": companies}).data)


class LockDateView(CompanyAPIView):
    allowed_roles = {"put": {Role.ADMIN, Role.ACCOUNTANT}}

    @extend_schema(request=LockDateSerializer, responses=LockDateSerializer)
    def put(self, request: Request) -> Response:
        set_lock_date(membership=self.membership, **self.validate_body(LockDateSerializer))
        return Response(LockDateSerializer(self.company).data)
