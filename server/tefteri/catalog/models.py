from django.db import models

from tefteri.companies.models import Company, CompanyModel
from tefteri.core.models import CentsField, QuantityField
from tefteri.core.search import build_search_field, build_search_index


class ProductKind(models.TextChoices):
    GOODS = "goods"
    SERVICE = "service"


class ProductUnit(models.IntegerChoices):
    """The myDATA `measurementUnit` codes."""

    PIECE = 1
    KILOGRAM = 2
    LITRE = 3
    METRE = 4
    SQUARE_METRE = 5
    CUBIC_METRE = 6
    OTHER = 7


def build_low_stock_condition(quantity_field: str) -> models.Q:
    """Match the tracked products whose `quantity_field` is at or below their low-stock level."""
    return models.Q(track_stock=True, low_stock_level__isnull=False, low_stock_level__gte=models.F(quantity_field))


def _build_filter_index(name: str, **lookups: object) -> models.Index:
    """Return the index of a list filter that few products match."""
    return models.Index(name=name, fields=["company", "name", "id"], condition=models.Q(**lookups))


class Product(CompanyModel):
    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+", db_index=False)
    code = models.CharField(max_length=50)
    name = models.CharField(max_length=200, db_collation="el-x-icu")
    kind = models.CharField(max_length=7, choices=ProductKind.choices, default=ProductKind.GOODS)
    unit = models.PositiveSmallIntegerField(choices=ProductUnit.choices, default=ProductUnit.PIECE)
    # The user's name for `ProductUnit.OTHER`, such as hours or crates.
    unit_name = models.CharField(max_length=30, blank=True, default="")
    vat_category = models.PositiveSmallIntegerField(default=1)
    exemption_code = models.PositiveSmallIntegerField(null=True, blank=True)
    # The retail price includes VAT. The wholesale price and the cost exclude it.
    retail_price_cents = CentsField(default=0)
    wholesale_price_cents = CentsField(default=0)
    cost_cents = CentsField(default=0)
    barcode = models.CharField(max_length=50, blank=True, default="")
    category = models.CharField(max_length=60, blank=True, default="", db_collation="el-x-icu")
    track_stock = models.BooleanField(default=False)
    low_stock_level = QuantityField(null=True, blank=True)
    # The sums of the product's movements in all warehouses, written only by the trigger of `StockMovement`.
    total_quantity = QuantityField(default=0, editable=False)
    total_transit_quantity = QuantityField(default=0, editable=False)
    # An index on the comparison itself would make every stock posting rewrite all of the product's index entries.
    is_low_stock = models.GeneratedField(
        expression=build_low_stock_condition("total_quantity"), output_field=models.BooleanField(), db_persist=True
    )
    # The default classification of a document line. When blank, the document type's default applies.
    income_category = models.CharField(max_length=20, blank=True, default="")
    e3_code = models.CharField(max_length=20, blank=True, default="")
    is_archived = models.BooleanField(default=False)
    updated_at = models.DateTimeField(auto_now=True)
    search_text = build_search_field("code", "name", "barcode")

    class Meta:
        indexes = [
            models.Index(name="product_name_index", fields=["company", "is_archived", "name", "id"]),
            models.Index(name="product_category_index", fields=["company", "is_archived", "category"]),
            models.Index(name="product_updated_at_index", fields=["company", "updated_at", "id"]),
            _build_filter_index("product_low_stock_index", is_low_stock=True),
            _build_filter_index("product_in_transit_index", total_transit_quantity__gt=0),
            _build_filter_index("product_service_index", kind=ProductKind.SERVICE),
            build_search_index("product_search_index"),
        ]
        constraints = [
            models.UniqueConstraint(name="product_code_unique", fields=["company", "code"]),
            models.UniqueConstraint(
                name="product_barcode_unique", fields=["company", "barcode"], condition=~models.Q(barcode="")
            ),
            models.CheckConstraint(
                name="product_amounts_not_negative",
                condition=models.Q(retail_price_cents__gte=0, wholesale_price_cents__gte=0, cost_cents__gte=0),
            ),
            models.CheckConstraint(
                name="product_service_has_no_stock", condition=~models.Q(kind=ProductKind.SERVICE, track_stock=True)
            ),
        ]


class PriceList(CompanyModel):
    name = models.CharField(max_length=100, db_collation="el-x-icu")

    class Meta:
        constraints = [models.UniqueConstraint(name="price_list_name_unique", fields=["company", "name"])]


class PriceListItem(CompanyModel):
    price_list = models.ForeignKey(PriceList, on_delete=models.CASCADE, related_name="items", db_index=False)
    product = models.ForeignKey(Product, on_delete=models.CASCADE, related_name="price_list_items")
    # Excludes VAT.
    price_cents = CentsField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="price_list_item_product_unique", fields=["price_list", "product"]),
            models.CheckConstraint(name="price_list_item_price_not_negative", condition=models.Q(price_cents__gte=0)),
        ]
