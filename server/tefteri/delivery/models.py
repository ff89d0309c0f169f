"""A note is a `Document` with a `Shipment`. This package adds what happens to it on the road."""

from django.conf import settings
from django.db import models

from tefteri.companies.models import CompanyModel, Membership
from tefteri.documents.models import Document


class DeliveryStatus(models.TextChoices):
    """Derived from the document and its shipment; never stored."""

    DRAFT = "draft"
    PENDING = "pending"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    REFUSED = "refused"
    CANCELLED = "cancelled"
    RECEIVED = "received"


OPEN_STATUSES = (DeliveryStatus.PENDING, DeliveryStatus.IN_TRANSIT)


class OutcomeKind(models.TextChoices):
    PROOF = "proof"
    REFUSAL = "refusal"


class Outcome(CompanyModel):
    """A proof of delivery or a refusal, as the driver recorded it."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="delivery_outcomes")
    kind = models.CharField(max_length=10, choices=OutcomeKind)
    # False when the note was cancelled, finished or reassigned before this arrived. It is then kept for review only.
    is_applied = models.BooleanField()
    occurred_at = models.DateTimeField()
    recorded_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    receiver_name = models.CharField(max_length=150, blank=True)
    photo = models.FileField(max_length=200, blank=True)
    signature = models.FileField(max_length=200, blank=True)
    latitude = models.FloatField(null=True)
    longitude = models.FloatField(null=True)
    reason = models.CharField(max_length=500, blank=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                name="outcome_applied_once", fields=["document"], condition=models.Q(is_applied=True)
            ),
            models.CheckConstraint(
                name="outcome_is_complete",
                condition=(models.Q(kind=OutcomeKind.REFUSAL) & ~models.Q(reason=""))
                | (
                    models.Q(kind=OutcomeKind.PROOF)
                    & ~models.Q(photo="")
                    & ~models.Q(signature="")
                    & ~models.Q(receiver_name="")
                ),
            ),
        ]
        indexes = [
            models.Index(name="outcome_unapplied", fields=["company"], condition=models.Q(is_applied=False)),
            models.Index(name="outcome_newest", fields=["company", "created_at"]),
        ]


class PastAssignment(CompanyModel):
    """An assignment that a later one replaced. It permits `driver` to send an outcome for review, and nothing else."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="+")
    driver = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="+")


class Acknowledgement(CompanyModel):
    """The office has seen an `Outcome` or a delivery event on its review list. `id` is that record's ID."""
