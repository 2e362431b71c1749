from collections.abc import Iterable, Sequence
from operator import attrgetter

from django.db import transaction
from django.db.models import QuerySet

from content.languages import LANGUAGES, get_translated_names, get_translation
from content.models import Case, CaseVersion, HistoryTopic, Publishable
from content.publication.problems import Problem
from content.services.drafts import mark_cases_edited
from content.services.versions import find_playable_versions
from realtime.services import notify_all_users


@transaction.atomic
def add_topic_keyword(topic_id: str, language: str, keyword: str) -> None:
    topic = HistoryTopic.objects.select_for_update().get(pk=topic_id)
    keywords = get_translation(topic, "keywords", language)
    if keyword not in keywords:
        keywords.append(keyword)
        topic.save()
        notify_all_users("content")


def mark_topic_cases_edited(topics: Sequence[HistoryTopic]) -> None:
    """Flag the cases that copy a label or default reply which the unsaved `topics` change."""
    get_copied_text = attrgetter(
        *get_translated_names("label"), *get_translated_names("default_reply")
    )
    stored_topics = HistoryTopic.objects.in_bulk([topic.pk for topic in topics])
    changed_topics = [
        topic
        for topic in topics
        if get_copied_text(topic) != get_copied_text(stored_topics.get(topic.pk, topic))
    ]
    mark_cases_edited(Case.objects.filter(default_topics__in=changed_topics))
    mark_cases_edited(Case.objects.filter(nodes__options__topic__in=changed_topics))


def find_topic_versions(
    topic: HistoryTopic, languages: Iterable[str] = LANGUAGES
) -> QuerySet[CaseVersion]:
    """Return the playable versions that have a reply to `topic` in one of `languages`."""
    return find_playable_versions({"nodes": [{"options": [{"topicId": topic.pk}]}]}, languages)


def find_withdrawal_problems(item: Publishable) -> list[Problem]:
    """A topic must stay published while a playable version depends on its keywords."""
    if not isinstance(item, HistoryTopic):
        return []
    return _describe_first_use(item, "published", find_topic_versions(item))


def find_keyword_removal_problems(item: Publishable) -> list[Problem]:
    """The unsaved topic `item` must keep keywords in each language that is played with them."""
    if not isinstance(item, HistoryTopic):
        return []
    problems = []
    for language in LANGUAGES:
        field = f"keywords_{language}"
        stored_with_keywords = HistoryTopic.objects.filter(pk=item.pk).exclude(**{field: []})
        if not getattr(item, field) and stored_with_keywords.exists():
            problems += _describe_first_use(item, field, find_topic_versions(item, [language]))
    return problems


def _describe_first_use(
    topic: HistoryTopic, field: str, versions: QuerySet[CaseVersion]
) -> list[Problem]:
    return [
        Problem(topic, field, f"A version of “{version.case}” that learners play uses this topic.")
        for version in versions[:1]
    ]
