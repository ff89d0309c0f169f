import io
from pathlib import Path

import factory
import openpyxl
from django.core.files.uploadedfile import SimpleUploadedFile

from tefteri.banking.models import BankAccount, BankMovement
from tefteri.core.time import get_today
from tests.companies.factories import CompanyFactory

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


class BankAccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BankAccount

    company = factory.SubFactory(CompanyFactory)
    name = "Εθνική όψεως"
    iban = "GR1601101250000000012300695"


class BankMovementFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BankMovement

    account = factory.SubFactory(BankAccountFactory)
    company = factory.SelfAttribute("account.company")
    date = factory.LazyFunction(get_today)
    amount_cents = 124000
    description = "ΕΜΒΑΣΜΑ"


def read_sample(bank):
    """Return a synthetic statement in the bank's own format. All four samples hold the same five movements."""
    text = (SAMPLE_DIRECTORY / f"{bank}.csv").read_text(encoding="utf-8")
    if bank in ("national", "piraeus"):
        return build_workbook(line.split(";") for line in text.splitlines())
    return text.encode("cp1253" if bank == "eurobank" else "utf-8-sig")


def build_workbook(rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_upload(content):
    return SimpleUploadedFile("statement", content.encode() if isinstance(content, str) else content)
