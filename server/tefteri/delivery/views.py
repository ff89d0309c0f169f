from typing import Any
from uuid import UUID

from django.db.models.fields.files import FieldFile
from django.http import FileResponse, HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.models import Role
from tefteri.companies.records import get_company_record
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.core.errors import ConflictError, NotFoundError
from tefteri.core.parsers import LimitedMultiPartParser
from tefteri.core.pdf.rendering import PDF_CONTENT_TYPE, build_pdf_response
from tefteri.delivery import selectors, serializers
from tefteri.delivery.models import Outcome, OutcomeKind
from tefteri.delivery.proof_pdf import render_proof_pdf
from tefteri.delivery.services.group_qr import create_group_qr
from tefteri.delivery.services.notes import acknowledge_review_items, assign_notes, start_notes
from tefteri.delivery.services.outcomes import record_proof, record_refusal
from tefteri.documents.models import Document
from tefteri.documents.pdf.rendering import render_document_pdf
from tefteri.documents.selectors import search_documents

VIEWER_ROLES = READER_ROLES | {Role.DRIVER}
JPEG_CONTENT_TYPE = "image/jpeg"
PDF_RESPONSES: Any = {(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY}
JPEG_RESPONSES: Any = {(200, JPEG_CONTENT_TYPE): OpenApiTypes.BINARY}


class NoteBaseViewSet(CompanyViewSet):
    queryset = Document.objects.none()
    filter_backends = []

    def get_note(self, note_id: UUID) -> Document:
        return get_company_record(selectors.get_visible_notes(self.membership), company=self.company, record_id=note_id)


class NoteViewSet(NoteBaseViewSet):
    allowed_roles = {
        **dict.fromkeys(["list", "retrieve", "download_pdf"], VIEWER_ROLES),
        **dict.fromkeys(
            ["list_assigned", "start_transfer", "submit_proof", "submit_refusal", "request_group_qr"],
            selectors.CARRIER_ROLES,
        ),
        **dict.fromkeys(["assign_driver", "acknowledge_review"], OFFICE_ROLES),
        "list_carriers": READER_ROLES,
    }

    @extend_schema(
        parameters=[serializers.NoteFilterSerializer], responses=serializers.NoteSummarySerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        filters = self.validate_query(serializers.NoteFilterSerializer)
        notes = selectors.get_visible_notes(self.membership)
        if search_text := filters.get("search"):
            notes = search_documents(notes, company=self.company, text=search_text)
        if "delivery_status" in filters:
            notes = notes.filter(selectors.STATUS_FILTERS[filters["delivery_status"]])
        if "driver_id" in filters:
            notes = notes.filter(shipment__driver_id=filters["driver_id"])
        if filters.get("needs_review"):
            notes = notes.filter(id__in=selectors.get_review_items(self.company).values())
        page = self.paginate_queryset(notes)
        return self.get_paginated_response(serializers.NoteSummarySerializer(page, many=True).data)

    @extend_schema(responses=serializers.NoteSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        notes = selectors.prefetch_note_details(selectors.get_visible_notes(self.membership))
        note = get_company_record(notes, company=self.company, record_id=pk)
        review_items = selectors.get_review_items(self.company) if self.membership.role in READER_ROLES else {}
        return Response(serializers.NoteSerializer(note, context={"review_note_ids": review_items.values()}).data)

    @extend_schema(responses=serializers.NoteSerializer(many=True))
    @action(detail=False, pagination_class=None, url_path="assigned")
    def list_assigned(self, request: Request) -> Response:
        """The caller's open notes and those finished today, in full, so that a device can show them offline."""
        return Response(serializers.NoteSerializer(selectors.get_assigned_notes(self.membership), many=True).data)

    @extend_schema(responses=serializers.CarrierSerializer(many=True))
    @action(detail=False, pagination_class=None, url_path="carriers")
    def list_carriers(self, request: Request) -> Response:
        return Response(serializers.CarrierSerializer(selectors.get_carriers(self.company), many=True).data)

    @extend_schema(request=serializers.NoteAssignmentSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="assign")
    def assign_driver(self, request: Request) -> Response:
        assign_notes(membership=self.membership, **self.validate_body(serializers.NoteAssignmentSerializer))
        return Response(status=204)

    @extend_schema(request=serializers.NoteSelectionSerializer, responses=serializers.GroupQrSerializer)
    @action(detail=False, methods=["post"], url_path="group-qr")
    def request_group_qr(self, request: Request) -> Response:
        result = create_group_qr(membership=self.membership, **self.validate_body(serializers.NoteSelectionSerializer))
        return Response(serializers.GroupQrSerializer(result).data)

    @extend_schema(request=serializers.NoteStartSerializer, responses=serializers.NoteSerializer)
    @action(detail=True, methods=["post"], url_path="start")
    def start_transfer(self, request: Request, pk: UUID) -> Response:
        start_notes(membership=self.membership, note_ids=[pk], **self.validate_body(serializers.NoteStartSerializer))
        return self.retrieve(request, pk)

    @extend_schema(request=serializers.NoteProofSerializer, responses=serializers.NoteSerializer)
    @action(detail=True, methods=["post"], parser_classes=[LimitedMultiPartParser], url_path="proof")
    def submit_proof(self, request: Request, pk: UUID) -> Response:
        notes = selectors.get_visible_notes(self.membership, includes_reassigned=True)
        get_company_record(notes, company=self.company, record_id=pk)
        record_proof(membership=self.membership, note_id=pk, **self.validate_body(serializers.NoteProofSerializer))
        return self.build_outcome_response(request, pk)

    @extend_schema(request=serializers.NoteRefusalSerializer, responses=serializers.NoteSerializer)
    @action(detail=True, methods=["post"], url_path="refusal")
    def submit_refusal(self, request: Request, pk: UUID) -> Response:
        record_refusal(membership=self.membership, note_id=pk, **self.validate_body(serializers.NoteRefusalSerializer))
        return self.build_outcome_response(request, pk)

    def build_outcome_response(self, request: Request, note_id: UUID) -> Response:
        """Return the note. A driver who may no longer read it is told only that the outcome was stored."""
        try:
            return self.retrieve(request, note_id)
        except NotFoundError:
            message = f"Note {note_id} was reassigned. The outcome was stored for review and not applied."
            raise ConflictError(code="note_reassigned", message=message) from None

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="review")
    def acknowledge_review(self, request: Request, pk: UUID) -> Response:
        acknowledge_review_items(membership=self.membership, note_id=pk)
        return Response(status=204)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="pdf")
    def download_pdf(self, request: Request, pk: UUID) -> HttpResponse:
        """The note without prices, also when it is an invoice."""
        note = self.get_note(pk)
        note.notes = selectors.get_instructions(note)
        return build_pdf_response(render_document_pdf(note, company=self.company, hides_prices=True))


class ProofViewSet(NoteBaseViewSet):
    allowed_roles = dict.fromkeys(["download_photo", "download_signature", "download_pdf"], VIEWER_ROLES)

    def get_proof(self, proof_id: UUID) -> Outcome:
        proofs = Outcome.objects.filter(kind=OutcomeKind.PROOF).select_related("recorded_by")
        proof = get_company_record(proofs, company=self.company, record_id=proof_id)
        proof.document = self.get_note(proof.document_id)
        return proof

    @extend_schema(responses=JPEG_RESPONSES)
    @action(detail=True, url_path="photo")
    def download_photo(self, request: Request, pk: UUID) -> FileResponse:
        return build_image_response(self.get_proof(pk).photo)

    @extend_schema(responses=JPEG_RESPONSES)
    @action(detail=True, url_path="signature")
    def download_signature(self, request: Request, pk: UUID) -> FileResponse:
        return build_image_response(self.get_proof(pk).signature)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="pdf")
    def download_pdf(self, request: Request, pk: UUID) -> HttpResponse:
        proof = self.get_proof(pk)
        return build_pdf_response(render_proof_pdf(proof, note=proof.document, company=self.company))


def build_image_response(stored_file: FieldFile) -> FileResponse:
    return FileResponse(stored_file.open("rb"), content_type=JPEG_CONTENT_TYPE)
