from django.db import migrations, models

import tefteri.core.models


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0001_initial"),
        ("companies", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="product",
            name="total_quantity",
            field=tefteri.core.models.QuantityField(decimal_places=3, default=0, editable=False, max_digits=18),
        ),
        migrations.AddField(
            model_name="product",
            name="total_transit_quantity",
            field=tefteri.core.models.QuantityField(decimal_places=3, default=0, editable=False, max_digits=18),
        ),
        migrations.AddField(
            model_name="product",
            name="is_low_stock",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Q(
                    ("low_stock_level__gte", models.F("total_quantity")),
                    ("low_stock_level__isnull", False),
                    ("track_stock", True),
                ),
                output_field=models.BooleanField(),
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                condition=models.Q(("is_low_stock", True)),
                fields=["company", "name", "id"],
                name="product_low_stock_index",
            ),
        ),
    ]
