"""Loads vocabulary.toml and rules.toml."""

import math
import tomllib
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from tefteri.assistant.parsing.phonetics import build_phonetic_keys


@dataclass(frozen=True)
class Meaning:
    concept: str
    value: int = 0


@dataclass(frozen=True)
class Phrase:
    word_forms: tuple[frozenset[str], ...]
    meaning: Meaning


@dataclass(frozen=True)
class Vocabulary:
    """A form is the upper-case spelling of a word, or the phonetic key of a Greek one."""

    meanings_by_form: dict[str, Meaning]
    phrases_by_first_form: dict[str, list[Phrase]]
    forms: list[str]
    name_endings: frozenset[str]
    name_synonym_keys: dict[str, str]


@dataclass(frozen=True)
class Rule:
    query: str
    required_groups: tuple[frozenset[str], ...]
    permitted_concepts: frozenset[str]

    def matches_concepts(self, concepts: set[str]) -> bool:
        return concepts <= self.permitted_concepts and all(group & concepts for group in self.required_groups)


@dataclass(frozen=True)
class RuleSet:
    rules: list[Rule]
    ignored_concepts: frozenset[str]
    follow_up_concepts: dict[str, frozenset[str]]


def read_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


def split_entries(text: str) -> list[str]:
    return [entry.strip() for entry in text.split(",")]


def build_word_forms(word: str, endings: list[str]) -> frozenset[str]:
    if word.isascii():
        return frozenset([word.upper()])
    if word.endswith("*"):
        return frozenset(build_phonetic_keys([word[:-1] + ending for ending in endings]))
    return frozenset([word.upper(), *build_phonetic_keys([word])])


@cache
def load_vocabulary() -> Vocabulary:
    data = read_data_file("vocabulary.toml")
    endings = split_entries(data["endings"])
    synonyms = data["name_synonyms"]
    entries = []
    for label, text in data["concepts"].items():
        concept, _, value = label.partition(":")
        entries += [(entry, Meaning(concept, int(value or 0))) for entry in split_entries(text)]

    meanings_by_form: dict[str, Meaning] = {}
    phrases_by_first_form: dict[str, list[Phrase]] = defaultdict(list)
    # Full words come first, in file order, then stems from the longest, so the most specific entry claims a form.
    for entry, meaning in sorted(entries, key=lambda item: -len(item[0]) if "*" in item[0] else -math.inf):
        word_forms = tuple(build_word_forms(word, endings) for word in entry.split())
        for form in word_forms[0]:
            if len(word_forms) == 1:
                meanings_by_form.setdefault(form, meaning)
            else:
                phrases_by_first_form[form].append(Phrase(word_forms, meaning))

    return Vocabulary(
        meanings_by_form=meanings_by_form,
        phrases_by_first_form=dict(phrases_by_first_form),
        forms=sorted(meanings_by_form),
        name_endings=frozenset(["", *build_phonetic_keys(split_entries(data["name_endings"]))]),
        name_synonym_keys=dict(
            zip(build_phonetic_keys(list(synonyms)), build_phonetic_keys(list(synonyms.values())), strict=True)
        ),
    )


@cache
def load_rule_set() -> RuleSet:
    data = read_data_file("rules.toml")
    ignored_concepts = frozenset(split_entries(data["ignored_concepts"]))
    rules = []
    for rule in data["rules"]:
        required_groups = tuple(frozenset(group.split()) for group in rule["requires"])
        permitted_concepts = ignored_concepts.union(split_entries(rule["allows"]), *required_groups)
        rules.append(Rule(rule["query"], required_groups, permitted_concepts))
    follow_up_concepts = {query: frozenset(split_entries(text)) for query, text in data["follow_up_concepts"].items()}
    return RuleSet(rules, ignored_concepts, follow_up_concepts)
