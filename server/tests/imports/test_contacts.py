import pytest

from tefteri.contacts.models import Contact
from tefteri.ledger.models import LedgerEntry
from tests.catalog.factories import PriceListFactory
from tests.contacts.factories import ContactFactory
from tests.imports.factories import build_xlsx, get_cell_errors, import_file, upload_file

CONTACTS_CSV = (
    "Επωνυμία;Α.Φ.Μ.;Διεύθυνση;Τ.Κ.;Πόλη;Τηλέφωνο;Υπόλοιπο\n"
    "Παπαδόπουλος Α.Ε.;EL 700000011;Λεωφ. Κηφισίας 210Α;152 31;Χαλάνδρι;2100000001;1.240,50\n"
    "Νικολάου Μαρία;;25ης Μαρτίου;;;6900000002;\n"
)


def import_contacts(company, content, **options):
    return import_file(company, "contacts", content, **options)


def get_contacts(*fields):
    return list(Contact.objects.order_by("name", "phone").values_list(*fields))


def test_rows_become_contacts_with_opening_balances(company):
    import_contacts(company, CONTACTS_CSV)

    assert get_contacts("name", "tax_id", "street", "street_number", "postal_code", "balance_cents") == [
        ("Νικολάου Μαρία", "", "25ης Μαρτίου", "", "", 0),
        ("Παπαδόπουλος Α.Ε.", "700000011", "Λεωφ. Κηφισίας", "210Α", "15231", 124050),
    ]


def test_second_import_changes_nothing(company):
    import_contacts(company, CONTACTS_CSV)

    job = import_contacts(company, CONTACTS_CSV)

    assert (job.created_count, job.updated_count, job.unchanged_count, LedgerEntry.objects.count()) == (0, 0, 2, 1)


def test_balance_of_a_contact_with_entries_is_ignored(company):
    import_contacts(company, CONTACTS_CSV)
    changed_csv = CONTACTS_CSV.replace("1.240,50", "99,00")

    preview = upload_file(company, "contacts", changed_csv)
    import_contacts(company, changed_csv)

    assert (preview["ignored_opening_value_count"], get_contacts("balance_cents")) == (1, [(0,), (124050,)])


def test_tax_id_in_a_numeric_cell_keeps_its_leading_zeros(company):
    import_contacts(company, build_xlsx(["Επωνυμία", "ΑΦΜ"], ["Καφέ Ακρόπολη", 12]))

    assert get_contacts("tax_id") == [("000000012",)]


def test_vat_prefix_gives_the_country(company):
    import_contacts(company, "Επωνυμία;ΑΦΜ\nFeinkost Olymp;DE999999995\n")

    assert get_contacts("country", "tax_id") == [("DE", "999999995")]


def test_positive_balance_of_a_supplier_is_owed_to_them(company):
    import_contacts(company, "Επωνυμία;Υπόλοιπο\nΔέλτα Τρόφιμα;540,00\n", contact_kind="supplier")

    assert get_contacts("kind", "balance_cents") == [("supplier", -54000)]


def test_customer_in_a_supplier_file_becomes_both(company):
    ContactFactory(company=company, kind="customer")

    import_contacts(company, "Επωνυμία;ΑΦΜ\nΠαπαδόπουλος Α.Ε.;700000011\n", contact_kind="supplier")

    assert get_contacts("kind") == [("both",)]


def test_blank_cell_keeps_the_existing_value(company):
    ContactFactory(company=company, city="Αθήνα")

    import_contacts(company, "Επωνυμία;ΑΦΜ;Πόλη;Τηλέφωνο\nΝέα Επωνυμία;700000011;;2100000001\n")

    assert get_contacts("name", "city", "phone") == [("Νέα Επωνυμία", "Αθήνα", "2100000001")]


def test_namesake_with_another_tax_id_is_a_new_contact(company):
    ContactFactory(company=company, name="Νικολάου Μαρία", tax_id="700000011")

    job = import_contacts(company, "Επωνυμία;ΑΦΜ\nΝικολάου Μαρία;000000012\n")

    assert (job.created_count, job.updated_count) == (1, 0)


def test_namesakes_with_no_tax_id_are_matched_by_phone(company):
    import_contacts(company, "Επωνυμία;Τηλέφωνο\nΜαρία;1\nΜαρία;2\n")

    import_contacts(company, "Επωνυμία;Τηλέφωνο;Πόλη\nΜαρία;2;Βόλος\nΜαρία;1;Χανιά\n")

    assert get_contacts("phone", "city") == [("1", "Χανιά"), ("2", "Βόλος")]


def test_contact_of_another_company_is_not_matched(company, other_company):
    ContactFactory(company=other_company)

    assert import_contacts(company, "Επωνυμία;ΑΦΜ\nΠαπαδόπουλος Α.Ε.;700000011\n").created_count == 1


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("ΑΦΜ", "000000000", (2, "tax_id", "invalid_tax_id")),
        ("Email", "maria@", (2, "email", "invalid_email")),
        ("ΤΚ", "1056", (2, "postal_code", "invalid_postal_code")),
        ("Χώρα", "Ατλαντίδα", (2, "country", "unknown_value")),
        ("Τιμοκατάλογος", "Άγνωστος", (2, "price_list_id", "unknown_value")),
        ("Ημέρες πίστωσης", "-1", (2, "payment_terms_days", "out_of_range")),
        ("ΑΦΜ", "700000011\nΆλλος;700000011", (3, "tax_id", "duplicate_row")),
    ],
)
def test_invalid_row_is_reported(company, header, value, expected):
    preview = upload_file(company, "contacts", f"Επωνυμία;{header}\nΜαρία;{value}\n")

    assert get_cell_errors(preview) == [expected]


def test_export_imports_into_another_company_unchanged(api_client, company, other_company):
    import_contacts(company, CONTACTS_CSV, contact_kind="supplier")
    price_list = PriceListFactory(company=company, name="Εστίαση")
    PriceListFactory(company=other_company, name="Εστίαση")
    ContactFactory(company=company, name="=1+1", tax_id="000000012", phone="+30 210", price_list=price_list)

    import_contacts(other_company, api_client.get("/api/v1/contacts/export").getvalue())

    fields = ["name", "kind", "tax_id", "phone", "street", "street_number", "balance_cents", "price_list__name"]
    copies, originals = (
        Contact.objects.filter(company=owner).values_list(*fields) for owner in (other_company, company)
    )
    assert set(copies) == set(originals)
