"""Finds the contacts and products that a question names."""

import re
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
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


class RecordIndex:
    """The company's records by word and by code. `load_records` runs only if a question needs it."""

    def __init__(self, load_records: Callable[[], list[Record]]) -> None:
        self.load_records = load_records

    @cached_property
    def records(self) -> list[Record]:
        return self.load_records()

    @cached_property
    def name_chunks(self) -> list[list[str]]:
        return [record.name.split() for record in self.records]

    @cached_property
    def keys_by_chunk(self) -> dict[str, list[str]]:
        """The phonetic keys of each distinct space-separated part of a name."""
        chunks = list(set().union(*self.name_chunks))
        chunk_words = [NAME_WORD_PATTERN.findall(text) for text in normalize_text("\n".join(chunks)).split("\n")]
        words = list(set().union(*chunk_words))
        keys_by_word = dict(zip(words, build_phonetic_keys(words), strict=True))
        return {
            chunk: [keys_by_word[word] for word in words] for chunk, words in zip(chunks, chunk_words, strict=False)
        }

    @cached_property
    def name_keys(self) -> set[str]:
        return set().union(*self.keys_by_chunk.values())

    @cached_property
    def products_by_code_key(self) -> dict[str, list[Record]]:
        products = [record for record in self.records if record.kind == "product"]
        products_by_code_key = defaultdict(list)
        for code_key, product in zip(build_code_keys([product.code for product in products]), products, strict=False):
            products_by_code_key[code_key].append(product)
        return products_by_code_key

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
        anchor_chunks = {chunk for chunk, keys in self.keys_by_chunk.items() if not anchor_keys.isdisjoint(keys)}
        records_by_mention = defaultdict(list)
        for record, chunks in zip(self.records, self.name_chunks, strict=True):
            if anchor_chunks.isdisjoint(chunks):
                continue
            name_keys = [key for chunk in chunks for key in self.keys_by_chunk[chunk]]
            for token_indexes in match_name(name_keys, tokens, keys_by_index):
                records_by_mention[token_indexes, record.kind].append(record)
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
                    mentions.append(Mention(frozenset(range(start, stop)), "product", tuple(products), is_code=True))
        return mentions


def is_name_anchor(token: Token) -> bool:
    return token.concept not in (FILLER, "legal_form", "number", "and", "to", "what")


def match_name(name_keys: list[str], tokens: list[Token], keys_by_index: dict[int, set[str]]) -> list[frozenset[int]]:
    """Return each run of adjacent tokens that stands for words of the name."""
    runs: list[list[int]] = []
    for index, token_keys in keys_by_index.items():
        if token_keys.isdisjoint(name_keys):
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
        or {tokens[index].key for index in run} == set(name_keys)
    ]
