from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import AuditEntry, Invitation, Membership, Role
from tefteri.companies.records import get_company_record
from tefteri.companies.roles import OFFICE_ROLES
from tefteri.core.errors import DomainError, NotFoundError, RateLimitError
from tefteri.core.events import publish_event
from tefteri.core.mail import send_template_email

INVITATION_LIFETIME = timedelta(days=14)
MAX_INVITATIONS_PER_DAY = 50


def invite_member(*, actor: Membership, email: str, role: Role) -> Invitation:
    """Email an invitation, then store it. Inviting an address again replaces its role and expiry."""
    if Membership.objects.filter(company=actor.company, user__email=email).exists():
        raise DomainError(code="already_member", message="email belongs to a member of the company.", field="email")
    check_invitation_rate(actor)
    send_template_email(
        recipient=email,
        template_name="companies/invitation.txt",
        context={"inviter": actor.user, "company": actor.company, "email": email, "days": INVITATION_LIFETIME.days},
    )
    with transaction.atomic():
        invitation, _ = Invitation.objects.update_or_create(
            company=actor.company,
            email=email,
            defaults={"role": role, "invited_by": actor.user, "expires_at": timezone.now() + INVITATION_LIFETIME},
        )
        record_invitation_change(invitation, user=actor.user, action="invitation.sent")
    return invitation


@transaction.atomic
def revoke_invitation(*, actor: Membership, invitation_id: UUID) -> None:
    invitation = get_company_record(Invitation.objects.all(), company=actor.company, record_id=invitation_id)
    record_invitation_change(invitation, user=actor.user, action="invitation.revoked")
    invitation.delete()


def revoke_sent_invitations(*, actor: Membership, inviter: User) -> None:
    """Revoke the invitations of `inviter`, who is no longer an admin of the actor's company."""
    for invitation in Invitation.objects.filter(company=actor.company, invited_by=inviter).select_for_update():
        revoke_invitation(actor=actor, invitation_id=invitation.id)


@transaction.atomic
def accept_invitation(*, user: User, invitation_id: UUID) -> Membership:
    invitation = consume_invitation(user=user, invitation_id=invitation_id, action="invitation.accepted")
    membership, _ = Membership.objects.get_or_create(
        company=invitation.company, user=user, defaults={"role": invitation.role}
    )
    return membership


@transaction.atomic
def decline_invitation(*, user: User, invitation_id: UUID) -> None:
    consume_invitation(user=user, invitation_id=invitation_id, action="invitation.declined")


def get_received_invitations(user: User) -> QuerySet[Invitation]:
    invitations = Invitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
    return invitations.select_related("company", "invited_by")


def consume_invitation(*, user: User, invitation_id: UUID, action: str) -> Invitation:
    invitation = get_received_invitations(user).select_for_update(of=["self"]).filter(id=invitation_id).first()
    if invitation is None:
        raise NotFoundError(code="invitation_not_found", message="The invitation was revoked, used or has expired.")
    record_invitation_change(invitation, user=user, action=action)
    invitation.delete()
    return invitation


def check_invitation_rate(actor: Membership) -> None:
    recent_entries = AuditEntry.objects.filter(company=actor.company, created_at__gt=timezone.now() - timedelta(days=1))
    if recent_entries.filter(action="invitation.sent").count() >= MAX_INVITATIONS_PER_DAY:
        raise RateLimitError(
            code="too_many_invitations",
            message=f"A company can send {MAX_INVITATIONS_PER_DAY} invitations a day.",
            params={"max_count": MAX_INVITATIONS_PER_DAY},
        )


def record_invitation_change(invitation: Invitation, *, user: User, action: str) -> None:
    record_audit_entry(
        company=invitation.company, user=user, action=action, label=invitation.email, details={"role": invitation.role}
    )
    publish_event(company_id=invitation.company_id, resource="members", roles=OFFICE_ROLES)
