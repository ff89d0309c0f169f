from tefteri.companies.models import Role
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tests.companies.factories import get_owner_membership
from tests.delivery.factories import build_proof_body, create_note, create_proof
from tests.route_case import RouteRequest, route_case

VIEWER_ROLES = READER_ROLES | {Role.DRIVER}
CARRIER_ROLES = OFFICE_ROLES | {Role.DRIVER}


def get_carrier(membership):
    return membership if membership.role in CARRIER_ROLES else get_owner_membership(membership.company)


def create_note_id(membership):
    return create_note(membership.company, driver=get_carrier(membership)).id


def request_note(membership):
    return RouteRequest([create_note_id(membership)], body={})


def request_proof(membership):
    return RouteRequest([create_proof(get_carrier(membership)).id])


def request_list(membership):
    create_note_id(membership)
    return RouteRequest()


get_note = route_case("GET /notes/{id}", roles=VIEWER_ROLES)(request_note)
get_note_pdf = route_case("GET /notes/{id}/pdf", roles=VIEWER_ROLES)(request_note)
start_note = route_case("POST /notes/{id}/start", roles=CARRIER_ROLES)(request_note)
review_note = route_case("POST /notes/{id}/review", roles=OFFICE_ROLES)(request_note)
list_assigned_notes = route_case("GET /notes/assigned", roles=CARRIER_ROLES)(request_list)
list_carriers = route_case("GET /notes/carriers", roles=READER_ROLES)(request_list)
get_proof_photo = route_case("GET /proofs/{id}/photo", roles=VIEWER_ROLES)(request_proof)
get_proof_signature = route_case("GET /proofs/{id}/signature", roles=VIEWER_ROLES)(request_proof)
get_proof_pdf = route_case("GET /proofs/{id}/pdf", roles=VIEWER_ROLES)(request_proof)


@route_case("GET /notes", roles=VIEWER_ROLES)
def list_notes(membership):
    create_note_id(membership)
    return RouteRequest(query={"driver_id": get_carrier(membership).id})


@route_case("POST /notes/assign", roles=OFFICE_ROLES)
def assign_notes(membership):
    return RouteRequest(body={"note_ids": [create_note_id(membership)], "driver_id": membership.id})


@route_case("POST /notes/group-qr", roles=CARRIER_ROLES)
def create_group_qr(membership):
    return RouteRequest(body={"note_ids": [create_note_id(membership)]})


@route_case("POST /notes/{id}/proof", roles=CARRIER_ROLES)
def record_proof(membership):
    return RouteRequest([create_note_id(membership)], body=build_proof_body(), format="multipart")


@route_case("POST /notes/{id}/refusal", roles=CARRIER_ROLES)
def record_refusal(membership):
    return RouteRequest([create_note_id(membership)], body={"reason": "Έλειπε"})
