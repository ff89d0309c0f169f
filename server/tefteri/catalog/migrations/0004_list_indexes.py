import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0003_fill_factor"),
        ("companies", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="product",
            name="product_name_index",
        ),
        migrations.AlterField(
            model_name="product",
            name="company",
            field=models.ForeignKey(
                db_index=False, on_delete=django.db.models.deletion.CASCADE, related_name="+", to="companies.company"
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(fields=["company", "is_archived", "name", "id"], name="product_name_index"),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(fields=["company", "is_archived", "category"], name="product_category_index"),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                condition=models.Q(("total_transit_quantity__gt", 0)),
                fields=["company", "name", "id"],
                name="product_in_transit_index",
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                condition=models.Q(("kind", "service")), fields=["company", "name", "id"], name="product_service_index"
            ),
        ),
    ]
