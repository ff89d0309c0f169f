from django.apps import AppConfig
from django.core import checks

from tefteri.core.checks import check_database_ctype


class CoreConfig(AppConfig):
    name = "tefteri.core"

    def ready(self) -> None:
        checks.register(check_database_ctype, checks.Tags.database)
