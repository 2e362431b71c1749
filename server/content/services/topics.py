from django.db import transaction
from django.db.models import QuerySet

from content.languages import get_translation
from content.models import Case, HistoryTopic, Publishable
from content.publication.problems import Problem
from content.services.drafts import mark_cases_edited
from content.services.versions import find_cases_publishing
from realtime.services import notify_all_users


@transaction.atomic
def add_topic_keyword(topic_id: str, language: str, keyword: str) -> None:
    topic = HistoryTopic.objects.select_for_update().get(pk=topic_id)
    keywords = get_translation(topic, "keywords", language)
    if keyword not in keywords:
        keywords.append(keyword)
        topic.save()
        notify_all_users("content")


def mark_topic_cases_edited(topic: HistoryTopic) -> None:
    """Flag the cases that copy the topic's label or default reply when they are published."""
    mark_cases_edited(topic.default_cases.all())
    mark_cases_edited(Case.objects.filter(nodes__options__topic=topic))


def find_topic_cases(topic: HistoryTopic) -> QuerySet[Case]:
    """Return the published cases whose current version has a reply to `topic`."""
    return find_cases_publishing({"nodes": [{"options": [{"topicId": topic.pk}]}]})


def find_withdrawal_problems(item: Publishable) -> list[Problem]:
    """A topic must stay published while a published case depends on its keywords."""
    if not isinstance(item, HistoryTopic):
        return []
    return [
        Problem(item, "published", f"The published case “{case}” uses this topic.")
        for case in find_topic_cases(item)[:1]
    ]
