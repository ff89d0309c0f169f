import csv
import io
from uuid import uuid4

from tefteri.documents.content import DocumentContent, PaymentContent
from tefteri.documents.models import Series, SeriesKind
from tefteri.documents.services.sales import post_sale
from tefteri.provider.errors import RejectedError, RejectionReason
from tests.documents.factories import build_line, create_issued_document, run_transmissions

DECEMBER = {"date_from": "2026-12-01", "date_to": "2026-12-31"}
JANUARY = {"date_from": "2027-01-01", "date_to": "2027-01-31"}


def get_vat_report(api_client, period=DECEMBER):
    return api_client.get("/api/v1/reports/vat", period).json()


def get_vat_boxes(api_client, period=DECEMBER):
    return {box["number"]: box["amount_cents"] for box in get_vat_report(api_client, period)["boxes"]}


def build_rejection():
    return RejectedError([RejectionReason("202", "Invalid receiver VAT number")])


def create_failed_document(membership, document_type="1.1", **fields):
    document = create_issued_document(membership, document_type, **fields)
    run_transmissions(document, build_rejection())
    return document


def create_offline_receipt(membership, product, *, quantity, sold_at):
    series, _ = Series.objects.get_or_create(
        company=membership.company, document_type="11.1", code="Τ1", kind=SeriesKind.DEVICE
    )
    document, _ = post_sale(
        company=membership.company,
        user=membership.user,
        document_id=uuid4(),
        content=DocumentContent(document_type="11.1", lines=[build_line(product, quantity)]),
        payments=[PaymentContent(method="cash", amount_cents=product.retail_price_cents * quantity)],
        series=series,
        issued_at=sold_at,
        number=series.next_number,
        is_offline=True,
        is_final=True,
    )
    return document


def read_csv_rows(response):
    text = b"".join(response.streaming_content).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text), delimiter=";"))
