"""Compares the database with what the clients were told, with the stand-ins' records, and with its own ledgers."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

import httpx
from django.db.models import Count, F, Max, Sum

from faults.workload import OPENING_STOCK, Confirmations
from harness.processes import CARD_GATEWAY_URL, PROVIDER_URL
from tefteri.companies.models import Company
from tefteri.contacts.models import Contact
from tefteri.documents.models import Document, DocumentLine, DocumentStatus, Series
from tefteri.documents.summaries.verification import count_summary_differences
from tefteri.inventory.models import StockLevel
from tefteri.inventory.selectors import find_inconsistent_levels
from tefteri.ledger.models import Payment
from tefteri.ledger.verification import find_ledger_mismatches


def find_violations(confirmations: Sequence[Confirmations]) -> list[str]:
    return [
        *find_document_violations(confirmations),
        *find_numbering_violations(),
        *find_transmission_violations(),
        *find_charge_violations(confirmations),
        *find_payment_violations(confirmations),
        *find_balance_violations(),
        *find_stock_violations(),
        *find_projection_violations(),
    ]


def find_document_violations(confirmations: Sequence[Confirmations]) -> Iterator[str]:
    confirmed_numbers = {key: number for item in confirmations for key, number in item.document_numbers.items()}
    stored_numbers = {str(key): number for key, number in Document.objects.values_list("id", "number")}
    for document_id in confirmed_numbers.keys() | stored_numbers.keys():
        confirmed, stored = confirmed_numbers.get(document_id, "nothing"), stored_numbers.get(document_id, "nothing")
        if confirmed != stored:
            yield f"Document {document_id}: the client was told {confirmed}, and the database has {stored}."


def find_numbering_violations() -> Iterator[str]:
    for series in Series.objects.annotate(
        document_count=Count("documents__number"),
        number_count=Count("documents__number", distinct=True),
        last_number=Max("documents__number", default=0),
    ):
        counts = (series.document_count, series.number_count, series.last_number, series.next_number - 1)
        if len(set(counts)) > 1:
            yield f"Series {series.code}: documents, distinct numbers, last number and counter are {counts}."


def find_transmission_violations() -> Iterator[str]:
    provider_marks = defaultdict(list)
    for row in httpx.get(f"{PROVIDER_URL}/documents").json():
        provider_marks[row["issuer_tax_id"], row["document_type"], row["series"], int(row["number"])].append(
            row["mark"]
        )
    for document in Document.objects.exclude(number=None).select_related("company"):
        marks = provider_marks.pop(
            (document.company.tax_id, document.document_type, document.series_code, document.number), []
        )
        if document.status != DocumentStatus.TRANSMITTED or marks != [document.mark]:
            yield f"{document.label} is {document.status} with MARK {document.mark!r}; the provider has {marks}."
    for key in provider_marks:
        yield f"The provider has {key}, which the database lacks."


def find_charge_violations(confirmations: Sequence[Confirmations]) -> Iterator[str]:
    sale_ids = {sale_id for item in confirmations for sale_id in item.card_sale_ids}
    receipts = Document.objects.filter(id__in=sale_ids).values_list("id", "gross_cents")
    expected_charges = {(str(sale_id), gross_cents) for sale_id, gross_cents in receipts}
    charges = httpx.get(f"{CARD_GATEWAY_URL}/charges").json()
    actual_charges = {(row["reference"], row["amount_cents"]) for row in charges if row["status"] == "succeeded"}
    for reference, amount_cents in expected_charges ^ actual_charges:
        yield f"Card sale {reference} of {amount_cents} cents has a charge or a receipt, but not both."


def find_payment_violations(confirmations: Sequence[Confirmations]) -> Iterator[str]:
    confirmed_ids = {payment_id for item in confirmations for payment_id in item.payment_ids}
    stored_ids = set(map(str, Payment.objects.filter(document_id=None).values_list("id", flat=True)))
    for payment_id in confirmed_ids ^ stored_ids:
        yield f"Payment {payment_id} is confirmed or stored, but not both."


def find_balance_violations() -> Iterator[str]:
    for contact in Contact.objects.all():
        billed_cents = contact.documents.aggregate(total=Sum(F("sign") * F("gross_cents"), default=0))["total"]
        paid_cents = contact.payments.aggregate(total=Sum("amount_cents", default=0))["total"]
        if contact.balance_cents != billed_cents - paid_cents:
            yield f"{contact.name}: balance {contact.balance_cents}, billed {billed_cents}, paid {paid_cents}."


def find_stock_violations() -> Iterator[str]:
    lines = DocumentLine.objects.values_list("product_id")
    sold_quantities = dict(lines.annotate(total=Sum(F("document__sign") * F("quantity"))))
    for level in StockLevel.objects.all():
        sold_quantity = sold_quantities.get(level.product_id, 0)
        if level.quantity != OPENING_STOCK - sold_quantity:
            yield f"Product {level.product_id}: stock {level.quantity} after selling {sold_quantity}."


def find_projection_violations() -> Iterator[str]:
    yield from find_ledger_mismatches()
    for company in Company.objects.all():
        for product_id, _ in find_inconsistent_levels(company=company):
            yield f"Product {product_id}: the stock level differs from the sum of its movements."
        if difference_count := count_summary_differences(company=company):
            yield f"{company.name}: {difference_count} report rows differ from the documents."
