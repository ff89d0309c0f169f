"""What has not reached myDATA."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, Min, OuterRef, Q, QuerySet

from tefteri.companies.models import Company
from tefteri.documents.models import Document, DocumentSide, DocumentStatus, Transmission, TransmissionStatus
from tefteri.documents.models.transmission import OPEN_TRANSMISSION_STATUSES
from tefteri.reports.periods import Period


@dataclass(frozen=True)
class TransmissionCounts:
    pending_count: int = 0
    # Rejected, or waiting for an admin to check with the provider.
    failed_count: int = 0
    next_attempt_at: datetime | None = None


def get_unsettled_transmissions(*, companies: list[Company]) -> QuerySet[Transmission]:
    """Return the open operations, and the latest rejection of each document that is still failed."""
    later_transmissions = Transmission.objects.filter(
        document_id=OuterRef("document_id"), operation=OuterRef("operation"), created_at__gt=OuterRef("created_at")
    )
    is_current_rejection = Q(~Exists(later_transmissions), document__status=DocumentStatus.FAILED)
    transmissions = Transmission.objects.filter(company__in=companies).exclude(status=TransmissionStatus.SUCCEEDED)
    return transmissions.filter(Q(status__in=OPEN_TRANSMISSION_STATUSES) | is_current_rejection)


def list_unsettled_transmissions(*, company: Company) -> QuerySet[Any]:
    """Rejections come first: the statuses sort as failed, needs_review, pending."""
    transmissions = get_unsettled_transmissions(companies=[company]).select_related("document")
    return transmissions.order_by("status", "created_at", "id")


def count_unsettled_transmissions(*, companies: list[Company]) -> dict[UUID, TransmissionCounts]:
    is_pending = Q(status=TransmissionStatus.PENDING)
    rows = (
        get_unsettled_transmissions(companies=companies)
        .values_list("company_id")
        .annotate(
            pending_count=Count("id", filter=is_pending),
            failed_count=Count("id", filter=~is_pending),
            first_attempt_at=Min("next_attempt_at", filter=is_pending),
        )
    )
    return defaultdict(TransmissionCounts, {company_id: TransmissionCounts(*counts) for company_id, *counts in rows})


def count_untransmitted_documents(*, company: Company, period: Period) -> int:
    """Count the sales and expenses of `period` that are queued or failed."""
    return Document.objects.filter(
        company_id=company.id,
        status__in=[DocumentStatus.QUEUED, DocumentStatus.FAILED],
        issue_date__range=(period.date_from, period.date_to),
        side__in=[DocumentSide.INCOME, DocumentSide.EXPENSE],
    ).count()
