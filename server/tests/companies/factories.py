import io
from datetime import timedelta

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image
from stdnum.gr import vat

from tefteri.companies.models import Company, Invitation, Membership, Role
from tests.accounts.factories import UserFactory


def build_tax_id(index):
    """Return a distinct valid Greek tax ID for each index."""
    digits = f"{80_000_000 + index}"
    return digits + vat.calc_check_digit(digits)


class CompanyFactory(factory.django.DjangoModelFactory):
    """A company with its owner's admin membership."""

    class Meta:
        model = Company
        skip_postgeneration_save = True

    tax_id = factory.Sequence(build_tax_id)
    name = "Αιγαίο Τρόφιμα Ι.Κ.Ε."
    tax_office = "Α΄ Αθηνών"
    street = "Ερμού"
    street_number = "12"
    postal_code = "10563"
    city = "Αθήνα"
    owner = factory.SubFactory(UserFactory)

    @factory.post_generation
    def owner_membership(self, create, extracted, **kwargs):
        if create:
            Membership.objects.create(company=self, user=self.owner, role=Role.ADMIN)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    company = factory.SubFactory(CompanyFactory)
    user = factory.SubFactory(UserFactory)
    role = Role.ADMIN


def get_owner_membership(company):
    membership = Membership.objects.select_related("user").get(company=company, user=company.owner)
    membership.company = company
    return membership


class InvitationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invitation

    company = factory.SubFactory(CompanyFactory)
    email = factory.Sequence(lambda index: f"invited{index}@example.test")
    role = Role.CASHIER
    invited_by = factory.SelfAttribute("company.owner")
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))


def build_company_body(**overrides):
    return {
        "tax_id": "700000011",
        "name": "Καφεκοπτείο Άρωμα Ο.Ε.",
        "tax_office": "Α΄ Πειραιά",
        "vat_regime": "normal",
        "address": {"street": "Σωτήρος", "number": "4", "postal_code": "18535", "city": "Πειραιάς"},
        **overrides,
    }


def create_image_upload(size=(40, 20), image_format="PNG", mode="RGB"):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format)
    return SimpleUploadedFile(f"image.{image_format.lower()}", buffer.getvalue())
