from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.roles import ADMIN_ROLES, OFFICE_ROLES, READER_ROLES, SELLER_ROLES
from tefteri.core.serializers import get_shared_serializer, serialize_rows
from tefteri.documents.aggregate import DocumentAggregate, get_document, load_aggregate
from tefteri.documents.api import requests
from tefteri.documents.api.filters import DocumentQuerySerializer, filter_documents
from tefteri.documents.api.responses import DocumentRemainderSerializer, DocumentRowSerializer, DocumentSerializer
from tefteri.documents.content import DocumentContent
from tefteri.documents.details import get_document_detail, get_document_remainder
from tefteri.documents.errors import DocumentStateError
from tefteri.documents.models import Document
from tefteri.documents.selectors import NEWEST_FIRST, get_visible_documents
from tefteri.documents.services.cancellation import cancel_document
from tefteri.documents.services.conversion import convert_document
from tefteri.documents.services.corrections import retry_document
from tefteri.documents.services.credits import issue_credit
from tefteri.documents.services.drafts import create_draft, delete_draft, duplicate_document, update_document
from tefteri.documents.services.issue import issue_document
from tefteri.documents.services.previous import register_previous_document
from tefteri.documents.services.resolution import resolve_unknown_outcome
from tefteri.documents.transmission.payloads import build_provider_document
from tefteri.provider.document_xml import build_document_xml

VIEWER_ROLES = READER_ROLES | SELLER_ROLES

DOCUMENT_SERIALIZER = get_shared_serializer(DocumentSerializer)
ROW_COLUMNS = list(DocumentRowSerializer().fields)
INPUT_SERIALIZER = get_shared_serializer(requests.DocumentInputSerializer)
QUERY_SERIALIZER = get_shared_serializer(DocumentQuerySerializer)


