import re
from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from tefteri.catalog.models import PriceList
from tefteri.companies.models import Company
from tefteri.contacts.models import MAX_BRANCH_NUMBER, MAX_PAYMENT_TERMS_DAYS, Contact, ContactKind
from tefteri.contacts.services import find_contact_errors, normalize_contact, publish_contact_change
from tefteri.core.tables.columns import normalize_label
from tefteri.core.tables.reader import ParsedRow, Table
from tefteri.imports.importers.contact_columns import CONTACT_COLUMNS, KIND_LABELS, orient_balance
from tefteri.imports.importers.plan import (
    ImportAction,
    ImportOptions,
    PlannedRecord,
    ProgressCallback,
    add_domain_errors,
    build_label_map,
    resolve_label,
    save_planned_records,
    update_record,
)
from tefteri.ledger.models import LedgerEntry
from tefteri.ledger.services import set_contact_balances
from tefteri.tax.countries import COUNTRY_NAMES, EU_COUNTRIES, GREECE
from tefteri.tax.tax_ids import normalize_tax_id

GREEK_TAX_ID_LENGTH = 9
KINDS_BY_LABEL = build_label_map(KIND_LABELS)
COUNTRIES_BY_LABEL = build_label_map(
    {code: [code, name] for code, name in COUNTRY_NAMES.items()} | {GREECE: ["GR", "EL", "Ελλάδα", "Ελλάς", "Greece"]}
)
UPDATE_FIELDS = [column.key for column in CONTACT_COLUMNS if column.key != "balance_cents"]

_street_with_number = re.compile(r"(?P<street>.*[^\d\s,-]),? (?P<number>\d{1,4}(-\d{1,4})?[^\W\d]?)")


def plan_contacts(company: Company, table: Table, options: ImportOptions) -> list[PlannedRecord[Contact]]:
    """Match each valid row to an existing contact or a new one. Errors are recorded in `table`."""
    price_lists = PriceList.objects.filter(company=company).values_list("id", "name")
    price_lists_by_label = build_label_map({price_list_id: [name] for price_list_id, name in price_lists})
    for row in table.rows:
        _clean_row(table, row, price_lists_by_label)
    _report_duplicate_rows(table)

    rows = [row for row in table.rows if not row.errors and "name" in row.values]
    matches = _match_rows(rows, Contact.objects.filter(company=company).defer("search_text").order_by("created_at"))
    posted_ids = set(LedgerEntry.objects.filter(company=company).values_list("contact_id", flat=True).distinct())
    plan = [_plan_row(company, row, matches.get(row.number), options, posted_ids) for row in rows]
    for item in plan:
        add_domain_errors(table, item.row, find_contact_errors(item.record))
    return [item for item in plan if not item.row.errors]


def save_contacts(
    company: Company,
    plan: Sequence[PlannedRecord[Contact]],
    options: ImportOptions,
    user_id: UUID,
    report_progress: ProgressCallback,
) -> None:
    save_planned_records(Contact, plan, update_fields=UPDATE_FIELDS, report_progress=report_progress)
    balances = {item.record.id: int(item.opening_value) for item in plan if item.opening_value}
    set_contact_balances(company=company, balances=balances)
    publish_contact_change(company_id=company.id)


def describe_contact(item: PlannedRecord[Contact]) -> dict[str, Any]:
    return {"name": item.record.name, "code": item.record.tax_id, "amount_cents": item.opening_value}


def _clean_row(table: Table, row: ParsedRow, price_lists_by_label: dict[str, UUID]) -> None:
    values = row.values
    resolve_label(table, row, "kind", KINDS_BY_LABEL)
    resolve_label(table, row, "country", COUNTRIES_BY_LABEL)
    resolve_label(table, row, "price_list_id", price_lists_by_label)
    if "tax_id" in values:
        values["country"], values["tax_id"] = _resolve_tax_identity(values["tax_id"], values.get("country"))
    if "street_number" not in table.mapping and (match := _street_with_number.fullmatch(values.get("street", ""))):
        values["street"], values["street_number"] = match["street"], match["number"]
    for key, maximum in (("payment_terms_days", MAX_PAYMENT_TERMS_DAYS), ("branch_number", MAX_BRANCH_NUMBER)):
        if not 0 <= values.get(key, 0) <= maximum:
            table.add_error(row, key, "out_of_range")
    if "email" in values:
        try:
            validate_email(values["email"])
        except ValidationError:
            table.add_error(row, "email", "invalid_email")


