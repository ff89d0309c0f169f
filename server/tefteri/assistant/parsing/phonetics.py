"""Reduces Greek and Greeklish spellings of a word to one key."""

import re
import unicodedata

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
GREEK_TO_LATIN = str.maketrans("αβγδεζηθικλμνξοπρσςτυφχψω", "avgdezi8iklmnxoprsstyfx4o")

# Applied in order, after transliteration. "q" stands for theta, and "x" for both chi and xi.
PHONETIC_REPLACEMENTS = (
    (r"(?<=[a-z])8|8(?=[a-z])|th(?=[aeiouwyhrlm])", "q"),
    (r"(?<=[a-z])4|4(?=[a-z])", "ps"),
    (r"ks|[ck]h(?=[aeiouwyhrt])|(?<=[a-z])3|3(?=[a-z])|\bh(?=[rtqaow])|(?<=[aeiou])h(?=[aeiouwr])", "x"),
    (r"ph(?=[aeiouwyr])", "f"),
    (r"m?b|mp|mv", "v"),
    (r"w", "o"),
    (r"o[uy]", "U"),
    (r"(?<=[ae])[uyv]", "f"),
    (r"ai", "e"),
    (r"[eo]i|[huy]", "i"),
    (r"nt", "d"),
    (r"gk", "g"),
    (r"c", "k"),
    (r"t?j", "tz"),
    (r"([a-z])\1+", r"\1"),
    (r"U", "u"),
)
COMPILED_REPLACEMENTS = [(re.compile(pattern), replacement) for pattern, replacement in PHONETIC_REPLACEMENTS]


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    return COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFD", text.lower()))


def build_phonetic_keys(folded_words: list[str]) -> list[str]:
    """Return the key of each word. The words are converted as one string, because a company has thousands."""
    text = "\n".join(folded_words).translate(GREEK_TO_LATIN)
    for pattern, replacement in COMPILED_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text.split("\n") if folded_words else []


def get_typo_allowance(key: str) -> int:
    """Return the number of edits by which `key` may differ from the word that it stands for."""
    if len(key) >= 10:
        return 2
    return 1 if len(key) >= 5 else 0
