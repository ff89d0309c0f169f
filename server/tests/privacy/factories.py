import contextlib

from django.core.files.base import ContentFile
from django.db import IntegrityError, transaction

from tefteri.companies.models import get_company_directory
from tefteri.core.errors import DomainError
from tefteri.delivery.models import Acknowledgement
from tefteri.documents.content import TaxContent
from tefteri.privacy.models import CompanyExport, ExportStatus
from tests.clients import create_member_client
from tests.documents.factories import create_issued_document
from tests.route_case import PUBLIC, SIGNED_IN
from tests.route_runner import load_route_cases, send_request


def create_completed_export(company):
    export = CompanyExport(company=company, status=ExportStatus.COMPLETED, progress_percent=100)
    export.archive.save(f"{get_company_directory(company.id)}/exports/{export.id}.zip", ContentFile(b"archive"))
    return export


def fill_company(membership):
    """Give the company rows in every table, mostly by sending each route case that writes."""
    client = create_member_client(membership)
    # The bank cases all use one IBAN, so only the first succeeds. Matching fills the most tables.
    for case in sorted(load_route_cases(), key=lambda case: case.path != "/bank-movements/{id}/match"):
        changes_owner = case.path in ("/company/leave", "/members/{id}/transfer-ownership")
        if case.method in ("POST", "PUT") and case.roles not in (PUBLIC, SIGNED_IN) and not changes_owner:
            # A case expects an empty company, so it may be refused here. The callers check that no table is empty.
            with contextlib.suppress(DomainError, IntegrityError), transaction.atomic():
                send_request(client, case, case.build_request(membership))

    Acknowledgement.objects.create(company=membership.company)
    create_issued_document(membership, "2.1", other_taxes=[TaxContent(kind="withholding", code=3)])
