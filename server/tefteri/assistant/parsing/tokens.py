"""Splits a question into tokens and labels each with its concept."""

import re
from dataclasses import dataclass, replace

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tefteri.assistant.parsing.phonetics import build_phonetic_keys, fold_text, get_typo_allowance
from tefteri.assistant.parsing.vocabulary import Meaning, load_vocabulary

UNKNOWN = "unknown"
STOP_WORD = "stop_word"
ACRONYM_DOT_PATTERN = re.compile(r"(?<=\b[^\W\d_])\.(?=[^\W\d_]\b)")
# Greeklish writes theta as 8 and xi as 3, so those digits can be part of a word.
WORD_PATTERN = r"(?:8(?=[aei])|3(?=[eo][a-z]{2}))?[^\W\d_]+(?:[83][a-z]+)*"
DATE_PATTERN = r"\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{4}|\d\d?[/.]\d{4}|\d\d?[/.]\d\d?(?:[/.](?:\d{4}|\d\d))?"
TOKEN_PATTERN = re.compile(
    rf"(?P<date>(?:{DATE_PATTERN})(?!\d))|(?P<word>{WORD_PATTERN}|[-%])|(?P<number>\d+)",
)
ENGLISH_ORDINAL_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b(?! quarter)")
MIN_STOP_WORD_TYPO_LENGTH = 7
MIN_SUBSTITUTION_TYPO_LENGTH = 6


@dataclass(frozen=True)
class Token:
    text: str
    key: str
    concept: str
    value: int = 0

    @property
    def forms(self) -> tuple[str, str]:
        return self.text.upper(), self.key


def normalize_text(text: str) -> str:
    """Fold case and accents, and join dotted acronyms: "Φ.Π.Α." becomes "φπα."."""
    return ACRONYM_DOT_PATTERN.sub("", fold_text(text))


def split_tokens(question: str) -> list[Token]:
    text = ENGLISH_ORDINAL_PATTERN.sub("", normalize_text(question).replace("–", "-"))
    matches = list(TOKEN_PATTERN.finditer(text))
    keys = build_phonetic_keys([match.group() for match in matches])
    meanings_by_form = load_vocabulary().meanings_by_form
    tokens = []
    for match, key in zip(matches, keys, strict=True):
        if match.lastgroup == "word":
            meaning = meanings_by_form.get(match.group().upper()) or meanings_by_form.get(key) or Meaning(UNKNOWN)
        elif match.lastgroup == "number":
            meaning = Meaning("number", int(match.group()))
        else:
            meaning = Meaning("date")
        tokens.append(Token(match.group(), key, meaning.concept, meaning.value))
    return tokens


def merge_phrases(tokens: list[Token]) -> list[Token]:
    """Replace each run of tokens that forms a vocabulary phrase with one token."""
    phrases_by_first_form = load_vocabulary().phrases_by_first_form
    merged_tokens = []
    index = 0
    while index < len(tokens):
        merged_token, token_count = tokens[index], 1
        for phrase in (phrase for form in tokens[index].forms for phrase in phrases_by_first_form.get(form, [])):
            run = tokens[index : index + len(phrase.word_forms)]
            if token_count < len(run) == len(phrase.word_forms) and all(
                forms.intersection(token.forms) for forms, token in zip(phrase.word_forms, run, strict=True)
            ):
                text = " ".join(token.text for token in run)
                merged_token, token_count = Token(text, text, phrase.meaning.concept, phrase.meaning.value), len(run)
        merged_tokens.append(merged_token)
        index += token_count
    return merged_tokens


def is_plausible_typo(typed_form: str, known_form: str, meaning: Meaning) -> bool:
    """Short words that differ by one letter are usually different words, and a false stop word drops a condition."""
    if meaning.concept == STOP_WORD:
        return len(typed_form) >= MIN_STOP_WORD_TYPO_LENGTH
    if OSA.distance(typed_form, known_form) > 1:
        return typed_form[:3] == known_form[:3]
    is_substitution = len(typed_form) == len(known_form) and sorted(typed_form) != sorted(known_form)
    return len(typed_form) >= MIN_SUBSTITUTION_TYPO_LENGTH or not is_substitution


def correct_typo(token: Token) -> Token:
    """Return `token` as the closest vocabulary word, or unchanged when most of the closest words share no meaning."""
    vocabulary = load_vocabulary()
    candidates = [
        (distance, known_form)
        for typed_form in token.forms
        for known_form, distance, _ in process.extract(
            typed_form, vocabulary.forms, scorer=OSA.distance, score_cutoff=get_typo_allowance(typed_form), limit=None
        )
        if is_plausible_typo(typed_form, known_form, vocabulary.meanings_by_form[known_form])
    ]
    closest_forms = sorted(form for distance, form in candidates if distance == min(candidates)[0])
    for form in closest_forms:
        meaning = vocabulary.meanings_by_form[form]
        if sum(vocabulary.meanings_by_form[other] == meaning for other in closest_forms) * 2 > len(closest_forms):
            return replace(token, key=form, concept=meaning.concept, value=meaning.value)
    return token
