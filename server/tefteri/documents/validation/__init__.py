"""The checks that a document passes before it uses a number. Each error names the request field to fix."""

from collections.abc import Sequence

from tefteri.core.errors import DomainError, raise_errors
from tefteri.documents.aggregate import DocumentAggregate
from tefteri.documents.validation.amounts import find_line_errors, find_tax_errors, find_total_errors
from tefteri.documents.validation.header import find_counterparty_errors, find_header_errors, find_original_errors
from tefteri.documents.validation.shipment import find_shipment_errors, find_warehouse_errors


def validate_document(aggregate: DocumentAggregate, *, link_errors: Sequence[DomainError] = ()) -> None:
    """Raise every error of `aggregate` together. `link_errors` are those that `build_aggregate` returned."""
    errors = [
        *find_counterparty_errors(aggregate),
        *find_original_errors(aggregate),
        *find_header_errors(aggregate.document),
        *find_line_errors(aggregate),
        *link_errors,
        *find_tax_errors(aggregate),
        *find_shipment_errors(aggregate),
        *find_warehouse_errors(aggregate),
    ]
    raise_errors(errors or list(find_total_errors(aggregate)))
