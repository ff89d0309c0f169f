"""Checks that one company's slow provider or large import does not delay another company's receipts."""

import statistics
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx

from faults.workload import create_shop
from harness.companies import create_admin, create_client
from harness.operations import Register, measure_time_to_mark, start_product_import
from harness.processes import API_PORT, HOST, PROVIDER_URL, create_bulk_worker, create_worker

PROXY_PORT = API_PORT + 7
SLOW_COMPANY_NAME = "slow-shop"
PROVIDER_DELAY_SECONDS = 10
SLOW_RECEIPT_COUNT = 50
IMPORT_ROW_COUNT = 50_000
SAMPLE_COUNT = 15
MAX_MEDIAN_SECONDS = 1


class DelayingHandler(BaseHTTPRequestHandler):
    """Forwards to the provider stand-in, after a delay for the slow company."""

    client = httpx.Client(base_url=PROVIDER_URL)

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        if self.headers["aade-user-id"] == SLOW_COMPANY_NAME:
            time.sleep(PROVIDER_DELAY_SECONDS)
        response = self.client.post(self.path, content=body, headers=self.headers.items())
        # The run may end, and kill the calling worker, during the delay.
        with suppress(ConnectionError):
            self.send_response_only(response.status_code)
            self.end_headers()
            self.wfile.write(response.content)


@contextmanager
def run_delaying_proxy() -> Iterator[str]:
    with ThreadingHTTPServer((HOST, PROXY_PORT), DelayingHandler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://{HOST}:{PROXY_PORT}"
        server.shutdown()


def find_isolation_violations() -> list[str]:
    slow_shop = create_shop(create_client(create_admin(SLOW_COMPANY_NAME, index=100)))
    shop = create_shop(create_client(create_admin("other-shop", index=101)))
    slow_register, register = Register(slow_shop.client), Register(shop.client)
    medians: dict[str, float] = {}

    def measure_median(condition: str) -> None:
        sales = ([register.build_cash_sale(shop.product_ids[:1])] for _ in range(SAMPLE_COUNT))
        medians[condition] = statistics.median(measure_time_to_mark(shop.client, requests) for requests in sales)
        print(f"Receipt to MARK {condition}: {medians[condition] * 1000:.0f} ms")

    with (
        run_delaying_proxy() as proxy_url,
        create_worker("worker-isolation", {"PROVIDER_URL": proxy_url}),
        create_bulk_worker(),
    ):
        measure_median("with no other load")
        for _ in range(SLOW_RECEIPT_COUNT):
            slow_shop.client.send_request(slow_register.build_cash_sale(slow_shop.product_ids[:1]))
        measure_median("beside a slow provider")
        job_path = start_product_import(slow_shop.client, IMPORT_ROW_COUNT)
        measure_median("beside a large import")
        print(f"The import was {slow_shop.client.get(job_path)['status']} after the last receipt.")

    return [f"Receipts take {value:.1f} s {name}." for name, value in medians.items() if value > MAX_MEDIAN_SECONDS]
