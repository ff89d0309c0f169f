"""Calendar arithmetic on inclusive date ranges."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta

MONTH_COUNTS_BY_UNIT = {"month": 1, "quarter": 3, "half_year": 6, "year": 12}
DAY_COUNTS_BY_UNIT = {"day": 1, "week": 7}


@dataclass(frozen=True)
class Period:
    date_from: date
    date_to: date

    @property
    def day_count(self) -> int:
        return (self.date_to - self.date_from).days + 1


def add_units(day: date, unit: str, count: int) -> date:
    """Add `count` days, weeks, months, quarters, half years or years. A missing day of month becomes the last."""
    if unit in DAY_COUNTS_BY_UNIT:
        return day + timedelta(days=count * DAY_COUNTS_BY_UNIT[unit])
    year, month_index = divmod(day.year * 12 + day.month - 1 + count * MONTH_COUNTS_BY_UNIT[unit], 12)
    return date(year, month_index + 1, min(day.day, calendar.monthrange(year, month_index + 1)[1]))


def get_calendar_period(day: date, unit: str) -> Period:
    """Return the whole `unit` that contains `day`. Weeks start on Monday."""
    if unit in DAY_COUNTS_BY_UNIT:
        date_from = day - timedelta(days=day.weekday() % DAY_COUNTS_BY_UNIT[unit])
    else:
        date_from = date(day.year, day.month - (day.month - 1) % MONTH_COUNTS_BY_UNIT[unit], 1)
    return Period(date_from, add_units(date_from, unit, 1) - timedelta(days=1))


def get_period_to_date(today: date, unit: str) -> Period:
    return Period(get_calendar_period(today, unit).date_from, today)
