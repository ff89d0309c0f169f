"""The demo grocery's warehouses, products, price lists and contacts. Later seeds find them by code or name."""

from decimal import Decimal
from uuid import UUID, uuid4

from stdnum import ean
from stdnum.gr import vat

from tefteri.catalog.models import PriceList, ProductKind, ProductUnit
from tefteri.catalog.services.price_lists import create_price_list
from tefteri.catalog.services.products import create_product
from tefteri.companies.models import Company
from tefteri.contacts.models import ContactKind
from tefteri.contacts.services import create_contact
from tefteri.inventory.operations import (
    OperationLine,
    StockOperation,
    StockOperationKind,
    post_opening_stock,
    post_stock_operation,
)
from tefteri.inventory.services import get_default_warehouse
from tefteri.inventory.warehouses import create_warehouse, update_warehouse
from tefteri.ledger.services import set_contact_balances
from tefteri.tax.totals import remove_vat
from tefteri_dev.seed.company import Demo

PIECE, KILOGRAM = ProductUnit.PIECE, ProductUnit.KILOGRAM
VAT_24, VAT_13 = 1, 2
COST_PERCENT = 68
# GS1 reserves the prefix 952 for demonstrations.
BARCODE_PREFIX = "952"

# fmt: off
# code, name, category, unit, VAT category, retail price in cents, opening stock, low-stock level
GOODS = [
    ("A-100", "Ελαιόλαδο 5L", "Τρόφιμα", PIECE, VAT_13, 4450, "300", "20"),
    ("A-101", "Ελαιόλαδο 1L", "Τρόφιμα", PIECE, VAT_13, 980, "600", "40"),
    ("00230", "Ελιές Καλαμών", "Τρόφιμα", KILOGRAM, VAT_13, 760, "320", "15"),
    ("A-120", "Φακές Εγκλουβής 500g", "Τρόφιμα", PIECE, VAT_13, 640, "240", "12"),
    ("A-121", "Φασόλια γίγαντες Πρεσπών 500g", "Τρόφιμα", PIECE, VAT_13, 560, "260", "12"),
    ("A-130", "Χυλοπίτες χωριάτικες 500g", "Τρόφιμα", PIECE, VAT_13, 310, "340", "20"),
    ("A-140", "Μέλι θυμαρίσιο 450g", "Τρόφιμα", PIECE, VAT_13, 850, "280", "20"),
    ("A-150", "Κρόκος Κοζάνης 1g", "Τρόφιμα", PIECE, VAT_13, 690, "4", "10"),
    ("A-151", "Μαστίχα Χίου 10g", "Τρόφιμα", PIECE, VAT_13, 420, "6", "10"),
    ("A-152", "Αυγοτάραχο Μεσολογγίου", "Τρόφιμα", PIECE, VAT_24, 3400, "0", "3"),
    ("B-220", "Φέτα ΠΟΠ", "Γαλακτοκομικά", KILOGRAM, VAT_13, 1290, "480", "25"),
    ("00220", "Γραβιέρα Νάξου", "Γαλακτοκομικά", KILOGRAM, VAT_13, 1790, "210", "10"),
    ("B-230", "Γιαούρτι στραγγιστό", "Γαλακτοκομικά", PIECE, VAT_13, 230, "520", "30"),
    ("B-240", "Γάλα φρέσκο 1L", "Γαλακτοκομικά", PIECE, VAT_13, 175, "640", "40"),
    ("F-310", "Ψωμί χωριάτικο", "Φούρνος", PIECE, VAT_13, 140, None, None),
    ("F-320", "Κουλούρι", "Φούρνος", PIECE, VAT_13, 80, None, None),
    ("F-330", "Παξιμάδια Κρήτης", "Φούρνος", PIECE, VAT_13, 320, "360", "20"),
    ("3050", "Καφές φίλτρου", "Καφές", PIECE, VAT_24, 1240, "500", "25"),
    ("3051", "Καφές ελληνικός 200g", "Καφές", PIECE, VAT_13, 390, "420", "25"),
    ("3060", "Τσάι του βουνού", "Καφές", PIECE, VAT_13, 280, "220", "15"),
    ("P-410", "Νερό 1,5L", "Ποτά", PIECE, VAT_13, 60, "1800", "120"),
    ("P-420", "Ρετσίνα 500ml", "Ποτά", PIECE, VAT_24, 290, "480", "36"),
    ("P-421", "Αγιωργίτικο Νεμέας 750ml", "Ποτά", PIECE, VAT_24, 1150, "300", "24"),
    ("P-430", "Τσίπουρο 700ml", "Ποτά", PIECE, VAT_24, 1480, "240", "12"),
    ("S-510", "Σαπούνι ελαιολάδου", "Σπίτι", PIECE, VAT_24, 190, "260", "20"),
    ("S-520", "Πάνινη τσάντα", "Σπίτι", PIECE, VAT_24, 250, "200", "20"),
]

