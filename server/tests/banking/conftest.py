import pytest

from tests.banking.factories import BankAccountFactory
from tests.contacts.factories import ContactFactory


@pytest.fixture
def account(company):
    return BankAccountFactory(company=company, opening_balance_cents=400000)


@pytest.fixture
def contact(company):
    return ContactFactory(company=company)
