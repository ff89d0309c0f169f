from django.db import migrations, models

import tefteri.imports.models


class Migration(migrations.Migration):
    dependencies = [
        ("imports", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="importjob",
            name="rows_file",
            field=models.FileField(blank=True, max_length=200, upload_to=tefteri.imports.models.get_rows_file_path),
        ),
    ]
