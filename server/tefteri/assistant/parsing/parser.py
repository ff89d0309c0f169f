"""Chooses the query. Every word must be accounted for, so a question is refused sooner than answered in part."""

from collections.abc import Callable, Collection
from dataclasses import dataclass, replace
from datetime import date
from itertools import pairwise

from tefteri.assistant.parsing.period_expressions import TimeExpression
from tefteri.assistant.parsing.periods import (
    InvalidPeriodError,
    extract_period,
    get_preceding_expression,
    relabel_by_preceding_token,
)
from tefteri.assistant.parsing.records import Mention, Record, RecordIndex
from tefteri.assistant.parsing.tokens import STOP_WORD, UNKNOWN, Token, correct_typo, merge_phrases, split_tokens
from tefteri.assistant.parsing.vocabulary import load_rule_set
from tefteri.reports.periods import Period

UNSUPPORTED = "unsupported"
PERIOD_QUERIES = ("sales_for_period", "vat_for_period", "top_products", "top_customers")
RECORD_TYPE_CONCEPTS = {"customers", "suppliers", "products", "code"}
PRECEDING_CONCEPTS = {"previous", "ago"}
# The concepts that make a question one about a single record, by the kind of that record.
SUBJECT_CONCEPTS = {"product": {"stock", "code"}, "contact": {"debt", "own_debt", "balance"}}
VERB_CONCEPTS = {"debt", "own_debt"}
MAX_UNKNOWN_NAME_TOKEN_COUNT = 3
MAX_LIMIT = 20


@dataclass(frozen=True)
class ParsedQuestion:
    query: str
    time_expression: TimeExpression | None = None
    contact: Record | None = None
    product: Record | None = None
    is_product_named_by_code: bool = False
    limit: int | None = None
    # When a name fits several records, they are listed here and the record arguments stay empty.
    choices: tuple[Record, ...] = ()
    # The query needs a record that the question does not name, or that the company does not have.
    is_record_missing: bool = False

    @property
    def period(self) -> Period | None:
        return self.time_expression.period if self.time_expression else None


@dataclass(frozen=True)
class Context:
    today: date
    previous: ParsedQuestion | None
    selected_ids: Collection[str]


def find_query(concepts: set[str], question: ParsedQuestion, today: date) -> str | None:
    concepts = concepts | {record.kind for record in (question.contact, question.product) if record}
    if question.period:
        concepts.add("today" if question.period == Period(today, today) else "period")
    if question.limit:
        concepts.add("limit")
    return next((rule.query for rule in load_rule_set().rules if rule.matches_concepts(concepts)), None)


def extract_limit(tokens: list[Token]) -> tuple[int | None, list[Token]]:
    """Take the 5 of "top 5 πελάτες" or "τα 5 καλύτερα" before it can be read as a day of the month."""
    for index, token in enumerate(tokens):
        adjacent_concepts = {other.concept for other in tokens[max(index - 1, 0) : index + 2]}
        is_count = token.concept == "number" and 0 < token.value <= MAX_LIMIT
        if is_count and adjacent_concepts & {"top", "best_sellers"} and not adjacent_concepts & {"day", "month"}:
            return token.value, tokens[:index] + tokens[index + 1 :]
    return None, tokens


def apply_follow_up(concepts: set[str], question: ParsedQuestion, context: Context) -> ParsedQuestion | None:
    """Complete a question that names only a period or a record with the rest of the previous one."""
    previous, rule_set = context.previous, load_rule_set()
    if previous is None or concepts - rule_set.ignored_concepts - RECORD_TYPE_CONCEPTS - PRECEDING_CONCEPTS:
        return None
    time_expression = question.time_expression
    if concepts & PRECEDING_CONCEPTS:
        if time_expression or not previous.time_expression:
            return None
        time_expression = get_preceding_expression(previous.time_expression, context.today)
    if not (time_expression or question.contact or question.product):
        return None
    merged = replace(
        question,
        time_expression=time_expression or previous.time_expression,
        contact=question.contact or previous.contact,
        product=question.product or previous.product,
        limit=previous.limit,
    )
    query = find_query(set(rule_set.follow_up_concepts.get(previous.query, {UNKNOWN})), merged, context.today)
    return replace(merged, query=query) if query else None


def interpret_tokens(tokens: list[Token], mentions: list[Mention], context: Context) -> ParsedQuestion | None:
    """Return the query for `tokens` when `mentions` are read as records, or None when no rule matches."""
    question = ParsedQuestion(UNSUPPORTED)
    for mention in mentions:
        tokens = [
            Token("", "", mention.kind) if i in mention.token_indexes else token for i, token in enumerate(tokens)
        ]
        if mention.kind == "product":
            question = replace(question, product=mention.records[0], is_product_named_by_code=mention.is_code)
        else:
            question = replace(question, contact=mention.records[0])
    tokens = tokens[:1] + [relabel_by_preceding_token(*pair, context.today) for pair in pairwise(tokens)]
    tokens = [token for token in tokens if token.concept != STOP_WORD]
    starts_with_and = bool(tokens) and tokens[0].concept == "and"
    limit, tokens = extract_limit(tokens)
    try:
        time_expression, tokens = extract_period(tokens, context.today)
        question = replace(question, time_expression=time_expression, limit=limit)
        concepts = {token.concept for token in tokens} - {mention.kind for mention in mentions}
        previous = context.previous
        is_reply = previous is not None and (previous.is_record_missing or bool(previous.choices))
        if (starts_with_and or is_reply or not mentions) and (merged := apply_follow_up(concepts, question, context)):
            return merged
    except InvalidPeriodError:
        return None

    query = find_query(concepts, question, context.today)
    if query is None:
        return None
    if query not in PERIOD_QUERIES:
        return replace(question, query=query, time_expression=None)
    if starts_with_and and previous and not time_expression:
        return replace(question, query=query, time_expression=previous.time_expression)
    return replace(question, query=query)


