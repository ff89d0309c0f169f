from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from tefteri.companies.models import Company, CompanyModel, Membership, Role


class AssistantQuery(models.TextChoices):
    CONTACT_BALANCE = "contact_balance"
    SALES_FOR_PERIOD = "sales_for_period"
    STOCK_LEVEL = "stock_level"
    RECEIVABLES = "receivables"
    VAT_FOR_PERIOD = "vat_for_period"
    TOP_PRODUCTS = "top_products"
    TOP_CUSTOMERS = "top_customers"
    PENDING_TRANSMISSIONS = "pending_transmissions"
    OWN_DELIVERIES = "own_deliveries"
    UNSUPPORTED = "unsupported"


class AnswerStatus(models.TextChoices):
    ANSWERED = "answered"
    # The figures are present, but the language model did not word them.
    UNAVAILABLE = "unavailable"
    NO_DATA = "no_data"
    NEEDS_CHOICE = "needs_choice"
    RECORD_MISSING = "record_missing"
    FORBIDDEN = "forbidden"
    UNSUPPORTED = "unsupported"


class AssistantMessage(CompanyModel):
    """A question and its answer. It is deleted with the membership."""

    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="+", db_index=False)
    # The member's role when asking. An answer is hidden while they have another role.
    role = models.CharField(max_length=10, choices=Role)
    question = models.TextField()
    # The records that the user picked among the choices of earlier answers to the same question.
    selected_records = models.JSONField(default=list)
    # The `ParsedQuestion`, which a follow-up or a retry builds on.
    parsed_question = models.JSONField(encoder=DjangoJSONEncoder)

    status = models.CharField(max_length=20, choices=AnswerStatus)
    text = models.TextField()
    query = models.CharField(max_length=30, choices=AssistantQuery)
    arguments = models.JSONField()
    subject = models.TextField(blank=True)
    facts = models.JSONField(default=list)
    link = models.JSONField(null=True)
    choices = models.JSONField(default=list)

    class Meta:
        indexes = [models.Index(name="assistant_message_newest", fields=["membership", "-created_at", "-id"])]


class RecordName(models.Model):
    """A contact or product, with the keys by which a question can name it.

    Triggers on both tables (migration 0003) write the row and reset its keys to NULL. `indexing` fills them in.
    """

    # The ID of the contact or product.
    id = models.UUIDField(primary_key=True)
    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+", db_index=False)
    # The fields of `parsing.records.Record`.
    kind = models.TextField()
    name = models.TextField()
    code = models.TextField()

    name_keys = ArrayField(models.TextField(), null=True)
    code_key = models.TextField(db_default="")

    class Meta:
        indexes = [
            GinIndex(
                name="record_name_keys",
                fields=["company", "name_keys"],
                condition=models.Q(name_keys__isnull=False),
                gin_pending_list_limit=128,
            ),
            models.Index(name="record_name_code", fields=["company", "code_key"]),
            models.Index(name="record_name_pending", fields=["company"], condition=models.Q(name_keys__isnull=True)),
        ]
