import io
import threading
from collections.abc import Sequence
from dataclasses import dataclass

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import get_valid_filename
from reportlab import rl_config
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from tefteri.core.pdf import styles
from tefteri.core.pdf.text import normalize_text

PDF_CONTENT_TYPE = "application/pdf"
BOTTOM_MARGIN = 54
FOOTER_BASELINE = 30
PAGE_NUMBER_WIDTH = 90

# ASCII85 makes every stream a quarter larger, and the file is served as binary anyway.
rl_config.useA85 = False

# reportlab subsets a font through a read position that all documents share.
_font_lock = threading.Lock()


@dataclass(frozen=True)
class PdfFile:
    name: str
    content: bytes


def render_pdf(
    flowables: Sequence[Flowable], *, title: str, author: str, page_label: str = "Σελίδα", watermark: str = ""
) -> PdfFile:
    """Paginate `flowables` on A4. Each page's footer has the title, the author and the page number."""

    def start_page(canvas: Canvas, template: BaseDocTemplate) -> None:
        if watermark:
            _draw_watermark(canvas, watermark)
        # The footer is a form that is defined once the page count is known.
        canvas.doForm(f"footer{canvas.getPageNumber()}")

    class FooterCanvas(Canvas):
        def save(self) -> None:
            _define_footers(self, text=f"{title} · {author}", page_label=page_label)
            with _font_lock:
                super().save()

    frame_height = styles.PAGE_HEIGHT - styles.MARGIN - BOTTOM_MARGIN
    frame = Frame(styles.MARGIN, BOTTOM_MARGIN, styles.CONTENT_WIDTH, frame_height, 0, 0, 0, 0)
    buffer = io.BytesIO()
    template = BaseDocTemplate(
        buffer,
        pagesize=(styles.PAGE_WIDTH, styles.PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPage=start_page)],
        title=title,
        author=author,
        subject="",
        creator="Tefteri",
        lang="el",
        initialFontName=styles.REGULAR_FONT,
    )
    template.build(list(flowables), canvasmaker=FooterCanvas)
    return PdfFile(name=get_valid_filename(f"{title.rstrip('.')}.pdf"), content=buffer.getvalue())


def build_pdf_response(pdf: PdfFile) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=False, filename=pdf.name)
    return HttpResponse(pdf.content, content_type=PDF_CONTENT_TYPE, headers={"Content-Disposition": disposition})


def _draw_watermark(canvas: Canvas, text: str) -> None:
    canvas.saveState()
    canvas.setFont(styles.BOLD_FONT, 84)
    canvas.setFillGray(0.94)
    canvas.translate(styles.PAGE_WIDTH / 2, styles.PAGE_HEIGHT / 2)
    canvas.rotate(35)
    canvas.drawCentredString(0, -30, text)
    canvas.restoreState()


def _define_footers(canvas: Canvas, *, text: str, page_label: str) -> None:
    page_count = canvas.getPageNumber() - 1
    font_size = styles.CAPTION.fontSize
    text_width = styles.CONTENT_WIDTH - PAGE_NUMBER_WIDTH
    first_line = simpleSplit(normalize_text(text), styles.REGULAR_FONT, font_size, text_width)[0]
    right = styles.MARGIN + styles.CONTENT_WIDTH
    for page_number in range(1, page_count + 1):
        canvas.beginForm(f"footer{page_number}")
        canvas.setStrokeColor(styles.BORDER)
        canvas.setLineWidth(0.5)
        canvas.line(styles.MARGIN, FOOTER_BASELINE + 12, right, FOOTER_BASELINE + 12)
        canvas.setFont(styles.REGULAR_FONT, font_size)
        canvas.setFillColor(styles.TEXT_SECONDARY)
        canvas.drawString(styles.MARGIN, FOOTER_BASELINE, first_line)
        canvas.drawRightString(right, FOOTER_BASELINE, f"{page_label} {page_number} / {page_count}")
        canvas.endForm()
