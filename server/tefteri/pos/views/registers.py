from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyAPIView, CompanyViewSet
from tefteri.companies.roles import OFFICE_ROLES, SELLER_ROLES
from tefteri.pos.gateway.http import is_gateway_configured
from tefteri.pos.models import Register
from tefteri.pos.selectors import catalog
from tefteri.pos.serializers.registers import (
    ChangesQuerySerializer,
    ProductChangesQuerySerializer,
    ProductChangesSerializer,
    RegisterProfileSerializer,
    RegisterSerializer,
    RegisterSettingsSerializer,
    RegisterSetupSerializer,
    ScaleSettingsSerializer,
    StockChangesSerializer,
)
from tefteri.pos.services.registers import (
    get_stock_warehouse_id,
    set_up_register,
    update_register,
    update_scale_settings,
)


class RegisterViewSet(ListModelMixin, CompanyViewSet):
    queryset = Register.objects.select_related("company").order_by("number")
    serializer_class = RegisterSerializer
    allowed_roles = {"list": OFFICE_ROLES, "update": OFFICE_ROLES, "create": SELLER_ROLES, "get_stock": SELLER_ROLES}

    @extend_schema(request=RegisterSetupSerializer, responses={200: RegisterProfileSerializer})
    def create(self, request: Request) -> Response:
        register = set_up_register(company=self.company, **self.validate_body(RegisterSetupSerializer))
        profile = {
            "register": register,
            "stock_warehouse_id": get_stock_warehouse_id(register),
            "has_card_gateway": is_gateway_configured(),
            "price_label_prefixes": catalog.get_price_label_prefixes(self.company),
            "next_numbers": catalog.get_next_device_numbers(register),
            "best_seller_ids": catalog.get_best_seller_ids(self.company),
            "server_time": timezone.now(),
        }
        return Response(RegisterProfileSerializer(profile).data)

    @extend_schema(request=RegisterSettingsSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        register = self.get_object()
        update_register(register=register, user=self.user, **self.validate_body(RegisterSettingsSerializer))
        return Response(RegisterSerializer(register).data)

    @extend_schema(parameters=[ChangesQuerySerializer], responses=StockChangesSerializer)
    @action(detail=True, url_path="stock")
    def get_stock(self, request: Request, pk: UUID) -> Response:
        warehouse_id = get_stock_warehouse_id(self.get_object())
        changes = catalog.get_stock_changes(warehouse_id=warehouse_id, **self.validate_query(ChangesQuerySerializer))
        return Response(changes)


class ScaleSettingsView(CompanyAPIView):
    allowed_roles = {"put": OFFICE_ROLES}

    @extend_schema(request=ScaleSettingsSerializer, responses=ScaleSettingsSerializer)
    def put(self, request: Request) -> Response:
        body = self.validate_body(ScaleSettingsSerializer)
        scale_settings = update_scale_settings(company=self.company, user=self.user, **body)
        return Response(ScaleSettingsSerializer(scale_settings).data)


class ProductChangesView(CompanyAPIView):
    allowed_roles = {"get": SELLER_ROLES}

    @extend_schema(parameters=[ProductChangesQuerySerializer], responses=ProductChangesSerializer)
    def get(self, request: Request) -> Response:
        # The rows already have the reply's shape, and a serializer would triple the time of a page.
        query = self.validate_query(ProductChangesQuerySerializer)
        return Response(catalog.get_product_changes(company=self.company, **query))
