from collections.abc import Sequence

from tefteri.companies.email import send_company_email
from tefteri.companies.models import Membership
from tefteri.core.errors import DomainError
from tefteri.core.formatting import format_date, format_money, join_details
from tefteri.documents.history import publish_document_change
from tefteri.documents.models import Document, DocumentEvent, DocumentEventKind
from tefteri.documents.models.choices import EDITABLE_STATUSES
from tefteri.documents.pdf.rendering import render_document_pdf
from tefteri.documents.pdf.wording import get_wording


def send_document_email(
    document: Document, *, membership: Membership, recipient: str, message: str, bank_accounts: Sequence[str]
) -> None:
    """Email the document's PDF and add that to its history. A document that may still change is refused."""
    if document.status in EDITABLE_STATUSES:
        raise DomainError(code="email_document_not_final", message=f"A {document.status} document cannot be emailed.")
    rules, wording = document.type_rules, get_wording(document)
    facts = join_details(
        document.label, format_date(document.issue_date), format_money(document.gross_cents) if rules.has_values else ""
    )
    send_company_email(
        membership=membership,
        recipient=recipient,
        subject=f"{rules.title}{f' / {rules.title_en}' if wording.is_bilingual else ''} {document.label}",
        paragraphs=[
            message or wording.translate("Γεια σας,"),
            f"Σας στέλνουμε συνημμένο το παραστατικό: {rules.title} {facts}",
            f"Please find attached: {rules.title_en} {facts}" if wording.is_bilingual else "",
            document.mark and f"ΜΑΡΚ: {document.mark}",
        ],
        attachment=render_document_pdf(document, company=membership.company, bank_accounts=bank_accounts),
        action="document.emailed",
        resource_id=document.id,
    )
    DocumentEvent.objects.create(
        document=document, kind=DocumentEventKind.EMAILED, user=membership.user, message=recipient
    )
    publish_document_change(document)
