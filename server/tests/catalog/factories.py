import factory

from tefteri.catalog.models import PriceList, PriceListItem, Product
from tests.companies.factories import CompanyFactory


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    company = factory.SubFactory(CompanyFactory)
    code = factory.Sequence(lambda index: f"P-{index:04}")
    name = "Καφές φίλτρου"
    vat_category = 1
    wholesale_price_cents = 1000
    retail_price_cents = 1240


class PriceListFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PriceList

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Τιμοκατάλογος {index}")


class PriceListItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PriceListItem

    price_list = factory.SubFactory(PriceListFactory)
    company = factory.SelfAttribute("price_list.company")
    product = factory.SubFactory(ProductFactory, company=factory.SelfAttribute("..company"))
    price_cents = 900
