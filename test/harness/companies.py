"""Companies for the benchmark and the fault run."""

from stdnum.gr.vat import calc_check_digit

from harness.client import Client
from tefteri.accounts.models import User
from tefteri.accounts.tokens import create_token
from tefteri.companies.credentials import ProviderCredentials, save_provider_credentials
from tefteri.companies.models import Company, Membership, Role

ADDRESS_FIELDS = {"street": "Ερμού", "street_number": "12", "postal_code": "10563", "city": "Αθήνα"}


def build_tax_id(index: int) -> str:
    digits = str(70_000_000 + index)
    return digits + calc_check_digit(digits)


def create_admin(name: str, *, index: int, user: User | None = None) -> Membership:
    """Return the admin of a new company whose provider user ID is `name`."""
    user = user or User.objects.create(email=f"{name}@example.test")
    company = Company.objects.create(
        owner=user, name=name, tax_id=build_tax_id(index), tax_office="ΚΕΦΟΔΕ Αττικής", **ADDRESS_FIELDS
    )
    credentials = ProviderCredentials(user_id=name, subscription_key="key")
    save_provider_credentials(company=company, user=user, credentials=credentials)
    return Membership.objects.create(company=company, user=user, role=Role.ADMIN)


def create_client(membership: Membership) -> Client:
    return Client(token=create_token(user=membership.user), company_id=str(membership.company_id))
