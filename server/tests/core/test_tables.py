import zipfile
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import Workbook

from tefteri.core.errors import DomainError
from tefteri.core.tables.columns import Column, ValueType
from tefteri.core.tables.reader import CellError, TableOptions, read_table
from tefteri.core.tables.values import DecimalMark
from tests.imports.factories import build_xlsx

COLUMNS = [
    Column("name", "Περιγραφή", aliases=("Όνομα",), is_required=True),
    Column("code", "Κωδικός", ValueType.CODE),
    Column("barcode", "Barcode", ValueType.DIGITS),
    Column("amount", "Ποσό", ValueType.AMOUNT),
    Column("quantity", "Ποσότητα", ValueType.QUANTITY),
    Column("rate", "ΦΠΑ", ValueType.PERCENT),
    Column("date", "Ημερομηνία", ValueType.DATE),
]
CLEAN_TEXT = "Περιγραφή;Κωδικός;Ποσό\nΦέτα ΠΟΠ;0010;12,90\nΆλας, ψιλό;B-2;1234,50\n"
CLEAN_VALUES = [
    {"name": "Φέτα ΠΟΠ", "code": "0010", "amount": 1290},
    {"name": "Άλας, ψιλό", "code": "B-2", "amount": 123450},
]


def read_values(content, **options):
    table = read_table(content.encode() if isinstance(content, str) else content, COLUMNS, TableOptions(**options))
    assert table.errors == []
    return [row.values for row in table.rows]


def get_refusal_code(content):
    with pytest.raises(DomainError) as error:
        read_table(content, COLUMNS)
    return error.value.code


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1253"])
def test_encodings_give_the_same_result(encoding):
    assert read_values(CLEAN_TEXT.encode(encoding)) == CLEAN_VALUES


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT.replace(";", "\t"),
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
        CLEAN_TEXT.replace("\n", "\n\n;;\n"),
        CLEAN_TEXT.replace(";", " ; "),
        CLEAN_TEXT.replace("0010", '="0010"'),
        CLEAN_TEXT.replace("1234,50", "1.234,50 €"),
        CLEAN_TEXT.replace("Περιγραφή;Κωδικός;Ποσό", "ΟΝΟΜΑ;κωδικος;Ποσό (€)"),
        "Παντοπωλείο Ελιά, Αθήνα\nΛίστα ειδών\n\n" + CLEAN_TEXT,
        CLEAN_TEXT.replace("Ποσό\n", "Ποσό\n-----;---;---\n"),
        "sep=;\n" + CLEAN_TEXT,
        CLEAN_TEXT + "Περιγραφή;Κωδικός;Ποσό\nΣύνολο;;1247,40\n",
        'Περιγραφή,Κωδικός,Ποσό\nΦέτα ΠΟΠ,0010,12.90\n"Άλας, ψιλό",B-2,"1,234.50"\n',
    ],
)
def test_saved_forms_give_the_same_result(text):
    assert read_values(text) == CLEAN_VALUES


def test_single_column_keeps_its_commas():
    assert read_values("Περιγραφή\nΆλας, ψιλό\nΝερό 1,5L\n") == [{"name": "Άλας, ψιλό"}, {"name": "Νερό 1,5L"}]


@pytest.mark.parametrize("text", ["9 520 000 000 011", "9.520.000.000.011", "9520000000011,00"])
def test_digits_lose_their_number_format(text):
    assert read_values(f"Περιγραφή;Barcode\nΦέτα;{text}\n")[0]["barcode"] == "9520000000011"


def test_code_keeps_its_dots():
    assert read_values("Περιγραφή;Κωδικός\nΦέτα;10.001.002\n")[0]["code"] == "10.001.002"


def test_greek_amounts_use_the_dot_for_thousands():
    rows = read_values("Περιγραφή;Ποσό\nΕνοίκιο;-3.000\nΡεύμα;-110,7\n")

    assert [row["amount"] for row in rows] == [-300000, -11070]


def test_ambiguous_number_names_its_row_and_column():
    table = read_table("Τίτλος\n\nΠεριγραφή;Ποσότητα\nΦέτα;1.250\n".encode(), COLUMNS)

    assert table.errors == [CellError(4, "quantity", "ambiguous_number", "1.250")]


@pytest.mark.parametrize(("decimal_mark", "expected"), [(DecimalMark.COMMA, "1250"), (DecimalMark.DOT, "1.25")])
def test_decimal_mark_option_resolves_an_ambiguous_number(decimal_mark, expected):
    rows = read_values("Περιγραφή;Ποσότητα\nΦέτα;1.250\n", decimal_mark=decimal_mark)

    assert rows[0]["quantity"] == Decimal(expected)


@pytest.mark.parametrize(
    ("header", "text", "expected"),
    [
        ("Ποσό", "δέκα", "invalid_number"),
        ("Ποσό", "1,2345", "too_many_decimals"),
        ("Ποσό", "9" * 40, "number_too_large"),
        ("Ποσό", "#N/A", "spreadsheet_error"),
        ("Ποσό", "1,29E+03", "scientific_notation"),
        ("Κωδικός", "5,20123E+12", "scientific_notation"),
        ("Κωδικός", "A" * 201, "too_long"),
        ("Κωδικός", "A;B", "extra_cells"),
        ("Ημερομηνία", "01/31/2027", "invalid_date"),
    ],
)
def test_invalid_cell_is_reported(header, text, expected):
    table = read_table(f"Περιγραφή;{header}\nΦέτα;{text}\nΜέλι;\n".encode(), COLUMNS)

    assert [error.code for error in table.errors] == [expected]


