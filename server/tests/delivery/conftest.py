import pytest

from tefteri.companies.models import Role
from tests.clients import create_member_client
from tests.companies.factories import MembershipFactory
from tests.delivery.factories import create_note


@pytest.fixture
def driver(company):
    return MembershipFactory(company=company, role=Role.DRIVER)


@pytest.fixture
def driver_client(driver):
    return create_member_client(driver)


@pytest.fixture
def note(company, driver):
    """A pending note that is assigned to `driver`."""
    return create_note(company, driver=driver)
