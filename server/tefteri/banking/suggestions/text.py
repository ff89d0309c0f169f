"""Finds contact names and document numbers in a bank's description, which may be Greek, Latin or cut short."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from rapidfuzz import fuzz, process

from tefteri.core.search import normalize_search_text

MIN_WORD_LENGTH = 3
MIN_TRUNCATED_WORD_LENGTH = 6
MIN_WORD_SIMILARITY = 84
# The share of a name's letters that must appear: a surname alone is usually enough, a first name is not.
MIN_NAME_SHARE = 0.55

_GREEK_TO_LATIN = str.maketrans(
    dict(zip("ΑΒΓΔΕΖΗΙΚΛΜΝΞΟΠΡΣΤΥΦΩ", "AVGDEZIIKLMNXOPRSTYFO", strict=True)) | {"Θ": "TH", "Χ": "CH", "Ψ": "PS"}
)
# Transliterations of one Greek word differ in these spellings.
_SPELLING_VARIANTS = (
    ("OY", "U"),
    ("OU", "U"),
    ("Y", "I"),
    ("CH", "H"),
    ("PH", "F"),
    ("KS", "X"),
    ("C", "K"),
    ("W", "O"),
)
_ignored_characters = re.compile("[\u0300-\u036f.]")
# Dates, times and decimal amounts hold digits that are not document numbers.
_dates_and_amounts = re.compile(r"\d+[/.-]\d+[/.-]\d{2,4}(?![/.,\d-])|\d+:\d+|\d+[.,]\d\d(?![\d,])")


def split_name_words(text: str) -> list[str]:
    """Return the words of `text` in one Latin spelling."""
    latin_text = _ignored_characters.sub("", unicodedata.normalize("NFD", text)).upper().translate(_GREEK_TO_LATIN)
    for variant, spelling in _SPELLING_VARIANTS:
        latin_text = latin_text.replace(variant, spelling)
    return re.findall(f"[A-Z]{{{MIN_WORD_LENGTH},}}", latin_text)


_COMMON_WORDS = set(
    split_name_words(
        "ΙΚΕ ΜΙΚΕ ΕΠΕ ΜΕΠΕ ΑΕΒΕ ΑΒΕΕ ΑΕΕ ΣΙΑ ΚΑΙ ΑΦΟΙ ΥΙΟΙ ΜΟΝΟΠΡΟΣΩΠΗ ΑΝΩΝΥΜΗ ΕΤΑΙΡΕΙΑ ΕΤΑΙΡΙΑ LTD GMBH INC"
    )
)


def find_numbers(text: str) -> set[int]:
    return {int(digits) for digits in re.findall(r"(?<![0-9])[0-9]{1,12}(?![0-9])", _dates_and_amounts.sub(" ", text))}


def get_label_number(label: str) -> int | None:
    """Return the number that ends a label such as "ΤΠ 141"."""
    match = re.search(r"[0-9]{1,12}$", label)
    return int(match[0]) if match else None


def contains_label(text: str, label: str) -> bool:
    """Check for the series followed by the number, as in "ΤΠ-141" or "TP0141"."""
    match = re.fullmatch(r"(.*?[^\W0-9].*?)[\s/-]*0*([0-9]+)", label)
    if match is None:
        return False
    spellings = (normalize_search_text, lambda value: value.upper().translate(_GREEK_TO_LATIN).replace("-", ""))
    return any(
        re.search(rf"(?<![^\W0-9]){re.escape(spell(match[1]))}\W*0*{match[2]}(?![0-9])", spell(text))
        for spell in spellings
    )


class NameIndex:
    """Looks up contacts by the words of their names."""

    def __init__(self, names: Iterable[tuple[UUID, str]]) -> None:
        self._letter_counts: dict[UUID, int] = {}
        self._contacts_by_word: defaultdict[str, list[UUID]] = defaultdict(list)
        self._words_by_prefix: defaultdict[str, set[str]] = defaultdict(set)
        for contact_id, name in names:
            words = set(split_name_words(name)) - _COMMON_WORDS
            self._letter_counts[contact_id] = sum(map(len, words))
            for word in words:
                self._contacts_by_word[word].append(contact_id)
                self._words_by_prefix[word[:MIN_WORD_LENGTH]].add(word)

    def find_contacts(self, text: str) -> set[UUID]:
        """Return the contacts whose names `text` holds most completely."""
        found_words = {name_word for word in split_name_words(text) for name_word in self._find_similar_words(word)}
        found_counts: defaultdict[UUID, int] = defaultdict(int)
        for word in found_words:
            for contact_id in self._contacts_by_word[word]:
                found_counts[contact_id] += len(word)
        counts = {
            contact_id: count
            for contact_id, count in found_counts.items()
            if count >= MIN_NAME_SHARE * self._letter_counts[contact_id]
        }
        highest_count = max(counts.values(), default=0)
        return {contact_id for contact_id, count in counts.items() if count == highest_count}

    def _find_similar_words(self, word: str) -> list[str]:
        candidates = self._words_by_prefix.get(word[:MIN_WORD_LENGTH], set())
        if word in candidates:
            return [word]
        similar = process.extract(
            word, list(candidates), scorer=fuzz.ratio, score_cutoff=MIN_WORD_SIMILARITY, limit=None
        )
        may_be_truncated = len(word) >= MIN_TRUNCATED_WORD_LENGTH
        completions = [candidate for candidate in candidates if may_be_truncated and candidate.startswith(word)]
        return [*(match[0] for match in similar), *completions]
