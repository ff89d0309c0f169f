from collections.abc import Sequence

from reportlab.platypus import Flowable, HRFlowable

from tefteri.companies.models import Company
from tefteri.core.formatting import format_money, join_details
from tefteri.core.pdf import blocks, styles
from tefteri.core.pdf.rendering import PdfFile, render_pdf
from tefteri.documents.balance import calculate_balance_change
from tefteri.documents.models import Document, DocumentStatus
from tefteri.documents.pdf.heading import build_heading, describe_reference
from tefteri.documents.pdf.lines import (
    build_amount_summary,
    build_line_table,
    build_quantity_summary,
    describe_exemptions,
)
from tefteri.documents.pdf.source import PdfSource, load_pdf_source
from tefteri.tax.document_type import DocumentGroup, Side

SIGNATURE_HEIGHT = 34


def render_document_pdf(
    document: Document, *, company: Company, bank_accounts: Sequence[str] = (), hides_prices: bool = False
) -> PdfFile:
    """Render any type of document. With `hides_prices`, as for a driver, no amount is printed."""
    source = load_pdf_source(document, hides_prices=hides_prices)
    flowables = [
        *build_heading(source, company=company),
        build_line_table(source),
        blocks.build_gap(),
        *(build_amount_summary(source) if source.shows_prices else [build_quantity_summary(source)]),
        *_build_remarks(source, bank_accounts),
    ]
    if source.shipment:
        flowables += [blocks.build_gap(20), _build_signatures(source)]
    flowables += _build_registration(source)
    return render_pdf(
        flowables,
        title=source.full_title,
        author=source.issuer["name"],
        page_label=source.wording.translate("Σελίδα"),
        watermark=_get_watermark(document),
    )


def _get_watermark(document: Document) -> str:
    if document.status == DocumentStatus.DRAFT:
        return "ΠΡΟΧΕΙΡΟ"
    return "ΑΚΥΡΟ" if document.is_void else ""


def _build_remarks(source: PdfSource, bank_accounts: Sequence[str]) -> list[Flowable]:
    rules = source.rules
    is_payable_to_company = source.shows_prices and rules.side == Side.INCOME and rules.balance_sign >= 0
    shows_accounts = is_payable_to_company and rules.group != DocumentGroup.RETAIL
    sections = {
        "Εκκαθάριση": [_describe_settlement(source)] if source.shows_prices and rules.has_settlement_lines else [],
        "Απαλλαγή ΦΠΑ": describe_exemptions(source) if source.shows_prices else [],
        "Δελτία αποστολής": [describe_reference(note, separator=" · ") for note in source.invoiced_notes],
        "Παρατηρήσεις": [source.document.notes] if source.document.notes else [],
        "Πληρωμές": _describe_payments(source),
        "Τραπεζικοί λογαριασμοί": list(bank_accounts) if shows_accounts else [],
    }
    flowables: list[Flowable] = []
    for title, texts in sections.items():
        if texts:
            flowables += blocks.build_section(source.wording.translate(title), texts)
    if rules.group == DocumentGroup.PRE_SALE:
        disclaimer = source.wording.translate("Δεν αποτελεί φορολογικό στοιχείο.")
        flowables += [blocks.build_gap(), blocks.build_text(disclaimer, styles.CAPTION)]
    return flowables


def _describe_settlement(source: PdfSource) -> str:
    balance_cents = calculate_balance_change(source.document, source.lines)
    label = "Υπόλοιπο υπέρ σας" if balance_cents < 0 else "Υπόλοιπο προς πληρωμή"
    return f"{source.wording.translate(label)}: {format_money(abs(balance_cents))}"


def _describe_payments(source: PdfSource) -> list[str]:
    """Describe the payments when they say more than the heading's payment method does."""
    descriptions = [
        join_details(
            f"{source.describe_method(payment.method)}: {format_money(payment.amount_cents)}",
            payment.reference,
            payment.terminal_id and f"TID {payment.terminal_id}",
            payment.transaction_id and f"ID {payment.transaction_id}",
        )
        for payment in source.payments
    ]
    has_identifier = any(payment.reference or payment.transaction_id for payment in source.payments)
    return descriptions if len(descriptions) > 1 or has_identifier else []


def _build_signatures(source: PdfSource) -> Flowable:
    cells = [
        [
            blocks.build_label(source.wording.translate(label)),
            blocks.build_gap(SIGNATURE_HEIGHT),
            HRFlowable(width="100%", thickness=0.6, color=styles.BORDER),
        ]
        for label in ("Παράδοση", "Παραλαβή")
    ]
    return blocks.build_columns(cells, widths=[styles.CONTENT_WIDTH / 2] * 2)


def _build_registration(source: PdfSource) -> list[Flowable]:
    """Build the small print that a document issued through a provider must carry."""
    document, wording = source.document, source.wording
    authentication_label = wording.translate("Κωδικός αυθεντικοποίησης")
    details = [
        document.uid and f"UID: {document.uid}",
        document.authentication_code and f"{authentication_label}: {document.authentication_code}",
        document.cancellation_mark and f"ΜΑΡΚ ακύρωσης: {document.cancellation_mark}",
    ]
    if (provider := document.provider) and provider["name"]:
        license_text = provider["license"] and f"{wording.translate('Αρ. άδειας')} {provider['license']}"
        identity = join_details(provider["name"], provider["website"], license_text)
        details.append(f"{wording.translate('Πάροχος ηλεκτρονικής τιμολόγησης')}: {identity}")
    text = join_details(*details, separator="\n")
    return [blocks.build_gap(), blocks.build_text(text, styles.CAPTION)] if text else []
