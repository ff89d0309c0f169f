from django.db.models import QuerySet

from tefteri.assistant.models import AssistantMessage, RecordName
from tefteri.companies.models import Membership, Role
from tefteri.companies.roles import READER_ROLES


def get_messages(membership: Membership) -> QuerySet[AssistantMessage]:
    """Return the member's history under their present role, newest first."""
    return AssistantMessage.objects.filter(membership=membership, role=membership.role).order_by("-created_at", "-id")


def get_visible_names(membership: Membership) -> QuerySet[RecordName]:
    """Return the contacts and products that the member may read. No other name reaches an answer."""
    if membership.role == Role.DRIVER:
        return RecordName.objects.none()
    names = RecordName.objects.filter(company_id=membership.company_id)
    return names if membership.role in READER_ROLES else names.filter(kind="product")