def score_mentions(tokens: list[Token], mentions: list[Mention]) -> tuple[int, int]:
    """Prefer longer names, then the kind that the word before the name suggests."""
    hint_count = 0
    for mention in mentions:
        preceding_tokens = [token for token in tokens[: min(mention.token_indexes)] if token.concept != STOP_WORD]
        hints = ("how_much", "how_many", "quantity", "code") if mention.kind == "product" else ("to", "customers")
        hint_count += bool(preceding_tokens) and preceding_tokens[-1].concept in hints
    return sum(len(mention.token_indexes) for mention in mentions), hint_count


def resolve_ambiguity(
    tokens: list[Token], combinations: list[list[Mention]], context: Context
) -> ParsedQuestion | None:
    """Settle each argument by the user's selection, or offer the records that fit it equally well."""
    mentions = []
    for alternatives in zip(*combinations, strict=True):
        mentions_by_record = {record: mention for mention in alternatives for record in mention.records}
        records = [record for record in mentions_by_record if record.id in context.selected_ids] or [
            *mentions_by_record
        ]
        if len(records) > 1:
            question = interpret_tokens(tokens, combinations[0], context)
            return question and replace(question, contact=None, product=None, choices=tuple(records))
        mentions.append(replace(mentions_by_record[records[0]], records=(records[0],)))
    return interpret_tokens(tokens, mentions, context)


def interpret_with_records(tokens: list[Token], index: RecordIndex, context: Context) -> ParsedQuestion | None:
    """Read the question as naming one record, or else a contact and a product."""
    code_mentions = index.find_code_mentions(tokens)
    mentions = code_mentions + index.find_name_mentions(tokens, required_indexes=get_unknown_indexes(tokens))
    if question := interpret_best_combination(tokens, [[mention] for mention in mentions], context):
        return question

    mentions = code_mentions + index.find_name_mentions(tokens)
    pairs = [
        [contact, product]
        for contact in mentions
        for product in mentions
        if contact.kind != "product" and product.kind == "product" and not contact.token_indexes & product.token_indexes
    ]
    return interpret_best_combination(tokens, pairs, context)


def get_unknown_indexes(tokens: list[Token]) -> set[int]:
    return {index for index, token in enumerate(tokens) if token.concept == UNKNOWN}


def interpret_best_combination(
    tokens: list[Token], combinations: list[list[Mention]], context: Context
) -> ParsedQuestion | None:
    unknown_indexes = get_unknown_indexes(tokens)
    interpretations = [
        (score_mentions(tokens, combination), combination)
        for combination in combinations
        if unknown_indexes <= frozenset().union(*(mention.token_indexes for mention in combination))
        and interpret_tokens(tokens, combination, context)
    ]
    if not interpretations:
        return None
    best_score = max(score for score, _ in interpretations)
    best_combinations = [combination for score, combination in interpretations if score == best_score]
    return resolve_ambiguity(tokens, best_combinations, context)


def interpret_missing_record(tokens: list[Token], context: Context) -> ParsedQuestion | None:
    """Recognize a balance or stock question whose subject is absent or matches no record."""
    concepts = [token.concept for token in tokens]
    name_indexes = [
        index for index, token in enumerate(tokens) if token.concept in (UNKNOWN, "number") or token.text == "-"
    ]
    if name_indexes:
        if name_indexes != list(range(name_indexes[0], name_indexes[-1] + 1))[:MAX_UNKNOWN_NAME_TOKEN_COUNT]:
            return None
    elif "stock" not in concepts:
        return None
    for kind, subject_concepts in SUBJECT_CONCEPTS.items():
        # An unknown word before a noun may be a command, as in "μηδένισε το υπόλοιπο". Before a verb it is the subject.
        preceding_concepts = set(concepts[: min(name_indexes, default=len(concepts))])
        has_subject = subject_concepts & (preceding_concepts | VERB_CONCEPTS.intersection(concepts))
        mention = Mention(frozenset(name_indexes), kind, (Record("", kind, ""),))
        if has_subject and (question := interpret_tokens(tokens, [mention], context)):
            return ParsedQuestion(question.query, question.time_expression, is_record_missing=True)
    return None


def parse_question(
    text: str,
    *,
    load_index: Callable[[], RecordIndex],
    today: date,
    previous: ParsedQuestion | None = None,
    selected_ids: Collection[str] = (),
) -> ParsedQuestion:
    """`previous` completes a follow-up. `selected_ids` are the records that the user picked among earlier choices."""
    context = Context(today, previous, selected_ids)
    # A word of a record's name is never corrected into a vocabulary word.
    typo_candidates = {token for token in merge_phrases(split_tokens(text)) if token.concept == UNKNOWN}
    tokens = merge_phrases(
        [
            correct_typo(token) if token in typo_candidates and not load_index().find_known_keys(token.key) else token
            for token in split_tokens(text)
        ]
    )
    return (
        interpret_tokens(tokens, [], context)
        or interpret_with_records(tokens, load_index(), context)
        or interpret_missing_record(tokens, context)
        or ParsedQuestion(UNSUPPORTED)
    )


def build_arguments(question: ParsedQuestion) -> dict[str, str | None]:
    """Return the arguments as the API reports them. An argument that the question did not name is None."""
    period, product = question.period, question.product
    return {
        "date_from": period.date_from.isoformat() if period else None,
        "date_to": period.date_to.isoformat() if period else None,
        "contact_name": question.contact.name if question.contact else None,
        "product_code": product.code if product and question.is_product_named_by_code else None,
        "product_name": product.name if product and not question.is_product_named_by_code else None,
    }
