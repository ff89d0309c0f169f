import json
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand

from tefteri.assistant.parsing.phonetics import GREEK_TO_LATIN, PHONETIC_REPLACEMENTS
from tefteri.assistant.parsing.vocabulary import load_rule_set, read_data_file, split_entries

HEADER = "// Generated from server/tefteri/assistant/parsing by `npm run generate`. Do not edit.\n"


class Command(BaseCommand):
    help = "Write the assistant's vocabulary and rules to mobile/lib/assistant/vocabulary.generated.ts."

    def handle(self, *args: Any, **options: Any) -> None:
        output_path = settings.BASE_DIR.parent / "mobile/lib/assistant/vocabulary.generated.ts"
        output_path.parent.mkdir(exist_ok=True)
        output_path.write_text(render_vocabulary(), encoding="utf-8")


def render_vocabulary() -> str:
    vocabulary, rule_set = read_data_file("vocabulary.toml"), load_rule_set()
    values = {
        "GREEK_TO_LATIN: Record<string, string>": {chr(greek): chr(latin) for greek, latin in GREEK_TO_LATIN.items()},
        "PHONETIC_REPLACEMENTS: [pattern: string, replacement: string][]": [
            (pattern, replacement.replace("\\", "$")) for pattern, replacement in PHONETIC_REPLACEMENTS
        ],
        "ENDINGS: string[]": split_entries(vocabulary["endings"]),
        "CONCEPTS: Record<string, string[]>": {
            label: split_entries(text) for label, text in vocabulary["concepts"].items()
        },
        "RULES: { query: string; requiredGroups: string[][]; permittedConcepts: string[] }[]": [
            {
                "query": rule.query,
                "requiredGroups": [sorted(group) for group in rule.required_groups],
                "permittedConcepts": sorted(rule.permitted_concepts),
            }
            for rule in rule_set.rules
        ],
    }
    statements = [f"export const {name} = {json.dumps(value, ensure_ascii=False)};\n" for name, value in values.items()]
    return "\n".join([HEADER, *statements])
