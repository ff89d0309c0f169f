from tefteri.core.errors import ConflictError
from tefteri.documents.models import Document


class DocumentStateError(ConflictError):
    """The action is not in the state table for the document's status."""

    def __init__(self, document: Document, action: str) -> None:
        super().__init__(
            code="document_state_invalid",
            message=f"Cannot {action} a document of type {document.document_type} with status '{document.status}'.",
            params={"status": document.status},
        )
