"""The dashboard, the transmission list and the overview."""

from typing import Any

from rest_framework import serializers

from tefteri.companies.models import ProviderStatus, Role, VatPeriod, VatRegime
from tefteri.documents.models import TransmissionOperation, TransmissionStatus
from tefteri.reports.serializers.reports import ReportAmountsSerializer


class UnsettledTransmissionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    operation = serializers.ChoiceField(TransmissionOperation.choices)
    status = serializers.ChoiceField(TransmissionStatus.choices)
    attempt_count = serializers.IntegerField()
    next_attempt_at = serializers.DateTimeField()
    error_code = serializers.CharField()
    error_message = serializers.CharField()
    document_id = serializers.UUIDField()
    document_label = serializers.CharField(source="document.label")
    document_type = serializers.CharField(source="document.document_type")
    issue_date = serializers.DateField(source="document.issue_date")
    counterparty_name = serializers.CharField(source="document.counterparty_name")


class TransmissionCountsSerializer(serializers.Serializer[Any]):
    pending_count = serializers.IntegerField()
    failed_count = serializers.IntegerField()
    next_attempt_at = serializers.DateTimeField(allow_null=True)


class DaySalesSerializer(ReportAmountsSerializer):
    date = serializers.DateField(source="date_from")


class ReceivableTotalsSerializer(serializers.Serializer[Any]):
    total_cents = serializers.IntegerField()
    overdue_cents = serializers.IntegerField()
    overdue_count = serializers.IntegerField()


class LowStockSummarySerializer(serializers.Serializer[Any]):
    product_count = serializers.IntegerField()
    product_names = serializers.ListField(child=serializers.CharField())


class SetupProgressSerializer(serializers.Serializer[Any]):
    has_provider = serializers.BooleanField()
    has_contact = serializers.BooleanField()
    has_product = serializers.BooleanField()
    has_document = serializers.BooleanField()


class DashboardSerializer(serializers.Serializer[Any]):
    daily_sales = DaySalesSerializer(many=True)
    today_sales = DaySalesSerializer()
    week_ago_sales = DaySalesSerializer()
    receivables = ReceivableTotalsSerializer()
    vat_regime = serializers.ChoiceField(VatRegime.choices)
    vat_period = serializers.ChoiceField(VatPeriod.choices)
    vat_payable_cents = serializers.IntegerField()
    provider_status = serializers.ChoiceField(ProviderStatus.choices)
    transmissions = TransmissionCountsSerializer()
    first_failure = UnsettledTransmissionSerializer(allow_null=True)
    low_stock = LowStockSummarySerializer()
    pos_review_count = serializers.IntegerField()
    delivery_review_count = serializers.IntegerField()
    setup = SetupProgressSerializer()


class CompanyOverviewSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    tax_id = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    lock_date = serializers.DateField(allow_null=True)
    transmissions = TransmissionCountsSerializer()
    vat_payable_cents = serializers.IntegerField()


class OverviewSerializer(serializers.Serializer[Any]):
    companies = CompanyOverviewSerializer(many=True)
