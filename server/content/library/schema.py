"""The YAML format of docs/library-format.md. Validated keys are model field names."""

from collections.abc import Iterator
from typing import Any

from rest_framework import serializers

from content.languages import LANGUAGES
from content.models import (
    VITAL_SIGN_FIELDS,
    Case,
    CaseNode,
    CaseOption,
    Diagnosis,
    Disposition,
    Evidence,
    HistoryTopic,
    Question,
    Sheet,
    Vignette,
)
from content.models.base import MAX_PART_SLUG_LENGTH, MAX_SLUG_LENGTH
from content.models.topics import MAX_TOPIC_ID_LENGTH

AnyField = serializers.Field[Any, Any, Any, Any]

ITEM_KEYS = ("slug", "specialty", "premium", "source_citation", "reviewed_at")
OUTCOME_KEYS = ("label", "useful", "harmful", "explanation", "event")


def find_unknown_keys(field: AnyField, data: object, path: str = "") -> Iterator[str]:
    """Yield the dotted path of each key of `data` that `field` does not declare."""
    if isinstance(field, serializers.ListSerializer) and field.child and isinstance(data, list):
        for index, element in enumerate(data):
            yield from find_unknown_keys(field.child, element, f"{path}{index}.")
    elif isinstance(field, serializers.Serializer) and isinstance(data, dict):
        for key, value in data.items():
            if key in field.fields:
                yield from find_unknown_keys(field.fields[key], value, f"{path}{key}.")
            else:
                yield f"{path}{key}"


class Translations(serializers.Serializer[Any]):
    """Maps `name: {en, fr}` to the model fields `name_en` and `name_fr`, with their rules."""

    parent: Any

    def __init__(self) -> None:
        super().__init__(source="*", required=False)

    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for language in LANGUAGES:
            name = f"{self.field_name}_{language}"
            model_field = self.parent.Meta.model._meta.get_field(name)
            field_class, options = self.parent.build_standard_field(name, model_field)
            fields[language] = field_class(source=name, **options)
        return fields


class Schema(serializers.ModelSerializer[Any]):
    """A key that names no model field names a translated pair of them."""

    def build_unknown_field(self, field_name: str, model_class: Any) -> Any:
        return Translations, {}


class ItemSchema(Schema):
    slug = serializers.SlugField(max_length=MAX_SLUG_LENGTH)


class TopicSchema(Schema):
    id = serializers.SlugField(max_length=MAX_TOPIC_ID_LENGTH)

    class Meta:
        model = HistoryTopic
        fields = ("id", "label", "default_reply", "keywords")


class SheetSchema(ItemSchema):
    class Meta:
        model = Sheet
        fields = (*ITEM_KEYS, "title", *Sheet.SECTION_FIELDS)


class ChoiceSchema(serializers.Serializer[Any]):
    en = serializers.CharField(allow_blank=True, default="")
    fr = serializers.CharField(allow_blank=True, default="")
    correct = serializers.BooleanField(default=False)


class ChoiceItemSchema(ItemSchema):
    related_sheet = serializers.SlugField(required=False)


class VignetteSchema(ChoiceItemSchema):
    choices: AnyField = serializers.ListSerializer(
        child=ChoiceSchema(), source="options", max_length=Vignette.MAX_OPTION_COUNT
    )

    class Meta:
        model = Vignette
        fields = (*ITEM_KEYS, "text", "choices", "must_not_miss", "explanation", "related_sheet")


class QuestionSchema(ChoiceItemSchema):
    options: AnyField = serializers.ListSerializer(
        child=ChoiceSchema(), max_length=Question.MAX_OPTION_COUNT
    )

    class Meta:
        model = Question
        fields = (*ITEM_KEYS, "stem", "options", "explanation", "related_sheet")


class VitalSignsSchema(Schema):
    class Meta:
        model = Case
        fields = VITAL_SIGN_FIELDS


class PartSchema(Schema):
    id = serializers.SlugField(source="slug", max_length=MAX_PART_SLUG_LENGTH)


class OutcomeSchema(Schema):
    useful = serializers.BooleanField(source="is_useful", required=False)
    harmful = serializers.BooleanField(source="is_harmful", required=False)
    event = serializers.SlugField(required=False)


