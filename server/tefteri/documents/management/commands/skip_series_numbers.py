from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tefteri.documents.services.recovery import skip_series_numbers

MAX_COUNT = 1_000_000


class Command(BaseCommand):
    help = "After restoring a backup, skip COUNT numbers in every series so that no lost number is issued again."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("count", type=int, help="More than any one series can have issued since the backup.")

    def handle(self, *args: Any, count: int, **options: Any) -> None:
        if not 1 <= count <= MAX_COUNT:
            raise CommandError(f"count must be from 1 to {MAX_COUNT}, but it is {count}.")
        self.stdout.write(f"Skipped {count} numbers in {skip_series_numbers(count=count)} series.")
