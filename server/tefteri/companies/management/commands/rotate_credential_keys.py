from typing import Any

from django.core.management.base import BaseCommand

from tefteri.companies.credentials import reencrypt_credentials


class Command(BaseCommand):
    help = "Encrypt all provider credentials with the first key of CREDENTIAL_KEYS, so the other keys can be removed."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Encrypted the credentials of {reencrypt_credentials()} companies with the first key.")
