from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q

from tefteri.accounts.models import User
from tefteri.companies.models import Company
from tefteri.documents.models import Document, DocumentStatus


@dataclass(frozen=True)
class OwnedCompany:
    id: UUID
    name: str
    tax_id: str
    other_member_count: int
    issued_document_count: int
    untransmitted_document_count: int


def get_owned_companies(user: User) -> list[OwnedCompany]:
    """Return what deleting the user's account would delete."""
    companies = Company.objects.filter(owner=user).order_by("created_at")
    document_counts = (
        Document.objects.filter(company__owner=user, number__isnull=False)
        .values("company_id")
        .annotate(
            issued_document_count=Count("*"),
            untransmitted_document_count=Count(
                "id", filter=Q(status__in=[DocumentStatus.QUEUED, DocumentStatus.FAILED])
            ),
        )
    )
    counts_by_company = {row["company_id"]: row for row in document_counts}
    owned_companies = []
    for company in companies.annotate(member_count=Count("memberships")):
        counts = counts_by_company.get(company.id)
        owned_companies.append(
            OwnedCompany(
                id=company.id,
                name=company.name,
                tax_id=company.tax_id,
                other_member_count=company.member_count - 1,
                issued_document_count=counts["issued_document_count"] if counts else 0,
                untransmitted_document_count=counts["untransmitted_document_count"] if counts else 0,
            )
        )
    return owned_companies
