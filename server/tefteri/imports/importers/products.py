from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Sum

from tefteri.catalog.models import Product, ProductKind, ProductUnit
from tefteri.catalog.services.products import (
    build_product,
    find_product_errors,
    generate_product_codes,
    normalize_product,
)
from tefteri.companies.models import Company
from tefteri.companies.records import get_company_record
from tefteri.core.events import publish_event
from tefteri.core.tables.columns import normalize_label
from tefteri.core.tables.reader import ParsedRow, Table
from tefteri.imports.importers.plan import (
    ImportAction,
    ImportOptions,
    PlannedRecord,
    ProgressCallback,
    add_domain_errors,
    build_label_map,
    resolve_label,
    save_planned_records,
    update_record,
)
from tefteri.imports.importers.product_columns import KIND_LABELS, PRODUCT_COLUMNS, UNIT_LABELS
from tefteri.inventory.models import StockLevel, Warehouse
from tefteri.inventory.operations import post_opening_stock
from tefteri.tax.totals import add_vat, remove_vat
from tefteri.tax.vat import OUTSIDE_VAT_CATEGORY, VAT_CATEGORIES

KINDS_BY_LABEL = build_label_map(KIND_LABELS)
UNITS_BY_LABEL = build_label_map(UNIT_LABELS)
NON_NEGATIVE_KEYS = ("wholesale_price_cents", "retail_price_cents", "cost_cents", "low_stock_level")
UPDATE_FIELDS = [
    *(column.key for column in PRODUCT_COLUMNS if column.key not in ("vat_rate", "stock_quantity")),
    *("unit_name", "track_stock", "updated_at"),
]


class ProductIndex:
    """The company's products, by each value that can identify one in a row."""

    def __init__(self, company: Company) -> None:
        products = list(Product.objects.filter(company=company).defer("search_text").order_by("-created_at"))
        self.by_code = {product.code: product for product in products}
        self.by_barcode = {product.barcode: product for product in products if product.barcode}
        self.by_name = {product.name.casefold(): product for product in products}

    def find_product(self, values: dict[str, Any]) -> Product | None:
        """A row is identified by its code; without one, by its barcode; without either, by its name."""
        if "code" in values:
            return self.by_code.get(values["code"])
        if "barcode" in values and values["barcode"] in self.by_barcode:
            return self.by_barcode[values["barcode"]]
        same_name_product = self.by_name.get(values["name"].casefold())
        return None if same_name_product and same_name_product.barcode and "barcode" in values else same_name_product


def plan_products(company: Company, table: Table, options: ImportOptions) -> list[PlannedRecord[Product]]:
    """Match each valid row to an existing product or a new one. Errors are recorded in `table`."""
    for row in table.rows:
        _clean_row(company, table, row)
    _report_duplicate_rows(table)

    index = ProductIndex(company)
    stock_quantities = _load_posted_quantities(company, options)
    plan = []
    planned_ids = set()
    for row in table.rows:
        if row.errors or "name" not in row.values:
            continue
        product = index.find_product(row.values)
        if product is not None and product.id in planned_ids:
            table.add_error(row, "name", "duplicate_row")
            continue
        item = _plan_row(company, row, product, stock_quantities)
        planned_ids.add(item.record.id)
        add_domain_errors(table, row, find_product_errors(item.record))
        if index.by_barcode.get(item.record.barcode, item.record) != item.record:
            table.add_error(row, "barcode", "barcode_taken")
        if not row.errors:
            plan.append(item)
    _generate_missing_codes(company, [item.record for item in plan])
    return plan


def save_products(
    company: Company,
    plan: Sequence[PlannedRecord[Product]],
    options: ImportOptions,
    user_id: UUID,
    report_progress: ProgressCallback,
) -> None:
    save_planned_records(Product, plan, update_fields=UPDATE_FIELDS, report_progress=report_progress)
    if quantities := {item.record.id: Decimal(item.opening_value) for item in plan if item.opening_value}:
        warehouse = None
        if options.warehouse_id is not None:
            warehouse = get_company_record(
                Warehouse.objects.all(), company=company, record_id=UUID(options.warehouse_id)
            )
        post_opening_stock(company=company, warehouse=warehouse, quantities=quantities, created_by_id=user_id)
    publish_event(company_id=company.id, resource="products")


def describe_product(item: PlannedRecord[Product]) -> dict[str, Any]:
    product = item.record
    return {
        "name": product.name,
        "code": product.code,
        "amount_cents": product.retail_price_cents,
        "vat_category": product.vat_category,
        "quantity": item.opening_value,
    }


