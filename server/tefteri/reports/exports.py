"""The CSV layout of each report. Rows are generators, so a file of any size streams."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, NamedTuple

from django.db.models import QuerySet

from tefteri.core.csv_export import CsvCell, convert_cents
from tefteri.documents.models import DocumentSide, DocumentStatus
from tefteri.documents.summaries.vat_treatments import VatTreatment
from tefteri.ledger.selectors import AgingRow
from tefteri.reports.selectors.balances import AGING_AMOUNT_FIELDS
from tefteri.reports.selectors.classifications import E3Row, TaxRow
from tefteri.reports.selectors.lines import Amounts
from tefteri.reports.selectors.sales import SalesGrouping, SalesRow
from tefteri.reports.selectors.vat import VatReport
from tefteri.reports.units import get_unit_name
from tefteri.tax.classifications import CATEGORY_LABELS, E3_LABELS
from tefteri.tax.document_types import DOCUMENT_TYPES
from tefteri.tax.other_taxes import OTHER_TAX_CODES, TAX_KIND_LABELS, TaxKind
from tefteri.tax.vat import VAT_CATEGORIES, VAT_EXEMPTION_REASONS

BATCH_SIZE = 2_000
AMOUNT_HEADER = ("Καθαρή αξία", "ΦΠΑ", "Αξία με ΦΠΑ")
SIDE_LABELS: dict[str, str] = {DocumentSide.INCOME: "Έσοδα", DocumentSide.EXPENSE: "Έξοδα"}
VAT_TREATMENT_LABELS: dict[str, str] = {
    VatTreatment.IMPORT: "Εισαγωγές",
    VatTreatment.EU_GOODS: "Ενδοκοινοτικές αποκτήσεις αγαθών",
    VatTreatment.EU_SERVICES: "Ενδοκοινοτικές λήψεις υπηρεσιών",
    VatTreatment.OTHER_REVERSE_CHARGE: "Λοιπές πράξεις λήπτη",
}
STATUS_LABELS = {
    DocumentStatus.ISSUED: "Καταχωρίστηκε",
    DocumentStatus.QUEUED: "Αναμονή ΜΑΡΚ",
    DocumentStatus.TRANSMITTED: "Διαβιβάστηκε",
    DocumentStatus.FAILED: "Απορρίφθηκε",
    DocumentStatus.CANCELLED: "Ακυρώθηκε με πιστωτικό",
}


class CsvTable(NamedTuple):
    header: Sequence[str]
    rows: Iterable[Sequence[CsvCell]]


def build_amount_cells(amounts: Amounts) -> list[CsvCell]:
    return [convert_cents(cents) for cents in (amounts.net_cents, amounts.vat_cents, amounts.gross_cents)]


def build_vat_table(report: VatReport) -> CsvTable:
    def generate_rows() -> Iterator[Sequence[CsvCell]]:
        for row in report.output_rows:
            yield "Εκροές", VAT_CATEGORIES[row.code].label, convert_cents(row.net_cents), convert_cents(row.vat_cents)
        for row in report.exempt_rows:
            yield "Εκροές με απαλλαγή", VAT_EXEMPTION_REASONS.get(row.code), convert_cents(row.net_cents), None
        for row in report.input_rows:
            yield "Εισροές", VAT_CATEGORIES[row.code].label, convert_cents(row.net_cents), convert_cents(row.vat_cents)
        for special_row in report.special_input_rows:
            amounts = convert_cents(special_row.net_cents), convert_cents(special_row.vat_cents)
            yield "Εισροές", VAT_TREATMENT_LABELS[special_row.vat_treatment], *amounts
        if report.self_assessed_vat_cents:
            yield "Εκροές", "ΦΠΑ αντίστροφης χρέωσης", None, convert_cents(report.self_assessed_vat_cents)
        yield "Σύνολα", "ΦΠΑ εκροών", None, convert_cents(report.output_vat_cents)
        yield "Σύνολα", "ΦΠΑ εισροών που εκπίπτει", None, convert_cents(report.input_vat_cents)
        yield "Σύνολα", "ΦΠΑ προς απόδοση", None, convert_cents(report.payable_cents)
        for box in report.boxes:
            yield "Δήλωση Φ2", f"Κωδικός {box.number}", convert_cents(box.amount_cents), None
        if report.unassigned_net_cents:
            yield "Δήλωση Φ2", "Εκροές χωρίς δικό τους κωδικό", convert_cents(report.unassigned_net_cents), None

    return CsvTable(("Ενότητα", "Περιγραφή", "Αξία", "ΦΠΑ"), generate_rows())


def build_e3_table(rows: list[E3Row]) -> CsvTable:
    return CsvTable(
        ("Έσοδα ή έξοδα", "Κωδικός Ε3", "Περιγραφή Ε3", "Κωδικός κατηγορίας", "Κατηγορία", "Καθαρή αξία"),
        (
            (
                SIDE_LABELS[row.side],
                row.e3_code,
                E3_LABELS.get(row.e3_code),
                row.classification_category,
                CATEGORY_LABELS.get(row.classification_category, "Χωρίς χαρακτηρισμό"),
                convert_cents(row.net_cents),
            )
            for row in rows
        ),
    )


def build_tax_table(rows: list[TaxRow]) -> CsvTable:
    return CsvTable(
        ("Έσοδα ή έξοδα", "Είδος", "Κωδικός", "Περιγραφή", "Παραστατικά", "Βάση υπολογισμού", "Ποσό"),
        (
            (
                SIDE_LABELS.get(row.side),
                TAX_KIND_LABELS[TaxKind(row.kind)],
                row.code,
                OTHER_TAX_CODES[TaxKind(row.kind)][row.code].label if row.code else None,
                row.document_count,
                convert_cents(row.base_cents),
                convert_cents(row.amount_cents),
            )
            for row in rows
        ),
    )


def build_sales_table(rows: Iterable[SalesRow], *, grouping: str) -> CsvTable:
    if grouping == SalesGrouping.PRODUCT:
        return CsvTable(
            ("Κωδικός", "Είδος", "Ποσότητα", *AMOUNT_HEADER),
            ((row.code, row.name or "Γραμμές χωρίς είδος", row.quantity, *build_amount_cells(row)) for row in rows),
        )
    if grouping == SalesGrouping.CUSTOMER:
        return CsvTable(
            ("ΑΦΜ", "Πελάτης", *AMOUNT_HEADER),
            ((row.code, row.name or "Πελάτες λιανικής", *build_amount_cells(row)) for row in rows),
        )
    return CsvTable(
        ("Από", "Έως", *AMOUNT_HEADER), ((row.date_from, row.date_to, *build_amount_cells(row)) for row in rows)
    )


def build_journal_table(entries: QuerySet[Any]) -> CsvTable:
    header = (
        *("Ημερομηνία", "Έσοδα ή έξοδα", "Τύπος", "Σειρά", "Αριθμός", "Αριθμός προμηθευτή", "Επωνυμία", "ΑΦΜ"),
        *("Κατηγορία ΦΠΑ", "Αιτία απαλλαγής", "Χαρακτηρισμός", "Κωδικός Ε3", *AMOUNT_HEADER, "Κατάσταση", "ΜΑΡΚ"),
    )
    return CsvTable(
        header,
        (
            (
                entry["document__issue_date"],
                SIDE_LABELS[entry["side"]],
                DOCUMENT_TYPES[entry["document__document_type"]].name,
                entry["document__series_code"],
                entry["document__number"],
                entry["document__external_number"],
                entry["document__counterparty_name"],
                entry["counterparty_tax_id"],
                VAT_CATEGORIES[entry["vat_category"]].label,
                entry["exemption_code"] or None,
                CATEGORY_LABELS.get(entry["classification_category"]),
                entry["e3_code"],
                *build_amount_cells(Amounts(entry["net_sum"], entry["vat_sum"])),
                STATUS_LABELS[entry["document__status"]],
                entry["document__mark"],
            )
            for entry in entries.iterator(BATCH_SIZE)
        ),
    )


def build_aging_table(rows: list[AgingRow]) -> CsvTable:
    header = (
        *("Επωνυμία", "Μη ληξιπρόθεσμα", "Έως 30 ημέρες", "31 έως 60 ημέρες", "61 έως 90 ημέρες"),
        *("Πάνω από 90 ημέρες", "Έναντι και πιστωτικά", "Σύνολο"),
    )
    return CsvTable(
        header,
        ((row.contact_name, *(convert_cents(getattr(row, field)) for field in AGING_AMOUNT_FIELDS)) for row in rows),
    )


def build_stock_table(products: QuerySet[Any]) -> CsvTable:
    return CsvTable(
        ("Κωδικός", "Είδος", "Μονάδα", "Ποσότητα", "Κόστος μονάδας", "Αξία"),
        (
            (
                product["code"],
                product["name"],
                get_unit_name(product["unit"], product["unit_name"]),
                product["quantity"],
                convert_cents(product["cost_cents"]),
                convert_cents(product["value_cents"]),
            )
            for product in products.iterator(BATCH_SIZE)
        ),
    )
