"""Role sets for `allowed_roles` and `publish_event`."""

from tefteri.companies.models import Role

ALL_ROLES = frozenset(Role)
ADMIN_ROLES = frozenset({Role.ADMIN})
OFFICE_ROLES = frozenset({Role.ADMIN, Role.BACKOFFICE})
READER_ROLES = OFFICE_ROLES | {Role.ACCOUNTANT}
SELLER_ROLES = OFFICE_ROLES | {Role.CASHIER}
