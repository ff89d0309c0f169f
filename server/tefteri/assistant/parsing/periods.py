"""Combines the expressions of time in a question into one period."""

from dataclasses import replace
from datetime import date, timedelta

from tefteri.assistant.parsing.period_expressions import (
    UNITS,
    YEAR_PARTS,
    TimeExpression,
    find_token,
    match_expression,
    move_to_latest_occurrence,
    move_to_year,
    shift_expression,
)
from tefteri.assistant.parsing.tokens import Token
from tefteri.reports.periods import Period

YEAR_RANGE = range(2000, 2100)
SHORT_YEAR_SPAN = 5
YEAR_ARTICLES = ("το", "του", "tou", "toy")
UNIT_QUESTION_CONCEPTS = ("which", "who", "what", "top", "per", "how_much", "how_many")
RANGE_CONCEPTS = ("since", "range_start", "start", "end", "until", "and", "to")


class InvalidPeriodError(Exception):
    """The question names an impossible date, a future period, or several periods."""


def relabel_year_token(token: Token, today: date) -> Token:
    if token.concept == "years_ago":
        return replace(token, concept="year_number", value=today.year - token.value)
    if token.concept == "number" and token.value in YEAR_RANGE:
        return replace(token, concept="year_number")
    return token


def relabel_by_preceding_token(previous: Token, token: Token, today: date) -> Token:
    """Call this while stop words are still present: "το 26" is a year, and "ποια μέρα" asks for a day."""
    if token.concept in UNITS.split("|") and previous.concept in UNIT_QUESTION_CONCEPTS:
        return replace(token, concept="unsupported")
    is_short_year = token.concept == "number" and today.year - SHORT_YEAR_SPAN <= 2000 + token.value <= today.year
    follows_greek_year_part = previous.concept in YEAR_PARTS.split("|") and not previous.text.isascii()
    if is_short_year and (previous.text in YEAR_ARTICLES or follows_greek_year_part):
        return replace(token, value=2000 + token.value)
    return token


def narrow_expression(first: TimeExpression, second: TimeExpression) -> TimeExpression | None:
    """Combine adjacent expressions when one qualifies the other: "Δεκέμβριος 2026", "Παρασκευή 8/1"."""
    for part, whole in ((first, second), (second, first)):
        if part.cycle == "year" and whole.unit == "year":
            return move_to_year(part, whole.period.date_from.year)
        if part.cycle == "week" and whole.unit == "day" and whole.cycle != "week":
            return whole
    return None


def build_range(first: TimeExpression, last: TimeExpression, today: date) -> TimeExpression:
    """An end that does not say its year or week takes it from the other end."""
    if last.cycle:
        first = move_to_latest_occurrence(first, today)
        cycle = last.cycle
        last = move_to_latest_occurrence(last, first.period.date_from)
        while last.period.date_to < first.period.date_from:
            last = shift_expression(last, cycle, 1)
    else:
        first = move_to_latest_occurrence(first, last.period.date_to)
    return TimeExpression(Period(first.period.date_from, last.period.date_to))


def find_expressions(tokens: list[Token], today: date) -> tuple[list[tuple[set[str], TimeExpression]], list[Token]]:
    """Return each expression with the range concepts that precede it, and the tokens that are left."""
    expressions: list[tuple[set[str], TimeExpression]] = []
    other_tokens: list[Token] = []
    index = previous_end_index = 0
    while index < len(tokens):
        match = match_expression([relabel_year_token(token, today) for token in tokens[index:]], today)
        if match is None:
            other_tokens.append(tokens[index])
            index += 1
            continue
        expression, token_count = match
        prefix_concepts = set()
        for token in reversed(tokens[previous_end_index:index]):
            if token.concept not in RANGE_CONCEPTS:
                break
            prefix_concepts.add(other_tokens.pop().concept)
        if expression.unit is None and expression.period.date_to != today and "until" not in prefix_concepts:
            # "από 1 έως 15 Δεκεμβρίου" is a complete range, so its "από" does not extend it to today.
            prefix_concepts -= {"since"} if find_token(tokens[index : index + token_count], "number") else set()
        is_qualifier = bool(expressions) and prefix_concepts <= {"to"}
        if is_qualifier and (narrowed := narrow_expression(expressions[-1][1], expression)):
            expressions[-1] = (expressions[-1][0], narrowed)
        else:
            expressions.append((prefix_concepts, expression))
        index = previous_end_index = index + token_count
    return expressions, other_tokens


def combine_expressions(expressions: list[tuple[set[str], TimeExpression]], today: date) -> TimeExpression | None:
    first_prefix, first = expressions[0]
    last_prefix, last = expressions[-1]
    if len(expressions) == 1:
        first = move_to_latest_occurrence(first, today)
        if "until" in first_prefix and first.period == Period(today, today):
            return None
        if first_prefix & {"since", "range_start"} and first_prefix & {"since", "start"}:
            return TimeExpression(Period(first.period.date_from, today))
        if first_prefix & {"until", "start", "end"}:
            raise InvalidPeriodError
        return first

    if "end" in first_prefix or "start" in last_prefix:
        raise InvalidPeriodError
    combined = build_range(first, last, today)
    is_explicit_range = first_prefix & {"since", "range_start"} or "until" in last_prefix
    if is_explicit_range and len(expressions) == 2:
        return combined
    # "Οκτώβριο και Νοέμβριο" is one period only when the parts leave no gap.
    is_list = "and" in last_prefix or first.cycle is not None
    if is_list and combined.period.day_count == sum(expression.period.day_count for _, expression in expressions):
        return combined
    raise InvalidPeriodError


def end_at_today(expression: TimeExpression, today: date) -> TimeExpression:
    period = Period(expression.period.date_from, min(expression.period.date_to, today))
    if period.date_from > period.date_to or period.date_from.year not in YEAR_RANGE:
        raise InvalidPeriodError
    return replace(expression, period=period)


def extract_period(tokens: list[Token], today: date) -> tuple[TimeExpression | None, list[Token]]:
    """Return the period that `tokens` name, if any, and the tokens that are not part of it."""
    try:
        expressions, other_tokens = find_expressions(tokens, today)
        expression = combine_expressions(expressions, today) if expressions else None
    except (ValueError, OverflowError) as error:
        raise InvalidPeriodError from error
    return (end_at_today(expression, today) if expression else None), other_tokens


def get_preceding_expression(expression: TimeExpression, today: date) -> TimeExpression:
    """Return the unit before `expression`, or as many days as it has when it fills no unit."""
    if expression.unit:
        return end_at_today(shift_expression(expression, expression.unit, -1), today)
    date_from, day_count = expression.period.date_from, expression.period.day_count
    return end_at_today(
        TimeExpression(Period(date_from - timedelta(days=day_count), date_from - timedelta(days=1))), today
    )
