from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.roles import ADMIN_ROLES, READER_ROLES
from tefteri.documents.api.fields import DocumentNumberField, DocumentTypeField, OptionalIdField, SeriesCodeField
from tefteri.documents.models import Series, SeriesKind
from tefteri.documents.services.series import create_series, update_series


class SeriesSerializer(serializers.Serializer[Series]):
    id = serializers.UUIDField()
    document_type = serializers.CharField()
    code = serializers.CharField()
    kind = serializers.ChoiceField(SeriesKind.choices, help_text="The editor offers only standard series.")
    starting_number = serializers.IntegerField()
    next_number = serializers.IntegerField()
    is_default = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    is_used = serializers.BooleanField()


class NewSeriesSerializer(serializers.Serializer[Any]):
    document_type = DocumentTypeField()
    code = SeriesCodeField()
    starting_number = DocumentNumberField(required=False)


class SeriesInputSerializer(NewSeriesSerializer):
    id = OptionalIdField()
    is_default = serializers.BooleanField(required=False)


class SeriesChangesSerializer(serializers.Serializer[Any]):
    code = SeriesCodeField(required=False)
    starting_number = DocumentNumberField(required=False)
    is_default = serializers.BooleanField(required=False)
    is_archived = serializers.BooleanField(required=False)


class SeriesViewSet(mixins.ListModelMixin, CompanyViewSet):
    queryset = Series.objects.order_by("document_type", "code")
    serializer_class = SeriesSerializer
    allowed_roles = {"list": READER_ROLES, "create": ADMIN_ROLES, "partial_update": ADMIN_ROLES}

    @extend_schema(request=SeriesInputSerializer, responses={201: SeriesSerializer})
    def create(self, request: Request) -> Response:
        data = self.validate_body(SeriesInputSerializer)
        series = create_series(company=self.company, user=self.user, series_id=data.pop("id", None), **data)
        return Response(SeriesSerializer(series).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=SeriesChangesSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.validate_body(SeriesChangesSerializer)
        series = update_series(company=self.company, user=self.user, series_id=pk, **changes)
        return Response(SeriesSerializer(series).data)
