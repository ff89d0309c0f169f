import django.contrib.postgres.indexes
import django.db.models.functions.text
from django.db import migrations, models

import tefteri.core.search


class Migration(migrations.Migration):
    """A generated column cannot be altered, so it is dropped and added with its index."""

    dependencies = [
        ("contacts", "0003_list_indexes"),
    ]

    operations = [
        migrations.RemoveIndex(model_name="contact", name="contact_search_index"),
        migrations.RemoveField(model_name="contact", name="search_text"),
        migrations.AddField(
            model_name="contact",
            name="search_text",
            field=models.GeneratedField(
                db_persist=True,
                expression=tefteri.core.search.NormalizeSearchText(
                    django.db.models.functions.text.Concat(
                        "name",
                        models.Value(" "),
                        "tax_id",
                        models.Value(" "),
                        django.db.models.functions.text.Replace("phone", models.Value(" ")),
                        models.Value(" "),
                        "email",
                        output_field=models.TextField(),
                    )
                ),
                output_field=models.TextField(),
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["company", "search_text"],
                gin_pending_list_limit=128,
                name="contact_search_index",
                opclasses=["uuid_ops", "gin_trgm_ops"],
            ),
        ),
    ]
