from django.db import models
from django.db.models.functions import Replace

from tefteri.companies.models import Company, CompanyModel
from tefteri.core.models import AddressFields, CentsField
from tefteri.core.search import build_search_field, build_search_index

MAX_BRANCH_NUMBER = 9999
MAX_PAYMENT_TERMS_DAYS = 730


class ContactKind(models.TextChoices):
    CUSTOMER = "customer"
    SUPPLIER = "supplier"
    BOTH = "both"


class Contact(CompanyModel, AddressFields):
    company = models.ForeignKey(Company, on_delete=models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=8, choices=ContactKind.choices, default=ContactKind.CUSTOMER)
    name = models.CharField(max_length=200, db_collation="el-x-icu")
    # Stored without the country prefix. It is not unique: the branches of a business share one tax ID.
    tax_id = models.CharField(max_length=30, blank=True, default="")
    tax_office = models.CharField(max_length=100, blank=True, default="")
    activity = models.CharField(max_length=200, blank=True, default="")
    country = models.CharField(max_length=2, default="GR")
    branch_number = models.PositiveSmallIntegerField(default=0)
    email = models.EmailField(blank=True, default="")
    phone = models.CharField(max_length=40, blank=True, default="")
    payment_terms_days = models.PositiveSmallIntegerField(default=0)
    price_list = models.ForeignKey(
        "catalog.PriceList", null=True, blank=True, on_delete=models.SET_NULL, related_name="contacts"
    )
    notes = models.CharField(max_length=1000, blank=True, default="")
    # The sum of the contact's ledger entries, written only by `ledger`. Positive when the contact owes the company.
    balance_cents = CentsField(default=0)
    is_archived = models.BooleanField(default=False)
    search_text = build_search_field("name", "tax_id", Replace("phone", models.Value(" ")), "email")

    class Meta:
        indexes = [
            models.Index(name="contact_name_index", fields=["company", "is_archived", "name", "id"]),
            models.Index(
                name="contact_supplier_index",
                fields=["company", "name", "id"],
                condition=models.Q(kind__in=[ContactKind.SUPPLIER, ContactKind.BOTH]),
            ),
            models.Index(name="contact_tax_id_index", fields=["company", "tax_id"]),
            build_search_index("contact_search_index"),
        ]
        constraints = [
            models.CheckConstraint(name="contact_kind_valid", condition=models.Q(kind__in=ContactKind.values)),
            models.CheckConstraint(name="contact_name_not_blank", condition=~models.Q(name="")),
        ]
