from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import lru_cache, partial
from typing import Any

from tefteri.core.errors import DomainError
from tefteri.core.limits import MAX_IMPORT_ROWS
from tefteri.core.tables.columns import Column, TableRow, ValueType, match_columns, normalize_label
from tefteri.core.tables.files import HEADER_SEARCH_ROW_COUNT, build_too_many_rows_error, read_rows
from tefteri.core.tables.values import (
    NUMERIC_VALUE_TYPES,
    CellValueError,
    DecimalMark,
    detect_decimal_mark,
    format_cell,
    parse_cell,
)

TOTAL_ROW_LABELS = set(map(normalize_label, ["Σύνολο", "Σύνολα", "Γενικό σύνολο", "Γενικά σύνολα", "Total", "Totals"]))
MAX_ERROR_VALUE_LENGTH = 80


@dataclass(frozen=True)
class TableOptions:
    """The user's corrections. What is None is detected from the file."""

    # The source column index of each mapped column, by column key.
    mapping: Mapping[str, int] | None = None
    # 0 means that the file has no header.
    header_row_number: int | None = None
    decimal_mark: DecimalMark | None = None


@dataclass(frozen=True)
class CellError:
    row_number: int
    # None for an error of the whole row.
    column_key: str | None
    code: str
    value: str


@dataclass(slots=True)
class ParsedRow:
    source: TableRow
    # The valid, non-blank values by column key. The column's `ValueType` decides each value's type.
    values: dict[str, Any] = field(default_factory=dict)
    errors: list[CellError] = field(default_factory=list)

    @property
    def number(self) -> int:
        return self.source.number


@dataclass
class Table:
    columns: Sequence[Column]
    header: TableRow
    mapping: Mapping[str, int]
    decimal_mark: DecimalMark | None
    rows: list[ParsedRow]

    @property
    def missing_column_keys(self) -> list[str]:
        return [column.key for column in self.columns if column.is_required and column.key not in self.mapping]

    @property
    def errors(self) -> list[CellError]:
        return [error for row in self.rows for error in row.errors]

    def add_error(self, row: ParsedRow, column_key: str | None, code: str) -> None:
        """Record an error in `row`, with the text of the offending cell. Importers report their own rules with it."""
        cell = row.source.get_cell(self.mapping[column_key]) if column_key and column_key in self.mapping else ""
        row.errors.append(CellError(row.number, column_key, code, format_cell(cell)[:MAX_ERROR_VALUE_LENGTH]))

    def check_is_valid(self) -> None:
        """Raise a `DomainError` unless every required column is mapped and there are rows, all valid."""
        if self.missing_column_keys:
            message = f"Required columns are not mapped: {', '.join(self.missing_column_keys)}."
            raise DomainError(code="table_missing_columns", message=message, field="mapping")
        if not self.rows:
            raise DomainError(code="file_empty", message="The file has no rows below its header.", field="file")
        if errors := self.errors:
            first = errors[0]
            raise DomainError(
                code="table_has_errors",
                message=f"Row {first.row_number}, column {first.column_key}: {first.code} ({first.value!r}).",
                field="file",
                params={"error_count": len(errors), "row_number": first.row_number},
            )


def read_table(content: bytes, columns: Sequence[Column], options: TableOptions | None = None) -> Table:
    """Read a CSV or XLSX file as `columns`. A file that cannot be read raises a `DomainError`."""
    return parse_table(read_rows(content, columns), columns, options or TableOptions())


