from tefteri.accounts.models import User
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.roles import READER_ROLES, SELLER_ROLES
from tefteri.core.events import publish_event
from tefteri.documents.models import Document, DocumentEvent, DocumentEventKind, DocumentOrigin


def record_document_event(
    document: Document, kind: DocumentEventKind, *, user: User | None = None, message: str = ""
) -> DocumentEvent:
    """Add to the document's history, audit a user's action, and tell the connected apps."""
    event = DocumentEvent.objects.create(document=document, kind=kind, user=user, message=message)
    if user is not None:
        record_audit_entry(
            company=document.company,
            user=user,
            action=f"document.{kind}",
            resource_id=document.id,
            label=document.label,
        )
    publish_document_change(document)
    return event


def publish_document_change(document: Document) -> None:
    is_sale = document.origin == DocumentOrigin.POS
    roles = READER_ROLES | SELLER_ROLES if is_sale else READER_ROLES
    publish_event(company_id=document.company_id, resource="documents", resource_id=document.id, roles=roles)
    if document.has_shipment:
        publish_event(company_id=document.company_id, resource="notes", resource_id=document.id)
