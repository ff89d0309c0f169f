from tefteri.documents.models.choices import (
    DocumentEventKind,
    DocumentOrigin,
    DocumentSide,
    DocumentStatus,
    LineLink,
    OtherTaxKind,
    SeriesKind,
    TransitState,
    TransmissionOperation,
    TransmissionStatus,
)
from tefteri.documents.models.content import DocumentLine, DocumentPayment, DocumentTax, Shipment
from tefteri.documents.models.document import Document, DocumentEvent
from tefteri.documents.models.series import Series
from tefteri.documents.models.snapshots import AddressSnapshot, PartySnapshot, ProviderSnapshot
from tefteri.documents.models.transmission import Transmission

__all__ = [
    "AddressSnapshot",
    "Document",
    "DocumentEvent",
    "DocumentEventKind",
    "DocumentLine",
    "DocumentOrigin",
    "DocumentPayment",
    "DocumentSide",
    "DocumentStatus",
    "DocumentTax",
    "LineLink",
    "OtherTaxKind",
    "PartySnapshot",
    "ProviderSnapshot",
    "Series",
    "SeriesKind",
    "Shipment",
    "TransitState",
    "Transmission",
    "TransmissionOperation",
    "TransmissionStatus",
]
