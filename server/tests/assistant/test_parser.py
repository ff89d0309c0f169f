import json
from datetime import date
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tefteri.assistant.models import AssistantQuery
from tefteri.assistant.parsing.parser import build_arguments, parse_question
from tefteri.assistant.parsing.period_expressions import PATTERNS
from tefteri.assistant.parsing.vocabulary import load_rule_set, read_data_file, split_entries
from tefteri.catalog.models import Product
from tefteri.contacts.models import Contact
from tefteri.reports.periods import Period
from tests.assistant.sample_data import TODAY
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory


def read_cases(file_name):
    return [json.loads(line) for line in Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()]


# Both sets are model-written and model-labelled. The parser was tuned on the first, and never on the second.
TUNING_CASES = read_cases("tuning_questions.jsonl")
HELD_OUT_CASES = read_cases("held_out_questions.jsonl")
CONCEPT_ENTRIES = read_data_file("vocabulary.toml")["concepts"]


@pytest.fixture
def similar_contact(company):
    return ContactFactory(company=company, name="Παπαδοπούλου Ελένη")


def get_choice_names(question):
    return sorted(record.name for record in question.choices)


def get_named_arguments(question):
    return {name: value for name, value in build_arguments(question).items() if value}


def find_misread_questions(parse_text, cases):
    """Return the parsed form of each question whose query or arguments differ from its label, by its text."""
    misread_questions = {}
    for case in cases:
        question = parse_text(case["question"])
        expected_arguments = {name: value for name, value in case["arguments"].items() if value}
        if (question.query, get_named_arguments(question)) != (case["query"], expected_arguments):
            misread_questions[case["question"]] = question
    return misread_questions


def test_every_tuning_question_gives_its_query_and_arguments(parse_text):
    assert find_misread_questions(parse_text, TUNING_CASES) == {}


def test_at_least_95_percent_of_held_out_questions_are_read_correctly(parse_text):
    assert len(find_misread_questions(parse_text, HELD_OUT_CASES)) <= 0.05 * len(HELD_OUT_CASES)


def test_no_held_out_question_is_answered_as_different_question(parse_text):
    misread_questions = find_misread_questions(parse_text, HELD_OUT_CASES).values()

    assert all(item.query == "unsupported" or item.choices or item.is_record_missing for item in misread_questions)


def test_name_of_several_records_gives_choices_and_no_argument(parse_text, similar_contact):
    question = parse_text("υπόλοιπο Παπαδόπουλου")

    assert (get_choice_names(question), question.contact) == (["Παπαδοπούλου Ελένη", "Παπαδόπουλος Α.Ε."], None)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [("υπόλοιπο Ελένης Παπαδοπούλου", "Παπαδοπούλου Ελένη"), ("υπόλοιπο Παπαδόπουλος ΑΕ", "Παπαδόπουλος Α.Ε.")],
)
def test_further_word_of_name_settles_choice(parse_text, similar_contact, text, expected_name):
    assert parse_text(text).contact.name == expected_name


def test_word_of_contact_and_product_gives_both_as_choices(parse_text):
    assert get_choice_names(parse_text("υπόλοιπο καφέ")) == ["Καφέ Ακρόπολη", "Καφές φίλτρου"]


def test_selected_record_decides_query(parse_text):
    question = parse_text("υπόλοιπο καφέ", selected_ids=[str(Product.objects.get(code="3050").id)])

    assert (question.query, question.product.name) == ("stock_level", "Καφές φίλτρου")


def test_second_ambiguous_name_is_asked_after_first(parse_text, company, similar_contact):
    ProductFactory(company=company, name="Φέτα βαρελίσια")
    selected_ids = [str(Contact.objects.get(name="Παπαδόπουλος Α.Ε.").id)]

    question = parse_text("πόση φέτα πούλησα στον Παπαδόπουλο", selected_ids=selected_ids)

    assert get_choice_names(question) == ["Φέτα ΠΟΠ", "Φέτα βαρελίσια"]


@pytest.mark.parametrize(
    "text", ["υπόλοιπο Μαρίας Γεωργίου", "απόθεμα ελαιόλαδο 1L", "απόθεμα A-101", "απόθεμα φέτας Δωδώνης"]
)
def test_partly_matching_name_is_not_taken_for_record(parse_text, text):
    question = parse_text(text)

    assert (question.is_record_missing, question.contact, question.product) == (True, None, None)


