from uuid import UUID

from django.db.models import F
from django.utils import timezone
from rest_framework.request import Request

from tefteri.accounts.authentication import BearerAuthentication, BearerScheme
from tefteri.accounts.models import User
from tefteri.accounts.tokens import renew_token
from tefteri.companies.models import Membership
from tefteri.core.errors import DomainError, NotFoundError

# Every request runs this query, so its joins are built once.
MEMBERSHIPS_WITH_TOKENS = (
    Membership.objects.select_related("company", "user")
    .alias(token_key_hash=F("user__tokens__key_hash"), token_expires_at=F("user__tokens__expires_at"))
    .annotate(token_last_used_at=F("user__tokens__last_used_at"))
)


def authenticate_membership(*, key_hash: str, company_id: UUID) -> Membership | None:
    """Check the token and load its user's membership, user and company, in one query."""
    memberships = MEMBERSHIPS_WITH_TOKENS.filter(
        company_id=company_id, token_key_hash=key_hash, token_expires_at__gt=timezone.now()
    )
    membership = next(iter(memberships), None)
    if membership is not None:
        renew_token(key_hash=key_hash, last_used_at=membership.token_last_used_at)
    return membership


def parse_company_id(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None


class MembershipAuthentication(BearerAuthentication):
    """Authenticates the bearer token together with X-Company-Id. `request.auth` is the Membership."""

    def authenticate_key_hash(self, request: Request, key_hash: str) -> tuple[User, Membership]:
        company_id = parse_company_id(request.META.get("HTTP_X_COMPANY_ID", ""))
        membership = authenticate_membership(key_hash=key_hash, company_id=company_id) if company_id else None
        if membership is not None:
            return membership.user, membership

        # A bad token takes precedence over a bad company, because the app signs out on 401.
        super().authenticate_key_hash(request, key_hash)
        if company_id is None:
            raise DomainError(code="company_required", message="The X-Company-Id header must be a UUID.")
        raise NotFoundError(code="company_not_found", message=f"The user is not a member of company {company_id}.")


class MembershipScheme(BearerScheme):
    target_class = MembershipAuthentication
    name = "memberBearer"
