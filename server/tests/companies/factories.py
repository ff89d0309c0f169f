import factory
from stdnum.gr import vat

from tefteri.companies.models import Company, Membership, Role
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
