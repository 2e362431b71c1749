import json

import psycopg
import pytest
from django.db import connection

from accounts.models import User
from accounts.tests.api import log_in
from billing.selectors import has_premium_access
from common.tests.processes import build_database_url, run_management_command
from dev.logins import ACCOUNTS_PATH, create_test_logins

ACCOUNTS = json.loads(ACCOUNTS_PATH.read_bytes())


@pytest.fixture
def missing_database_url(db):
    name = f"{connection.settings_dict['NAME']}_prepared"
    yield build_database_url(name)
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as server:
        server.execute(f'DROP DATABASE IF EXISTS "{name}" (FORCE)')


def test_missing_database_is_created_with_the_test_logins(missing_database_url):
    run_management_command("prepare_database", "--content", DATABASE_URL=missing_database_url)

    with psycopg.connect(missing_database_url) as database:
        assert database.execute("SELECT count(*) FROM accounts_user").fetchone() == (3,)


def test_unreachable_database_gives_one_line_without_the_password(tmp_path):
    database_url = f"postgresql://ausculta:s3cret@/{tmp_path}/ausculta"

    result = run_management_command("prepare_database", DATABASE_URL=database_url)

    (line,) = result.stderr.splitlines()
    assert f"{tmp_path}/ausculta (set by DATABASE_URL)" in line
    assert "s3cret" not in line


@pytest.mark.parametrize("role", ["free", "premium", "editor"])
def test_login_has_the_access_of_its_role(db, role):
    create_test_logins()

    result = log_in(ACCOUNTS[role]["email"], ACCOUNTS[role]["password"]).json()

    user = User.objects.get(pk=result["user"]["id"])
    assert has_premium_access(user) is (role == "premium")
    assert user.has_module_perms("content") is (role == "editor")


def test_second_run_keeps_edits_to_the_test_logins(db):
    create_test_logins()
    User.objects.update(display_name="Edited")

    create_test_logins()

    assert [user.display_name for user in User.objects.all()] == ["Edited"] * 3
