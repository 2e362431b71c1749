"""Which version of a case a learner may read, and its encoded JSON."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from billing.selectors import has_premium_access
from content.api.representations import serialize_case_summary
from content.api.responses import EncodedJson, encode_json
from content.languages import choose_language
from content.models import Case, CaseVersion
from progress.models import CaseAttempt

CACHED_CASE_COUNT = 512

LATEST_VERSIONS = Case.objects.filter(latest_version__isnull=False).values_list(
    "published", "latest_version", "latest_version__number", "latest_version__premium"
)


@dataclass(frozen=True)
class CaseAccess:
    version_id: UUID
    is_premium: bool
    is_locked: bool


def get_case_access(user: User, case_id: UUID, version_number: int | None) -> CaseAccess:
    """Resolve a request for a case, or raise `Http404`.

    The latest version's premium flag applies to every version, and is checked before the attempt
    because any learner can create an attempt.
    """
    try:
        is_published, version_id, latest_number, is_premium = LATEST_VERSIONS.get(pk=case_id)
    except Case.DoesNotExist:
        raise Http404 from None
    if not is_published and version_number is None:
        raise Http404
    if is_premium and not has_premium_access(user):
        return CaseAccess(version_id, is_premium=True, is_locked=True)
    if version_number is not None and not (is_published and version_number == latest_number):
        version_id = _get_attempted_version_id(user, case_id, version_number)
    return CaseAccess(version_id, is_premium, is_locked=False)


def _get_attempted_version_id(user: User, case_id: UUID, number: int) -> UUID:
    if not CaseAttempt.objects.filter(user=user, case_id=case_id, case_version=number).exists():
        raise Http404
    return get_object_or_404(CaseVersion.objects.only("pk"), case=case_id, number=number).pk


@lru_cache(maxsize=CACHED_CASE_COUNT)
def encode_case(access: CaseAccess, language: str) -> EncodedJson:
    version = CaseVersion.objects.get(pk=access.version_id)
    summary = serialize_case_summary(version, language, has_premium=not access.is_locked)
    if access.is_locked:
        return encode_json(summary)
    body = version.body[choose_language(language, version.body)]
    return encode_json({**summary, **body, "premium": access.is_premium})
