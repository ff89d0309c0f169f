import io

from django.db.models.fields.files import FieldFile
from reportlab.platypus import Flowable, Image

from tefteri.companies.letterhead import get_letterhead_logo, get_letterhead_party
from tefteri.companies.models import Company
from tefteri.core.formatting import format_address, format_date, format_decimal
from tefteri.core.pdf import blocks, styles
from tefteri.core.pdf.rendering import PdfFile, render_pdf
from tefteri.core.pdf.tables import Column, build_data_table
from tefteri.core.time import ATHENS
from tefteri.delivery.models import Outcome
from tefteri.delivery.selectors import get_recipient_name
from tefteri.documents.models import Document
from tefteri.tax.codes import MEASUREMENT_UNITS

TITLE = "Αποδεικτικό Παράδοσης"
HALF_WIDTHS = [styles.CONTENT_WIDTH / 2] * 2
IMAGE_WIDTH = styles.CONTENT_WIDTH / 2 - 2 * blocks.PANEL_PADDING
IMAGE_HEIGHT = 230


def render_proof_pdf(proof: Outcome, *, note: Document, company: Company) -> PdfFile:
    """Render the proof with the note's goods. It has no prices, so a driver may share it."""
    flowables = [
        *blocks.build_letterhead(
            company=get_letterhead_party(company), logo=get_letterhead_logo(company), title=TITLE, headline=note.label
        ),
        *([] if proof.is_applied else _build_unapplied_notice()),
        blocks.build_columns([_build_recipient(note), _build_note_reference(note)], widths=HALF_WIDTHS),
        blocks.build_gap(),
        blocks.build_field_panel(_get_delivery_fields(proof)),
        blocks.build_gap(),
        _build_line_table(note),
        blocks.build_gap(),
        blocks.build_panel(
            [_build_image("Φωτογραφία", proof.photo), _build_image("Υπογραφή", proof.signature)],
            widths=HALF_WIDTHS,
            background=None,
        ),
    ]
    return render_pdf(flowables, title=f"{TITLE} {note.label}", author=company.name)


def _build_unapplied_notice() -> list[Flowable]:
    return [blocks.build_notice("Καταχωρίστηκε αφού το δελτίο είχε ακυρωθεί ή ολοκληρωθεί."), blocks.build_gap()]


def _build_recipient(note: Document) -> list[Flowable]:
    party = blocks.Party(get_recipient_name(note), [format_address(**note.shipment.delivery_address)])
    return blocks.build_party(label="Παραλήπτης", party=party)


def _build_note_reference(note: Document) -> list[Flowable]:
    plate = note.shipment.vehicle_number
    details = [f"Έκδοση {format_date(note.issue_date)}", note.mark and f"ΜΑΡΚ {note.mark}", plate and f"Όχημα {plate}"]
    return blocks.build_party(label="Παραστατικό", party=blocks.Party(f"{note.type_rules.name} {note.label}", details))


def _get_delivery_fields(proof: Outcome) -> list[blocks.Field]:
    fields = [
        blocks.Field("Παρέλαβε", proof.receiver_name),
        blocks.Field("Ημερομηνία και ώρα", f"{proof.occurred_at.astimezone(ATHENS):%d/%m/%Y %H:%M}"),
        blocks.Field("Παρέδωσε", proof.recorded_by.label),
    ]
    if proof.latitude is not None and proof.longitude is not None:
        fields.append(blocks.Field("Τοποθεσία", f"{proof.latitude:.5f}, {proof.longitude:.5f}"))
    return fields


def _build_line_table(note: Document) -> Flowable:
    columns = [
        Column("Κωδικός"),
        Column("Περιγραφή", is_flexible=True),
        Column("Ποσότητα", is_numeric=True),
        Column("Μονάδα"),
    ]
    rows = [
        [
            line.product_code,
            line.description,
            format_decimal(line.quantity),
            line.unit_name or MEASUREMENT_UNITS[line.unit].symbol,
        ]
        for line in note.lines.all()
    ]
    return build_data_table(columns, rows)


def _build_image(label: str, stored_file: FieldFile) -> list[Flowable]:
    with stored_file.open("rb") as file:
        image = Image(io.BytesIO(file.read()), IMAGE_WIDTH, IMAGE_HEIGHT, kind="proportional", hAlign="LEFT")
    return [blocks.build_label(label), blocks.build_gap(4), image]
