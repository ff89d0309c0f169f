from uuid import UUID

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Membership
from tefteri.companies.roles import READER_ROLES
from tefteri.core.events import publish_event


def record_bank_change(membership: Membership, *, action: str, resource_id: UUID, label: str) -> None:
    record_audit_entry(
        company=membership.company, user=membership.user, action=action, resource_id=resource_id, label=label
    )
    publish_event(company_id=membership.company_id, resource="bank", roles=READER_ROLES)
