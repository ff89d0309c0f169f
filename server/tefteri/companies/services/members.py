"""The owner is always an admin and cannot be removed, so a company always keeps an admin."""

from uuid import UUID

from django.db import transaction

from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company, Membership, Role
from tefteri.companies.records import get_company_record
from tefteri.companies.roles import OFFICE_ROLES
from tefteri.companies.services.companies import check_tax_id_is_unused
from tefteri.companies.services.invitations import revoke_sent_invitations
from tefteri.companies.services.plans import can_own_another_company, get_owner_plan, lock_owned_companies
from tefteri.core.errors import ConflictError, ForbiddenError
from tefteri.core.events import publish_access_change, publish_event
from tefteri.core.locks import acquire_advisory_lock


@transaction.atomic
def change_member_role(*, actor: Membership, member_id: UUID, role: Role) -> Membership:
    member = lock_member(company=actor.company, member_id=member_id)
    if member.role != role:
        check_member_is_not_owner(member)
        member.role = role
        member.save(update_fields=["role"])
        record_member_change(actor=actor, member=member, action="member.role_changed")
        if role != Role.ADMIN:
            revoke_sent_invitations(actor=actor, inviter=member.user)
    return member


@transaction.atomic
def remove_member(*, actor: Membership, member_id: UUID) -> None:
    """End a membership. A member who names their own leaves the company."""
    member = lock_member(company=actor.company, member_id=member_id)
    check_member_is_not_owner(member)
    record_member_change(actor=actor, member=member, action="member.left" if member == actor else "member.removed")
    revoke_sent_invitations(actor=actor, inviter=member.user)
    member.delete()


@transaction.atomic
def transfer_ownership(*, actor: Membership, member_id: UUID) -> Membership:
    """Make a member the owner and an admin. The previous owner stays an admin."""
    member = lock_member(company=actor.company, member_id=member_id)
    company = member.company
    # Both owners are locked in a fixed order, so that two opposite transfers cannot deadlock.
    users = sorted([actor.user, member.user], key=lambda user: user.id)
    owned_companies = {user: lock_owned_companies(user) for user in users}
    if company not in owned_companies[actor.user]:
        raise ForbiddenError(code="owner_required", message="Only the owner can transfer the company.")
    if member == actor:
        return member
    new_owner_companies = owned_companies[member.user]
    if not can_own_another_company(new_owner_companies):
        raise ConflictError(code="new_owner_plan_too_small", message="The member owns a company on plan basic.")
    check_tax_id_is_unused(company.tax_id, new_owner_companies)

    company.owner = member.user
    company.plan = get_owner_plan(new_owner_companies or owned_companies[actor.user])
    company.save(update_fields=["owner", "plan"])
    member.role = Role.ADMIN
    member.save(update_fields=["role"])
    record_member_change(actor=actor, member=member, action="member.became_owner")
    publish_event(company_id=company.id, resource="company")
    return member


def lock_member(*, company: Company, member_id: UUID) -> Membership:
    """Serialize the company's membership changes, and return the member with the company's current owner."""
    acquire_advisory_lock(f"members:{company.id}")
    memberships = Membership.objects.select_related("user", "company")
    return get_company_record(memberships, company=company, record_id=member_id)


def check_member_is_not_owner(member: Membership) -> None:
    if member.is_owner:
        raise ConflictError(code="owner_must_stay_admin", message="Transfer the ownership first.")


def record_member_change(*, actor: Membership, member: Membership, action: str) -> None:
    record_audit_entry(
        company=actor.company, user=actor.user, action=action, label=member.user.email, details={"role": member.role}
    )
    publish_access_change(user_id=member.user_id)
    publish_event(company_id=actor.company_id, resource="members", roles=OFFICE_ROLES)
