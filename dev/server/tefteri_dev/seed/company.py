from dataclasses import dataclass

from tefteri.accounts.models import User
from tefteri.companies.credentials import ProviderCredentials, save_provider_credentials
from tefteri.companies.models import Company, Membership, Role

DEMO_TAX_ID = "700000011"
DEMO_USER_NAMES = {
    Role.ADMIN: "Ελένη Δημητρίου",
    Role.BACKOFFICE: "Νίκος Αντωνίου",
    Role.CASHIER: "Μαρία Βασιλείου",
    Role.DRIVER: "Γιώργος Καραλής",
    Role.ACCOUNTANT: "Κατερίνα Λάμπρου",
}


@dataclass(frozen=True)
class Demo:
    company: Company
    memberships: dict[Role, Membership]

    @property
    def admin(self) -> Membership:
        return self.memberships[Role.ADMIN]


def get_demo_email(role: Role) -> str:
    return f"{role.value}@example.test"


def seed_company() -> Demo:
    """Create the demo company with one member per role."""
    users = {
        role: User.objects.update_or_create(email=get_demo_email(role), defaults={"display_name": name})[0]
        for role, name in DEMO_USER_NAMES.items()
    }
    company = Company.objects.create(
        owner=users[Role.ADMIN],
        tax_id=DEMO_TAX_ID,
        name="Παντοπωλείο Ελιά",
        tax_office="ΚΕΦΟΔΕ Αττικής",
        activity="Εμπόριο τροφίμων και ποτών",
        phone="210 0000000",
        email="info@example.test",
        street="Ερμού",
        street_number="12",
        postal_code="10563",
        city="Αθήνα",
    )
    save_provider_credentials(
        company=company,
        user=company.owner,
        credentials=ProviderCredentials(user_id="demo", subscription_key="demo-key"),
    )
    memberships = {
        role: Membership.objects.create(company=company, user=user, role=role) for role, user in users.items()
    }
    return Demo(company=company, memberships=memberships)
