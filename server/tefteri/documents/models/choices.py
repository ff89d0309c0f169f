from django.db import models


class OtherTaxKind(models.TextChoices):
    """`tax.other_taxes.TaxKind` as choices, which also name the OpenAPI enum."""

    WITHHOLDING = "withholding"
    FEE = "fee"
    STAMP = "stamp"
    DIGITAL_FEE = "digital_fee"
    OTHER = "other"
    DEDUCTION = "deduction"


class DocumentStatus(models.TextChoices):
    DRAFT = "draft"
    ISSUED = "issued"
    QUEUED = "queued"
    TRANSMITTED = "transmitted"
    FAILED = "failed"
    CANCELLED = "cancelled"


EDITABLE_STATUSES = (DocumentStatus.DRAFT, DocumentStatus.FAILED)


class DocumentOrigin(models.TextChoices):
    EDITOR = "editor"
    POS = "pos"
    # Registered only so that it can be credited. It has no postings.
    PREVIOUS_PROGRAM = "previous_program"


class DocumentSide(models.TextChoices):
    """The side of the books on which a document counts. A credit takes the side of its original."""

    INCOME = "income"
    EXPENSE = "expense"
    NONE = "none"


class SeriesKind(models.TextChoices):
    STANDARD = "standard"
    # A register's series that the server numbers.
    REGISTER = "register"
    # A register's series that the device numbers.
    DEVICE = "device"
    # Holds sales whose device number was already taken.
    RECOVERY = "recovery"


class LineLink(models.TextChoices):
    """How a line consumes its source line."""

    CONVERSION = "conversion"
    # Credits a quantity at the original price.
    CREDIT = "credit"
    # Credits an amount, and leaves the quantity.
    REBATE = "rebate"
    RETURN = "return"


class TransitState(models.TextChoices):
    # A draft, or a receiving note, whose goods have already arrived.
    NONE = "none"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    RETURNED = "returned"


class DocumentEventKind(models.TextChoices):
    ISSUED = "issued"
    REGISTERED = "registered"
    RENUMBERED = "renumbered"
    TRANSMITTED = "transmitted"
    REJECTED = "rejected"
    CORRECTED = "corrected"
    RESUBMITTED = "resubmitted"
    REVIEW_REQUIRED = "review_required"
    OUTCOME_RESOLVED = "outcome_resolved"
    CANCELLATION_REQUESTED = "cancellation_requested"
    CANCELLATION_REFUSED = "cancellation_refused"
    CANCELLED = "cancelled"
    EMAILED = "emailed"


class TransmissionOperation(models.TextChoices):
    SUBMISSION = "submission"
    CANCELLATION = "cancellation"
    TRANSFER_START = "transfer_start"
    DELIVERY_OUTCOME = "delivery_outcome"
    DELIVERY_RETURN = "delivery_return"


class TransmissionStatus(models.TextChoices):
    PENDING = "pending"
    # Refused after an attempt that may have arrived. An admin checks with the provider.
    NEEDS_REVIEW = "needs_review"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
