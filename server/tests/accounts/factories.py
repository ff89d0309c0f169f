import factory

from tefteri.accounts.models import Token, User
from tefteri.accounts.tokens import create_token, hash_token_key


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.test")
    display_name = factory.Sequence(lambda index: f"Χρήστης {index}")


def create_session(user, device_name=""):
    return Token.objects.get(key_hash=hash_token_key(create_token(user=user, device_name=device_name)))
