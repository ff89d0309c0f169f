"""Finds a company's rows and files from the model graph, so a new table needs no change in export or deletion."""

from collections.abc import Iterator
from uuid import UUID

from django.apps import apps
from django.core.files.storage import default_storage
from django.db.models import Model, QuerySet

from tefteri.companies.models import Company


def find_company_lookups() -> dict[type[Model], str]:
    """Map each model with company data to the shortest lookup of its company's ID, with parents before children."""
    lookups: dict[type[Model], str] = {Company: "id"}
    parent_models: list[type[Model]] = [Company]
    # A breadth-first search: the list grows while it is read.
    for parent_model in parent_models:
        for model in apps.get_models(include_auto_created=True):
            for field in model._meta.concrete_fields:
                if model not in lookups and field.related_model is parent_model and not field.null:
                    lookups[model] = f"{field.name}__{lookups[parent_model]}"
                    parent_models.append(model)
    return lookups


def get_company_querysets(company_id: UUID) -> list[QuerySet[Model]]:
    """Return the company's rows of each table, with parents before children."""
    return [model._base_manager.filter(**{lookup: company_id}) for model, lookup in find_company_lookups().items()]


def list_directory(directory: str) -> tuple[list[str], list[str]]:
    """Return the full names of the subdirectories and of the files in `directory` of the default storage."""
    try:
        subdirectories, files = default_storage.listdir(directory)
    except FileNotFoundError:
        return [], []
    return [f"{directory}/{name}" for name in subdirectories], [f"{directory}/{name}" for name in files]


def list_stored_files(directory: str) -> Iterator[str]:
    subdirectories, file_names = list_directory(directory)
    yield from file_names
    for subdirectory in subdirectories:
        yield from list_stored_files(subdirectory)


def delete_stored_directory(directory: str) -> None:
    subdirectories, file_names = list_directory(directory)
    for file_name in file_names:
        default_storage.delete(file_name)
    for subdirectory in subdirectories:
        delete_stored_directory(subdirectory)
    default_storage.delete(directory)
