import pgtrigger.compiler
import pgtrigger.migrations
from django.db import migrations

SUM_EXISTING_LEVELS = """
    UPDATE catalog_product AS product
    SET total_quantity = totals.quantity, total_transit_quantity = totals.transit_quantity
    FROM (
        SELECT product_id, sum(quantity) AS quantity, sum(transit_quantity) AS transit_quantity
        FROM inventory_stocklevel GROUP BY product_id
    ) AS totals
    WHERE product.id = totals.product_id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0002_product_stock_totals"),
        ("inventory", "0002_posted_stock_operation"),
    ]

    operations = [
        pgtrigger.migrations.AddTrigger(
            model_name="stockmovement",
            trigger=pgtrigger.compiler.Trigger(
                name="add_to_product_totals",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="\n    EXECUTE '\n        UPDATE catalog_product AS product\n        SET total_quantity = total_quantity + changes.quantity,\n            total_transit_quantity = total_transit_quantity + changes.transit_quantity\n        FROM (\n            SELECT product_id, sum(quantity) AS quantity, sum(transit_quantity) AS transit_quantity\n            FROM new_movements GROUP BY product_id\n        ) AS changes\n        WHERE product.id = changes.product_id\n    ';\n    RETURN NULL;\n",
                    hash="6446ecc6e3b7c2abdd77f2ecad1d51d9fa2e9688",
                    level="STATEMENT",
                    operation="INSERT",
                    pgid="pgtrigger_add_to_product_totals_04b1b",
                    referencing="REFERENCING NEW TABLE AS new_movements ",
                    table="inventory_stockmovement",
                    when="AFTER",
                ),
            ),
        ),
        migrations.RunSQL(SUM_EXISTING_LEVELS, migrations.RunSQL.noop),
    ]
