"""Queries over a period. A question that names none gets a default, which the answer states."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

from tefteri.assistant.answers import Answer, Link, build_period_link, describe_period
from tefteri.assistant.facts import Fact, Facts, build_money_fact
from tefteri.assistant.models import AssistantQuery
from tefteri.assistant.parsing.parser import PERIOD_QUERIES, ParsedQuestion
from tefteri.assistant.parsing.period_expressions import TimeExpression
from tefteri.catalog.models import Product
from tefteri.companies.models import Company, Membership, Role
from tefteri.core.formatting import format_decimal, format_money, join_details
from tefteri.core.time import get_today
from tefteri.reports.periods import Period, add_units, get_period_to_date
from tefteri.reports.selectors.sales import SalesGrouping, SalesScope, get_sales_by_record, get_sales_totals
from tefteri.reports.selectors.transmissions import count_untransmitted_documents
from tefteri.reports.selectors.vat import get_vat_period_unit, get_vat_report
from tefteri.reports.units import get_unit_name

DEFAULT_RANKING_SIZE = 5


def apply_default_period(question: ParsedQuestion, company: Company) -> ParsedQuestion:
    """Default to the current VAT period, the current month for total sales, and else the last twelve months."""
    if question.time_expression or question.query not in PERIOD_QUERIES:
        return question
    today = get_today()
    if question.query == AssistantQuery.VAT_FOR_PERIOD:
        unit = get_vat_period_unit(company)
    elif question.query == AssistantQuery.SALES_FOR_PERIOD and not (get_record_names(question) or question.choices):
        unit = "month"
    else:
        period = Period(add_units(today, "year", -1) + timedelta(days=1), today)
        return replace(question, time_expression=TimeExpression(period))
    return replace(question, time_expression=TimeExpression(get_period_to_date(today, unit), unit))


def build_scope(membership: Membership, question: ParsedQuestion) -> SalesScope:
    assert question.period is not None
    return SalesScope(
        company=membership.company,
        period=question.period,
        contact_id=question.contact.id if question.contact else None,
        product_id=question.product.id if question.product else None,
        created_by_id=membership.user_id if membership.role == Role.CASHIER else None,
    )


def get_record_names(question: ParsedQuestion) -> list[str]:
    return [record.name for record in (question.product, question.contact) if record]


def describe_records(question: ParsedQuestion) -> str:
    product_text = f" από το είδος {question.product.name}" if question.product else ""
    return product_text + (f" στον πελάτη {question.contact.name}" if question.contact else "")


def build_sales_link(scope: SalesScope, question: ParsedQuestion, grouping: str | None = None) -> Link:
    if scope.created_by_id:
        return Link("Ταμείο", "/pos")
    if scope.record_filters:
        record_ids = {name: str(record_id) for name, record_id in scope.record_filters.items()}
        title = join_details(*get_record_names(question))
        return build_period_link(
            "Παραστατικά", "/reports/journal", scope.period, side="income", title=title, **record_ids
        )
    return build_period_link("Αναφορά πωλήσεων", "/reports/sales", scope.period, groupBy=grouping)


def answer_sales(membership: Membership, question: ParsedQuestion) -> Answer:
    names = get_record_names(question)
    scope = build_scope(membership, question)
    totals = get_sales_totals(scope)
    period_text, records_text = describe_period(scope.period), describe_records(question)
    subject = join_details(period_text, *names, "Μόνο οι δικές σας πωλήσεις" if scope.created_by_id else "")
    if not totals.document_count:
        summary = f"{period_text} δεν έχετε πωλήσεις{records_text}."
        return Answer(Facts(subject, summary, []), build_sales_link(scope, question))

    gross, net = format_money(totals.gross_cents), format_money(totals.net_cents)
    figures = [
        build_money_fact("Καθαρή αξία", totals.net_cents),
        build_money_fact("ΦΠΑ", totals.vat_cents),
        build_money_fact("Σύνολο με ΦΠΑ", totals.gross_cents),
        Fact("Παραστατικά", format_decimal(Decimal(totals.document_count))),
    ]
    verb = "πουλήσατε εσείς" if scope.created_by_id else "πουλήσατε"
    summary = f"{period_text} {verb}{records_text} {gross} με ΦΠΑ ({net} χωρίς ΦΠΑ)."
    if question.product and totals.quantity is not None:
        product = Product.objects.get(company=membership.company, id=question.product.id)
        quantity = f"{format_decimal(totals.quantity)} {get_unit_name(product.unit, product.unit_name)}"
        figures.insert(0, Fact("Ποσότητα", quantity))
        summary += f" Ποσότητα: {quantity}"
    return Answer(Facts(subject, summary, figures, [gross, net], names), build_sales_link(scope, question))


def answer_ranking(membership: Membership, question: ParsedQuestion) -> Answer:
    scope = build_scope(membership, question)
    is_product_ranking = question.query == AssistantQuery.TOP_PRODUCTS
    grouping = SalesGrouping.PRODUCT if is_product_ranking else SalesGrouping.CUSTOMER
    size = question.limit or DEFAULT_RANKING_SIZE
    # One extra row, because the sales with no product or customer are a row too.
    rows = get_sales_by_record(scope, grouping=grouping, limit=size + 1)
    ranked_rows = [row for row in rows if row.record_id and row.net_cents > 0][:size]
    period_text, records_text = describe_period(scope.period), describe_records(question)
    subject = join_details(period_text, *get_record_names(question), "Αξία χωρίς ΦΠΑ")
    link = build_sales_link(scope, question, grouping)
    if not ranked_rows:
        missing = "καταχωρισμένων ειδών" if is_product_ranking else "σε επώνυμους πελάτες"
        return Answer(Facts(subject, f"{period_text} δεν έχετε πωλήσεις {missing}.", []), link)

    first = ranked_rows[0]
    gross, net = format_money(first.gross_cents), format_money(first.net_cents)
    leader = "πρώτο είδος" if is_product_ranking else "πρώτος πελάτης"
    summary = f"{period_text}, {leader} σε πωλήσεις{records_text}: {first.name}, με {net} χωρίς ΦΠΑ ({gross} με ΦΠΑ)."
    figures = [build_money_fact(row.name, row.net_cents) for row in ranked_rows]
    names = get_record_names(question) + [row.name for row in ranked_rows]
    return Answer(Facts(subject, summary, figures, [net, gross], names), link)


def answer_vat(membership: Membership, question: ParsedQuestion) -> Answer:
    assert question.period is not None
    company, period = membership.company, question.period
    report = get_vat_report(company=company, period=period)
    period_text = describe_period(period)
    link = build_period_link("Αναφορά ΦΠΑ", "/reports/vat", period)
    if report.is_empty:
        return Answer(Facts(period_text, f"{period_text} δεν έχετε πωλήσεις ή αγορές.", []), link)

    is_payable = report.payable_cents >= 0
    balance = build_money_fact("Προς απόδοση" if is_payable else "Πιστωτικό υπόλοιπο", abs(report.payable_cents))
    figures = [
        build_money_fact("ΦΠΑ εκροών", report.output_vat_cents),
        build_money_fact("ΦΠΑ εισροών", report.input_vat_cents),
        balance,
    ]
    if untransmitted_count := count_untransmitted_documents(company=company, period=period):
        figures.append(Fact("Παραστατικά χωρίς ΜΑΡΚ", str(untransmitted_count)))
    outcome = "ΦΠΑ προς απόδοση" if is_payable else "πιστωτικό υπόλοιπο ΦΠΑ"
    summary = f"{period_text} προκύπτει {outcome} {balance.value}."
    return Answer(Facts(period_text, summary, figures, [balance.value]), link)
