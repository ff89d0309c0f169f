import contextlib

from django.core.files.base import ContentFile
from django.db import IntegrityError, transaction

from tefteri.companies.models import get_company_directory
from tefteri.core.errors import DomainError
from tefteri.privacy.models import CompanyExport, ExportStatus
from tests.clients import create_member_client
from tests.route_case import PUBLIC, SIGNED_IN
from tests.route_runner import load_route_cases, send_request


def create_completed_export(company):
    export = CompanyExport(company=company, status=ExportStatus.COMPLETED, progress_percent=100)
    export.archive.save(f"{get_company_directory(company.id)}/exports/{export.id}.zip", ContentFile(b"archive"))
    return export


def fill_company(membership):
    """Give the company the records of every route case that creates something, so a new feature's tables get rows."""
    client = create_member_client(membership)
    for case in load_route_cases():
        changes_owner = case.path in ("/company/leave", "/members/{id}/transfer-ownership")
        if case.method in ("POST", "PUT") and case.roles not in (PUBLIC, SIGNED_IN) and not changes_owner:
            with contextlib.suppress(DomainError, IntegrityError), transaction.atomic():
                # A case expects an empty company, so it may be refused here. Tests check the resulting tables.
                send_request(client, case, case.build_request(membership))
