from typing import Self

from django.conf import settings
from django.db import models
from django.utils import timezone

from tefteri.companies.models import CompanyModel
from tefteri.core.models import CentsField, UuidModel
from tefteri.documents.models.choices import DocumentEventKind, DocumentOrigin, DocumentSide, DocumentStatus
from tefteri.documents.models.series import MAX_SERIES_CODE_LENGTH, Series
from tefteri.documents.models.triggers import build_document_triggers
from tefteri.ledger.models import PaymentMethod
from tefteri.tax.document_types import DocumentType, resolve_document_type


class DocumentQuerySet(models.QuerySet["Document"]):
    def posted(self) -> Self:
        """Documents that count in the books: numbered, not void, and issued by this program."""
        return self.filter(number__isnull=False, is_void=False).exclude(origin=DocumentOrigin.PREVIOUS_PROGRAM)


class Document(CompanyModel):
    """A draft or an issued document of any type. Amounts are never negative; `sign` gives their direction."""

    document_type = models.CharField(max_length=20)
    status = models.CharField(max_length=12, choices=DocumentStatus, default=DocumentStatus.DRAFT)
    origin = models.CharField(max_length=20, choices=DocumentOrigin, default=DocumentOrigin.EDITOR)
    # A void document keeps its number, and its postings are reversed. One cancelled by a credit is not void.
    is_void = models.BooleanField(default=False)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )

    # Null on a draft that takes the type's default series, and on a document of a previous program.
    series = models.ForeignKey(Series, on_delete=models.RESTRICT, null=True, related_name="documents", db_index=False)
    series_code = models.CharField(max_length=MAX_SERIES_CODE_LENGTH, blank=True)
    number = models.PositiveIntegerField(null=True)
    # The supplier's number of a purchase, or the printed number of a sale in a recovery series.
    external_number = models.CharField(max_length=50, blank=True)
    issue_date = models.DateField()
    issued_at = models.DateTimeField(null=True)
    # Orders the list within one `issue_date`: the last save of a draft, then the time of issue.
    listed_at = models.DateTimeField(default=timezone.now)
    due_date = models.DateField(null=True)

    contact = models.ForeignKey(
        "contacts.Contact", on_delete=models.RESTRICT, null=True, related_name="documents", db_index=False
    )
    counterparty_name = models.CharField(max_length=255, blank=True)
    # `PartySnapshot`s of the company and the contact, and a `ProviderSnapshot`. Final once the document is issued.
    issuer = models.JSONField(default=dict)
    counterparty = models.JSONField(null=True)
    provider = models.JSONField(null=True)

    # The original of a credit or of a correlated type. Conversions are linked by `DocumentLine.source_line`.
    related_document = models.ForeignKey(
        "self", on_delete=models.RESTRICT, null=True, related_name="dependent_documents"
    )
    warehouse = models.ForeignKey(
        "inventory.Warehouse", on_delete=models.RESTRICT, null=True, related_name="+", db_index=False
    )
    payment_method = models.CharField(max_length=10, choices=PaymentMethod, blank=True)
    notes = models.TextField(blank=True)
    table_number = models.CharField(max_length=50, blank=True)
    # The company is the buyer and issues the document in the name of the contact, its supplier.
    is_self_billing = models.BooleanField(default=False)
    goods_returned = models.BooleanField(default=False)
    # On a credit: `related_document` becomes cancelled when this credit is transmitted.
    cancels_original = models.BooleanField(default=False)

    side = models.CharField(max_length=10, choices=DocumentSide, default=DocumentSide.NONE)
    # -1 on a credit, otherwise 1.
    sign = models.SmallIntegerField(default=1)
    has_shipment = models.BooleanField(default=False)
    has_other_taxes = models.BooleanField(default=False)
    prices_include_vat = models.BooleanField(default=False)
    net_cents = CentsField(default=0)
    vat_cents = CentsField(default=0)
    gross_cents = CentsField(default=0)

    mark = models.CharField(max_length=20, blank=True)
    uid = models.CharField(max_length=64, blank=True)
    authentication_code = models.CharField(max_length=64, blank=True)
    qr_url = models.TextField(blank=True)
    download_url = models.TextField(blank=True)
    cancellation_mark = models.CharField(max_length=20, blank=True)
    # myDATA's `transmissionFailure` code, for a document made offline or sent after its issue date.
    transmission_failure = models.PositiveSmallIntegerField(null=True)
    error_code = models.CharField(max_length=40, blank=True)
    error_message = models.TextField(blank=True)

    objects = DocumentQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["series", "number"], name="document_number_unique"),
            models.UniqueConstraint(
                fields=["contact", "sign", "external_number"],
                condition=models.Q(number__isnull=False, is_void=False, origin=DocumentOrigin.EDITOR)
                & ~models.Q(external_number=""),
                name="document_supplier_number_unique",
            ),
            models.CheckConstraint(
                condition=models.Q(status=DocumentStatus.DRAFT, number__isnull=True)
                | (~models.Q(status=DocumentStatus.DRAFT) & models.Q(number__isnull=False)),
                name="document_numbered_unless_draft",
            ),
            models.CheckConstraint(
                condition=models.Q(is_void=False) | models.Q(status=DocumentStatus.CANCELLED),
                name="document_void_is_cancelled",
            ),
        ]
        indexes = [
            models.Index(fields=["company", "-issue_date", "-listed_at", "-id"], name="document_list_index"),
            models.Index(fields=["contact", "-issue_date", "-listed_at", "-id"], name="document_contact_index"),
            models.Index(
                fields=["company", "document_type", "-issue_date", "-listed_at", "-id"], name="document_type_index"
            ),
            models.Index(
                fields=["company", "status", "-issue_date", "-listed_at", "-id"],
                condition=~models.Q(status=DocumentStatus.TRANSMITTED),
                name="document_status_index",
            ),
            models.Index(
                fields=["company", "-issue_date", "-listed_at", "-id"],
                condition=models.Q(has_shipment=True),
                name="document_shipment_index",
            ),
            models.Index(
                fields=["company", "-issue_date", "-listed_at", "-id"],
                condition=models.Q(side=DocumentSide.EXPENSE),
                name="document_expense_index",
            ),
            models.Index(fields=["company", "number"], name="document_number_index"),
            models.Index(fields=["company", "mark"], name="document_mark_index"),
            models.Index(
                fields=["company", "external_number"],
                condition=~models.Q(external_number=""),
                name="document_external_number_index",
            ),
        ]
        triggers = build_document_triggers(
            mutable_columns=[
                "status",
                "is_void",
                "mark",
                "uid",
                "authentication_code",
                "qr_url",
                "download_url",
                "cancellation_mark",
                "transmission_failure",
                "error_code",
                "error_message",
            ]
        )

    @property
    def label(self) -> str:
        """The series and number as printed, such as "ΤΠ 144". Empty on a draft."""
        return "" if self.number is None else f"{self.series_code} {self.number}".strip()

    @property
    def type_rules(self) -> DocumentType:
        """The row of the type table, adjusted for self-billing and for `related_document`."""
        original_code = self.related_document.document_type if self.related_document else None
        return resolve_document_type(
            self.document_type, is_self_billed=self.is_self_billing, original_code=original_code
        )


class DocumentEvent(UuidModel):
    """One row of a document's history."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="events")
    kind = models.CharField(max_length=30, choices=DocumentEventKind)
    # Null when the transmission queue caused the event.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    message = models.TextField(blank=True)
