"""Finds the contacts and products that a question names."""

import re
from collections import defaultdict
from dataclasses import dataclass
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tefteri.assistant.parsing.phonetics import GREEK_TO_LATIN, build_phonetic_keys, fold_text, get_typo_allowance
from tefteri.assistant.parsing.tokens import FILLER, UNKNOWN, Token, normalize_text
from tefteri.assistant.parsing.vocabulary import load_vocabulary

NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")
CODE_SEPARATOR_PATTERN = re.compile(r"[^\w\n]|_")
# A code is often typed with the Greek capitals that look like its Latin ones.
CODE_LETTERS = GREEK_TO_LATIN | str.maketrans("βηρ", "bhp")
MIN_STEM_LENGTH = 3
MAX_ENDING_LENGTH = 4
MAX_CODE_TOKEN_COUNT = 7


class Record(NamedTuple):
    id: str
    # "contact", "supplier" (a contact that is never a customer) or "product".
    kind: str
    name: str
    # A product's code or a contact's tax ID.
    code: str = ""


@dataclass(frozen=True)
class Mention:
    """Tokens of the question, and every record that fits them equally well."""

    token_indexes: frozenset[int]
    kind: str
    records: tuple[Record, ...]
    is_code: bool = False


def build_code_keys(codes: list[str]) -> list[str]:
    text = fold_text("\n".join(code.replace("\n", "") for code in codes))
    return CODE_SEPARATOR_PATTERN.sub("", text if text.isascii() else text.translate(CODE_LETTERS)).split("\n")


def get_stems(key: str) -> set[str]:
    endings = load_vocabulary().name_endings
    stem_lengths = range(max(MIN_STEM_LENGTH, len(key) - MAX_ENDING_LENGTH), len(key))
    return {key} | {key[:length] for length in stem_lengths if key[length:] in endings}


def build_name_keys(names: list[str]) -> list[tuple[str, ...]]:
    """Return the phonetic keys of each name's words. Each distinct word is converted once."""
    lines = normalize_text("\n".join(name.replace("\n", " ") for name in names)).split("\n")
    name_words = [NAME_WORD_PATTERN.findall(line) for line in lines[: len(names)]]
    words = list(set().union(*name_words))
    keys_by_word = dict(zip(words, build_phonetic_keys(words), strict=True))
    return [tuple({keys_by_word[word] for word in words}) for words in name_words]


class RecordIndex:
    """The company's records by word and by code."""

    def __init__(self, records: list[Record]) -> None:
        self.records = records
        self.record_keys = build_name_keys([record.name for record in records])
        self.record_indexes_by_key: dict[str, list[int]] = {}
        for record_index, keys in enumerate(self.record_keys):
            for key in keys:
                self.record_indexes_by_key.setdefault(key, []).append(record_index)
        self.name_keys = set(self.record_indexes_by_key)

        products = [record for record in records if record.kind == "product"]
        self.products_by_code_key: dict[str, tuple[Record, ...]] = {}
        for code_key, product in zip(build_code_keys([product.code for product in products]), products, strict=False):
            self.products_by_code_key[code_key] = (*self.products_by_code_key.get(code_key, ()), product)

    def find_inflected_keys(self, key: str) -> set[str]:
        """Return the name words that differ from `key` only in their ending."""
        if len(key) < MIN_STEM_LENGTH:
            return {key} & self.name_keys
        endings = load_vocabulary().name_endings
        return {stem + ending for stem in get_stems(key) for ending in endings} & self.name_keys

    def find_known_keys(self, key: str) -> set[str]:
        synonym_key = load_vocabulary().name_synonym_keys.get(key, key)
        return self.find_inflected_keys(key) or self.find_inflected_keys(synonym_key)

    def find_misspelt_keys(self, key: str) -> set[str]:
        allowance = get_typo_allowance(key)
        if not allowance:
            return set()
        stems = [stem for stem in get_stems(key) if get_typo_allowance(stem)]
        candidates = process.extract(
            key, list(self.name_keys), scorer=OSA.distance, score_cutoff=allowance + 2, limit=50
        )
        distances = {
            name_key: min(OSA.distance(stem, name_stem) for stem in stems for name_stem in get_stems(name_key))
            for name_key, _, _ in candidates
        }
        lowest_distance = min([allowance, *distances.values()])
        return {name_key for name_key, distance in distances.items() if distance == lowest_distance}

    def find_token_keys(self, token: Token) -> set[str]:
        if token.concept != UNKNOWN:
            return {token.key} & self.name_keys
        return self.find_known_keys(token.key) or self.find_misspelt_keys(token.key)

    def find_name_mentions(self, tokens: list[Token]) -> list[Mention]:
        """A name is mentioned by any of its words that the vocabulary lacks, or else by all of its words."""
        keys_by_index = {index: keys for index, token in enumerate(tokens) if (keys := self.find_token_keys(token))}
        anchor_keys = set().union(*(keys for index, keys in keys_by_index.items() if is_name_anchor(tokens[index])))
        question_keys = frozenset().union(*keys_by_index.values())
        # Records that share the same words with the question match alike, and thousands can share one word.
        records_by_shared_keys = defaultdict(list)
        for record_index in sorted(set().union(*(self.record_indexes_by_key[key] for key in anchor_keys))):
            record, name_keys = self.records[record_index], self.record_keys[record_index]
            records_by_shared_keys[question_keys.intersection(name_keys), len(name_keys), record.kind].append(record)

        records_by_mention: dict[tuple[frozenset[int], str], list[Record]] = defaultdict(list)
        for (shared_keys, key_count, kind), records in records_by_shared_keys.items():
            for token_indexes in match_name(shared_keys, key_count, tokens, keys_by_index):
                records_by_mention[token_indexes, kind] += records
        return [Mention(indexes, kind, tuple(records)) for (indexes, kind), records in records_by_mention.items()]

    def find_code_mentions(self, tokens: list[Token]) -> list[Mention]:
        mentions = []
        for start in range(len(tokens)):
            for stop in range(start + 1, min(start + MAX_CODE_TOKEN_COUNT, len(tokens)) + 1):
                run = tokens[start:stop]
                if not any(token.concept in (UNKNOWN, "date") or token.text.isdigit() for token in run):
                    continue
                [code_key] = build_code_keys(["".join(token.text for token in run)])
                if products := self.products_by_code_key.get(code_key):
                    mentions.append(Mention(frozenset(range(start, stop)), "product", products, is_code=True))
        return mentions


def is_name_anchor(token: Token) -> bool:
    return token.concept not in (FILLER, "legal_form", "number", "and", "to", "what")


def match_name(
    shared_keys: frozenset[str], key_count: int, tokens: list[Token], keys_by_index: dict[int, set[str]]
) -> list[frozenset[int]]:
    """Return each run of adjacent tokens that stands for words of a name that has `key_count` words."""
    runs: list[list[int]] = []
    for index, token_keys in keys_by_index.items():
        if token_keys.isdisjoint(shared_keys):
            continue
        is_adjacent = bool(runs) and all(
            token.concept in (FILLER, "until") for token in tokens[runs[-1][-1] + 1 : index]
        )
        if not is_adjacent:
            runs.append([])
        runs[-1].append(index)
    return [
        frozenset(index for index in range(run[0], run[-1] + 1) if tokens[index].concept != FILLER)
        for run in runs
        if any(tokens[index].concept == UNKNOWN for index in run)
        or len({tokens[index].key for index in run}) == key_count
    ]
