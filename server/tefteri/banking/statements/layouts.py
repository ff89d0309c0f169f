"""The columns of a statement, with the headers that Greek banks give them."""

from django.db import models

from tefteri.banking.models import MAX_DESCRIPTION_LENGTH
from tefteri.core.tables.columns import Column, TableRow, ValueType, normalize_label
from tefteri.core.tables.values import format_cell


class BankLayout(models.TextChoices):
    ALPHA = "alpha"
    NATIONAL = "national"
    EUROBANK = "eurobank"
    PIRAEUS = "piraeus"


DATE_HEADERS = (
    "Ημ/νία",
    "Ημ/νία κίνησης",
    "Ημερομηνία κίνησης",
    "Ημ/νία συναλλαγής",
    "Ημερομηνία συναλλαγής",
    "Transaction date",
    "Booking date",
)
DESCRIPTION_HEADERS = ("Αιτιολογία", "Περιγραφή συναλλαγής", "Περιγραφή κίνησης", "Details")
BALANCE_HEADERS = ("Λογιστικό υπόλοιπο", "Προοδευτικό λογιστικό υπόλοιπο", "Προοδευτικό υπόλοιπο")
REFERENCE_HEADERS = ("Αρ. συναλλαγής", "Αριθμός συναλλαγής", "Αριθμός αναφοράς", "Σχόλια / Κωδικός αναφοράς")
COUNTERPARTY_HEADERS = ("Ονοματεπώνυμο αντισυμβαλλόμενου", "Επωνυμία αντισυμβαλλόμενου", "Payee")

STATEMENT_COLUMNS = (
    Column("date", "Ημερομηνία", ValueType.DATE, DATE_HEADERS, is_required=True),
    Column("description", "Περιγραφή", aliases=DESCRIPTION_HEADERS, max_length=MAX_DESCRIPTION_LENGTH),
    Column("amount", "Ποσό", ValueType.AMOUNT, ("Ποσό συναλλαγής", "Ποσό κίνησης")),
    Column("direction", "Χρέωση / Πίστωση", aliases=("Πρόσημο ποσού", "Πρόσημο", "Χ/Π", "Debit / Credit", "D/C")),
    Column("debit", "Χρέωση", ValueType.AMOUNT, ("Ποσό χρέωσης", "Χρεώσεις", "Ανάληψη")),
    Column("credit", "Πίστωση", ValueType.AMOUNT, ("Ποσό πίστωσης", "Πιστώσεις", "Κατάθεση")),
    Column("counterparty", "Αντισυμβαλλόμενος", aliases=COUNTERPARTY_HEADERS),
    Column("reference", "Κωδικός αναφοράς", aliases=REFERENCE_HEADERS, max_length=MAX_DESCRIPTION_LENGTH),
    Column("balance", "Υπόλοιπο", ValueType.AMOUNT, BALANCE_HEADERS),
    Column("currency", "Νόμισμα"),
)

DISTINCTIVE_HEADERS = {
    BankLayout.ALPHA: ("Αιτιολογία", "Τοκισμός από", "Πρόσημο ποσού"),
    BankLayout.NATIONAL: ("Valeur", "Ποσό συναλλαγής", "Χρέωση / Πίστωση"),
    BankLayout.EUROBANK: ("Ημ/νία κίνησης", "Ημ/νία αξίας", "Ποσό"),
    BankLayout.PIRAEUS: ("Περιγραφή συναλλαγής", "Ημ/νία συναλλαγής", "Σχόλια / Κωδικός αναφοράς"),
}


def detect_layout(header: TableRow) -> BankLayout | None:
    labels = {normalize_label(format_cell(cell)) for cell in header.cells}
    layouts = (layout for layout, names in DISTINCTIVE_HEADERS.items() if labels >= set(map(normalize_label, names)))
    return next(layouts, None)
