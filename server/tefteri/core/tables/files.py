"""Reads the non-empty rows of a CSV or XLSX file. The content decides the format, never the file name."""

import csv
import io
import re
import zipfile
import zlib
from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from decimal import Decimal
from itertools import islice
from typing import Any

import charset_normalizer
import openpyxl
from openpyxl.utils.exceptions import InvalidFileException

from tefteri.core.errors import DomainError
from tefteri.core.limits import MAX_IMPORT_BYTES, MAX_IMPORT_CELLS, MAX_IMPORT_ROWS, MAX_IMPORT_UNPACKED_BYTES, MEGABYTE
from tefteri.core.tables.columns import Cell, Column, TableRow, match_columns

# The header is one of the first rows; titles may precede it.
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100
MAX_FILE_ROW_COUNT = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT
MAX_SHEET_COUNT = 20
EXCEL_ROW_COUNT = 1_048_576
EXCEL_SIGNIFICANT_DIGITS = 15
DELIMITERS = ";\t|,"
DELIMITER_SAMPLE_LENGTH = 50_000
ENCODINGS = ["utf_8", "utf_16", "cp1253"]
ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 workbooks, and password-protected workbooks of any version.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

# openpyxl has no base exception: a damaged workbook raises whatever its ZIP, XML or attribute parsers raise.
WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    InvalidFileException,
    SyntaxError,
    LookupError,
    ValueError,
    TypeError,
    ArithmeticError,
    OSError,
    EOFError,
    RuntimeError,
)

