import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from functools import cached_property, lru_cache

from tefteri.core.search import normalize_search_text

# A CSV cell is always text. An XLSX cell keeps its type, so its numbers and dates are never ambiguous.
Cell = str | Decimal | date | bool

_non_alphanumeric = re.compile(r"[\W_]+")
_parenthesized = re.compile(r"\(.*?\)|\[.*?\]")


class ValueType(Enum):
    TEXT = auto()  # str
    CODE = auto()  # str; a number that a spreadsheet shortened to scientific notation is an error
    DIGITS = auto()  # str; a CODE that loses the thousands separators or zero decimals of a number format
    AMOUNT = auto()  # int, in cents
    QUANTITY = auto()  # Decimal with at most 3 decimals
    INTEGER = auto()  # int
    PERCENT = auto()  # Decimal; "24%" and "24" are both 24
    BOOLEAN = auto()  # bool
    DATE = auto()  # date


@dataclass(frozen=True)
class Column:
    """A column that an importer understands. `label` and `aliases` are the headers that name it, best first."""

    key: str
    label: str
    value_type: ValueType = ValueType.TEXT
    aliases: tuple[str, ...] = ()
    is_required: bool = False
    max_length: int = 200

    @cached_property
    def normalized_names(self) -> list[str]:
        return [normalize_label(name) for name in (self.label, *self.aliases, self.key)]


@dataclass(frozen=True, slots=True)
class TableRow:
    """A row that has at least one value. `number` is the row number that a spreadsheet shows."""

    number: int
    cells: Sequence[Cell]
    # True for a row of a CSV file.
    is_delimited: bool = False

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


@lru_cache(maxsize=1024)
def normalize_label(text: str) -> str:
    """Return the letters and digits of `text`, normalized as in search."""
    return _non_alphanumeric.sub("", normalize_search_text(text))


def match_columns(cells: Sequence[Cell], columns: Sequence[Column]) -> dict[str, int]:
    """Return the cell index of each column that `cells` names, by column key. A cell names at most one column."""
    texts = [cell if isinstance(cell, str) else "" for cell in cells]
    exact_labels = [normalize_label(text) for text in texts]
    labels_without_units = [normalize_label(_parenthesized.sub("", text)) for text in texts]
    mapping: dict[str, int] = {}
    for labels in (exact_labels, labels_without_units):
        for column in columns:
            for name in column.normalized_names:
                if column.key not in mapping and name in labels and labels.index(name) not in mapping.values():
                    mapping[column.key] = labels.index(name)
    return mapping