class HistoryItemSchema(PartSchema):
    topic = serializers.SlugField(required=False)
    key = serializers.BooleanField(source="is_key", required=False)

    class Meta:
        model = CaseOption
        fields = ("id", "topic", "keywords", "label", "reply", "key", "explanation")


class ImageSchema(Schema):
    file = serializers.RegexField(r"^[\w-]+\.\w+$", source="image")

    class Meta:
        model = CaseOption
        fields = ("file", "alt_text")


class ExamSchema(PartSchema, OutcomeSchema):
    image = ImageSchema(source="*", required=False)

    class Meta:
        model = CaseOption
        fields: tuple[str, ...] = ("id", *OUTCOME_KEYS, "priority", "reply", "image")


class InvestigationSchema(ExamSchema):
    class Meta(ExamSchema.Meta):
        fields = (*ExamSchema.Meta.fields, "cost")


class DispositionSchema(OutcomeSchema):
    disposition = serializers.ChoiceField(Disposition.choices)

    class Meta:
        model = CaseOption
        fields = ("disposition", *OUTCOME_KEYS, "priority")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "slug": Disposition(attrs["disposition"]).option_slug}


class ActionSchema(PartSchema, OutcomeSchema):
    class Meta:
        model = CaseOption
        fields = ("id", *OUTCOME_KEYS, "priority")


class EventChoiceSchema(PartSchema, OutcomeSchema):
    class Meta:
        model = CaseOption
        fields = ("id", *OUTCOME_KEYS, "reply", "points")


class EvidenceSchema(Schema):
    option = serializers.SlugField()

    class Meta:
        model = Evidence
        fields = ("option", "direction", "text")


class DiagnosisSchema(PartSchema):
    correct = serializers.BooleanField(source="is_correct", required=False)
    evidence = EvidenceSchema(many=True, required=False)

    class Meta:
        model = Diagnosis
        fields = (
            *("id", "label", "synonyms", "correct", "plausibility", "must_not_miss"),
            *("rationale", "evidence"),
        )


class StepSchema(Schema):
    class Meta:
        model = CaseNode
        fields: tuple[str, ...] = ("prompt", "options")


class HistoryStepSchema(StepSchema):
    default_topics = serializers.ListField(child=serializers.SlugField(), required=False)
    options = HistoryItemSchema(many=True, required=False)

    class Meta(StepSchema.Meta):
        fields = (*StepSchema.Meta.fields, "default_topics")


class ExamStepSchema(StepSchema):
    options = ExamSchema(many=True, required=False)


class InvestigationStepSchema(StepSchema):
    options = InvestigationSchema(many=True, required=False)


class DiagnosisStepSchema(StepSchema):
    options = DiagnosisSchema(many=True, required=False, source="diagnoses")


class ManagementStepSchema(StepSchema):
    dispositions = DispositionSchema(many=True, required=False)
    options = ActionSchema(many=True, required=False)

    class Meta(StepSchema.Meta):
        fields = (*StepSchema.Meta.fields, "dispositions")


class EventSchema(PartSchema):
    vital_signs = VitalSignsSchema(source="*", required=False)
    options = EventChoiceSchema(many=True, required=False)

    class Meta:
        model = CaseNode
        fields = ("id", "time_label", "title", "prompt", "vital_signs", "options")


class CaseSchema(ItemSchema):
    vital_signs = VitalSignsSchema(source="*", required=False)
    related_sheets = serializers.ListField(child=serializers.SlugField(), required=False)
    similar_cases = serializers.ListField(child=serializers.SlugField(), required=False)
    history = HistoryStepSchema(required=False)
    exam = ExamStepSchema(required=False)
    investigation = InvestigationStepSchema(required=False)
    diagnosis = DiagnosisStepSchema(required=False)
    management = ManagementStepSchema(required=False)
    events = EventSchema(many=True, required=False)

    class Meta:
        model = Case
        fields = (
            *ITEM_KEYS,
            *("difficulty", "title", "summary", "patient_summary", "setting", "age_group"),
            *("vital_signs", "cost_budget", "expert_summary", "related_sheets", "similar_cases"),
            *("history", "exam", "investigation", "diagnosis", "management", "events"),
        )
