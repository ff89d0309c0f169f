import uuid
from decimal import Decimal

from django.db import models

from tefteri.catalog.models import ProductUnit
from tefteri.core.models import CentsField, QuantityField
from tefteri.documents.models.choices import LineLink, OtherTaxKind, TransitState
from tefteri.documents.models.document import Document
from tefteri.documents.models.triggers import build_content_trigger
from tefteri.ledger.models import PaymentMethod


class OrderedContentModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    index = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True


class DocumentLine(OrderedContentModel):
    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="lines")
    product = models.ForeignKey("catalog.Product", on_delete=models.RESTRICT, null=True, related_name="+")
    product_code = models.CharField(max_length=64, blank=True)
    description = models.CharField(max_length=300, blank=True)
    unit = models.PositiveSmallIntegerField(choices=ProductUnit)
    # The user's name for `ProductUnit.OTHER`.
    unit_name = models.CharField(max_length=30, blank=True)
    quantity = QuantityField()
    # Price and discount include VAT when `Document.prices_include_vat` is true.
    unit_price_cents = CentsField(default=0)
    discount_cents = CentsField(default=0)
    # When set, `discount_cents` was computed from it.
    discount_percent = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    vat_category = models.PositiveSmallIntegerField()
    exemption_code = models.PositiveSmallIntegerField(null=True)
    # An income category, or an expense category on the expense side.
    classification_category = models.CharField(max_length=20, blank=True)
    e3_code = models.CharField(max_length=20, blank=True)
    net_cents = CentsField(default=0)
    vat_cents = CentsField(default=0)

    # The line that this one converts, credits or returns.
    source_line = models.ForeignKey("self", on_delete=models.RESTRICT, null=True, related_name="+", db_index=False)
    link = models.CharField(max_length=12, choices=LineLink, blank=True)
    # The earlier line that moved these goods. Null when this line moves them first, or nothing does.
    goods_line = models.ForeignKey("self", on_delete=models.RESTRICT, null=True, related_name="+", db_index=False)
    # The signed quantity that this line moves: negative out of the warehouse, zero when an earlier line moved it.
    goods_quantity = QuantityField(default=Decimal(0))

    class Meta:
        ordering = ["index"]
        indexes = [
            models.Index(
                fields=["source_line"], condition=models.Q(source_line__isnull=False), name="line_source_index"
            ),
            models.Index(fields=["goods_line"], condition=models.Q(goods_line__isnull=False), name="line_goods_index"),
        ]
        triggers = [build_content_trigger()]


class DocumentTax(OrderedContentModel):
    """A withholding, fee, digital transaction fee, other tax or deduction on the whole document."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="other_taxes")
    kind = models.CharField(max_length=12, choices=OtherTaxKind)
    # The official category. Deductions have none.
    code = models.PositiveSmallIntegerField(null=True)
    base_cents = CentsField(default=0)
    # When false, `base_cents` follows the document's net.
    has_custom_base = models.BooleanField(default=False)
    # The number of units, such as nights, for a category with an amount per unit.
    unit_count = models.PositiveIntegerField(default=1)
    amount_cents = CentsField(default=0)
    # On a credit: the original's tax of which this is a share.
    source_tax = models.ForeignKey("self", on_delete=models.RESTRICT, null=True, related_name="+")

    class Meta:
        ordering = ["index"]
        triggers = [build_content_trigger()]


class DocumentPayment(OrderedContentModel):
    """A way of payment as issued and transmitted. The rows sum to the gross. Later payments are the ledger's."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="payments")
    method = models.CharField(max_length=10, choices=PaymentMethod)
    amount_cents = CentsField()
    # An approval code or a bank reference.
    reference = models.CharField(max_length=100, blank=True)
    terminal_id = models.CharField(max_length=100, blank=True)
    transaction_id = models.CharField(max_length=100, blank=True)

    class Meta:
        ordering = ["index"]
        triggers = [build_content_trigger()]


class Shipment(models.Model):
    """The movement fields of a delivery note, a receiving note, or an invoice that is also a delivery note."""

    document = models.OneToOneField(Document, on_delete=models.CASCADE, primary_key=True, related_name="shipment")
    movement_purpose = models.PositiveSmallIntegerField(null=True)
    receiving_purpose = models.PositiveSmallIntegerField(null=True)
    # Names a purpose of the kind "other".
    purpose_title = models.CharField(max_length=150, blank=True)
    transport_type = models.PositiveSmallIntegerField(null=True)
    vehicle_number = models.CharField(max_length=50, blank=True)
    # Empty when the company carries the goods itself.
    carrier_tax_id = models.CharField(max_length=20, blank=True)
    dispatch_date = models.DateField(null=True)
    dispatch_time = models.TimeField(null=True)
    # `AddressSnapshot`s.
    loading_address = models.JSONField()
    delivery_address = models.JSONField()
    # Receives the goods of an internal transfer.
    destination_warehouse = models.ForeignKey(
        "inventory.Warehouse", on_delete=models.RESTRICT, null=True, related_name="incoming_shipments"
    )
    is_recipient_non_obligated = models.BooleanField(default=False)
    driver = models.ForeignKey("companies.Membership", on_delete=models.SET_NULL, null=True, related_name="+")
    started_at = models.DateTimeField(null=True)
    transit_state = models.CharField(max_length=12, choices=TransitState, default=TransitState.NONE)

    class Meta:
        indexes = [
            models.Index(
                fields=["driver"],
                condition=models.Q(transit_state=TransitState.IN_TRANSIT),
                name="shipment_in_transit_index",
            )
        ]
        triggers = [build_content_trigger(mutable_columns=["transit_state", "driver_id", "started_at"])]
