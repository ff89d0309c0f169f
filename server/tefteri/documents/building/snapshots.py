from django.conf import settings

from tefteri.companies.models import Company
from tefteri.contacts.models import Contact
from tefteri.core.models import AddressFields
from tefteri.documents.models import AddressSnapshot, Document, PartySnapshot, ProviderSnapshot
from tefteri.tax.countries import GREECE

EMPTY_ADDRESS = AddressSnapshot(street="", number="", postal_code="", city="")


def copy_address(record: AddressFields) -> AddressSnapshot:
    return AddressSnapshot(
        street=record.street, number=record.street_number, postal_code=record.postal_code, city=record.city
    )


def copy_parties(document: Document) -> None:
    """Copy the current details of the company, the contact and the provider onto `document`."""
    company, contact = document.company, document.contact
    document.issuer = _copy_party(company, country=GREECE, registry_number=company.registry_number)
    document.counterparty = (
        _copy_party(contact, country=contact.country, branch_number=contact.branch_number) if contact else None
    )
    document.counterparty_name = contact.name if contact else ""
    provider = ProviderSnapshot(
        name=settings.PROVIDER_NAME, website=settings.PROVIDER_WEBSITE, license=settings.PROVIDER_LICENSE
    )
    document.provider = provider if document.type_rules.is_transmitted else None


def _copy_party(
    party: Company | Contact, *, country: str, branch_number: int = 0, registry_number: str = ""
) -> PartySnapshot:
    return PartySnapshot(
        name=party.name,
        tax_id=party.tax_id,
        country=country,
        branch_number=branch_number,
        registry_number=registry_number,
        tax_office=party.tax_office,
        activity=party.activity,
        phone=party.phone,
        email=party.email,
        address=copy_address(party),
    )
