from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tefteri.companies.models import Company
from tefteri.documents.summaries.verification import count_summary_differences, rebuild_summaries


class Command(BaseCommand):
    help = "Check that the report projections match the documents."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--repair", action="store_true", help="Rebuild the projections that differ.")

    def handle(self, *args: Any, repair: bool, **options: Any) -> None:
        differing_companies = [
            company for company in Company.objects.all() if count_summary_differences(company=company)
        ]
        if differing_companies and not repair:
            company_ids = ", ".join(str(company.id) for company in differing_companies)
            raise CommandError(f"Projections differ from the documents in companies {company_ids}. Run with --repair.")
        for company in differing_companies:
            rebuild_summaries(company=company)
            self.stdout.write(f"Rebuilt the projections of company {company.id}.")
        self.stdout.write("The projections match the documents.")
