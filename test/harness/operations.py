"""Requests that both the benchmark and the fault run send."""

import time
import uuid
from collections.abc import Sequence
from typing import Any

from django.utils import timezone

from harness.client import Client, Request
from harness.processes import wait_until

UNIT_PRICE_CENTS = 250
QUANTITY = 2


def build_lines(product_ids: Sequence[str]) -> list[dict[str, Any]]:
    line = {"description": "Είδος", "quantity": str(QUANTITY), "unit_price_cents": UNIT_PRICE_CENTS, "vat_category": 1}
    return [{"product_id": product_id, **line} for product_id in product_ids]


def build_invoice_requests(contact_id: str, product_ids: Sequence[str], **fields: Any) -> list[Request]:
    """Return the two requests that create and issue a 1.1 invoice."""
    document_id = str(uuid.uuid4())
    body = {"id": document_id, "document_type": "1.1", "contact_id": contact_id, "lines": build_lines(product_ids)}
    return [Request("POST", "/documents", body | fields), Request("POST", f"/documents/{document_id}/issue", {})]


class Register:
    def __init__(self, client: Client) -> None:
        self.id = client.post("/pos/registers", {"secret": uuid.uuid4().hex})["register"]["id"]
        self.last_number = 0

    def build_basket(self, product_ids: Sequence[str]) -> dict[str, Any]:
        identity = {"id": str(uuid.uuid4()), "register_id": self.id}
        return {**identity, "document_type": "11.1", "lines": build_lines(product_ids)}

    def build_cash_sale(self, product_ids: Sequence[str], *, is_offline: bool = False) -> Request:
        self.last_number += 1
        fields = {"number": self.last_number, "sold_at": timezone.now().isoformat(), "is_offline": is_offline}
        return Request("POST", "/pos/cash-sales", self.build_basket(product_ids) | fields)


def measure_time_to_mark(client: Client, requests: Sequence[Request]) -> float:
    """Return the seconds from the first request until the document that the last one returns has its MARK."""
    started_at = time.perf_counter()
    path = f"/documents/{[client.send_request(request) for request in requests][-1]['id']}"
    if not wait_until(lambda: bool(client.get(path)["mark"]), timeout_seconds=120, interval_seconds=0.02):
        raise TimeoutError(f"{path} got no MARK.")
    return time.perf_counter() - started_at


def start_product_import(client: Client, row_count: int) -> str:
    """Upload and confirm a CSV file of new products with opening stock. Return the path of the job."""
    prefix = uuid.uuid4().hex[:6]
    rows = (f"{prefix}-{index};Εισαγόμενο είδος {index};{1 + index % 90},50;24;10" for index in range(row_count))
    content = "\n".join(["Κωδικός;Όνομα;Τιμή λιανικής;ΦΠΑ;Απόθεμα", *rows]).encode()
    job = client.upload_file("/imports", fields={"kind": "products"}, file_name="products.csv", content=content)
    client.post(f"/imports/{job['id']}/confirm")
    return f"/imports/{job['id']}"
