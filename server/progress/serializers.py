from typing import Any

from django.utils import timezone
from rest_framework import serializers

from common.choices import Language, Specialty
from common.serializers import CamelCaseSerializer, TimestampField, format_timestamp
from content.models import Question, Vignette
from progress.cursors import Cursor
from progress.fields import (
    JsonListField,
    JsonObjectSerializer,
    JsonTimestampField,
    JsonUUIDField,
    VerbatimTextField,
)
from progress.merging import MAX_CONFLICTING_NOTE_LENGTH
from progress.models import AttemptStatus, Confidence, HypothesisStep, RecordKind

MAX_ACTION_COUNT = 500
MAX_QUESTION_LENGTH = 300
MAX_NOTE_LENGTH = 2000
MAX_SLUG_LENGTH = 200
MAX_SELECTED_OPTION_COUNT = 200
MAX_DIFFERENTIAL_COUNT = 5
MAX_HYPOTHESIS_COUNT = 10
MAX_CASE_VERSION = 2**31 - 1
MAX_VIGNETTE_COUNT = 10
FLASH_TIMEOUT_MS = 60_000
MAX_QUIZ_QUESTION_COUNT = 40


def create_slug_field(**options: Any) -> serializers.CharField:
    return VerbatimTextField(max_length=MAX_SLUG_LENGTH, **options)


def create_text_field(max_length: int, **options: Any) -> serializers.CharField:
    return VerbatimTextField(max_length=max_length, allow_blank=True, **options)


def create_step_score_field() -> serializers.IntegerField:
    return serializers.IntegerField(min_value=-1000, max_value=30, required=False)


class RecordSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="record_id", read_only=True)
    updated_at = TimestampField()


class AttemptActionSerializer(JsonObjectSerializer):
    at = JsonTimestampField()
    node_id = create_slug_field()
    option_ids = JsonListField(child=create_slug_field(), max_length=MAX_SELECTED_OPTION_COUNT)
    free_text = create_text_field(MAX_QUESTION_LENGTH, allow_null=True, default=None)


class HypothesisSerializer(JsonObjectSerializer):
    step = serializers.ChoiceField(HypothesisStep.choices)
    diagnosis_id = create_slug_field()


class ScoreByStepSerializer(JsonObjectSerializer):
    history = create_step_score_field()
    exam = create_step_score_field()
    investigation = create_step_score_field()
    diagnosis = create_step_score_field()
    management = create_step_score_field()
    event = create_step_score_field()


class CaseAttemptSerializer(RecordSerializer):
    case_id = serializers.UUIDField()
    case_version = serializers.IntegerField(min_value=1, max_value=MAX_CASE_VERSION)
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)
    status = serializers.ChoiceField(AttemptStatus.choices)
    current_node_id = create_slug_field(allow_blank=True)
    actions = JsonListField(child=AttemptActionSerializer(), max_length=MAX_ACTION_COUNT)
    differentials = JsonListField(
        child=create_slug_field(), max_length=MAX_DIFFERENTIAL_COUNT, default=list
    )
    final_diagnosis_id = create_slug_field(allow_null=True, required=False)
    hypotheses = JsonListField(
        child=HypothesisSerializer(), max_length=MAX_HYPOTHESIS_COUNT, default=list
    )
    confidence = serializers.ChoiceField(Confidence.choices, allow_null=True, required=False)
    score_by_step = ScoreByStepSerializer(required=False)
    total_score = serializers.IntegerField(
        min_value=0, max_value=100, allow_null=True, required=False
    )
    started_at = TimestampField()
    completed_at = TimestampField(allow_null=True, required=False)


class PracticeRecordSerializer(RecordSerializer):
    started_at = TimestampField(default=timezone.now)
    finished_at = TimestampField(allow_null=True, required=False)
    updated_at = TimestampField(default=timezone.now)


