from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone

from content.reports import count_unmatched_questions, list_question_results
from content.tests.factories import QuestionFactory, TopicFactory, create_draft_case
from progress.tests.factories import CaseAttemptFactory, QuizAttemptFactory

UNMATCHED_URL = "/admin/reports/unmatched/"


def create_attempt(case, *questions, option_ids=(), **values):
    actions = [{"optionIds": option_ids, "freeText": question} for question in questions]
    return CaseAttemptFactory(case_id=case.pk, actions=actions, **values)


def create_quiz(*verdicts):
    results = [
        {"questionId": str(question.pk), "correct": correct} for question, correct in verdicts
    ]
    QuizAttemptFactory(results=results)


def list_counts(rows):
    return [(row["text"], row["ask_count"]) for row in rows]


def test_unmatched_questions_are_counted_across_learners_by_frequency(case):
    create_attempt(case, "Any puffers?", "Vous clopez ?")
    create_attempt(case, "vous clopez")

    assert list_counts(count_unmatched_questions()) == [("vous clopez", 2), ("any puffers", 1)]


def test_matched_questions_and_step_confirmations_are_not_reported(case):
    create_attempt(case, "Since when?", option_ids=["onset"])
    create_attempt(case, None)

    assert list(count_unmatched_questions()) == []


def test_message_of_punctuation_alone_is_not_reported(case):
    create_attempt(case, "???")

    assert list(count_unmatched_questions()) == []


def test_unmatched_report_filters_by_case(editor_client, case):
    create_attempt(case, "puffers")
    create_attempt(create_draft_case(), "puffers", "fags")

    page = editor_client.get(UNMATCHED_URL, {"case": case.pk}).context["page"]

    assert list_counts(page) == [("puffers", 1)]


def test_unmatched_report_filters_by_period(editor_client, case):
    create_attempt(case, "recent", updated_at=timezone.now())
    create_attempt(case, "old", updated_at=timezone.now() - timedelta(days=8))

    page = editor_client.get(UNMATCHED_URL, {"period": 7}).context["page"]

    assert list_counts(page) == [("recent", 1)]


def test_unmatched_report_names_no_learner(editor_client, case):
    attempt = create_attempt(case, "puffers")

    page = editor_client.get(UNMATCHED_URL).text

    assert "puffers" in page
    assert not any(
        str(value) in page for value in (attempt.user.email, attempt.user_id, attempt.record_id)
    )


def test_unmatched_report_shows_markup_as_text(editor_client, case):
    create_attempt(case, '"><b>bold')

    assert "<b>bold" not in editor_client.get(UNMATCHED_URL).text


def test_synonym_added_from_the_report_reaches_phones(
    editor_client, user_client, content_notifications, case
):
    topic = TopicFactory()
    case.default_topics.add(topic)
    user_client.get("/history-topics?language=fr")

    editor_client.post(
        reverse("editing:case_synonym", args=[case.pk]),
        {"topic": topic.pk, "language": "fr", "keyword": "cloper"},
    )

    [served_topic] = user_client.get("/history-topics?language=fr").json()["results"]
    assert (served_topic["keywords"], len(content_notifications)) == (["fumer", "cloper"], 1)


@pytest.mark.django_db
def test_question_results_start_with_the_lowest_rate():
    easy, hard, _unanswered = QuestionFactory.create_batch(3)
    create_quiz((easy, True), (hard, False))
    create_quiz((hard, True))
    create_quiz((hard, False))

    results = list_question_results()

    rates = [
        (result.question, result.answer_count, result.correct_percentage) for result in results
    ]
    assert rates == [(hard, 3, 33), (easy, 1, 100)]


def test_question_report_filters_by_specialty(editor_client):
    question = QuestionFactory(specialty="neurology")
    create_quiz((question, True), (QuestionFactory(), True))

    page = editor_client.get("/admin/reports/results/?specialty=neurology").context["page"]

    assert [result.question for result in page] == [question]
