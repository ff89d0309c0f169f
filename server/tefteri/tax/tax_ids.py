import re

from stdnum.eu import vat as eu_vat
from stdnum.gr import vat as greek_vat

from tefteri.tax.countries import EU_COUNTRIES, GREECE

MAX_TAX_ID_LENGTH = 30


def _get_vat_prefix(country: str) -> str:
    return "EL" if country == GREECE else country


def normalize_tax_id(tax_id: str, country: str = GREECE) -> str:
    """Return `tax_id` in upper case, without separators and without the VAT prefix of an EU `country`."""
    compact_tax_id = re.sub(r"[\s.\-]", "", tax_id).upper()
    if country == GREECE:
        return re.sub(r"^(EL|GR)", "", compact_tax_id)
    # A French number may itself begin with two letters, so only its 13-character form has a prefix.
    if country not in EU_COUNTRIES or (country == "FR" and len(compact_tax_id) != 13):
        return compact_tax_id
    return compact_tax_id.removeprefix(country)


def is_valid_greek_tax_id(tax_id: str) -> bool:
    """Check a normalized ΑΦΜ. Nine zeros pass the check digit but are a placeholder."""
    return bool(re.fullmatch(r"[0-9]{9}", tax_id)) and tax_id != "000000000" and bool(greek_vat.is_valid(tax_id))


def is_valid_tax_id(tax_id: str, country: str = GREECE) -> bool:
    """Check a normalized `tax_id`: format and check digit in the EU, length and characters elsewhere."""
    if country == GREECE:
        return is_valid_greek_tax_id(tax_id)
    if not re.fullmatch(rf"[0-9A-Z+*/&]{{1,{MAX_TAX_ID_LENGTH}}}", tax_id):
        return False
    return country not in EU_COUNTRIES or bool(eu_vat.is_valid(country + tax_id))


def format_vat_number(tax_id: str, country: str) -> str:
    """Return `tax_id` as a cross-border invoice prints it: with the VAT prefix inside the EU."""
    return _get_vat_prefix(country) + tax_id if country in EU_COUNTRIES else tax_id
