import io

from pypdf import PdfReader


def read_pdf_pages(content):
    """Return each page's text, with every run of white space as one space."""
    return [" ".join(page.extract_text().split()) for page in PdfReader(io.BytesIO(content)).pages]


def read_pdf_text(content):
    return " ".join(read_pdf_pages(content))
