from collections.abc import Iterable
from itertools import islice
from typing import Any

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.roles import READER_ROLES
from tefteri.core.csv_export import build_csv_response
from tefteri.core.serializers import get_shared_serializer
from tefteri.core.time import get_today
from tefteri.ledger.selectors import get_aging, get_aging_totals
from tefteri.reports import exports
from tefteri.reports.periods import Period
from tefteri.reports.selectors.balances import get_stock_totals, get_stock_values
from tefteri.reports.selectors.classifications import get_e3_rows, get_tax_rows
from tefteri.reports.selectors.journal import get_journal_documents, get_journal_entries, get_journal_totals
from tefteri.reports.selectors.sales import SalesGrouping, SalesScope, get_sales_rows, get_sales_totals
from tefteri.reports.selectors.transmissions import count_untransmitted_documents
from tefteri.reports.selectors.vat import get_vat_report
from tefteri.reports.serializers import reports as serializers
from tefteri.reports.serializers.queries import (
    AgingQuerySerializer,
    JournalQuerySerializer,
    PeriodQuerySerializer,
    SalesQuerySerializer,
)

# A ranking shows this many rows. Its totals and its CSV file cover all of them.
MAX_RANKED_ROW_COUNT = 200
CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.BINARY}
REPORT_NAMES = ("vat", "e3", "taxes", "sales", "journal", "aging", "stock")


def truncate_rows(rows: Iterable[Any]) -> dict[str, Any]:
    first_rows = list(islice(rows, MAX_RANKED_ROW_COUNT + 1))
    return {"rows": first_rows[:MAX_RANKED_ROW_COUNT], "is_truncated": len(first_rows) > MAX_RANKED_ROW_COUNT}


def stream_table(table: exports.CsvTable, *, name: str, period: Period | None = None) -> StreamingHttpResponse:
    dates = f"{period.date_from}_{period.date_to}" if period else get_today()
    return build_csv_response(file_name=f"{name}_{dates}.csv", header=table.header, rows=table.rows)


