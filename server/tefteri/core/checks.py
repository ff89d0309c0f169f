from collections.abc import Sequence
from typing import Any

from django.core.checks import CheckMessage, Error
from django.db import connections


def check_database_ctype(databases: Sequence[str] | None = None, **kwargs: Any) -> list[CheckMessage]:
    """Refuse a database whose character type makes pg_trgm ignore Greek letters. It runs before each `migrate`."""
    errors: list[CheckMessage] = []
    for alias in databases or []:
        with connections[alias].cursor() as cursor:
            cursor.execute("SELECT datctype FROM pg_database WHERE datname = current_database()")
            [ctype] = cursor.fetchone()
        if "utf8" not in ctype.lower().replace("-", ""):
            message = f"The database's LC_CTYPE is {ctype!r}, but Greek search needs a UTF-8 one."
            errors.append(Error(message, hint="Create it with --template=template0 --locale=C.UTF-8.", id="core.E001"))
    return errors
