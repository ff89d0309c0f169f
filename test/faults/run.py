import threading
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, suppress
from http.client import HTTPException

from django.core.management import call_command
from django.db import connection

from faults.injection import inject_faults
from faults.isolation import find_isolation_violations
from faults.verification import find_violations
from faults.workload import API_PORTS, Confirmations, Shop, WorkloadClient, create_shop
from harness.client import ApiError
from harness.companies import create_admin, create_client
from harness.processes import Service, create_api, create_scheduler, create_stand_ins, create_worker, wait_until
from tefteri.documents.models import Transmission, TransmissionStatus

CLIENT_COUNT = 8
COMPANY_COUNT = 4
DRAIN_TIMEOUT_SECONDS = 600


def run_faults(*, postgres: Service, redis: Service, document_count: int, seed: int) -> list[str]:
    call_command("migrate", verbosity=0)
    with ExitStack() as exit_stack:
        apis = [create_api(f"api-{port}", port, worker_count=2) for port in API_PORTS]
        workers = [create_worker(f"worker-{index}") for index in (1, 2)]
        for service in [create_stand_ins(), *apis, *workers, create_scheduler()]:
            exit_stack.enter_context(service)
        shops = [
            create_shop(create_client(create_admin(f"shop-{index}", index=index))) for index in range(COMPANY_COUNT)
        ]
        # This process's connections would not survive the restarts of PostgreSQL.
        connection.close()
        connection.close_pool()

        confirmations = run_workload_under_faults(
            shops, [*apis, *workers, redis, postgres], document_count=document_count, seed=seed
        )
        started_at = time.monotonic()
        wait_until(lambda: retry_pending(shops) == 0, timeout_seconds=DRAIN_TIMEOUT_SECONDS, interval_seconds=5)
        print(f"The transmission queue took {time.monotonic() - started_at:.0f} s more.")
        violations = find_violations(confirmations)
        for worker in workers:
            worker.kill_process()
        return [*violations, *find_isolation_violations()]


def run_workload_under_faults(
    shops: Sequence[Shop], services: Sequence[Service], *, document_count: int, seed: int
) -> list[Confirmations]:
    clients = [WorkloadClient(shops[index % len(shops)], seed * CLIENT_COUNT + index) for index in range(CLIENT_COUNT)]
    stop_event = threading.Event()
    started_at = time.monotonic()
    with ThreadPoolExecutor(CLIENT_COUNT + 1) as executor:
        injection = executor.submit(inject_faults, services, stop_event=stop_event, seed=seed)
        try:
            confirmations = list(
                executor.map(lambda client: client.run_workload(document_count // CLIENT_COUNT), clients)
            )
        finally:
            stop_event.set()
    print(f"Ran for {time.monotonic() - started_at:.0f} s under these faults: {dict(injection.result())}")
    print(
        f"Confirmed {sum(len(item.document_numbers) for item in confirmations)} documents"
        f" ({sum(len(item.card_sale_ids) for item in confirmations)} paid by card)"
        f" and {sum(len(item.payment_ids) for item in confirmations)} payments,"
        f" with {sum(item.dropped_reply_count for item in confirmations)} dropped replies"
        f" and {sum(item.retry_count for item in confirmations)} retries."
    )
    return confirmations


def retry_pending(shops: Sequence[Shop]) -> int:
    """Use "retry all" in place of the backoff's minutes. Return the number of pending transmissions."""
    for shop in shops:
        # An API process may still hold a connection from before the last restart of PostgreSQL.
        with suppress(ApiError, OSError, HTTPException):
            shop.client.post("/transmissions/retry")
    return Transmission.objects.filter(status=TransmissionStatus.PENDING).count()