def test_weekday_inside_name_is_not_period(parse_text, company):
    ContactFactory(company=company, name="Αντωνίου Κυριακή")

    question = parse_text("πωλήσεις στην Κυριακή Αντωνίου")

    assert get_named_arguments(question) == {"contact_name": "Αντωνίου Κυριακή"}


def test_name_is_not_corrected_into_vocabulary_word(parse_text, company):
    ContactFactory(company=company, name="Μάριος Ιωάννου")

    question = parse_text("πωλήσεις Μαρίου")

    assert question.period is None


def test_number_of_period_is_not_product_code(parse_text, company):
    ProductFactory(company=company, name="Νερό", code="15")

    question = parse_text("πωλήσεις Νικολάου 15 Δεκεμβρίου")

    assert (question.product, question.period) == (None, Period(date(2026, 12, 15), date(2026, 12, 15)))


@pytest.mark.parametrize(
    ("first_text", "follow_up_text", "equivalent_text"),
    [
        ("πωλήσεις αυτόν τον μήνα", "και τον προηγούμενο;", "πωλήσεις Δεκεμβρίου"),
        ("ΦΠΑ γ τριμήνου", "και το προηγούμενο;", "ΦΠΑ β τριμήνου"),
        ("πωλήσεις 11/12 έως 20/12", "και πριν;", "πωλήσεις 1/12 έως 10/12"),
        ("πωλήσεις σήμερα", "χθες;", "πωλήσεις χθες"),
        ("πωλήσεις Δεκεμβρίου", "και ο ΦΠΑ;", "ΦΠΑ Δεκεμβρίου"),
        ("πωλήσεις Δεκεμβρίου", "και στον Παπαδόπουλο;", "πωλήσεις Δεκεμβρίου στον Παπαδόπουλο"),
        ("πωλήσεις φέτας φέτος", "και πέρσι;", "πωλήσεις φέτας πέρσι"),
        ("υπόλοιπο Παπαδόπουλου", "και η Δέλτα;", "υπόλοιπο Δέλτα"),
        ("απόθεμα φέτας", "what about 3050?", "απόθεμα 3050"),
        ("απόθεμα είδους", "φέτα", "απόθεμα φέτας"),
        ("πωλήσεις φέτας χθες", "πωλήσεις σήμερα", "πωλήσεις σήμερα"),
        ("υπόλοιπο Παπαδόπουλου", "και πέρσι;", "κάτι άσχετο"),
    ],
)
def test_follow_up_inherits_what_it_leaves_out(parse_text, first_text, follow_up_text, equivalent_text):
    question = parse_text(follow_up_text, previous=parse_text(first_text))

    expected = parse_text(equivalent_text)
    assert (question.query, build_arguments(question)) == (expected.query, build_arguments(expected))


def test_follow_up_without_previous_question_is_unsupported(parse_text):
    assert parse_text("και τον προηγούμενο;").query == "unsupported"


def test_question_without_names_loads_no_records():
    question = parse_question("Τι πούλησα χθες;", load_index=lambda: pytest.fail("The index was loaded."), today=TODAY)

    assert question.query == "sales_for_period"


def test_rules_and_patterns_name_only_defined_concepts():
    derived_concepts = {"contact", "supplier", "product", "period", "today", "limit", "date", "year_number"}
    defined_concepts = {label.partition(":")[0] for label in CONCEPT_ENTRIES} | derived_concepts
    pattern_concepts = {concept for pattern, _ in PATTERNS for concept in pattern.replace("|", " ").split()}

    assert pattern_concepts.union(*(rule.permitted_concepts for rule in load_rule_set().rules)) <= defined_concepts


WORDS = [split_entries(text)[0].replace("*", "α") for text in CONCEPT_ENTRIES.values()]
FRAGMENTS = st.sampled_from(
    [*WORDS, "φέτα", "Παπαδόπουλος", "29/2", "31/12/9999", "0", "2026", "9" * 30, "-", "²", "٣"]
)


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(FRAGMENTS | st.text(max_size=5), max_size=8), st.dates(date(2026, 1, 1), date(2029, 1, 1)))
def test_any_text_gives_query_and_no_future_period(parse_text, fragments, today):
    question = parse_text(" ".join(["πωλήσεις", *fragments]), today=today)

    assert question.query in AssistantQuery.values
    assert question.period is None or question.period.date_from <= question.period.date_to <= today
