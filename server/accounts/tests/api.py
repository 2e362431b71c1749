"""Calls to the sign-in routes, as an anonymous client."""

from rest_framework.test import APIClient

from accounts.tests.factories import PASSWORD

EMAIL = "camille@example.com"
NEW_PASSWORD = "another-long-password"
WRONG_CODE = "00000-00000"


def sign_up(email=EMAIL, password=PASSWORD, **fields):
    return APIClient().post("/auth/signup", {"email": email, "password": password, **fields})


def log_in(email=EMAIL, password=PASSWORD, **request_options):
    body = {"email": email, "password": password}
    return APIClient().post("/auth/login", body, **request_options)


def request_magic_link(email=EMAIL, **fields):
    return APIClient().post("/auth/magic-link", {"email": email, **fields})


def verify_code(code, email=EMAIL, client=None):
    return (client or APIClient()).post("/auth/verify", {"email": email, "code": code})


def request_reset(email=EMAIL):
    return APIClient().post("/auth/reset", {"email": email})


def confirm_reset(code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return APIClient().post("/auth/reset/confirm", body)
