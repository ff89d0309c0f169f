from django.db import migrations

# For each table, the expression of a row's `RecordName.kind`, and the column of its code.
SOURCES = [
    ("contacts_contact", "CASE source.kind WHEN 'supplier' THEN 'supplier' ELSE 'contact' END", "tax_id"),
    ("catalog_product", "'product'", "code"),
]


def build_operation(table: str, kind_expression: str, code_column: str) -> migrations.RunSQL:
    insert = f"""
        INSERT INTO assistant_recordname (id, company_id, kind, name, code)
        SELECT source.id, source.company_id, {kind_expression}, source.name, source.{code_column}
    """
    return migrations.RunSQL(
        sql=f"""
            CREATE FUNCTION {table}_copy_name() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                IF TG_OP <> 'INSERT' THEN
                    DELETE FROM assistant_recordname WHERE id = OLD.id;
                END IF;
                IF TG_OP <> 'DELETE' THEN
                    {insert} FROM (SELECT NEW.*) AS source;
                END IF;
                RETURN NULL;
            END $$;

            CREATE TRIGGER copy_name AFTER INSERT OR DELETE OR UPDATE OF kind, name, {code_column} ON {table}
            FOR EACH ROW EXECUTE FUNCTION {table}_copy_name();

            {insert} FROM {table} AS source;
        """,
        reverse_sql=f"DROP FUNCTION {table}_copy_name CASCADE; DELETE FROM assistant_recordname",
    )


class Migration(migrations.Migration):
    dependencies = [("assistant", "0002_record_name"), ("catalog", "0001_initial"), ("contacts", "0001_initial")]

    operations = [build_operation(*source) for source in SOURCES]
