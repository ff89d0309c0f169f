import logging
from collections.abc import Mapping
from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string

from tefteri.core.errors import UnavailableError

logger = logging.getLogger(__name__)


def send_template_email(*, recipient: str, template_name: str, context: Mapping[str, Any]) -> None:
    """Send a plain-text email. The template's first line is the subject, and the rest is the body."""
    subject, _, body = render_to_string(template_name, dict(context)).strip().partition("\n")
    try:
        send_mail(subject, body.strip(), from_email=None, recipient_list=[recipient])
    except OSError as error:
        # Only the error's type is logged, because an SMTP reply can quote the message.
        logger.warning("Email %s was not sent: %s", template_name, type(error).__name__)
        raise UnavailableError(code="email_unavailable", message="The mail server did not take the email.") from error
