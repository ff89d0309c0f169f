from uuid import uuid4

from django.utils import timezone

from tefteri.documents.models import Document
from tefteri.pos.gateway.interface import GatewayResult, GatewayStatus, GatewayUnavailableError
from tefteri.pos.models import Register
from tefteri.pos.services.registers import set_up_register
from tests.documents.factories import run_transmissions


class FakeGateway:
    """Follows the protocol of docs/pos.md. `mode` is approve, decline, offline or lost_reply."""

    def __init__(self):
        self.mode = "approve"
        self.can_resolve = True
        self.results = {}
        self.charges = []
        self.refunds = []

    def charge_card(self, **request):
        return self.move_money(self.charges, request)

    def refund_card(self, **request):
        return self.move_money(self.refunds, request)

    def resolve_reference(self, *, reference):
        if not self.can_resolve:
            raise GatewayUnavailableError("can_resolve is false.")
        return self.results.setdefault(reference, GatewayResult(GatewayStatus.FAILED))

    def move_money(self, records, request):
        if self.mode == "offline":
            raise GatewayUnavailableError("mode is offline.")
        if self.mode == "decline":
            return GatewayResult(GatewayStatus.FAILED)
        # A repeated reference is recorded too, so that a test sees a second call.
        records.append(request)
        result = GatewayResult(GatewayStatus.SUCCEEDED, f"TX-{len(self.results) + 1}")
        self.results[request["reference"]] = result
        return GatewayResult(GatewayStatus.PENDING) if self.mode == "lost_reply" else result


def create_register(company, **fields):
    register = set_up_register(company=company, secret=uuid4().hex, device_name="Tablet")
    Register.objects.filter(id=register.id).update(**fields)
    register.refresh_from_db()
    return register


def build_sale_line(product=None, quantity="1", **fields):
    line = {"description": "Διάφορα", "quantity": quantity, "unit_price_cents": 749, "vat_category": 1}
    if product:
        line |= {
            "product_id": str(product.id),
            "description": product.name,
            "unit_price_cents": product.retail_price_cents,
            "vat_category": product.vat_category,
        }
    return line | fields


def build_basket(register, lines):
    lines = [build_sale_line()] if lines is None else lines
    return {"id": str(uuid4()), "register_id": str(register.id), "document_type": "11.1", "lines": lines}


def build_cash_sale(register, lines=None, **fields):
    """Return the request body of a sale, by default number 1 for 7.49."""
    return build_basket(register, lines) | {"number": 1, "sold_at": timezone.now().isoformat()} | fields


def build_card_sale(register, lines=None, **fields):
    return build_basket(register, lines) | {"method": "card", "amount_cents": 749} | fields


def build_return(register, document, quantity="1", **fields):
    return {
        "id": str(uuid4()),
        "register_id": str(register.id),
        "receipt_id": str(document.id),
        "lines": [{"line_id": str(document.lines.all()[0].id), "quantity": quantity}],
        "refund_method": "cash",
    } | fields


def post_cash_sale(client, register, lines=None, **fields):
    return client.post("/api/v1/pos/cash-sales", build_cash_sale(register, lines, **fields), format="json")


def post_card_sale(client, register, lines=None, **fields):
    return client.post("/api/v1/pos/card-sales", build_card_sale(register, lines, **fields), format="json")


def post_return(client, register, document, quantity="1", **fields):
    return client.post("/api/v1/pos/returns", build_return(register, document, quantity, **fields), format="json")


def get_document(response):
    assert response.status_code == 200, response.json()
    return Document.objects.get(id=response.json()["id"])


def get_transmitted_document(response):
    document = get_document(response)
    run_transmissions(document)
    return document
