"""Converts stored documents to what the provider receives."""

from datetime import datetime

from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.models import Document, DocumentLine, PartySnapshot, Shipment
from tefteri.provider import payloads
from tefteri.tax.codes import DEFAULT_TRANSPORT_TYPE, PaymentMethod
from tefteri.tax.other_taxes import TaxKind


def build_provider_document(aggregate: DocumentAggregate) -> payloads.ProviderDocument:
    document, shipment = aggregate.document, aggregate.shipment
    failure = document.transmission_failure
    return payloads.ProviderDocument(
        document_type=document.document_type,
        series=document.series_code,
        number=document.number or 0,
        issue_date=document.issue_date,
        company=_build_party(document.issuer),
        counterparty=_build_party(document.counterparty) if document.counterparty else None,
        lines=tuple(_build_line(line) for line in aggregate.lines),
        other_taxes=tuple(
            payloads.OtherTax(
                kind=TaxKind(tax.kind), code=tax.code, base_cents=tax.base_cents, amount_cents=tax.amount_cents
            )
            for tax in aggregate.other_taxes
        ),
        payments=tuple(
            payloads.Payment(
                method=PaymentMethod(payment.method),
                amount_cents=payment.amount_cents,
                transaction_id=payment.transaction_id,
                terminal_id=payment.terminal_id,
            )
            for payment in aggregate.payments
        ),
        original_mark=document.related_document.mark if document.related_document else "",
        is_self_billed=document.is_self_billing,
        shipment=_build_shipment(document, shipment) if shipment else None,
        receiving_purpose=shipment.receiving_purpose if shipment else None,
        receiving_purpose_title=shipment.purpose_title if shipment else "",
        table_number=document.table_number,
        transmission_failure=payloads.TransmissionFailure(failure) if failure else None,
    )


def build_transfer_start(document: Document, *, started_at: datetime) -> payloads.TransferStart:
    shipment = document.shipment
    return payloads.TransferStart(
        qr_url=document.qr_url,
        transport_type=shipment.transport_type or DEFAULT_TRANSPORT_TYPE,
        vehicle_plate=shipment.vehicle_number,
        carrier_tax_id=shipment.carrier_tax_id or document.issuer["tax_id"],
        started_at=started_at,
    )


def _build_party(party: PartySnapshot) -> payloads.Party:
    return payloads.Party(
        tax_id=party["tax_id"],
        name=party["name"],
        address=payloads.Address(**party["address"]),
        country=party["country"],
        branch=party["branch_number"],
    )


def _build_line(line: DocumentLine) -> payloads.Line:
    return payloads.Line(
        description=line.description,
        quantity=line.quantity,
        net_cents=line.net_cents,
        vat_cents=line.vat_cents,
        vat_category=line.vat_category,
        exemption_code=line.exemption_code,
        unit=line.unit,
        unit_name=line.unit_name,
        product_code=line.product_code,
        category=line.classification_category,
        e3_code=line.e3_code,
    )


def _build_shipment(document: Document, shipment: Shipment) -> payloads.Shipment | None:
    if shipment.movement_purpose is None:
        return None
    return payloads.Shipment(
        purpose=shipment.movement_purpose,
        loading_address=payloads.Address(**shipment.loading_address),
        delivery_address=payloads.Address(**shipment.delivery_address),
        dispatch_date=shipment.dispatch_date or document.issue_date,
        dispatch_time=shipment.dispatch_time,
        purpose_title=shipment.purpose_title,
        vehicle_plate=shipment.vehicle_number,
        carrier_tax_id=shipment.carrier_tax_id,
        is_recipient_non_obligated=shipment.is_recipient_non_obligated,
    )
