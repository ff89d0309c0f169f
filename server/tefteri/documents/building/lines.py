"""Lines, with each omitted value proposed from the product, the contact and the type."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from tefteri.catalog.models import Product, ProductUnit
from tefteri.catalog.selectors import get_price_overrides
from tefteri.companies.models import VatRegime
from tefteri.core.errors import NotFoundError
from tefteri.documents.content import LineContent
from tefteri.documents.models import Document, DocumentLine
from tefteri.tax.classifications import get_default_classification, is_classification_allowed
from tefteri.tax.document_types import DocumentType, Side
from tefteri.tax.line_defaults import get_default_vat
from tefteri.tax.totals import add_vat, calculate_discount, calculate_line_amounts
from tefteri.tax.vat import EXEMPT_VAT_CATEGORY, OTHER_EXEMPTION_CODE, OUTSIDE_VAT_CATEGORY


def build_lines(document: Document, contents: Sequence[LineContent]) -> list[DocumentLine]:
    rules = document.type_rules
    products = _load_products(document, contents)
    unpriced_ids = [line.product_id for line in contents if line.product_id and line.unit_price_cents is None]
    price_list_id = document.contact.price_list_id if document.contact and unpriced_ids else None
    price_overrides = get_price_overrides(price_list_id=price_list_id, product_ids=unpriced_ids)
    is_company_exempt = document.company.vat_regime == VatRegime.EXEMPT

    lines = []
    for index, content in enumerate(contents):
        product = products[content.product_id] if content.product_id else None
        line = DocumentLine(document=document, index=index, product=product, quantity=content.quantity)
        _apply_description(line, content)
        _apply_vat(line, content, rules, is_company_exempt=is_company_exempt)
        _apply_classification(line, content, rules)
        if rules.has_values and not rules.is_tax_only:
            _apply_amounts(line, content, rules, price_overrides)
        lines.append(line)
    return lines


def _load_products(document: Document, contents: Sequence[LineContent]) -> dict[UUID, Product]:
    product_ids = {content.product_id for content in contents if content.product_id}
    products = Product.objects.filter(company=document.company).in_bulk(product_ids)
    for index, content in enumerate(contents):
        if content.product_id and content.product_id not in products:
            raise NotFoundError(
                message=f"Product {content.product_id} was not found.", field=f"lines.{index}.product_id"
            )
    return products


def _apply_description(line: DocumentLine, content: LineContent) -> None:
    product = line.product
    line.product_code = product.code if product else ""
    line.description = content.description or (product.name if product else "")
    line.unit = content.unit or (product.unit if product else ProductUnit.PIECE)
    if line.unit == ProductUnit.OTHER:
        line.unit_name = content.unit_name or (product.unit_name if product else "")


def _apply_vat(line: DocumentLine, content: LineContent, rules: DocumentType, *, is_company_exempt: bool) -> None:
    product = line.product
    default_category, default_code = get_default_vat(
        rules, is_company_exempt=is_company_exempt, product_vat_category=product.vat_category if product else None
    )
    line.vat_category = default_category if rules.is_outside_vat else content.vat_category or default_category
    if line.vat_category == default_category:
        default_code = default_code or (product.exemption_code if product else None)
    else:
        default_code = OTHER_EXEMPTION_CODE if line.vat_category == OUTSIDE_VAT_CATEGORY and rules.is_recorded else None
    if line.vat_category in (EXEMPT_VAT_CATEGORY, OUTSIDE_VAT_CATEGORY):
        line.exemption_code = content.exemption_code or default_code


def _apply_classification(line: DocumentLine, content: LineContent, rules: DocumentType) -> None:
    product = line.product
    product_category = product.income_category if product else ""
    default = get_default_classification(rules, preferred_category=content.classification_category or product_category)
    if default is None:
        return
    line.classification_category = content.classification_category or default.category
    has_product_code = product is not None and is_classification_allowed(
        rules, category=line.classification_category, e3_code=product.e3_code
    )
    line.e3_code = content.e3_code or (product.e3_code if product and has_product_code else default.e3_code)


def _apply_amounts(
    line: DocumentLine, content: LineContent, rules: DocumentType, price_overrides: Mapping[UUID, int]
) -> None:
    if content.unit_price_cents is not None:
        line.unit_price_cents = content.unit_price_cents
    elif line.product:
        line.unit_price_cents = _get_default_price(line.product, rules, line.vat_category, price_overrides)

    line.discount_percent = content.discount_percent
    line.discount_cents = content.discount_cents
    if content.discount_percent is not None:
        line.discount_cents = calculate_discount(
            quantity=line.quantity, unit_price_cents=line.unit_price_cents, discount_percent=content.discount_percent
        )
    amounts = calculate_line_amounts(
        quantity=line.quantity,
        unit_price_cents=line.unit_price_cents,
        discount_cents=line.discount_cents,
        vat_category=line.vat_category,
        prices_include_vat=rules.prices_include_vat,
    )
    line.net_cents, line.vat_cents = amounts.net_cents, amounts.vat_cents


def _get_default_price(
    product: Product, rules: DocumentType, vat_category: int, price_overrides: Mapping[UUID, int]
) -> int:
    if rules.side == Side.EXPENSE:
        return product.cost_cents
    if product.id in price_overrides:
        net_cents = price_overrides[product.id]
        return add_vat(net_cents, vat_category) if rules.prices_include_vat else net_cents
    return product.retail_price_cents if rules.prices_include_vat else product.wholesale_price_cents
