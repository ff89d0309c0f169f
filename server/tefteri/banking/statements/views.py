from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.banking import serializers
from tefteri.banking.models import BankAccount
from tefteri.banking.services.imports import import_statement, plan_import
from tefteri.banking.services.movements import undo_import
from tefteri.banking.statements.layouts import detect_layout
from tefteri.banking.statements.reader import BankStatement, read_statement
from tefteri.companies.api import CompanyAPIView
from tefteri.companies.roles import OFFICE_ROLES
from tefteri.core.parsers import LimitedMultiPartParser
from tefteri.core.tables.serializers import build_table_preview, parse_table_options, read_uploaded_file

PREVIEW_MOVEMENT_COUNT = 20


class StatementUploadView(CompanyAPIView):
    queryset = BankAccount.objects.all()
    filter_backends = []
    parser_classes = [LimitedMultiPartParser]
    allowed_roles = {"post": OFFICE_ROLES}

    def read_upload(self) -> BankStatement:
        data = self.validate_body(serializers.StatementUploadSerializer)
        return read_statement(read_uploaded_file(data["file"]), parse_table_options(data.get("options") or {}))


class StatementPreviewView(StatementUploadView):
    @extend_schema(request=serializers.StatementUploadSerializer, responses=serializers.StatementPreviewSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Say what importing the file would do, without storing anything."""
        account = self.get_object()
        statement = self.read_upload()
        plan = plan_import(company=self.company, account=account, statement=statement)
        amounts = [movement.amount_cents for movement in plan.new_movements]
        preview = {
            "table": build_table_preview(statement.table),
            "layout": detect_layout(statement.table.header),
            "new_count": len(amounts),
            "duplicate_count": plan.duplicate_count,
            "locked_count": plan.locked_count,
            "incoming_cents": sum(amount for amount in amounts if amount > 0),
            "outgoing_cents": -sum(amount for amount in amounts if amount < 0),
            "balance_difference_cents": plan.balance_difference_cents,
            "movements": plan.new_movements[::-1][:PREVIEW_MOVEMENT_COUNT],
        }
        return Response(serializers.StatementPreviewSerializer(preview).data)


class StatementImportView(StatementUploadView):
    @extend_schema(request=serializers.StatementUploadSerializer, responses=serializers.StatementImportSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        account = self.get_object()
        result = import_statement(membership=self.membership, account=account, statement=self.read_upload())
        return Response(serializers.StatementImportSerializer(result).data)


class StatementImportUndoView(CompanyAPIView):
    allowed_roles = {"delete": OFFICE_ROLES}

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        undo_import(membership=self.membership, import_id=pk)
        return Response(status=204)
