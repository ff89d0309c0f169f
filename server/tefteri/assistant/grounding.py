"""Checks that a model's reply states the facts and no other number."""

import re
from decimal import Decimal

from tefteri.assistant.facts import Facts
from tefteri.assistant.parsing.phonetics import fold_text

MAX_REPLY_LENGTH = 1_000
NUMBER_PATTERN = re.compile(
    r"(?P<prefix>€\s*)?(?P<number>(?:(?<!\w)[-−])?\d+(?:[.,]\d+)*)(?P<suffix>\s*(?:€|ευρω|eur|%))?"
)
GREEK_NUMBER_PATTERN = re.compile(r"[-−]?(?:\d+|\d{1,3}(?:\.\d{3})+)(?:,\d+)?")
# "Ένα" and "μία" are also articles, so they count only before a currency.
NUMBER_WORD_PATTERN = re.compile(
    r"\b(?:(?:ενα|μισο) ευρω|δυο|τρια|τρεις|τεσσερ\w+|πεντε|εξι|ε[πφ]τα|ο[κχ]τω|ενν[ει]α"
    r"|εντεκα|ενδεκα|δωδεκα|δεκα(?!\w*ημερ)\w*"
    r"|εικοσι\w*|τριαντα|σαραντα|πενηντα|εξηντα|εβδομηντα|ογδοντα|ενενηντα"
    r"|εκατο\w*|\w+κοσι(?:α|ες|οι)|χιλι\w+|\w+πλασι\w+)\b"
)
GREEK_LETTER_PATTERN = re.compile("[α-ω]")
LINK_PATTERN = re.compile(r"://|www\.")

# A number with its unit: "€", "%" or "". An amount is not grounded by an equal day of the month or count.
Quantity = tuple[Decimal | str, str]


def extract_quantities(folded_text: str) -> set[Quantity]:
    """A number that is not in Greek notation stays text, so it equals no fact."""
    quantities: set[Quantity] = set()
    for match in NUMBER_PATTERN.finditer(folded_text):
        number, suffix = match["number"], (match["suffix"] or "").strip()
        unit = "%" if suffix == "%" else "€" if suffix or match["prefix"] else ""
        is_greek_notation = GREEK_NUMBER_PATTERN.fullmatch(number)
        value = Decimal(number.replace(".", "").replace(",", ".").replace("−", "-")) if is_greek_notation else number
        quantities.add((value, unit))
    return quantities


def remove_names(text: str, names: list[str]) -> str:
    """Return `text` folded, without its whole-word occurrences of `names`."""
    text = fold_text(text)
    for name in sorted(filter(None, names), key=len, reverse=True):
        text = re.sub(rf"(?<!\w)(?<!\d[.,]){re.escape(fold_text(name))}(?![.,]?\d|\w|\s*€)", " ", text)
    return text


def is_reply_grounded(reply: str, facts: Facts) -> bool:
    if len(reply) > MAX_REPLY_LENGTH:
        return False
    text = remove_names(reply, facts.names)
    if not GREEK_LETTER_PATTERN.search(text) or NUMBER_WORD_PATTERN.search(text) or LINK_PATTERN.search(text):
        return False
    described_text = remove_names(" ".join([facts.subject, *(fact.label for fact in facts.figures)]), facts.names)
    required_quantities = extract_quantities("; ".join(facts.required_values))
    values_text = "; ".join([described_text, *(fact.value for fact in facts.figures)])
    known_quantities = required_quantities | extract_quantities(values_text)
    return required_quantities <= extract_quantities(text) <= known_quantities
