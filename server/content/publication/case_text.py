"""Which text a case needs for one language to be complete."""

from collections.abc import Iterator
from functools import partial

from content.languages import get_any_translation, get_translation
from content.models import CaseOption, Step
from content.publication.drafts import CaseDraft
from content.publication.problems import Problem, find_empty_fields, list_complete_languages

CASE_FIELDS = ("title", "summary", "patient_summary", "setting", "expert_summary")
NODE_FIELDS: dict[str, tuple[str, ...]] = {
    Step.HISTORY: ("prompt",),
    Step.EVENT: ("title", "prompt"),
}


def list_case_languages(draft: CaseDraft) -> list[str]:
    return list_complete_languages(partial(find_missing_case_text, draft))


def find_missing_case_text(draft: CaseDraft, language: str) -> Iterator[Problem]:
    yield from find_empty_fields(draft.case, CASE_FIELDS, language)
    for node in draft.nodes:
        yield from find_empty_fields(node, NODE_FIELDS.get(node.step, ()), language)
    for option in draft.options:
        yield from find_empty_fields(option, _list_required_fields(option, language), language)
    for topic in draft.default_topics:
        # A topic with no default reply at all is reported on the case, not as a translation gap.
        if get_any_translation(topic, "default_reply"):
            yield from find_empty_fields(topic, ("label", "keywords", "default_reply"), language)
    for diagnosis in draft.diagnoses:
        yield from find_empty_fields(diagnosis, ("label", "rationale"), language)
        for evidence in diagnosis.evidence.all():
            yield from find_empty_fields(evidence, ("text",), language)


def _list_required_fields(option: CaseOption, language: str) -> list[str]:
    if option.node.step == Step.HISTORY:
        own_fields = [
            field
            for field in ("label", "keywords")
            if not (option.topic and get_translation(option.topic, field, language))
        ]
        return [*own_fields, "reply", "explanation"] if option.is_key else [*own_fields, "reply"]
    if option.node.step == Step.MANAGEMENT:
        return ["label", "explanation"]
    fields = ["label", "reply", "explanation"]
    return [*fields, "alt_text"] if option.image_id else fields
