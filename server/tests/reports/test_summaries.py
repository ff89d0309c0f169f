from functools import partial

import pytest
from django.core.management import CommandError, call_command

from tefteri.documents.services.credits import issue_credit
from tefteri.documents.services.drafts import update_document
from tefteri.documents.summaries.models import DailyTotal, ReportLine
from tefteri.documents.summaries.verification import count_summary_differences
from tests.clients import run_concurrently
from tests.documents.factories import build_line, create_document_draft, create_transmitted_document, issue_draft
from tests.reports.factories import create_failed_document


def get_net_by_vat_category():
    totals = DailyTotal.objects.exclude(net_cents=0).order_by("vat_category", "document_type")
    return list(totals.values_list("vat_category", "net_cents"))


def test_projections_match_documents_after_mixed_month(company, december):
    assert count_summary_differences(company=company) == 0


def test_correction_replaces_amounts_of_failed_document(membership):
    document = create_failed_document(membership)

    changes = {"lines": [build_line(quantity=5, vat_category=2)]}
    update_document(company=membership.company, user=membership.user, document_id=document.id, changes=changes)

    assert get_net_by_vat_category() == [(2, 5000)]


def test_rebate_lowers_amount_but_not_quantity(membership):
    invoice = create_transmitted_document(membership, lines=[build_line(quantity=3)])

    rebates_cents = {invoice.lines.get().id: 500}
    issue_credit(company=membership.company, user=membership.user, original_id=invoice.id, rebates_cents=rebates_cents)

    assert list(ReportLine.objects.order_by("id").values_list("quantity", "net_cents")) == [(3, 3000), (0, -500)]


@pytest.mark.parametrize("model", [ReportLine, DailyTotal])
def test_verify_command_reports_changed_amount(december, model):
    model.objects.filter(vat_category=2).update(net_cents=1)

    with pytest.raises(CommandError):
        call_command("verify_summaries")


def test_verify_command_repairs_projections(company, december):
    DailyTotal.objects.filter(vat_category=1).delete()

    call_command("verify_summaries", "--repair")

    assert count_summary_differences(company=company) == 0


@pytest.mark.django_db(transaction=True)
def test_concurrent_issues_in_two_series_lose_no_amount(membership):
    lines = [build_line(vat_category=1), build_line(vat_category=2)]
    drafts = [create_document_draft(membership, code, lines=lines) for code in ["1.1", "2.1"] * 4]

    run_concurrently([partial(issue_draft, membership, draft) for draft in drafts])

    assert get_net_by_vat_category() == [(1, 4000), (1, 4000), (2, 4000), (2, 4000)]
