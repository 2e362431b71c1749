from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from content.languages import LANGUAGES
from content.models import Case, CaseImage, CaseVersion
from content.publication.case_checks import find_case_problems
from content.publication.case_text import list_case_languages
from content.publication.drafts import CaseDraft, load_case_draft
from content.publication.problems import PublicationError
from content.publication.snapshots import serialize_case_body, serialize_case_metadata
from progress.models import AttemptStatus, CaseAttempt
from realtime.services import notify_all_users

# An attempt that was started offline may reach the server long after its version was superseded.
VERSION_RETENTION = timedelta(days=90)
IS_PUBLISHED_VERSION = Q(case__published=True, superseded_at=None)


@transaction.atomic
def publish_case(case_id: UUID) -> CaseVersion:
    """Freeze and serve the case's draft, or raise `PublicationError`.

    A draft that equals the latest version publishes that version again.
    """
    case = Case.objects.select_for_update().get(pk=case_id)
    draft = load_case_draft(case_id)
    if problems := find_case_problems(draft):
        raise PublicationError(problems)
    version = _freeze_draft(draft)
    case.latest_version = version
    case.published = True
    case.has_unpublished_changes = False
    case.save()
    notify_all_users("content")
    return version


@transaction.atomic
def publish_cases(cases: QuerySet[Case]) -> None:
    """Publish all of `cases`, or raise `PublicationError` with every problem and publish none."""
    problems = []
    for case_id in cases.order_by("pk").values_list("pk", flat=True):
        try:
            publish_case(case_id)
        except PublicationError as error:
            problems += error.problems
    if problems:
        raise PublicationError(problems)


def find_cases_publishing(body_fragment: dict[str, Any]) -> QuerySet[Case]:
    """Return the published cases whose current body contains `body_fragment` in any language."""
    versions = _find_versions_containing(body_fragment, LANGUAGES)
    return Case.objects.filter(latest_version__in=versions.filter(IS_PUBLISHED_VERSION))


def find_playable_versions(
    body_fragment: dict[str, Any], languages: Iterable[str] = LANGUAGES
) -> QuerySet[CaseVersion]:
    """Return the versions with `body_fragment` that are published or still being played."""
    is_in_progress = Exists(_find_outer_version_attempts().filter(status=AttemptStatus.IN_PROGRESS))
    versions = _find_versions_containing(body_fragment, languages)
    return versions.filter(IS_PUBLISHED_VERSION | is_in_progress)


def _find_versions_containing(
    body_fragment: dict[str, Any], languages: Iterable[str]
) -> QuerySet[CaseVersion]:
    has_fragment = Q()
    for language in languages:
        has_fragment |= Q(body__contains={language: body_fragment})
    return CaseVersion.objects.filter(has_fragment)


def _find_outer_version_attempts() -> QuerySet[CaseAttempt]:
    return CaseAttempt.objects.filter(case_id=OuterRef("case_id"), case_version=OuterRef("number"))


def _freeze_draft(draft: CaseDraft) -> CaseVersion:
    case, previous = draft.case, draft.case.latest_version
    languages = list_case_languages(draft)
    content = {
        "premium": case.premium,
        "metadata": {language: serialize_case_metadata(case, language) for language in languages},
        "body": {language: serialize_case_body(draft, language) for language in languages},
    }
    if previous:
        if all(getattr(previous, field) == value for field, value in content.items()):
            return previous
        previous.superseded_at = timezone.now()
        previous.save(update_fields=["superseded_at"])
    version = case.versions.create(number=previous.number + 1 if previous else 1, **content)
    version.images.set(option.image for option in draft.options if option.image)
    return version


def delete_unused_versions() -> None:
    """Delete old versions that no attempt refers to, then the images that nothing shows."""
    CaseVersion.objects.filter(
        ~Exists(_find_outer_version_attempts()),
        superseded_at__lt=timezone.now() - VERSION_RETENTION,
    ).only("pk").delete()
    for image in CaseImage.objects.filter(versions=None, options=None):
        image.delete()
        image.file.delete(save=False)
