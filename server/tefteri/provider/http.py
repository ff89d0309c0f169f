import re
import ssl
from collections.abc import Mapping, Sequence
from contextlib import suppress
from datetime import datetime
from functools import cache
from zoneinfo import ZoneInfo

import httpx

from tefteri.provider import delivery_xml
from tefteri.provider.document_xml import build_document_xml
from tefteri.provider.errors import (
    CredentialsRefusedError,
    DuplicateDocumentError,
    ProviderUnavailableError,
    RejectedError,
    RejectionReason,
)
from tefteri.provider.interface import Acceptance, Credentials, GroupQr
from tefteri.provider.payloads import DeliveryOutcome, ProviderDocument, TransferStart
from tefteri.provider.replies import Reply
from tefteri.provider.uid import calculate_uid
from tefteri.tax.document_types import DOCUMENT_TYPES, DocumentGroup

DEFAULT_TIMEOUT = httpx.Timeout(20.0, connect=5.0)
# A driver waits for the group QR, often at a roadside check.
GROUP_QR_TIMEOUT = httpx.Timeout(5.0, connect=3.0)

_DUPLICATE_ERROR_CODE = "228"
_EXISTING_MARK_PATTERN = re.compile(r"MARK\s*:\s*([0-9]{1,19})")
_ERRORS_BEFORE_SENDING = (httpx.ConnectError, httpx.ConnectTimeout, httpx.ProxyError, httpx.UnsupportedProtocol)


@cache
def _get_ssl_context() -> ssl.SSLContext:
    # Loading the certificate authorities costs more than the rest of a call.
    return httpx.create_ssl_context()


class HttpProvider:
    """A `Provider` that speaks AADE's myDATA XML over HTTP."""

    def __init__(
        self,
        *,
        base_url: str,
        credentials: Credentials,
        transport: httpx.BaseTransport | None = None,
    ) -> None:
        self._base_url = base_url.rstrip("/")
        self._credentials = credentials
        self._transport = transport

    def submit_document(self, document: ProviderDocument) -> Acceptance:
        uid = calculate_uid(document)
        try:
            reply = self._call_method("SendInvoices", body=build_document_xml(document))
        except RejectedError as error:
            for reason in error.reasons:
                if reason.code == _DUPLICATE_ERROR_CODE and (match := _EXISTING_MARK_PATTERN.search(reason.message)):
                    raise DuplicateDocumentError([reason], mark=match[1], uid=uid) from error
            raise
        return Acceptance(
            mark=reply.get_mark("invoiceMark"),
            uid=reply.get_text("invoiceUid") or uid,
            qr_url=reply.get_text("qrUrl"),
            authentication_code=reply.get_text("authenticationCode"),
            download_url=reply.get_text("downloadingInvoiceUrl"),
        )

    def cancel_document(self, *, document_type: str, mark: str, issuer_tax_id: str) -> str:
        is_receiving_note = DOCUMENT_TYPES[document_type].group == DocumentGroup.RECEIVING_NOTE
        method_name = "CancelReceivingNote" if is_receiving_note else "CancelDeliveryNote"
        reply = self._call_method(method_name, query={"mark": mark, "entityVatNumber": issuer_tax_id})
        return reply.get_mark("cancellationMark")

    def register_transfer(self, transfer: TransferStart) -> str:
        return self._call_method("RegisterTransfer", body=delivery_xml.build_transfer_xml(transfer)).get_mark(
            "transferMark"
        )

    def confirm_delivery_outcome(self, *, qr_url: str, outcome: DeliveryOutcome) -> str:
        body = delivery_xml.build_outcome_xml(qr_url=qr_url, outcome=outcome)
        return self._call_method("ConfirmDeliveryOutcome", body=body).get_mark("deliveryOutcomeMark")

    def confirm_delivery_return(self, *, qr_url: str) -> str:
        body = delivery_xml.build_return_xml(qr_url=qr_url)
        return self._call_method("ConfirmDeliveryReturn", body=body).get_mark("deliveryReturnMark")

    def generate_group_qr(self, qr_urls: Sequence[str]) -> GroupQr:
        reply = self._call_method(
            "GenerateGroupQRCode", body=delivery_xml.build_group_qr_xml(qr_urls), timeout=GROUP_QR_TIMEOUT
        )
        url = reply.get_text("groupQrUrl")
        if not url:
            raise ProviderUnavailableError("The reply has no groupQrUrl", may_have_arrived=True)
        return GroupQr(url=url, expires_at=_parse_timestamp(reply.get_text("expiresAt")))

    def _call_method(
        self,
        method_name: str,
        *,
        body: bytes = b"",
        query: Mapping[str, str] | None = None,
        timeout: httpx.Timeout = DEFAULT_TIMEOUT,
    ) -> Reply:
        try:
            with httpx.Client(timeout=timeout, verify=_get_ssl_context(), transport=self._transport) as client:
                response = client.post(
                    f"{self._base_url}/{method_name}", content=body, params=query, headers=self._build_headers()
                )
        except httpx.HTTPError as error:
            may_have_arrived = not isinstance(error, _ERRORS_BEFORE_SENDING)
            raise ProviderUnavailableError(
                f"{method_name} failed with {type(error).__name__}", may_have_arrived=may_have_arrived
            ) from error
        _check_http_status(response)
        return Reply(response.content)

    def _build_headers(self) -> dict[str, str]:
        headers = {
            "aade-user-id": self._credentials.user_id,
            "ocp-apim-subscription-key": self._credentials.subscription_key,
        }
        if not all(value.isascii() and value.isprintable() and value == value.strip() for value in headers.values()):
            raise CredentialsRefusedError("user_id and subscription_key must be printable ASCII without outer spaces")
        return {**headers, "content-type": "application/xml; charset=utf-8"}


def _check_http_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    message = f"HTTP {response.status_code}"
    if response.status_code in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
        raise CredentialsRefusedError(message)
    if response.status_code == httpx.codes.BAD_REQUEST:
        details = response.text[:500].replace("\x00", "")
        raise RejectedError([RejectionReason(code="http_400", message=f"{message} {details}".strip())])
    # A gateway can answer 5xx after it forwarded the request. Only announced downtime proves that it did not.
    is_announced_downtime = (
        response.status_code == httpx.codes.SERVICE_UNAVAILABLE and "retry-after" in response.headers
    )
    raise ProviderUnavailableError(message, may_have_arrived=response.is_server_error and not is_announced_downtime)


def _parse_timestamp(text: str) -> datetime | None:
    """The schema types `expiresAt` as free text. A timestamp without an offset is taken as Greek time."""
    with suppress(ValueError):
        timestamp = datetime.fromisoformat(text)
        return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=ZoneInfo("Europe/Athens"))
    return None
