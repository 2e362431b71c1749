"""Aggregates over learners' records. No result identifies a learner."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.db.models import Count, F, Func, QuerySet, TextField, Value
from django.db.models.functions import Lower

from content.models import Case, Question
from progress.models import CaseAttempt, QuizAttempt

UNMATCHED_TEXT_PATH = '$[*] ? (@.freeText like_regex "[^ ?!.]" && @.optionIds.size() == 0).freeText'
ANSWERED_ID_PATH = "$[*].questionId"
CORRECT_ID_PATH = "$[*] ? (@.correct == true).questionId"


class JsonPathTexts(Func):
    """One row for each string that a JSON path selects in a column."""

    function = "jsonb_path_query"
    template = "(%(function)s(%(expressions)s) #>> '{}')"
    output_field = TextField()


@dataclass(frozen=True)
class QuestionResult:
    question: Question
    answer_count: int
    correct_count: int

    @property
    def correct_percentage(self) -> int:
        return round(100 * self.correct_count / self.answer_count)


def count_unmatched_questions(
    *, case: Case | None = None, since: datetime | None = None
) -> QuerySet[CaseAttempt, Any]:
    """Return `case_id`, `language`, `text` and `ask_count`, the most frequent first.

    Letter case and surrounding punctuation do not tell questions apart.
    """
    attempts = CaseAttempt.objects.filter(
        case_id__in=[case.pk] if case else Case.objects.values("pk")
    )
    if since:
        attempts = attempts.filter(updated_at__gte=since)
    text = Lower(JsonPathTexts(F("actions"), Value(UNMATCHED_TEXT_PATH)))
    trimmed_text = Func(
        text, Value(" \u00a0\u202f\n?!."), function="btrim", output_field=TextField()
    )
    return (
        attempts.values("case_id", "language", text=trimmed_text)
        .annotate(ask_count=Count("*"))
        .order_by("-ask_count", "text", "case_id", "language")
    )


def list_question_results(*, specialty: str = "") -> list[QuestionResult]:
    """Return each question that has been answered, the lowest rate of correct answers first."""
    answer_counts = _count_quiz_results(ANSWERED_ID_PATH)
    correct_counts = _count_quiz_results(CORRECT_ID_PATH)
    questions = Question.objects.only("slug", "specialty", "stem_en", "stem_fr")
    results = [
        QuestionResult(question, answer_count, correct_counts.get(str(question.pk), 0))
        for question in (questions.filter(specialty=specialty) if specialty else questions)
        if (answer_count := answer_counts.get(str(question.pk)))
    ]
    return sorted(results, key=lambda result: (result.correct_percentage, -result.answer_count))


def _count_quiz_results(question_id_path: str) -> dict[str, int]:
    question_id = JsonPathTexts(F("results"), Value(question_id_path))
    rows = QuizAttempt.objects.values(question_id=question_id).annotate(result_count=Count("*"))
    return {row["question_id"]: row["result_count"] for row in rows}