# name, kind, street, number, postal code, city, payment terms in days, opening balance in cents
BUSINESSES = [
    ("Παπαδόπουλος Α.Ε.", ContactKind.CUSTOMER, "Κηφισίας", "210", "15231", "Χαλάνδρι", 30, 86000),
    ("Καφέ Ακρόπολη", ContactKind.CUSTOMER, "Αδριανού", "12", "10555", "Αθήνα", 30, 0),
    ("Ταβέρνα Το Λιμάνι", ContactKind.CUSTOMER, "Ακτή Μιαούλη", "40", "18536", "Πειραιάς", 15, 21450),
    ("Ξενοδοχειακές Επιχειρήσεις Σαρωνικού Α.Ε.", ContactKind.CUSTOMER, "Ποσειδώνος", "88", "16675", "Γλυφάδα", 60, 0),
    ("Νικολάου Μαρία", ContactKind.CUSTOMER, "Σόλωνος", "45", "10672", "Αθήνα", 0, 0),
    ("Μεζεδοπωλείο Η Αυλή", ContactKind.CUSTOMER, "Ασκληπιού", "7", "10679", "Αθήνα", 15, 0),
    ("Φούρνος Αφοί Γεωργίου", ContactKind.BOTH, "Πατησίων", "132", "11257", "Αθήνα", 30, 0),
    ("Δέλτα Τρόφιμα Ο.Ε.", ContactKind.SUPPLIER, "Πειραιώς", "254", "17778", "Ταύρος", 45, -54000),
    ("Ελαιουργία Μεσσηνίας Ι.Κ.Ε.", ContactKind.SUPPLIER, "Ναυαρίνου", "19", "24100", "Καλαμάτα", 60, 0),
    ("Τυροκομείο Ηπείρου", ContactKind.SUPPLIER, "Δωδώνης", "63", "45221", "Ιωάννινα", 30, 0),
]
# fmt: on

CATERING_PRICES = {"A-100": 3550, "B-220": 1020, "P-410": 42, "P-420": 205, "00230": 590}
CATERING_CUSTOMERS = {"Ταβέρνα Το Λιμάνι", "Μεζεδοπωλείο Η Αυλή", "Ξενοδοχειακές Επιχειρήσεις Σαρωνικού Α.Ε."}
DEPOT_QUANTITIES = {"A-100": "60", "A-101": "120", "P-410": "600", "P-420": "96"}


def seed_catalog(demo: Demo) -> None:
    product_ids = _seed_goods(demo)
    _seed_services(demo.company)
    _seed_warehouses(demo, product_ids)
    price_list = create_price_list(
        company=demo.company,
        price_list_id=uuid4(),
        name="Εστίαση και ξενοδοχεία",
        prices={product_ids[code]: price_cents for code, price_cents in CATERING_PRICES.items()},
    )
    _seed_contacts(demo.company, price_list)


