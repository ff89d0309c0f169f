from typing import Any

from django.db import migrations
from django.db.models import F, Q

from tefteri.documents.summaries.vat_treatments import (
    REVERSE_CHARGE_EXEMPTION_CODE,
    REVERSE_CHARGE_TREATMENTS,
    get_self_assessed_category,
    get_vat_treatment,
)


def assign_treatments(apps: Any, schema_editor: Any) -> None:
    report_lines = apps.get_model("summaries", "ReportLine").objects
    is_foreign = Q(document__counterparty__has_key="country") & ~Q(document__counterparty__country="GR")
    lines = list(
        report_lines.filter(document__document_type__in=["purchase", "expense", "purchase_credit"])
        .filter(is_foreign | Q(exemption_code=REVERSE_CHARGE_EXEMPTION_CODE))
        .annotate(counterparty=F("document__counterparty"), product_category=F("product__vat_category"))
    )
    for line in lines:
        line.vat_treatment = get_vat_treatment(
            country=line.counterparty["country"] if line.counterparty else "GR",
            vat_category=line.vat_category,
            exemption_code=line.exemption_code,
            e3_code=line.e3_code,
        )
        if line.vat_treatment in REVERSE_CHARGE_TREATMENTS:
            line.self_assessed_category = get_self_assessed_category(line.vat_category, line.product_category)
    # The triggers that maintain the daily totals fire on DELETE and INSERT, not on UPDATE.
    report_lines.filter(id__in=[line.id for line in lines]).delete()
    report_lines.bulk_create(lines, batch_size=1_000)


class Migration(migrations.Migration):
    dependencies = [("summaries", "0002_vat_treatment")]

    operations = [migrations.RunPython(assign_treatments, migrations.RunPython.noop)]
