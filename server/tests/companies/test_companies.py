import io
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import ProgrammingError
from PIL import Image

from tefteri.companies.models import AuditEntry, Company
from tefteri.documents.models import Series
from tests.accounts.factories import UserFactory
from tests.clients import create_user_client, get_errors
from tests.companies.factories import MembershipFactory, build_company_body, build_tax_id, create_image_upload
from tests.documents.factories import create_issued_document


@pytest.fixture
def new_user_client(db):
    return create_user_client(UserFactory())


def upload_logo(client, upload):
    return client.post("/api/v1/company/logo", {"logo": upload}, format="multipart")


def test_creator_becomes_owner_and_admin(new_user_client):
    company = new_user_client.post("/api/v1/companies", build_company_body()).json()

    assert (company["role"], company["is_owner"], company["plan"]) == ("admin", True, "basic")


@pytest.mark.parametrize("tax_id", ["123456789", "000000000", "70000001", "7000000AB"])
def test_invalid_tax_id_is_refused(new_user_client, tax_id):
    response = new_user_client.post("/api/v1/companies", build_company_body(tax_id=tax_id))

    assert get_errors(response) == [("invalid_company_tax_id", "tax_id")]


def test_tax_id_is_stored_without_its_prefix(new_user_client):
    response = new_user_client.post("/api/v1/companies", build_company_body(tax_id="EL 700000011"))

    assert response.json()["tax_id"] == "700000011"


def test_address_error_has_a_dotted_path(new_user_client):
    body = build_company_body(address={"street": "Ερμού", "postal_code": "1", "city": "Αθήνα"})

    assert get_errors(new_user_client.post("/api/v1/companies", body)) == [("invalid", "address.postal_code")]


def test_repeated_creation_returns_the_first_company(new_user_client):
    body = build_company_body(id=str(uuid4()))

    first_reply, second_reply = (new_user_client.post("/api/v1/companies", body).json() for _ in range(2))

    assert first_reply == second_reply
    assert Company.objects.count() == 1


def test_companies_are_listed_in_greek_order(user, api_client):
    for name in ["Ωμέγα", "Άλφα"]:
        MembershipFactory(user=user, company__name=name)

    companies = api_client.get("/api/v1/companies").json()["results"]

    assert [company["name"] for company in companies] == ["Αιγαίο Τρόφιμα Ι.Κ.Ε.", "Άλφα", "Ωμέγα"]


def test_update_keeps_the_fields_that_are_not_sent(api_client):
    company = api_client.patch("/api/v1/company", {"phone": "2101234567"}).json()

    assert (company["phone"], company["tax_office"], company["address"]["number"]) == ("2101234567", "Α΄ Αθηνών", "12")


def test_update_cannot_change_the_plan(api_client):
    assert api_client.patch("/api/v1/company", {"plan": "enterprise"}).json()["plan"] == "basic"


def test_update_is_audited_with_the_changed_values(api_client, user, company):
    api_client.patch("/api/v1/company", {"name": company.name, "vat_regime": "exempt"})

    [entry] = api_client.get("/api/v1/audit-entries").json()["results"]

    assert (entry["action"], entry["user_name"]) == ("company.updated", user.display_name)
    assert entry["details"] == {"vat_regime": "exempt"}


def test_audit_entries_cannot_be_deleted(api_client):
    api_client.patch("/api/v1/company", {"vat_regime": "exempt"})

    with pytest.raises(ProgrammingError, match="Cannot update or delete"):
        AuditEntry.objects.all().delete()


def test_logo_is_scaled_down_and_stored_as_png(api_client):
    upload_logo(api_client, create_image_upload(size=(1200, 300), image_format="JPEG"))

    logo = Image.open(io.BytesIO(api_client.get("/api/v1/company/logo").getvalue()))

    assert (logo.format, logo.size) == ("PNG", (600, 150))


def test_new_logo_deletes_the_previous_file(api_client, media_root, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        upload_logo(api_client, create_image_upload())
        logo_version = upload_logo(api_client, create_image_upload()).json()["logo_version"]

    assert [path.stem for path in media_root.rglob("*.png")] == [logo_version]


@pytest.mark.parametrize("content", [b"<svg></svg>", create_image_upload().read()[:-30]], ids=["svg", "truncated"])
def test_logo_must_be_a_complete_image(api_client, content):
    assert get_errors(upload_logo(api_client, SimpleUploadedFile("logo.png", content))) == [("invalid_image", "logo")]


def test_logo_over_fifty_megapixels_is_refused(api_client):
    response = upload_logo(api_client, create_image_upload(size=(10_000, 5_001), mode="1"))

    assert get_errors(response) == [("image_too_large", "logo")]


def test_company_is_created_with_its_series(new_user_client):
    series = [{"document_type": "1.1", "code": "Α", "starting_number": 501}]

    new_user_client.post("/api/v1/companies", build_company_body(series=series))

    assert Series.objects.values_list("document_type", "code", "next_number").get() == ("1.1", "Α", 501)


def test_refused_series_creates_no_company(new_user_client):
    series = [{"document_type": "1.1", "code": "Α"}] * 2

    response = new_user_client.post("/api/v1/companies", build_company_body(series=series))

    assert (response.status_code, Company.objects.count()) == (400, 0)


def test_tax_id_can_change_only_before_the_first_issue(api_client, membership):
    assert api_client.patch("/api/v1/company", {"tax_id": build_tax_id(900_001)}).status_code == 200
    create_issued_document(membership)

    response = api_client.patch("/api/v1/company", {"tax_id": build_tax_id(900_002)})

    assert get_errors(response) == [("company_tax_id_locked", "tax_id")]
