from pathlib import Path

from reportlab.lib.colors import HexColor, white
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
# asciiReadable would embed all of ASCII in every file, used or not.
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf", asciiReadable=False))

# Lengths are in points.
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 40
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
SECTION_GAP = 14

BRAND = HexColor("#0E2841")
ACCENT = HexColor("#D9A93F")
TEXT = HexColor("#14212E")
TEXT_SECONDARY = HexColor("#566372")
BORDER = HexColor("#D5DAE0")
PANEL = HexColor("#F4F5F7")
WARNING = HexColor("#9A4D00")
WARNING_TINT = HexColor("#FDF0E0")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=8.5, leading=12, textColor=TEXT)
BODY_BOLD = ParagraphStyle("body_bold", BODY, fontName=BOLD_FONT)
DETAIL = ParagraphStyle("detail", BODY, textColor=TEXT_SECONDARY)
CAPTION = ParagraphStyle("caption", DETAIL, fontSize=7.5, leading=10.5)
LABEL = ParagraphStyle("label", DETAIL, fontName=BOLD_FONT, fontSize=6.8, leading=10)
SECTION_LABEL = ParagraphStyle("section_label", LABEL, spaceBefore=12, spaceAfter=1, keepWithNext=True)
NAME = ParagraphStyle("name", BODY_BOLD, fontSize=10.5, leading=14, spaceAfter=1)
COMPANY_NAME = ParagraphStyle("company_name", BODY_BOLD, fontSize=13, leading=17, textColor=BRAND, spaceAfter=3)
TITLE = ParagraphStyle("title", BODY_BOLD, fontSize=11.5, leading=15, textColor=BRAND, alignment=TA_RIGHT)
SUBTITLE = ParagraphStyle("subtitle", DETAIL, alignment=TA_RIGHT)
HEADLINE = ParagraphStyle("headline", TITLE, fontSize=20, leading=25, spaceBefore=4)
MARK = ParagraphStyle("mark", NAME, textColor=BRAND, alignment=TA_RIGHT)
MARK_LABEL = ParagraphStyle("mark_label", LABEL, alignment=TA_RIGHT, spaceAfter=2)
NOTICE = ParagraphStyle("notice", BODY_BOLD, textColor=WARNING)
TOTAL_LABEL = ParagraphStyle("total_label", BODY_BOLD, fontSize=9.5, textColor=white)
