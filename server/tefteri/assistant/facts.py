"""The figures of one answer. They are all that the language model receives of the company's data."""

from dataclasses import dataclass, field

from tefteri.core.formatting import format_money


@dataclass(frozen=True)
class Fact:
    label: str
    # As shown to the user, such as "1.234,56 €".
    value: str
    amount_cents: int | None = None


@dataclass(frozen=True)
class Facts:
    # The period and records that were understood.
    subject: str
    # A sentence built from the figures. It replaces a model reply that fails the grounding check.
    summary: str
    figures: list[Fact]
    # The values that a reply must state.
    required_values: list[str] = field(default_factory=list)
    # Text that users entered. A number inside one is not a figure.
    names: list[str] = field(default_factory=list)


def build_money_fact(label: str, amount_cents: int) -> Fact:
    return Fact(label, format_money(amount_cents), amount_cents)
