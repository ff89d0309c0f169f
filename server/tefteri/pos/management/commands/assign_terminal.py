from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from tefteri.pos.models import Register
from tefteri.pos.services.registers import assign_terminal


class Command(BaseCommand):
    help = "Give a card terminal to a register of the company that has proved to own it, and take it from all others."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("terminal_id")
        parser.add_argument("--owner-email", required=True, help="The sign-in address of the company's owner.")
        parser.add_argument("--tax-id", required=True)
        parser.add_argument("--register-number", type=int, required=True, help="The digits of the register's code.")

    def handle(
        self, *args: Any, terminal_id: str, owner_email: str, tax_id: str, register_number: int, **options: Any
    ) -> None:
        registers = Register.objects.filter(company__owner__email__iexact=owner_email, company__tax_id=tax_id)
        register = registers.filter(number=register_number).first()
        if register is None:
            raise CommandError(f"Company {tax_id} of {owner_email} has no register {register_number}.")
        removed_count = assign_terminal(register=register, terminal_id=terminal_id)
        self.stdout.write(f"Assigned {terminal_id} to {register.code}, and removed it from {removed_count} registers.")
