from django.contrib.postgres.operations import BtreeGinExtension, TrigramExtension
from django.db import migrations


class Migration(migrations.Migration):
    operations = [TrigramExtension(), BtreeGinExtension()]
