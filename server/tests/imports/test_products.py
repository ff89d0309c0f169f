from decimal import Decimal

import pytest
from django.db import connection

from tefteri.catalog.models import Product
from tefteri.inventory.models import StockMovement
from tefteri.inventory.selectors import annotate_stock_quantity
from tests.catalog.factories import ProductFactory
from tests.imports.factories import get_cell_errors, import_file, upload_file
from tests.inventory.factories import WarehouseFactory, create_stocked_product, get_stock_quantity

PRODUCTS_CSV = (
    "Κωδικός;Περιγραφή;Μ.Μ.;ΦΠΑ;Τιμή λιανικής;Απόθεμα\n0010;Φέτα ΠΟΠ;kg;13%;12,90;45,5\nY-1;Μεταφορά;ώρες;24;12,40;\n"
)


def import_products(company, content, **options):
    return import_file(company, "products", content, **options)


def get_products(*fields, **filters):
    return list(annotate_stock_quantity(Product.objects.filter(**filters)).order_by("code").values_list(*fields))


def test_rows_become_products(company):
    import_products(company, PRODUCTS_CSV)

    assert get_products("code", "unit", "unit_name", "vat_category", "retail_price_cents", "wholesale_price_cents") == [
        ("0010", 2, "", 2, 1290, 1142),
        ("Y-1", 7, "ώρες", 1, 1240, 1000),
    ]


def test_only_a_row_with_stock_tracks_it(company):
    import_products(company, PRODUCTS_CSV)

    assert get_products("track_stock", "stock_quantity") == [(True, Decimal("45.5")), (False, 0)]


def test_second_import_changes_nothing(company):
    import_products(company, PRODUCTS_CSV)

    job = import_products(company, PRODUCTS_CSV)

    assert (job.created_count, job.updated_count, job.unchanged_count, StockMovement.objects.count()) == (0, 0, 2, 1)


def test_rows_with_no_code_get_one_and_are_matched_by_name(company):
    for _ in range(2):
        import_products(company, "Κωδικός;Όνομα\n;Μέλι\n00001;Φέτα\n")

    assert get_products("code", "name") == [("00001", "Φέτα"), ("00002", "Μέλι")]


def test_row_with_no_code_is_matched_by_barcode(company):
    ProductFactory(company=company, code="A-1", barcode="9520000000011")

    import_products(company, "Barcode;Όνομα\n9520000000011;Μέλι\n")

    assert get_products("code", "name") == [("A-1", "Μέλι")]


def test_price_change_advances_the_update_time(company):
    product = ProductFactory(company=company, code="A-1")

    import_products(company, "Κωδικός;Όνομα;Τιμή με ΦΠΑ\nA-1;Καφές φίλτρου;13,50\n")

    assert get_products("retail_price_cents", updated_at__gt=product.updated_at) == [(1350,)]


@pytest.mark.parametrize(
    ("prices", "header", "expected"),
    [
        ((0, 0), "Τιμή με ΦΠΑ", (2000, 2480)),
        ((1000, 1240), "Τιμή με ΦΠΑ", (2000, 2480)),
        ((1000, 1240), "Τιμή χωρίς ΦΠΑ", (2480, 3075)),
        ((800, 1240), "Τιμή με ΦΠΑ", (800, 2480)),
    ],
)
def test_new_price_changes_the_other_price_unless_they_are_set_apart(company, prices, header, expected):
    ProductFactory(company=company, code="A-1", wholesale_price_cents=prices[0], retail_price_cents=prices[1])

    import_products(company, f"Κωδικός;Όνομα;{header}\nA-1;Καφές φίλτρου;24,80\n")

    assert get_products("wholesale_price_cents", "retail_price_cents") == [expected]


def test_stock_of_a_product_with_movements_is_ignored(company):
    product = create_stocked_product(company, "3", WarehouseFactory(company=company), code="0010")

    import_products(company, PRODUCTS_CSV)

    assert get_stock_quantity(product) == 3


