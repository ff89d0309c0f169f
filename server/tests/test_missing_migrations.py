from io import StringIO

import pytest
from django.core.management import call_command


@pytest.mark.django_db
def test_every_model_change_has_a_migration():
    output = StringIO()

    call_command("makemigrations", dry_run=True, interactive=False, stdout=output)

    assert output.getvalue().strip() == "No changes detected"
