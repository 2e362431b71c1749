import pytest

from accounts.models import User
from accounts.tests.api import EMAIL, NEW_PASSWORD, log_in, request_magic_link, verify_code
from accounts.tests.factories import PASSWORD, UserFactory
from common.tests.clients import create_api_client

PASSWORD_FIELDS = {"password1": NEW_PASSWORD, "password2": NEW_PASSWORD}


@pytest.mark.parametrize("path", ["", "{id}/change/", "{id}/password/"])
def test_user_page_shows_the_address(admin_client, user, path):
    response = admin_client.get("/admin/accounts/user/" + path.format(id=user.pk))

    assert user.email in response.text


def test_added_editor_has_a_lower_case_address(admin_client):
    form = {"email": "Editor@Example.com", "is_staff": "on", **PASSWORD_FIELDS}

    admin_client.post("/admin/accounts/user/add/", form)

    assert User.objects.get(email="editor@example.com").check_password(NEW_PASSWORD)


def test_password_change_revokes_the_users_tokens(admin_client, user, user_client):
    admin_client.post(f"/admin/accounts/user/{user.pk}/password/", PASSWORD_FIELDS)

    assert user_client.get("/me").status_code == 401


@pytest.mark.django_db
@pytest.mark.parametrize(("old_password", "expected_status"), [(PASSWORD, 401), ("wrong", 200)])
def test_own_password_change_revokes_the_editors_tokens(client, old_password, expected_status):
    editor = UserFactory(is_staff=True)
    phone_client = create_api_client(editor)
    client.force_login(editor)
    new_passwords = {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}

    client.post("/admin/password_change/", {"old_password": old_password, **new_passwords})

    assert phone_client.get("/me").status_code == expected_status


@pytest.mark.parametrize("email_confirmed", [True, False])
def test_only_a_confirmed_address_can_become_staff(admin_client, email_confirmed):
    user = UserFactory(email=EMAIL, email_confirmed=email_confirmed)
    form = {"email": EMAIL, "level": "doctor", "language": "en", "is_staff": "on"}

    admin_client.post(f"/admin/accounts/user/{user.pk}/change/", form)

    assert User.objects.get(email=EMAIL).is_staff is email_confirmed


def test_added_editor_keeps_the_password_after_a_magic_link(smtp_inbox, admin_client):
    admin_client.post("/admin/accounts/user/add/", {"email": EMAIL, **PASSWORD_FIELDS})
    request_magic_link()

    verify_code(smtp_inbox.receive_mail().code)

    assert log_in(password=NEW_PASSWORD).status_code == 200
