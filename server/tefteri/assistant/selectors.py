from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db.models import Case, F, Func, IntegerField, QuerySet, Sum, TextField, Value, When
from django.db.models.functions import Cast

from tefteri.assistant.models import AssistantMessage
from tefteri.assistant.parsing.records import Record, RecordIndex
from tefteri.catalog.models import Product
from tefteri.companies.models import Membership, Role
from tefteri.companies.roles import READER_ROLES
from tefteri.contacts.models import Contact, ContactKind

CACHED_INDEX_COUNT = 8
RECORD_COLUMNS = ("text_id", "record_kind", "name", "code")


def get_messages(membership: Membership) -> QuerySet[AssistantMessage]:
    """Return the member's history under their present role, newest first."""
    return AssistantMessage.objects.filter(membership=membership, role=membership.role).order_by("-created_at", "-id")


def get_visible_record_rows(company_id: UUID, role: str) -> list[QuerySet[Any]]:
    """Return the contacts and products that `role` may read, as `Record` fields. No other name reaches an answer."""
    text_id = Cast("id", TextField())
    contact_kind = Case(When(kind=ContactKind.SUPPLIER, then=Value("supplier")), default=Value("contact"))
    contacts = Contact.objects.annotate(text_id=text_id, record_kind=contact_kind, code=F("tax_id"))
    products = Product.objects.annotate(text_id=text_id, record_kind=Value("product"))
    visible: list[QuerySet[Any]] = [] if role == Role.DRIVER else [products]
    if role in READER_ROLES:
        visible.insert(0, contacts)
    return [records.filter(company_id=company_id).values_list(*RECORD_COLUMNS) for records in visible]


@lru_cache(maxsize=CACHED_INDEX_COUNT)
def build_record_index(company_id: UUID, role: str, checksums: tuple[int | None, ...]) -> RecordIndex:
    """`checksums` is only part of the cache key, so that a changed record gives a new index."""
    return RecordIndex([Record(*row) for rows in get_visible_record_rows(company_id, role) for row in rows])


def get_record_index(membership: Membership) -> RecordIndex:
    """Indexing 40,000 names takes several hundred milliseconds, and checking that they are unchanged a few."""
    row_hash = Func(
        Func(*RECORD_COLUMNS, function="concat", output_field=TextField()),
        function="hashtext",
        output_field=IntegerField(),
    )
    checksums = tuple(
        rows.aggregate(checksum=Sum(row_hash))["checksum"]
        for rows in get_visible_record_rows(membership.company_id, membership.role)
    )
    return build_record_index(membership.company_id, membership.role, checksums)
