from django.db import models
from django.utils import timezone

from tefteri.companies.models import CompanyModel
from tefteri.documents.models.choices import TransmissionOperation, TransmissionStatus
from tefteri.documents.models.document import Document

OPEN_TRANSMISSION_STATUSES = (TransmissionStatus.PENDING, TransmissionStatus.NEEDS_REVIEW)

CREDENTIALS_MISSING_CODE = "credentials_missing"
CREDENTIALS_REFUSED_CODE = "credentials_refused"


class Transmission(CompanyModel):
    """One operation to send to the provider. These rows are the queue; Celery only wakes a worker."""

    document = models.ForeignKey(Document, on_delete=models.CASCADE, related_name="transmissions")
    operation = models.CharField(max_length=20, choices=TransmissionOperation)
    # The arguments of a delivery event.
    payload = models.JSONField(default=dict)
    status = models.CharField(max_length=12, choices=TransmissionStatus, default=TransmissionStatus.PENDING)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    # A worker owns the row until this time. After it, another worker may take over.
    claimed_until = models.DateTimeField(null=True)
    # Set before each attempt is sent, and cleared only when that attempt certainly did not arrive.
    is_outcome_unknown = models.BooleanField(default=False)
    error_code = models.CharField(max_length=40, blank=True)
    error_message = models.TextField(blank=True)
    mark = models.CharField(max_length=20, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["document", "operation"],
                condition=models.Q(status__in=OPEN_TRANSMISSION_STATUSES),
                name="transmission_open_unique",
            ),
        ]
        indexes = [
            models.Index(
                fields=["company", "status", "next_attempt_at"],
                condition=~models.Q(status=TransmissionStatus.SUCCEEDED),
                name="transmission_queue_index",
            ),
            models.Index(
                fields=["company"], condition=models.Q(claimed_until__isnull=False), name="transmission_claim_index"
            ),
        ]

    @property
    def is_blocked_by_credentials(self) -> bool:
        """Whether it waits for valid credentials, and no attempt may have reached the provider."""
        return self.error_code in (CREDENTIALS_MISSING_CODE, CREDENTIALS_REFUSED_CODE) and not self.is_outcome_unknown
