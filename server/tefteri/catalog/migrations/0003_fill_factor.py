from django.db import migrations


class Migration(migrations.Migration):
    """Leave room in each page for a second version of every row, so that a stock update rewrites no index entry.

    An import updates every row that it inserts, and rewriting the trigram index would double its time.
    """

    dependencies = [("catalog", "0002_product_stock_totals")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE catalog_product SET (fillfactor = 50)",
            "ALTER TABLE catalog_product RESET (fillfactor)",
        )
    ]
