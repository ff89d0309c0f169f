"""The defined queries. Each reads through the selectors of the screen that its link opens."""

from collections.abc import Callable, Collection
from typing import NamedTuple

from tefteri.assistant.answers import Answer
from tefteri.assistant.models import AssistantQuery
from tefteri.assistant.parsing.parser import ParsedQuestion
from tefteri.assistant.queries import periodic, present
from tefteri.companies.models import Membership, Role
from tefteri.companies.roles import READER_ROLES


class QueryDefinition(NamedTuple):
    run: Callable[[Membership, ParsedQuestion], Answer]
    roles: Collection[str]
    # Completes "Μπορείτε να με ρωτήσετε για ...".
    topic: str


QUERIES: dict[str, QueryDefinition] = {
    AssistantQuery.SALES_FOR_PERIOD: QueryDefinition(
        periodic.answer_sales, READER_ROLES | {Role.CASHIER}, "τις πωλήσεις σας σε μια περίοδο"
    ),
    AssistantQuery.STOCK_LEVEL: QueryDefinition(
        present.answer_stock_level, READER_ROLES | {Role.CASHIER}, "το απόθεμα ενός είδους"
    ),
    AssistantQuery.CONTACT_BALANCE: QueryDefinition(
        present.answer_contact_balance, READER_ROLES, "το υπόλοιπο ενός πελάτη ή προμηθευτή"
    ),
    AssistantQuery.RECEIVABLES: QueryDefinition(present.answer_receivables, READER_ROLES, "τις οφειλές των πελατών"),
    AssistantQuery.VAT_FOR_PERIOD: QueryDefinition(periodic.answer_vat, READER_ROLES, "τον ΦΠΑ"),
    AssistantQuery.TOP_PRODUCTS: QueryDefinition(periodic.answer_ranking, READER_ROLES, "τα κορυφαία είδη"),
    AssistantQuery.TOP_CUSTOMERS: QueryDefinition(periodic.answer_ranking, READER_ROLES, "τους κορυφαίους πελάτες"),
    AssistantQuery.PENDING_TRANSMISSIONS: QueryDefinition(
        present.answer_pending_transmissions, READER_ROLES, "τις εκκρεμείς διαβιβάσεις"
    ),
    AssistantQuery.OWN_DELIVERIES: QueryDefinition(
        present.answer_own_deliveries, READER_ROLES | {Role.DRIVER}, "τις παραδόσεις σας"
    ),
}
