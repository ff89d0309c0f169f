"""Query strings and request bodies."""

from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from tefteri.core.errors import DomainError
from tefteri.documents.models import DocumentSide
from tefteri.documents.models.choices import OtherTaxKind
from tefteri.documents.summaries.vat_treatments import VatTreatment
from tefteri.ledger.models import Side
from tefteri.reports.periods import Period
from tefteri.reports.selectors.sales import SalesGrouping

MAX_PERIOD_DAY_COUNT = 3_660
MAX_CODE = 999
DATE_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2099, 12, 31))]


class PeriodQuerySerializer(serializers.Serializer[Any]):
    """Its validated data holds a `period` in place of the two dates."""

    date_from = serializers.DateField(validators=DATE_VALIDATORS)
    date_to = serializers.DateField(validators=DATE_VALIDATORS)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        period = Period(attrs.pop("date_from"), attrs.pop("date_to"))
        if not 1 <= period.day_count <= MAX_PERIOD_DAY_COUNT:
            raise DomainError(
                code="report_period_invalid",
                message=f"date_from to date_to must span from 1 to {MAX_PERIOD_DAY_COUNT} days.",
                field="date_to",
            )
        return {**attrs, "period": period}


class SalesQuerySerializer(PeriodQuerySerializer):
    group_by = serializers.ChoiceField(SalesGrouping.choices, default=SalesGrouping.DAY)


class JournalQuerySerializer(PeriodQuerySerializer):
    side = serializers.ChoiceField(DocumentSide.choices, required=False)
    vat_category = serializers.IntegerField(min_value=0, max_value=MAX_CODE, required=False)
    vat_treatment = serializers.ChoiceField(VatTreatment.choices, required=False)
    exemption_code = serializers.IntegerField(min_value=0, max_value=MAX_CODE, required=False)
    classification_category = serializers.CharField(max_length=20, allow_blank=True, required=False)
    e3_code = serializers.CharField(max_length=20, allow_blank=True, required=False)
    product_id = serializers.UUIDField(required=False)
    contact_id = serializers.UUIDField(required=False)
    tax_kind = serializers.ChoiceField(OtherTaxKind.choices, required=False)
    tax_code = serializers.IntegerField(min_value=0, max_value=MAX_CODE, required=False)
    # Without allow_null, a flag that is absent from a query string is read as false.
    is_late = serializers.BooleanField(allow_null=True, required=False)
    is_without_product = serializers.BooleanField(allow_null=True, required=False)
    is_without_contact = serializers.BooleanField(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        filters = {name: value for name, value in super().validate(attrs).items() if value is not None}
        return {"period": filters.pop("period"), "filters": filters}


class AgingQuerySerializer(serializers.Serializer[Any]):
    side = serializers.ChoiceField(Side.choices, default=Side.RECEIVABLE)


class LockDateSerializer(serializers.Serializer[Any]):
    lock_date = serializers.DateField(allow_null=True, validators=DATE_VALIDATORS)
