from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from tefteri.companies.models import Company, Role
from tefteri_dev.seed.banking import seed_banking
from tefteri_dev.seed.catalog import seed_catalog
from tefteri_dev.seed.company import DEMO_TAX_ID, get_demo_email, seed_company
from tefteri_dev.seed.delivery import seed_delivery
from tefteri_dev.seed.documents import seed_documents
from tefteri_dev.seed.pos import seed_pos


class Command(BaseCommand):
    help = "Create the demo company if it is absent, and print its logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Company.objects.filter(tax_id=DEMO_TAX_ID, owner__email=get_demo_email(Role.ADMIN)).exists():
            self.stdout.write("Creating the demo company...")
            with transaction.atomic():
                demo = seed_company()
                for seed in (seed_catalog, seed_documents, seed_banking, seed_delivery, seed_pos):
                    seed(demo)
        self.stdout.write("Demo logins (the sign-in code is printed here and shown in the inbox):")
        for role in Role:
            self.stdout.write(f"  {get_demo_email(role)}")
