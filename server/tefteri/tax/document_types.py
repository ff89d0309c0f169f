"""Lookups in the document type table, which drives the editor, validation, XML, stock and balances."""

from dataclasses import replace
from functools import cache

from tefteri.tax.countries import EU_COUNTRIES, GREECE
from tefteri.tax.document_type import CounterpartyRule, DocumentGroup, DocumentType, Side, StockEffect
from tefteri.tax.document_type_table import DOCUMENT_TYPES

__all__ = [
    "DOCUMENT_TYPES",
    "CounterpartyRule",
    "DocumentGroup",
    "DocumentType",
    "Side",
    "StockEffect",
    "is_country_allowed",
    "resolve_document_type",
]

REBATE_TYPE = "5.2"

_OPPOSITE_STOCK_EFFECTS = {
    StockEffect.DECREASE: StockEffect.INCREASE,
    StockEffect.INCREASE_IF_RETURNED: StockEffect.DECREASE_IF_RETURNED,
}
_BUYER_CATEGORIES: dict[str | None, str] = {"category1_1": "category2_1", "category1_3": "category2_3"}


@cache
def resolve_document_type(code: str, *, is_self_billed: bool = False, original_code: str | None = None) -> DocumentType:
    """Return the rules for one document: the row of `code`, adjusted for self-billing and for its original.

    The company is the buyer on a self-billed document and on a credit of an acquisition title, so the side, the
    balance sign and the stock effect are inverted. A linked 1.6, 2.4 or 5.1 takes its VAT and classification rules
    from `original_code`. A 5.2 keeps its own classification table and takes only the defaults.
    """
    document_type = DOCUMENT_TYPES[code]
    original = DOCUMENT_TYPES[original_code] if original_code in document_type.original_types else None
    inherits_rules = original is not None and document_type.inherits_from_original
    if original is not None and (inherits_rules or code == REBATE_TYPE):
        document_type = replace(
            document_type,
            default_category=original.default_category,
            default_e3_code=original.default_e3_code,
            default_exemption_code=original.default_exemption_code,
        )
    if original is not None and inherits_rules:
        document_type = replace(
            document_type, classification_table=original.classification_table, is_outside_vat=original.is_outside_vat
        )
    has_expense_original = original is not None and inherits_rules and original.side == Side.EXPENSE
    if (is_self_billed and document_type.allows_self_billing) or has_expense_original:
        return replace(
            document_type,
            side=Side.EXPENSE,
            default_category=_BUYER_CATEGORIES.get(document_type.default_category, document_type.default_category),
            balance_sign=-document_type.balance_sign,
            sales_sign=0,
            purchases_sign=document_type.sales_sign,
            stock_effect=_OPPOSITE_STOCK_EFFECTS.get(document_type.stock_effect, document_type.stock_effect),
        )
    return document_type


def is_country_allowed(document_type: DocumentType, country: str) -> bool:
    """Check the counterparty's `country` against the region that `document_type` requires."""
    match document_type.counterparty:
        case CounterpartyRule.GREEK:
            return country == GREECE
        case CounterpartyRule.EU:
            return country in EU_COUNTRIES and country != GREECE
        case CounterpartyRule.NON_EU:
            return country not in EU_COUNTRIES
        case _:
            return True
