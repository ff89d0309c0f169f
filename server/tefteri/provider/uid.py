import hashlib

from tefteri.provider.payloads import ProviderDocument

NO_SERIES = "0"


def calculate_uid(document: ProviderDocument) -> str:
    """Return the identifier that AADE derives from a document and uses to detect duplicates."""
    parts = (
        document.issuer.tax_id,
        document.issue_date.isoformat(),
        str(document.issuer.branch),
        document.document_type,
        document.series or NO_SERIES,
        str(document.number),
    )
    encoded_parts = "-".join(parts).encode("iso-8859-7", errors="replace")
    return hashlib.sha1(encoded_parts, usedforsecurity=False).hexdigest().upper()
