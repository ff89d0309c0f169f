from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.assistant.selectors import get_messages
from tefteri.assistant.serializers import AssistantMessageSerializer, AssistantQuestionSerializer
from tefteri.assistant.services import ask_question, clear_history
from tefteri.companies.api import CompanyAPIView
from tefteri.companies.roles import ALL_ROLES


class AssistantMessagesView(CompanyAPIView):
    filter_backends = []
    allowed_roles = {"get": ALL_ROLES, "post": ALL_ROLES, "delete": ALL_ROLES}

    @extend_schema(responses=AssistantMessageSerializer(many=True))
    def get(self, request: Request) -> Response:
        page = self.paginate_queryset(get_messages(self.membership))
        return self.get_paginated_response(AssistantMessageSerializer(page, many=True).data)

    @extend_schema(request=AssistantQuestionSerializer, responses={201: AssistantMessageSerializer})
    def post(self, request: Request) -> Response:
        message = ask_question(membership=self.membership, **self.validate_body(AssistantQuestionSerializer))
        return Response(AssistantMessageSerializer(message).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        clear_history(membership=self.membership)
        return Response(status=status.HTTP_204_NO_CONTENT)
