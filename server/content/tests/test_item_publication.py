import pytest

from content.models import HistoryTopic, Question
from content.publication.problems import PublicationError
from content.services.items import publish_items, unpublish_items
from content.services.versions import publish_case
from content.tests.factories import (
    QuestionFactory,
    SheetFactory,
    TopicFactory,
    VignetteFactory,
    create_draft_case,
    update_option,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("factory", "values", "expected_field"),
    [
        (QuestionFactory, {"correct_indexes": []}, "correct_indexes"),
        (QuestionFactory, {"correct_indexes": [3]}, "correct_indexes"),
        (QuestionFactory, {"stem_en": "", "stem_fr": ""}, "stem_en"),
        (QuestionFactory, {"options_en": ["Fever", "Oedema"]}, "option_c_en"),
        (VignetteFactory, {"correct_indexes": [0, 1]}, "correct_indexes"),
        (VignetteFactory, {"options_en": ["A", "B", "C"]}, "option_d_en"),
        (VignetteFactory, {"options_en": ["A", "", "C", "D"]}, "option_b_en"),
        (VignetteFactory, {"text_en": "a" * 401}, "text_en"),
        (SheetFactory, {"red_flags_en": ""}, "red_flags_en"),
        (TopicFactory, {"keywords_en": [], "keywords_fr": []}, "keywords_en"),
    ],
)
def test_invalid_item_is_refused_naming_the_field(factory, values, expected_field):
    item = factory(published=False, **values)

    with pytest.raises(PublicationError) as raised:
        publish_items(type(item).objects.all())

    assert [problem.field for problem in raised.value.problems] == [expected_field]


def test_one_invalid_item_stops_the_whole_selection():
    QuestionFactory(published=False)
    QuestionFactory(published=False, correct_indexes=[])

    with pytest.raises(PublicationError):
        publish_items(Question.objects.all())

    assert not Question.objects.filter(published=True).exists()


def test_publishing_a_selection_notifies_phones_once(content_notifications):
    QuestionFactory.create_batch(3, published=False)

    publish_items(Question.objects.all())

    assert len(content_notifications) == 1


def test_topic_of_a_published_version_stays_published_after_the_draft_drops_it():
    case = create_draft_case()
    update_option(case, "onset", topic=TopicFactory())
    publish_case(case.pk)
    update_option(case, "onset", topic=None)

    with pytest.raises(PublicationError, match="uses this topic"):
        unpublish_items(HistoryTopic.objects.all())
