"""The shapes of the JSON copies that keep an issued document independent of later edits to other records."""

from typing import TypedDict


class AddressSnapshot(TypedDict):
    street: str
    number: str
    postal_code: str
    city: str


class PartySnapshot(TypedDict):
    name: str
    tax_id: str
    country: str
    branch_number: int
    registry_number: str
    tax_office: str
    activity: str
    phone: str
    email: str
    address: AddressSnapshot


class ProviderSnapshot(TypedDict):
    name: str
    website: str
    license: str
