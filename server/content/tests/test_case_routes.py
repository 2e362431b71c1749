from uuid import uuid4

import pytest

from content.models import Case
from content.services.items import unpublish_items
from content.services.versions import publish_case
from content.tests.factories import (
    TopicFactory,
    attach_image,
    create_draft_case,
    create_event,
    create_published_case,
    republish_case,
    update_option,
)
from progress.tests.factories import CaseAttemptFactory

pytestmark = pytest.mark.django_db


def get_options(response):
    nodes = response.json()["nodes"]
    return {option["id"]: option for node in nodes for option in node["options"]}


def test_case_has_its_steps_in_order_then_its_events(user_client):
    case = create_draft_case()
    update_option(case, "disposition-home", event=create_event(case, "collapse"))
    publish_case(case.pk)

    response = user_client.get(f"/cases/{case.pk}")

    node_ids = [node["id"] for node in response.json()["nodes"]]
    assert node_ids == ["history", "exam", "investigation", "diagnosis", "management", "collapse"]
    assert get_options(response)["disposition-home"]["nextNodeId"] == "collapse"


def test_case_is_served_in_the_requested_language(user_client):
    case = create_published_case()

    response = user_client.get(f"/cases/{case.pk}?language=fr")

    assert response.json()["title"] == "title (fr)"
    assert get_options(response)["onset"]["keywords"] == ["depuis"]


def test_case_with_one_missing_translation_falls_back_as_a_whole(user_client):
    case = create_published_case(expert_summary_fr="")

    body = user_client.get(f"/cases/{case.pk}?language=fr").json()

    assert (body["language"], body["title"]) == ("en", "title (en)")


def test_default_reply_is_frozen_at_publication(user_client):
    topic = TopicFactory(id="smoking")
    case = create_draft_case()
    case.default_topics.add(topic)
    publish_case(case.pk)
    topic.default_reply_en = "Twenty a day."
    topic.save()

    option = get_options(user_client.get(f"/cases/{case.pk}"))["default-smoking"]

    assert (option["topicId"], option["label"]) == ("smoking", "Smoking")
    assert option["reply"] == "I have never smoked."


def test_own_reply_replaces_the_default_reply_of_its_topic(user_client):
    topic = TopicFactory()
    case = create_draft_case()
    case.default_topics.add(topic)
    update_option(case, "onset", topic=topic)
    publish_case(case.pk)

    options = get_options(user_client.get(f"/cases/{case.pk}")).values()

    assert [option["id"] for option in options if option["topicId"]] == ["onset"]


def test_draft_edits_do_not_reach_learners(user_client):
    case = create_published_case()
    case.title_en = "Edited"
    case.premium = True
    case.save()

    detail = user_client.get(f"/cases/{case.pk}").json()
    [summary] = user_client.get("/cases").json()["results"]

    assert (detail["title"], detail["locked"]) == ("title (en)", False)
    assert (summary["title"], summary["locked"]) == ("title (en)", False)


def test_republished_case_replaces_the_cached_responses(user_client):
    case = create_published_case()
    user_client.get(f"/cases/{case.pk}")
    user_client.get("/cases")

    republish_case(case, title_en="Edited")

    assert user_client.get(f"/cases/{case.pk}").json()["title"] == "Edited"
    assert user_client.get("/cases").json()["results"][0]["version"] == 2


def test_earlier_version_is_served_to_a_learner_with_an_attempt_on_it(user, user_client):
    case = create_published_case()
    CaseAttemptFactory(user=user, case_id=case.pk, case_version=1)
    republish_case(case, title_en="Edited")

    body = user_client.get(f"/cases/{case.pk}?version=1").json()

    assert (body["version"], body["title"]) == (1, "title (en)")


def test_earlier_version_is_not_found_through_another_learners_attempt(user_client):
    case = create_published_case()
    CaseAttemptFactory(case_id=case.pk, case_version=1)
    republish_case(case, title_en="Edited")

    assert user_client.get(f"/cases/{case.pk}?version=1").status_code == 404


def test_latest_version_needs_no_attempt(user_client):
    case = create_published_case()

    assert user_client.get(f"/cases/{case.pk}?version=1").status_code == 200


@pytest.mark.parametrize("query", ["", "?version=1"])
def test_withdrawn_case_is_not_found_without_an_attempt(user_client, query):
    case = create_published_case()
    unpublish_items(Case.objects.all())

    assert user_client.get(f"/cases/{case.pk}{query}").status_code == 404


def test_withdrawn_case_is_served_to_a_learner_with_an_attempt_on_it(user, user_client):
    case = create_published_case()
    CaseAttemptFactory(user=user, case_id=case.pk, case_version=1)
    unpublish_items(Case.objects.all())

    assert user_client.get(f"/cases/{case.pk}?version=1").json()["locked"] is False


def test_draft_case_is_not_found_even_with_an_attempt(user, user_client):
    case = create_draft_case()
    CaseAttemptFactory(user=user, case_id=case.pk, case_version=1)

    assert user_client.get(f"/cases/{case.pk}?version=1").status_code == 404


def test_unknown_case_is_not_found(user_client):
    assert user_client.get(f"/cases/{uuid4()}").json()["code"] == "not_found"


def test_version_beyond_the_integer_range_is_not_found(user_client):
    case = create_published_case()

    assert user_client.get(f"/cases/{case.pk}?version={10**30}").status_code == 404


def test_malformed_version_is_refused(user_client):
    response = user_client.get(f"/cases/{uuid4()}?version=latest")

    assert response.json()["fields"] == {"version": ["invalid"]}


def test_image_is_described_in_the_case_and_served(user_client):
    case = create_draft_case()
    image = attach_image(case)
    publish_case(case.pk)

    description = get_options(user_client.get(f"/cases/{case.pk}"))["ecg"]["image"]
    response = user_client.get(f"/cases/{case.pk}/images/{image.pk}", HTTP_ACCEPT="image/*")

    assert description == {"id": image.pk, "altText": "alt_text (en)", "width": 40, "height": 20}
    assert response["Content-Type"] == "image/png"
    assert len(response.content) == image.file.size


def test_image_added_to_the_draft_is_not_served_before_publication(user_client):
    case = create_published_case()
    image = attach_image(case)

    assert user_client.get(f"/cases/{case.pk}/images/{image.pk}").status_code == 404


def test_cached_free_case_costs_two_queries(user_client, django_assert_num_queries):
    case = create_published_case()
    user_client.get(f"/cases/{case.pk}")

    with django_assert_num_queries(2):
        user_client.get(f"/cases/{case.pk}")
