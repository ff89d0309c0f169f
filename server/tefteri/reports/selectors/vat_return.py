"""The boxes of the VAT return (Φ2)."""

from collections import Counter
from dataclasses import dataclass

from tefteri.documents.models import DocumentSide
from tefteri.documents.summaries.vat_treatments import VatTreatment
from tefteri.reports.selectors.vat_groups import VatGroup
from tefteri.tax.vat import VAT_CATEGORIES

TAXED_OUTPUT_BOX, OUTPUT_VAT_BOX = 307, 337
ALL_OUTPUT_BOX, TURNOVER_BOX = 311, 312
TAXED_INPUT_BOX, INPUT_VAT_BOX = 367, 387
CREDIT_BALANCE_BOX, DEBIT_BALANCE_BOX = 470, 480

# No source confirms the boxes of these categories, so they count only in the totals.
UNCONFIRMED_BOX_CATEGORIES = (9, 10)
UNTAXED_BOXES_BY_DOCUMENT_TYPE = {"2.2": 345, "8.1": 310}
UNTAXED_BOXES_BY_EXEMPTION_CODE = {
    14: 342,
    **dict.fromkeys((8, 11, 12, 13, 28), 348),
    **dict.fromkeys((3, 4, 9, 10, 16, 25, 26), 349),
    **dict.fromkeys((7, 15), 310),
}
# Sales of fixed assets, and self-supply.
NON_TURNOVER_CATEGORIES = ("category1_4", "category1_6")

FIXED_ASSET_CATEGORY = "category2_7"
FIXED_ASSET_BOXES = (362, 382)
INPUT_BOXES_BY_TREATMENT: dict[str, tuple[int, int]] = {
    VatTreatment.STANDARD: (361, 381),
    VatTreatment.IMPORT: (363, 383),
    VatTreatment.EU_GOODS: (364, 384),
    VatTreatment.EU_SERVICES: (365, 385),
    VatTreatment.OTHER_REVERSE_CHARGE: (366, 386),
}


@dataclass(frozen=True)
class ReturnBox:
    number: int
    amount_cents: int


def is_taxed(group: VatGroup) -> bool:
    return VAT_CATEGORIES[group.vat_category].rate_percent > 0


def get_output_boxes(group: VatGroup) -> tuple[int | None, int | None]:
    """Return the boxes of the group's net and of its VAT. None means that the accountant must choose the box."""
    if not is_taxed(group):
        box = UNTAXED_BOXES_BY_DOCUMENT_TYPE.get(group.document_type)
        return box or UNTAXED_BOXES_BY_EXEMPTION_CODE.get(group.exemption_code), None
    if group.vat_category in UNCONFIRMED_BOX_CATEGORIES:
        return None, None
    return VAT_CATEGORIES[group.vat_category].net_box, VAT_CATEGORIES[group.vat_category].vat_box


def get_input_boxes(group: VatGroup) -> tuple[int, int]:
    if group.classification_category == FIXED_ASSET_CATEGORY and not group.self_assessed_category:
        return FIXED_ASSET_BOXES
    return INPUT_BOXES_BY_TREATMENT[group.vat_treatment]


def sum_unassigned_net(outputs: list[VatGroup]) -> int:
    """Return the net that is in the total boxes but in no box of its own."""
    return sum(group.net_cents for group in outputs if get_output_boxes(group)[0] is None)


def build_boxes(*, outputs: list[VatGroup], inputs: list[VatGroup]) -> list[ReturnBox]:
    """`outputs` are sales and reverse-charge purchases. `inputs` are the purchases whose VAT is deductible."""
    amounts: Counter[int | None] = Counter()
    for group in outputs:
        net_box, vat_box = get_output_boxes(group)
        amounts[net_box] += group.net_cents
        amounts[vat_box] += group.vat_cents
        amounts[ALL_OUTPUT_BOX] += group.net_cents
        if is_taxed(group):
            amounts[TAXED_OUTPUT_BOX] += group.net_cents
            amounts[OUTPUT_VAT_BOX] += group.vat_cents
        if group.side == DocumentSide.INCOME and group.classification_category not in NON_TURNOVER_CATEGORIES:
            amounts[TURNOVER_BOX] += group.net_cents
    for group in filter(is_taxed, inputs):
        net_box, vat_box = get_input_boxes(group)
        amounts[net_box] += group.net_cents
        amounts[vat_box] += group.vat_cents
        amounts[TAXED_INPUT_BOX] += group.net_cents
        amounts[INPUT_VAT_BOX] += group.vat_cents
    balance_cents = amounts[OUTPUT_VAT_BOX] - amounts[INPUT_VAT_BOX]
    amounts[DEBIT_BALANCE_BOX if balance_cents > 0 else CREDIT_BALANCE_BOX] = abs(balance_cents)
    return [ReturnBox(number, amounts[number]) for number in sorted(filter(None, amounts)) if amounts[number]]
