"""Substring search that ignores accents, case, final sigma, code punctuation and Greek/Latin homoglyphs.

`NormalizeSearchText` normalizes the stored text in PostgreSQL and `normalize_search_text` normalizes the
query in Python. Both apply the same steps with the same constants.
"""

import re
import unicodedata
from typing import Any, TypeVar

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Case, Func, QuerySet, Value, When
from django.db.models.functions import Concat

GREEK_HOMOGLYPHS = "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ"
LATIN_HOMOGLYPHS = "ABEZHIKMNOPTYX"
# Combining accents, apostrophes, and the separators of codes and abbreviations ("A-100", "Α.Ε.").
IGNORED_CHARACTERS_PATTERN = r"[\u0300-\u036f\u0027\u2019./-]"
MAX_SEARCH_TERM_COUNT = 8
TRIGRAM_LENGTH = 3

_HOMOGLYPH_TABLE = str.maketrans(GREEK_HOMOGLYPHS, LATIN_HOMOGLYPHS)
_ignored_characters = re.compile(IGNORED_CHARACTERS_PATTERN)

QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any, Any])


def normalize_search_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFD", text)
    return _ignored_characters.sub("", decomposed_text).upper().translate(_HOMOGLYPH_TABLE)


class NormalizeSearchText(Func):
    """The SQL equivalent of `normalize_search_text`. It is immutable, so a generated column can use it."""

    arity = 1
    output_field = models.TextField()
    template = (
        f"translate(upper(regexp_replace(normalize(%(expressions)s, NFD), '{IGNORED_CHARACTERS_PATTERN}', '', 'g') "
        f"COLLATE \"und-x-icu\"), '{GREEK_HOMOGLYPHS}', '{LATIN_HOMOGLYPHS}')"
    )


def build_search_field(first_source: str | Func, *other_sources: str | Func) -> models.GeneratedField:
    """Return a generated column of the normalized sources (field names or expressions). Name it `search_text`."""
    parts: list[str | Func | Value] = [first_source]
    for source in other_sources:
        parts += [Value(" "), source]
    text = Concat(*parts, output_field=models.TextField()) if other_sources else first_source
    return models.GeneratedField(expression=NormalizeSearchText(text), output_field=models.TextField(), db_persist=True)


def build_search_index(name: str) -> GinIndex:
    """Return the per-company trigram index of `search_text`."""
    # Every search scans the whole pending list, which holds 4 MB by default.
    return GinIndex(
        name=name,
        fields=["company", "search_text"],
        opclasses=["uuid_ops", "gin_trgm_ops"],
        gin_pending_list_limit=128,
    )


def filter_by_search_text(queryset: QuerySetT, text: str, *, field: str = "search_text") -> QuerySetT:
    """Keep the rows whose `field` contains every term of `text`, in any order. Blank text keeps every row."""
    for term in _split_terms(text):
        queryset = queryset.filter(**{f"{field}__contains": term})
    return queryset


def search_by_name(queryset: QuerySetT, text: str, *, has_leading_code: bool = False) -> QuerySetT:
    """Filter by `text` and order by `search_rank`, then name. Rows whose `search_text` starts with `text` rank first.

    With `has_leading_code`, `search_text` is a code and then the name, and names that start with `text` rank second.

    Ranking also keeps PostgreSQL on the trigram index. Ordered by name alone, it would walk the name index from its
    start, past most of the table for a name late in the alphabet. Terms too short for a trigram are not ranked.
    """
    terms = _split_terms(text)
    matches = filter_by_search_text(queryset, text)
    if not any(len(term) >= TRIGRAM_LENGTH for term in terms):
        return matches.annotate(search_rank=Value(0)).order_by("name", "id")
    prefix = " ".join(terms)
    ranks = [When(search_text__startswith=prefix, then=0)]
    if has_leading_code:
        ranks.append(When(search_text__regex=rf"^\S* {re.escape(prefix)}", then=1))
    rank = Case(*ranks, default=len(ranks))
    return matches.annotate(search_rank=rank).order_by("search_rank", "name", "id")


def _split_terms(text: str) -> list[str]:
    return normalize_search_text(text.replace("\x00", " ")).split()[:MAX_SEARCH_TERM_COUNT]
