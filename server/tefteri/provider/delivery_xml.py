"""Builds the requests of AADE's delivery tracking. Their schemas have no namespace."""

from collections.abc import Sequence

from tefteri.provider.payloads import DeliveryOutcome, TransferStart
from tefteri.provider.xml_writer import Elements, write_xml


def build_transfer_xml(transfer: TransferStart) -> bytes:
    transport_detail: Elements = {
        # The schema requires the element even when there is no vehicle.
        "vehicleNumber": transfer.vehicle_plate[:50] or "-",
        "transportType": transfer.transport_type,
        "timeStamp": transfer.started_at.isoformat(timespec="seconds"),
        "carrierVatNumber": transfer.carrier_tax_id,
    }
    return write_xml("Transport", {"qrUrl": transfer.qr_url, "transportDetail": transport_detail})


def build_outcome_xml(*, qr_url: str, outcome: DeliveryOutcome) -> bytes:
    return write_xml("ConfirmDeliveryOutcomeRequest", {"qrUrl": qr_url, "outcome": outcome})


def build_return_xml(*, qr_url: str) -> bytes:
    return write_xml("ConfirmDeliveryReturnRequest", {"qrUrl": qr_url})


def build_group_qr_xml(qr_urls: Sequence[str]) -> bytes:
    if len(qr_urls) < 2:
        raise ValueError(f"qr_urls needs at least 2 items, got {len(qr_urls)}")
    return write_xml("GenerateGroupQRCodeRequest", {"qrUrls": {"qrUrl": qr_urls}})
