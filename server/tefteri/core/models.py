import uuid
from typing import TYPE_CHECKING, Any

from django.db import models
from django.utils import timezone

# The type stubs infer nullability only for generic field classes, and Django's are not subscriptable at run time.
if TYPE_CHECKING:
    CentsField = models.BigIntegerField
    QuantityField = models.DecimalField
else:

    class CentsField(models.BigIntegerField):
        """An amount of money in euro cents."""

    class QuantityField(models.DecimalField):
        """A quantity with three decimal places."""

        def __init__(self, *args: Any, **kwargs: Any) -> None:
            kwargs.setdefault("max_digits", 18)
            kwargs.setdefault("decimal_places", 3)
            super().__init__(*args, **kwargs)


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class AddressFields(models.Model):
    street = models.CharField(max_length=150, blank=True)
    street_number = models.CharField(max_length=20, blank=True)
    postal_code = models.CharField(max_length=20, blank=True)
    city = models.CharField(max_length=100, blank=True)

    class Meta:
        abstract = True
