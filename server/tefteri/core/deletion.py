from django.db.models import Model, ProtectedError, RestrictedError

from tefteri.core.errors import ConflictError


def delete_unused_record(record: Model) -> None:
    """Delete `record`, or raise `ConflictError` if a protecting foreign key refers to it."""
    try:
        record.delete()
    except (ProtectedError, RestrictedError) as error:
        message = f"{type(record).__name__} {record.pk} is in use and can only be archived."
        raise ConflictError(code="record_in_use", message=message) from error
