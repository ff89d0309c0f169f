"""The company that the labelled questions are about."""

from datetime import date

from tefteri.assistant.parsing.parser import parse_question
from tefteri.assistant.parsing.records import Record, RecordIndex

TODAY = date(2027, 1, 10)
RECORDS = [
    Record("1", "contact", "Παπαδόπουλος Α.Ε."),
    Record("2", "contact", "Καφέ Ακρόπολη"),
    Record("3", "contact", "Νικολάου Μαρία"),
    Record("4", "supplier", "Δέλτα Τρόφιμα Ο.Ε."),
    Record("5", "product", "Ελαιόλαδο 5L", "A-100"),
    Record("6", "product", "Φέτα ΠΟΠ", "B-220"),
    Record("7", "product", "Καφές φίλτρου", "3050"),
]


def parse_text(text, *, extra_records=(), **options):
    index = RecordIndex([*RECORDS, *extra_records])
    return parse_question(text, load_index=lambda: index, **{"today": TODAY, **options})
