"""The pairs of category and E3 code that AADE accepts on each document type."""

from dataclasses import dataclass
from functools import cache

from tefteri.tax.classification_labels import CATEGORY_LABELS, E3_LABELS
from tefteri.tax.classification_table import EXPENSE_COMBINATIONS, INCOME_COMBINATIONS
from tefteri.tax.document_type import DocumentType, Side

__all__ = [
    "CATEGORY_LABELS",
    "E3_LABELS",
    "Classification",
    "get_allowed_classifications",
    "get_default_classification",
    "get_line_side",
    "is_classification_allowed",
    "is_expense_category",
]

# Prior-year and next-year categories take any E3 code that the type allows in its other categories.
_OTHER_YEAR_CATEGORIES = {"category1_8", "category1_9", "category2_10", "category2_11"}


@dataclass(frozen=True, slots=True)
class Classification:
    category: str
    e3_code: str
    """Empty for a category that takes no E3 code."""


def is_expense_category(category: str) -> bool:
    return category.startswith("category2_")


def get_line_side(document_type: DocumentType, category: str) -> Side:
    """Return the side of a line. It differs from the document's only on type 1.5 and on documents that follow one."""
    if not category:
        return document_type.side
    return Side.EXPENSE if is_expense_category(category) else Side.INCOME


@cache
def _get_combinations(table: str | None, side: Side) -> dict[str, tuple[str, ...]]:
    if table is None:
        return {}
    rows = (EXPENSE_COMBINATIONS if side == Side.EXPENSE else INCOME_COMBINATIONS).get(table, {})
    combinations = {category: tuple(codes) for category, codes in rows.items()}
    for category in _OTHER_YEAR_CATEGORIES & rows.keys():
        combinations[category] = tuple(
            dict.fromkeys(
                code
                for other_category, codes in rows.items()
                if is_expense_category(other_category) == is_expense_category(category)
                and not other_category.endswith("_95")
                for code in codes
                if code
            )
        )
    return {category: codes for category, codes in combinations.items() if codes}


def get_allowed_classifications(document_type: DocumentType) -> dict[str, tuple[str, ...]]:
    """Return the E3 codes by category, the most common first. Pass the result of `resolve_document_type`."""
    return _get_combinations(document_type.classification_table, document_type.side)


def is_classification_allowed(document_type: DocumentType, *, category: str, e3_code: str) -> bool:
    return e3_code in get_allowed_classifications(document_type).get(category, ())


def get_default_classification(
    document_type: DocumentType, *, preferred_category: str | None = None
) -> Classification | None:
    """Propose a line's classification, in `preferred_category` (the product's or the user's) if the type allows it.

    Return None for a type whose lines are not classified.
    """
    allowed = get_allowed_classifications(document_type)
    candidates = (preferred_category, document_type.default_category, *allowed)
    category = next((candidate for candidate in candidates if candidate in allowed), None)
    if category is None:
        return None
    e3_codes = allowed[category]
    default_e3_code = document_type.default_e3_code or ""
    return Classification(category, default_e3_code if default_e3_code in e3_codes else e3_codes[0])
