"""Text, columns and panels."""

import io
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, HRFlowable, Image, Spacer, Table

from tefteri.core.pdf import styles
from tefteri.core.pdf.text import PlainText

LOGO_MAX_WIDTH = 150
LOGO_MAX_HEIGHT = 46
PANEL_PADDING = 8
FIELD_COLUMN_COUNT = 4
NO_PADDING = [(f"{edge}PADDING", (0, 0), (-1, -1), 0) for edge in ("LEFT", "RIGHT", "TOP", "BOTTOM")]
# Without it, reportlab sets Helvetica for each cell and lists that font in the file.
CELL_FONT = ("FONT", (0, 0), (-1, -1), styles.REGULAR_FONT, styles.BODY.fontSize, styles.BODY.leading)


@dataclass(frozen=True)
class Party:
    name: str
    details: Sequence[str]


@dataclass(frozen=True)
class Field:
    label: str
    value: str


def build_text(text: str, style: ParagraphStyle = styles.BODY) -> Flowable:
    return PlainText(text, style)


def build_label(text: str) -> Flowable:
    return build_text(convert_to_capitals(text), styles.LABEL)


def convert_to_capitals(text: str) -> str:
    """Greek words in capitals carry no accents."""
    return unicodedata.normalize("NFC", unicodedata.normalize("NFD", text).replace("\u0301", "").upper())


def build_gap(height: float = styles.SECTION_GAP) -> Spacer:
    return Spacer(0, height)


def build_columns(cells: Sequence[Sequence[Flowable]], *, widths: Sequence[float], gap: float = 20) -> Table:
    """Lay out `cells` side by side. `widths` include the gap that follows each column but the last."""
    commands: list[Any] = [*NO_PADDING, CELL_FONT, ("VALIGN", (0, 0), (-1, -1), "TOP")]
    if len(cells) > 1:
        commands.append(("RIGHTPADDING", (0, 0), (-2, -1), gap))
    return Table([[list(cell) for cell in cells]], colWidths=list(widths), style=commands, hAlign="LEFT")


def build_panel(
    cells: Sequence[Sequence[Flowable]], *, widths: Sequence[float], background: Color | None = styles.PANEL
) -> Table:
    """Lay out `cells` side by side on a tinted box, or in an outlined one when `background` is None."""
    commands: list[Any] = [
        *((name, start, end, PANEL_PADDING) for name, start, end, _ in NO_PADDING),
        CELL_FONT,
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("BACKGROUND", (0, 0), (-1, -1), background) if background else ("BOX", (0, 0), (-1, -1), 0.6, styles.BORDER),
    ]
    return Table([[list(cell) for cell in cells]], colWidths=list(widths), style=commands, hAlign="LEFT")


def build_field(field: Field) -> list[Flowable]:
    return [build_label(field.label), build_text(field.value, styles.BODY_BOLD)]


def build_field_panel(fields: Sequence[Field], *, column_count: int = FIELD_COLUMN_COUNT) -> Table:
    """Lay out `fields` on a grid that consecutive panels share. The last field takes the rest of the row."""
    column_width = styles.CONTENT_WIDTH / max(len(fields), column_count)
    widths = [column_width] * (len(fields) - 1) + [styles.CONTENT_WIDTH - column_width * (len(fields) - 1)]
    return build_panel([build_field(field) for field in fields], widths=widths)


def build_section(title: str, texts: Sequence[str]) -> list[Flowable]:
    heading = build_text(convert_to_capitals(title), styles.SECTION_LABEL)
    return [heading, *(build_text(text) for text in texts)]


def build_notice(text: str) -> Table:
    cell = [build_text(text, styles.NOTICE)]
    return build_panel([cell], widths=[styles.CONTENT_WIDTH], background=styles.WARNING_TINT)


def build_party(*, label: str, party: Party) -> list[Flowable]:
    return [build_label(label), build_gap(2), build_text(party.name, styles.NAME), *_build_details(party)]


def build_letterhead(
    *, company: Party, logo: bytes | None, title: str, subtitle: str = "", headline: str = ""
) -> list[Flowable]:
    company_cell: list[Flowable] = [build_text(company.name, styles.COMPANY_NAME), *_build_details(company)]
    if logo:
        image = Image(io.BytesIO(logo), LOGO_MAX_WIDTH, LOGO_MAX_HEIGHT, kind="proportional", hAlign="LEFT")
        company_cell = [image, build_gap(8), *company_cell]
    title_texts = ((title, styles.TITLE), (subtitle, styles.SUBTITLE), (headline, styles.HEADLINE))
    title_cell = [build_text(text, style) for text, style in title_texts if text]
    return [
        build_columns([company_cell, title_cell], widths=[styles.CONTENT_WIDTH * 0.58, styles.CONTENT_WIDTH * 0.42]),
        HRFlowable(width="100%", thickness=1.5, lineCap="butt", color=styles.ACCENT, spaceBefore=12, spaceAfter=14),
    ]


def _build_details(party: Party) -> list[Flowable]:
    return [build_text(detail, styles.DETAIL) for detail in party.details if detail]
