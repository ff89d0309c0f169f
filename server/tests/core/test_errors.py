import pytest

from tefteri.core import limits
from tests.clients import get_errors


def patch_company(client, content):
    return client.patch("/api/v1/company", content, content_type="application/json")


def test_validation_error_has_the_common_shape(api_client):
    assert api_client.patch("/api/v1/company", {"name": ""}).json() == {
        "type": "validation_error",
        "errors": [{"code": "blank", "detail": "This field may not be blank.", "attr": "name", "params": {}}],
    }


def test_unknown_path_has_the_common_shape(client):
    assert get_errors(client.get("/api/v1/unknown")) == [("not_found", None)]


def test_body_over_the_limit_is_refused_with_the_limit(api_client):
    response = patch_company(api_client, " " * (limits.MAX_JSON_BODY_BYTES + 1))

    assert (response.status_code, response.json()["errors"][0]["params"]) == (413, {"max_megabytes": 2})


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe", b"[" * 100_000, b"[]", b'{"name": "\\u0000"}', b'{"name": "\\ud800"}', b"9" * 5000],
    ids=["incomplete", "not utf-8", "deep", "array", "nul", "surrogate", "huge number"],
)
def test_malformed_body_is_a_client_error(api_client, content):
    assert patch_company(api_client, content).status_code == 400


def test_error_that_quotes_a_lone_surrogate_is_rendered(api_client):
    response = patch_company(api_client, b'{"vat_regime": "\\ud800"}')

    assert get_errors(response) == [("invalid_choice", "vat_regime")]
