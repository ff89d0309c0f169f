from collections.abc import Iterator

from tefteri.core.errors import DomainError
from tefteri.core.time import get_today
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.conversions import FINAL_STATUSES
from tefteri.documents.models import (
    Document,
    DocumentStatus,
    SeriesKind,
    Transmission,
    TransmissionOperation,
    TransmissionStatus,
)
from tefteri.tax.codes import INTERNAL_TRANSFER_PURPOSE, OTHER_MOVEMENT_PURPOSE, PaymentMethod
from tefteri.tax.countries import GREECE
from tefteri.tax.document_types import CounterpartyRule, DocumentGroup, is_country_allowed
from tefteri.tax.tax_ids import is_valid_tax_id

EARLIEST_ISSUE_YEAR = 2000


def find_counterparty_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    document, shipment = aggregate.document, aggregate.shipment
    rules, contact = document.type_rules, document.contact
    purpose = shipment.movement_purpose if shipment else None
    may_be_own_movement = not rules.has_values and purpose in (INTERNAL_TRANSFER_PURPOSE, OTHER_MOVEMENT_PURPOSE)
    if contact is None:
        is_optional = rules.counterparty == CounterpartyRule.OPTIONAL and not (rules.has_values and shipment)
        if not (is_optional or may_be_own_movement):
            yield DomainError(code="contact_required", message="contact_id is required.", field="contact_id")
        elif document.payment_method == PaymentMethod.CREDIT:
            message = "payment_method 'credit' requires contact_id."
            yield DomainError(code="credit_requires_contact", message=message, field="payment_method")
        return

    if not is_country_allowed(rules, contact.country):
        yield _build_country_error(document, contact.country)
    if not (rules.sends_counterparty or shipment):
        return
    # A note or a receipt may go to a consumer, who has no tax ID.
    is_tax_id_required = rules.has_values and rules.counterparty != CounterpartyRule.OPTIONAL
    if (contact.tax_id or is_tax_id_required) and not is_valid_tax_id(contact.tax_id, contact.country):
        message = f"The contact's tax_id '{contact.tax_id}' is not valid in {contact.country}."
        yield DomainError(code="contact_tax_id_invalid", message=message, field="contact_id")
    if (contact.country, contact.tax_id) == (GREECE, document.company.tax_id) and not may_be_own_movement:
        message = "The contact has the company's own tax_id."
        yield DomainError(code="contact_is_issuer", message=message, field="contact_id")
    if (contact.country != GREECE or shipment) and not (contact.street and contact.city):
        message = "The contact's address needs a street and a city."
        yield DomainError(code="contact_address_required", message=message, field="contact_id")


def _build_country_error(document: Document, country: str) -> DomainError:
    message = f"Type {document.document_type} does not accept a contact in {country}."
    match document.type_rules.counterparty:
        case CounterpartyRule.GREEK:
            return DomainError(code="contact_must_be_greek", message=message, field="contact_id")
        case CounterpartyRule.EU:
            return DomainError(code="contact_must_be_in_eu", message=message, field="contact_id")
        case _:
            return DomainError(code="contact_must_be_outside_eu", message=message, field="contact_id")


def find_original_errors(aggregate: DocumentAggregate) -> Iterator[DomainError]:
    document = aggregate.document
    rules, original = document.type_rules, document.related_document
    field = "related_document_id"
    if original is None:
        if rules.requires_original:
            yield DomainError(code="original_required", message=f"Type {rules.code} requires {field}.", field=field)
    elif original.document_type not in rules.original_types:
        message = f"Type {rules.code} cannot refer to type {original.document_type}."
        yield DomainError(code="original_type_invalid", message=message, field=field)
    elif original.status not in FINAL_STATUSES:
        message = f"The original has status '{original.status}'."
        if original.status == DocumentStatus.CANCELLED:
            yield DomainError(code="original_cancelled", message=message, field=field)
        else:
            yield DomainError(code="original_not_transmitted", message=message, field=field)
    elif original.contact_id != document.contact_id and (original.contact_id or rules.has_values):
        message = "contact_id differs from the original's contact."
        yield DomainError(code="original_contact_mismatch", message=message, field="contact_id")

    if aggregate.has_links and _is_any_source_being_cancelled(aggregate):
        message = "The cancellation of a source document is being transmitted."
        yield DomainError(code="original_cancelled", message=message, field=field)


def _is_any_source_being_cancelled(aggregate: DocumentAggregate) -> bool:
    source_ids = {line.source_line.document_id for line in aggregate.lines if line.source_line}
    if aggregate.document.related_document_id:
        source_ids.add(aggregate.document.related_document_id)
    return Transmission.objects.filter(
        document_id__in=source_ids,
        operation=TransmissionOperation.CANCELLATION,
        status=TransmissionStatus.PENDING,
    ).exists()


def find_header_errors(document: Document) -> Iterator[DomainError]:
    rules = document.type_rules
    series = document.series if document.number is None else None
    if series and (series.document_type != rules.code or series.is_archived or series.kind != SeriesKind.STANDARD):
        message = f"Series '{series.code}' cannot number a new document of type {rules.code}."
        yield DomainError(code="series_invalid", message=message, field="series_id")
    if document.due_date and document.due_date < document.issue_date:
        message = f"due_date {document.due_date} is before issue_date {document.issue_date}."
        yield DomainError(code="due_date_before_issue", message=message, field="due_date")
    if rules.requires_table_number and not document.table_number:
        yield DomainError(code="required", message="table_number is required.", field="table_number")
    if rules.group == DocumentGroup.CARD_RECEIPT and document.payment_method != PaymentMethod.CARD:
        message = f"Type {rules.code} requires payment_method 'card'."
        yield DomainError(code="card_payment_required", message=message, field="payment_method")
    if rules.is_recorded:
        yield from find_date_errors(document)
        yield from _find_supplier_number_errors(document)


def find_date_errors(document: Document) -> Iterator[DomainError]:
    """Check an `issue_date` that the user typed."""
    if document.issue_date > get_today() or document.issue_date.year < EARLIEST_ISSUE_YEAR:
        message = f"issue_date {document.issue_date} is in the future or before {EARLIEST_ISSUE_YEAR}."
        yield DomainError(code="issue_date_invalid", message=message, field="issue_date")
    elif (original := document.related_document) and document.issue_date < original.issue_date:
        yield DomainError(
            code="date_before_original",
            message=f"issue_date {document.issue_date} is before the original's {original.issue_date}.",
            field="issue_date",
            params={"date": original.issue_date.isoformat()},
        )


def _find_supplier_number_errors(document: Document) -> Iterator[DomainError]:
    if document.contact_id is None:
        return
    if not document.external_number:
        yield DomainError(code="required", message="external_number is required.", field="external_number")
        return
    recorded_documents = Document.objects.posted().filter(
        contact_id=document.contact_id, sign=document.sign, external_number__iexact=document.external_number
    )
    if duplicate := recorded_documents.first():
        yield DomainError(
            code="supplier_number_duplicate",
            message=f"external_number '{document.external_number}' is already recorded as {duplicate.label}.",
            field="external_number",
            params={"label": duplicate.label},
        )
