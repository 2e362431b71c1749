"""Converts a case's draft to the JSON that a `CaseVersion` stores and the API serves."""

from functools import partial
from typing import Any

from content.languages import get_translation
from content.models import Case, CaseNode, CaseOption, ContentItem, Diagnosis, Step, VitalSigns
from content.publication.drafts import CaseDraft

DEFAULT_OPTION_PREFIX = "default-"

JsonObject = dict[str, Any]


def serialize_provenance(item: ContentItem) -> JsonObject:
    return {
        "sourceCitation": item.source_citation,
        "reviewedAt": item.reviewed_at.isoformat() if item.reviewed_at else None,
    }


def serialize_case_metadata(case: Case, language: str) -> JsonObject:
    get_text = partial(get_translation, case, language=language)
    return {
        "title": get_text("title"),
        "summary": get_text("summary"),
        "patientSummary": get_text("patient_summary"),
        "specialty": case.specialty,
        "difficulty": case.difficulty,
    }


def serialize_case_body(draft: CaseDraft, language: str) -> JsonObject:
    case = draft.case
    return {
        "language": language,
        "setting": get_translation(case, "setting", language),
        "ageGroup": case.age_group,
        "vitalSigns": _serialize_vital_signs(case),
        "costBudget": case.cost_budget,
        "expertSummary": get_translation(case, "expert_summary", language),
        "startNodeId": Step.HISTORY.value,
        "nodes": [_serialize_node(draft, node, language) for node in draft.nodes],
        "diagnoses": [_serialize_diagnosis(diagnosis, language) for diagnosis in draft.diagnoses],
        "relatedSheetIds": [str(sheet_id) for sheet_id in draft.related_sheet_ids],
        "similarCaseIds": [str(similar_case.pk) for similar_case in case.similar_cases.all()],
        **serialize_provenance(case),
    }


def _serialize_vital_signs(record: VitalSigns) -> JsonObject | None:
    if record.temperature is None:
        return None
    return {
        "heartRate": record.heart_rate,
        "systolicPressure": record.systolic_pressure,
        "diastolicPressure": record.diastolic_pressure,
        "respiratoryRate": record.respiratory_rate,
        "oxygenSaturation": record.oxygen_saturation,
        "temperature": float(record.temperature),
    }


def _serialize_node(draft: CaseDraft, node: CaseNode, language: str) -> JsonObject:
    get_text = partial(get_translation, node, language=language)
    options = list(node.options.all())
    if node.step == Step.HISTORY:
        options += _build_default_options(draft)
    return {
        "id": node.slug,
        "step": node.step,
        "prompt": get_text("prompt"),
        "title": get_text("title"),
        "timeLabel": get_text("time_label"),
        "vitalSigns": _serialize_vital_signs(node),
        "options": [_serialize_option(option, language) for option in options],
    }


def _build_default_options(draft: CaseDraft) -> list[CaseOption]:
    return [
        CaseOption(
            slug=f"{DEFAULT_OPTION_PREFIX}{topic.pk}",
            topic=topic,
            reply_en=topic.default_reply_en,
            reply_fr=topic.default_reply_fr,
        )
        for topic in draft.default_topics
    ]


def _serialize_option(option: CaseOption, language: str) -> JsonObject:
    get_text = partial(get_translation, option, language=language)
    topic_label = get_translation(option.topic, "label", language) if option.topic else ""
    return {
        "id": option.slug,
        "label": get_text("label") or topic_label,
        "keywords": get_text("keywords"),
        "topicId": option.topic_id,
        "reply": get_text("reply"),
        "isKey": option.is_key,
        "isUseful": option.is_useful,
        "isHarmful": option.is_harmful,
        "costWeight": option.cost,
        "explanation": get_text("explanation"),
        "points": option.points,
        "priority": option.priority,
        "nextNodeId": option.event.slug if option.event else None,
        "disposition": option.disposition or None,
        "image": _serialize_image(option, language),
    }


def _serialize_image(option: CaseOption, language: str) -> JsonObject | None:
    if option.image is None:
        return None
    return {
        "id": option.image.pk,
        "altText": get_translation(option, "alt_text", language),
        "width": option.image.width,
        "height": option.image.height,
    }


def _serialize_diagnosis(diagnosis: Diagnosis, language: str) -> JsonObject:
    get_text = partial(get_translation, diagnosis, language=language)
    return {
        "id": diagnosis.slug,
        "label": get_text("label"),
        "synonyms": get_text("synonyms"),
        "isCorrect": diagnosis.is_correct,
        "plausibility": diagnosis.plausibility,
        "mustNotMiss": diagnosis.must_not_miss,
        "rationale": get_text("rationale"),
        "evidence": [
            {
                "optionId": evidence.option.slug,
                "direction": evidence.direction,
                "text": get_translation(evidence, "text", language),
            }
            for evidence in diagnosis.evidence.all()
        ],
    }
