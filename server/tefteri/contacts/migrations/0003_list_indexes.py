import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0004_list_indexes"),
        ("companies", "0001_initial"),
        ("contacts", "0002_fill_factor"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="contact",
            name="contact_name_index",
        ),
        migrations.AlterField(
            model_name="contact",
            name="company",
            field=models.ForeignKey(
                db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="companies.company"
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(fields=["company", "is_archived", "name", "id"], name="contact_name_index"),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                condition=models.Q(("kind__in", ["supplier", "both"])),
                fields=["company", "name", "id"],
                name="contact_supplier_index",
            ),
        ),
    ]
