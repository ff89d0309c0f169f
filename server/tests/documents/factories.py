"""Documents for tests, made through the services."""

from decimal import Decimal
from itertools import count
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from tefteri.documents.content import DocumentContent, LineContent, ShipmentContent
from tefteri.documents.models import Series, SeriesKind
from tefteri.documents.services.drafts import create_draft
from tefteri.documents.services.issue import issue_document
from tefteri.documents.services.sales import post_sale
from tefteri.documents.transmission.queue import retry_document_transmissions
from tefteri.documents.transmission.worker import transmit_due
from tefteri.provider.errors import ProviderUnavailableError, RejectedError, RejectionReason
from tefteri.provider.interface import Acceptance
from tefteri.provider.uid import calculate_uid
from tests.contacts.factories import ContactFactory

_marks = count(400_000_000_000_001)


class FakeProvider:
    """Accepts every call, except that it raises the items of `errors` first, one per call."""

    def __init__(self, *errors):
        self.errors = list(errors)
        self.calls = []

    def submit_document(self, document):
        mark = self._record_call("submit_document", document)
        uid = calculate_uid(document)
        return Acceptance(mark=mark, uid=uid, qr_url=f"https://example.test/qr/{uid}", authentication_code="AUTH")

    def cancel_document(self, **arguments):
        return self._record_call("cancel_document", arguments)

    def register_transfer(self, transfer):
        return self._record_call("register_transfer", transfer)

    def confirm_delivery_outcome(self, **arguments):
        return self._record_call("confirm_delivery_outcome", arguments)

    def confirm_delivery_return(self, **arguments):
        return self._record_call("confirm_delivery_return", arguments)

    def _record_call(self, method_name, arguments):
        self.calls.append((method_name, arguments))
        if self.errors:
            raise self.errors.pop(0)
        return str(next(_marks))


def build_line(product=None, quantity=1, **fields):
    """Return a line of `product`, or a free-text line of 10.00 a unit."""
    defaults = {"product_id": product.id} if product else {"description": "Υπηρεσία", "unit_price_cents": 1000}
    return LineContent(quantity=Decimal(quantity), **(defaults | fields))


def build_shipment(**fields):
    return ShipmentContent(**({"vehicle_number": "ΙΚΧ1234"} | fields))


def create_document_draft(membership, document_type="1.1", *, lines=None, **fields):
    """Return a draft. Pass `contact`, or None for no contact; a new Greek customer is the default."""
    company = membership.company
    is_linked = "related_document_id" in fields
    contact = fields.pop("contact") if "contact" in fields else None if is_linked else ContactFactory(company=company)
    if document_type.startswith("9."):
        fields.setdefault("shipment", build_shipment())
    content = DocumentContent(
        document_type=document_type,
        contact_id=contact.id if contact else None,
        lines=[build_line()] if lines is None else lines,
        **fields,
    )
    return create_draft(company=company, user=membership.user, content=content).document


def issue_draft(membership, draft):
    return issue_document(company=membership.company, user=membership.user, document_id=draft.id).document


def create_issued_document(membership, document_type="1.1", **fields):
    """Return a document that is queued, or issued if its type is not transmitted."""
    return issue_draft(membership, create_document_draft(membership, document_type, **fields))


def run_transmissions(document, *errors):
    """Send all that is due in the document's company, reload `document`, and return the provider."""
    provider = FakeProvider(*errors)
    transmit_due(document.company_id, create_provider=lambda company_id: provider)
    document.refresh_from_db()
    return provider


def create_transmitted_document(membership, document_type="1.1", **fields):
    document = create_issued_document(membership, document_type, **fields)
    run_transmissions(document)
    return document


def build_rejection(code="102", message="The tax ID is not an active business"):
    return RejectedError([RejectionReason(code, message)])


def build_timeout():
    return ProviderUnavailableError("read timeout", may_have_arrived=True)


def create_failed_document(membership, document_type="1.1", *, error_code="102", **fields):
    document = create_issued_document(membership, document_type, **fields)
    run_transmissions(document, build_rejection(error_code))
    return document


def create_document_to_review(membership):
    """Return a queued invoice that was refused after an attempt that may have arrived."""
    document = create_issued_document(membership)
    run_transmissions(document, build_timeout())
    retry_document_transmissions(document)
    run_transmissions(document, build_rejection("238", "issueDate is not today"))
    return document


def create_register_sale(membership, *, lines=None, **arguments):
    """Return a queued cash receipt of 10.00 in a device's series."""
    series, _ = Series.objects.get_or_create(
        company=membership.company, document_type="11.1", code="Τ1", kind=SeriesKind.DEVICE
    )
    defaults = {"document_id": uuid4(), "payments": [], "series": series, "issued_at": timezone.now()}
    content = DocumentContent(document_type="11.1", lines=lines or [build_line()])
    with transaction.atomic():
        return post_sale(company=membership.company, user=membership.user, content=content, **defaults | arguments)[0]
