import functools
from collections.abc import Iterator
from itertools import islice
from typing import Any, TypeVar
from uuid import UUID, uuid4

from django.db import connection
from django.db.models import Model, Q
from django.utils import timezone
from rest_framework.request import Request

from tefteri.accounts.authentication import BearerAuthentication, BearerScheme
from tefteri.accounts.models import User
from tefteri.accounts.tokens import renew_token
from tefteri.companies.models import Company, Membership
from tefteri.core.errors import DomainError, NotFoundError

ModelT = TypeVar("ModelT", bound=Model)


@functools.cache
def compile_membership_query() -> str:
    """Return SQL whose parameters are the company's ID, the token's hash and the time.

    Every request runs this query, and compiling it takes longer than running it.
    """
    memberships = (
        Membership.objects.filter(company_id=uuid4())
        .filter(Q(user__tokens__key_hash="") & Q(user__tokens__expires_at__gt=timezone.now()))
        .values_list(
            *list_columns(Membership),
            *(f"company__{name}" for name in list_columns(Company)),
            *(f"user__{name}" for name in list_columns(User)),
            "user__tokens__last_used_at",
        )
    )
    return memberships.query.sql_with_params()[0]


def list_columns(model: type[Model]) -> list[str]:
    return [field.attname for field in model._meta.concrete_fields]


def read_record(model: type[ModelT], values: Iterator[Any]) -> ModelT:
    """Build a stored record from the next `values`, one per column of `model`."""
    columns = list_columns(model)
    return model.from_db(connection.alias, columns, list(islice(values, len(columns))))


def authenticate_membership(*, key_hash: str, company_id: UUID) -> Membership | None:
    """Check the token and load its user's membership, user and company, in one query."""
    with connection.cursor() as cursor:
        cursor.execute(compile_membership_query(), [company_id, key_hash, timezone.now()])
        row = cursor.fetchone()
    if row is None:
        return None
    values = iter(row)
    membership = read_record(Membership, values)
    membership.company = read_record(Company, values)
    membership.user = read_record(User, values)
    renew_token(key_hash=key_hash, last_used_at=next(values))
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
