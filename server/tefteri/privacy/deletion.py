from uuid import UUID

import pgtrigger
from celery import signature
from django.db import connection, transaction
from django.db.models import CASCADE, ForeignObjectRel, Model, Q, QuerySet
from django.utils import timezone

from tefteri.accounts.models import SignInCode, User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import AuditEntry, Company, Invitation, Membership, get_company_directory
from tefteri.companies.roles import OFFICE_ROLES
from tefteri.companies.services.plans import lock_owned_companies
from tefteri.core.errors import DomainError
from tefteri.core.events import publish_access_change, publish_event
from tefteri.core.tasks import enqueue_task
from tefteri.privacy.company_data import delete_stored_directory, get_company_querysets
from tefteri.privacy.models import PendingDirectoryDeletion


@transaction.atomic
def delete_account(*, user: User, confirmation: str) -> None:
    """Delete the user's companies and personal rows. The user's row stays, anonymized, for other companies' records."""
    if confirmation.lower() != user.email:
        raise DomainError(
            code="confirmation_mismatch", message="confirmation must be the account's email.", field="confirmation"
        )
    for company in lock_owned_companies(user):
        delete_company(company.id)

    for membership in Membership.objects.filter(user=user).select_related("company"):
        record_audit_entry(
            company=membership.company, user=user, action="member.left", details={"role": membership.role}
        )
        publish_event(company_id=membership.company_id, resource="members", roles=OFFICE_ROLES)
    delete_personal_rows(user)
    publish_access_change(user_id=user.id)

    user.email = f"{user.id}@deleted.invalid"
    user.display_name = ""
    user.deleted_at = timezone.now()
    user.save()


def delete_personal_rows(user: User) -> None:
    """Delete the rows whose key to the user cascades, such as tokens, and those that hold the email address."""
    for relation in User._meta.get_fields(include_hidden=True):
        if isinstance(relation, ForeignObjectRel) and relation.on_delete is CASCADE:
            relation.related_model._base_manager.filter(**{relation.field.name: user}).delete()
    SignInCode.objects.filter(email=user.email).delete()
    Invitation.objects.filter(Q(email=user.email) | Q(invited_by=user)).delete()
    with pgtrigger.ignore("companies.AuditEntry:append_only"):
        AuditEntry.objects.filter(label=user.email).update(label="")


@transaction.atomic
def delete_company(company_id: UUID) -> None:
    """Delete every row of the company now, and its files after commit."""
    # The row lock makes a concurrent write to the company fail on its foreign key.
    company = Company.objects.select_for_update().get(id=company_id)
    for user_id in company.memberships.values_list("user_id", flat=True):
        publish_access_change(user_id=user_id)
    with pgtrigger.ignore():
        for queryset in reversed(get_company_querysets(company_id)):
            delete_rows(queryset)
    PendingDirectoryDeletion.objects.create(directory=get_company_directory(company_id))
    enqueue_task(signature("tefteri.privacy.tasks.delete_company_files"))


def delete_rows(queryset: QuerySet[Model]) -> None:
    """Delete with one statement. `QuerySet.delete` would load every row, and stop at protected keys.

    The database checks foreign keys at commit, so tables that refer to each other can go in any order.
    """
    options, quote_name = queryset.model._meta, connection.ops.quote_name
    select_sql, parameters = queryset.order_by().values("pk").query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.execute(
            f"DELETE FROM {quote_name(options.db_table)} WHERE {quote_name(str(options.pk.column))} IN ({select_sql})",
            parameters,
        )


def delete_pending_directories() -> None:
    for pending_deletion in PendingDirectoryDeletion.objects.all():
        delete_stored_directory(pending_deletion.directory)
        pending_deletion.delete()
