import pytest

from content.models import MAIN_STEPS, Diagnosis, Evidence
from content.publication.case_checks import find_case_problems
from content.publication.drafts import load_case_draft
from content.tests.factories import (
    TopicFactory,
    attach_image,
    create_draft_case,
    create_event,
    create_option,
    get_option,
    update_option,
)


def list_problem_fields(case):
    return [problem.field for problem in find_case_problems(load_case_draft(case.pk))]


def list_problem_messages(case):
    return [problem.message for problem in find_case_problems(load_case_draft(case.pk))]


def test_complete_case_has_no_problem(case):
    assert list_problem_fields(case) == []


@pytest.mark.parametrize("step", MAIN_STEPS)
def test_missing_step_is_refused(case, step):
    case.nodes.filter(step=step).delete()

    assert list_problem_messages(case) == [f"The {step.label} step is missing."]


@pytest.mark.parametrize(
    ("slug", "expected_message"),
    [
        ("onset", "No history item is marked as a key item."),
        ("auscultation", "No examination is marked as useful."),
        ("ecg", "No test is marked as useful."),
        ("aspirin", "No action is marked as useful."),
        ("disposition-ward", "No disposition is marked as accepted."),
    ],
)
def test_step_without_a_right_answer_is_refused(case, slug, expected_message):
    update_option(case, slug, is_key=False, is_useful=False)

    assert list_problem_messages(case) == [expected_message]


def test_missing_disposition_is_refused(case):
    get_option(case, "disposition-icu").delete()

    assert list_problem_fields(case) == ["dispositions"]


def test_no_correct_diagnosis_is_refused(case):
    Diagnosis.objects.update(is_correct=False)

    assert list_problem_messages(case) == ["Exactly one diagnosis must be correct, not 0."]


def test_second_correct_diagnosis_is_refused(case):
    node = case.nodes.get(step="diagnosis")
    node.diagnoses.create(is_correct=True, label_en="Angina", rationale_en="Exertional.")

    assert list_problem_messages(case) == ["Exactly one diagnosis must be correct, not 2."]


@pytest.mark.django_db
@pytest.mark.parametrize(("cost_budget", "expected_fields"), [(1, ["cost_budget"]), (2, [])])
def test_useful_tests_must_fit_the_budget(cost_budget, expected_fields):
    assert list_problem_fields(create_draft_case(cost_budget=cost_budget)) == expected_fields


@pytest.mark.django_db
def test_no_complete_language_lists_the_gaps_of_the_nearest_one():
    case = create_draft_case(title_en="", summary_en="", setting_fr="")

    assert list_problem_fields(case) == ["setting_fr"]


def test_history_item_needs_a_topic_or_keywords(case):
    update_option(case, "onset", keywords_en=[], keywords_fr=[])

    assert list_problem_fields(case) == ["keywords_en"]


def test_image_needs_alternative_text(case):
    attach_image(case)
    update_option(case, "ecg", alt_text_en="", alt_text_fr="")

    assert list_problem_fields(case) == ["alt_text_en"]


def test_branch_to_a_step_is_refused(case):
    update_option(case, "ecg", event=case.nodes.get(step="exam"))

    assert list_problem_fields(case) == ["event"]


def test_branch_to_an_event_of_another_case_is_refused(case):
    update_option(case, "ecg", event=create_event(create_draft_case(), "collapse"))

    assert list_problem_fields(case) == ["event"]


def test_unreachable_event_is_refused(case):
    create_event(case, "collapse")

    assert list_problem_fields(case) == ["triggers"]


def test_event_reached_through_another_event_is_accepted(case):
    update_option(case, "ecg", event=create_event(case, "collapse"))
    update_option(case, "collapse-wait", event=create_event(case, "arrest"))

    assert list_problem_fields(case) == []


def test_cycle_is_refused_at_each_of_its_events(case):
    collapse = create_event(case, "collapse")
    update_option(case, "ecg", event=collapse)
    update_option(case, "collapse-wait", event=create_event(case, "arrest"))
    update_option(case, "arrest-wait", event=collapse)

    assert list_problem_messages(case) == ["A choice leads back to this event, in a cycle."] * 2


def test_event_with_one_choice_is_refused(case):
    update_option(case, "ecg", event=create_event(case, "collapse"))
    get_option(case, "collapse-wait").delete()

    assert list_problem_messages(case) == ["An event needs at least two choices."]


def test_option_that_is_useful_and_harmful_is_refused(case):
    update_option(case, "aspirin", is_harmful=True)

    assert list_problem_fields(case) == ["is_harmful"]


@pytest.mark.django_db
def test_incomplete_vital_signs_are_refused():
    case = create_draft_case(heart_rate=80, systolic_pressure=120, diastolic_pressure=70)

    assert list_problem_fields(case) == ["respiratory_rate", "oxygen_saturation", "temperature"]


def test_two_items_on_one_topic_are_refused(case):
    topic = TopicFactory()
    update_option(case, "onset", topic=topic)
    create_option(case.nodes.get(step="history"), "tobacco", topic=topic)

    assert list_problem_messages(case) == ["Another item already answers “Smoking”."]


def test_unpublished_topic_is_refused(case):
    update_option(case, "onset", topic=TopicFactory(published=False))

    assert list_problem_messages(case) == ["The topic “Smoking” is not published."]


def test_default_topic_without_a_default_reply_is_refused(case):
    case.default_topics.add(TopicFactory(default_reply_en="", default_reply_fr=""))

    assert list_problem_fields(case) == ["default_topics"]


def test_management_action_cannot_be_evidence(case):
    option = get_option(case, "aspirin")
    Evidence.objects.create(diagnosis=Diagnosis.objects.get(), option=option, text_en="Relief")

    assert list_problem_fields(case) == ["option"]


@pytest.mark.parametrize("option_count", [1, 10])
def test_query_count_does_not_grow_with_the_case(case, django_assert_num_queries, option_count):
    for number in range(option_count):
        create_option(case.nodes.get(step="history"), f"item-{number}", topic=TopicFactory())

    with django_assert_num_queries(9):
        list_problem_fields(case)
