"""How a recorded purchase enters the VAT return."""

from django.db import models

from tefteri.tax.countries import EU_COUNTRIES, GREECE
from tefteri.tax.vat import OUTSIDE_VAT_CATEGORY, STANDARD_VAT_CATEGORY, VAT_CATEGORIES

REVERSE_CHARGE_EXEMPTION_CODE = 16
# Outside the scope of VAT, and exempt by its nature, such as insurance.
UNTAXED_EXEMPTION_CODES = (1, 7)
# Merchandise, materials and tangible fixed assets. Every other expense counts as a service.
GOODS_E3_PREFIXES = ("E3_102", "E3_202", "E3_302", "E3_313", "E3_882")


class VatTreatment(models.TextChoices):
    # A sale, or a purchase whose VAT is the one that the supplier charged.
    STANDARD = "standard"
    IMPORT = "import"
    EU_GOODS = "eu_goods"
    EU_SERVICES = "eu_services"
    OTHER_REVERSE_CHARGE = "other_reverse_charge"


REVERSE_CHARGE_TREATMENTS = (VatTreatment.EU_GOODS, VatTreatment.EU_SERVICES, VatTreatment.OTHER_REVERSE_CHARGE)


def get_vat_treatment(*, country: str, vat_category: int, exemption_code: int | None, e3_code: str) -> VatTreatment:
    """Return the treatment of a purchase line whose supplier is in `country`."""
    if vat_category == OUTSIDE_VAT_CATEGORY or exemption_code in UNTAXED_EXEMPTION_CODES:
        return VatTreatment.STANDARD
    if country == GREECE:
        is_reverse_charge = exemption_code == REVERSE_CHARGE_EXEMPTION_CODE
        return VatTreatment.OTHER_REVERSE_CHARGE if is_reverse_charge else VatTreatment.STANDARD
    is_goods = e3_code.startswith(GOODS_E3_PREFIXES)
    if country in EU_COUNTRIES:
        return VatTreatment.EU_GOODS if is_goods else VatTreatment.EU_SERVICES
    if not is_goods:
        return VatTreatment.OTHER_REVERSE_CHARGE
    return VatTreatment.IMPORT if VAT_CATEGORIES[vat_category].rate_percent else VatTreatment.STANDARD


def get_self_assessed_category(line_category: int, product_category: int | None) -> int:
    """Return the VAT category of a reverse-charge line: the first of the two that has a rate, or the standard one."""
    categories = (line_category, product_category, STANDARD_VAT_CATEGORY)
    return next(category for category in categories if category and VAT_CATEGORIES[category].rate_percent)
