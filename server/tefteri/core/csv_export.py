"""CSV that Greek Excel opens correctly: UTF-8 with a BOM, semicolons and decimal commas."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from decimal import Decimal
from itertools import chain, islice

from django.http import StreamingHttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header

CsvCell = str | int | Decimal | bool | date | datetime | None

BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
ROWS_PER_CHUNK = 500

# Excel drops the leading zeros of these digit strings, or shows them in scientific notation.
_lossy_digits = re.compile(r"0[0-9]+|[0-9]{12,}")


def convert_cents(amount_cents: int) -> Decimal:
    """Return the amount in euros, with two decimals."""
    return Decimal(amount_cents).scaleb(-2)


def format_csv_cell(value: CsvCell) -> str:
    if value is None:
        return ""
    if isinstance(value, bool):
        return "Ναι" if value else "Όχι"
    if isinstance(value, int):
        return str(value)
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", ",")
    if isinstance(value, datetime):
        return f"{timezone.localtime(value):%d/%m/%Y %H:%M:%S}"
    if isinstance(value, date):
        return f"{value:%d/%m/%Y}"
    return _escape_text(value)


def write_csv_rows(*, header: Sequence[str], rows: Iterable[Sequence[CsvCell]]) -> Iterator[bytes]:
    """Yield the encoded file in chunks. `rows` is consumed lazily, so memory use does not depend on its length."""
    yield BYTE_ORDER_MARK.encode()
    remaining_rows = chain([header], rows)
    while chunk := list(islice(remaining_rows, ROWS_PER_CHUNK)):
        buffer = io.StringIO()
        csv.writer(buffer, delimiter=";").writerows(map(format_csv_cell, row) for row in chunk)
        yield buffer.getvalue().encode()


def build_csv_response(
    *, file_name: str, header: Sequence[str], rows: Iterable[Sequence[CsvCell]]
) -> StreamingHttpResponse:
    return StreamingHttpResponse(
        write_csv_rows(header=header, rows=rows),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(as_attachment=True, filename=file_name)},
    )


def _escape_text(text: str) -> str:
    if _lossy_digits.fullmatch(text):
        return f'="{text}"'
    if text.startswith(FORMULA_PREFIXES) or text.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{text}"
    return text
