"""The table of lines, the VAT analysis and the totals."""

from collections import defaultdict
from collections.abc import Callable
from decimal import Decimal

from reportlab.platypus import Flowable

from tefteri.core.formatting import format_amount, format_decimal, format_money, join_details
from tefteri.core.pdf import blocks, styles
from tefteri.core.pdf.blocks import Field
from tefteri.core.pdf.tables import Column, build_data_table, build_totals
from tefteri.documents.models import DocumentLine, DocumentTax, LineLink
from tefteri.documents.pdf.source import PdfSource
from tefteri.documents.pdf.wording import Wording
from tefteri.tax.codes import MEASUREMENT_UNITS
from tefteri.tax.document_type import DocumentGroup
from tefteri.tax.other_taxes import OTHER_TAX_CODES, SUBTRACTED_TAX_KINDS, TAX_KIND_LABELS, TaxKind
from tefteri.tax.vat import OUTSIDE_VAT_CATEGORY, VAT_CATEGORIES, VAT_EXEMPTION_REASONS

TOTALS_WIDTH = 232
COLUMN_GAP = 24
MAX_TAXES_BESIDE_ANALYSIS = 8

# Wording that the VAT law requires beside the exemption's article, by exemption code.
EXEMPTION_PHRASES = {
    8: "Εξαγωγή",
    14: "Απαλλασσόμενη ενδοκοινοτική παράδοση",
    16: "Αντίστροφη επιβάρυνση",
    20: "Καθεστώς περιθωρίου – Ταξιδιωτικά πρακτορεία",
    22: "Καθεστώς περιθωρίου κέρδους",
    23: "Καθεστώς περιθωρίου κέρδους",
}
SERVICES_ABROAD_EXEMPTION_CODE = 4


def build_line_table(source: PdfSource) -> Flowable:
    exemption_codes = _get_exemption_codes(source)
    with_vat = source.document.prices_include_vat
    columns: list[tuple[Column, Callable[[DocumentLine], str]]] = []

    def add_column(title: str, get_text: Callable[[DocumentLine], str], **options: bool) -> None:
        columns.append((Column(source.wording.translate(title, separator="\n"), **options), get_text))

    add_column("#", lambda line: str(line.index + 1), is_numeric=True)
    if any(line.product_code for line in source.lines):
        add_column("Κωδικός", lambda line: line.product_code)
    add_column("Περιγραφή", lambda line: _describe_line(line, source.wording), is_flexible=True)
    add_column("Ποσότητα", lambda line: format_decimal(line.quantity), is_numeric=True)
    add_column("Μονάδα", lambda line: _get_unit_symbol(line, source.wording))
    if source.shows_prices:
        add_column(
            "Τιμή με ΦΠΑ" if with_vat else "Τιμή", lambda line: format_amount(line.unit_price_cents), is_numeric=True
        )
        if any(line.discount_cents for line in source.lines):
            add_column("Έκπτωση", _format_discount, is_numeric=True)
        add_column("ΦΠΑ", lambda line: _format_line_rate(line, exemption_codes), is_numeric=True)
        add_column(
            "Αξία με ΦΠΑ" if with_vat else "Καθαρή αξία",
            lambda line: format_amount(line.net_cents + (line.vat_cents if with_vat else 0)),
            is_numeric=True,
        )
    rows = [[get_text(line) for _, get_text in columns] for line in source.lines]
    return build_data_table([column for column, _ in columns], rows)


def _describe_line(line: DocumentLine, wording: Wording) -> str:
    """A rebate has the description of the line that it reduces."""
    return f"{wording.translate('Έκπτωση')}: {line.description}" if line.link == LineLink.REBATE else line.description


def build_amount_summary(source: PdfSource) -> list[Flowable]:
    document, wording = source.document, source.wording
    rows = [
        Field(wording.translate("Καθαρή αξία"), format_money(document.net_cents)),
        Field(wording.translate("ΦΠΑ"), format_money(document.vat_cents)),
        *(_get_tax_field(tax, wording) for tax in source.other_taxes),
    ]
    total = Field(wording.translate(_get_total_label(source)), format_money(document.gross_cents))
    analysis_width = styles.CONTENT_WIDTH - TOTALS_WIDTH
    analysis = _build_vat_analysis(source, width=analysis_width - COLUMN_GAP)
    totals = build_totals(rows, total=total, width=TOTALS_WIDTH)
    # Columns cannot break across pages, so a long list of taxes goes below the analysis.
    if len(source.other_taxes) > MAX_TAXES_BESIDE_ANALYSIS:
        return [analysis, blocks.build_gap(), totals]
    return [blocks.build_columns([[analysis], [totals]], widths=[analysis_width, TOTALS_WIDTH], gap=COLUMN_GAP)]


