from dataclasses import dataclass
from typing import cast

from tefteri.core.formatting import join_details
from tefteri.documents.models import Document, DocumentLine, DocumentPayment, DocumentTax, PartySnapshot, Shipment
from tefteri.documents.pdf.wording import Wording, get_wording
from tefteri.tax.codes import PAYMENT_METHOD_LABELS, PaymentMethod
from tefteri.tax.document_type import DocumentType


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
    return PdfSource(
        document=document,
        rules=rules,
        wording=get_wording(document),
        shows_prices=shows_prices,
        lines=list(document.lines.all()),
        other_taxes=list(document.other_taxes.all()) if shows_prices and document.has_other_taxes else [],
        payments=list(document.payments.all()) if shows_prices else [],
        shipment=getattr(document, "shipment", None),
    )
