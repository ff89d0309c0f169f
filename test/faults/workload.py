"""Clients that issue, credit, pay and sell, repeating each request until the server gives a definite answer."""

import random
import time
import uuid
from dataclasses import dataclass, field, replace
from http.client import HTTPException
from typing import Any

from harness.client import ApiError, Client, Request
from harness.companies import build_tax_id
from harness.operations import QUANTITY, UNIT_PRICE_CENTS, Register, build_invoice_requests
from harness.processes import API_PORT

API_PORTS = (API_PORT, API_PORT + 1)
DROPPED_REPLY_RATE = 0.05
RETRY_DELAY_SECONDS = 0.2
REQUEST_DEADLINE_SECONDS = 180
OPENING_STOCK = 1_000_000


@dataclass
class Shop:
    """One company's master data, shared by its clients."""

    client: Client
    contact_ids: list[str]
    product_ids: list[str]


@dataclass
class Confirmations:
    """What the server confirmed to one client."""

    document_numbers: dict[str, int] = field(default_factory=dict)
    payment_ids: set[str] = field(default_factory=set)
    card_sale_ids: set[str] = field(default_factory=set)
    retry_count: int = 0
    dropped_reply_count: int = 0


def create_shop(client: Client) -> Shop:
    contacts = [{"name": f"Πελάτης {index}", "tax_id": build_tax_id(1000 + index)} for index in range(10)]
    product = {"track_stock": True, "opening_stock": str(OPENING_STOCK)}
    products = [{"name": f"Είδος {index}", "code": f"P{index}", **product} for index in range(10)]
    return Shop(
        client=client,
        contact_ids=[client.post("/contacts", body)["id"] for body in contacts],
        product_ids=[client.post("/products", body)["id"] for body in products],
    )


class WorkloadClient:
    """One device with its own register."""

    def __init__(self, shop: Shop, seed: int) -> None:
        self.shop = shop
        self.random = random.Random(seed)
        self.confirmations = Confirmations()
        self.uncredited_invoice_ids: list[str] = []
        self.register = Register(shop.client)
        shop.client.send_request(Request("PUT", f"/pos/registers/{self.register.id}", {"terminal_id": f"T{seed}"}))

    def run_workload(self, document_count: int) -> Confirmations:
        actions = {
            self.issue_invoice: 40,
            self.sell_for_cash: 30,
            self.sell_by_card: 10,
            self.credit_invoice: 10,
            self.record_payment: 10,
        }
        while len(self.confirmations.document_numbers) < document_count:
            self.random.choices(list(actions), weights=list(actions.values()))[0]()
        return self.confirmations

    def send_request(self, request: Request) -> Any:
        deadline = time.monotonic() + REQUEST_DEADLINE_SECONDS
        while time.monotonic() < deadline:
            client = replace(self.shop.client, port=self.random.choice(API_PORTS))
            try:
                if self.random.random() < DROPPED_REPLY_RATE:
                    # The repeat below then races with this request.
                    client.open_request(request).close()
                    self.confirmations.dropped_reply_count += 1
                return client.send_request(request)
            except ApiError as error:
                if error.status < 500:
                    raise
            except (OSError, HTTPException):
                pass
            self.confirmations.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{request.method} {request.path} had no answer in {REQUEST_DEADLINE_SECONDS} s.")

    def confirm_document(self, document: dict[str, Any]) -> None:
        self.confirmations.document_numbers[document["id"]] = document["number"]

    def pick_product_ids(self) -> list[str]:
        return self.random.sample(self.shop.product_ids, self.random.randint(1, 4))

    def issue_invoice(self) -> None:
        create_request, issue_request = build_invoice_requests(
            self.random.choice(self.shop.contact_ids),
            self.pick_product_ids(),
            payment_method=self.random.choice(["credit", "cash"]),
        )
        self.send_request(create_request)
        invoice = self.send_request(issue_request)
        self.confirm_document(invoice)
        self.uncredited_invoice_ids.append(invoice["id"])

    def credit_invoice(self) -> None:
        if not self.uncredited_invoice_ids:
            return
        invoice_path = f"/documents/{self.uncredited_invoice_ids[0]}"
        if self.send_request(Request("GET", invoice_path))["status"] == "transmitted":
            body = {"id": str(uuid.uuid4()), "goods_returned": True}
            self.confirm_document(self.send_request(Request("POST", f"{invoice_path}/credit", body)))
            self.uncredited_invoice_ids.pop(0)

    def record_payment(self) -> None:
        payment_id, contact_id = str(uuid.uuid4()), self.random.choice(self.shop.contact_ids)
        body = {"id": payment_id, "contact_id": contact_id, "kind": "customer_receipt", "method": "bank"}
        self.send_request(Request("POST", "/payments", body | {"amount_cents": self.random.randint(100, 2000)}))
        self.confirmations.payment_ids.add(payment_id)

    def sell_for_cash(self) -> None:
        self.confirm_document(self.send_request(self.register.build_cash_sale(self.pick_product_ids())))

    def sell_by_card(self) -> None:
        sale = self.register.build_basket(self.pick_product_ids())
        sale |= {"method": "card", "amount_cents": len(sale["lines"]) * QUANTITY * UNIT_PRICE_CENTS}
        status = self.send_request(Request("POST", "/pos/card-sales", sale))["status"]
        deadline = time.monotonic() + REQUEST_DEADLINE_SECONDS
        while status == "pending" and time.monotonic() < deadline:
            time.sleep(RETRY_DELAY_SECONDS)
            status = self.send_request(Request("POST", f"/pos/operations/{sale['id']}/resolve", {}))["status"]
        if status == "succeeded":
            self.confirm_document(self.send_request(Request("GET", f"/documents/{sale['id']}")))
            self.confirmations.card_sale_ids.add(sale["id"])
