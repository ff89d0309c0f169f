"""A running job's progress. It lives in the cache because the job's transaction is invisible until it commits."""

from contextlib import suppress
from uuid import UUID

from django.core.cache import caches
from redis import RedisError

CACHE_ALIAS = "import_progress"
PROGRESS_TIMEOUT_SECONDS = 600


def set_progress(job_id: UUID, percent: int) -> None:
    with suppress(RedisError):
        caches[CACHE_ALIAS].set(_get_cache_key(job_id), percent, PROGRESS_TIMEOUT_SECONDS)


def get_progress(job_id: UUID) -> int:
    try:
        return int(caches[CACHE_ALIAS].get(_get_cache_key(job_id), 0))
    except RedisError:
        return 0


def _get_cache_key(job_id: UUID) -> str:
    return f"import-progress:{job_id}"