@pytest.mark.parametrize("text", ["02/01/2027", "2/1/27", "02.01.2027", "2027-01-02", "02-01-2027 14:30"])
def test_dates_are_day_first(text):
    assert read_values(f"Περιγραφή;Ημερομηνία\nΦέτα;{text}\n")[0]["date"] == date(2027, 1, 2)


def test_file_with_no_header_is_read_by_the_given_mapping():
    rows = read_values("12,90;Φέτα\n", header_row_number=0, mapping={"name": 1, "amount": 0})

    assert rows == [{"name": "Φέτα", "amount": 1290}]


def test_unmapped_required_column_is_listed():
    assert read_table("Κωδικός;Κάτι\n1;Φέτα\n".encode(), COLUMNS).missing_column_keys == ["name"]


def test_workbook_cells_keep_their_types_and_formats():
    content = build_xlsx(
        ["Περιγραφή", "Κωδικός", "Ποσό", "Ποσότητα", "ΦΠΑ", "Ημερομηνία"],
        ["Φέτα", 10, 0.1 + 0.2, 1.25, 0.13, datetime.fromisoformat("2027-01-02T14:30")],
        number_formats={"B2": "0000", "E2": "0%"},
    )

    assert read_values(content) == [
        {
            "name": "Φέτα",
            "code": "0010",
            "amount": 30,
            "quantity": Decimal("1.25"),
            "rate": 13,
            "date": date(2027, 1, 2),
        }
    ]


def test_sheet_with_the_known_columns_is_read():
    workbook = Workbook()
    workbook.active.append(["Οδηγίες"])
    sheet = workbook.create_sheet()
    sheet.append(["Περιγραφή"])
    sheet.append(["Φέτα"])
    buffer = BytesIO()
    workbook.save(buffer)

    assert read_values(buffer.getvalue()) == [{"name": "Φέτα"}]


def build_zip(name, content):
    buffer = BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return buffer.getvalue()


def build_sheet_zip(sheet_xml):
    return build_zip("xl/worksheets/sheet1.xml", sheet_xml)


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: b"", "file_empty"),
        (lambda: b"\xd0\xcf\x11\xe0" + bytes(100), "file_legacy_excel"),
        (lambda: b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "file_unreadable"),
        (lambda: build_xlsx(["Περιγραφή"])[:500], "file_unreadable"),
        (lambda: build_zip("word/document.xml", "<w/>"), "file_unreadable"),
        (lambda: 'Περιγραφή;Ποσό\n"Φέτα;1\nΜέλι;2\n'.encode(), "file_malformed_row"),
        (lambda: b"x" * (20 * 1024 * 1024 + 1), "file_too_large"),
        (lambda: build_zip("xl/sharedStrings.xml", bytes(200 * 1024 * 1024 + 1)), "file_too_large"),
        (lambda: ("Περιγραφή\n" + "Φέτα\n" * 50_001).encode(), "file_too_many_rows"),
        (lambda: build_sheet_zip("<row><c><v>1</v></c></row>" * 60_000), "file_too_many_rows"),
        (lambda: build_sheet_zip("<x:row><x:c><x:v>1</x:v></x:c></x:row>" * 60_000), "file_too_many_rows"),
        (lambda: build_sheet_zip(("<row>" + '<c s="1"/>' * 100 + "</row>") * 15_100), "file_too_many_cells"),
    ],
)
def test_file_is_refused(build_content, expected):
    assert get_refusal_code(build_content()) == expected


@settings(max_examples=150)
@given(st.text('αΠ09;,.\t"\n\r-=€() \x00E+/', max_size=40))
def test_arbitrary_rows_are_read_or_refused_without_a_crash(text):
    try:
        table = read_table(f"Περιγραφή;Ποσό;Ημερομηνία\n{text}".encode(), COLUMNS)
    except DomainError as error:
        assert error.code in {"file_unreadable", "file_malformed_row"}  # noqa: PT017
    else:
        assert all(row.errors or "name" in row.values for row in table.rows if "name" in table.mapping)


def test_last_row_named_total_with_a_code_is_a_record():
    assert read_values(CLEAN_TEXT + "Total;T-1;5,00\n")[-1] == {"name": "Total", "code": "T-1", "amount": 500}


def test_total_row_with_a_count_in_the_code_column_is_skipped():
    rows = read_values("Περιγραφή;Κωδικός;Ποσό\nΦέτα;Α1;12,90\nΜέλι;Α2;7,10\nΣύνολο;2;20,00\n")

    assert [row["name"] for row in rows] == ["Φέτα", "Μέλι"]


def test_row_named_total_before_another_record_is_a_record():
    assert read_values("Περιγραφή\nΣύνολο\nΦέτα\n") == [{"name": "Σύνολο"}, {"name": "Φέτα"}]
