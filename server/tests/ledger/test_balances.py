import datetime

import pytest
from django.core.management import CommandError, call_command

from tefteri.contacts.models import Contact
from tefteri.core.time import get_today
from tefteri.ledger.models import LedgerEntry, Side
from tefteri.ledger.selectors import OpenTotals, get_aging, get_open_totals
from tefteri.ledger.services import set_contact_balances
from tests.contacts.factories import ContactFactory
from tests.ledger.factories import create_document_entry, create_payment, get_balance_cents


def get_days_ago(day_count):
    return get_today() - datetime.timedelta(days=day_count)


def test_correction_settles_part_of_the_opening_balance(company, contact):
    set_contact_balances(company=company, balances={contact.id: 10000})

    set_contact_balances(company=company, balances={contact.id: 8000})

    entries = LedgerEntry.objects.order_by("created_at").values_list("kind", "amount_cents", "open_cents")
    assert list(entries) == [("opening_balance", 10000, 8000), ("correction", -2000, 0)]
    assert get_balance_cents(contact) == 8000


def test_unchanged_balance_posts_nothing(company, contact):
    set_contact_balances(company=company, balances={contact.id: 0})

    assert not LedgerEntry.objects.exists()


@pytest.mark.usefixtures("midday")
def test_many_opening_balances_take_five_queries(company, django_assert_num_queries):
    contacts = ContactFactory.create_batch(30, company=company, kind="supplier")

    with django_assert_num_queries(5):
        set_contact_balances(company=company, balances={contact.id: -100 for contact in contacts})

    assert set(Contact.objects.values_list("balance_cents", flat=True)) == {-100}
    assert get_open_totals(company_id=company.id, side=Side.PAYABLE).total_cents == 3000


def test_aging_counts_open_amounts_by_days_past_due(membership, contact):
    for day_count, amount_cents in {0: 1, 1: 2, 30: 4, 31: 8, 60: 16, 61: 32, 90: 64, 91: 128}.items():
        create_document_entry(contact, amount_cents, date=get_days_ago(day_count))
    create_payment(membership, contact, 55)

    [row] = get_aging(company_id=contact.company_id, side=Side.RECEIVABLE)

    buckets = (row.not_due_cents, row.days_1_30_cents, row.days_31_60_cents, row.days_61_90_cents, row.over_90_cents)
    assert (buckets, row.unallocated_cents, row.total_cents) == ((1, 6, 24, 96, 128), -55, 200)


def test_payables_are_reported_as_positive_amounts(contact):
    create_document_entry(contact, -700, side=Side.PAYABLE, date=get_days_ago(5))
    create_document_entry(contact, -300, side=Side.PAYABLE)

    assert get_open_totals(company_id=contact.company_id, side=Side.PAYABLE) == OpenTotals(1000, 700, 1)


def test_verify_ledger_accepts_consistent_data(membership, contact, capsys):
    create_payment(membership, contact, 40, {create_document_entry(contact, 100): 40})

    call_command("verify_ledger")

    assert capsys.readouterr().out == "Balances and open amounts match the ledger.\n"


@pytest.mark.parametrize(("model", "field_name"), [(Contact, "balance_cents"), (LedgerEntry, "open_cents")])
def test_verify_ledger_reports_a_wrong_projection(contact, capsys, model, field_name):
    create_document_entry(contact, 100)
    model.objects.update(**{field_name: 99})

    with pytest.raises(CommandError):
        call_command("verify_ledger")

    assert f"{field_name} is 99" in capsys.readouterr().err
