from uuid import UUID

from django.db.models import QuerySet

from tefteri.companies.models import Company
from tefteri.contacts.models import Contact, ContactKind
from tefteri.core.search import search_by_name


def search_contacts(
    *,
    company: Company,
    search: str = "",
    kind: str | None = None,
    tax_id: str | None = None,
    price_list_id: UUID | None = None,
    has_balance: bool = False,
    is_archived: bool = False,
) -> QuerySet[Contact]:
    """Return the matching contacts, best match first. A contact of kind `both` matches every `kind`."""
    contacts = Contact.objects.filter(company=company, is_archived=is_archived)
    if kind:
        contacts = contacts.filter(kind__in=[kind, ContactKind.BOTH])
    if tax_id:
        contacts = contacts.filter(tax_id=tax_id)
    if price_list_id:
        contacts = contacts.filter(price_list_id=price_list_id)
    if has_balance:
        contacts = contacts.exclude(balance_cents=0)
    return search_by_name(contacts, search)
