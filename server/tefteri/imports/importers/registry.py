from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from tefteri.companies.models import Company
from tefteri.core.csv_export import CsvCell
from tefteri.core.tables.columns import Column
from tefteri.core.tables.reader import Table
from tefteri.imports.importers.contact_columns import CONTACT_COLUMNS, export_contacts
from tefteri.imports.importers.contacts import describe_contact, plan_contacts, save_contacts
from tefteri.imports.importers.plan import ImportOptions, PlannedRecord, ProgressCallback
from tefteri.imports.importers.product_columns import PRODUCT_COLUMNS, export_products
from tefteri.imports.importers.products import describe_product, plan_products, save_products
from tefteri.imports.models import ImportKind


@dataclass(frozen=True)
class Importer:
    columns: Sequence[Column]
    build_plan: Callable[[Company, Table, ImportOptions], list[PlannedRecord[Any]]]
    save_plan: Callable[[Company, Sequence[PlannedRecord[Any]], ImportOptions, UUID, ProgressCallback], None]
    describe_record: Callable[[PlannedRecord[Any]], dict[str, Any]]
    export_rows: Callable[[Company], Iterator[list[CsvCell]]]


IMPORTERS: dict[str, Importer] = {
    ImportKind.CONTACTS: Importer(CONTACT_COLUMNS, plan_contacts, save_contacts, describe_contact, export_contacts),
    ImportKind.PRODUCTS: Importer(PRODUCT_COLUMNS, plan_products, save_products, describe_product, export_products),
}
