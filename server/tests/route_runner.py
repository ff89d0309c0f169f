"""Finds the API's routes and their cases, and sends a case's request."""

import copy
import importlib
import re
from dataclasses import replace
from pathlib import Path
from urllib.parse import quote, urlencode

from django.apps import apps
from django.urls import URLResolver, get_resolver

from tests.route_case import RouteCase

API_PREFIX = "/api/v1"
PLACEHOLDER = re.compile(r"\{[^}]*\}|<[^>]*>")
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def load_route_cases():
    cases = []
    for module_path in sorted(Path(__file__).parent.glob("*/route_cases.py")):
        module = importlib.import_module(f"tests.{module_path.parent.name}.route_cases")
        cases += [value for value in vars(module).values() if isinstance(value, RouteCase)]
    return cases


def format_route(method, path):
    return f"{method.upper()} {PLACEHOLDER.sub('{}', path.removeprefix(API_PREFIX))}"


def find_routes(url_patterns=None, prefix="/"):
    """Yield each method and path of the URL configuration, such as "GET /contacts/{}"."""
    for url_pattern in get_resolver().url_patterns if url_patterns is None else url_patterns:
        path = prefix + str(url_pattern.pattern)
        if isinstance(url_pattern, URLResolver):
            yield from find_routes(url_pattern.url_patterns, path)
            continue
        view = url_pattern.callback
        methods = getattr(view, "actions", None) or [
            method for method in view.view_class.http_method_names if hasattr(view.view_class, method)
        ]
        yield from (format_route(method, path) for method in methods if method not in ("head", "options"))


def send_request(client, case, request):
    """Return the response and its whole body, which is consumed here when it is streamed."""
    path_values = iter(request.path_values)
    url = API_PREFIX + PLACEHOLDER.sub(lambda _: quote(str(next(path_values))), case.path)
    if request.query:
        url += "?" + urlencode(request.query, doseq=True)
    if case.method == "GET":
        response = client.get(url)
    else:
        # The copy keeps uploaded files unread for the next request.
        response = getattr(client, case.method.lower())(url, copy.deepcopy(request.body), format=request.format)
    return response, response.getvalue().decode(errors="replace")


def get_stored_ids():
    """Return the UUID primary keys of all rows of all tables, as strings."""
    primary_keys = [model._base_manager.values_list("pk") for model in apps.get_models() if has_uuid_key(model)]
    return {str(row[0]) for row in primary_keys[0].order_by().union(*[keys.order_by() for keys in primary_keys[1:]])}


def has_uuid_key(model):
    return model._meta.pk.get_internal_type() == "UUIDField"


def find_leaves(value, location=()):
    """Yield the location, as a tuple of keys and indexes, and the value of each scalar inside `value`."""
    if isinstance(value, dict | list):
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            yield from find_leaves(item, (*location, key))
    else:
        yield location, value


def find_ids(request, stored_ids):
    return [(location, value) for location, value in find_leaves(vars(request)) if str(value) in stored_ids]


def replace_request_value(request, location, value):
    part_name, *keys, last_key = location
    part = container = copy.deepcopy(getattr(request, part_name))
    for key in keys:
        container = container[key]
    container[last_key] = value
    return replace(request, **{part_name: part})
