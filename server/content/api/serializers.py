"""Query validation, and the OpenAPI description of the responses.

Responses are not built by these classes; a test validates them against the generated schema.
"""

from typing import Any

from drf_spectacular.utils import (
    PolymorphicProxySerializer,
    extend_schema_field,
    inline_serializer,
)
from rest_framework import serializers

from common.choices import Language, Specialty
from common.serializers import CamelCaseSerializer, TimestampField
from content.models import AgeGroup, Direction, Disposition, Plausibility, Step


class LanguageQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Language.values, default=Language.ENGLISH.value)


class PageQuerySerializer(LanguageQuerySerializer):
    cursor = serializers.UUIDField(required=False, help_text="`next` of the previous page.")


class TopicPageQuerySerializer(LanguageQuerySerializer):
    cursor = serializers.SlugField(required=False, help_text="`next` of the previous page.")


class VersionQuerySerializer(serializers.Serializer[Any]):
    version = serializers.IntegerField(
        required=False, min_value=1, help_text="A version on which the learner has an attempt."
    )


class CaseQuerySerializer(LanguageQuerySerializer, VersionQuerySerializer):
    pass


@extend_schema_field({"type": "boolean", "enum": [True]}, component_name="Locked")
class LockedField(serializers.BooleanField):
    pass


@extend_schema_field({"type": "boolean", "enum": [False]}, component_name="Unlocked")
class UnlockedField(serializers.BooleanField):
    pass


class TextListField(serializers.ListField):
    child = serializers.CharField()


class LabelledSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]


class ProvenanceSerializer(CamelCaseSerializer):
    source_citation = serializers.CharField()
    reviewed_at = serializers.DateField(allow_null=True)


class ContentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    specialty = serializers.ChoiceField(Specialty.choices)
    premium = serializers.BooleanField()


class VitalSignsSerializer(CamelCaseSerializer):
    heart_rate = serializers.IntegerField()
    systolic_pressure = serializers.IntegerField()
    diastolic_pressure = serializers.IntegerField()
    respiratory_rate = serializers.IntegerField()
    oxygen_saturation = serializers.IntegerField()
    temperature = serializers.FloatField()


class CaseImageSerializer(CamelCaseSerializer):
    id = serializers.CharField(help_text="Changes with the image's bytes.")
    alt_text = serializers.CharField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class CaseOptionSerializer(LabelledSerializer):
    keywords = TextListField()
    topic_id = serializers.CharField(allow_null=True)
    reply = serializers.CharField(
        help_text="In a result: one finding a line, abnormal values between ** and **."
    )
    is_key = serializers.BooleanField()
    is_useful = serializers.BooleanField(
        help_text="On a disposition: accepted. On an event's option: the best choice."
    )
    is_harmful = serializers.BooleanField()
    cost_weight = serializers.IntegerField()
    explanation = serializers.CharField()
    points = serializers.IntegerField()
    priority = serializers.IntegerField()
    next_node_id = serializers.CharField(allow_null=True)
    disposition = serializers.ChoiceField(Disposition.choices, allow_null=True)
    image = CaseImageSerializer(allow_null=True)


class CaseNodeSerializer(CamelCaseSerializer):
    id = serializers.CharField(help_text="Equal to `step`, except on an event.")
    step = serializers.ChoiceField(Step.choices)
    prompt = serializers.CharField()
    title = serializers.CharField()
    time_label = serializers.CharField()
    vital_signs = VitalSignsSerializer(allow_null=True)
    options = CaseOptionSerializer(many=True)


class EvidenceSerializer(CamelCaseSerializer):
    option_id = serializers.CharField()
    direction = serializers.ChoiceField(Direction.choices)
    text = serializers.CharField()


class DiagnosisOptionSerializer(LabelledSerializer):
    synonyms = TextListField()
    is_correct = serializers.BooleanField()
    plausibility = serializers.ChoiceField(Plausibility.choices)
    must_not_miss = serializers.BooleanField()
    rationale = serializers.CharField()
    evidence = EvidenceSerializer(many=True)


