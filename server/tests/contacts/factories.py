import factory

from tefteri.contacts.models import Contact
from tests.companies.factories import CompanyFactory


class ContactFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Contact

    company = factory.SubFactory(CompanyFactory)
    name = "Παπαδόπουλος Α.Ε."
    tax_id = "700000011"
    tax_office = "Α΄ Αθηνών"
    street = "Ερμού"
    street_number = "12"
    postal_code = "10563"
    city = "Αθήνα"
