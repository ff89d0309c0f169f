"""The keys by which a word of a question is compared with names and codes."""

import re

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tefteri.assistant.parsing.phonetics import GREEK_TO_LATIN, build_phonetic_keys, fold_text, get_typo_allowance
from tefteri.assistant.parsing.tokens import normalize_text
from tefteri.assistant.parsing.vocabulary import load_vocabulary

NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")
CODE_SEPARATOR_PATTERN = re.compile(r"[\W_]")
# A code is often typed with the Greek capitals that look like its Latin ones.
CODE_LETTERS = GREEK_TO_LATIN | str.maketrans("βηρ", "bhp")
MIN_STEM_LENGTH = 3
MAX_ENDING_LENGTH = 4
MAX_SIMILAR_KEY_COUNT = 50


def build_code_key(code: str) -> str:
    return CODE_SEPARATOR_PATTERN.sub("", fold_text(code).translate(CODE_LETTERS))


def build_name_keys(names: list[str]) -> list[list[str]]:
    """Return the distinct phonetic keys of each name's words. Each distinct word is converted once."""
    name_words = [NAME_WORD_PATTERN.findall(normalize_text(name)) for name in names]
    words = list(set().union(*name_words))
    keys_by_word = dict(zip(words, build_phonetic_keys(words), strict=True))
    return [sorted({keys_by_word[word] for word in words}) for words in name_words]


def get_stems(key: str) -> set[str]:
    endings = load_vocabulary().name_endings
    stem_lengths = range(max(MIN_STEM_LENGTH, len(key) - MAX_ENDING_LENGTH), len(key))
    return {key} | {key[:length] for length in stem_lengths if key[length:] in endings}


def get_inflections(key: str) -> set[str]:
    """Return the keys that differ from `key` only in their ending."""
    if len(key) < MIN_STEM_LENGTH:
        return {key}
    return {stem + ending for stem in get_stems(key) for ending in load_vocabulary().name_endings}


def find_closest_keys(key: str, name_keys: list[str]) -> set[str]:
    """Return the `name_keys` whose stem is closest to that of `key`, within its typo allowance."""
    allowance = get_typo_allowance(key)
    stems = [stem for stem in get_stems(key) if get_typo_allowance(stem)]
    candidates = process.extract(
        key, name_keys, scorer=OSA.distance, score_cutoff=allowance + 2, limit=MAX_SIMILAR_KEY_COUNT
    )
    distances = {
        name_key: min(OSA.distance(stem, name_stem) for stem in stems for name_stem in get_stems(name_key))
        for name_key, _, _ in candidates
    }
    lowest_distance = min([allowance, *distances.values()])
    return {name_key for name_key, distance in distances.items() if distance == lowest_distance}
