from datetime import timedelta
from html import escape
from urllib.parse import parse_qs, urlsplit

import pytest
from django.utils import timezone

from accounts.models import EmailCode, ThrottleCounter
from accounts.tasks import (
    MAIL_RETRY_DELAY,
    delete_expired_rows,
    send_code_mail,
    send_pending_code_mails,
)
from accounts.tests.api import EMAIL, request_magic_link, request_reset, verify_code
from accounts.tests.factories import UserFactory


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Sign in to Ausculta"), ("fr", "Connectez-vous à Ausculta")],
)
def test_mail_is_in_the_requested_language(smtp_inbox, language, expected_subject):
    request_magic_link(language=language)

    assert smtp_inbox.receive_mail().subject == expected_subject


def test_mail_defaults_to_the_accounts_language(smtp_inbox):
    UserFactory(email=EMAIL, language="fr")

    request_reset()

    assert smtp_inbox.receive_mail().subject == "Réinitialisez votre mot de passe Ausculta"


def test_html_part_holds_the_same_code_and_link(smtp_inbox):
    request_magic_link()

    mail = smtp_inbox.receive_mail()
    assert mail.code in mail.html
    assert escape(mail.link) in mail.html


def test_link_carries_the_address_and_code_in_its_fragment(smtp_inbox):
    request_magic_link("camille+ward@example.com")

    mail = smtp_inbox.receive_mail()
    expected = {"email": ["camille+ward@example.com"], "code": [mail.code.replace("-", "")]}
    assert parse_qs(urlsplit(mail.link).fragment) == expected


def test_code_works_once_after_a_scanner_follows_the_link(smtp_inbox, client):
    request_magic_link()
    mail = smtp_inbox.receive_mail()

    scanner_statuses = [client.head(mail.link).status_code, client.get(mail.link).status_code]

    assert scanner_statuses == [200, 200]
    assert [verify_code(mail.code).status_code for _ in range(2)] == [200, 400]


def test_refused_mail_is_sent_by_the_retry_task(smtp_inbox, time_machine):
    smtp_inbox.is_refusing = True
    request_magic_link()
    smtp_inbox.is_refusing = False
    time_machine.move_to(timezone.now() + MAIL_RETRY_DELAY)

    send_pending_code_mails()

    assert verify_code(smtp_inbox.receive_mail().code).status_code == 200


def test_refused_mail_is_logged_without_its_recipient(smtp_inbox, caplog):
    smtp_inbox.is_refusing = True

    request_magic_link()

    assert "SMTPDataError" in caplog.text
    assert EMAIL not in caplog.text


def test_repeated_task_sends_no_second_mail(smtp_inbox):
    request_magic_link()

    send_code_mail(EmailCode.objects.get().pk)

    assert smtp_inbox.mails.qsize() == 1


def test_cleanup_deletes_only_expired_codes(db, time_machine):
    request_magic_link("expired@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=15))
    request_magic_link("valid@example.com")

    delete_expired_rows()

    assert EmailCode.objects.get().email == "valid@example.com"


def test_cleanup_deletes_expired_throttle_counters(db, time_machine):
    request_magic_link()
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    delete_expired_rows()

    assert not ThrottleCounter.objects.exists()
