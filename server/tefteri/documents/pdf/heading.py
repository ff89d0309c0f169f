"""Everything above the lines: letterhead, notices, counterparty, dates and shipment."""

from django.utils import timezone
from reportlab.platypus import Flowable

from tefteri.companies.letterhead import get_letterhead_logo
from tefteri.companies.models import Company
from tefteri.core.formatting import format_address, format_date, join_details
from tefteri.core.pdf import blocks, styles
from tefteri.core.pdf.blocks import Field, Party
from tefteri.core.pdf.qr_code import QrCode
from tefteri.documents.models import Document, DocumentOrigin, DocumentStatus, Shipment
from tefteri.documents.models.snapshots import AddressSnapshot, PartySnapshot
from tefteri.documents.pdf.source import PdfSource
from tefteri.documents.pdf.wording import Wording
from tefteri.inventory.models import Warehouse
from tefteri.tax.codes import MOVEMENT_PURPOSES, RECEIVING_PURPOSES, TRANSPORT_TYPES
from tefteri.tax.countries import COUNTRY_NAMES, GREECE
from tefteri.tax.document_type import DocumentGroup, Side
from tefteri.tax.tax_ids import format_vat_number

STATUS_NOTICES: dict[str, str] = {
    DocumentStatus.DRAFT: "Πρόχειρο. Δεν έχει εκδοθεί και δεν αποτελεί φορολογικό στοιχείο.",
    DocumentStatus.QUEUED: "Αναμονή ΜΑΡΚ: δεν έχει διαβιβαστεί ακόμη στο myDATA.",
    DocumentStatus.FAILED: "Χωρίς ΜΑΡΚ: η διαβίβαση στο myDATA απορρίφθηκε.",
    DocumentStatus.CANCELLED: "Ακυρώθηκε με πιστωτικό παραστατικό.",
}
TRANSMISSION_FAILURE_NOTICES = {1: "Απώλεια Διασύνδεσης Οντότητας - Παρόχου", 3: "Απώλεια Διασύνδεσης"}
QR_CODE_SIZE = 76
MARK_WIDTH = 130
COPY_NOTICE = "Αντίγραφο καταχώρισης. Δεν αντικαθιστά το πρωτότυπο παραστατικό."


def build_heading(source: PdfSource, *, company: Company) -> list[Flowable]:
    document, wording = source.document, source.wording
    flowables = blocks.build_letterhead(
        company=_get_party(source.issuer, wording),
        logo=get_letterhead_logo(company),
        title=source.title,
        subtitle=join_details(
            source.title_en if wording.is_bilingual else "",
            wording.translate("Αυτοτιμολόγηση") if document.is_self_billing else "",
            separator="\n",
        ),
        headline=source.number_text,
    )
    if notice := _get_notice(source):
        flowables += [blocks.build_notice(notice), blocks.build_gap()]
    if document.counterparty or document.mark or _get_destination(source):
        flowables += [_build_counterparty_and_mark(source), blocks.build_gap()]
    flowables.append(blocks.build_field_panel(_translate_labels(_get_document_fields(source), wording)))
    if source.shipment:
        flowables += _build_shipment(source.shipment, wording)
    return [*flowables, blocks.build_gap()]


def _build_counterparty_and_mark(source: PdfSource) -> Flowable:
    document, wording = source.document, source.wording
    party_cell, mark_cell, qr_cell = [], [], []
    if document.counterparty:
        label = wording.translate(_get_counterparty_label(source))
        party_cell = blocks.build_party(label=label, party=_get_party(document.counterparty, wording))
    elif destination := _get_destination(source):
        party_cell = blocks.build_party(label="Παραλήπτης", party=Party(source.issuer["name"], [destination.name]))
    if document.mark:
        mark_label = blocks.build_text("myDATA · ΜΑΡΚ (MARK)", styles.MARK_LABEL)
        mark_cell = [mark_label, blocks.build_text(document.mark, styles.MARK)]
    # AADE's delivery events identify a shipment by `qr_url`. Other documents print the provider's download address.
    if url := (document.qr_url if source.shipment else document.download_url or document.qr_url):
        qr_cell.append(QrCode(url, size=QR_CODE_SIZE))
    widths = [styles.CONTENT_WIDTH - MARK_WIDTH - QR_CODE_SIZE, MARK_WIDTH, QR_CODE_SIZE]
    return blocks.build_columns([party_cell, mark_cell, qr_cell], widths=widths, gap=12)


def _get_destination(source: PdfSource) -> Warehouse | None:
    return source.shipment.destination_warehouse if source.shipment else None


