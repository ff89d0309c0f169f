"""The columns of a contact file. The export, the template and the import share them."""

from collections.abc import Iterator

from tefteri.companies.models import Company
from tefteri.contacts.models import Contact, ContactKind
from tefteri.core.csv_export import CsvCell, convert_cents
from tefteri.core.tables.columns import Column, ValueType
from tefteri.tax.tax_ids import MAX_TAX_ID_LENGTH

# The first label of each kind is the one that the export writes.
KIND_LABELS = {
    ContactKind.CUSTOMER: ["Πελάτης", "Πελάτες", "customer"],
    ContactKind.SUPPLIER: ["Προμηθευτής", "Προμηθευτές", "supplier"],
    ContactKind.BOTH: ["Πελάτης και προμηθευτής", "Πελάτης/Προμηθευτής", "Και τα δύο", "both"],
}

CONTACT_COLUMNS = [
    Column(
        "name",
        "Επωνυμία",
        aliases=("Ονοματεπώνυμο", "Επωνυμία πελάτη", "Επωνυμία προμηθευτή", "Πελάτης", "Προμηθευτής", "Όνομα"),
        is_required=True,
    ),
    Column("tax_id", "ΑΦΜ", ValueType.DIGITS, ("Αριθμός ΦΠΑ", "VAT", "VAT number"), max_length=MAX_TAX_ID_LENGTH),
    Column("kind", "Τύπος", aliases=("Τύπος επαφής", "Ιδιότητα", "Type")),
    Column("tax_office", "ΔΟΥ", aliases=("Εφορία",), max_length=100),
    Column("activity", "Δραστηριότητα", aliases=("Επάγγελμα",)),
    Column("street", "Οδός", aliases=("Διεύθυνση", "Address"), max_length=150),
    Column("street_number", "Αριθμός", aliases=("Αριθμός οδού", "Αρ."), max_length=20),
    Column("postal_code", "ΤΚ", ValueType.DIGITS, ("Ταχυδρομικός κώδικας", "Ταχ. κώδικας", "ZIP"), max_length=20),
    Column("city", "Πόλη", aliases=("Περιοχή",), max_length=100),
    Column("country", "Χώρα"),
    Column("branch_number", "Εγκατάσταση", ValueType.INTEGER, ("Αριθμός εγκατάστασης",)),
    Column("phone", "Τηλέφωνο", ValueType.DIGITS, ("Τηλ.", "Τηλέφωνο 1", "Κινητό"), max_length=40),
    Column("email", "Email", aliases=("Ηλεκτρονικό ταχυδρομείο", "Mail"), max_length=254),
    Column("payment_terms_days", "Ημέρες πίστωσης", ValueType.INTEGER, ("Πίστωση (ημέρες)",)),
    Column("price_list_id", "Τιμοκατάλογος", max_length=100),
    Column("balance_cents", "Υπόλοιπο", ValueType.AMOUNT, ("Αρχικό υπόλοιπο", "Τρέχον υπόλοιπο", "Balance")),
    Column("notes", "Σημειώσεις", aliases=("Παρατηρήσεις", "Σχόλια"), max_length=1000),
    Column("is_archived", "Στο αρχείο", ValueType.BOOLEAN),
]


def orient_balance(balance_cents: int, kind: str) -> int:
    """Convert between the ledger's sign and a file's, in which a supplier's positive balance is owed to them."""
    return -balance_cents if kind == ContactKind.SUPPLIER else balance_cents


def export_contacts(company: Company) -> Iterator[list[CsvCell]]:
    keys = [column.key for column in CONTACT_COLUMNS]
    contacts = Contact.objects.filter(company=company).order_by("name", "id")
    for row in contacts.values(*keys, "price_list__name").iterator():
        row["balance_cents"] = convert_cents(orient_balance(row["balance_cents"], row["kind"]))
        row["kind"] = KIND_LABELS[ContactKind(row["kind"])][0]
        row["price_list_id"] = row["price_list__name"]
        yield [row[key] for key in keys]