class CaseSummarySerializer(ContentSerializer):
    locked = serializers.BooleanField()
    title = serializers.CharField()
    summary = serializers.CharField()
    patient_summary = serializers.CharField()
    difficulty = serializers.IntegerField()
    version = serializers.IntegerField()


class LockedCaseSerializer(CaseSummarySerializer):
    locked = LockedField()


class CaseDetailSerializer(CaseSummarySerializer, ProvenanceSerializer):
    locked = UnlockedField()
    language = serializers.ChoiceField(
        Language.choices, help_text="Differs from the requested language when that is incomplete."
    )
    setting = serializers.CharField()
    age_group = serializers.ChoiceField(AgeGroup.choices)
    vital_signs = VitalSignsSerializer(allow_null=True)
    cost_budget = serializers.IntegerField()
    expert_summary = serializers.CharField()
    start_node_id = serializers.CharField()
    nodes = CaseNodeSerializer(many=True)
    diagnoses = DiagnosisOptionSerializer(many=True)
    related_sheet_ids = serializers.ListField(child=serializers.UUIDField())
    similar_case_ids = serializers.ListField(child=serializers.UUIDField())


class HistoryTopicSerializer(LabelledSerializer):
    keywords = TextListField()


class LockedItemSerializer(ContentSerializer):
    locked = LockedField()
    updated_at = TimestampField()


class UnlockedItemSerializer(ContentSerializer, ProvenanceSerializer):
    locked = UnlockedField()
    updated_at = TimestampField()


class ChoiceItemSerializer(UnlockedItemSerializer):
    explanation = serializers.CharField()
    related_sheet_id = serializers.UUIDField(allow_null=True)


class LockedVignetteSerializer(LockedItemSerializer):
    pass


class VignetteSerializer(ChoiceItemSerializer):
    text = serializers.CharField()
    choices = TextListField()
    correct_index = serializers.IntegerField()
    must_not_miss = serializers.BooleanField()


class LockedQuestionSerializer(LockedItemSerializer):
    pass


class QuestionSerializer(ChoiceItemSerializer):
    stem = serializers.CharField()
    options = TextListField()
    correct_indexes = serializers.ListField(child=serializers.IntegerField())
    multi = serializers.BooleanField()


class LockedSheetSerializer(LockedItemSerializer):
    title = serializers.CharField()


class SheetSerializer(UnlockedItemSerializer):
    title = serializers.CharField()
    pathophysiology = serializers.CharField()
    key_points = serializers.CharField()
    red_flags = serializers.CharField()
    course_of_action = serializers.CharField()


def describe_union(name: str, *members: type[CamelCaseSerializer]) -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(name, list(members), resource_type_field_name=None)


def describe_page(name: str, item: serializers.Serializer[Any]) -> serializers.Serializer[Any]:
    return inline_serializer(
        f"{name}Page",
        {
            "results": serializers.ListField(child=item),
            "next": serializers.CharField(allow_null=True, help_text="The next page's cursor."),
        },
    )


CASE_RESPONSE = describe_union("CaseResult", CaseDetailSerializer, LockedCaseSerializer)
CASE_PAGE = describe_page("Case", CaseSummarySerializer())
TOPIC_PAGE = describe_page("HistoryTopic", HistoryTopicSerializer())
SHEET_PAGE = describe_page(
    "Sheet", describe_union("SheetResult", SheetSerializer, LockedSheetSerializer)
)
VIGNETTE_PAGE = describe_page(
    "Vignette", describe_union("VignetteResult", VignetteSerializer, LockedVignetteSerializer)
)
QUESTION_PAGE = describe_page(
    "Question", describe_union("QuestionResult", QuestionSerializer, LockedQuestionSerializer)
)
