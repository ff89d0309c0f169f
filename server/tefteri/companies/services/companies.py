import io
from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.models import Company, Membership, Role, get_company_directory
from tefteri.companies.services.plans import can_own_another_company, get_owner_plan, lock_owned_companies
from tefteri.core.errors import DomainError, ForbiddenError, NotFoundError
from tefteri.core.events import publish_event
from tefteri.core.images import validate_image

MAX_LOGO_SIDE = 600


@transaction.atomic
def create_company(*, owner: User, details: Mapping[str, Any], company_id: UUID | None = None) -> tuple[Company, bool]:
    """Return the company and whether it is new. A repeated call with one `company_id` returns the first result."""
    owned_companies = lock_owned_companies(owner)
    if company_id and (existing_company := Company.objects.filter(id=company_id).first()):
        if existing_company.owner_id != owner.id:
            raise NotFoundError(field="id")
        return existing_company, False
    if not can_own_another_company(owned_companies):
        raise ForbiddenError(code="plan_upgrade_required", message="Owning a second company needs plan enterprise.")
    check_tax_id_is_unused(details["tax_id"], owned_companies)

    company = Company.objects.create(
        id=company_id or uuid4(), owner=owner, plan=get_owner_plan(owned_companies), **details
    )
    Membership.objects.create(company=company, user=owner, role=Role.ADMIN)
    record_audit_entry(company=company, user=owner, action="company.created", label=company.name)
    return company, True


@transaction.atomic
def update_company(*, company: Company, user: User, details: Mapping[str, Any]) -> None:
    changes = {name: value for name, value in details.items() if getattr(company, name) != value}
    if not changes:
        return
    if "tax_id" in changes:
        check_tax_id_is_unused(changes["tax_id"], lock_owned_companies(company.owner))
    for name, value in changes.items():
        setattr(company, name, value)
    company.save(update_fields=list(changes))
    record_audit_entry(company=company, user=user, action="company.updated", label=company.name, details=changes)
    publish_event(company_id=company.id, resource="company")


def check_tax_id_is_unused(tax_id: str, owned_companies: list[Company]) -> None:
    if any(company.tax_id == tax_id for company in owned_companies):
        raise DomainError(
            code="company_tax_id_taken", message=f"The owner has a company with tax_id {tax_id}.", field="tax_id"
        )


def set_company_logo(*, company: Company, user: User, upload: "UploadedFile[bytes]") -> None:
    """Store `upload` as a PNG, which also drops its metadata."""
    png_buffer = io.BytesIO()
    validate_image(upload, field="logo", max_side=MAX_LOGO_SIDE).convert("RGBA").save(png_buffer, "PNG")
    file_name = f"{get_company_directory(company.id)}/logo/{uuid4()}.png"
    replace_logo(company, user, default_storage.save(file_name, ContentFile(png_buffer.getvalue())))


def remove_company_logo(*, company: Company, user: User) -> None:
    replace_logo(company, user, "")


@transaction.atomic
def replace_logo(company: Company, user: User, file_name: str) -> None:
    previous_file_name = company.logo.name
    company.logo.name = file_name
    company.save(update_fields=["logo"])
    record_audit_entry(company=company, user=user, action="company.logo_changed", label=company.name)
    publish_event(company_id=company.id, resource="company")
    if previous_file_name:
        transaction.on_commit(lambda: default_storage.delete(previous_file_name), robust=True)
