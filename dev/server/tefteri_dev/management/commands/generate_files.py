from fnmatch import filter as filter_names
from typing import Any

from django.core.management import call_command, get_commands
from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Write openapi.yaml, then run every export_*_for_app command."

    def handle(self, *args: Any, **options: Any) -> None:
        call_command("spectacular", file="openapi.yaml")
        for command_name in sorted(filter_names(get_commands(), "export_*_for_app")):
            call_command(command_name)
