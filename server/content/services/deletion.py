"""What prevents deleting a piece of content, and what is deleted with it."""

from collections.abc import Iterator

from django.db import models

from content.models import (
    Case,
    CaseNode,
    CaseOption,
    Diagnosis,
    HistoryTopic,
    Question,
    Sheet,
    Vignette,
)
from content.publication.problems import Problem
from content.services.topics import find_topic_versions
from content.services.versions import IS_PUBLISHED_VERSION, find_cases_publishing


def find_deletion_problems(record: models.Model) -> list[Problem]:
    """Return one problem for each use of `record`, located at the field that refers to it."""
    if isinstance(record, CaseNode):
        message = f"It leads to “{record}”. Choose another consequence."
        return [Problem(option, "event", message) for option in record.triggers.all()]
    if isinstance(record, HistoryTopic):
        return list(_find_topic_uses(record))
    if isinstance(record, Sheet):
        return list(_find_sheet_uses(record))
    return []


def list_dependents(record: models.Model) -> list[str]:
    """Describe what deleting `record` also removes."""
    if isinstance(record, Case):
        return ["Everything in its steps and events"]
    if isinstance(record, CaseNode):
        return [f"Its choice “{option}”" for option in record.options.all()]
    if isinstance(record, CaseOption | Diagnosis):
        return [f"The evidence “{row}” of “{row.diagnosis}”" for row in record.evidence.all()]
    if isinstance(record, Sheet):
        return [
            f"The link from the {model._meta.verbose_name} “{item}”"
            for model in (Question, Vignette)
            for item in model.objects.filter(related_sheet=record)
        ]
    return []


def _find_topic_uses(topic: HistoryTopic) -> Iterator[Problem]:
    for option in topic.options.select_related("node__case"):
        yield Problem(option, "topic", f"It answers “{topic}”. Remove the topic.")
    for case in topic.default_cases.all():
        yield Problem(case, "default_topics", f"It has the default reply to “{topic}”. Untick it.")
    versions = find_topic_versions(topic).exclude(case__default_topics=topic)
    versions = versions.exclude(case__nodes__options__topic=topic)
    for version in versions.filter(IS_PUBLISHED_VERSION):
        yield _describe_published_use(version.case, topic)
    for version in versions.exclude(IS_PUBLISHED_VERSION):
        message = f"Learners have not finished version {version.number}, which uses “{topic}”."
        yield Problem(version.case, "published", message)


def _find_sheet_uses(sheet: Sheet) -> Iterator[Problem]:
    for case in Case.objects.filter(related_sheets=sheet):
        yield Problem(case, "related_sheets", f"It offers “{sheet}”. Remove the sheet.")
    published_cases = find_cases_publishing({"relatedSheetIds": [str(sheet.pk)]})
    for case in published_cases.exclude(related_sheets=sheet):
        yield _describe_published_use(case, sheet)


def _describe_published_use(case: Case, record: models.Model) -> Problem:
    return Problem(case, "published", f"Its published version uses “{record}”. Publish it again.")
