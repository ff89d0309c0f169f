from datetime import UTC, datetime

import hypothesis
import pytest
from django.core.cache import cache

from config import celery_app
from tefteri.companies.models import Role
from tefteri.core import events
from tests.clients import create_member_client
from tests.companies.factories import CompanyFactory, MembershipFactory, get_owner_membership

hypothesis.settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def reset_request_counts():
    cache.clear()


@pytest.fixture(autouse=True)
def published_events(monkeypatch):
    """The messages that committed transactions published, in place of sending them to Redis."""
    messages = []
    monkeypatch.setattr(events, "send_group_message", lambda group_name, message: messages.append(message))
    return messages


@pytest.fixture
def eager_tasks():
    """Run enqueued Celery tasks in the calling thread. Without it they are never run."""
    celery_app.conf.update(CELERY_TASK_ALWAYS_EAGER=True, CELERY_TASK_EAGER_PROPAGATES=True)
    yield
    celery_app.conf.update(CELERY_TASK_ALWAYS_EAGER=False, CELERY_TASK_EAGER_PROPAGATES=False)


@pytest.fixture
def company(db):
    return CompanyFactory()


@pytest.fixture
def other_company(db):
    return CompanyFactory(name="Άλλη Εταιρεία Α.Ε.")


@pytest.fixture
def membership(company):
    """The admin membership of the owner of `company`."""
    return get_owner_membership(company)


@pytest.fixture
def user(company):
    return company.owner


@pytest.fixture
def api_client(membership):
    """A client signed in as the owner of `company`."""
    return create_member_client(membership)


@pytest.fixture
def create_role_client(company):
    """A function that returns a client for a new member of `company` with the given role."""
    return lambda role: create_member_client(MembershipFactory(company=company, role=Role(role)))


@pytest.fixture
def midday(time_machine):
    """Set the clock to noon. Shortly before midnight, a posting runs two more queries for the lock date."""
    time_machine.move_to(datetime(2027, 1, 10, 10, tzinfo=UTC))
