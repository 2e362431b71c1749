import pytest

from accounts.models import DeviceToken
from accounts.tests.api import EMAIL, NEW_PASSWORD, confirm_reset, log_in, request_reset, sign_up
from accounts.tests.factories import UserFactory
from common.tests.clients import create_api_client, create_token_client

pytestmark = pytest.mark.django_db


def test_sign_up_returns_a_token_for_the_new_profile():
    profile = {"level": "intern", "displayName": "Camille", "language": "fr"}

    token = sign_up(**profile).json()["token"]

    expected = {**profile, "email": EMAIL, "emailConfirmed": False, "hasPassword": True}
    assert expected.items() <= create_token_client(token).get("/me").json().items()


def test_sign_up_refuses_a_taken_address_in_any_letter_case():
    UserFactory(email=EMAIL)

    assert sign_up(EMAIL.upper()).json()["fields"] == {"email": ["email_taken"]}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "camille", "invalid"),
        ("email", "a@example.com\nBcc: b@example.com", "invalid"),
        ("password", "k7!x", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "80417395526", "password_entirely_numeric"),
        ("displayName", "x" * 81, "max_length"),
    ],
)
def test_sign_up_names_the_invalid_field(field, value, expected_code):
    assert sign_up(**{field: value}).json()["fields"] == {field: [expected_code]}


def test_token_is_not_stored_in_clear():
    token = sign_up().json()["token"]

    assert token not in str(DeviceToken.objects.values().get())


def test_login_ignores_letter_case_and_spaces_in_the_address(user):
    assert log_in(f" {user.email.upper()} ").json()["user"]["id"] == str(user.pk)


def test_wrong_password_and_unknown_address_get_the_same_error(user):
    error = log_in(user.email, "wrong").json()

    assert error["code"] == "invalid_credentials"
    assert log_in("unknown@example.com").json() == error


def test_inactive_user_cannot_log_in():
    UserFactory(email=EMAIL, is_active=False)

    assert log_in().json()["code"] == "invalid_credentials"


def test_logout_revokes_only_this_device(user, user_client):
    other_device = create_api_client(user)

    user_client.post("/auth/logout")

    assert user_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_reset_replaces_the_password(smtp_inbox, user):
    request_reset(user.email)

    confirm_reset(smtp_inbox.receive_mail().code, user.email)

    assert log_in(user.email).status_code == 400
    assert log_in(user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_the_other_tokens(smtp_inbox, user, user_client):
    request_reset(user.email)

    token = confirm_reset(smtp_inbox.receive_mail().code, user.email).json()["token"]

    assert user_client.get("/me").status_code == 401
    assert create_token_client(token).get("/me").status_code == 200


def test_reset_confirms_the_address(smtp_inbox):
    UserFactory(email=EMAIL, email_confirmed=False)
    request_reset()

    assert confirm_reset(smtp_inbox.receive_mail().code).json()["user"]["emailConfirmed"]


def test_weak_password_does_not_consume_the_reset_code(smtp_inbox, user):
    request_reset(user.email)
    code = smtp_inbox.receive_mail().code

    assert confirm_reset(code, user.email, "short").status_code == 400
    assert confirm_reset(code, user.email).status_code == 200


def test_reset_of_an_unknown_address_is_accepted_and_sends_nothing(smtp_inbox):
    assert request_reset().status_code == 202
    assert smtp_inbox.mails.empty()
