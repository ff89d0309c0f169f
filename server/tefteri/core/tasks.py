import logging
from typing import Any

from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_task(task: Any, *args: Any) -> None:
    """Enqueue the Celery `task` after commit.

    A broker failure is only logged, so the database must record the pending work for a periodic task to find.
    """

    def send_task() -> None:
        try:
            task.apply_async(args, retry=False)
        except OperationalError as error:
            logger.warning("Task %s was not enqueued: %r", task.name, error)

    transaction.on_commit(send_task)
