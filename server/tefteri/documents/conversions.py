"""Which documents may follow which."""

from tefteri.documents.aggregate import get_shipment
from tefteri.documents.models import Document, DocumentOrigin, DocumentStatus, TransitState
from tefteri.tax.codes import INTERNAL_TRANSFER_PURPOSE, RETURN_PURPOSE
from tefteri.tax.document_types import DOCUMENT_TYPES

FINAL_STATUSES = (DocumentStatus.ISSUED, DocumentStatus.TRANSMITTED)
# The lines of any other document may still be replaced, so nothing may refer to them.
LINKABLE_STATUSES = (*FINAL_STATUSES, DocumentStatus.CANCELLED)
SUPPLEMENTARY_TYPES = ("1.6", "2.4")

_SALES_OF_GOODS = ("1.1", "1.2", "1.3", "11.1")
_SALES = ("1.1", "1.2", "1.3", "2.1", "2.2", "2.3", "11.1", "11.2")

# Type 10.1 after a delivery note takes goods back, and 9.3 after a purchase sends them back.
CONVERSION_TYPES: dict[str, tuple[str, ...]] = {
    "quote": ("order", *_SALES, "9.3"),
    "order": (*_SALES, "9.3"),
    "9.2": (*_SALES_OF_GOODS, "10.1"),
    "9.3": (*_SALES_OF_GOODS, "1.4", "10.1"),
    "10.1": ("purchase",),
    "10.2": ("purchase", "3.1", "3.2"),
    "purchase": ("9.3",),
    **dict.fromkeys(_SALES_OF_GOODS, ("9.1",)),
}


def get_conversion_types(source: Document) -> tuple[str, ...]:
    """Return the types that lines of `source` may be converted to now."""
    if source.status not in FINAL_STATUSES or source.origin == DocumentOrigin.PREVIOUS_PROGRAM:
        return ()
    shipment = get_shipment(source)
    if shipment and (
        # An invoice that is its own delivery note has shipped already.
        source.type_rules.has_values
        or shipment.transit_state == TransitState.RETURNED
        or shipment.movement_purpose in (INTERNAL_TRANSFER_PURPOSE, RETURN_PURPOSE)
    ):
        return ()
    return CONVERSION_TYPES.get(source.document_type, ())


def get_supplementary_type(original: Document) -> str | None:
    codes = (code for code in SUPPLEMENTARY_TYPES if original.document_type in DOCUMENT_TYPES[code].original_types)
    return next(codes, None)


def is_prorated_credit(document: Document) -> bool:
    """Tell whether `document` takes shares of its original, and so cannot exceed it.

    That holds for the original's own credit type. A 5.2 on an invoice, whose type is 5.1, is a rebate with no cap.
    """
    original = document.related_document
    if original is None or original.status not in LINKABLE_STATUSES:
        return False
    return DOCUMENT_TYPES[original.document_type].credit_type == document.document_type
