from django.conf import settings

from tefteri.companies.models import Company
from tefteri.contacts.models import Contact
from tefteri.core.models import AddressFields
from tefteri.documents.models import AddressSnapshot, Document, DocumentOrigin, PartySnapshot, ProviderSnapshot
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
    document.counterparty = _copy_counterparty(contact, original=document.related_document) if contact else None
    document.counterparty_name = document.counterparty["name"] if document.counterparty else ""
    provider = ProviderSnapshot(
        name=settings.PROVIDER_NAME, website=settings.PROVIDER_WEBSITE, license=settings.PROVIDER_LICENSE
    )
    document.provider = provider if document.type_rules.is_transmitted else None


def _copy_counterparty(contact: Contact, *, original: Document | None) -> PartySnapshot:
    """A document names the same taxpayer as its `original`, even if the contact's tax ID has changed since."""
    party = _copy_party(contact, country=contact.country, branch_number=contact.branch_number)
    # The copy on a previous program's document was not transmitted, so it may hold a typing error.
    if original and original.contact_id == contact.id and original.origin != DocumentOrigin.PREVIOUS_PROGRAM:
        original_party: PartySnapshot | None = original.counterparty
        if original_party and original_party["tax_id"] not in ("", party["tax_id"]):
            return original_party
    return party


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
