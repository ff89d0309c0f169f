"""The statement as PDF and as CSV rows."""

from collections.abc import Iterator, Sequence
from itertools import islice

from tefteri.companies.letterhead import get_letterhead_logo, get_letterhead_party
from tefteri.companies.models import Company
from tefteri.core.csv_export import CsvCell, convert_cents
from tefteri.core.errors import DomainError
from tefteri.core.formatting import format_address, format_amount, format_date, format_money, join_details
from tefteri.core.pdf.blocks import (
    Field,
    Party,
    build_field_panel,
    build_gap,
    build_letterhead,
    build_party,
    build_section,
)
from tefteri.core.pdf.rendering import PdfFile, render_pdf
from tefteri.core.pdf.tables import Column, build_data_table
from tefteri.core.time import get_today
from tefteri.ledger.models import EntryKind, LedgerEntry, PaymentKind
from tefteri.ledger.statements.selectors import Statement, StatementRow, iterate_statement_rows
from tefteri.tax.codes import PAYMENT_METHOD_LABELS, PaymentMethod

MAX_PDF_ROWS = 5_000
OPENING_ROW_LABEL = "Προηγούμενο υπόλοιπο"
CSV_HEADER = ("Ημερομηνία", "Παραστατικό", "Αιτιολογία", "Λήξη", "Χρέωση", "Πίστωση", "Υπόλοιπο")
PDF_COLUMNS = (
    Column("Ημερομηνία"),
    Column("Παραστατικό"),
    Column("Αιτιολογία", is_flexible=True),
    Column("Χρέωση", is_numeric=True),
    Column("Πίστωση", is_numeric=True),
    Column("Υπόλοιπο", is_numeric=True),
)
ENTRY_KIND_LABELS: dict[str, str] = {
    EntryKind.OPENING_BALANCE: "Αρχικό υπόλοιπο",
    EntryKind.CORRECTION: "Διόρθωση υπολοίπου",
    EntryKind.PAYMENT_REVERSAL: "Αντιλογισμός",
}
PAYMENT_KIND_LABELS: dict[str, str] = {
    PaymentKind.CUSTOMER_RECEIPT: "Είσπραξη",
    PaymentKind.CUSTOMER_REFUND: "Επιστροφή χρημάτων",
    PaymentKind.SUPPLIER_PAYMENT: "Πληρωμή",
    PaymentKind.SUPPLIER_REFUND: "Επιστροφή χρημάτων",
}


def describe_entry(entry: LedgerEntry) -> str:
    description = entry.description or ENTRY_KIND_LABELS.get(entry.kind, "")
    if entry.payment is None:
        return description
    method_label = PAYMENT_METHOD_LABELS[PaymentMethod(entry.payment.method)]
    return join_details(description, PAYMENT_KIND_LABELS[entry.payment.kind], method_label)


def describe_period(statement: Statement) -> str:
    last_date = format_date(statement.date_to or get_today())
    return f"{format_date(statement.date_from)} – {last_date}" if statement.date_from else f"Έως {last_date}"


def iterate_csv_rows(statement: Statement) -> Iterator[Sequence[CsvCell]]:
    yield statement.date_from, "", OPENING_ROW_LABEL, None, None, None, convert_cents(statement.opening_cents)
    for row in iterate_statement_rows(statement):
        entry = row.entry
        yield (
            entry.date,
            entry.label,
            describe_entry(entry),
            entry.due_date if entry.kind == EntryKind.DOCUMENT else None,
            convert_cents(entry.amount_cents) if entry.amount_cents >= 0 else None,
            convert_cents(-entry.amount_cents) if entry.amount_cents < 0 else None,
            convert_cents(row.balance_cents),
        )


def render_statement_pdf(statement: Statement, *, company: Company, bank_accounts: Sequence[str]) -> PdfFile:
    rows = list(islice(iterate_statement_rows(statement), MAX_PDF_ROWS + 1))
    if len(rows) > MAX_PDF_ROWS:
        raise DomainError(
            code="statement_too_long",
            message=f"The period has more than {MAX_PDF_ROWS} entries.",
            params={"limit": MAX_PDF_ROWS},
        )
    contact = statement.contact
    address = format_address(contact.street, contact.street_number, contact.postal_code, contact.city)
    total_amounts = (statement.debit_cents, statement.credit_cents, statement.closing_cents)
    table_rows = [
        ["", "", OPENING_ROW_LABEL, "", "", format_amount(statement.opening_cents)],
        *map(_format_pdf_row, rows),
        ["", "", "Σύνολα", *map(format_amount, total_amounts)],
    ]
    flowables = [
        *build_letterhead(
            company=get_letterhead_party(company),
            logo=get_letterhead_logo(company),
            title="Καρτέλα κινήσεων",
            subtitle=describe_period(statement),
        ),
        *build_party(label="Προς", party=Party(contact.name, [address, contact.tax_id and f"ΑΦΜ {contact.tax_id}"])),
        build_gap(),
        build_field_panel(
            [
                Field(OPENING_ROW_LABEL, format_money(statement.opening_cents)),
                Field("Χρεώσεις", format_money(statement.debit_cents)),
                Field("Πιστώσεις", format_money(statement.credit_cents)),
                Field(_get_closing_label(statement.closing_cents), format_money(abs(statement.closing_cents))),
            ]
        ),
        build_gap(),
        build_data_table(PDF_COLUMNS, table_rows, bold_row_indexes=[len(table_rows) - 1]),
    ]
    if bank_accounts and statement.closing_cents > 0:
        flowables += build_section("Τραπεζικοί λογαριασμοί", bank_accounts)
    return render_pdf(flowables, title=f"Καρτέλα {contact.name}", author=company.name)


def _get_closing_label(closing_cents: int) -> str:
    if closing_cents == 0:
        return "Υπόλοιπο"
    return "Χρεωστικό υπόλοιπο" if closing_cents > 0 else "Πιστωτικό υπόλοιπο"


def _format_pdf_row(row: StatementRow) -> list[str]:
    entry = row.entry
    amount = format_amount(abs(entry.amount_cents))
    debit, credit = (amount, "") if entry.amount_cents >= 0 else ("", amount)
    return [
        format_date(entry.date),
        entry.label,
        describe_entry(entry),
        debit,
        credit,
        format_amount(row.balance_cents),
    ]
