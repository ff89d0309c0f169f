from typing import Any

from rest_framework import serializers

from tefteri.accounts.serializers import LowercaseEmailField
from tefteri.companies.models import Invitation, Membership, Role


class MemberSerializer(serializers.Serializer[Membership]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    email = serializers.EmailField(source="user.email")
    display_name = serializers.CharField(source="user.display_name")
    role = serializers.ChoiceField(Role.choices)
    is_owner = serializers.BooleanField()


class MemberRoleSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices)


class InvitationSerializer(serializers.Serializer[Invitation]):
    id = serializers.UUIDField(read_only=True)
    email = LowercaseEmailField()
    role = serializers.ChoiceField(Role.choices)
    expires_at = serializers.DateTimeField(read_only=True)


class ReceivedInvitationSerializer(serializers.Serializer[Invitation]):
    id = serializers.UUIDField()
    company_name = serializers.CharField(source="company.name")
    company_tax_id = serializers.CharField(source="company.tax_id")
    inviter_email = serializers.CharField(source="invited_by.email")
    role = serializers.ChoiceField(Role.choices)
