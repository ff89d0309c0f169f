"""What a register stores in order to sell with no connection."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count
from django.utils import timezone

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.documents.models import DocumentLine, Series
from tefteri.inventory.models import StockLevel
from tefteri.pos.models import Receipt, ReceiptType, Register, ScaleSettings

PRODUCT_PAGE_SIZE = 1_000
# A row becomes visible when its transaction commits, which is later than its `updated_at`.
COMMIT_DELAY_MARGIN = timedelta(minutes=2)
BEST_SELLER_COUNT = 24
BEST_SELLER_RECEIPT_COUNT = 500

PRODUCT_FIELDS = (
    "id",
    "code",
    "name",
    "kind",
    "unit",
    "unit_name",
    "vat_category",
    "exemption_code",
    "retail_price_cents",
    "barcode",
    "category",
    "track_stock",
    "is_archived",
    "search_text",
)


def get_product_changes(*, company: Company, updated_since: datetime | None, after_id: UUID | None) -> dict[str, Any]:
    """Return one page of changed products. The last page's `product_count` reveals a deleted product."""
    next_updated_since = timezone.now() - COMMIT_DELAY_MARGIN
    all_products = Product.objects.filter(company=company)
    products = all_products.filter(updated_at__gte=updated_since) if updated_since else all_products
    if after_id:
        products = products.filter(id__gt=after_id)
    rows = list(products.order_by("id").values(*PRODUCT_FIELDS)[:PRODUCT_PAGE_SIZE])
    is_last_page = len(rows) < PRODUCT_PAGE_SIZE
    return {
        "products": rows,
        "next_after_id": None if is_last_page else rows[-1]["id"],
        "product_count": all_products.count() if is_last_page else None,
        "next_updated_since": next_updated_since,
    }


def get_stock_changes(*, warehouse_id: UUID, updated_since: datetime | None) -> dict[str, Any]:
    next_updated_since = timezone.now() - COMMIT_DELAY_MARGIN
    levels = StockLevel.objects.filter(warehouse_id=warehouse_id)
    if updated_since:
        levels = levels.filter(updated_at__gte=updated_since)
    return {
        "quantities": {
            str(product_id): str(quantity) for product_id, quantity in levels.values_list("product_id", "quantity")
        },
        "next_updated_since": next_updated_since,
    }


def get_best_seller_ids(company: Company) -> list[UUID]:
    """Return the products that appear most often on the company's latest receipts."""
    latest_receipts = Receipt.objects.filter(company=company).order_by("-sold_at")[:BEST_SELLER_RECEIPT_COUNT]
    lines = DocumentLine.objects.filter(document_id__in=latest_receipts.values("document_id"), product__isnull=False)
    rows = lines.values_list("product_id").annotate(line_count=Count("id")).order_by("-line_count", "product_id")
    return [product_id for product_id, _ in rows[:BEST_SELLER_COUNT]]


def get_next_device_numbers(register: Register) -> dict[str, int]:
    """Return the next number of the series that the device numbers, by document type."""
    series = Series.objects.filter(
        company=register.company_id, code=register.code, document_type__in=ReceiptType.values
    )
    return dict.fromkeys(ReceiptType.values, 1) | dict(series.values_list("document_type", "next_number"))


def get_price_label_prefixes(company: Company) -> list[int]:
    scale_settings = ScaleSettings.objects.filter(company=company).first()
    return scale_settings.price_label_prefixes if scale_settings else []
