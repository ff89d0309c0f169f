"""A plan belongs to an owner: all companies that one user owns have the same plan."""

from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company, Plan
from tefteri.core.errors import ConflictError, ForbiddenError
from tefteri.core.events import publish_event
from tefteri.core.locks import acquire_advisory_lock

MAX_BASIC_COMPANY_COUNT = 1


def lock_owned_companies(owner: User) -> list[Company]:
    """Return the owner's companies. Until the transaction ends, no other one changes that set or its plan."""
    acquire_advisory_lock(f"owner:{owner.id}")
    return list(Company.objects.filter(owner=owner).order_by("created_at"))


def get_owner_plan(owned_companies: list[Company]) -> Plan:
    return Plan(owned_companies[0].plan) if owned_companies else Plan.BASIC


def can_own_another_company(owned_companies: list[Company]) -> bool:
    return get_owner_plan(owned_companies) == Plan.ENTERPRISE or len(owned_companies) < MAX_BASIC_COMPANY_COUNT


@transaction.atomic
def change_plan(*, owner: User, plan: Plan) -> None:
    companies = lock_owned_companies(owner)
    if not companies:
        raise ForbiddenError(code="owner_required", message="Only the owner of a company has a plan to change.")
    if plan == get_owner_plan(companies):
        return
    if plan == Plan.BASIC and len(companies) > MAX_BASIC_COMPANY_COUNT:
        raise ConflictError(
            code="too_many_companies_for_plan",
            message=f"The user owns {len(companies)} companies; plan basic allows {MAX_BASIC_COMPANY_COUNT}.",
            params={"company_count": len(companies)},
        )
    Company.objects.filter(owner=owner).update(plan=plan)
    for company in companies:
        record_audit_entry(company=company, user=owner, action="plan.changed", details={"plan": plan})
        publish_event(company_id=company.id, resource="company")
