from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.codes import hash_code
from accounts.models import EmailCode
from accounts.tests.api import (
    EMAIL,
    WRONG_CODE,
    confirm_reset,
    log_in,
    request_magic_link,
    sign_up,
    verify_code,
)
from accounts.tests.factories import UserFactory
from common.tests.clients import create_api_client, create_token_client
from common.tests.concurrency import run_concurrently


@pytest.fixture
def mailed_code(smtp_inbox):
    request_magic_link()
    return smtp_inbox.receive_mail().code


def test_code_creates_a_confirmed_account_without_a_password(mailed_code):
    result = verify_code(mailed_code).json()

    expected = {"email": EMAIL, "emailConfirmed": True, "hasPassword": False}
    assert expected.items() <= result["user"].items()
    assert not result["passwordRemoved"]


def test_code_may_be_typed_in_lower_case_with_a_space(mailed_code):
    assert verify_code(mailed_code.lower().replace("-", " ")).status_code == 200


def test_confusable_letters_count_as_digits():
    assert hash_code("OoIiL-l2345") == hash_code("0011112345")


def test_code_is_not_stored_in_clear(mailed_code):
    assert mailed_code.replace("-", "") not in str(EmailCode.objects.values().get()).replace(
        "-", ""
    )


def test_one_of_20_concurrent_uses_succeeds(mailed_code):
    statuses = run_concurrently([lambda: verify_code(mailed_code).status_code] * 20)

    assert sorted(statuses) == [200] + [400] * 19


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_code_expires_after_15_minutes(mailed_code, time_machine, elapsed_minutes, expected_status):
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    assert verify_code(mailed_code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_ends_after_five_wrong_tries(mailed_code, failure_count, expected_status):
    run_concurrently([lambda: verify_code(WRONG_CODE)] * failure_count)

    assert verify_code(mailed_code).status_code == expected_status


def test_code_is_bound_to_its_address(mailed_code):
    assert verify_code(mailed_code, "other@example.com").json()["code"] == "invalid_code"


def test_sign_in_code_cannot_reset_the_password(mailed_code):
    UserFactory(email=EMAIL)

    assert confirm_reset(mailed_code).json()["code"] == "invalid_code"


def test_code_still_works_after_another_is_requested(mailed_code):
    request_magic_link()

    assert verify_code(mailed_code).status_code == 200


def test_using_a_code_ends_the_other_codes(mailed_code, smtp_inbox):
    request_magic_link()

    verify_code(smtp_inbox.receive_mail().code)

    assert verify_code(mailed_code).status_code == 400


def test_inactive_user_cannot_use_a_code(mailed_code):
    UserFactory(email=EMAIL, is_active=False)

    assert verify_code(mailed_code).status_code == 400


def test_revoked_token_does_not_prevent_verification(mailed_code):
    assert verify_code(mailed_code, client=create_token_client("revoked")).status_code == 200


def test_confirmed_account_keeps_its_password(mailed_code):
    UserFactory(email=EMAIL)

    verify_code(mailed_code)

    assert log_in().status_code == 200


def test_unconfirmed_account_loses_its_password_and_tokens(mailed_code):
    earlier_client = create_api_client(UserFactory(email=EMAIL, email_confirmed=False))

    result = verify_code(mailed_code).json()

    assert result["passwordRemoved"]
    assert log_in().status_code == 400
    assert earlier_client.get("/me").status_code == 401


def test_another_users_token_does_not_protect_an_unconfirmed_password(mailed_code, user_client):
    UserFactory(email=EMAIL, email_confirmed=False)

    assert verify_code(mailed_code, client=user_client).json()["passwordRemoved"]


def test_sign_up_code_used_while_signed_in_only_confirms_the_address(smtp_inbox):
    client = create_token_client(sign_up().json()["token"])

    verify_code(smtp_inbox.receive_mail().code, client=client)

    assert client.get("/me").json()["emailConfirmed"]
    assert log_in().status_code == 200
