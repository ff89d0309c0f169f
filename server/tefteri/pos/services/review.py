"""Records what was irregular about a sale that could not be refused."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tefteri.accounts.models import User
from tefteri.catalog.models import Product
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.roles import READER_ROLES
from tefteri.core.events import publish_event
from tefteri.documents.content import LineContent
from tefteri.documents.models import Document, Series
from tefteri.inventory.services import Shortfall
from tefteri.pos.models import PaymentOperation, Receipt, ReviewItem, ReviewKind


def record_review_items(
    *, receipt: Receipt, lines: Sequence[LineContent], products: Mapping[UUID, Product], shortfalls: Sequence[Shortfall]
) -> None:
    document = receipt.document
    label = document.external_number or document.label

    def build_item(kind: ReviewKind, **details: Any) -> ReviewItem:
        return ReviewItem(company=receipt.company, kind=kind, subject_id=receipt.id, label=label, **details)

    items = [
        build_item(ReviewKind.STOCK_SHORTFALL, product_name=shortfall.product_name, quantity=shortfall.quantity)
        for shortfall in shortfalls
    ]
    for line in lines:
        if line.product_id is None:
            continue
        product = products.get(line.product_id)
        if product is None or product.is_archived:
            items.append(build_item(ReviewKind.PRODUCT_UNAVAILABLE, product_name=line.description))
        elif product.updated_at > receipt.sold_at and product.retail_price_cents not in (0, line.unit_price_cents):
            items.append(
                build_item(ReviewKind.PRICE_CHANGED, product_name=product.name, amount_cents=line.unit_price_cents)
            )
    if receipt.company.lock_date and document.issue_date <= receipt.company.lock_date:
        items.append(build_item(ReviewKind.LOCKED_PERIOD))
    if document.external_number:
        items.append(build_item(ReviewKind.DUPLICATE_NUMBER))
    if items:
        ReviewItem.objects.bulk_create(items)
        publish_review_change(receipt.company_id)


def update_number_gaps(*, series: Series, number: int, expected_number: int) -> None:
    """List the numbers that `number` skipped, or remove the gap that it has just filled."""
    if number > expected_number:
        ReviewItem.objects.create(
            company_id=series.company_id,
            kind=ReviewKind.NUMBER_GAP,
            subject_id=series.id,
            label=series.code,
            first_number=expected_number,
            last_number=number - 1,
        )
        publish_review_change(series.company_id)
    elif number < expected_number:
        gaps = ReviewItem.objects.filter(subject_id=series.id, first_number__lte=number, last_number__gte=number)
        for gap_id, first_number, last_number in gaps.values_list("id", "first_number", "last_number"):
            arrived_count = Document.objects.filter(series=series, number__range=(first_number, last_number)).count()
            if first_number and last_number and arrived_count > last_number - first_number:
                gaps.filter(id=gap_id).delete()
                publish_review_change(series.company_id)


def record_unposted_payment(operation: PaymentOperation) -> None:
    ReviewItem.objects.get_or_create(
        company_id=operation.company_id,
        kind=ReviewKind.UNPOSTED_PAYMENT,
        subject_id=operation.id,
        defaults={"label": operation.terminal_id[:60], "amount_cents": operation.electronic_cents},
    )
    publish_review_change(operation.company_id)


@transaction.atomic
def resolve_review_item(*, item: ReviewItem, user: User) -> None:
    if ReviewItem.objects.filter(id=item.id, resolved_at=None).update(resolved_at=timezone.now(), resolved_by=user):
        record_audit_entry(
            company=item.company,
            user=user,
            action="review_item.resolved",
            resource_id=item.id,
            label=item.label,
            details={"kind": item.kind},
        )
        publish_review_change(item.company_id)


def publish_review_change(company_id: UUID) -> None:
    publish_event(company_id=company_id, resource="pos", roles=READER_ROLES)
