from celery import shared_task

from tefteri.accounts.sign_in import delete_old_codes
from tefteri.accounts.tokens import delete_expired_tokens


@shared_task
def delete_expired_sign_in_records() -> None:
    delete_old_codes()
    delete_expired_tokens()
