from typing import Any

from rest_framework import serializers

from tefteri.companies.api import CompanyRelatedField
from tefteri.contacts.models import ContactKind
from tefteri.core.serializers import QuantityField
from tefteri.core.tables.serializers import TableOptionsSerializer, TablePreviewSerializer
from tefteri.imports.importers.plan import ImportAction
from tefteri.imports.models import ImportJob, ImportKind, ImportStatus
from tefteri.imports.progress import get_progress
from tefteri.inventory.models import Warehouse


class ImportKindSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(choices=ImportKind.choices)


class ImportUploadSerializer(ImportKindSerializer):
    file = serializers.FileField(allow_empty_file=True, max_length=255)


class ImportOptionsSerializer(TableOptionsSerializer):
    contact_kind = serializers.ChoiceField(
        choices=ContactKind.choices, required=False, help_text="For a row that names no kind; customer by default."
    )
    warehouse_id = CompanyRelatedField(
        queryset=Warehouse.objects.filter(is_archived=False), allow_null=True, required=False
    )

    def validate_warehouse_id(self, warehouse: Warehouse | None) -> str | None:
        return None if warehouse is None else str(warehouse.id)


class ImportSampleSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    action = serializers.ChoiceField(choices=ImportAction.choices)
    name = serializers.CharField()
    code = serializers.CharField(help_text="A contact's tax ID or a product's code.")
    amount_cents = serializers.IntegerField(allow_null=True, help_text="The opening balance or the retail price.")
    vat_category = serializers.IntegerField(allow_null=True)
    quantity = QuantityField(allow_null=True, help_text="The opening stock.")


class ImportCountsSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()


class ImportPreviewSerializer(ImportCountsSerializer):
    table = TablePreviewSerializer()
    ignored_opening_value_count = serializers.IntegerField(
        help_text="Rows whose balance or stock is ignored because their record already has entries or movements."
    )
    samples = ImportSampleSerializer(many=True)


class ImportJobSerializer(ImportCountsSerializer):
    status = serializers.ChoiceField(choices=ImportStatus.choices)
    progress_percent = serializers.SerializerMethodField()
    error_code = serializers.CharField()
    error_params = serializers.DictField()

    def get_progress_percent(self, job: ImportJob) -> int:
        if job.status == ImportStatus.QUEUED:
            return get_progress(job.id)
        return 100 if job.status == ImportStatus.SUCCEEDED else 0