def parse_table(file_rows: Sequence[TableRow], columns: Sequence[Column], options: TableOptions) -> Table:
    """Parse the result of `read_rows`. An invalid cell is recorded in its row's `errors`.

    Titles above the header, empty rows, rules of dashes, repeated headers and trailing total rows are skipped.
    """
    header = _find_header(file_rows, columns, options.header_row_number)
    data_rows = [row for row in file_rows if row.number > header.number and not _is_decoration(row, header)]
    mapping = match_columns(header.cells, columns) if options.mapping is None else options.mapping
    mapped_columns = [(column, mapping[column.key]) for column in columns if column.key in mapping]
    while data_rows and _is_total_row(data_rows[-1], mapped_columns):
        data_rows.pop()
    if len(data_rows) > MAX_IMPORT_ROWS:
        raise build_too_many_rows_error()

    numeric_indexes = [index for column, index in mapped_columns if column.value_type in NUMERIC_VALUE_TYPES]
    decimal_mark = options.decimal_mark or detect_decimal_mark(
        row.get_cell(index) for row in data_rows for index in numeric_indexes
    )
    table = Table(
        columns=columns,
        header=header,
        mapping={column.key: index for column, index in mapped_columns},
        decimal_mark=decimal_mark,
        rows=[ParsedRow(row) for row in data_rows],
    )
    for column, index in mapped_columns:
        _parse_column(table, column, index)
    _report_extra_cells(table)
    if table.rows and _has_total_label(table.rows[-1].source) and _ends_with_column_sum(table):
        table.rows.pop()
    return table


def _find_header(rows: Sequence[TableRow], columns: Sequence[Column], row_number: int | None) -> TableRow:
    """Return the first row that names the most columns or, if none is named, the first of the widest rows."""
    if row_number is not None:
        return next((row for row in rows if row.number == row_number), TableRow(row_number, []))

    def rank_row(row: TableRow) -> tuple[int, int]:
        return len(match_columns(row.cells, columns)), sum(cell != "" for cell in row.cells)

    return max(rows[:HEADER_SEARCH_ROW_COUNT], key=rank_row)


def _is_decoration(row: TableRow, header: TableRow) -> bool:
    return not any(normalize_label(format_cell(cell)) for cell in row.cells) or row.cells == header.cells


def _get_filled_indexes(row: TableRow) -> list[int]:
    return [index for index, cell in enumerate(row.cells) if normalize_label(format_cell(cell))]


def _has_total_label(row: TableRow) -> bool:
    return normalize_label(format_cell(row.cells[_get_filled_indexes(row)[0]])) in TOTAL_ROW_LABELS


def _is_total_row(row: TableRow, mapped_columns: Sequence[tuple[Column, int]]) -> bool:
    """Recognize a total label followed only by numbers. A row that also has a code or text may be a record."""
    value_indexes = _get_filled_indexes(row)[1:]
    value_types = {column.value_type for column, index in mapped_columns if index in value_indexes}
    return _has_total_label(row) and value_types <= NUMERIC_VALUE_TYPES


def _ends_with_column_sum(table: Table) -> bool:
    """Return whether an amount or quantity of the last row is the sum of two or more values above it."""
    *previous_rows, last_row = table.rows
    for column in table.columns:
        if column.value_type in (ValueType.AMOUNT, ValueType.QUANTITY):
            values = [row.values[column.key] for row in previous_rows if row.values.get(column.key)]
            if len(values) > 1 and sum(values) == last_row.values.get(column.key):
                return True
    return False


def _parse_column(table: Table, column: Column, index: int) -> None:
    # Most columns repeat a few values. `typed` keeps the cells True and 1 apart.
    parse = lru_cache(maxsize=None, typed=True)(partial(parse_cell, column=column, decimal_mark=table.decimal_mark))
    for row in table.rows:
        try:
            value = parse(row.source.get_cell(index))
        except CellValueError as error:
            table.add_error(row, column.key, error.code)
            continue
        if value is not None:
            row.values[column.key] = value
        elif column.is_required:
            table.add_error(row, column.key, "required")


def _report_extra_cells(table: Table) -> None:
    """An unquoted delimiter inside a value shifts the cells after it into the wrong columns."""
    header_width = len(table.header.cells)
    for row in table.rows:
        if row.source.is_delimited and header_width and any(row.source.cells[header_width:]):
            table.add_error(row, None, "extra_cells")
