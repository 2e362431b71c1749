"""The JSON of list items. `content.api.serializers` describes the same shapes for OpenAPI."""

from functools import partial

from common.serializers import format_timestamp, to_camel_case
from content.languages import choose_language, get_translation
from content.models import (
    CaseVersion,
    ChoiceItem,
    ContentItem,
    HistoryTopic,
    Question,
    Sheet,
    Vignette,
)
from content.publication.item_checks import choose_item_language
from content.publication.snapshots import JsonObject, serialize_provenance


def serialize_case_summary(version: CaseVersion, language: str, has_premium: bool) -> JsonObject:
    return {
        "id": str(version.case_id),
        "version": version.number,
        "premium": version.premium,
        "locked": version.premium and not has_premium,
        **version.metadata[choose_language(language, version.metadata)],
    }


def serialize_topic(topic: HistoryTopic, language: str, has_premium: bool) -> JsonObject:
    get_text = partial(get_translation, topic, language=choose_item_language(topic, language))
    # A case can rely on a language's keywords while it has its own label for the topic.
    keywords = get_translation(topic, "keywords", language) or get_text("keywords")
    return {"id": topic.pk, "label": get_text("label"), "keywords": keywords}


def serialize_sheet(sheet: Sheet, language: str, has_premium: bool) -> JsonObject:
    get_text = partial(get_translation, sheet, language=choose_item_language(sheet, language))
    sections = {to_camel_case(field): get_text(field) for field in Sheet.SECTION_FIELDS}
    return {**_serialize_item(sheet, has_premium, sections), "title": get_text("title")}


def serialize_vignette(vignette: Vignette, language: str, has_premium: bool) -> JsonObject:
    language = choose_item_language(vignette, language)
    body = {
        "text": get_translation(vignette, "text", language),
        "choices": get_translation(vignette, "options", language),
        "correctIndex": vignette.correct_indexes[0],
        "mustNotMiss": vignette.must_not_miss,
        **_serialize_feedback(vignette, language),
    }
    return _serialize_item(vignette, has_premium, body)


def serialize_question(question: Question, language: str, has_premium: bool) -> JsonObject:
    language = choose_item_language(question, language)
    body = {
        "stem": get_translation(question, "stem", language),
        "options": get_translation(question, "options", language),
        "correctIndexes": question.correct_indexes,
        "multi": len(question.correct_indexes) > 1,
        **_serialize_feedback(question, language),
    }
    return _serialize_item(question, has_premium, body)


def _serialize_feedback(item: ChoiceItem, language: str) -> JsonObject:
    return {
        "explanation": get_translation(item, "explanation", language),
        "relatedSheetId": str(item.related_sheet_id) if item.related_sheet_id else None,
    }


def _serialize_item(item: ContentItem, has_premium: bool, body: JsonObject) -> JsonObject:
    """Return the item's metadata, with `body` only if the item is not locked."""
    is_locked = item.premium and not has_premium
    metadata = {
        "id": str(item.pk),
        "specialty": item.specialty,
        "premium": item.premium,
        "updatedAt": format_timestamp(item.updated_at),
        "locked": is_locked,
    }
    return metadata if is_locked else {**metadata, **body, **serialize_provenance(item)}
