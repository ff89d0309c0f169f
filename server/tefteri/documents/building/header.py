"""The document's own fields and its shipment. A field that the type does not have is dropped."""

from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from tefteri.companies.models import CompanyModel, Membership, Role
from tefteri.companies.records import get_company_record
from tefteri.companies.roles import OFFICE_ROLES
from tefteri.contacts.models import Contact
from tefteri.core.time import get_today
from tefteri.documents.building.snapshots import EMPTY_ADDRESS, copy_address, copy_parties
from tefteri.documents.content import DocumentContent, ShipmentContent
from tefteri.documents.models import AddressSnapshot, Document, DocumentSide, Series, Shipment
from tefteri.inventory.models import Warehouse
from tefteri.inventory.selectors import get_active_warehouse_id
from tefteri.tax.codes import DEFAULT_TRANSPORT_TYPE, INTERNAL_TRANSFER_PURPOSE, SALE_PURPOSE, PaymentMethod
from tefteri.tax.document_types import DOCUMENT_TYPES, CounterpartyRule, DocumentGroup, DocumentType

RecordT = TypeVar("RecordT", bound=CompanyModel)


def apply_header(document: Document, content: DocumentContent) -> None:
    table_row = DOCUMENT_TYPES[content.document_type]
    original_id = content.related_document_id if table_row.original_types else None
    original = _get_optional_record(document, Document.objects.all(), original_id, "related_document_id")
    contact_id = content.contact_id or (original.contact_id if original else None)

    document.document_type = content.document_type
    document.related_document = original
    document.contact = _get_optional_record(document, Contact.objects.all(), contact_id, "contact_id")
    warehouse_id = content.warehouse_id or (get_active_warehouse_id(original.warehouse) if original else None)
    document.warehouse = _get_optional_record(document, Warehouse.objects.all(), warehouse_id, "warehouse_id")
    document.is_self_billing = table_row.allows_self_billing and (original or content).is_self_billing

    rules = document.type_rules
    if document.number is None:
        document.series = _get_optional_record(document, Series.objects.all(), content.series_id, "series_id")
        document.series_code = document.series.code if document.series else ""
        document.issue_date = content.issue_date if rules.is_recorded and content.issue_date else get_today()
        document.external_number = content.external_number if rules.is_recorded else ""
        document.listed_at = timezone.now()
    document.side = _get_side(rules)
    document.sign = -1 if rules.is_credit else 1
    document.prices_include_vat = rules.prices_include_vat
    document.payment_method = (content.payment_method or _get_default_method(document)) if rules.has_payment else ""
    document.due_date = content.due_date if document.payment_method == PaymentMethod.CREDIT else None
    document.notes = content.notes
    document.table_number = content.table_number if rules.requires_table_number else ""
    copy_parties(document)


def build_shipment(document: Document, content: ShipmentContent | None) -> Shipment | None:
    rules = document.type_rules
    if not (rules.requires_shipment or rules.requires_receiving_purpose or (rules.allows_shipment and content)):
        return None
    content = content or ShipmentContent()
    if rules.requires_receiving_purpose:
        return Shipment(
            document=document,
            receiving_purpose=content.receiving_purpose,
            purpose_title=content.purpose_title,
            loading_address=EMPTY_ADDRESS,
            delivery_address=EMPTY_ADDRESS,
        )

    purpose = content.movement_purpose or SALE_PURPOSE
    destination_id = content.destination_warehouse_id if purpose == INTERNAL_TRANSFER_PURPOSE else None
    destination = _get_optional_record(
        document, Warehouse.objects.all(), destination_id, "shipment.destination_warehouse_id"
    )
    recipient = destination or document.contact
    drivers = Membership.objects.filter(role__in=OFFICE_ROLES | {Role.DRIVER})
    return Shipment(
        document=document,
        movement_purpose=purpose,
        purpose_title=content.purpose_title,
        transport_type=content.transport_type or DEFAULT_TRANSPORT_TYPE,
        vehicle_number=content.vehicle_number,
        carrier_tax_id=content.carrier_tax_id,
        dispatch_date=content.dispatch_date,
        dispatch_time=content.dispatch_time,
        loading_address=_select_address(
            content.loading_address,
            copy_address(document.warehouse) if document.warehouse else None,
            copy_address(document.company),
        ),
        delivery_address=_select_address(content.delivery_address, copy_address(recipient) if recipient else None),
        destination_warehouse=destination,
        driver=_get_optional_record(document, drivers, content.driver_id, "shipment.driver_id"),
        is_recipient_non_obligated=content.is_recipient_non_obligated,
    )


def _get_optional_record(
    document: Document, records: QuerySet[RecordT], record_id: UUID | None, field: str
) -> RecordT | None:
    if record_id is None:
        return None
    return get_company_record(records, company=document.company, record_id=record_id, field=field)


def _get_side(rules: DocumentType) -> DocumentSide:
    if rules.sales_sign:
        return DocumentSide.INCOME
    return DocumentSide.EXPENSE if rules.purchases_sign else DocumentSide.NONE


def _get_default_method(document: Document) -> PaymentMethod:
    group = document.type_rules.group
    if group == DocumentGroup.CARD_RECEIPT:
        return PaymentMethod.CARD
    is_paid_at_once = group in (DocumentGroup.RETAIL, DocumentGroup.SELF_SUPPLY)
    has_no_account = document.contact is None and document.type_rules.counterparty == CounterpartyRule.OPTIONAL
    return PaymentMethod.CASH if is_paid_at_once or has_no_account else PaymentMethod.CREDIT


def _select_address(*candidates: AddressSnapshot | None) -> AddressSnapshot:
    """Return the first of `candidates` that is not blank."""
    return next((address for address in candidates if address and any(address.values())), EMPTY_ADDRESS)
