from collections.abc import Sequence

from tefteri.documents.models import Document, DocumentLine
from tefteri.tax.classifications import get_line_side


def calculate_balance_change(document: Document, lines: Sequence[DocumentLine]) -> int:
    """Return the cents that `document` adds to what its contact owes.

    On type 1.5 and its credit, the agent owes the settlement lines to the principal, so they count against the rest.
    """
    rules = document.type_rules
    settlement_lines = [line for line in lines if get_line_side(rules, line.classification_category) != rules.side]
    settlement_cents = sum(line.net_cents + line.vat_cents for line in settlement_lines)
    return rules.balance_sign * (document.gross_cents - 2 * settlement_cents)
