from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from tefteri.accounts.tokens import create_token


def create_user_client(user):
    """Return a client with a new token of `user` and no company header."""
    return APIClient(headers={"Authorization": f"Bearer {create_token(user=user)}"})


def create_member_client(membership):
    token = create_token(user=membership.user)
    return APIClient(headers={"Authorization": f"Bearer {token}", "X-Company-Id": str(membership.company_id)})


def get_errors(response):
    """Return an error reply as a list of (code, attr)."""
    return [(error["code"], error["attr"]) for error in response.json()["errors"]]


def run_concurrently(functions):
    """Start each function at the same moment on its own thread and connection, and return the results in order.

    The calling test needs `django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