def _get_party(party: PartySnapshot, wording: Wording) -> Party:
    country = party["country"]
    tax_id = format_vat_number(party["tax_id"], country) if wording.is_bilingual else party["tax_id"]
    country_name = f"{COUNTRY_NAMES.get(country, '')} ({country})" if wording.is_bilingual else ""
    identifiers = join_details(
        party["tax_id"] and f"{wording.translate('ΑΦΜ')} {tax_id}",
        party["tax_office"] and f"ΔΟΥ {party['tax_office']}" if country == GREECE else "",
        f"Εγκατάσταση {party['branch_number']}" if party["branch_number"] else "",
    )
    address = join_details(_format_address(party["address"]), country_name, separator=", ")
    registry = party["registry_number"] and f"ΓΕΜΗ {party['registry_number']}"
    channels = join_details(party["phone"], party["email"], registry)
    return Party(party["name"], [party["activity"], address, identifiers, channels])


def _format_address(address: AddressSnapshot) -> str:
    return format_address(address["street"], address["number"], address["postal_code"], address["city"])


def _get_notice(source: PdfSource) -> str:
    document = source.document
    notice = "Το παραστατικό έχει ακυρωθεί." if document.is_void else STATUS_NOTICES.get(document.status, "")
    if not notice and (source.rules.is_recorded or document.origin == DocumentOrigin.PREVIOUS_PROGRAM):
        notice = COPY_NOTICE
    failure_notice = ""
    if code := document.transmission_failure:
        failure_notice = join_details(TRANSMISSION_FAILURE_NOTICES.get(code, ""), f"Transmission Failure_{code}")
    return join_details(source.wording.translate(notice, separator="\n"), failure_notice, separator="\n")


def _get_counterparty_label(source: PdfSource) -> str:
    if source.rules.group == DocumentGroup.DELIVERY_NOTE:
        return "Παραλήπτης"
    if source.rules.group == DocumentGroup.RECEIVING_NOTE:
        return "Αποστολέας"
    return "Προμηθευτής" if source.rules.side == Side.EXPENSE else "Πελάτης"


def _get_document_fields(source: PdfSource) -> list[Field]:
    document, rules = source.document, source.rules
    fields = [Field("Ημερομηνία", format_date(document.issue_date))]
    if document.issued_at and rules.is_transmitted and document.origin != DocumentOrigin.PREVIOUS_PROGRAM:
        fields.append(Field("Ώρα έκδοσης", f"{timezone.localtime(document.issued_at):%H:%M:%S}"))
    if source.shows_prices and rules.has_payment and document.payment_method:
        is_split = len({payment.method for payment in source.payments}) > 1
        method = source.wording.translate("Μικτή") if is_split else source.describe_method(document.payment_method)
        fields.append(Field("Πληρωμή", method))
    if source.shows_prices and document.due_date and document.due_date != document.issue_date:
        fields.append(Field("Λήξη" if rules.has_payment else "Ισχύει έως", format_date(document.due_date)))
    if document.external_number and document.origin != DocumentOrigin.PREVIOUS_PROGRAM:
        fields.append(Field("Αρ. παραστατικού" if rules.is_recorded else "Αρ. εκτύπωσης", document.external_number))
    if original := document.related_document:
        fields.append(Field("Σχετικό", describe_reference(original, separator="\n")))
    if document.table_number:
        fields.append(Field("Τραπέζι", document.table_number))
    return fields


def describe_reference(document: Document, *, separator: str) -> str:
    """Return the number and date of an earlier document, then `separator` and its MARK."""
    reference = f"{document.label} · {format_date(document.issue_date)}"
    return join_details(reference, document.mark and f"ΜΑΡΚ {document.mark}", separator=separator)


def _build_shipment(shipment: Shipment, wording: Wording) -> list[Flowable]:
    movement_purpose = MOVEMENT_PURPOSES.get(shipment.movement_purpose or 0)
    purpose = (
        movement_purpose.label if movement_purpose else RECEIVING_PURPOSES.get(shipment.receiving_purpose or 0, "")
    )
    dispatch = join_details(
        format_date(shipment.dispatch_date) if shipment.dispatch_date else "",
        f"{shipment.dispatch_time:%H:%M}" if shipment.dispatch_time is not None else "",
    )
    transport = join_details(shipment.vehicle_number, TRANSPORT_TYPES.get(shipment.transport_type or 0, ""))
    field_rows = [
        [
            Field("Σκοπός", join_details(purpose, shipment.purpose_title, separator=": ")),
            Field("Έναρξη διακίνησης", dispatch),
            Field("Μέσο", transport),
            Field("ΑΦΜ μεταφορέα", shipment.carrier_tax_id),
        ],
        [
            Field("Τόπος φόρτωσης", _format_address(shipment.loading_address)),
            Field("Τόπος παράδοσης", _format_address(shipment.delivery_address)),
        ],
    ]
    flowables: list[Flowable] = []
    for row in field_rows:
        if fields := [field for field in row if field.value]:
            panel = blocks.build_field_panel(_translate_labels(fields, wording), column_count=len(row))
            flowables += [blocks.build_gap(2), panel]
    return flowables


def _translate_labels(fields: list[Field], wording: Wording) -> list[Field]:
    return [Field(wording.translate(field.label), field.value) for field in fields]
