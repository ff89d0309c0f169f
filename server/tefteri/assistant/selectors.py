from django.db.models import Case, QuerySet, TextField, Value, When
from django.db.models.functions import Cast

from tefteri.assistant.models import AssistantMessage
from tefteri.assistant.parsing.records import Record
from tefteri.catalog.models import Product
from tefteri.companies.models import Membership, Role
from tefteri.companies.roles import READER_ROLES
from tefteri.contacts.models import Contact, ContactKind


def get_messages(membership: Membership) -> QuerySet[AssistantMessage]:
    """Return the member's history under their present role, newest first."""
    return AssistantMessage.objects.filter(membership=membership, role=membership.role).order_by("-created_at", "-id")


def get_visible_records(membership: Membership) -> list[Record]:
    """Return the contacts and products that the role may read. No other name can appear in an answer."""
    # IDs are read as text, because building tens of thousands of UUID objects would take most of the request.
    text_id = Cast("id", TextField())
    records: list[Record] = []
    if membership.role in READER_ROLES:
        kind = Case(When(kind=ContactKind.SUPPLIER, then=Value("supplier")), default=Value("contact"))
        contacts = Contact.objects.filter(company=membership.company)
        records += map(Record._make, contacts.values_list(text_id, kind, "name", "tax_id"))
    if membership.role != Role.DRIVER:
        products = Product.objects.filter(company=membership.company)
        records += map(Record._make, products.values_list(text_id, Value("product"), "name", "code"))
    return records
