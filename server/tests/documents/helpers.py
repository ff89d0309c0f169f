from decimal import Decimal

import pytest
from django.db import transaction
from django.db.models import Sum

from tefteri.core.errors import DomainError
from tefteri.documents.aggregate import lock_document
from tefteri.documents.services.cancellation import cancel_document
from tefteri.documents.services.conversion import convert_document
from tefteri.documents.services.corrections import retry_document
from tefteri.documents.services.credits import issue_credit
from tefteri.documents.services.drafts import update_document
from tefteri.documents.summaries.models import ReportLine
from tefteri.ledger.selectors import get_document_settlements
from tests.documents.factories import issue_draft, run_transmissions


def get_url(document=None, action=""):
    return "/".join(str(part) for part in ("/api/v1/documents", document and document.id, action) if part)


def catch_errors(function, *arguments, **keyword_arguments):
    """Return the (code, field) pairs that `function` raises."""
    with pytest.raises(DomainError) as raised:
        function(*arguments, **keyword_arguments)
    return [(error.code, error.field) for error in getattr(raised.value, "errors", [raised.value])]


def get_balance_cents(document):
    document.contact.refresh_from_db()
    return document.contact.balance_cents


def get_open_cents(document):
    return get_document_settlements(company_id=document.company_id, document_ids=[document.id])[document.id].open_cents


def get_reported_net_cents(company):
    return ReportLine.objects.filter(company=company).aggregate(total=Sum("net_cents", default=0))["total"]


def get_event_kinds(document):
    return list(document.events.order_by("created_at").values_list("kind", flat=True))


def _map_quantity(document, quantity):
    return None if quantity is None else {document.lines.first().id: Decimal(quantity)}


def credit_document(membership, original, quantity=None, **arguments):
    """Credit `quantity` of the first line, or all that remains."""
    quantities = _map_quantity(original, quantity)
    return issue_credit(
        company=membership.company, user=membership.user, original_id=original.id, quantities=quantities, **arguments
    )


def create_converted_draft(membership, source, document_type, quantity=None):
    """Convert `quantity` of the first line, or all that remains. A delivery note gets a plate."""
    draft = convert_document(
        company=membership.company,
        user=membership.user,
        source_id=source.id,
        document_type=document_type,
        quantities=_map_quantity(source, quantity),
    ).document
    if document_type.startswith("9."):
        draft.shipment.vehicle_number = "ΙΚΧ1234"
        draft.shipment.save()
    return draft


def create_converted_document(membership, source, document_type, quantity=None):
    document = issue_draft(membership, create_converted_draft(membership, source, document_type, quantity))
    run_transmissions(document)
    return document


def request_cancellation(membership, document, **arguments):
    cancel_document(company=membership.company, user=membership.user, document_id=document.id, **arguments)
    document.refresh_from_db()


def edit_document(membership, document, **changes):
    update_document(company=membership.company, user=membership.user, document_id=document.id, changes=changes)
    document.refresh_from_db()


def resubmit_document(membership, document):
    retry_document(company=membership.company, user=membership.user, document_id=document.id)
    document.refresh_from_db()


@transaction.atomic
def end_shipment(membership, note, service):
    """`service` is `complete_shipment` or `return_shipment`."""
    service(document=lock_document(company=membership.company, document_id=note.id), user=membership.user)
