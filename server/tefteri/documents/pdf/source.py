from dataclasses import dataclass
from typing import cast

from tefteri.core.formatting import join_details
from tefteri.documents.models import (
    Document,
    DocumentLine,
    DocumentPayment,
    DocumentTax,
    LineLink,
    PartySnapshot,
    Shipment,
)
from tefteri.documents.pdf.wording import Wording, get_wording
from tefteri.tax.codes import PAYMENT_METHOD_LABELS, PaymentMethod
from tefteri.tax.document_type import DocumentType

DELIVERY_NOTE_TYPES = ("9.2", "9.3")


@dataclass(frozen=True, kw_only=True)
class PdfSource:
    """A document with the rows that its PDF prints."""

    document: Document
    rules: DocumentType
    wording: Wording
    shows_prices: bool
    lines: list[DocumentLine]
    other_taxes: list[DocumentTax]
    payments: list[DocumentPayment]
    shipment: Shipment | None
    # The delivery notes that an invoice charges for.
    invoiced_notes: list[Document]

    @property
    def issuer(self) -> PartySnapshot:
        return cast(PartySnapshot, self.document.issuer)

    @property
    def doubles_as_delivery_note(self) -> bool:
        return self.shipment is not None and self.rules.has_values

    @property
    def title(self) -> str:
        return self.rules.title + (" - Δελτίο Αποστολής" if self.doubles_as_delivery_note else "")

    @property
    def title_en(self) -> str:
        return self.rules.title_en + (" - Delivery Note" if self.doubles_as_delivery_note else "")

    @property
    def number_text(self) -> str:
        return self.document.label or self.wording.translate("Πρόχειρο")

    @property
    def full_title(self) -> str:
        return join_details(self.rules.title, self.document.label or "(πρόχειρο)", separator=" ")

    def describe_method(self, method: str) -> str:
        return self.wording.translate(PAYMENT_METHOD_LABELS[PaymentMethod(method)])


def load_pdf_source(document: Document, *, hides_prices: bool = False) -> PdfSource:
    rules = document.type_rules
    shows_prices = rules.has_values and not hides_prices
    lines = list(document.lines.all())
    return PdfSource(
        document=document,
        rules=rules,
        wording=get_wording(document),
        shows_prices=shows_prices,
        lines=lines,
        other_taxes=list(document.other_taxes.all()) if shows_prices and document.has_other_taxes else [],
        payments=list(document.payments.all()) if shows_prices else [],
        shipment=getattr(document, "shipment", None),
        invoiced_notes=_load_invoiced_notes(lines) if rules.has_values else [],
    )


def _load_invoiced_notes(lines: list[DocumentLine]) -> list[Document]:
    source_line_ids = [
        line.source_line_id for line in lines if line.source_line_id and line.link == LineLink.CONVERSION
    ]
    if not source_line_ids:
        return []
    notes = Document.objects.filter(document_type__in=DELIVERY_NOTE_TYPES, lines__id__in=source_line_ids)
    return list(notes.distinct().order_by("issued_at"))
