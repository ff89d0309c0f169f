from decimal import Decimal
from uuid import UUID

from tefteri.core.errors import DomainError
from tefteri.core.limits import MAX_QUANTITY


class InsufficientStockError(DomainError):
    def __init__(self, *, product_id: UUID, product_name: str, available_quantity: Decimal, field: str | None) -> None:
        available_text = f"{available_quantity.normalize():f}"
        super().__init__(
            code="insufficient_stock",
            message=f"Product '{product_name}' has an available quantity of {available_text}.",
            field=field,
            params={"product_id": str(product_id), "product_name": product_name, "available_quantity": available_text},
        )


class StockLimitError(DomainError):
    def __init__(self, *, product_id: UUID) -> None:
        super().__init__(
            code="stock_limit_exceeded",
            message=f"The stock level of product {product_id} would exceed {MAX_QUANTITY}.",
        )
