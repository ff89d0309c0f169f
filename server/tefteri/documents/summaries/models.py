from decimal import Decimal

import pgtrigger
from django.conf import settings
from django.db import models

from tefteri.companies.models import Company
from tefteri.core.models import CentsField, QuantityField
from tefteri.documents.models import Document, DocumentSide
from tefteri.documents.summaries.vat_treatments import VatTreatment

TOTAL_KEY_FIELDS = (
    "company_id",
    "date",
    "side",
    "document_type",
    "vat_category",
    "exemption_code",
    "classification_category",
    "e3_code",
    "is_late",
    "vat_treatment",
    "self_assessed_category",
)
TOTAL_VALUE_FIELDS = ("net_cents", "vat_cents", "document_count")

_KEY_COLUMNS = ", ".join(TOTAL_KEY_FIELDS)
# One writer per company at a time, so two transactions cannot lock the same totals in opposite orders.
_LOCK_AND_GROUP_LINES = f"""
    PERFORM pg_advisory_xact_lock(hashtextextended('summaries' || company_id, 0))
    FROM (SELECT DISTINCT company_id FROM changed_lines) AS companies;
    WITH changes AS (
        SELECT {_KEY_COLUMNS}, {", ".join(f"sum({field}) AS {field}" for field in TOTAL_VALUE_FIELDS)}
        FROM changed_lines GROUP BY {_KEY_COLUMNS}
    )
"""
_ADD_TO_TOTALS = f"""
    {_LOCK_AND_GROUP_LINES}
    INSERT INTO summaries_dailytotal AS totals ({_KEY_COLUMNS}, {", ".join(TOTAL_VALUE_FIELDS)})
    SELECT * FROM changes
    ON CONFLICT ({_KEY_COLUMNS}) DO UPDATE
    SET {", ".join(f"{field} = totals.{field} + EXCLUDED.{field}" for field in TOTAL_VALUE_FIELDS)};
    RETURN NULL;
"""
_SUBTRACT_FROM_TOTALS = f"""
    {_LOCK_AND_GROUP_LINES}
    UPDATE summaries_dailytotal AS totals
    SET {", ".join(f"{field} = totals.{field} - changes.{field}" for field in TOTAL_VALUE_FIELDS)}
    FROM changes WHERE {" AND ".join(f"totals.{field} = changes.{field}" for field in TOTAL_KEY_FIELDS)};
    RETURN NULL;
"""


class SummaryModel(models.Model):
    """Amounts are signed: a credit is negative on its original's side."""

    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()
    side = models.CharField(max_length=10, choices=DocumentSide)
    # On a credit or a supplement, the type of its original.
    document_type = models.CharField(max_length=20)
    vat_category = models.PositiveSmallIntegerField()
    # 0 when the line has no exemption, because NULL cannot be part of the unique key.
    exemption_code = models.PositiveSmallIntegerField()
    classification_category = models.CharField(max_length=20, blank=True)
    e3_code = models.CharField(max_length=20, blank=True)
    # The document arrived after its date was locked.
    is_late = models.BooleanField()
    vat_treatment = models.CharField(max_length=20, choices=VatTreatment, default=VatTreatment.STANDARD)
    # The VAT category at which the company owes VAT on a reverse-charge purchase, and otherwise 0.
    self_assessed_category = models.PositiveSmallIntegerField(default=0)
    net_cents = CentsField()
    vat_cents = CentsField()
    # 1 on the first line that a document has on a side, so the sum over all lines counts documents.
    document_count = models.IntegerField()

    class Meta:
        abstract = True


class ReportLine(SummaryModel):
    """One line of a document that counts as a sale or an expense."""

    # The document holds the real foreign keys. Checking them again would slow every issue down.
    document = models.ForeignKey(Document, on_delete=models.DO_NOTHING, db_constraint=False, related_name="+")
    contact = models.ForeignKey(
        "contacts.Contact",
        on_delete=models.DO_NOTHING,
        db_constraint=False,
        db_index=False,
        null=True,
        related_name="+",
    )
    product = models.ForeignKey(
        "catalog.Product", on_delete=models.DO_NOTHING, db_constraint=False, db_index=False, null=True, related_name="+"
    )
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.DO_NOTHING,
        db_constraint=False,
        db_index=False,
        null=True,
        related_name="+",
    )
    quantity = QuantityField(default=Decimal(0))

    class Meta:
        indexes = [
            models.Index(
                name="report_line_period_index",
                fields=["company", "side", "date"],
                include=["product", "contact", "created_by", "quantity", "net_cents", "vat_cents", "document_count"],
            ),
        ]
        # Triggers keep `DailyTotal` in step within the same query. The ORM has no upsert that adds to a column.
        triggers = [
            pgtrigger.Trigger(
                name="add_to_daily_totals",
                level=pgtrigger.Statement,
                when=pgtrigger.After,
                operation=pgtrigger.Insert,
                referencing=pgtrigger.Referencing(new="changed_lines"),
                func=_ADD_TO_TOTALS,
            ),
            pgtrigger.Trigger(
                name="subtract_from_daily_totals",
                level=pgtrigger.Statement,
                when=pgtrigger.After,
                operation=pgtrigger.Delete,
                referencing=pgtrigger.Referencing(old="changed_lines"),
                func=_SUBTRACT_FROM_TOTALS,
            ),
        ]


class DailyTotal(SummaryModel):
    """The sum of the `ReportLine` rows with the same key. A row stays, at zero, when its lines are removed."""

    class Meta:
        constraints = [models.UniqueConstraint(name="daily_total_unique_key", fields=TOTAL_KEY_FIELDS)]
