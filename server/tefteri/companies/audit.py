from collections.abc import Mapping
from typing import Any
from uuid import UUID

from tefteri.accounts.models import User
from tefteri.companies.models import AuditEntry, Company


def record_audit_entry(
    *,
    company: Company,
    user: User | None,
    action: str,
    resource_id: UUID | None = None,
    label: str = "",
    details: Mapping[str, Any] | None = None,
) -> AuditEntry:
    """Append to the audit log.

    `action` is "<resource>.<past participle>", such as "document.issued"; the app maps it to Greek text. `label`
    names the record for people. `user` is None for an action of the server itself.
    """
    return AuditEntry.objects.create(
        company=company, user=user, action=action, resource_id=resource_id, label=label, details=dict(details or {})
    )
