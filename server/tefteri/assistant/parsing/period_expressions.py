"""Resolves one expression of time, such as "15 Δεκεμβρίου" or "τις τελευταίες 7 ημέρες"."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from tefteri.assistant.parsing.tokens import Token
from tefteri.reports.periods import MONTH_COUNTS_BY_UNIT, Period, add_units, get_calendar_period

UNITS = "day|week|month|quarter|half_year|year"
YEAR_PARTS = "month_name|quarter_number|half_year_number|season|holiday"
UNITS_BY_YEAR_PART = {"month_name": "month", "quarter_number": "quarter", "half_year_number": "half_year"}


@dataclass(frozen=True)
class TimeExpression:
    period: Period
    # The calendar unit that the period fills, which "the previous one" steps back by.
    unit: str | None = None
    # "year" or "week" when the expression does not say which year or week it means.
    cycle: str | None = None


def build_calendar_expression(day: date, unit: str, cycle: str | None = None) -> TimeExpression:
    return TimeExpression(get_calendar_period(day, unit), unit, cycle)


def shift_expression(expression: TimeExpression, unit: str, count: int) -> TimeExpression:
    date_from = add_units(expression.period.date_from, unit, count)
    if expression.unit:
        return build_calendar_expression(date_from, expression.unit, expression.cycle)
    date_to = add_units(expression.period.date_to + timedelta(days=1), unit, count) - timedelta(days=1)
    return TimeExpression(Period(date_from, date_to), None, expression.cycle)


def move_to_year(expression: TimeExpression, year: int) -> TimeExpression:
    moved = shift_expression(expression, "year", year - expression.period.date_from.year)
    return TimeExpression(moved.period, moved.unit)


def move_to_latest_occurrence(expression: TimeExpression, latest_start: date) -> TimeExpression:
    while expression.cycle and expression.period.date_from > latest_start:
        expression = shift_expression(expression, expression.cycle, -1)
    return expression


def find_token(tokens: list[Token], concepts: str) -> Token | None:
    return next((token for token in tokens if token.concept in concepts.split("|")), None)


def get_token(tokens: list[Token], concepts: str) -> Token:
    return next(token for token in tokens if token.concept in concepts.split("|"))


def resolve_date_literal(tokens: list[Token], today: date) -> TimeExpression:
    numbers = [int(part) for part in re.split(r"[-/.]", tokens[0].text)]
    if len(numbers) == 2 and numbers[1] > 999:
        return build_calendar_expression(date(numbers[1], numbers[0], 1), "month")
    if len(numbers) == 2:
        return build_calendar_expression(date(today.year, numbers[1], numbers[0]), "day", "year")
    day, month, year = reversed(numbers) if numbers[0] > 999 else numbers
    return build_calendar_expression(date(year if year > 999 else 2000 + year, month, day), "day")


def resolve_days_of_month(tokens: list[Token], today: date) -> TimeExpression:
    """Resolve "15 Δεκεμβρίου", "1 έως 15 Δεκεμβρίου", "1-15/12" and "στις 5 του μήνα"."""
    day_numbers = [token.value for token in tokens if token.concept == "number"]
    if date_token := find_token(tokens, "date"):
        month_expression = resolve_date_literal([date_token], today)
        day_numbers.append(month_expression.period.date_to.day)
    elif month_token := find_token(tokens, "month_name"):
        month_expression = resolve_year_part([month_token], today)
    else:
        month_expression = build_calendar_expression(today, "month")
    month_day = month_expression.period.date_from
    period = Period(month_day.replace(day=day_numbers[0]), month_day.replace(day=day_numbers[-1]))
    return TimeExpression(period, "day" if len(day_numbers) == 1 else None, month_expression.cycle)


def resolve_day_range(tokens: list[Token], today: date) -> TimeExpression:
    """Resolve "το πρώτο δεκαπενθήμερο του Δεκεμβρίου" and "τις πρώτες 5 μέρες του μήνα"."""
    is_counted = tokens[0].concept == "first"
    first_day, last_day = (1, tokens[1].value) if is_counted else divmod(tokens[0].value, 100)
    month_tokens = tokens[3:] if is_counted else tokens[1:]
    resolve_month = resolve_year_part if tokens[-1].concept == "month_name" else resolve_relative_unit
    month = resolve_month(month_tokens, today)
    date_from, date_to = month.period.date_from, month.period.date_to
    period = Period(date_from.replace(day=first_day), date_to.replace(day=min(last_day, date_to.day)))
    return TimeExpression(period, None, month.cycle)


def resolve_year_part(tokens: list[Token], today: date) -> TimeExpression:
    """Resolve a named month, quarter, half year, season or holiday."""
    token = get_token(tokens, YEAR_PARTS)
    if token.concept == "holiday":
        day = date(today.year, *divmod(token.value, 100)) - timedelta(days=1 if find_token(tokens, "eve") else 0)
        expression = build_calendar_expression(day.replace(year=today.year), "day", "year")
    elif token.concept == "season":
        date_from = date(today.year, token.value, 1)
        date_to = add_units(date_from, "month", 3) - timedelta(days=1)
        expression = TimeExpression(Period(date_from, date_to), None, "year")
    else:
        unit = UNITS_BY_YEAR_PART[token.concept]
        first_month = (token.value - 1) * MONTH_COUNTS_BY_UNIT[unit] + 1
        expression = build_calendar_expression(date(today.year, first_month, 1), unit, "year")
    if find_token(tokens, "previous"):
        return move_to_year(expression, today.year if expression.period.date_to < today else today.year - 1)
    return expression


def resolve_weekday(tokens: list[Token], today: date) -> TimeExpression:
    token = get_token(tokens, "weekday|weekend")
    latest_day = today - timedelta(days=1 if find_token(tokens, "previous|trailing") else 0)
    weekday = 6 if token.concept == "weekend" else token.value
    day = latest_day - timedelta(days=(latest_day.weekday() - weekday) % 7)
    if token.concept == "weekday":
        return build_calendar_expression(day, "day", "week")
    if latest_day == today and today.weekday() == 5:
        day += timedelta(days=7)
    return TimeExpression(Period(day - timedelta(days=1), day), None, "week")


def resolve_weekday_of_week(tokens: list[Token], today: date) -> TimeExpression:
    monday = resolve_relative_unit(tokens[1:], today).period.date_from
    return build_calendar_expression(monday + timedelta(days=tokens[0].value), "day")


def resolve_trailing_period(tokens: list[Token], today: date) -> TimeExpression:
    count_token = find_token(tokens, "number|day_count")
    unit_token = find_token(tokens, UNITS)
    count = count_token.value if count_token else 1
    day_before = add_units(today, unit_token.concept if unit_token else "day", -count)
    return TimeExpression(Period(day_before + timedelta(days=1), today))


def resolve_last_unit_of_year(tokens: list[Token], today: date) -> TimeExpression:
    return build_calendar_expression(date(tokens[-1].value, 12, 31), tokens[1].concept)


def resolve_relative_unit(tokens: list[Token], today: date) -> TimeExpression:
    """Resolve "αυτόν τον μήνα", "την περασμένη εβδομάδα" and "πριν 3 ημέρες"."""
    unit = get_token(tokens, UNITS).concept
    if count_token := find_token(tokens, "number"):
        count = count_token.value
    elif find_token(tokens, "before_previous"):
        count = 2
    else:
        count = 1 if find_token(tokens, "previous|ago") else 0
    return build_calendar_expression(add_units(today, unit, -count), unit)


def resolve_days_ago(tokens: list[Token], today: date) -> TimeExpression:
    return build_calendar_expression(today - timedelta(days=tokens[0].value), "day")


def resolve_year(tokens: list[Token], today: date) -> TimeExpression:
    return build_calendar_expression(date(get_token(tokens, "year_number").value, 1, 1), "year")


# A pattern is a sequence of concepts, with "|" between alternatives. The first matching pattern wins.
PATTERNS: list[tuple[str, Callable[[list[Token], date], TimeExpression]]] = [
    ("trailing month|quarter|half_year year_number", resolve_last_unit_of_year),
    (f"trailing|previous number {UNITS}", resolve_trailing_period),
    (f"number trailing|previous {UNITS}", resolve_trailing_period),
    (f"trailing {UNITS}|day_count", resolve_trailing_period),
    (f"ago number {UNITS}", resolve_relative_unit),
    (f"number {UNITS} ago", resolve_relative_unit),
    ("number until|and number month_name|month", resolve_days_of_month),
    ("number number month_name|month", resolve_days_of_month),
    ("number until date", resolve_days_of_month),
    ("number month_name|month", resolve_days_of_month),
    ("month_name number until number", resolve_days_of_month),
    ("month_name number", resolve_days_of_month),
    ("first number day month_name|month", resolve_day_range),
    ("day_range month_name|month", resolve_day_range),
    ("day_range this|previous month", resolve_day_range),
    ("date", resolve_date_literal),
    ("eve holiday", resolve_year_part),
    ("holiday eve", resolve_year_part),
    (f"previous|this|month {YEAR_PARTS}", resolve_year_part),
    (f"{YEAR_PARTS} previous|month", resolve_year_part),
    (YEAR_PARTS, resolve_year_part),
    ("weekday this|previous week", resolve_weekday_of_week),
    ("previous|this|trailing weekday|weekend", resolve_weekday),
    ("weekday|weekend previous", resolve_weekday),
    ("weekday|weekend", resolve_weekday),
    ("days_ago day", resolve_days_ago),
    ("days_ago", resolve_days_ago),
    ("year year_number", resolve_year),
    ("year_number year", resolve_year),
    ("year_number", resolve_year),
    (f"this|previous|before_previous|ago {UNITS}", resolve_relative_unit),
    (f"{UNITS} this|previous", resolve_relative_unit),
    (UNITS, resolve_relative_unit),
]


def match_expression(tokens: list[Token], today: date) -> tuple[TimeExpression, int] | None:
    """Return the expression that `tokens` start with and its token count. Raise ValueError for an invalid date."""
    for pattern, resolve in PATTERNS:
        elements = pattern.split()
        run = tokens[: len(elements)]
        if len(run) == len(elements) and all(
            token.concept in element.split("|") for token, element in zip(run, elements, strict=True)
        ):
            return resolve(run, today), len(run)
    return None
