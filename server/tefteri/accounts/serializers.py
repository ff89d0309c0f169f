from typing import Any

from rest_framework import serializers

from tefteri.accounts.models import Token, User
from tefteri.accounts.sign_in import CODE_LENGTH


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SignInCodeSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class SignInSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    code = serializers.RegexField(f"^[0-9]{{{CODE_LENGTH}}}$")
    device_name = serializers.CharField(max_length=100, allow_blank=True, default="")


class ProfileSerializer(serializers.ModelSerializer[User]):
    display_name = serializers.CharField(max_length=100, allow_blank=True)

    class Meta:
        model = User
        fields = ["id", "email", "display_name"]
        read_only_fields = ["email"]


class SignInResultSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = ProfileSerializer()


class SessionSerializer(serializers.ModelSerializer[Token]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = Token
        fields = ["id", "device_name", "created_at", "last_used_at", "is_current"]
        read_only_fields = fields

    def get_is_current(self, token: Token) -> bool:
        return bool(token == self.context["request"].auth)