def build_quantity_summary(source: PdfSource) -> Flowable:
    quantities: defaultdict[str, Decimal] = defaultdict(Decimal)
    for line in source.lines:
        quantities[_get_unit_symbol(line, source.wording)] += line.quantity
    total = join_details(*(f"{format_decimal(quantity)} {unit}" for unit, quantity in quantities.items()))
    return blocks.build_text(f"{source.wording.translate('Συνολική ποσότητα')}: {total}", styles.BODY_BOLD)


def describe_exemptions(source: PdfSource) -> list[str]:
    """Return the legal basis of each exemption. Several are numbered as in the VAT column."""
    codes = _get_exemption_codes(source)
    descriptions = []
    for number, code in enumerate(codes, start=1):
        phrase = EXEMPTION_PHRASES.get(code, "")
        if code == SERVICES_ABROAD_EXEMPTION_CODE and source.rules.code == "2.2":
            phrase = EXEMPTION_PHRASES[16]
        description = join_details(VAT_EXEMPTION_REASONS[code], source.wording.translate(phrase), separator=". ")
        descriptions.append(f"({number}) {description}" if len(codes) > 1 else description)
    return descriptions


def _get_exemption_codes(source: PdfSource) -> list[int]:
    lines = (line for line in source.lines if line.vat_category != OUTSIDE_VAT_CATEGORY)
    return sorted({line.exemption_code for line in lines if line.exemption_code in VAT_EXEMPTION_REASONS})


def _get_unit_symbol(line: DocumentLine, wording: Wording) -> str:
    unit = MEASUREMENT_UNITS[line.unit]
    is_translated = wording.is_bilingual and unit.symbol != unit.symbol_en
    return line.unit_name or (f"{unit.symbol}/{unit.symbol_en}" if is_translated else unit.symbol)


def _format_discount(line: DocumentLine) -> str:
    return format_amount(line.discount_cents) if line.discount_cents else ""


def _format_rate(vat_category: int) -> str:
    return "–" if vat_category == OUTSIDE_VAT_CATEGORY else f"{VAT_CATEGORIES[vat_category].rate_percent}%"


def _format_line_rate(line: DocumentLine, exemption_codes: list[int]) -> str:
    rate = _format_rate(line.vat_category)
    if len(exemption_codes) > 1 and line.exemption_code in exemption_codes:
        return f"{rate} ({exemption_codes.index(line.exemption_code) + 1})"
    return rate


def _build_vat_analysis(source: PdfSource, *, width: float) -> Flowable:
    lines_by_rate: defaultdict[str, list[DocumentLine]] = defaultdict(list)
    for line in sorted(source.lines, key=lambda line: -VAT_CATEGORIES[line.vat_category].rate_percent):
        lines_by_rate[_format_rate(line.vat_category)].append(line)
    rows = []
    for rate, lines in lines_by_rate.items():
        net_cents, vat_cents = sum(line.net_cents for line in lines), sum(line.vat_cents for line in lines)
        rows.append([rate, *map(format_amount, (net_cents, vat_cents, net_cents + vat_cents))])
    titles = [source.wording.translate(title, separator="\n") for title in ("ΦΠΑ", "Καθαρή αξία", "Ποσό ΦΠΑ", "Σύνολο")]
    columns = [Column(titles[0], is_flexible=True), *(Column(title, is_numeric=True) for title in titles[1:])]
    return build_data_table(columns, rows, width=width, is_primary=False)


def _get_tax_field(tax: DocumentTax, wording: Wording) -> Field:
    kind = TaxKind(tax.kind)
    tax_code = OTHER_TAX_CODES[kind].get(tax.code or 0)
    detail = join_details(
        tax_code.label if tax_code else "", f"× {tax.unit_count}" if tax.unit_count > 1 else "", separator=" "
    )
    amount_cents = -tax.amount_cents if kind in SUBTRACTED_TAX_KINDS else tax.amount_cents
    return Field(
        join_details(wording.translate(TAX_KIND_LABELS[kind]), detail, separator=": "), format_money(amount_cents)
    )


def _get_total_label(source: PdfSource) -> str:
    if source.rules.is_credit:
        return "Σύνολο πίστωσης"
    rules = source.rules
    # A card receipt is itself the payment, and a settlement is paid net.
    is_payable = rules.balance_sign and rules.group != DocumentGroup.CARD_RECEIPT and not rules.has_settlement_lines
    return "Πληρωτέο" if is_payable and not source.document.prices_include_vat else "Σύνολο"
