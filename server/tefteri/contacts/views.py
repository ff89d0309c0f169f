from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from tefteri.companies.api import CompanyViewSet
from tefteri.companies.audit import record_audit_entry
from tefteri.companies.records import create_idempotently
from tefteri.companies.roles import OFFICE_ROLES, READER_ROLES
from tefteri.contacts.models import Contact
from tefteri.contacts.selectors import search_contacts
from tefteri.contacts.serializers import (
    CONTACT_ROW_FIELDS,
    ContactCreateSerializer,
    ContactQuerySerializer,
    ContactSerializer,
    ContactUpdateSerializer,
    serialize_contact_row,
)
from tefteri.contacts.services import create_contact, delete_contact, update_contact
from tefteri.core.serializers import get_shared_serializer
from tefteri.ledger.services import set_contact_balances


class ContactViewSet(CompanyViewSet):
    queryset = Contact.objects.all()
    serializer_class = ContactSerializer
    allowed_roles = {
        "list": READER_ROLES,
        "retrieve": READER_ROLES,
        "create": OFFICE_ROLES,
        "partial_update": OFFICE_ROLES,
        "destroy": OFFICE_ROLES,
    }

    @extend_schema(parameters=[ContactQuerySerializer])
    def list(self, request: Request) -> Response:
        query = get_shared_serializer(ContactQuerySerializer).run_validation(request.query_params)
        contacts = search_contacts(company=self.company, **query)
        rows = self.paginate_queryset(contacts.values(*CONTACT_ROW_FIELDS, "search_rank")) or []
        return self.get_paginated_response([serialize_contact_row(row) for row in rows])

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(get_shared_serializer(ContactSerializer).to_representation(self.get_object()))

    @extend_schema(request=ContactCreateSerializer, responses={201: ContactSerializer})
    def create(self, request: Request) -> Response:
        fields = self.validate_body(ContactCreateSerializer)
        record_id = fields.pop("id", None)
        balance_cents = fields.pop("balance_cents", None)

        def create_with_balance(contact_id: UUID) -> Contact:
            contact = create_contact(company=self.company, contact_id=contact_id, fields=fields)
            self.set_balance(contact, balance_cents)
            return contact

        contact = create_idempotently(Contact, company=self.company, record_id=record_id, create=create_with_balance)
        return Response(ContactSerializer(contact).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=ContactUpdateSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: UUID) -> Response:
        contact = self.get_object()
        fields = self.validate_body(ContactUpdateSerializer, partial=True)
        balance_cents = fields.pop("balance_cents", None)
        update_contact(contact=contact, fields=fields)
        self.set_balance(contact, balance_cents)
        return Response(ContactSerializer(contact).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_contact(contact=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    def set_balance(self, contact: Contact, balance_cents: int | None) -> None:
        if balance_cents is None or balance_cents == contact.balance_cents:
            return
        set_contact_balances(company=self.company, balances={contact.id: balance_cents})
        record_audit_entry(
            company=self.company,
            user=self.user,
            action="contact.balance_corrected",
            resource_id=contact.id,
            label=contact.name,
            details={"previous_balance_cents": contact.balance_cents, "balance_cents": balance_cents},
        )
        contact.balance_cents = balance_cents
