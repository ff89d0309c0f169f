"""The company's logo and identity, as PDFs print them."""

import functools
import io
import logging

from django.core.files.storage import default_storage
from PIL import Image

from tefteri.companies.models import Company
from tefteri.core.formatting import format_address, join_details
from tefteri.core.pdf.blocks import Party

logger = logging.getLogger(__name__)

# About 290 dpi in the letterhead's logo box.
LOGO_PIXEL_SIZE = (600, 184)


def get_letterhead_party(company: Company) -> Party:
    return Party(
        company.name,
        [
            company.activity,
            format_address(company.street, company.street_number, company.postal_code, company.city),
            join_details(f"ΑΦΜ {company.tax_id}", company.tax_office and f"ΔΟΥ {company.tax_office}"),
            join_details(company.phone, company.email),
        ],
    )


def get_letterhead_logo(company: Company) -> bytes | None:
    """Return the logo as a JPEG on white, which reportlab embeds without decoding it."""
    if not company.logo.name:
        return None
    try:
        return _convert_logo(company.logo.name)
    except OSError as error:
        logger.warning("Logo %s is unreadable, so the PDF has none: %r", company.logo.name, error)
        return None


# Each upload gets a new file name, so the name identifies the content.
@functools.lru_cache(maxsize=64)
def _convert_logo(file_name: str) -> bytes:
    with default_storage.open(file_name) as file, Image.open(file) as stored_image:
        image = stored_image.convert("RGBA")
    image.thumbnail(LOGO_PIXEL_SIZE)
    buffer = io.BytesIO()
    flattened_image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    flattened_image.save(buffer, "JPEG", quality=92, subsampling=0)
    return buffer.getvalue()
