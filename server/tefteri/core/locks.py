from django.db import connection


def acquire_advisory_lock(key: str) -> None:
    """Wait for an exclusive lock on `key`, held until the transaction ends. It guards rows that may not exist yet."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def acquire_shared_advisory_lock(key: str) -> None:
    """Like `acquire_advisory_lock`, but it conflicts only with the exclusive lock on `key`."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock_shared(hashtextextended(%s, 0))", [key])
