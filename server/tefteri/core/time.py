from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.utils import timezone

ATHENS = ZoneInfo("Europe/Athens")


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(ATHENS).date()


def get_today() -> date:
    return get_local_date(timezone.now())
