from django.db import migrations


class Migration(migrations.Migration):
    """Leave room in each page for a second version of every row, so that a balance update rewrites no index entry.

    An import updates every row that it inserts, and rewriting the trigram index would double its time.
    """

    dependencies = [("contacts", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE contacts_contact SET (fillfactor = 50)",
            "ALTER TABLE contacts_contact RESET (fillfactor)",
        )
    ]
