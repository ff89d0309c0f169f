"""Sign-in with an emailed code. Nothing here reveals whether an address has an account."""

import math
import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from tefteri.accounts.models import SignInCode, User
from tefteri.core.errors import DomainError, RateLimitError, UnavailableError
from tefteri.core.locks import acquire_advisory_lock
from tefteri.core.mail import send_template_email

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
LOCKOUT_DURATION = timedelta(minutes=15)
RATE_LIMIT_WINDOW = timedelta(hours=1)


def send_sign_in_code(*, email: str, ip_address: str) -> None:
    """Email a new code, which replaces any earlier one. It is sent from the request so that it never enters Redis."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    sign_in_code = store_code(email=email, code=code, ip_address=ip_address)
    try:
        send_template_email(
            recipient=email,
            template_name="accounts/sign_in_code.txt",
            context={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
        )
    except UnavailableError:
        # A mail outage must not use up the address's hourly limit. A row that counted a guess stays.
        SignInCode.objects.filter(id=sign_in_code.id, last_failed_at=sign_in_code.last_failed_at).delete()
        raise


def verify_sign_in_code(*, email: str, code: str) -> User:
    """Use up the code and return the address's user, which the first sign-in creates."""
    with transaction.atomic():
        sign_in_code = lock_latest_code(email)
        if sign_in_code is None or sign_in_code.used_at or sign_in_code.expires_at <= timezone.now():
            raise DomainError(code="sign_in_code_expired", message="email has no current code.", field="code")
        if constant_time_compare(sign_in_code.code_hash, hash_code(email=email, code=code)):
            sign_in_code.used_at = timezone.now()
            sign_in_code.failed_attempt_count = 0
            sign_in_code.save()
            return User.objects.get_or_create(email=email)[0]
        sign_in_code.failed_attempt_count += 1
        sign_in_code.last_failed_at = timezone.now()
        sign_in_code.save()

    # These errors are raised after the commit, so that the failed attempt stays counted.
    check_lockout(sign_in_code)
    raise DomainError(
        code="sign_in_code_incorrect",
        message="code does not match the latest code sent to email.",
        field="code",
        params={"remaining_attempts": MAX_FAILED_ATTEMPTS - sign_in_code.failed_attempt_count},
    )


@transaction.atomic
def store_code(*, email: str, code: str, ip_address: str) -> SignInCode:
    previous_code = lock_latest_code(email)
    ip_address_hash = salted_hmac("sign-in-ip-address", ip_address, algorithm="sha256").hexdigest()
    check_request_rate(email=email, ip_address_hash=ip_address_hash)
    sign_in_code = SignInCode(
        email=email,
        code_hash=hash_code(email=email, code=code),
        ip_address_hash=ip_address_hash,
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    # Recent failures carry over, so that requesting a new code gives no further guesses.
    if previous_code and get_remaining_lockout(previous_code) > timedelta(0):
        sign_in_code.failed_attempt_count = previous_code.failed_attempt_count
        sign_in_code.last_failed_at = previous_code.last_failed_at
    sign_in_code.save()
    return sign_in_code


def hash_code(*, email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def lock_latest_code(email: str) -> SignInCode | None:
    """Serialize the sign-in calls for `email`, and refuse them during a lock-out."""
    acquire_advisory_lock(f"sign-in:{email}")
    sign_in_code = SignInCode.objects.filter(email=email).order_by("created_at").last()
    if sign_in_code is not None:
        check_lockout(sign_in_code)
    return sign_in_code


def get_remaining_lockout(sign_in_code: SignInCode) -> timedelta:
    if sign_in_code.last_failed_at is None:
        return timedelta(0)
    return sign_in_code.last_failed_at + LOCKOUT_DURATION - timezone.now()


def check_lockout(sign_in_code: SignInCode) -> None:
    remaining_lockout = get_remaining_lockout(sign_in_code)
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS and remaining_lockout > timedelta(0):
        raise RateLimitError(
            code="sign_in_locked",
            message=f"email is locked after {MAX_FAILED_ATTEMPTS} incorrect codes.",
            params={"minutes": math.ceil(remaining_lockout / timedelta(minutes=1))},
        )


def check_request_rate(*, email: str, ip_address_hash: str) -> None:
    recent_codes = SignInCode.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    if (
        recent_codes.filter(email=email).count() >= settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR
        or recent_codes.filter(ip_address_hash=ip_address_hash).count() >= settings.SIGN_IN_CODES_PER_IP_PER_HOUR
    ):
        raise RateLimitError(
            code="too_many_sign_in_codes", message="The hourly limit of codes for this email or IP address is reached."
        )


def delete_old_codes() -> None:
    SignInCode.objects.filter(created_at__lt=timezone.now() - RATE_LIMIT_WINDOW).delete()
