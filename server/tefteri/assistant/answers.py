"""What a query returns, and the wording that queries share."""

from dataclasses import dataclass
from urllib.parse import urlencode

from tefteri.assistant.facts import Facts
from tefteri.reports.periods import Period

MONTH_NAMES = (
    *("Ιανουαρίου", "Φεβρουαρίου", "Μαρτίου", "Απριλίου", "Μαΐου", "Ιουνίου"),
    *("Ιουλίου", "Αυγούστου", "Σεπτεμβρίου", "Οκτωβρίου", "Νοεμβρίου", "Δεκεμβρίου"),
)


@dataclass(frozen=True)
class Link:
    label: str
    # A route of the app.
    path: str


@dataclass(frozen=True)
class Answer:
    """An answer with no figures means that there is no data, and its summary says of what."""

    facts: Facts
    link: Link


def build_period_link(label: str, path: str, period: Period, **parameters: str | None) -> Link:
    query = {"dateFrom": period.date_from, "dateTo": period.date_to, **parameters}
    return Link(label, f"{path}?{urlencode({name: value for name, value in query.items() if value})}")


def describe_period(period: Period) -> str:
    """Return a phrase that can open a sentence, such as "Από 1 έως 10 Ιανουαρίου 2027"."""
    first, last = period.date_from, period.date_to
    last_text = f"{last.day} {MONTH_NAMES[last.month - 1]} {last.year}"
    if first == last:
        return f"Την 1η{last_text[1:]}" if last.day == 1 else f"Στις {last_text}"
    first_text = str(first.day)
    if (first.year, first.month) != (last.year, last.month):
        first_text += f" {MONTH_NAMES[first.month - 1]}"
    if first.year != last.year:
        first_text += f" {first.year}"
    return f"Από {first_text} έως {last_text}"
