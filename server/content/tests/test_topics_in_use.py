import pytest

from content.admin.links import get_change_url
from content.models import Case, HistoryTopic
from content.publication.problems import PublicationError
from content.services.items import unpublish_items
from content.services.topics import find_keyword_removal_problems
from content.services.versions import publish_case
from content.tests.factories import TopicFactory, update_option
from progress.tests.builders import RECORD_ID, build_attempt


@pytest.fixture(name="topic")
def create_used_topic(case):
    """A topic that version 1 of `case` uses."""
    topic = TopicFactory()
    update_option(case, "onset", topic=topic)
    publish_case(case.pk)
    return topic


def start_attempt(client, case):
    client.put(f"/attempts/{RECORD_ID}", build_attempt(caseId=str(case.pk), caseVersion=1))


def test_topic_of_a_withdrawn_case_can_be_withdrawn(topic):
    unpublish_items(Case.objects.all())

    unpublish_items(HistoryTopic.objects.all())

    assert not HistoryTopic.objects.get().published


def test_topic_stays_published_during_an_attempt_on_a_withdrawn_case(user_client, case, topic):
    start_attempt(user_client, case)
    unpublish_items(Case.objects.all())

    with pytest.raises(PublicationError, match="uses this topic"):
        unpublish_items(HistoryTopic.objects.all())


def test_topic_cannot_be_deleted_during_an_attempt_on_an_earlier_version(
    editor_client, user_client, case, topic
):
    start_attempt(user_client, case)
    update_option(case, "onset", topic=None)
    publish_case(case.pk)

    editor_client.post(get_change_url(topic).replace("change", "delete"), {"post": "yes"})

    assert HistoryTopic.objects.exists()


def test_keywords_of_a_played_language_cannot_be_emptied(topic):
    topic.keywords_fr = []

    assert [problem.field for problem in find_keyword_removal_problems(topic)] == ["keywords_fr"]


def test_keywords_are_served_in_a_language_without_a_label(user_client):
    TopicFactory(label_fr="")

    response = user_client.get("/history-topics?language=fr")

    assert response.json()["results"][0]["keywords"] == ["fumer"]
