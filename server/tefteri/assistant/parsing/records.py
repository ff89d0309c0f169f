"""Finds the contacts and products that a question names."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from functools import cached_property
from typing import Any, NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.db.models import Func, QuerySet, TextField, Value

from tefteri.assistant.models import RecordName
from tefteri.assistant.parsing.name_keys import build_code_key, find_closest_keys, get_inflections
from tefteri.assistant.parsing.phonetics import get_typo_allowance
from tefteri.assistant.parsing.tokens import STOP_WORD, UNKNOWN, Token
from tefteri.assistant.parsing.vocabulary import load_vocabulary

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


class RecordIndex:
    """Looks up `names` for one question. It loads only the records that share a word or a code with it."""

    def __init__(self, names: QuerySet[RecordName]) -> None:
        self.names = names
        self.known_keys_by_key: dict[str, set[str]] = {}

    @cached_property
    def all_name_keys(self) -> list[str]:
        return load_distinct_keys(self.names)

    def get_records(self, record_ids: Collection[str]) -> dict[str, Record]:
        """Return the records by ID. An unknown ID is left out."""
        return {record.id: record for _, record in load_records(self.names.filter(id__in=record_ids), with_field="id")}

    def find_inflected_keys(self, key: str) -> set[str]:
        """Return the name words that differ from `key` only in their ending."""
        inflections = get_inflections(key)
        names = filter_by_any_key(self.names, inflections)
        if len(inflections) == 1:
            # A short word, such as the unit "ml", can be in most names.
            return inflections if names.exists() else set()
        return inflections.intersection(load_distinct_keys(names))

    def find_known_keys(self, key: str) -> set[str]:
        if key not in self.known_keys_by_key:
            known_keys = self.find_inflected_keys(key)
            if not known_keys and (synonym_key := load_vocabulary().name_synonym_keys.get(key)):
                known_keys = self.find_inflected_keys(synonym_key)
            self.known_keys_by_key[key] = known_keys
        return self.known_keys_by_key[key]

    def find_token_keys(self, token: Token) -> set[str]:
        if token.concept != UNKNOWN:
            return {token.key}
        known_keys = self.find_known_keys(token.key)
        if known_keys or not get_typo_allowance(token.key):
            return known_keys
        return find_closest_keys(token.key, self.all_name_keys)

    def find_name_mentions(self, tokens: list[Token], *, required_indexes: Collection[int] = ()) -> list[Mention]:
        """A name is mentioned by any of its words that the vocabulary lacks, or else by all of its words.

        A name that lacks the word of one of the tokens at `required_indexes` is not loaded.
        """
        keys_by_index = {index: self.find_token_keys(token) for index, token in enumerate(tokens)}
        anchor_keys = set().union(*(keys for index, keys in keys_by_index.items() if is_name_anchor(tokens[index])))
        required_key_sets = [keys_by_index[index] for index in required_indexes] or [anchor_keys]
        if not all(required_key_sets):
            return []
        names = self.names
        for keys in required_key_sets:
            names = filter_by_any_key(names, keys)

        question_keys = frozenset().union(*keys_by_index.values())
        # Records that share the same words with the question match alike, and thousands can share one word.
        records_by_shared_keys = defaultdict(list)
        for name_keys, record in load_records(names, with_field="name_keys"):
            records_by_shared_keys[question_keys.intersection(name_keys), len(name_keys), record.kind].append(record)

        records_by_mention: dict[tuple[frozenset[int], str], list[Record]] = defaultdict(list)
        for (shared_keys, key_count, kind), records in records_by_shared_keys.items():
            for token_indexes in match_name(shared_keys, key_count, tokens, keys_by_index):
                records_by_mention[token_indexes, kind] += records
        return [Mention(indexes, kind, tuple(records)) for (indexes, kind), records in records_by_mention.items()]

    def find_code_mentions(self, tokens: list[Token]) -> list[Mention]:
        code_keys_by_run = {
            frozenset(range(start, stop)): build_code_key("".join(token.text for token in tokens[start:stop]))
            for start in range(len(tokens))
            for stop in range(start + 1, min(start + MAX_CODE_TOKEN_COUNT, len(tokens)) + 1)
            if any(token.concept in (UNKNOWN, "date") or token.text.isdigit() for token in tokens[start:stop])
        }
        products_by_code_key = defaultdict(list)
        names = self.names.filter(kind="product", code_key__in=code_keys_by_run.values())
        for code_key, product in load_records(names, with_field="code_key"):
            products_by_code_key[code_key].append(product)
        return [
            Mention(token_indexes, "product", tuple(products_by_code_key[code_key]), is_code=True)
            for token_indexes, code_key in code_keys_by_run.items()
            if code_key in products_by_code_key
        ]


def filter_by_any_key(names: QuerySet[RecordName], keys: set[str]) -> QuerySet[RecordName]:
    # Given a plain list, the ORM builds an expression for each of its items.
    return names.filter(name_keys__overlap=Value(list(keys), ArrayField(TextField())))


def load_distinct_keys(names: QuerySet[RecordName]) -> list[str]:
    keys = names.annotate(key=Func("name_keys", function="unnest", output_field=TextField()))
    return list(keys.values_list("key", flat=True).distinct())


def load_records(names: QuerySet[RecordName], *, with_field: str) -> list[tuple[Any, Record]]:
    rows = names.order_by("kind", "id").values_list(with_field, *Record._fields)
    return [(value, Record(str(record_id), *fields)) for value, record_id, *fields in rows]


def is_name_anchor(token: Token) -> bool:
    return token.concept not in (STOP_WORD, "legal_form", "number", "and", "to", "what")


def match_name(
    shared_keys: frozenset[str], key_count: int, tokens: list[Token], keys_by_index: dict[int, set[str]]
) -> list[frozenset[int]]:
    """Return each run of adjacent tokens that stands for words of a name that has `key_count` words."""
    runs: list[list[int]] = []
    for index, token_keys in keys_by_index.items():
        if token_keys.isdisjoint(shared_keys):
            continue
        is_adjacent = bool(runs) and all(
            token.concept in (STOP_WORD, "until") for token in tokens[runs[-1][-1] + 1 : index]
        )
        if not is_adjacent:
            runs.append([])
        runs[-1].append(index)
    return [
        frozenset(index for index in range(run[0], run[-1] + 1) if tokens[index].concept != STOP_WORD)
        for run in runs
        if any(tokens[index].concept == UNKNOWN for index in run)
        or len({tokens[index].key for index in run}) == key_count
    ]
