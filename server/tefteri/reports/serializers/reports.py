from typing import Any

from rest_framework import serializers

from tefteri.catalog.models import ProductUnit
from tefteri.documents.models import DocumentSide, DocumentStatus
from tefteri.documents.models.choices import OtherTaxKind
from tefteri.documents.summaries.vat_treatments import VatTreatment


def build_quantity_field(**options: Any) -> serializers.DecimalField:
    return serializers.DecimalField(max_digits=None, decimal_places=3, **options)


class ReportAmountsSerializer(serializers.Serializer[Any]):
    net_cents = serializers.IntegerField()
    vat_cents = serializers.IntegerField()
    gross_cents = serializers.IntegerField()


class SalesTotalsSerializer(ReportAmountsSerializer):
    document_count = serializers.IntegerField()


class SalesRowSerializer(ReportAmountsSerializer):
    date_from = serializers.DateField(allow_null=True)
    date_to = serializers.DateField(allow_null=True)
    record_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    code = serializers.CharField()
    quantity = build_quantity_field(allow_null=True)


class SalesReportSerializer(serializers.Serializer[Any]):
    totals = SalesTotalsSerializer()
    rows = SalesRowSerializer(many=True)
    is_truncated = serializers.BooleanField()


class VatRowSerializer(serializers.Serializer[Any]):
    code = serializers.IntegerField()
    net_cents = serializers.IntegerField()
    vat_cents = serializers.IntegerField()


class VatTreatmentRowSerializer(serializers.Serializer[Any]):
    vat_treatment = serializers.ChoiceField(VatTreatment.choices)
    net_cents = serializers.IntegerField()
    vat_cents = serializers.IntegerField()


class ReturnBoxSerializer(serializers.Serializer[Any]):
    number = serializers.IntegerField()
    amount_cents = serializers.IntegerField()


class VatReportSerializer(serializers.Serializer[Any]):
    output_rows = VatRowSerializer(many=True)
    exempt_rows = VatRowSerializer(many=True)
    input_rows = VatRowSerializer(many=True)
    special_input_rows = VatTreatmentRowSerializer(many=True)
    output_vat_cents = serializers.IntegerField()
    self_assessed_vat_cents = serializers.IntegerField()
    input_vat_cents = serializers.IntegerField()
    non_deductible_vat_cents = serializers.IntegerField()
    payable_cents = serializers.IntegerField()
    boxes = ReturnBoxSerializer(many=True)
    unassigned_net_cents = serializers.IntegerField()
    late_document_count = serializers.IntegerField()
    late_vat_cents = serializers.IntegerField()
    untransmitted_document_count = serializers.IntegerField()


class E3RowSerializer(serializers.Serializer[Any]):
    side = serializers.ChoiceField(DocumentSide.choices)
    e3_code = serializers.CharField()
    classification_category = serializers.CharField()
    net_cents = serializers.IntegerField()


class E3ReportSerializer(serializers.Serializer[Any]):
    rows = E3RowSerializer(many=True)


class TaxRowSerializer(serializers.Serializer[Any]):
    side = serializers.ChoiceField(DocumentSide.choices)
    kind = serializers.ChoiceField(OtherTaxKind.choices)
    code = serializers.IntegerField(allow_null=True)
    base_cents = serializers.IntegerField()
    amount_cents = serializers.IntegerField()
    document_count = serializers.IntegerField()


class TaxReportSerializer(serializers.Serializer[Any]):
    rows = TaxRowSerializer(many=True)


class JournalDocumentSerializer(serializers.Serializer[Any]):
    """The amounts are signed, and cover only the lines that match the filters."""

    id = serializers.UUIDField()
    document_type = serializers.CharField()
    series_code = serializers.CharField()
    number = serializers.IntegerField()
    external_number = serializers.CharField()
    issue_date = serializers.DateField()
    counterparty_name = serializers.CharField()
    status = serializers.ChoiceField(DocumentStatus.choices)
    side = serializers.ChoiceField(DocumentSide.choices)
    net_cents = serializers.IntegerField(source="net_sum")
    vat_cents = serializers.IntegerField(source="vat_sum")


class JournalTotalsSerializer(serializers.Serializer[Any]):
    income = ReportAmountsSerializer()
    expense = ReportAmountsSerializer()


class AgingAmountsSerializer(serializers.Serializer[Any]):
    not_due_cents = serializers.IntegerField()
    days_1_30_cents = serializers.IntegerField()
    days_31_60_cents = serializers.IntegerField()
    days_61_90_cents = serializers.IntegerField()
    over_90_cents = serializers.IntegerField()
    unallocated_cents = serializers.IntegerField()
    total_cents = serializers.IntegerField()


class AgingRowSerializer(AgingAmountsSerializer):
    contact_id = serializers.UUIDField()
    contact_name = serializers.CharField()


class AgingReportSerializer(serializers.Serializer[Any]):
    totals = AgingAmountsSerializer()
    rows = AgingRowSerializer(many=True)
    is_truncated = serializers.BooleanField()


class StockValueRowSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    code = serializers.CharField()
    name = serializers.CharField()
    unit = serializers.ChoiceField(ProductUnit.choices)
    unit_name = serializers.CharField()
    quantity = build_quantity_field()
    cost_cents = serializers.IntegerField()
    value_cents = serializers.IntegerField()


class StockReportSerializer(serializers.Serializer[Any]):
    total_value_cents = serializers.IntegerField()
    product_count = serializers.IntegerField()
    without_cost_count = serializers.IntegerField()
    rows = StockValueRowSerializer(many=True)
    is_truncated = serializers.BooleanField()
