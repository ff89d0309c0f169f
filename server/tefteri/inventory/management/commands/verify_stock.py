from typing import Any

from django.core.management.base import BaseCommand, CommandError

from tefteri.companies.models import Company
from tefteri.inventory.selectors import find_inconsistent_levels, find_inconsistent_totals


class Command(BaseCommand):
    help = "Check that every stock level and product total equals the sum of its movements."

    def handle(self, *args: Any, **options: Any) -> None:
        mismatch_count = 0
        for company in Company.objects.all():
            for product_id, warehouse_id in find_inconsistent_levels(company=company):
                self.stderr.write(f"Mismatch: company {company.id}, product {product_id}, warehouse {warehouse_id}")
                mismatch_count += 1
            for product_id in find_inconsistent_totals(company=company):
                self.stderr.write(f"Mismatch: company {company.id}, totals of product {product_id}")
                mismatch_count += 1
        if mismatch_count:
            raise CommandError(f"{mismatch_count} stock levels or totals differ from their movements.")
        self.stdout.write("Every stock level equals the sum of its movements.")
