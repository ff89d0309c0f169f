import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models, transaction

from tefteri.companies.models import Membership
from tefteri.delivery.models import OPEN_STATUSES
from tefteri.delivery.selectors import get_delivery_status
from tefteri.delivery.services.notes import build_status_error, start_notes
from tefteri.documents.transmission.worker import create_provider
from tefteri.provider.errors import ProviderError

logger = logging.getLogger(__name__)


class GroupQrObstacle(models.TextChoices):
    MARK_PENDING = "mark_pending"
    PROVIDER_UNAVAILABLE = "provider_unavailable"


@dataclass(frozen=True, kw_only=True)
class GroupQrResult:
    """Has either AADE's `url`, or the `obstacle` that leaves the app to draw an unofficial code."""

    url: str | None = None
    expires_at: datetime | None = None
    obstacle: GroupQrObstacle | None = None


def create_group_qr(*, membership: Membership, note_ids: Sequence[UUID]) -> GroupQrResult:
    """Start the notes and return one QR URL for them. A single note's is its own."""
    with transaction.atomic():
        notes = start_notes(membership=membership, note_ids=note_ids)
        for note in notes:
            if get_delivery_status(note) not in OPEN_STATUSES:
                raise build_status_error(note)

    qr_urls = [note.qr_url for note in notes]
    if not all(qr_urls):
        return GroupQrResult(obstacle=GroupQrObstacle.MARK_PENDING)
    if len(qr_urls) == 1:
        return GroupQrResult(url=qr_urls[0])
    provider = create_provider(membership.company_id)
    if provider is None:
        return GroupQrResult(obstacle=GroupQrObstacle.PROVIDER_UNAVAILABLE)
    try:
        group_qr = provider.generate_group_qr(qr_urls)
    except ProviderError as error:
        logger.warning("No group QR for company %s: %r", membership.company_id, error)
        return GroupQrResult(obstacle=GroupQrObstacle.PROVIDER_UNAVAILABLE)
    return GroupQrResult(url=group_qr.url, expires_at=group_qr.expires_at)