def _resolve_tax_identity(tax_id: str, country: str | None) -> tuple[str, str]:
    prefix = tax_id[:2].upper()
    country = country or (prefix if prefix in EU_COUNTRIES else GREECE)
    tax_id = normalize_tax_id(tax_id, country)
    # A spreadsheet drops the leading zeros of a number. The check digit verifies the restored value.
    return country, tax_id.zfill(GREEK_TAX_ID_LENGTH) if country == GREECE and tax_id.isdecimal() else tax_id


def _get_tax_key(values: dict[str, Any]) -> Hashable | None:
    return (values["country"], values["tax_id"], values.get("branch_number", 0)) if values.get("tax_id") else None


def _get_name_and_phone_key(values: dict[str, Any]) -> Hashable:
    return normalize_label(values.get("name", "")), normalize_label(values.get("phone", ""))


def _get_name_key(values: dict[str, Any]) -> Hashable:
    return normalize_label(values.get("name", ""))


def _report_duplicate_rows(table: Table) -> None:
    seen_keys = set()
    for row in table.rows:
        tax_key = _get_tax_key(row.values)
        key = tax_key or _get_name_and_phone_key(row.values)
        if key in seen_keys and "name" in row.values:
            table.add_error(row, "tax_id" if tax_key else "name", "duplicate_row")
        seen_keys.add(key)


def _match_rows(rows: Sequence[ParsedRow], contacts: Iterable[Contact]) -> dict[int, Contact]:
    """Return the existing contact of each row, by row number: by tax ID, then by name and phone, then by name."""
    unmatched_contacts = {contact.id: contact for contact in contacts}
    matches: dict[int, Contact] = {}
    for get_key in (_get_tax_key, _get_name_and_phone_key, _get_name_key):
        if not unmatched_contacts:
            break
        contacts_by_key = defaultdict(list)
        for contact in unmatched_contacts.values():
            contacts_by_key[get_key(vars(contact))].append(contact)
        for row in rows:
            key = get_key(row.values)
            if key is None or row.number in matches:
                continue
            # Contacts with one name and different tax IDs are distinct.
            may_have_tax_id = get_key is _get_tax_key or "tax_id" not in row.values
            candidates = contacts_by_key[key]
            if match := next((contact for contact in candidates if may_have_tax_id or not contact.tax_id), None):
                candidates.remove(match)
                matches[row.number] = unmatched_contacts.pop(match.id)
    return matches


def _plan_row(
    company: Company, row: ParsedRow, contact: Contact | None, options: ImportOptions, posted_ids: set[UUID]
) -> PlannedRecord[Contact]:
    fields = dict(row.values)
    row_kind = fields.get("kind", options.contact_kind)
    balance_cents = orient_balance(fields.pop("balance_cents", 0), row_kind)
    if contact is None:
        contact = Contact(company_id=company.id, **{**fields, "kind": row_kind})
        normalize_contact(contact)
        return PlannedRecord(row, contact, ImportAction.CREATE, balance_cents or None)

    # A customer that also appears in a list of suppliers is both.
    fields.setdefault("kind", row_kind if contact.kind == row_kind else ContactKind.BOTH)
    item = PlannedRecord(row, contact, update_record(contact, fields, normalize_contact))
    if contact.id in posted_ids:
        item.is_opening_value_ignored = "balance_cents" in row.values and balance_cents != contact.balance_cents
    elif balance_cents:
        item.action, item.opening_value = ImportAction.UPDATE, balance_cents
    return item
