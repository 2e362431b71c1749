import pytest
from django.utils import timezone

from accounts.tests.api import EMAIL, WRONG_CODE, log_in, request_magic_link, verify_code
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.throttling import THROTTLE_WINDOW
from common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def fail_logins(email, count):
    for _ in range(count):
        log_in(email, "wrong")


def log_in_to_admin(client, password):
    return client.post("/admin/login/", {"username": EMAIL, "password": password})


def test_ten_of_40_concurrent_password_guesses_are_checked(transactional_db, user):
    statuses = run_concurrently([lambda: log_in(user.email, "wrong").status_code] * 40)

    assert sorted(statuses) == [400] * 10 + [429] * 30


def test_throttled_response_says_when_to_retry(user):
    fail_logins(user.email, 10)

    response = log_in(user.email)

    assert response.json()["code"] == "throttled"
    assert 0 < int(response["Retry-After"]) <= THROTTLE_WINDOW.total_seconds()


def test_limit_ends_with_its_window(user, time_machine):
    fail_logins(user.email, 11)
    time_machine.move_to(timezone.now() + THROTTLE_WINDOW)

    assert log_in(user.email).status_code == 200


def test_successful_logins_are_not_limited(user):
    assert {log_in(user.email).status_code for _ in range(12)} == {200}


def test_password_guesses_do_not_block_the_magic_link(smtp_inbox):
    fail_logins(EMAIL, 11)

    request_magic_link()

    assert verify_code(smtp_inbox.receive_mail().code).status_code == 200


def test_sixth_mail_to_one_address_is_refused():
    assert [request_magic_link().status_code for _ in range(6)] == [202] * 5 + [429]


def test_code_entry_is_limited_by_address():
    assert [verify_code(WRONG_CODE).status_code for _ in range(31)] == [400] * 30 + [429]


def test_300_learners_sign_in_from_one_ip_address():
    users = UserFactory.create_batch(300)

    assert {log_in(user.email).status_code for user in users} == {200}


def test_client_cannot_choose_its_ip_address(settings):
    settings.SIGN_IN_LIMIT_PER_IP_ADDRESS = 1
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    log_in(headers={"X-Forwarded-For": "192.0.2.1"})

    assert log_in(headers={"X-Forwarded-For": "192.0.2.2, 192.0.2.1"}).status_code == 429
    assert log_in(headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 400


def test_editor_logs_in_to_the_admin(client):
    UserFactory(email=EMAIL, is_staff=True)

    assert log_in_to_admin(client, PASSWORD).url == "/admin/"


def test_admin_login_is_limited_despite_a_blank_password_between_guesses(client):
    UserFactory(email=EMAIL, is_staff=True)
    for password in ["wrong"] * 5 + [""] + ["wrong"] * 5:
        log_in_to_admin(client, password)

    assert "Too many sign-in attempts" in log_in_to_admin(client, PASSWORD).text
