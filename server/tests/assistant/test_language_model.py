import json
import time

import httpx
import pytest

from tefteri.assistant import language_model
from tefteri.assistant.facts import Facts, build_money_fact
from tefteri.assistant.language_model import HttpLanguageModel, ModelUnavailableError

FACTS = Facts("Σήμερα", "Πουλήσατε 1,00 €.", [build_money_fact("Σύνολο", 100)])


def build_completion(content):
    return httpx.Response(200, json={"choices": [{"message": {"role": "assistant", "content": content}}]})


def generate_slow_chunks():
    while True:
        time.sleep(0.02)
        yield b" "


def raise_timeout(request):
    raise httpx.ReadTimeout("timed out")


@pytest.fixture
def ask_model(monkeypatch):
    def send_question(handle_request, base_url="http://model.test/v1/"):
        client = httpx.Client(transport=httpx.MockTransport(handle_request))
        monkeypatch.setattr(language_model, "get_http_client", lambda: client)
        return HttpLanguageModel(base_url, "greek-model", "secret", 0.2).answer_question("Τι πούλησα;", FACTS)

    return send_question


def test_request_holds_question_and_facts(ask_model):
    requests = []

    ask_model(lambda request: requests.append(request) or build_completion("Ναι."))

    [request] = requests
    body = json.loads(request.content)
    assert (str(request.url), request.headers["Authorization"]) == (
        "http://model.test/v1/chat/completions",
        "Bearer secret",
    )
    assert json.loads(body["messages"][-1]["content"]) == {
        "question": "Τι πούλησα;",
        "facts": {
            "subject": "Σήμερα",
            "summary": "Πουλήσατε 1,00 €.",
            "figures": [{"label": "Σύνολο", "value": "1,00 €"}],
        },
    }


def test_reply_is_plain_text(ask_model):
    assert ask_model(lambda request: build_completion(" Πουλήσατε **1,00 €**.\n")) == "Πουλήσατε 1,00 €."


@pytest.mark.parametrize(
    "handle_request",
    [
        pytest.param(raise_timeout, id="timeout"),
        pytest.param(lambda request: httpx.Response(503), id="server error"),
        pytest.param(lambda request: httpx.Response(200, text="<html>"), id="not JSON"),
        pytest.param(lambda request: httpx.Response(200, json={"choices": []}), id="no choices"),
        pytest.param(lambda request: build_completion(None), id="null content"),
        pytest.param(lambda request: build_completion("α\x00"), id="NUL character"),
        pytest.param(lambda request: build_completion("α" * 100_000), id="too large"),
        pytest.param(lambda request: httpx.Response(200, content=generate_slow_chunks()), id="slow body"),
    ],
)
def test_failed_request_is_unavailable(ask_model, handle_request):
    with pytest.raises(ModelUnavailableError):
        ask_model(handle_request)


def test_unconfigured_model_is_unavailable(ask_model):
    with pytest.raises(ModelUnavailableError):
        ask_model(lambda request: build_completion("Ναι."), base_url="")
