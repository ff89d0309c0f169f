"""The demo driver's round: three notes to deliver, yesterday's proof and refusal, and a transfer with no driver."""

import base64
import io
import math
from datetime import timedelta
from decimal import Decimal
from typing import Any

import time_machine
from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image, ImageDraw

from tefteri.catalog.models import Product
from tefteri.companies.models import Role
from tefteri.contacts.models import Contact
from tefteri.delivery.services.notes import start_notes
from tefteri.delivery.services.outcomes import record_proof, record_refusal
from tefteri.documents.content import DocumentContent, LineContent, ShipmentContent
from tefteri.documents.models import Document
from tefteri.documents.services.drafts import create_draft
from tefteri.documents.services.issue import issue_document
from tefteri.inventory.models import Warehouse
from tefteri.tax.codes import INTERNAL_TRANSFER_PURPOSE
from tefteri_dev.seed.company import Demo
from tefteri_dev.seed.documents import transmit_all

VEHICLE_NUMBER = "ΙΚΑ-1234"


def seed_delivery(demo: Demo) -> None:
    driver = demo.memberships[Role.DRIVER]
    with time_machine.travel(timezone.now() - timedelta(days=1)) as clock:
        delivered_note = _issue_sale(demo, "Μεζεδοπωλείο Η Αυλή", {"P-420": 24, "00230": 5})
        refused_note = _issue_sale(demo, "Φούρνος Αφοί Γεωργίου", {"A-101": 6})
        start_notes(membership=driver, note_ids=[delivered_note.id, refused_note.id])
        clock.shift(timedelta(minutes=40))
        record_proof(
            membership=driver,
            note_id=delivered_note.id,
            photo=_draw_photo(),
            signature=_draw_signature(),
            receiver_name="Άννα Σταύρου",
            latitude=37.98143,
            longitude=23.73452,
        )
        record_refusal(membership=driver, note_id=refused_note.id, reason="Ο παραλήπτης έλειπε")

    started_note = _issue_sale(demo, "Καφέ Ακρόπολη", {"3050": 6, "3051": 10, "P-410": 48})
    _issue_sale(demo, "Ταβέρνα Το Λιμάνι", {"A-100": 4, "B-220": 8})
    _issue_sale(demo, "Παπαδόπουλος Α.Ε.", {"A-140": 12, "P-421": 18})
    start_notes(membership=driver, note_ids=[started_note.id])

    depot = Warehouse.objects.get(company=demo.company, name="Κεντρική αποθήκη")
    transfer = ShipmentContent(
        movement_purpose=INTERNAL_TRANSFER_PURPOSE, destination_warehouse_id=depot.id, vehicle_number="ΝΖΧ-5678"
    )
    _issue_note(demo, {"A-130": 40}, shipment=transfer)
    transmit_all(demo.company)


def _issue_sale(demo: Demo, contact_name: str, quantities: dict[str, int]) -> Document:
    contact = Contact.objects.get(company=demo.company, name=contact_name)
    shipment = ShipmentContent(vehicle_number=VEHICLE_NUMBER, driver_id=demo.memberships[Role.DRIVER].id)
    return _issue_note(demo, quantities, contact_id=contact.id, shipment=shipment)


def _issue_note(demo: Demo, quantities: dict[str, int], **fields: Any) -> Document:
    company, user = demo.company, demo.memberships[Role.BACKOFFICE].user
    lines = [
        LineContent(product_id=Product.objects.get(company=company, code=code).id, quantity=Decimal(quantity))
        for code, quantity in quantities.items()
    ]
    draft = create_draft(
        company=company, user=user, content=DocumentContent(document_type="9.3", lines=lines, **fields)
    )
    note = issue_document(company=company, user=user, document_id=draft.document.id).document
    transmit_all(company)
    note.refresh_from_db()
    # The provider stand-in knows a note that it never received by this token (see its `createQrToken`).
    token = base64.urlsafe_b64encode(f"{note.mark}|9.3|{note.number}|{note.series_code}".encode()).decode().rstrip("=")
    note.qr_url = f"{settings.PROVIDER_URL}/qr/{token}"
    note.save(update_fields=["qr_url"])
    return note


def _draw_photo() -> SimpleUploadedFile:
    image = Image.new("RGB", (960, 720), "#d9d4c7")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 500, 960, 720), fill="#8a8073")
    canvas.rectangle((620, 60, 880, 500), fill="#35597a")
    for left, top in ((130, 400), (370, 410), (240, 220)):
        canvas.rectangle((left, top, left + 230, top + 185), fill="#c99a5b", outline="#a67b42", width=3)
        canvas.rectangle((left + 100, top, left + 130, top + 185), fill="#e6cfa3")
    return _create_upload(image)


def _draw_signature() -> SimpleUploadedFile:
    image = Image.new("RGB", (720, 300), "white")
    points = [
        (110 + step * 1.2 + 38 * math.cos(step / 9), 150 + (95 - step / 6) * math.sin(step / 9) * math.cos(step / 61))
        for step in range(420)
    ]
    ImageDraw.Draw(image).line(points, fill="black", width=4, joint="curve")
    return _create_upload(image)


def _create_upload(image: Image.Image) -> SimpleUploadedFile:
    buffer = io.BytesIO()
    image.save(buffer, "PNG")
    return SimpleUploadedFile("image.png", buffer.getvalue())
