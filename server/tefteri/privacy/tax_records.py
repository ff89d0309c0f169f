"""The CSV of a company's numbered documents, in any transmission state."""

from collections.abc import Iterator

from django.db.models import F

from tefteri.companies.models import Company
from tefteri.core.csv_export import CsvCell, convert_cents
from tefteri.documents.models import Document, DocumentStatus
from tefteri.tax.document_types import DOCUMENT_TYPES

TAX_RECORD_HEADER = [
    "Ημερομηνία",
    "Τύπος",
    "Περιγραφή τύπου",
    "Σειρά",
    "Αριθμός",
    "Τελευταίος αριθμός σειράς",
    "Αντισυμβαλλόμενος",
    "ΑΦΜ",
    "Καθαρή αξία",
    "ΦΠΑ",
    "Σύνολο",
    "Κατάσταση",
    "ΜΑΡΚ",
    "UID",
    "ΜΑΡΚ ακύρωσης",
]
STATUS_LABELS: dict[str, str] = {
    DocumentStatus.ISSUED: "Εκδόθηκε",
    DocumentStatus.QUEUED: "Δεν έχει διαβιβαστεί",
    DocumentStatus.FAILED: "Απορρίφθηκε",
    DocumentStatus.TRANSMITTED: "Διαβιβάστηκε",
    DocumentStatus.CANCELLED: "Ακυρώθηκε",
}
VOID_LABEL = "Άκυρο, εκτός βιβλίων"


def get_tax_record_rows(company: Company) -> Iterator[list[CsvCell]]:
    documents = (
        Document.objects.filter(company=company, number__isnull=False)
        .order_by("issue_date", "listed_at", "id")
        .annotate(last_number=F("series__next_number") - 1)
        .defer("issuer", "provider", "notes")
    )
    for document in documents.iterator():
        yield [
            document.issue_date,
            document.document_type,
            DOCUMENT_TYPES[document.document_type].name,
            document.series_code,
            document.number,
            document.last_number,
            document.counterparty_name,
            document.counterparty["tax_id"] if document.counterparty else "",
            convert_cents(document.sign * document.net_cents),
            convert_cents(document.sign * document.vat_cents),
            convert_cents(document.sign * document.gross_cents),
            VOID_LABEL if document.is_void else STATUS_LABELS[document.status],
            document.mark,
            document.uid,
            document.cancellation_mark,
        ]