# Some programs write the elements with a namespace prefix, such as <x:c>.
_cell_start_tag = re.compile(rb"<(?:\w+:)?c[ />]")
_text_formula = re.compile(r'="(.*)"', re.DOTALL)
_escaped_formula = re.compile(r"'(?=[=+\-@]|\d+$)")
_invisible_characters = re.compile("[\x00-\x08\x0e-\x1b\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


def read_rows(content: bytes, columns: Sequence[Column]) -> list[TableRow]:
    """Return the file's rows. Of several worksheets, the one whose header names the most `columns` is read."""
    if len(content) > MAX_IMPORT_BYTES:
        raise build_file_too_large_error(MAX_IMPORT_BYTES)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise DomainError(
            code="file_legacy_excel", message="The file is an XLS or an encrypted workbook.", field="file"
        )
    rows = _read_xlsx(content, columns) if is_workbook(content) else _read_csv(content, columns)
    if not rows:
        raise DomainError(code="file_empty", message="The file has no rows.", field="file")
    return rows


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def build_file_too_large_error(max_bytes: int) -> DomainError:
    return DomainError(
        code="file_too_large",
        message=f"The file exceeds {max_bytes} bytes.",
        field="file",
        params={"max_megabytes": max_bytes // MEGABYTE},
    )


def build_too_many_rows_error() -> DomainError:
    return DomainError(
        code="file_too_many_rows",
        message=f"The file has more than {MAX_IMPORT_ROWS} rows.",
        field="file",
        params={"max_rows": MAX_IMPORT_ROWS},
    )


def _build_too_many_cells_error() -> DomainError:
    return DomainError(
        code="file_too_many_cells",
        message=f"The workbook has more than {MAX_IMPORT_CELLS} cells.",
        field="file",
        params={"max_cells": MAX_IMPORT_CELLS},
    )


def _build_unreadable_error() -> DomainError:
    return DomainError(code="file_unreadable", message="The file is not a valid CSV or XLSX file.", field="file")


def _read_csv(content: bytes, columns: Sequence[Column]) -> list[TableRow]:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=1, preemptive_behaviour=False
    ).best()
    if match is None or content.startswith(b"%PDF") or "\x00" in str(match).rstrip("\x00"):
        raise _build_unreadable_error()
    text = str(match)
    records: list[list[str]] = []
    filled_row_count = 0
    try:
        # Strict mode reports an unclosed quote, which would otherwise swallow the rows after it.
        reader = _create_csv_reader(text, _detect_delimiter(text, columns), is_strict=True)
        for record in reader:
            is_filled = any(record)
            records.append(record[:MAX_COLUMN_COUNT] if is_filled else [])
            filled_row_count += is_filled
            if filled_row_count > MAX_FILE_ROW_COUNT or len(records) > EXCEL_ROW_COUNT:
                raise build_too_many_rows_error()
    except csv.Error as error:
        row_number = len(records) + 1
        raise DomainError(
            code="file_malformed_row",
            message=f"Row {row_number} is not valid CSV: {error}.",
            field="file",
            params={"row_number": row_number},
        ) from error
    return list(_enumerate_rows((map(_clean_text, record) for record in records), is_delimited=True))


def _create_csv_reader(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict)


def _detect_delimiter(text: str, columns: Sequence[Column]) -> str:
    """Return the delimiter that reveals the best header or, with no header, gives the most rows one common width.

    `csv.Sniffer` is misled by title rows and decimal commas. The earliest of `DELIMITERS` wins a tie.
    """

    def rank_delimiter(delimiter: str) -> tuple[int, int]:
        reader = _create_csv_reader(text[:DELIMITER_SAMPLE_LENGTH], delimiter, is_strict=False)
        records = [record[:MAX_COLUMN_COUNT] for record in islice(filter(any, reader), HEADER_SEARCH_ROW_COUNT)]
        header_ranks = [
            (len(match_columns(list(map(_clean_text, record)), columns)), len(record)) for record in records
        ]
        best_header_rank = max(header_ranks, default=(0, 0))
        if best_header_rank[0] > 0:
            return best_header_rank
        return 0, max(Counter(len(record) for record in records if len(record) > 1).values(), default=0)

    return max(DELIMITERS, key=rank_delimiter)


def _read_xlsx(content: bytes, columns: Sequence[Column]) -> list[TableRow]:
    def count_matched_columns(sheet: Any) -> int:
        first_rows = islice(_read_sheet(sheet), HEADER_SEARCH_ROW_COUNT)
        return max((len(match_columns(row.cells, columns)) for row in first_rows), default=-1)

    try:
        _check_workbook_size(content)
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        sheets = [sheet for sheet in workbook.worksheets[:MAX_SHEET_COUNT] if sheet.sheet_state == "visible"]
        rows = list(islice(_read_sheet(max(sheets, key=count_matched_columns)), MAX_FILE_ROW_COUNT + 1))
    except WORKBOOK_ERRORS as error:
        raise _build_unreadable_error() from error
    if len(rows) > MAX_FILE_ROW_COUNT:
        raise build_too_many_rows_error()
    return rows


def _check_workbook_size(content: bytes) -> None:
    """Refuse a workbook that is past the limits before openpyxl parses it.

    Parsing time grows with the number of cells, so the cell limit keeps an upload within the request timeout.
    """
    archive = zipfile.ZipFile(io.BytesIO(content))
    if sum(member.file_size for member in archive.infolist()) > MAX_IMPORT_UNPACKED_BYTES:
        raise build_file_too_large_error(MAX_IMPORT_UNPACKED_BYTES)
    cell_count = 0
    for name in filter(lambda name: name.startswith("xl/worksheets/"), archive.namelist()):
        filled_row_count = 0
        with archive.open(name) as sheet_file:
            while chunk := sheet_file.read(MEGABYTE):
                filled_row_count += sum(b"v>" in row or b"is>" in row for row in chunk.split(b"row>")[:-1])
                cell_count += len(_cell_start_tag.findall(chunk))
                if filled_row_count > MAX_FILE_ROW_COUNT:
                    raise build_too_many_rows_error()
                if cell_count > MAX_IMPORT_CELLS:
                    raise _build_too_many_cells_error()


def _read_sheet(sheet: Any) -> Iterator[TableRow]:
    # Some programs write wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    records = islice(sheet.iter_rows(), EXCEL_ROW_COUNT)
    converted_records = (map(_convert_xlsx_cell, record[:MAX_COLUMN_COUNT]) for record in records)
    return _enumerate_rows(converted_records, is_delimited=False)


def _convert_xlsx_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, bool | date):
        return value
    if not isinstance(value, int | float):
        return _clean_text(str(value))
    number = Decimal(f"{value:.{EXCEL_SIGNIFICANT_DIGITS}g}")
    number_format = cell.number_format or ""
    if number_format.endswith("%"):
        return number * 100
    if isinstance(value, int) and set(number_format) == {"0"}:
        return str(value).zfill(len(number_format))
    return number


def _clean_text(text: str) -> str:
    """Collapse white space, and undo the `="0010"` and `'=text` escapes that exports use to keep text as text."""
    text = " ".join(_invisible_characters.sub("", text).split())
    if match := _text_formula.fullmatch(text):
        return match[1].strip()
    return text[1:] if _escaped_formula.match(text) else text


def _enumerate_rows(records: Iterable[Iterable[Cell]], *, is_delimited: bool) -> Iterator[TableRow]:
    for number, record in enumerate(records, start=1):
        cells = tuple(record)
        if cells.count("") < len(cells):
            yield TableRow(number, cells, is_delimited)
