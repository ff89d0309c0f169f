from typing import Any

from rest_framework import serializers

from tefteri.privacy.models import CompanyExport


class CompanyExportSerializer(serializers.ModelSerializer[CompanyExport]):
    class Meta:
        model = CompanyExport
        fields = ["id", "created_at", "status", "progress_percent", "size_bytes"]
        read_only_fields = fields


class OwnedCompanySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    tax_id = serializers.CharField()
    other_member_count = serializers.IntegerField()
    issued_document_count = serializers.IntegerField()
    untransmitted_document_count = serializers.IntegerField()


class DeletionPreviewSerializer(serializers.Serializer[Any]):
    companies = OwnedCompanySerializer(many=True)


class AccountDeletionSerializer(serializers.Serializer[Any]):
    confirmation = serializers.CharField(max_length=254, help_text="The account's email address.")
