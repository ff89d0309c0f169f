from tefteri.delivery.services.outcomes import record_proof
from tests.companies.factories import create_image_upload, get_owner_membership
from tests.documents.factories import build_shipment, create_transmitted_document


def create_note(company, *, driver=None, document_type="9.3", shipment_fields=None, **fields):
    """Return a transmitted note that the company's owner issued."""
    shipment = build_shipment(driver_id=driver.id if driver else None, **shipment_fields or {})
    return create_transmitted_document(get_owner_membership(company), document_type, shipment=shipment, **fields)


def build_proof_body(**overrides):
    """Return the multipart fields of a proof. An override of None removes its field."""
    body = {
        "photo": create_image_upload(image_format="JPEG"),
        "signature": create_image_upload(mode="RGBA"),
        "receiver_name": "Άννα Σταύρου",
        **overrides,
    }
    return {name: value for name, value in body.items() if value is not None}


def create_proof(membership):
    note = create_note(membership.company, driver=membership)
    return record_proof(membership=membership, note_id=note.id, **build_proof_body())


def post_proof(client, note, **overrides):
    return client.post(f"/api/v1/notes/{note.id}/proof", build_proof_body(**overrides), format="multipart")


def post_refusal(client, note, **overrides):
    return client.post(f"/api/v1/notes/{note.id}/refusal", {"reason": "Έλειπε", **overrides}, format="json")


def get_note(client, note):
    return client.get(f"/api/v1/notes/{note.id}").json()


def list_note_ids(client, **filters):
    return [row["id"] for row in client.get("/api/v1/notes", filters).json()["results"]]
