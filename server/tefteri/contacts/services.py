from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from tefteri.companies.models import Company
from tefteri.companies.roles import READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.deletion import delete_unused_record
from tefteri.core.errors import DomainError, raise_errors
from tefteri.core.events import publish_event
from tefteri.tax.countries import COUNTRY_NAMES, GREECE
from tefteri.tax.tax_ids import is_valid_tax_id, normalize_tax_id

GREEK_POSTAL_CODE_LENGTH = 5


def create_contact(*, company: Company, contact_id: UUID, fields: Mapping[str, Any]) -> Contact:
    contact = Contact(id=contact_id, company=company, **fields)
    normalize_contact(contact)
    raise_errors(find_contact_errors(contact))
    contact.save(force_insert=True)
    publish_contact_change(company_id=company.id, contact_id=contact.id)
    return contact


def update_contact(*, contact: Contact, fields: Mapping[str, Any]) -> None:
    for name, value in fields.items():
        setattr(contact, name, value)
    normalize_contact(contact)
    raise_errors(find_contact_errors(contact))
    # Saving every column would overwrite a concurrent change of `balance_cents`.
    contact.save(update_fields={*fields, "tax_id", "postal_code"})
    publish_contact_change(company_id=contact.company_id, contact_id=contact.id)


@transaction.atomic
def delete_contact(*, contact: Contact) -> None:
    publish_contact_change(company_id=contact.company_id, contact_id=contact.id)
    delete_unused_record(contact)


def normalize_contact(contact: Contact) -> None:
    contact.tax_id = normalize_tax_id(contact.tax_id, contact.country)
    if contact.country == GREECE:
        contact.postal_code = contact.postal_code.replace(" ", "")


def find_contact_errors(contact: Contact) -> list[DomainError]:
    """Return the rules that the normalized `contact` breaks."""
    if contact.country not in COUNTRY_NAMES:
        return [DomainError(code="invalid_country", message=f"Unknown country '{contact.country}'.", field="country")]
    errors = []
    if contact.tax_id and not is_valid_tax_id(contact.tax_id, contact.country):
        message = f"tax_id '{contact.tax_id}' is not valid in country {contact.country}."
        errors.append(DomainError(code="invalid_tax_id", message=message, field="tax_id"))
    postal_code = contact.postal_code
    is_greek_postal_code = len(postal_code) == GREEK_POSTAL_CODE_LENGTH and postal_code.isdecimal()
    if contact.country == GREECE and postal_code and not is_greek_postal_code:
        message = f"postal_code '{postal_code}' must have {GREEK_POSTAL_CODE_LENGTH} digits."
        errors.append(DomainError(code="invalid_postal_code", message=message, field="address.postal_code"))
    return errors


def publish_contact_change(*, company_id: UUID, contact_id: UUID | None = None) -> None:
    publish_event(company_id=company_id, resource="contacts", resource_id=contact_id, roles=READER_ROLES)