def _seed_goods(demo: Demo) -> dict[str, UUID]:
    product_ids = {}
    quantities = {}
    for index, (code, name, category, unit, vat_category, price_cents, stock, low_stock_level) in enumerate(GOODS):
        barcode_digits = f"{BARCODE_PREFIX}{index + 1:09}"
        fields = {
            "code": code,
            "name": name,
            "category": category,
            "unit": unit,
            "vat_category": vat_category,
            "retail_price_cents": price_cents,
            "cost_cents": remove_vat(price_cents, vat_category) * COST_PERCENT // 100,
            "barcode": barcode_digits + ean.calc_check_digit(barcode_digits) if unit == PIECE and stock else "",
            "track_stock": stock is not None,
            "low_stock_level": low_stock_level and Decimal(low_stock_level),
        }
        product_ids[code] = create_product(company=demo.company, product_id=uuid4(), fields=fields).id
        quantities[product_ids[code]] = Decimal(stock or 0)
    post_opening_stock(company=demo.company, warehouse=None, quantities=quantities, created_by_id=demo.admin.user_id)
    return product_ids


def _seed_services(company: Company) -> None:
    services: list[dict[str, object]] = [
        {"code": "Y-900", "name": "Παράδοση κατ' οίκον", "retail_price_cents": 300},
        {
            "code": "Y-910",
            "name": "Γευσιγνωσία για ομάδες",
            "wholesale_price_cents": 4000,
            "unit": ProductUnit.OTHER,
            "unit_name": "ώρες",
        },
    ]
    shared_fields = {"kind": ProductKind.SERVICE, "category": "Υπηρεσίες"}
    for fields in services:
        create_product(company=company, product_id=uuid4(), fields={**fields, **shared_fields})


def _seed_warehouses(demo: Demo, product_ids: dict[str, UUID]) -> None:
    company = demo.company
    shop = get_default_warehouse(company=company)
    shop_address = {name: getattr(company, name) for name in ("street", "street_number", "postal_code", "city")}
    update_warehouse(warehouse=shop, fields={"name": "Κατάστημα", **shop_address})
    depot_address = {"street": "Πέτρου Ράλλη", "street_number": "97", "postal_code": "18233", "city": "Ρέντης"}
    depot = create_warehouse(
        company=company, warehouse_id=uuid4(), fields={"name": "Κεντρική αποθήκη", **depot_address}
    )
    lines = [OperationLine(product_ids[code], Decimal(quantity)) for code, quantity in DEPOT_QUANTITIES.items()]
    receipt = StockOperation(uuid4(), StockOperationKind.RECEIPT, depot, lines, note="Παραλαβή παλέτας")
    post_stock_operation(company=company, operation=receipt, created_by_id=demo.admin.user_id)


def _seed_contacts(company: Company, price_list: PriceList) -> None:
    balances = {}
    for index, (name, kind, street, number, postal_code, city, terms_days, balance_cents) in enumerate(BUSINESSES):
        tax_id_digits = str(70_000_010 + index)
        fields = {
            "name": name,
            "kind": kind,
            "tax_id": tax_id_digits + vat.calc_check_digit(tax_id_digits),
            "tax_office": "ΚΕΦΟΔΕ Αττικής" if postal_code.startswith("1") else "",
            "street": street,
            "street_number": number,
            "postal_code": postal_code,
            "city": city,
            "phone": f"210 00000{index + 10}",
            "email": f"contact{index + 1}@example.test",
            "payment_terms_days": terms_days,
            "price_list": price_list if name in CATERING_CUSTOMERS else None,
        }
        balances[create_contact(company=company, contact_id=uuid4(), fields=fields).id] = balance_cents
    foreign_customer = {
        "name": "Feinkost Olymp GmbH",
        "country": "DE",
        "tax_id": "DE999999995",
        "street": "Lindwurmstraße",
        "street_number": "21",
        "postal_code": "80337",
        "city": "München",
        "payment_terms_days": 30,
    }
    create_contact(company=company, contact_id=uuid4(), fields=foreign_customer)
    set_contact_balances(company=company, balances=balances)
