import pgtrigger
from django.conf import settings
from django.db import models
from django.utils import timezone

from tefteri.catalog.models import Product
from tefteri.companies.models import Company, CompanyModel
from tefteri.core.models import AddressFields, QuantityField

# EXECUTE plans the join for each statement. A plan cached for an import's rows would scan the table on every sale.
_ADD_TO_PRODUCT_TOTALS = """
    EXECUTE '
        UPDATE catalog_product AS product
        SET total_quantity = total_quantity + changes.quantity,
            total_transit_quantity = total_transit_quantity + changes.transit_quantity
        FROM (
            SELECT product_id, sum(quantity) AS quantity, sum(transit_quantity) AS transit_quantity
            FROM new_movements GROUP BY product_id
        ) AS changes
        WHERE product.id = changes.product_id
    ';
    RETURN NULL;
"""


class Warehouse(CompanyModel, AddressFields):
    name = models.CharField(max_length=100, db_collation="el-x-icu")
    is_default = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="warehouse_name_unique", fields=["company", "name"]),
            models.UniqueConstraint(
                name="warehouse_one_default", fields=["company"], condition=models.Q(is_default=True)
            ),
            models.CheckConstraint(
                name="warehouse_default_not_archived", condition=~models.Q(is_default=True, is_archived=True)
            ),
        ]


class StockLevel(CompanyModel):
    """The sum of a product's movements in one warehouse. It is written only while the product row is locked."""

    product = models.ForeignKey(Product, on_delete=models.CASCADE, related_name="stock_levels", db_index=False)
    warehouse = models.ForeignKey(Warehouse, on_delete=models.CASCADE, related_name="stock_levels")
    quantity = QuantityField(default=0)
    # Goods that left this warehouse on a delivery note and have not arrived. `quantity` excludes them.
    transit_quantity = QuantityField(default=0)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [models.Index(name="stock_level_updated_at_index", fields=["company", "updated_at"])]
        constraints = [
            models.UniqueConstraint(name="stock_level_unique", fields=["product", "warehouse"]),
            models.CheckConstraint(
                name="stock_level_transit_not_negative", condition=models.Q(transit_quantity__gte=0)
            ),
        ]


class MovementReason(models.TextChoices):
    SALE = "sale"
    PURCHASE = "purchase"
    RETURN = "return"
    TRANSFER = "transfer"
    ADJUST = "adjust"
    TRANSIT = "transit"
    OPENING = "opening"
    RECEIPT = "receipt"
    ISSUE = "issue"
    SHORTFALL = "shortfall"
    REVERSAL = "reversal"


class StockMovement(models.Model):
    """An append-only change of one stock level. The integer ID gives the posting order of a product's movements."""

    id = models.BigAutoField(primary_key=True)
    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+", db_index=False)
    product = models.ForeignKey(Product, on_delete=models.RESTRICT, related_name="stock_movements", db_index=False)
    warehouse = models.ForeignKey(Warehouse, on_delete=models.RESTRICT, related_name="stock_movements", db_index=False)
    quantity = QuantityField()
    transit_quantity = QuantityField(default=0)
    reason = models.CharField(max_length=9, choices=MovementReason.choices)
    document_id = models.UUIDField(null=True, blank=True)
    # The client-generated ID of the manual operation that posted it.
    operation_id = models.UUIDField(null=True, blank=True)
    note = models.CharField(max_length=200, blank=True, default="")
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, blank=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(name="stock_movement_company_index", fields=["company", "id"]),
            models.Index(name="stock_movement_product_index", fields=["product", "id"]),
            models.Index(name="stock_movement_warehouse_index", fields=["warehouse", "id"]),
            models.Index(
                name="stock_movement_document_index",
                fields=["document_id"],
                condition=models.Q(document_id__isnull=False),
            ),
        ]
        triggers = [
            pgtrigger.Protect(name="append_only", operation=pgtrigger.Update | pgtrigger.Delete),
            pgtrigger.Trigger(
                name="add_to_product_totals",
                level=pgtrigger.Statement,
                when=pgtrigger.After,
                operation=pgtrigger.Insert,
                referencing=pgtrigger.Referencing(new="new_movements"),
                func=_ADD_TO_PRODUCT_TOTALS,
            ),
        ]


class PostedStockOperation(CompanyModel):
    """Makes a manual operation idempotent, including a count with no differences, which posts no movement."""

    operation_id = models.UUIDField()

    class Meta:
        constraints = [models.UniqueConstraint(name="stock_operation_unique", fields=["company", "operation_id"])]
