import pytest

from tests.contacts.factories import ContactFactory


@pytest.fixture
def contact(company):
    return ContactFactory(company=company)
