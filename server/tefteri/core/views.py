from typing import Any

from django.db import DatabaseError, connection
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tefteri.core.errors import UnavailableError


class HealthSerializer(serializers.Serializer[Any]):
    server_time = serializers.DateTimeField()


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Succeeds while the database answers. Redis is not checked, because the API works without it."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise UnavailableError(code="database_unavailable", message="The database did not answer.") from error
        return Response(HealthSerializer({"server_time": timezone.now()}).data)