class FlashAnswerSerializer(JsonObjectSerializer):
    vignette_id = JsonUUIDField()
    chosen_index = serializers.IntegerField(
        min_value=0, max_value=Vignette.MAX_OPTION_COUNT - 1, allow_null=True, default=None
    )
    correct = serializers.BooleanField()
    ms = serializers.IntegerField(min_value=0, max_value=FLASH_TIMEOUT_MS)
    specialty = serializers.ChoiceField(Specialty.choices, required=False)
    answered_at = JsonTimestampField(required=False)
    item_updated_at = JsonTimestampField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "specialty" in attrs and "itemUpdatedAt" in attrs:
            return attrs
        vignette = Vignette.objects.filter(pk=attrs["vignetteId"]).first()
        if vignette is None:
            message = "An unknown vignetteId requires specialty and itemUpdatedAt."
            raise serializers.ValidationError(message, code="required")
        item_updated_at = format_timestamp(vignette.updated_at)
        return {"specialty": vignette.specialty, "itemUpdatedAt": item_updated_at, **attrs}


class FlashSessionSerializer(PracticeRecordSerializer):
    vignette_ids = JsonListField(
        child=JsonUUIDField(), max_length=MAX_VIGNETTE_COUNT, required=False
    )
    answers = JsonListField(child=FlashAnswerSerializer(), max_length=MAX_VIGNETTE_COUNT)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs.setdefault("vignette_ids", [answer["vignetteId"] for answer in attrs["answers"]])
        for answer in attrs["answers"]:
            answer.setdefault("answeredAt", format_timestamp(attrs["started_at"]))
        return attrs


class QuizResultSerializer(JsonObjectSerializer):
    question_id = JsonUUIDField()
    correct = serializers.BooleanField()
    specialty = serializers.ChoiceField(Specialty.choices)
    answered_at = JsonTimestampField()
    item_updated_at = JsonTimestampField()


class QuizAttemptSerializer(PracticeRecordSerializer):
    question_ids = JsonListField(child=JsonUUIDField(), max_length=MAX_QUIZ_QUESTION_COUNT)
    answers = JsonListField(
        child=JsonListField(
            child=serializers.IntegerField(min_value=0, max_value=Question.MAX_OPTION_COUNT - 1),
            max_length=Question.MAX_OPTION_COUNT,
        ),
        max_length=MAX_QUIZ_QUESTION_COUNT,
    )
    results = JsonListField(
        child=QuizResultSerializer(), max_length=MAX_QUIZ_QUESTION_COUNT, default=list
    )
    correct_count = serializers.IntegerField(min_value=0, max_value=MAX_QUIZ_QUESTION_COUNT)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        question_count = len(attrs["question_ids"])
        counts_by_field = {
            "answers": len(attrs["answers"]),
            "results": len(attrs["results"]),
            "correctCount": attrs["correct_count"],
        }
        for name, count in counts_by_field.items():
            if count > question_count:
                message = f"Counts {count} items, but questionIds has {question_count}."
                raise serializers.ValidationError({name: message})
        return attrs


class SheetNoteSerializer(RecordSerializer):
    bookmarked = serializers.BooleanField()
    note = create_text_field(MAX_NOTE_LENGTH)
    conflicting_note = serializers.CharField(read_only=True, allow_null=True)
    base_note = create_text_field(
        MAX_NOTE_LENGTH,
        write_only=True,
        required=False,
        help_text="The text that the phone last had from the server.",
    )
    dismissed_note = create_text_field(
        MAX_CONFLICTING_NOTE_LENGTH,
        write_only=True,
        required=False,
        allow_null=True,
        help_text="Clears conflictingNote if it still equals this text.",
    )


class DeletionSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(RecordKind.choices)
    id = serializers.UUIDField(source="record_id")


class ChangePageSerializer(CamelCaseSerializer):
    attempts = CaseAttemptSerializer(many=True)
    flash_sessions = FlashSessionSerializer(many=True)
    quiz_attempts = QuizAttemptSerializer(many=True)
    notes = SheetNoteSerializer(many=True)
    deletions = DeletionSerializer(many=True)
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()


class ChangeQuerySerializer(CamelCaseSerializer):
    cursor = serializers.RegexField(r"^[0-9]{1,18}\.[0-9]{1,18}$", required=False, allow_blank=True)

    def validate_cursor(self, cursor: str) -> Cursor | None:
        return Cursor(*map(int, cursor.split("."))) if cursor else None
