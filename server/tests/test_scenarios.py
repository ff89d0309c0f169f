"""The scenarios that the app's trial runs too, so that both give the same figures."""

import json
import re
from functools import reduce
from pathlib import Path

import pytest

from tefteri.core.time import get_today
from tefteri.documents.transmission.worker import transmit_due
from tests.clients import get_errors
from tests.documents.factories import FakeProvider

VECTORS = json.loads((Path(__file__).parents[2] / "test/vectors/scenarios.json").read_text(encoding="utf-8"))


def resolve_references(step, replies):
    def get_child(value, key):
        return value[int(key) if key.isdigit() else key]

    text = json.dumps(step)
    return json.loads(re.sub(r"\{([\w.]+)\}", lambda match: reduce(get_child, match[1].split("."), replies), text))


def select_fields(actual, expected):
    """Return the parts of `actual` that `expected` names, with a decimal string as a number where it expects one."""
    if isinstance(expected, dict):
        return {key: select_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list) and len(actual) == len(expected):
        return list(map(select_fields, actual, expected))
    return float(actual) if isinstance(actual, str) and not isinstance(expected, str) else actual


@pytest.mark.parametrize("scenario", VECTORS["scenarios"], ids=lambda scenario: scenario["name"])
def test_scenario(api_client, company, scenario):
    replies = {"today": str(get_today())}
    for raw_step in VECTORS["setup"] + scenario["steps"]:
        step = resolve_references(raw_step, replies)
        method, path = step["request"].split()

        response = getattr(api_client, method.lower())(f"/api/v1{path}", step.get("query") or step.get("body"))
        # The server credits and converts only what the provider has accepted.
        transmit_due(company.id, create_provider=lambda company_id: FakeProvider())

        error_code = get_errors(response)[0][0] if response.status_code >= 400 else None
        assert error_code == step.get("expectedError"), raw_step
        assert select_fields(response.json(), step.get("expected", {})) == step.get("expected", {}), raw_step
        replies[step.get("saveAs")] = response.json()
