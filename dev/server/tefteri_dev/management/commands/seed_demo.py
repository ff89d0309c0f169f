from importlib import import_module
from importlib.util import find_spec
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from tefteri.companies.models import Company, Role
from tefteri_dev.seed.company import DEMO_TAX_ID, get_demo_email, seed_company


class Command(BaseCommand):
    help = "Create the demo company if it is absent, and print its logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Company.objects.filter(tax_id=DEMO_TAX_ID, owner__email=get_demo_email(Role.ADMIN)).exists():
            with transaction.atomic():
                demo = seed_company()
                for name in ["catalog", "documents", "banking", "delivery", "pos"]:
                    if find_spec(f"tefteri_dev.seed.{name}"):
                        getattr(import_module(f"tefteri_dev.seed.{name}"), f"seed_{name}")(demo)
        self.stdout.write("Demo logins (the sign-in code is printed here and shown in the inbox):")
        for role in Role:
            self.stdout.write(f"  {get_demo_email(role)}")
