from datetime import UTC, datetime
from functools import cache

import pytest
import time_machine

from tefteri.assistant import replies
from tefteri.assistant.language_model import ModelUnavailableError
from tefteri.assistant.parsing.parser import parse_question
from tefteri.assistant.services import load_record_index
from tests.assistant.sample_data import TODAY, create_sample_records

MODEL_PREFIX = "Απάντηση μοντέλου: "


class FakeModel:
    def __init__(self):
        self.received_facts = []
        self.is_available = True
        self.suffix = ""

    def answer_question(self, question, facts):
        if not self.is_available:
            raise ModelUnavailableError("The fake is offline.")
        self.received_facts.append(facts)
        return f"{MODEL_PREFIX}{facts.summary}{self.suffix}"


@pytest.fixture
def model(monkeypatch):
    fake_model = FakeModel()
    monkeypatch.setattr(replies, "get_language_model", lambda: fake_model)
    return fake_model


@pytest.fixture
def ask(api_client, model):
    """A function that posts a question on 10 January 2027 and returns the reply."""

    def post_question(text, client=api_client, **body):
        response = client.post("/api/v1/assistant/messages", {"text": text, **body})
        assert response.status_code == 201, response.json()
        return response.json()

    return post_question


@pytest.fixture
def parse_text(membership):
    """A function that parses a question about the sample company."""
    create_sample_records(membership.company)
    return lambda text, today=TODAY, **options: parse_question(
        text, load_index=cache(lambda: load_record_index(membership)), today=today, **options
    )


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 10, tzinfo=UTC)) as clock:
        yield clock
