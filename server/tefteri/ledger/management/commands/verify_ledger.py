from typing import Any

from django.core.management.base import BaseCommand, CommandError

from tefteri.ledger.verification import find_ledger_mismatches


class Command(BaseCommand):
    help = "Check that every contact balance and open amount equals the sum of its entries and allocations."

    def handle(self, *args: Any, **options: Any) -> None:
        mismatch_count = 0
        for message in find_ledger_mismatches():
            self.stderr.write(message)
            mismatch_count += 1
        if mismatch_count:
            raise CommandError(f"Found {mismatch_count} ledger mismatches.")
        self.stdout.write("Balances and open amounts match the ledger.")
