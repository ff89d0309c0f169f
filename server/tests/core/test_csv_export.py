from datetime import UTC, date, datetime
from decimal import Decimal
from itertools import islice, repeat

import pytest

from tefteri.core.csv_export import build_csv_response, convert_cents, format_csv_cell, write_csv_rows


def test_file_opens_in_greek_excel():
    content = b"".join(write_csv_rows(header=["Είδος", "Ποσό"], rows=[["Φέτα; ΠΟΠ", convert_cents(-123450)]]))

    assert content == '\ufeffΕίδος;Ποσό\r\n"Φέτα; ΠΟΠ";-1234,50\r\n'.encode()


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("=1+1", "'=1+1"),
        (" @SUM(A1)", "' @SUM(A1)"),
        ("-5", "'-5"),
        (-5, "-5"),
        (Decimal("1E+2"), "100"),
        ("0010", '="0010"'),
        ("400001234567890", '="400001234567890"'),
        ("700000011", "700000011"),
        (True, "Ναι"),
        (None, ""),
        (date(2027, 1, 2), "02/01/2027"),
        (datetime(2026, 12, 31, 22, 30, tzinfo=UTC), "01/01/2027 00:30:00"),
    ],
)
def test_cell_format(value, expected):
    assert format_csv_cell(value) == expected


def test_rows_are_streamed():
    response = build_csv_response(file_name="rows.csv", header=["Α"], rows=repeat(["1"]))

    assert len(list(islice(response.streaming_content, 3))) == 3