def _clean_row(company: Company, table: Table, row: ParsedRow) -> None:
    values = row.values
    resolve_label(table, row, "kind", KINDS_BY_LABEL)
    if "unit" in values:
        unit = UNITS_BY_LABEL.get(normalize_label(values["unit"]), ProductUnit.OTHER)
        values["unit"], values["unit_name"] = unit, values["unit"]
    if "vat_rate" in values:
        _resolve_vat_rate(table, row)
    if values.get("kind") == ProductKind.SERVICE and values.get("stock_quantity") == 0:
        del values["stock_quantity"]
    for key in NON_NEGATIVE_KEYS:
        if values.get(key, 0) < 0:
            table.add_error(row, key, "negative_number")
    if values.get("stock_quantity", 0) < 0 and not company.allow_negative_stock:
        table.add_error(row, "stock_quantity", "negative_stock")


def _resolve_vat_rate(table: Table, row: ParsedRow) -> None:
    """Set `vat_category` from `vat_rate`. The row's own category only decides between categories of one rate."""
    rate = row.values.pop("vat_rate")
    percent = rate * 100 if rate < 1 else rate
    categories = [code for code, category in VAT_CATEGORIES.items() if category.rate_percent == percent]
    if row.values.get("vat_category") in categories:
        return
    categories = [code for code in categories if code != OUTSIDE_VAT_CATEGORY]
    if len(categories) == 1:
        row.values["vat_category"] = categories[0]
    else:
        table.add_error(row, "vat_rate", "ambiguous_vat_rate" if categories else "unknown_vat_rate")


def _report_duplicate_rows(table: Table) -> None:
    seen_values = set()
    for row in table.rows:
        identifying_keys: list[str] = [key for key in ("code", "barcode") if key in row.values] or ["name"]
        for key in identifying_keys:
            value = row.values.get(key)
            if value is not None and (key, value) in seen_values:
                table.add_error(row, key, "duplicate_row")
            seen_values.add((key, value))


def _load_posted_quantities(company: Company, options: ImportOptions) -> dict[UUID, Decimal]:
    """Return the stock of each product that has movements: in the chosen warehouse or, with none chosen, anywhere."""
    levels = StockLevel.objects.filter(company=company)
    if options.warehouse_id is not None:
        levels = levels.filter(warehouse_id=options.warehouse_id)
    return dict(levels.values_list("product_id").annotate(Sum("quantity")))


def _plan_row(
    company: Company, row: ParsedRow, product: Product | None, stock_quantities: dict[UUID, Decimal]
) -> PlannedRecord[Product]:
    fields = dict(row.values)
    quantity = fields.pop("stock_quantity", None)
    if quantity is not None:
        fields["track_stock"] = True
    if product is None:
        product = build_product(company=company, fields=fields)
        normalize_product(product)
        return PlannedRecord(row, product, ImportAction.CREATE, quantity)

    fields |= _derive_other_price(product, fields)
    item = PlannedRecord(row, product, update_record(product, fields, normalize_product))
    if product.id in stock_quantities:
        item.is_opening_value_ignored = quantity not in (None, stock_quantities[product.id])
    elif quantity:
        item.action, item.opening_value = ImportAction.UPDATE, quantity
    return item


def _derive_other_price(product: Product, fields: dict[str, Any]) -> dict[str, int]:
    """Return the price that follows from the row's only price, unless the product's two prices are set apart."""
    vat_category = fields.get("vat_category", product.vat_category)
    given_keys = fields.keys() & {"retail_price_cents", "wholesale_price_cents"}
    if len(given_keys) != 1 or vat_category not in VAT_CATEGORIES:
        return {}
    (key,) = given_keys
    is_unchanged = (fields[key], vat_category) == (getattr(product, key), product.vat_category)
    if is_unchanged or remove_vat(product.retail_price_cents, product.vat_category) != product.wholesale_price_cents:
        return {}
    if key == "retail_price_cents":
        return {"wholesale_price_cents": remove_vat(fields[key], vat_category)}
    return {"retail_price_cents": add_vat(fields[key], vat_category)}


def _generate_missing_codes(company: Company, products: Sequence[Product]) -> None:
    file_codes = {product.code for product in products}
    free_codes = (code for code in generate_product_codes(company=company) if code not in file_codes)
    for product in products:
        product.code = product.code or next(free_codes)
