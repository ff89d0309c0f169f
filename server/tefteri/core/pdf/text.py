import re
import unicodedata
from collections.abc import Iterator

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable

_control_characters = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")


def normalize_text(text: str) -> str:
    """Compose accents, which reportlab cannot position, and replace control characters other than line feeds."""
    return _control_characters.sub(" ", unicodedata.normalize("NFC", text))


class PlainText(Flowable):
    """Wrapped text. Unlike reportlab's Paragraph it parses no markup, so users' text needs no escaping."""

    def __init__(self, text: str, style: ParagraphStyle) -> None:
        super().__init__()
        self.text = normalize_text(text)
        self.style = style
        self.lines: list[str] = []

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        # A table measures each cell several times.
        if available_width != self.width:
            self.width = available_width
            self.lines = [line for paragraph in self.text.split("\n") for line in self._break_lines(paragraph)]
            self.height = len(self.lines) * self.style.leading
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        line_count = int(available_height // self.style.leading)
        if line_count < 1:
            return []
        parts = (self.lines[:line_count], self.lines[line_count:])
        return [PlainText("\n".join(lines), self.style) for lines in parts if lines]

    def draw(self) -> None:
        text_object = self.canv.beginText()
        text_object.setFont(self.style.fontName, self.style.fontSize)
        text_object.setFillColor(self.style.textColor)
        for index, line in enumerate(self.lines):
            left = self.width - self._measure_text(line) if self.style.alignment == TA_RIGHT else 0
            text_object.setTextOrigin(left, self.height - self.style.fontSize - index * self.style.leading)
            text_object.textLine(line)
        self.canv.drawText(text_object)

    def _measure_text(self, text: str) -> float:
        return stringWidth(text, self.style.fontName, self.style.fontSize)

    def _break_lines(self, paragraph: str) -> Iterator[str]:
        if self._measure_text(paragraph) <= self.width:
            yield paragraph
            return
        for line in simpleSplit(paragraph, self.style.fontName, self.style.fontSize, self.width):
            yield from self._break_word(line) if self._measure_text(line) > self.width else [line]

    def _break_word(self, word: str) -> Iterator[str]:
        line = ""
        for character in word:
            if line and self._measure_text(line + character) > self.width:
                yield line
                line = ""
            line += character
        yield line
