from importlib import import_module

from django.db import connection

from tefteri.assistant.models import RecordName
from tefteri.assistant.tasks import index_record_names
from tefteri.catalog.models import Product
from tefteri.contacts.models import Contact
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory


def test_renamed_contact_is_found_by_its_new_name(parse_text):
    parse_text("υπόλοιπο Νικολάου")

    Contact.objects.filter(name="Νικολάου Μαρία").update(name="Αντωνίου Μαρία")

    assert parse_text("υπόλοιπο Αντωνίου").contact.name == "Αντωνίου Μαρία"


def test_changed_code_is_not_found(parse_text):
    parse_text("απόθεμα A-100")

    Product.objects.filter(code="A-100").update(code="A-200")

    assert parse_text("απόθεμα A-100").is_record_missing


def test_deleted_product_is_not_found(parse_text):
    parse_text("απόθεμα φέτας")

    Product.objects.filter(name="Φέτα ΠΟΠ").delete()

    assert parse_text("απόθεμα φέτας").is_record_missing


def test_name_of_other_company_is_not_found(parse_text, other_company):
    ContactFactory(company=other_company, name="Αντωνίου Κυριακή")
    index_record_names()

    assert parse_text("υπόλοιπο Αντωνίου").is_record_missing


def test_price_change_keeps_keys(company):
    ProductFactory(company=company, name="Φέτα ΠΟΠ")
    index_record_names()

    Product.objects.update(retail_price_cents=100)

    assert RecordName.objects.get().name_keys == ["feta", "pop"]


def test_migration_copies_existing_names(company):
    operations = import_module("tefteri.assistant.migrations.0003_copy_record_names").Migration.operations
    with connection.cursor() as cursor:
        for operation in operations:
            cursor.execute(operation.reverse_sql)
        ContactFactory(company=company, name="Δέλτα", kind="supplier", tax_id="700000023")
        ProductFactory(company=company, name="Φέτα", code="B-220")

        for operation in operations:
            cursor.execute(operation.sql)

    assert list(RecordName.objects.order_by("kind").values_list("kind", "name", "code")) == [
        ("product", "Φέτα", "B-220"),
        ("supplier", "Δέλτα", "700000023"),
    ]