class ReportViewSet(CompanyViewSet):
    filter_backends = []
    allowed_roles = {
        "get_journal_totals": READER_ROLES,
        **{f"{verb}_{name}": READER_ROLES for verb in ("get", "export") for name in REPORT_NAMES},
    }

    def get_period(self) -> Period:
        query = get_shared_serializer(PeriodQuerySerializer).run_validation(self.request.query_params)
        period: Period = query["period"]
        return period

    @extend_schema(parameters=[PeriodQuerySerializer], responses=serializers.VatReportSerializer)
    @action(detail=False, url_path="vat")
    def get_vat(self, request: Request) -> Response:
        period = self.get_period()
        report = vars(get_vat_report(company=self.company, period=period))
        count = count_untransmitted_documents(company=self.company, period=period)
        serializer = get_shared_serializer(serializers.VatReportSerializer)
        return Response(serializer.to_representation({**report, "untransmitted_document_count": count}))

    @extend_schema(parameters=[PeriodQuerySerializer], responses=CSV_RESPONSES)
    @action(detail=False, url_path="vat/csv")
    def export_vat(self, request: Request) -> StreamingHttpResponse:
        period = self.get_period()
        table = exports.build_vat_table(get_vat_report(company=self.company, period=period))
        return stream_table(table, name="fpa", period=period)

    @extend_schema(parameters=[PeriodQuerySerializer], responses=serializers.E3ReportSerializer)
    @action(detail=False, url_path="e3")
    def get_e3(self, request: Request) -> Response:
        rows = get_e3_rows(company=self.company, period=self.get_period())
        return Response(serializers.E3ReportSerializer({"rows": rows}).data)

    @extend_schema(parameters=[PeriodQuerySerializer], responses=CSV_RESPONSES)
    @action(detail=False, url_path="e3/csv")
    def export_e3(self, request: Request) -> StreamingHttpResponse:
        period = self.get_period()
        table = exports.build_e3_table(get_e3_rows(company=self.company, period=period))
        return stream_table(table, name="e3", period=period)

    @extend_schema(parameters=[PeriodQuerySerializer], responses=serializers.TaxReportSerializer)
    @action(detail=False, url_path="taxes")
    def get_taxes(self, request: Request) -> Response:
        rows = get_tax_rows(company=self.company, period=self.get_period())
        return Response(serializers.TaxReportSerializer({"rows": rows}).data)

    @extend_schema(parameters=[PeriodQuerySerializer], responses=CSV_RESPONSES)
    @action(detail=False, url_path="taxes/csv")
    def export_taxes(self, request: Request) -> StreamingHttpResponse:
        period = self.get_period()
        table = exports.build_tax_table(get_tax_rows(company=self.company, period=period))
        return stream_table(table, name="parakratiseis", period=period)

    @extend_schema(parameters=[SalesQuerySerializer], responses=serializers.SalesReportSerializer)
    @action(detail=False, url_path="sales")
    def get_sales(self, request: Request) -> Response:
        query = self.validate_query(SalesQuerySerializer)
        scope = SalesScope(self.company, query["period"])
        rows = get_sales_rows(scope, grouping=query["group_by"], limit=MAX_RANKED_ROW_COUNT + 1)
        is_ranking = query["group_by"] in (SalesGrouping.PRODUCT, SalesGrouping.CUSTOMER)
        report = truncate_rows(rows) if is_ranking else {"rows": rows, "is_truncated": False}
        return Response(serializers.SalesReportSerializer({**report, "totals": get_sales_totals(scope)}).data)

    @extend_schema(parameters=[SalesQuerySerializer], responses=CSV_RESPONSES)
    @action(detail=False, url_path="sales/csv")
    def export_sales(self, request: Request) -> StreamingHttpResponse:
        query = self.validate_query(SalesQuerySerializer)
        rows = get_sales_rows(SalesScope(self.company, query["period"]), grouping=query["group_by"])
        table = exports.build_sales_table(rows, grouping=query["group_by"])
        return stream_table(table, name="poliseis", period=query["period"])

    @extend_schema(parameters=[JournalQuerySerializer], responses=serializers.JournalDocumentSerializer(many=True))
    @action(detail=False, url_path="journal")
    def get_journal(self, request: Request) -> Response:
        documents = get_journal_documents(company=self.company, **self.validate_query(JournalQuerySerializer))
        page = self.paginate_queryset(documents)
        return self.get_paginated_response(serializers.JournalDocumentSerializer(page, many=True).data)

    @extend_schema(parameters=[JournalQuerySerializer], responses=serializers.JournalTotalsSerializer)
    @action(detail=False, url_path="journal/totals")
    def get_journal_totals(self, request: Request) -> Response:
        totals = get_journal_totals(company=self.company, **self.validate_query(JournalQuerySerializer))
        return Response(serializers.JournalTotalsSerializer(totals).data)

    @extend_schema(parameters=[JournalQuerySerializer], responses=CSV_RESPONSES)
    @action(detail=False, url_path="journal/csv")
    def export_journal(self, request: Request) -> StreamingHttpResponse:
        query = self.validate_query(JournalQuerySerializer)
        table = exports.build_journal_table(get_journal_entries(company=self.company, **query))
        return stream_table(table, name="esoda_exoda", period=query["period"])

    @extend_schema(parameters=[AgingQuerySerializer], responses=serializers.AgingReportSerializer)
    @action(detail=False, url_path="aging")
    def get_aging(self, request: Request) -> Response:
        side = self.validate_query(AgingQuerySerializer)["side"]
        rows = get_aging(company_id=self.company.id, side=side, limit=MAX_RANKED_ROW_COUNT + 1)
        totals = get_aging_totals(company_id=self.company.id, side=side)
        return Response(serializers.AgingReportSerializer({**truncate_rows(rows), "totals": totals}).data)

    @extend_schema(parameters=[AgingQuerySerializer], responses=CSV_RESPONSES)
    @action(detail=False, url_path="aging/csv")
    def export_aging(self, request: Request) -> StreamingHttpResponse:
        rows = get_aging(company_id=self.company.id, **self.validate_query(AgingQuerySerializer))
        return stream_table(exports.build_aging_table(rows), name="enilikiosi")

    @extend_schema(responses=serializers.StockReportSerializer)
    @action(detail=False, url_path="stock")
    def get_stock(self, request: Request) -> Response:
        rows = get_stock_values(company=self.company)[: MAX_RANKED_ROW_COUNT + 1]
        totals = get_stock_totals(company=self.company)
        return Response(serializers.StockReportSerializer({**truncate_rows(rows), **totals}).data)

    @extend_schema(responses=CSV_RESPONSES)
    @action(detail=False, url_path="stock/csv")
    def export_stock(self, request: Request) -> StreamingHttpResponse:
        return stream_table(exports.build_stock_table(get_stock_values(company=self.company)), name="apothema")
