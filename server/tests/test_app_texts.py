"""Checks the app's Greek texts against the error codes and audit actions in the server's source."""

import ast
import re
from collections import Counter

from django.conf import settings

from tefteri.documents.models import DocumentEventKind

TEXT_DIRECTORY = settings.BASE_DIR.parent / "mobile/lib/i18n/el"
SOURCE_TREES = {path: ast.parse(path.read_text()) for path in (settings.BASE_DIR / "tefteri").rglob("*.py")}
FRAMEWORK_CODES = """
    authentication_failed blank empty error invalid invalid_choice max_decimal_places max_digits max_length
    max_string_length max_value max_whole_digits method_not_allowed min_length min_value no_name not_a_list
    not_authenticated not_found null null_characters_not_allowed parse_error permission_denied required
    surrogate_characters_not_allowed throttled unsupported_media_type
"""


def read_error_texts():
    """Return (code, text) for each entry of the app's error tables."""
    source = "".join(path.read_text() for path in (TEXT_DIRECTORY / "errors").glob("*.ts"))
    return re.findall(r"""^  (\w+):\s+["'](.*)["'],$""", source, re.MULTILINE)


def find_strings(node):
    return [item.value for item in ast.walk(node) if isinstance(item, ast.Constant) and isinstance(item.value, str)]


def get_keywords(call):
    return {keyword.arg: keyword.value for keyword in call.keywords}


def find_error_calls():
    """Yield the keywords of each call that constructs an API error with a `code`."""
    for path, tree in SOURCE_TREES.items():
        for call in ast.walk(tree):
            if isinstance(call, ast.Call) and path.parent.name != "provider":
                keywords = get_keywords(call)
                if "code" in keywords and ast.unparse(call.func).endswith(("Error", "__init__")):
                    yield keywords


def find_audit_actions():
    """Return the literals of the form "resource.verb" in the modules that write or name audit actions."""
    actions = {f"document.{kind}" for kind in DocumentEventKind}
    for tree in SOURCE_TREES.values():
        if re.search(r"record_audit_entry|\baction ?=", ast.unparse(tree)):
            actions |= {text for text in find_strings(tree) if re.fullmatch(r"[a-z_]+\.[a-z_]+(ed|ent|one)", text)}
    return actions


def test_every_error_code_has_a_text():
    codes = {code for keywords in find_error_calls() for code in find_strings(keywords["code"])}

    assert {"period_locked", "request_too_large", "invalid_company_tax_id"} <= codes
    assert sorted({*codes, *FRAMEWORK_CODES.split()} - dict(read_error_texts()).keys()) == []


def test_no_error_code_has_two_texts():
    code_counts = Counter(code for code, _ in read_error_texts())

    assert [code for code, count in code_counts.items() if count > 1] == []


def test_every_placeholder_of_an_error_text_is_in_its_params():
    texts = dict(read_error_texts())
    missing_params = []
    for keywords in find_error_calls():
        params = keywords.get("params", ast.Dict(keys=[], values=[]))
        if isinstance(params, ast.Dict) and None not in params.keys:
            for code in find_strings(keywords["code"]):
                placeholders = set(re.findall(r"\{\{(\w+)", texts.get(code, "")))
                missing_params += [(code, name) for name in placeholders - set(find_strings(params))]

    assert missing_params == []


def test_every_audit_action_has_a_text():
    source = (TEXT_DIRECTORY / "audit.ts").read_text()
    groups = re.findall(r"^    (\w+): \{(.*?)\}", source, re.MULTILINE | re.DOTALL)
    translated_actions = {f"{resource}.{verb}" for resource, body in groups for verb in re.findall(r'(\w+): "', body)}

    assert sorted(find_audit_actions() - translated_actions) == []