class DocumentViewSet(CompanyViewSet):
    queryset = Document.objects.all()
    serializer_class = DocumentSerializer
    filter_backends = ()
    allowed_roles = {
        **dict.fromkeys(["list", "retrieve"], VIEWER_ROLES),
        **dict.fromkeys(["export_xml", "get_remainder", "retry_transmission"], READER_ROLES),
        **dict.fromkeys(["create", "update", "partial_update", "destroy", "create_duplicate"], OFFICE_ROLES),
        **dict.fromkeys(
            ["issue_draft", "request_cancellation", "create_credit", "create_conversion", "register_previous"],
            OFFICE_ROLES,
        ),
        "resolve_outcome": ADMIN_ROLES,
    }

    @extend_schema(parameters=[DocumentQuerySerializer], responses=DocumentRowSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = QUERY_SERIALIZER.run_validation(request.query_params)
        documents = filter_documents(get_visible_documents(self.membership), company=self.company, query=query)
        rows = self.paginate_queryset(documents.order_by(*NEWEST_FIRST).values(*ROW_COLUMNS)) or []
        return self.get_paginated_response(serialize_rows(DocumentRowSerializer, rows))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_reloaded_response(pk)

    @extend_schema(request=requests.DocumentInputSerializer, responses={201: DocumentSerializer})
    def create(self, request: Request) -> Response:
        data = INPUT_SERIALIZER.run_validation(request.data)
        document_id = data.pop("id", None)
        aggregate = create_draft(
            company=self.company, user=self.user, content=DocumentContent(**data), document_id=document_id
        )
        return self.build_response(aggregate, status.HTTP_201_CREATED)

    @extend_schema(request=requests.DocumentInputSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        """Replace a draft's content, which may be incomplete, or a failed document's, which must be valid."""
        data = INPUT_SERIALIZER.run_validation(request.data)
        data.pop("id", None)
        changes = vars(DocumentContent(**data))
        return self.build_response(
            update_document(company=self.company, user=self.user, document_id=pk, changes=changes)
        )

    @extend_schema(request=requests.DocumentChangesSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.validate_body(requests.DocumentChangesSerializer)
        return self.build_response(
            update_document(company=self.company, user=self.user, document_id=pk, changes=changes)
        )

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_draft(company=self.company, document_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="issue")
    def issue_draft(self, request: Request, pk: UUID) -> Response:
        return self.build_response(issue_document(company=self.company, user=self.user, document_id=pk))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="retry")
    def retry_transmission(self, request: Request, pk: UUID) -> Response:
        """Queue a failed document again, or send a pending operation now."""
        return self.build_response(retry_document(company=self.company, user=self.user, document_id=pk))

    @extend_schema(request=requests.DocumentCancellationSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def request_cancellation(self, request: Request, pk: UUID) -> Response:
        data = self.validate_body(requests.DocumentCancellationSerializer)
        cancel_document(company=self.company, user=self.user, document_id=pk, **data)
        return self.build_reloaded_response(pk)

    @extend_schema(request=requests.DocumentResolutionSerializer)
    @action(detail=True, methods=["post"], url_path="resolve")
    def resolve_outcome(self, request: Request, pk: UUID) -> Response:
        data = self.validate_body(requests.DocumentResolutionSerializer)
        resolve_unknown_outcome(company=self.company, user=self.user, document_id=pk, **data)
        return self.build_reloaded_response(pk)

    @extend_schema(request=requests.DocumentDuplicationSerializer, responses={201: DocumentSerializer})
    @action(detail=True, methods=["post"], url_path="duplicate")
    def create_duplicate(self, request: Request, pk: UUID) -> Response:
        data = self.validate_body(requests.DocumentDuplicationSerializer)
        aggregate = duplicate_document(company=self.company, user=self.user, source_id=pk, document_id=data.get("id"))
        return self.build_response(aggregate, status.HTTP_201_CREATED)

    @extend_schema(responses=DocumentRemainderSerializer)
    @action(detail=True, url_path="remainder")
    def get_remainder(self, request: Request, pk: UUID) -> Response:
        """What can still be credited, converted or returned."""
        return Response(DocumentRemainderSerializer(get_document_remainder(self.get_visible_document(pk))).data)

    @extend_schema(request=requests.DocumentCreditSerializer, responses={201: DocumentSerializer})
    @action(detail=True, methods=["post"], url_path="credit")
    def create_credit(self, request: Request, pk: UUID) -> Response:
        """Issue a credit of this document, and return the credit."""
        data = self.validate_body(requests.DocumentCreditSerializer)
        credit = issue_credit(
            company=self.company,
            user=self.user,
            original_id=pk,
            document_id=data.pop("id", None),
            quantities=sum_by_source_line(data.pop("lines", None), "quantity"),
            rebates_cents=sum_by_source_line(data.pop("rebates", None), "amount_cents"),
            **data,
        )
        return self.build_reloaded_response(credit.id, status.HTTP_201_CREATED)

    @extend_schema(request=requests.DocumentConversionSerializer, responses={201: DocumentSerializer})
    @action(detail=True, methods=["post"], url_path="convert")
    def create_conversion(self, request: Request, pk: UUID) -> Response:
        """Create a draft that follows this document, and return the draft."""
        data = self.validate_body(requests.DocumentConversionSerializer)
        aggregate = convert_document(
            company=self.company,
            user=self.user,
            source_id=pk,
            document_type=data["document_type"],
            quantities=sum_by_source_line(data.get("lines"), "quantity"),
            document_id=data.get("id"),
        )
        return self.build_response(aggregate, status.HTTP_201_CREATED)

    @extend_schema(request=requests.PreviousDocumentSerializer, responses={201: DocumentSerializer})
    @action(detail=False, methods=["post"], url_path="previous")
    def register_previous(self, request: Request) -> Response:
        """Register a document of a previous program, so that it can be credited."""
        data = self.validate_body(requests.PreviousDocumentSerializer)
        identity = {name: data.pop(name) for name in ("series_code", "number", "issue_date", "mark")}
        document_id = data.pop("id", None)
        document = register_previous_document(
            company=self.company, user=self.user, content=DocumentContent(**data), document_id=document_id, **identity
        )
        return self.build_reloaded_response(document.id, status.HTTP_201_CREATED)

    @extend_schema(responses={(200, "application/xml"): OpenApiTypes.STR})
    @action(detail=True, url_path="xml")
    def export_xml(self, request: Request, pk: UUID) -> HttpResponse:
        """The myDATA XML that the provider receives."""
        document = self.get_visible_document(pk)
        if document.number is None or not document.type_rules.is_transmitted:
            raise DocumentStateError(document, "export the XML of")
        xml = build_document_xml(build_provider_document(load_aggregate(document)))
        return HttpResponse(xml, content_type="application/xml; charset=utf-8")

    def get_visible_document(self, document_id: UUID) -> Document:
        return get_document(
            company=self.company, document_id=document_id, documents=get_visible_documents(self.membership)
        )

    def build_reloaded_response(self, document_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
        return self.build_response(load_aggregate(self.get_visible_document(document_id)), status_code)

    def build_response(self, aggregate: DocumentAggregate, status_code: int = status.HTTP_200_OK) -> Response:
        detail = get_document_detail(aggregate, role=self.membership.role)
        return Response(DOCUMENT_SERIALIZER.to_representation(detail), status=status_code)


def sum_by_source_line(items: Sequence[dict[str, Any]] | None, name: str) -> dict[UUID, Any] | None:
    if items is None:
        return None
    totals: dict[UUID, Any] = {}
    for item in items:
        totals[item["source_line_id"]] = totals.get(item["source_line_id"], 0) + item[name]
    return totals
