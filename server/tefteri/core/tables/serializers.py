"""The request options and the preview that every import endpoint shares."""

from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from tefteri.core.limits import MAX_IMPORT_BYTES
from tefteri.core.tables.files import EXCEL_ROW_COUNT, MAX_COLUMN_COUNT, build_file_too_large_error
from tefteri.core.tables.reader import Table, TableOptions
from tefteri.core.tables.values import DecimalMark, format_cell

MAX_PREVIEW_ERROR_COUNT = 100
SAMPLE_ROW_COUNT = 20
SAMPLE_VALUE_COUNT = 3
MAX_SAMPLE_LENGTH = 80


class TableOptionsSerializer(serializers.Serializer[Any]):
    mapping = serializers.DictField(
        child=serializers.IntegerField(min_value=0, max_value=MAX_COLUMN_COUNT - 1),
        allow_null=True,
        required=False,
        help_text="The source column index of each column key. Detected when absent.",
    )
    header_row_number = serializers.IntegerField(
        min_value=0,
        max_value=EXCEL_ROW_COUNT,
        allow_null=True,
        required=False,
        help_text="0 for a file with no header. Detected when absent.",
    )
    decimal_mark = serializers.ChoiceField(choices=DecimalMark.choices, allow_null=True, required=False)


def parse_table_options(data: Any) -> TableOptions:
    """Validate `data`, in the shape of `TableOptionsSerializer`."""
    serializer = TableOptionsSerializer(data=data)
    serializer.is_valid(raise_exception=True)
    return TableOptions(**serializer.validated_data)


def read_uploaded_file(file: "UploadedFile[bytes]") -> bytes:
    if (file.size or 0) > MAX_IMPORT_BYTES:
        raise build_file_too_large_error(MAX_IMPORT_BYTES)
    return bytes(file.read())


class TableColumnSerializer(serializers.Serializer[Any]):
    key = serializers.CharField()
    title = serializers.CharField()
    is_required = serializers.BooleanField()


class SourceColumnSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    header = serializers.CharField()
    samples = serializers.ListField(child=serializers.CharField())


class CellErrorSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    column_key = serializers.CharField(allow_null=True)
    code = serializers.CharField()
    value = serializers.CharField()


class TablePreviewSerializer(serializers.Serializer[Any]):
    """Serializes the result of `build_table_preview`."""

    columns = TableColumnSerializer(many=True)
    source_columns = SourceColumnSerializer(many=True)
    mapping = serializers.DictField(child=serializers.IntegerField())
    missing_column_keys = serializers.ListField(child=serializers.CharField())
    header_row_number = serializers.IntegerField()
    decimal_mark = serializers.ChoiceField(choices=DecimalMark.choices, allow_null=True)
    row_count = serializers.IntegerField()
    error_count = serializers.IntegerField()
    cell_errors = CellErrorSerializer(many=True, help_text=f"The first {MAX_PREVIEW_ERROR_COUNT} errors.")


def build_table_preview(table: Table) -> dict[str, Any]:
    errors = table.errors
    return {
        "columns": [
            {"key": column.key, "title": column.label, "is_required": column.is_required} for column in table.columns
        ],
        "source_columns": _describe_source_columns(table),
        "mapping": table.mapping,
        "missing_column_keys": table.missing_column_keys,
        "header_row_number": table.header.number,
        "decimal_mark": table.decimal_mark,
        "row_count": len(table.rows),
        "error_count": len(errors),
        "cell_errors": errors[:MAX_PREVIEW_ERROR_COUNT],
    }


def _describe_source_columns(table: Table) -> list[dict[str, Any]]:
    sample_rows = [row.source for row in table.rows[:SAMPLE_ROW_COUNT]]
    source_columns = []
    for index in range(max(len(row.cells) for row in [table.header, *sample_rows])):
        header = format_cell(table.header.get_cell(index))[:MAX_SAMPLE_LENGTH]
        samples = [text[:MAX_SAMPLE_LENGTH] for row in sample_rows if (text := format_cell(row.get_cell(index)))]
        distinct_samples = list(dict.fromkeys(samples))[:SAMPLE_VALUE_COUNT]
        if header or samples:
            source_columns.append({"index": index, "header": header, "samples": distinct_samples})
    return source_columns
