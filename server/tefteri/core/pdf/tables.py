from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from reportlab.lib.colors import white
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, LongTable, Table

from tefteri.core.pdf import styles
from tefteri.core.pdf.blocks import CELL_FONT, Field, build_text, convert_to_capitals
from tefteri.core.pdf.text import normalize_text

CELL_PADDING = 6
MAX_TEXT_COLUMN_WIDTH = 70
MIN_FLEXIBLE_COLUMN_SHARE = 0.15


@dataclass(frozen=True)
class Column:
    """`title` may hold line feeds. The one flexible column takes the width that the others leave."""

    title: str
    is_numeric: bool = False
    is_flexible: bool = False


def build_data_table(
    columns: Sequence[Column],
    rows: Sequence[Sequence[str]],
    *,
    width: float = styles.CONTENT_WIDTH,
    is_primary: bool = True,
    bold_row_indexes: Sequence[int] = (),
) -> Table:
    """Build a table that repeats its header on each page. Text wraps; numbers never do."""
    titles = [convert_to_capitals(column.title) for column in columns]
    text_widths = [
        _measure_column(column, title, [row[index] for row in rows])
        for index, (column, title) in enumerate(zip(columns, titles, strict=True))
    ]
    padding_width = 2 * CELL_PADDING * len(columns)
    # Very large amounts shrink the table's font rather than overlap or squeeze out the flexible column.
    scale = min(1.0, (width * (1 - MIN_FLEXIBLE_COLUMN_SHARE) - padding_width) / (sum(text_widths) or 1))
    flexible_width = width - padding_width - sum(text_widths) * scale
    text_widths = [
        flexible_width if column.is_flexible else text_width * scale
        for column, text_width in zip(columns, text_widths, strict=True)
    ]
    font_size = styles.BODY.fontSize * scale
    cells = [
        [
            text if column.is_numeric else _build_text_cell(text, text_width)
            for column, text, text_width in zip(columns, row, text_widths, strict=True)
        ]
        for row in rows
    ]
    commands: list[Any] = [
        ("FONT", (0, 0), (-1, 0), styles.BOLD_FONT, styles.LABEL.fontSize * scale, 9),
        ("FONT", (0, 1), (-1, -1), styles.REGULAR_FONT, font_size, styles.BODY.leading),
        ("BACKGROUND", (0, 0), (-1, 0), styles.BRAND if is_primary else styles.PANEL),
        ("TEXTCOLOR", (0, 0), (-1, 0), white if is_primary else styles.TEXT_SECONDARY),
        ("TEXTCOLOR", (0, 1), (-1, -1), styles.TEXT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 3.5),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, styles.BORDER),
        *(("ALIGN", (index, 0), (index, -1), "RIGHT") for index, column in enumerate(columns) if column.is_numeric),
        *(("FONTNAME", (0, index + 1), (-1, index + 1), styles.BOLD_FONT) for index in bold_row_indexes),
    ]
    widths = [text_width + 2 * CELL_PADDING for text_width in text_widths]
    return LongTable([titles, *cells], colWidths=widths, repeatRows=1, style=commands, hAlign="LEFT")


def build_totals(rows: Sequence[Field], *, total: Field, width: float) -> Table:
    """Build label and amount rows that end in a highlighted total."""
    total_font_size = 13
    amount_width = stringWidth(total.value, styles.BOLD_FONT, total_font_size) + 2 * CELL_PADDING + 4
    cells = [[build_text(row.label, styles.DETAIL), row.value] for row in rows]
    cells.append([build_text(total.label, styles.TOTAL_LABEL), total.value])
    commands: list[Any] = [
        CELL_FONT,
        ("ALIGN", (1, 0), (1, -1), "RIGHT"),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("TEXTCOLOR", (0, 0), (-1, -1), styles.TEXT),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
        ("BACKGROUND", (0, -1), (-1, -1), styles.BRAND),
        ("TEXTCOLOR", (0, -1), (-1, -1), white),
        ("FONT", (1, -1), (1, -1), styles.BOLD_FONT, total_font_size, 17),
        ("VALIGN", (0, -1), (-1, -1), "MIDDLE"),
        ("TOPPADDING", (0, -1), (-1, -1), 7),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 7),
    ]
    return Table(cells, colWidths=[width - amount_width, amount_width], style=commands, hAlign="RIGHT")


def _measure_column(column: Column, title: str, values: Sequence[str]) -> float:
    if column.is_flexible:
        return 0
    title_width = max(stringWidth(line, styles.BOLD_FONT, styles.LABEL.fontSize) for line in title.split("\n"))
    value_width = max((stringWidth(value, styles.BOLD_FONT, styles.BODY.fontSize) for value in set(values)), default=0)
    return max(title_width, value_width if column.is_numeric else min(value_width, MAX_TEXT_COLUMN_WIDTH))


def _build_text_cell(text: str, width: float) -> str | Flowable:
    """A string cell is drawn as it is and costs less than a flowable, but it does not wrap."""
    text = normalize_text(text)
    fits = stringWidth(text, styles.REGULAR_FONT, styles.BODY.fontSize) <= width and "\n" not in text
    # Line feeds become spaces, so that no row grows taller than a page.
    return text if fits else build_text(text.replace("\n", " "))