def test_stock_is_added_to_a_chosen_warehouse_with_no_movements(company):
    product = create_stocked_product(company, "3", code="0010")
    warehouse = WarehouseFactory(company=company)

    import_products(company, PRODUCTS_CSV, warehouse_id=str(warehouse.id))

    assert get_stock_quantity(product, warehouse) == Decimal("45.5")


@pytest.mark.parametrize(
    ("rate", "category", "expected"), [("0,13", "", 2), ("0", "", 7), ("4", "6", 6), ("6", "1", 3)]
)
def test_vat_rate_gives_the_category(company, rate, category, expected):
    import_products(company, f"Όνομα;ΦΠΑ;Κατηγορία ΦΠΑ myDATA\nΜέλι;{rate};{category}\n")

    assert get_products("vat_category") == [(expected,)]


def test_price_header_that_does_not_mention_vat_is_left_to_the_user(company):
    assert upload_file(company, "products", "Όνομα;Τιμή\nΜέλι;8,50\n")["table"]["mapping"] == {"name": 0}


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("ΦΠΑ", "23", (2, "vat_rate", "unknown_vat_rate")),
        ("ΦΠΑ", "4", (2, "vat_rate", "ambiguous_vat_rate")),
        ("Κατηγορία ΦΠΑ myDATA", "24", (2, "vat_category", "invalid_choice")),
        ("Κόστος", "-1", (2, "cost_cents", "negative_number")),
        ("Απόθεμα", "-1", (2, "stock_quantity", "negative_stock")),
        ("Barcode", "9520000000011", (2, "barcode", "barcode_taken")),
        ("Κατηγορία", "Τρόφιμα\nA-2;Φέτα;", (3, "code", "duplicate_row")),
    ],
)
def test_invalid_row_is_reported(company, header, value, expected):
    ProductFactory(company=company, barcode="9520000000011")

    preview = upload_file(company, "products", f"Κωδικός;Όνομα;{header}\nA-2;Μέλι;{value}\n")

    assert get_cell_errors(preview) == [expected]


def test_export_imports_into_another_company_unchanged(api_client, company, other_company):
    import_products(company, PRODUCTS_CSV)
    create_stocked_product(company, "1000", barcode="9520000000011", vat_category=6, low_stock_level="1.25")
    ProductFactory(company=company, kind="service", vat_category=7, exemption_code=7, is_archived=True)

    import_products(other_company, api_client.get("/api/v1/products/export").getvalue())

    fields = [
        field.name for field in Product._meta.fields if field.name not in ("id", "company", "created_at", "updated_at")
    ]
    assert get_products(*fields, "stock_quantity", company=other_company) == get_products(
        *fields, "stock_quantity", company=company
    )


@pytest.mark.parametrize("row_count", [2, 200])
def test_query_count_does_not_grow_with_rows(company, row_count, django_assert_max_num_queries):
    content = "Κωδικός;Όνομα;Απόθεμα\n" + "".join(f"C{index};Είδος {index};5\n" for index in range(row_count))

    with django_assert_max_num_queries(30):
        import_products(company, content)


def import_stocked_products(company, numbers):
    import_products(company, "Όνομα;Απόθεμα\n" + "".join(f"Είδος {number};1\n" for number in numbers))
    connection.check_constraints()


def count_scanned_products():
    with connection.cursor() as cursor:
        cursor.execute("SELECT seq_tup_read FROM pg_stat_xact_user_tables WHERE relname = 'catalog_product'")
        return cursor.fetchone()[0]


def test_large_import_into_a_small_table_does_not_scan_it_for_each_row(company):
    ProductFactory.create_batch(10, company=company)
    connection.cursor().execute("ANALYZE catalog_product")
    import_stocked_products(company, range(10))
    initial_count = count_scanned_products()

    import_stocked_products(company, range(10, 510))

    assert count_scanned_products() - initial_count < 10_000
