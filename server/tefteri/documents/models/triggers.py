"""Database triggers that keep issued documents immutable. Company deletion runs under `pgtrigger.ignore`."""

import pgtrigger

from tefteri.documents.models.choices import EDITABLE_STATUSES, DocumentStatus

_EDITABLE_STATUS_LIST = ", ".join(f"'{status.value}'" for status in EDITABLE_STATUSES)


def _build_change_condition(mutable_columns: list[str]) -> str:
    # Comparing whole rows protects a column that is added later without listing it here.
    columns = ",".join(mutable_columns)
    return f"to_jsonb(OLD) - '{{{columns}}}'::text[] IS DISTINCT FROM to_jsonb(NEW) - '{{{columns}}}'::text[]"


def build_document_triggers(*, mutable_columns: list[str]) -> list[pgtrigger.Trigger]:
    draft = DocumentStatus.DRAFT.value
    return [
        pgtrigger.Protect(
            name="protect_issued_update",
            operation=pgtrigger.Update,
            condition=pgtrigger.Condition(
                f"((OLD.status NOT IN ({_EDITABLE_STATUS_LIST}) AND {_build_change_condition(mutable_columns)})"
                f" OR (OLD.status <> '{draft}' AND NEW.status = '{draft}')"
                " OR (OLD.mark <> '' AND (NEW.mark <> OLD.mark OR NEW.status NOT IN ('transmitted', 'cancelled'))))"
            ),
        ),
        pgtrigger.Protect(
            name="protect_issued_delete",
            operation=pgtrigger.Delete,
            condition=pgtrigger.Condition(f"OLD.status <> '{draft}'"),
        ),
    ]


def build_content_trigger(*, mutable_columns: list[str] | None = None) -> pgtrigger.Trigger:
    """Refuse any write to a content row, except of `mutable_columns`, unless its document is editable."""
    return pgtrigger.Trigger(
        name="protect_issued_content",
        when=pgtrigger.Before,
        operation=pgtrigger.Insert | pgtrigger.Update | pgtrigger.Delete,
        func=f"""
            IF EXISTS (
                SELECT FROM documents_document
                WHERE id IN (OLD.document_id, NEW.document_id) AND status NOT IN ({_EDITABLE_STATUS_LIST})
            ) AND {_build_change_condition(mutable_columns or [])} THEN
                RAISE EXCEPTION 'pgtrigger: Cannot change % of an issued document', TG_TABLE_NAME;
            END IF;
            RETURN COALESCE(NEW, OLD);
        """,
    )
