from datetime import timedelta
from pathlib import Path

import pytest
from django.utils import timezone

from content.models import Case, CaseImage, Diagnosis, Evidence
from content.publication.drafts import load_case_draft
from content.publication.problems import PublicationError
from content.publication.snapshots import serialize_case_body
from content.services.drafts import duplicate_case
from content.services.versions import publish_case, publish_cases
from content.tasks import delete_unused_case_versions
from content.tests import factories
from progress.tests.factories import CaseAttemptFactory

pytestmark = pytest.mark.django_db


def supersede_first_version(case, *, age_days):
    factories.republish_case(case, title_en="Edited")
    case.versions.filter(number=1).update(superseded_at=timezone.now() - timedelta(days=age_days))


def list_version_numbers(case):
    return sorted(case.versions.values_list("number", flat=True))


def create_image_of_first_version_only(*, age_days):
    case = factories.create_draft_case()
    image = factories.attach_image(case)
    publish_case(case.pk)
    factories.update_option(case, "ecg", image=None)
    supersede_first_version(case, age_days=age_days)
    return image


def test_publishing_a_case_notifies_phones(content_notifications):
    factories.create_published_case()

    assert len(content_notifications) == 1


def test_unchanged_draft_creates_no_version():
    case = factories.create_published_case()

    assert publish_case(case.pk).number == 1


def test_new_version_supersedes_the_previous_one():
    case = factories.create_published_case()

    factories.republish_case(case, title_en="Edited")

    assert case.versions.get(superseded_at=None).number == 2


def test_invalid_draft_creates_no_version():
    case = factories.create_published_case()

    with pytest.raises(PublicationError):
        factories.republish_case(case, cost_budget=0)

    assert list_version_numbers(case) == [1]


def test_one_invalid_case_stops_the_whole_selection():
    factories.create_draft_case()
    factories.create_draft_case(cost_budget=0)

    with pytest.raises(PublicationError):
        publish_cases(Case.objects.all())

    assert not Case.objects.filter(published=True).exists()


@pytest.mark.parametrize(("age_days", "expected_numbers"), [(89, [1, 2]), (91, [2])])
def test_version_is_deleted_90_days_after_it_is_superseded(age_days, expected_numbers):
    case = factories.create_published_case()
    supersede_first_version(case, age_days=age_days)

    delete_unused_case_versions()

    assert list_version_numbers(case) == expected_numbers


def test_version_with_an_attempt_is_not_deleted():
    case = factories.create_published_case()
    CaseAttemptFactory(case_id=case.pk, case_version=1, status="abandoned")
    supersede_first_version(case, age_days=400)

    delete_unused_case_versions()

    assert list_version_numbers(case) == [1, 2]


def test_image_file_is_deleted_with_the_last_version_that_shows_it():
    image = create_image_of_first_version_only(age_days=91)

    delete_unused_case_versions()

    assert not CaseImage.objects.exists()
    assert not Path(image.file.path).exists()


def test_image_removed_from_the_draft_stays_while_a_version_shows_it():
    image = create_image_of_first_version_only(age_days=1)

    delete_unused_case_versions()

    assert Path(image.file.path).exists()


def test_duplicate_has_the_same_content_and_outlives_its_original():
    case = factories.create_draft_case()
    factories.attach_image(case)
    factories.update_option(case, "ecg", event=factories.create_event(case, "collapse"))
    case.default_topics.add(factories.TopicFactory())
    case.related_sheets.add(factories.SheetFactory())
    finding = factories.get_option(case, "ecg")
    Evidence.objects.create(diagnosis=Diagnosis.objects.get(), option=finding, direction="for")
    expected_body = serialize_case_body(load_case_draft(case.pk), "fr")

    copy = duplicate_case(case)
    case.delete()

    assert serialize_case_body(load_case_draft(copy.pk), "fr") == expected_body
