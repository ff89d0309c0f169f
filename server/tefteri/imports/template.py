from collections.abc import Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font

from tefteri.core.tables.columns import Column, ValueType

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MIN_COLUMN_WIDTH = 14
REQUIRED_COLUMN_WIDTH = 36
# The text format keeps the leading zeros of codes and tax IDs.
NUMBER_FORMATS = {ValueType.TEXT: "@", ValueType.CODE: "@", ValueType.DIGITS: "@", ValueType.AMOUNT: "#,##0.00"}


def build_template(columns: Sequence[Column]) -> bytes:
    """Return a workbook with only the header, so that no sample row can be imported by mistake."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Tefteri"
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(columns, start=1):
        cell = sheet.cell(row=1, column=column_number, value=column.label)
        cell.font = Font(bold=True)
        dimension = sheet.column_dimensions[cell.column_letter]
        dimension.width = REQUIRED_COLUMN_WIDTH if column.is_required else max(MIN_COLUMN_WIDTH, len(column.label) + 2)
        dimension.number_format = NUMBER_FORMATS.get(column.value_type, "General")
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
