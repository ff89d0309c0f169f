"""The company that the labelled questions are about."""

from datetime import date

from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory

TODAY = date(2027, 1, 10)


def create_sample_records(company):
    for name in ("Παπαδόπουλος Α.Ε.", "Καφέ Ακρόπολη", "Νικολάου Μαρία"):
        ContactFactory(company=company, name=name)
    ContactFactory(company=company, name="Δέλτα Τρόφιμα Ο.Ε.", kind="supplier")
    for name, code in (("Ελαιόλαδο 5L", "A-100"), ("Φέτα ΠΟΠ", "B-220"), ("Καφές φίλτρου", "3050")):
        ProductFactory(company=company, name=name, code=code)
