from typing import Any

from django.db import models
from django.db.models import QuerySet
from rest_framework import serializers

from tefteri.companies.models import Company
from tefteri.documents.api.fields import DocumentTypeField
from tefteri.documents.models import Document, DocumentSide, DocumentStatus
from tefteri.documents.selectors import search_documents
from tefteri.ledger.selectors import get_open_document_ids


class PaymentFilter(models.TextChoices):
    OPEN = "open"
    OVERDUE = "overdue"


class CommaSeparatedField(serializers.ListField):
    """A query parameter that is repeated, or holds several values separated by commas."""

    def to_internal_value(self, data: Any) -> list[Any]:
        return super().to_internal_value([value for text in data for value in text.split(",") if value])


class DocumentQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=200, allow_blank=True, required=False)
    status = CommaSeparatedField(child=serializers.ChoiceField(DocumentStatus.choices), required=False)
    document_type = CommaSeparatedField(child=DocumentTypeField(), required=False)
    side = serializers.ChoiceField(DocumentSide.choices, required=False)
    contact_id = serializers.UUIDField(required=False)
    date_from = serializers.DateField(required=False)
    date_to = serializers.DateField(required=False)
    payment = serializers.ChoiceField(PaymentFilter.choices, required=False)


_LOOKUPS = {
    "status": "status__in",
    "document_type": "document_type__in",
    "side": "side",
    "contact_id": "contact_id",
    "date_from": "issue_date__gte",
    "date_to": "issue_date__lte",
}


def filter_documents(documents: QuerySet[Document], *, company: Company, query: dict[str, Any]) -> QuerySet[Document]:
    documents = documents.filter(**{lookup: query[name] for name, lookup in _LOOKUPS.items() if query.get(name)})
    if payment := query.get("payment"):
        overdue_only = payment == PaymentFilter.OVERDUE
        documents = documents.filter(id__in=get_open_document_ids(company_id=company.id, overdue_only=overdue_only))
    return search_documents(documents, company=company, text=query.get("search", ""))
