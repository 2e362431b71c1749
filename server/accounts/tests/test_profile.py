from accounts.tests.factories import UserFactory
from common.tests.clients import create_api_client


def test_patch_stores_the_profile_changes(user_client):
    changes = {"displayName": "Zoé", "level": "doctor", "language": "fr", "diagnosticsOptIn": False}

    user_client.patch("/me", changes)

    assert changes.items() <= user_client.get("/me").json().items()


def test_patch_ignores_identity_and_privilege_fields(db):
    user = UserFactory(email="before@example.com", email_confirmed=False)
    changes = {"email": "after@example.com", "emailConfirmed": True, "isStaff": True}

    create_api_client(user).patch("/me", changes)

    user.refresh_from_db()
    assert (user.email, user.email_confirmed, user.is_staff) == ("before@example.com", False, False)
