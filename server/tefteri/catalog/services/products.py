from collections.abc import Iterator, Mapping
from itertools import count
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import BigIntegerField, Max
from django.db.models.functions import Cast

from tefteri.catalog.models import Product, ProductKind, ProductUnit
from tefteri.companies.models import Company, VatRegime
from tefteri.core.deletion import delete_unused_record
from tefteri.core.errors import DomainError, raise_errors
from tefteri.core.events import publish_event
from tefteri.core.limits import MAX_AMOUNT_CENTS
from tefteri.core.locks import acquire_advisory_lock
from tefteri.tax.classifications import CATEGORY_LABELS, E3_LABELS
from tefteri.tax.totals import add_vat, remove_vat
from tefteri.tax.vat import (
    EXEMPT_VAT_CATEGORY,
    OUTSIDE_VAT_CATEGORY,
    SMALL_BUSINESS_EXEMPTION_CODE,
    VAT_CATEGORIES,
    VAT_EXEMPTION_REASONS,
)

# A generated code has the width of the item number on a scale label.
GENERATED_CODE_WIDTH = 5


@transaction.atomic
def create_product(*, company: Company, product_id: UUID, fields: Mapping[str, Any]) -> Product:
    lock_catalog(company=company)
    product = build_product(company=company, fields={**fields, "id": product_id})
    product.code = product.code or next(generate_product_codes(company=company))
    _save_product(product)
    return product


@transaction.atomic
def update_product(*, company: Company, product_id: UUID, fields: Mapping[str, Any]) -> Product:
    lock_catalog(company=company)
    product = Product.objects.select_for_update(no_key=True).get(company=company, id=product_id)
    for name, value in fields.items():
        setattr(product, name, value)
    product.code = product.code or next(generate_product_codes(company=company))
    _save_product(product)
    return product


@transaction.atomic
def delete_product(*, product: Product) -> None:
    publish_event(company_id=product.company_id, resource="products", resource_id=product.id)
    delete_unused_record(product)


def lock_catalog(*, company: Company) -> None:
    """Serialize the company's catalogue writes until commit, so that uniqueness checks and generated codes hold."""
    acquire_advisory_lock(f"catalog:{company.id}")


def generate_product_codes(*, company: Company) -> Iterator[str]:
    """Yield the numeric codes that follow the company's highest numeric code."""
    numeric_products = Product.objects.filter(company=company, code__regex=r"^[0-9]{1,7}$")
    highest = numeric_products.aggregate(highest=Max(Cast("code", BigIntegerField()), default=0))["highest"]
    for number in count(highest + 1):
        yield f"{number:0{GENERATED_CODE_WIDTH}}"


def build_product(*, company: Company, fields: Mapping[str, Any]) -> Product:
    """Return an unsaved product. A missing price follows from the other, and a missing VAT from the VAT regime."""
    product = Product(company_id=company.id, **fields)
    if "vat_category" not in fields and company.vat_regime == VatRegime.EXEMPT:
        product.vat_category = EXEMPT_VAT_CATEGORY
        product.exemption_code = SMALL_BUSINESS_EXEMPTION_CODE
    if product.vat_category in VAT_CATEGORIES:
        if "retail_price_cents" not in fields:
            product.retail_price_cents = add_vat(product.wholesale_price_cents, product.vat_category)
        elif "wholesale_price_cents" not in fields:
            product.wholesale_price_cents = remove_vat(product.retail_price_cents, product.vat_category)
    return product


def normalize_product(product: Product) -> None:
    """Clear the fields that do not apply to the product's unit or VAT category."""
    if product.unit != ProductUnit.OTHER:
        product.unit_name = ""
    if product.vat_category not in (EXEMPT_VAT_CATEGORY, OUTSIDE_VAT_CATEGORY):
        product.exemption_code = None


def find_product_errors(product: Product) -> list[DomainError]:
    """Return the rules that the normalized `product` breaks, other than uniqueness."""
    code_tables: dict[str, Mapping[Any, Any]] = {
        "vat_category": VAT_CATEGORIES,
        "exemption_code": VAT_EXEMPTION_REASONS,
        "income_category": CATEGORY_LABELS,
        "e3_code": E3_LABELS,
    }
    errors = [
        DomainError(code="invalid_choice", message=f"{field} {value!r} is not an official code.", field=field)
        for field, code_table in code_tables.items()
        if (value := getattr(product, field)) not in (None, "") and value not in code_table
    ]
    if product.retail_price_cents > MAX_AMOUNT_CENTS:
        message = f"retail_price_cents {product.retail_price_cents} exceeds {MAX_AMOUNT_CENTS}."
        errors.append(DomainError(code="max_value", message=message, field="retail_price_cents"))
    if product.unit == ProductUnit.OTHER and not product.unit_name:
        errors.append(DomainError(code="required", message="unit 7 requires unit_name.", field="unit_name"))
    if product.kind == ProductKind.SERVICE and product.track_stock:
        errors.append(DomainError(code="service_has_stock", message="A service cannot track stock.", field="kind"))
    return errors


def _find_uniqueness_errors(product: Product) -> list[DomainError]:
    other_products = Product.objects.filter(company_id=product.company_id).exclude(id=product.id)
    errors = []
    if other := other_products.filter(code=product.code).first():
        message = f"code '{product.code}' belongs to product {other.id}."
        errors.append(
            DomainError(code="duplicate_product_code", message=message, field="code", params={"name": other.name})
        )
    if product.barcode and (other := other_products.filter(barcode=product.barcode).first()):
        message = f"barcode '{product.barcode}' belongs to product {other.id}."
        errors.append(
            DomainError(code="duplicate_barcode", message=message, field="barcode", params={"name": other.name})
        )
    return errors


def _save_product(product: Product) -> None:
    normalize_product(product)
    raise_errors(find_product_errors(product) + _find_uniqueness_errors(product))
    product.save()
    publish_event(company_id=product.company_id, resource="products", resource_id=product.id)
