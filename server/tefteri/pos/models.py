from typing import Any

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from tefteri.companies.models import CompanyModel
from tefteri.core.models import CentsField
from tefteri.documents.models import Document
from tefteri.inventory.models import Warehouse

RETURN_DOCUMENT_TYPE = "11.4"
REGISTER_CODE_PREFIX = "\N{GREEK CAPITAL LETTER TAU}"


class ReceiptType(models.TextChoices):
    GOODS = "11.1"
    SERVICES = "11.2"


def build_user_key(**options: Any) -> "models.ForeignKey[Any, Any]":
    return models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+", db_index=False, **options
    )


class Register(CompanyModel):
    """One installation of the app in one company. Its row is the lock of its series and shifts."""

    number = models.PositiveIntegerField()
    secret_hash = models.CharField(max_length=64)
    device_name = models.CharField(max_length=100, blank=True)
    # Empty when card payments are taken on a terminal that the gateway does not control.
    terminal_id = models.CharField(max_length=100, blank=True)
    # Null, or an archived warehouse, takes the company's default warehouse.
    warehouse = models.ForeignKey(Warehouse, on_delete=models.SET_NULL, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="register_number_unique", fields=["company", "number"]),
            models.UniqueConstraint(name="register_secret_unique", fields=["company", "secret_hash"]),
        ]

    @property
    def code(self) -> str:
        return f"{REGISTER_CODE_PREFIX}{self.number}"


class ScaleSettings(CompanyModel):
    """How the company's registers read scale labels. With no row, every label encodes a weight."""

    # The two-digit prefixes of the labels that encode a price in cents instead of a weight in grams.
    price_label_prefixes = ArrayField(models.PositiveSmallIntegerField())

    class Meta:
        constraints = [models.UniqueConstraint(name="scale_settings_unique_company", fields=["company"])]


class Shift(CompanyModel):
    register = models.ForeignKey(Register, on_delete=models.CASCADE, related_name="shifts")
    opened_by = build_user_key()
    opened_at = models.DateTimeField(default=timezone.now)
    opening_float_cents = CentsField(default=0)
    closed_by = build_user_key(null=True)
    closed_at = models.DateTimeField(null=True)
    # Both are set at closing.
    expected_cash_cents = CentsField(null=True)
    counted_cash_cents = CentsField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="shift_one_open", fields=["register"], condition=models.Q(closed_at=None)),
            models.CheckConstraint(
                name="shift_closed_with_count",
                condition=models.Q(closed_at=None, counted_cash_cents=None)
                | models.Q(closed_at__isnull=False, counted_cash_cents__isnull=False),
            ),
        ]
        indexes = [models.Index(name="shift_newest", fields=["company", "-opened_at", "-id"])]


class CashMovement(CompanyModel):
    shift = models.ForeignKey(Shift, on_delete=models.CASCADE, related_name="cash_movements")
    # Negative when cash leaves the drawer.
    amount_cents = CentsField()
    note = models.CharField(max_length=200, blank=True)
    created_by = build_user_key()

    class Meta:
        ordering = ["created_at"]
        constraints = [models.CheckConstraint(name="cash_movement_not_zero", condition=~models.Q(amount_cents=0))]


class Receipt(CompanyModel):
    """A sale or a return at a register. It has the same ID as its document."""

    document = models.OneToOneField(Document, on_delete=models.CASCADE, related_name="+")
    register = models.ForeignKey(Register, on_delete=models.CASCADE, related_name="+", db_index=False)
    shift = models.ForeignKey(Shift, on_delete=models.CASCADE, related_name="receipts")
    sold_at = models.DateTimeField()
    change_cents = CentsField(default=0)

    class Meta:
        indexes = [
            models.Index(name="receipt_newest", fields=["company", "-sold_at", "-id"]),
            models.Index(name="receipt_register_newest", fields=["register", "-sold_at", "-id"]),
        ]


class OperationKind(models.TextChoices):
    SALE = "sale"
    RETURN = "return"


class OperationStatus(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    # The request never reached the terminal, so no money moved.
    NOT_PROCESSED = "not_processed"


class PaymentOperation(CompanyModel):
    """A sale or return that the server numbers, committed before any money moves.

    Its ID is the gateway's reference and, on success, the ID of the receipt. A row with no `kind` voids an ID that
    was resolved before its request arrived.
    """

    kind = models.CharField(max_length=10, choices=OperationKind, blank=True)
    status = models.CharField(max_length=15, choices=OperationStatus, default=OperationStatus.PENDING)
    register = models.ForeignKey(Register, on_delete=models.CASCADE, null=True, related_name="+", db_index=False)
    created_by = build_user_key()
    # The receipt that a return credits.
    original_receipt = models.ForeignKey(Receipt, on_delete=models.CASCADE, null=True, related_name="returns")
    # What posting needs apart from the payments, so the server can finish after the device is gone.
    request = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    cash_cents = CentsField(default=0)
    electronic_cents = CentsField(default=0)
    electronic_method = models.CharField(max_length=10, blank=True)
    # Set on a payment that was taken outside the gateway.
    approval_code = models.CharField(max_length=100, blank=True)
    terminal_id = models.CharField(max_length=100, blank=True)
    transaction_id = models.CharField(max_length=100, blank=True)

    class Meta:
        indexes = [
            models.Index(name="operation_pending", fields=["created_at"], condition=models.Q(status="pending")),
        ]

    @property
    def uses_gateway(self) -> bool:
        return self.electronic_cents > 0 and not self.approval_code


class ReviewKind(models.TextChoices):
    STOCK_SHORTFALL = "stock_shortfall"
    PRICE_CHANGED = "price_changed"
    PRODUCT_UNAVAILABLE = "product_unavailable"
    LOCKED_PERIOD = "locked_period"
    DUPLICATE_NUMBER = "duplicate_number"
    NUMBER_GAP = "number_gap"
    UNPOSTED_PAYMENT = "unposted_payment"


class ReviewItem(CompanyModel):
    """An irregularity that the server accepted because the customer had left. A person resolves it."""

    kind = models.CharField(max_length=20, choices=ReviewKind)
    # The receipt, the series of a gap, or the operation of an unposted payment.
    subject_id = models.UUIDField(db_index=True)
    # The printed number of the receipt, or the code of the series or register.
    label = models.CharField(max_length=60)
    product_name = models.CharField(max_length=300, blank=True)
    quantity = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    amount_cents = CentsField(null=True)
    first_number = models.PositiveIntegerField(null=True)
    last_number = models.PositiveIntegerField(null=True)
    resolved_by = build_user_key(null=True)
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="review_item_open", fields=["company", "-created_at", "-id"], condition=models.Q(resolved_at=None)
            ),
        ]
