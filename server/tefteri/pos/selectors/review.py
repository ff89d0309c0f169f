from django.db.models import QuerySet

from tefteri.companies.models import Company
from tefteri.pos.models import ReviewItem


def get_open_review_items(company: Company) -> QuerySet[ReviewItem]:
    return ReviewItem.objects.filter(company=company, resolved_at=None).order_by("-created_at", "-id")
