"""Email that a member sends to a contact in the company's name."""

import datetime
import logging
from email.utils import formataddr, parseaddr
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import timezone
from rest_framework import serializers

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import AuditEntry, Membership
from tefteri.core.errors import RateLimitError, UnavailableError
from tefteri.core.formatting import join_details
from tefteri.core.pdf.rendering import PDF_CONTENT_TYPE, PdfFile

logger = logging.getLogger(__name__)

MAX_EMAILS_PER_DAY = 300
MAX_MESSAGE_LENGTH = 2000
AUDIT_ACTION_SUFFIX = ".emailed"


class EmailRequestSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)
    message = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True, default="")


def send_company_email(
    *,
    membership: Membership,
    recipient: str,
    subject: str,
    paragraphs: list[str],
    attachment: PdfFile,
    action: str,
    resource_id: UUID,
) -> None:
    """Send a plain-text email, signed by the company, and audit it. `action` ends in AUDIT_ACTION_SUFFIX.

    The call waits for the SMTP server, so that the member learns of a failure.
    """
    company = membership.company
    _check_daily_limit(membership)
    signature = join_details(company.name, company.phone, company.email, separator="\n")
    sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)[1]
    message = EmailMessage(
        subject=_convert_to_one_line(f"{subject} · {company.name}"),
        body=join_details(*paragraphs, signature, separator="\n\n"),
        from_email=formataddr((_convert_to_one_line(company.name), sender_address)),
        to=[recipient],
        reply_to=[company.email or membership.user.email],
    )
    message.attach(attachment.name, attachment.content, PDF_CONTENT_TYPE)
    try:
        message.send()
    except OSError as error:
        logger.warning("Email for %s %s was not sent: %s", action, resource_id, type(error).__name__)
        raise UnavailableError(code="email_unavailable", message="The SMTP server did not accept the email.") from error
    record_audit_entry(
        company=company,
        user=membership.user,
        action=action,
        resource_id=resource_id,
        label=subject,
        details={"recipient": recipient},
    )


def _check_daily_limit(membership: Membership) -> None:
    sent_emails = AuditEntry.objects.filter(
        company=membership.company,
        created_at__gte=timezone.now() - datetime.timedelta(days=1),
        action__endswith=AUDIT_ACTION_SUFFIX,
    )
    if sent_emails.count() >= MAX_EMAILS_PER_DAY:
        raise RateLimitError(
            code="email_limit_reached",
            message=f"The company has sent {MAX_EMAILS_PER_DAY} emails in the last 24 hours.",
            params={"limit": MAX_EMAILS_PER_DAY},
        )


def _convert_to_one_line(text: str) -> str:
    return " ".join(text.split())
