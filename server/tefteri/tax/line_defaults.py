from tefteri.tax.document_type import DocumentType, Side
from tefteri.tax.vat import (
    EXEMPT_VAT_CATEGORY,
    OTHER_EXEMPTION_CODE,
    OUTSIDE_VAT_CATEGORY,
    SMALL_BUSINESS_EXEMPTION_CODE,
    STANDARD_VAT_CATEGORY,
)


def get_default_vat(
    document_type: DocumentType, *, is_company_exempt: bool, product_vat_category: int | None = None
) -> tuple[int, int | None]:
    """Propose `(vat_category, exemption_code)` for a new line.

    The exemption code is None if none applies, and for an exempt product, whose reason the user must choose.
    """
    if document_type.is_outside_vat:
        return OUTSIDE_VAT_CATEGORY, OTHER_EXEMPTION_CODE
    if is_company_exempt and document_type.side == Side.INCOME:
        return EXEMPT_VAT_CATEGORY, SMALL_BUSINESS_EXEMPTION_CODE
    if document_type.default_exemption_code is not None:
        return EXEMPT_VAT_CATEGORY, document_type.default_exemption_code
    if product_vat_category == OUTSIDE_VAT_CATEGORY:
        return EXEMPT_VAT_CATEGORY, OTHER_EXEMPTION_CODE
    return product_vat_category or STANDARD_VAT_CATEGORY, None
