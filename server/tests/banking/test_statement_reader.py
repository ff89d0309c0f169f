from datetime import date, datetime

import pytest

from tefteri.banking.statements.layouts import detect_layout
from tefteri.banking.statements.reader import read_statement
from tests.banking.factories import build_workbook, read_sample

BANKS = ["alpha", "national", "eurobank", "piraeus"]
HEADER = "Ημερομηνία;Περιγραφή;Ποσό\n"


def read_amounts(text):
    statement = read_statement(text.encode())
    statement.table.check_is_valid()
    return [movement.amount_cents for movement in statement.movements]


@pytest.mark.parametrize("bank", BANKS)
def test_bank_layout_is_read_oldest_first(bank):
    statement = read_statement(read_sample(bank))

    assert statement.table.errors == []
    assert [(row.date, row.amount_cents, row.description) for row in statement.movements] == [
        (date(2026, 3, 2), 186000, "ΕΝΤΟΛΗ ΑΠΟ ΚΑΦΕ ΑΚΡΟΠΟΛΗ ΤΠ 27"),
        (date(2026, 3, 5), -11070, "ΠΑΓΙΑ ΕΝΤΟΛΗ ΤΗΛΕΦΩΝΙΑΣ"),
        (date(2026, 3, 16), 5000, "ΚΑΤΑΘΕΣΗ ΑΤΜ"),
        (date(2026, 3, 16), 5000, "ΚΑΤΑΘΕΣΗ ΑΤΜ"),
        (date(2026, 3, 23), -300000, "ΜΕΤΑΦΟΡΑ ΠΡΟΣ ΟΠΩΡΕΣ ΑΡΓΟΥΣ ΑΕ"),
    ]


@pytest.mark.parametrize("bank", BANKS)
def test_bank_layout_is_recognized_by_its_header(bank):
    assert detect_layout(read_statement(read_sample(bank)).table.header) == bank


def test_typed_spreadsheet_cells_are_read():
    content = build_workbook([["Date", "Description", "Amount"], [datetime(2026, 3, 2), "FEE", -110.7]])  # noqa: DTZ001

    [movement] = read_statement(content).movements

    assert (movement.date, movement.amount_cents) == (date(2026, 3, 2), -11070)


def test_separate_debit_and_credit_columns_give_the_sign():
    assert read_amounts("Ημερομηνία;Χρέωση;Πίστωση\n02/03/2026;10,50;0,00\n03/03/2026;;7,00") == [-1050, 700]


@pytest.mark.parametrize(
    "row",
    ["01/03/2026;Υπόλοιπο από μεταφορά;", "01/03/2026;ΕΛΕΓΧΟΣ ΚΑΡΤΑΣ;0,00", "Σελίδα 1 από 2;;", ";Νέο υπόλοιπο;9,00"],
)
def test_informational_row_is_skipped(row):
    assert read_amounts(f"{HEADER}{row}\n02/03/2026;ΕΜΒΑΣΜΑ;5,00") == [500]


def test_one_day_listed_newest_first_is_ordered_by_its_balances():
    text = "Ημερομηνία;Ποσό;Υπόλοιπο\n02/03/2026;2,00;13,00\n02/03/2026;1,00;11,00"

    assert read_amounts(text) == [100, 200]


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        (f"{HEADER};ΕΜΒΑΣΜΑ;5,00", ("date", "required")),
        (f"{HEADER}31/02/2026;ΕΜΒΑΣΜΑ;5,00", ("date", "invalid_date")),
        (f"{HEADER}02/03/2999;ΕΜΒΑΣΜΑ;5,00", ("date", "bank_date_out_of_range")),
        (f"{HEADER}02/03/2026;ΕΜΒΑΣΜΑ;", ("amount", "required")),
        (f"{HEADER}02/03/2026;ΕΜΒΑΣΜΑ;3.000", ("amount", "ambiguous_number")),
        ("Ημερομηνία;Ποσό;Πρόσημο\n02/03/2026;5,00;", ("direction", "invalid_direction")),
        ("Ημερομηνία;Ποσό;Νόμισμα\n02/03/2026;5,00;USD", ("currency", "foreign_currency")),
        ("Ημερομηνία;Χρέωση;Πίστωση\n02/03/2026;5,00;6,00", ("credit", "debit_and_credit")),
    ],
)
def test_invalid_movement_is_reported_and_not_dropped(text, expected_error):
    errors = read_statement(text.encode()).table.errors

    assert [(error.column_key, error.code) for error in errors] == [expected_error]


def test_file_without_any_amount_column_asks_for_one():
    statement = read_statement("Ημερομηνία;Αξία κίνησης σε ευρώ\n02/03/2026;5,00".encode())

    assert statement.table.missing_column_keys == ["amount"]
