from datetime import timedelta

import pytest
from django.utils import timezone

from billing.tests.factories import EntitlementFactory
from content.services.versions import publish_case
from content.tests.factories import (
    QuestionFactory,
    SheetFactory,
    VignetteFactory,
    attach_image,
    create_draft_case,
    create_published_case,
    republish_case,
)
from progress.tests.factories import CaseAttemptFactory

pytestmark = pytest.mark.django_db

ITEM_METADATA = {"id", "specialty", "premium", "locked", "updatedAt"}
CASE_METADATA = {
    *("id", "specialty", "premium", "locked", "version"),
    *("title", "summary", "patientSummary", "difficulty"),
}
for_each_premium_list = pytest.mark.parametrize(
    ("path", "create_item", "metadata_keys"),
    [
        ("/cases", create_published_case, CASE_METADATA),
        ("/questions", QuestionFactory, ITEM_METADATA),
        ("/sheets", SheetFactory, {*ITEM_METADATA, "title"}),
        ("/vignettes", VignetteFactory, ITEM_METADATA),
    ],
)


@pytest.fixture(params=["none", "past_expiry", "expired", "revoked"])
def unentitled_client(request, user, user_client):
    if request.param == "past_expiry":
        EntitlementFactory(user=user, expires_at=timezone.now() - timedelta(seconds=1))
    elif request.param != "none":
        EntitlementFactory(user=user, status=request.param)
    return user_client


@pytest.fixture
def premium_image():
    case = create_draft_case(premium=True)
    image = attach_image(case)
    publish_case(case.pk)
    image.route = f"/cases/{case.pk}/images/{image.pk}"
    return image


def fetch_after_subscriber(client, premium_client, path):
    """Request `path` with the server's cache warm and with the subscriber's ETag."""
    subscriber_response = premium_client.get(path)
    assert subscriber_response.status_code == 200
    return client.get(path, HTTP_IF_NONE_MATCH=subscriber_response["ETag"])


@for_each_premium_list
def test_locked_list_item_has_metadata_only(
    unentitled_client, premium_client, path, create_item, metadata_keys
):
    create_item(premium=True)

    [item] = fetch_after_subscriber(unentitled_client, premium_client, path).json()["results"]

    assert (set(item), item["locked"]) == (metadata_keys, True)


@for_each_premium_list
def test_subscriber_gets_list_items_unlocked(premium_client, path, create_item, metadata_keys):
    create_item(premium=True)

    [item] = premium_client.get(path).json()["results"]

    assert item["locked"] is False
    assert set(item) >= metadata_keys


def test_locked_case_has_metadata_only(unentitled_client, premium_client):
    path = f"/cases/{create_published_case(premium=True).pk}"

    body = fetch_after_subscriber(unentitled_client, premium_client, path).json()

    assert (set(body), body["locked"]) == (CASE_METADATA, True)


def test_subscriber_gets_the_whole_case(premium_client):
    case = create_published_case(premium=True)

    body = premium_client.get(f"/cases/{case.pk}").json()

    assert (body["locked"], body["expertSummary"]) == (False, "expert_summary (en)")


@pytest.mark.parametrize("version", [1, 2, 3])
def test_attempt_unlocks_no_version_of_a_case_that_became_premium(user, unentitled_client, version):
    case = create_published_case(premium=False)
    republish_case(case, premium=True)
    CaseAttemptFactory(user=user, case_id=case.pk, case_version=version)

    body = unentitled_client.get(f"/cases/{case.pk}?version={version}").json()

    assert set(body) == CASE_METADATA


def test_earlier_version_of_a_case_that_became_free_is_free(user, user_client):
    case = create_published_case(premium=True)
    CaseAttemptFactory(user=user, case_id=case.pk, case_version=1)
    republish_case(case, premium=False)

    body = user_client.get(f"/cases/{case.pk}?version=1").json()

    assert (body["locked"], body["premium"]) == (False, False)


def test_image_of_a_locked_case_is_not_found(unentitled_client, premium_client, premium_image):
    response = fetch_after_subscriber(unentitled_client, premium_client, premium_image.route)

    assert response.json() == {"code": "not_found", "message": "Not found."}


def test_premium_image_is_not_served_through_a_free_case(user_client, premium_image):
    free_case = create_published_case()

    response = user_client.get(f"/cases/{free_case.pk}/images/{premium_image.pk}")

    assert response.status_code == 404
