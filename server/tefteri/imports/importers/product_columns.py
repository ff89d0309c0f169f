"""The columns of a product file. The export, the template and the import share them."""

from collections.abc import Iterator

from tefteri.catalog.models import Product, ProductKind, ProductUnit
from tefteri.companies.models import Company
from tefteri.core.csv_export import CsvCell, convert_cents
from tefteri.core.tables.columns import Column, ValueType
from tefteri.inventory.selectors import annotate_stock_quantity
from tefteri.tax.vat import VAT_CATEGORIES

# The first label of each value is the one that the export writes.
KIND_LABELS = {
    ProductKind.GOODS: ["Προϊόν", "Εμπόρευμα", "Αγαθό", "Είδος", "goods"],
    ProductKind.SERVICE: ["Υπηρεσία", "service"],
}
UNIT_LABELS = {
    ProductUnit.PIECE: ["Τεμάχια", "Τεμάχιο", "τεμ", "τμχ", "tem", "pcs", "1"],
    ProductUnit.KILOGRAM: ["Κιλά", "Κιλό", "κιλ", "kg", "kgr", "κγ", "2"],
    ProductUnit.LITRE: ["Λίτρα", "Λίτρο", "λιτ", "lt", "l", "3"],
    ProductUnit.METRE: ["Μέτρα", "Μέτρο", "m", "4"],
    ProductUnit.SQUARE_METRE: ["Τετραγωνικά μέτρα", "τμ", "m2", "m²", "5"],
    ProductUnit.CUBIC_METRE: ["Κυβικά μέτρα", "κμ", "m3", "m³", "6"],
}

# A header such as "Τιμή" does not say whether it includes VAT, so the user maps it.
PRODUCT_COLUMNS = [
    Column("code", "Κωδικός", ValueType.CODE, ("Κωδικός είδους", "Κωδικός προϊόντος", "Κωδ.", "SKU"), max_length=50),
    Column(
        "name",
        "Όνομα",
        aliases=("Περιγραφή", "Περιγραφή είδους", "Ονομασία", "Προϊόν", "Είδος", "Description"),
        is_required=True,
    ),
    Column(
        "wholesale_price_cents",
        "Τιμή χωρίς ΦΠΑ",
        ValueType.AMOUNT,
        ("Τιμή χονδρικής", "Χονδρική", "Χονδρική τιμή", "Καθαρή τιμή", "Τιμή προ ΦΠΑ", "Wholesale price"),
    ),
    Column(
        "retail_price_cents",
        "Τιμή με ΦΠΑ",
        ValueType.AMOUNT,
        ("Τιμή λιανικής", "Λιανική", "Λιανική τιμή", "Τελική τιμή", "Retail price"),
    ),
    Column("vat_rate", "ΦΠΑ %", ValueType.PERCENT, ("Συντελεστής ΦΠΑ", "Ποσοστό ΦΠΑ", "VAT")),
    Column("stock_quantity", "Απόθεμα", ValueType.QUANTITY, ("Αρχικό απόθεμα", "Υπόλοιπο", "Ποσότητα", "Stock")),
    Column("unit", "Μονάδα", aliases=("Μονάδα μέτρησης", "Μ.Μ."), max_length=30),
    Column("barcode", "Barcode", ValueType.DIGITS, ("EAN", "Γραμμωτός κώδικας"), max_length=50),
    Column("category", "Κατηγορία", aliases=("Ομάδα", "Κατηγορία είδους"), max_length=60),
    Column("cost_cents", "Κόστος", ValueType.AMOUNT, ("Τιμή κόστους", "Τιμή αγοράς", "Κόστος χωρίς ΦΠΑ", "Cost")),
    Column("low_stock_level", "Ελάχιστο απόθεμα", ValueType.QUANTITY, ("Όριο ασφαλείας", "Απόθεμα ασφαλείας")),
    Column("kind", "Τύπος", aliases=("Τύπος είδους", "Type")),
    Column("vat_category", "Κατηγορία ΦΠΑ myDATA", ValueType.INTEGER),
    Column("exemption_code", "Αιτία απαλλαγής myDATA", ValueType.INTEGER, ("Αιτία απαλλαγής",)),
    Column("income_category", "Κατηγορία εσόδου myDATA", max_length=20),
    Column("e3_code", "Κωδικός Ε3", max_length=20),
    Column("is_archived", "Στο αρχείο", ValueType.BOOLEAN),
]


def export_products(company: Company) -> Iterator[list[CsvCell]]:
    keys = [column.key for column in PRODUCT_COLUMNS]
    products = annotate_stock_quantity(Product.objects.filter(company=company)).order_by("name", "id")
    for row in products.values(*(key for key in keys if key != "vat_rate"), "unit_name", "track_stock").iterator():
        for key in ("wholesale_price_cents", "retail_price_cents", "cost_cents"):
            row[key] = convert_cents(row[key])
        row["stock_quantity"] = row["stock_quantity"].normalize() if row["track_stock"] else None
        row["low_stock_level"] = row["low_stock_level"] and row["low_stock_level"].normalize()
        row["vat_rate"] = VAT_CATEGORIES[row["vat_category"]].rate_percent
        row["unit"] = row["unit_name"] or UNIT_LABELS[ProductUnit(row["unit"])][0]
        row["kind"] = KIND_LABELS[ProductKind(row["kind"])][0]
        yield [row[key] for key in keys]
