"""Builds `InvoicesDoc` (schema 2.0.2): the parties, the header and the payments."""

from tefteri.provider.amounts_xml import build_amount_elements, calculate_document_totals
from tefteri.provider.payloads import Address, Party, Payment, ProviderDocument, Shipment
from tefteri.provider.uid import NO_SERIES
from tefteri.provider.xml_writer import Elements, format_cents, write_xml
from tefteri.tax.codes import INTERNAL_TRANSFER_PURPOSE, OTHER_MOVEMENT_PURPOSE, OTHER_RECEIVING_PURPOSE, PaymentMethod
from tefteri.tax.countries import GREECE
from tefteri.tax.document_types import DOCUMENT_TYPES, DocumentType

# The misspelling and the mix of http and https are AADE's.
NAMESPACES = {
    None: "http://www.aade.gr/myDATA/invoice/v1.0",
    "icls": "https://www.aade.gr/myDATA/incomeClassificaton/v1.0",
    "ecls": "https://www.aade.gr/myDATA/expensesClassificaton/v1.0",
}

_PAYMENT_TYPES = {
    PaymentMethod.BANK: 1,
    PaymentMethod.CASH: 3,
    PaymentMethod.CHEQUE: 4,
    PaymentMethod.CREDIT: 5,
    PaymentMethod.CARD: 7,
    PaymentMethod.IRIS: 8,
}
_CONSUMER_TAX_ID = "000000000"
_CARRIER_ENTITY_TYPE = 3
_UNLINKED_ORIGINAL_CATEGORY = 13


def build_document_xml(document: ProviderDocument) -> bytes:
    document_type = DOCUMENT_TYPES[document.document_type]
    if not document_type.is_transmitted:
        raise ValueError(f"document_type {document.document_type!r} has no myDATA form")
    shipment = document.shipment if document_type.allows_shipment else None
    moves_goods = shipment is not None or not document_type.has_values
    counterpart = _get_counterpart(document, document_type, shipment)
    invoice: Elements = {
        "transmissionFailure": document.transmission_failure,
        "issuer": _build_party(document.issuer, moves_goods=moves_goods),
        "counterpart": _build_party(counterpart, moves_goods=moves_goods) if counterpart else None,
        "invoiceHeader": _build_header(document, document_type, shipment),
        "paymentMethods": _build_payments(document) if document_type.has_payment else None,
        **build_amount_elements(document, document_type, moves_goods=moves_goods),
    }
    return write_xml("InvoicesDoc", {"invoice": invoice}, NAMESPACES)


def _get_counterpart(
    document: ProviderDocument, document_type: DocumentType, shipment: Shipment | None
) -> Party | None:
    counterparty = document.counterparty
    if document.is_self_billed or (shipment and shipment.purpose == INTERNAL_TRANSFER_PURPOSE):
        return document.company
    if shipment or not document_type.has_values:
        is_own_movement = shipment is not None and shipment.purpose == OTHER_MOVEMENT_PURPOSE
        return counterparty or (document.company if is_own_movement else None)
    return counterparty if document_type.sends_counterparty and counterparty and counterparty.tax_id else None


def _build_party(party: Party, *, moves_goods: bool) -> Elements:
    # AADE knows a Greek party by its tax ID and rejects its name, except on a document that accompanies goods.
    is_described = moves_goods or party.country != GREECE
    return {
        "vatNumber": party.tax_id or _CONSUMER_TAX_ID,
        "country": party.country,
        "branch": party.branch,
        "name": party.name[:200] if is_described else None,
        "address": _build_address(party.address) if is_described else None,
    }


def _build_address(address: Address) -> Elements:
    # Rural addresses have no street number and some countries no postal code, but AADE requires both.
    return {
        "street": address.street[:150],
        "number": address.number or "0",
        "postalCode": address.postal_code or "0",
        "city": address.city[:150] or "-",
    }


def _build_header(document: ProviderDocument, document_type: DocumentType, shipment: Shipment | None) -> Elements:
    link_element = document_type.original_mark_element if document_type.original_types else None
    has_connected_marks = link_element == "multipleConnectedMarks"
    receiving_purpose = document.receiving_purpose if document_type.requires_receiving_purpose else None
    return {
        "series": document.series or NO_SERIES,
        "aa": document.number,
        "issueDate": document.issue_date.isoformat(),
        "invoiceType": document.document_type,
        "currency": "EUR" if document_type.has_values else None,
        "correlatedInvoices": link_element == "correlatedInvoices" and document.original_mark,
        "selfPricing": document.is_self_billed,
        **(_build_shipment(shipment, document, document_type) if shipment else {}),
        "specialInvoiceCategory": has_connected_marks and not document.original_mark and _UNLINKED_ORIGINAL_CATEGORY,
        "multipleConnectedMarks": has_connected_marks and document.original_mark,
        "tableAA": document_type.requires_table_number and document.table_number[:50],
        "receivingNotePurpose": receiving_purpose,
        "otherReceivingNotePurposeTitle": (
            receiving_purpose == OTHER_RECEIVING_PURPOSE and document.receiving_purpose_title[:150]
        ),
        "nonObligatedRecipient": shipment is not None and shipment.is_recipient_non_obligated,
    }


def _build_shipment(shipment: Shipment, document: ProviderDocument, document_type: DocumentType) -> Elements:
    has_other_carrier = shipment.carrier_tax_id not in ("", document.company.tax_id)
    carrier: Elements = {"vatNumber": shipment.carrier_tax_id, "country": GREECE, "branch": 0}
    return {
        "dispatchDate": shipment.dispatch_date.isoformat(),
        "dispatchTime": shipment.dispatch_time.strftime("%H:%M:%S") if shipment.dispatch_time else None,
        "vehicleNumber": shipment.vehicle_plate[:150],
        "movePurpose": shipment.purpose,
        "otherCorrelatedEntities": has_other_carrier and {"type": _CARRIER_ENTITY_TYPE, "entityData": carrier},
        "otherDeliveryNoteHeader": {
            "loadingAddress": _build_address(shipment.loading_address),
            "deliveryAddress": _build_address(shipment.delivery_address),
        },
        "isDeliveryNote": not document_type.requires_shipment,
        "otherMovePurposeTitle": shipment.purpose == OTHER_MOVEMENT_PURPOSE and shipment.purpose_title[:150],
    }


def _build_payments(document: ProviderDocument) -> Elements:
    payments = document.payments or (
        Payment(method=PaymentMethod.CREDIT, amount_cents=calculate_document_totals(document).gross_cents),
    )
    return {
        "paymentMethodDetails": [
            {
                "type": _PAYMENT_TYPES[payment.method],
                "amount": format_cents(payment.amount_cents),
                "transactionId": payment.transaction_id,
                "tid": payment.terminal_id[:200],
            }
            for payment in payments
        ]
    }
