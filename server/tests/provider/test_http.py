from datetime import UTC, datetime
from xml.sax.saxutils import escape

import httpx
import pytest

from tefteri.provider.errors import (
    CredentialsRefusedError,
    DuplicateDocumentError,
    ProviderUnavailableError,
    RejectedError,
)
from tefteri.provider.http import HttpProvider
from tefteri.provider.interface import Acceptance, Credentials
from tests.provider.factories import build_provider_document

CREDENTIALS = Credentials(user_id="user", subscription_key="key")


def create_provider(outcome, *, requests=None, credentials=CREDENTIALS):
    """Return an adapter whose every request gets `outcome`, a response or an exception."""

    def handle_request(request):
        if requests is not None:
            requests.append(request)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    transport = httpx.MockTransport(handle_request)
    return HttpProvider(base_url="https://provider.test/api/", credentials=credentials, transport=transport)


def create_reply(content, status="Success"):
    return httpx.Response(
        200, text=f"<ResponseDoc><response><statusCode>{status}</statusCode>{content}</response></ResponseDoc>"
    )


def create_error_reply(code, message, status="ValidationError"):
    return create_reply(
        f"<errors><error><message>{escape(message)}</message><code>{code}</code></error></errors>", status
    )


def submit_document(outcome, **options):
    return create_provider(outcome, **options).submit_document(build_provider_document())


def test_acceptance_is_read_by_element_name():
    reply = create_reply(
        "<qrUrl>https://q.test/1</qrUrl><extra/><invoiceMark>4001</invoiceMark><invoiceUid>AB</invoiceUid>"
    )

    assert submit_document(reply) == Acceptance(mark="4001", uid="AB", qr_url="https://q.test/1")


def test_request_carries_the_credentials():
    requests = []

    submit_document(create_reply("<invoiceMark>4001</invoiceMark>"), requests=requests)

    assert requests[0].url == "https://provider.test/api/SendInvoices"
    assert (requests[0].headers["aade-user-id"], requests[0].headers["ocp-apim-subscription-key"]) == ("user", "key")


def test_rejection_keeps_the_code_and_the_text():
    with pytest.raises(RejectedError) as raised:
        submit_document(create_error_reply(313, "It's wrong for <type>"))

    assert (raised.value.code, str(raised.value)) == ("313", "It's wrong for <type>")


def test_duplicate_gives_the_existing_mark():
    with pytest.raises(DuplicateDocumentError) as raised:
        submit_document(create_error_reply(228, "The UID: A3 has already been sent (MARK:400001234567890)"))

    assert raised.value.mark == "400001234567890"


def test_error_228_without_a_mark_is_an_ordinary_rejection():
    with pytest.raises(RejectedError) as raised:
        submit_document(create_error_reply(228, "Invalid type"))

    assert type(raised.value) is RejectedError


@pytest.mark.parametrize(
    ("outcome", "may_have_arrived"),
    [
        pytest.param(httpx.ConnectError("refused"), False, id="connection refused"),
        pytest.param(httpx.ConnectTimeout("timeout"), False, id="connect timeout"),
        pytest.param(httpx.Response(429), False, id="rate limit"),
        pytest.param(httpx.Response(404), False, id="wrong address"),
        pytest.param(httpx.Response(503, headers={"Retry-After": "60"}), False, id="announced downtime"),
        pytest.param(httpx.Response(503), True, id="503"),
        pytest.param(httpx.Response(504), True, id="504"),
        pytest.param(httpx.ReadTimeout("timeout"), True, id="read timeout"),
        pytest.param(httpx.RemoteProtocolError("closed"), True, id="dropped connection"),
        pytest.param(httpx.Response(200, text="<html>"), True, id="not XML"),
        pytest.param(create_error_reply(206, "Fault", "TechnicalError"), True, id="technical error"),
        pytest.param(create_reply("<invoiceUid>AB</invoiceUid>"), True, id="MARK pending"),
    ],
)
def test_unavailable_provider_tells_whether_the_request_may_have_arrived(outcome, may_have_arrived):
    with pytest.raises(ProviderUnavailableError) as raised:
        submit_document(outcome)

    assert raised.value.may_have_arrived is may_have_arrived


def test_http_401_refuses_the_credentials():
    with pytest.raises(CredentialsRefusedError):
        submit_document(httpx.Response(401))


@pytest.mark.parametrize("user_id", ["χρήστης", "user\r\nX-Extra: 1"])
def test_credentials_that_no_header_can_hold_are_refused(user_id):
    with pytest.raises(CredentialsRefusedError):
        submit_document(httpx.Response(500), credentials=Credentials(user_id=user_id, subscription_key="key"))


def test_entities_in_a_reply_are_not_expanded(tmp_path):
    (tmp_path / "mark").write_text("4001")
    doctype = f'<!DOCTYPE r [<!ENTITY mark SYSTEM "{(tmp_path / "mark").as_uri()}">]>'

    with pytest.raises(ProviderUnavailableError, match="invoiceMark"):
        submit_document(httpx.Response(200, text=doctype + create_reply("<invoiceMark>&mark;</invoiceMark>").text))


@pytest.mark.parametrize(("code", "method_name"), [("9.3", "CancelDeliveryNote"), ("10.2", "CancelReceivingNote")])
def test_cancellation_uses_the_method_of_its_type(code, method_name):
    requests = []
    provider = create_provider(create_reply("<cancellationMark>4002</cancellationMark>"), requests=requests)

    assert provider.cancel_document(document_type=code, mark="4001", issuer_tax_id="700000011") == "4002"
    assert requests[0].url == f"https://provider.test/api/{method_name}?mark=4001&entityVatNumber=700000011"


@pytest.mark.parametrize(
    ("expiry_text", "expected_expiry"),
    [
        ("2027-01-11T08:00:00Z", datetime(2027, 1, 11, 8, tzinfo=UTC)),
        ("2027-01-11T10:00:00", datetime(2027, 1, 11, 8, tzinfo=UTC)),
        ("tomorrow", None),
    ],
)
def test_group_qr_expiry(expiry_text, expected_expiry):
    provider = create_provider(
        create_reply(f"<groupQrUrl>https://q.test/g</groupQrUrl><expiresAt>{expiry_text}</expiresAt>")
    )

    assert provider.generate_group_qr(["a", "b"]).expires_at == expected_expiry
