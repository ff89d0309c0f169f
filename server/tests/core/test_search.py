import pytest
from django.db.models import Value
from hypothesis import given, settings
from hypothesis import strategies as st

from tefteri.catalog.models import Product
from tefteri.companies.models import Company
from tefteri.contacts.models import Contact
from tefteri.core.search import NormalizeSearchText, filter_by_search_text, normalize_search_text
from tests.catalog.factories import ProductFactory
from tests.contacts.factories import ContactFactory


@pytest.mark.parametrize(
    "text", ["παπαδοπουλοσ", "ΠΑΠΑΔΟΠΟΥΛΟΣ", "Παπαδόπουλος", "αε παπαδ", "  παπαδ\x00 ", "7000000", ""]
)
def test_search_finds_a_contact(company, text):
    contact = ContactFactory(company=company, name="Παπαδόπουλος Α.Ε.", tax_id="700000011")

    assert list(filter_by_search_text(Contact.objects.all(), text)) == [contact]


@pytest.mark.parametrize("text", ["παπαδοπουλου", "παπαδ ΙΚΕ", "%", "_", "\\"])
def test_search_omits_a_contact(company, text):
    ContactFactory(company=company, name="Παπαδόπουλος Α.Ε.")

    assert not filter_by_search_text(Contact.objects.all(), text).exists()


@pytest.mark.parametrize("text", ["6900000002", "690 000 0002"])
def test_search_finds_a_phone_number_with_or_without_its_spaces(company, text):
    contact = ContactFactory(company=company, phone="690 0000 002")

    assert list(filter_by_search_text(Contact.objects.all(), text)) == [contact]


@pytest.mark.parametrize(("code", "text"), [("AB-100", "αβ-100"), ("ΑΒ-100", "ab-100"), ("AB-100", "ab100")])
def test_search_finds_a_code_typed_in_the_other_alphabet(company, code, text):
    product = ProductFactory(company=company, code=code)

    assert list(filter_by_search_text(Product.objects.all(), text)) == [product]


def test_python_and_sql_normalization_agree(company):
    alphabet = "αάΑΆβεέηήιίϊΐΙΪοόσςΣυύϋΰωώΏabezABEZéüßçİı09 .-/'’,&%_\\\u0301"

    @settings(max_examples=60, derandomize=True, deadline=None)
    @given(st.text(alphabet, max_size=30))
    def check_text(text):
        normalized_text = Company.objects.values_list(NormalizeSearchText(Value(text)), flat=True).get()
        assert normalized_text == normalize_search_text(text)

    check_text()
