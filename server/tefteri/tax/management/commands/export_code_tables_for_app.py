import json
from collections.abc import Iterator, Mapping
from dataclasses import asdict
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand

from tefteri.tax import codes, vat
from tefteri.tax.classifications import CATEGORY_LABELS, E3_LABELS, get_allowed_classifications
from tefteri.tax.countries import COUNTRY_NAMES, EU_COUNTRIES
from tefteri.tax.document_types import DOCUMENT_TYPES, DocumentType, resolve_document_type
from tefteri.tax.other_taxes import OTHER_TAX_CODES, SUBTRACTED_TAX_KINDS, TAX_KIND_LABELS
from tefteri.tax.tax_offices import TAX_OFFICES

HEADER = """// Generated from server/tefteri/tax by `npm run generate`. Do not edit.
import type * as Tax from "./types";
"""


class Command(BaseCommand):
    help = "Write the code tables to mobile/lib/tax/code-tables.generated.ts."

    def handle(self, *args: Any, **options: Any) -> None:
        output_path = settings.BASE_DIR.parent / "mobile/lib/tax/code-tables.generated.ts"
        output_path.write_text(render_code_tables(), encoding="utf-8")


def render_code_tables() -> str:
    variants = dict(_list_document_type_variants())
    classifications = {
        f"{document_type.classification_table}:{document_type.side}": get_allowed_classifications(document_type)
        for document_type in (*DOCUMENT_TYPES.values(), *variants.values())
        if document_type.classification_table
    }
    tables: dict[str, Mapping[Any, Any]] = {
        "DOCUMENT_TYPES: Record<string, Tax.DocumentType>": _convert_rows(DOCUMENT_TYPES),
        "DOCUMENT_TYPE_VARIANTS: Record<string, Partial<Tax.DocumentType>>": {
            key: _get_changed_columns(variant) for key, variant in variants.items()
        },
        "ALLOWED_CLASSIFICATIONS: Record<string, Record<string, string[]>>": classifications,
        "CATEGORY_LABELS: Record<string, string>": CATEGORY_LABELS,
        "E3_LABELS: Record<string, string>": E3_LABELS,
        "VAT_CATEGORIES: Record<number, Tax.VatCategory>": _convert_rows(vat.VAT_CATEGORIES),
        "VAT_EXEMPTION_REASONS: Record<number, string>": vat.VAT_EXEMPTION_REASONS,
        "VAT_EXEMPTION_HINTS: Record<number, string>": vat.VAT_EXEMPTION_HINTS,
        "TAX_KIND_LABELS: Record<Tax.TaxKind, string>": TAX_KIND_LABELS,
        "OTHER_TAX_CODES: Record<Tax.TaxKind, Record<number, Tax.OtherTaxCode>>": {
            kind: _convert_rows(rows) for kind, rows in OTHER_TAX_CODES.items()
        },
        "MEASUREMENT_UNITS: Record<number, Tax.MeasurementUnit>": _convert_rows(codes.MEASUREMENT_UNITS),
        "MOVEMENT_PURPOSES: Record<number, Tax.MovementPurpose>": _convert_rows(codes.MOVEMENT_PURPOSES),
        "TRANSPORT_TYPES: Record<number, string>": codes.TRANSPORT_TYPES,
        "RECEIVING_PURPOSES: Record<number, string>": codes.RECEIVING_PURPOSES,
        "COUNTRY_NAMES: Record<string, string>": COUNTRY_NAMES,
    }
    values = {
        "EU_COUNTRIES: readonly string[]": sorted(EU_COUNTRIES),
        "TAX_OFFICES: readonly string[]": TAX_OFFICES,
        "SUBTRACTED_TAX_KINDS: readonly Tax.TaxKind[]": sorted(SUBTRACTED_TAX_KINDS),
        **{name: value for module in (vat, codes) for name, value in vars(module).items() if type(value) is int},
    }
    statements = [
        *(f"export const {name} = {_render_json(value)};\n" for name, value in values.items()),
        *(f"export const {name} = {_render_table(table)};\n" for name, table in tables.items()),
    ]
    return "\n".join([HEADER, *statements])


def _list_document_type_variants() -> Iterator[tuple[str, DocumentType]]:
    """Yield every result of `resolve_document_type` that differs from its row, so the app needs no copy of it."""
    for code, row in DOCUMENT_TYPES.items():
        for role, is_self_billed in (("standard", False), ("self_billed", True)):
            for original_code in (None, *row.original_types):
                variant = resolve_document_type(code, is_self_billed=is_self_billed, original_code=original_code)
                if variant != row:
                    yield f"{code}:{role}:{original_code or ''}", variant


def _get_changed_columns(variant: DocumentType) -> dict[str, Any]:
    row = _convert_row(DOCUMENT_TYPES[variant.code])
    return {column: value for column, value in _convert_row(variant).items() if value != row[column]}


def _convert_rows(rows: Mapping[Any, Any]) -> dict[Any, dict[str, Any]]:
    return {code: {"code": code, **_convert_row(row)} for code, row in rows.items()}


def _convert_row(row: Any) -> dict[str, Any]:
    return {_convert_to_camel_case(column): value for column, value in asdict(row).items()}


def _convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def _render_table(table: Mapping[Any, Any]) -> str:
    rows = "".join(f"  {_render_json(key)}: {_render_json(value)},\n" for key, value in table.items())
    return f"{{\n{rows}}}"


def _render_json(value: Any) -> str:
    # A Decimal becomes a string, which is how the app holds exact fractions.
    return json.dumps(value, ensure_ascii=False, default=str)
