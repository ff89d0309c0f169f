from django.db import models

from tefteri.companies.models import CompanyModel
from tefteri.documents.models.choices import SeriesKind

MAX_SERIES_CODE_LENGTH = 20
MAX_DOCUMENT_NUMBER = 999_999_999


class Series(CompanyModel):
    """A gapless counter for one document type. Issuing locks this row."""

    document_type = models.CharField(max_length=20)
    code = models.CharField(max_length=MAX_SERIES_CODE_LENGTH)
    kind = models.CharField(max_length=10, choices=SeriesKind, default=SeriesKind.STANDARD)
    starting_number = models.PositiveIntegerField(default=1)
    next_number = models.PositiveIntegerField(default=1)
    is_default = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["company", "document_type", "code"], name="series_code_unique"),
            models.UniqueConstraint(
                fields=["company", "document_type"], condition=models.Q(is_default=True), name="series_default_unique"
            ),
            models.CheckConstraint(
                condition=models.Q(starting_number__gte=1, next_number__gte=models.F("starting_number")),
                name="series_numbers_ordered",
            ),
        ]

    @property
    def is_used(self) -> bool:
        return self.next_number > self.starting_number
