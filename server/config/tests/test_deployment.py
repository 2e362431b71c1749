import secrets
from urllib.parse import quote, urlsplit

import requests
from django.db import connection

from accounts.tests.api import EMAIL
from accounts.tests.factories import PASSWORD
from common.tasks import delete_consumed_messages
from common.tests.processes import run_management_command
from config.celery import app as celery_app

PRODUCTION_VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://ausculta.test",
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "no-reply@ausculta.test",
    "SUPPORT_EMAIL": "support@ausculta.test",
}


def test_production_settings_pass_the_deployment_checks():
    arguments = ["check", "--deploy", "--fail-level", "WARNING"]

    result = run_management_command(*arguments, **PRODUCTION_VARIABLES)

    assert result.returncode == 0, result.stderr


def test_production_settings_name_each_missing_variable():
    variables = {**PRODUCTION_VARIABLES, "SECRET_KEY": "", "EMAIL_URL": ""}

    result = run_management_command("check", **variables)

    assert result.returncode == 1
    assert "Set the environment variables SECRET_KEY, EMAIL_URL." in result.stderr


def test_every_scheduled_task_exists(settings):
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) <= set(celery_app.tasks)


def test_purge_keeps_unconsumed_messages(transactional_db):
    run_management_command("declare_queue")
    with connection.cursor() as cursor:
        cursor.execute(
            "INSERT INTO kombu_message (id, visible, payload, version)"
            " VALUES (-1, false, 'consumed', 1), (-2, true, 'pending', 1)"
        )

        delete_consumed_messages()

        cursor.execute("DELETE FROM kombu_message WHERE id < 0 RETURNING payload")
        assert cursor.fetchall() == [("pending",)]


def test_sign_in_through_daphne_and_the_worker_logs_no_secret(
    settings, smtp_inbox, start_module, start_daphne, process_log_path
):
    run_management_command("declare_queue")
    start_module(
        "celery -A config worker --pool solo --loglevel INFO",
        EMAIL_URL=f"smtp://{settings.EMAIL_HOST}:{settings.EMAIL_PORT}",
    )
    url = f"http://{start_daphne()}"

    requests.post(f"{url}/auth/signup", json={"email": EMAIL, "password": PASSWORD})
    mail = smtp_inbox.receive_mail()
    requests.get(mail.link.replace(settings.PUBLIC_URL, url))
    result = requests.post(f"{url}/auth/verify", json={"email": EMAIL, "code": mail.code}).json()
    requests.get(f"{url}/me", headers={"Authorization": f"Bearer {result['token']}"})

    log = process_log_path.read_text()
    assert urlsplit(mail.link).path in log
    sensitive_values = [EMAIL, quote(EMAIL), PASSWORD, result["token"], mail.code.replace("-", "")]
    assert [value for value in [*sensitive_values, mail.code] if value in log] == []
