"""Reads provider replies by element name. They are not validated, because real ones often break the schema."""

import re

from lxml import etree

from tefteri.provider.errors import ProviderUnavailableError, RejectedError, RejectionReason

_REJECTION_STATUSES = ("ValidationError", "XMLSyntaxError")


class Reply:
    """A reply whose `statusCode` is Success. The constructor raises a `ProviderError` for any other."""

    def __init__(self, body: bytes) -> None:
        try:
            self._root = etree.fromstring(body, etree.XMLParser(resolve_entities=False, no_network=True))
        except etree.XMLSyntaxError as error:
            raise ProviderUnavailableError(f"The reply is not XML: {error}", may_have_arrived=True) from error
        status = self.get_text("statusCode")
        if status == "Success":
            return
        reasons = [
            RejectionReason(code=_find_text(error, "code")[:20], message=_find_text(error, "message"))
            for error in self._root.iterfind(".//{*}error")
        ]
        if status in _REJECTION_STATUSES:
            raise RejectedError(reasons or [RejectionReason(code="", message=status)])
        details = " ".join(reason.message for reason in reasons)
        raise ProviderUnavailableError(f"statusCode is {status!r}. {details}".strip(), may_have_arrived=True)

    def get_text(self, element_name: str) -> str:
        return _find_text(self._root, element_name)

    def get_mark(self, element_name: str) -> str:
        """Return a MARK. A provider that cannot reach AADE first answers without one, so the caller must retry."""
        mark = self.get_text(element_name)
        if not re.fullmatch(r"[0-9]{1,19}", mark):
            raise ProviderUnavailableError(f"The reply has no valid {element_name}", may_have_arrived=True)
        return mark


def _find_text(parent: etree._Element, element_name: str) -> str:
    return (parent.findtext(f".//{{*}}{element_name}") or "").strip()
