"""The tabs above every page of a case, and the lists of parts on those pages."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from django.urls import reverse

from content.admin.base import STATUS_TONES, get_status
from content.admin.layouts import OPTION_LAYOUTS, get_option_layout
from content.admin.links import get_add_url, get_change_url
from content.languages import get_any_translation
from content.models import MAIN_STEPS, Case, CaseNode, CaseOption, Diagnosis, Step

Badge = tuple[str, str]


@dataclass(frozen=True)
class PartRow:
    url: str
    label: str
    text: str
    badges: list[Badge]


@dataclass(frozen=True)
class PartList:
    """`field` is the name by which a publication problem refers to the list."""

    field: str
    title: str
    rows: list[PartRow]
    empty_text: str = "None yet."
    add_label: str = ""
    add_url: str = ""


def build_case_context(case: Case, active_tab: str) -> dict[str, Any]:
    nodes = {node.step: node for node in case.nodes.all()}
    tabs = [
        ("overview", "Overview", get_change_url(case)),
        *((step.value, step.label, get_change_url(nodes[step])) for step in MAIN_STEPS),
        (Step.EVENT.value, "Events", reverse("editing:case_events", args=[case.pk])),
        ("preview", "Preview", reverse("editing:case_preview", args=[case.pk])),
        ("publication", "Publication", reverse("editing:case_publication", args=[case.pk])),
    ]
    status = get_status(case)
    return {
        "case": case,
        "case_meta": case._meta,
        "case_tabs": tabs,
        "active_tab": active_tab,
        "status": status,
        "status_tone": STATUS_TONES[status],
    }


def list_node_parts(node: CaseNode) -> list[PartList]:
    if node.step == Step.DIAGNOSIS:
        rows = [_describe_diagnosis(diagnosis) for diagnosis in node.diagnoses.all()]
        add_url = get_add_url(Diagnosis, node)
        return [
            PartList("diagnoses", "Diagnoses", rows, add_label="Add diagnosis", add_url=add_url)
        ]
    options = node.options.select_related("topic", "event")
    noun = OPTION_LAYOUTS[node.step].noun
    option_list = PartList(
        "options",
        f"{noun.capitalize()}s",
        [_describe_option(option) for option in options if not option.disposition],
        add_label=f"Add {noun}",
        add_url=get_add_url(CaseOption, node),
    )
    if node.step == Step.MANAGEMENT:
        rows = [_describe_option(option) for option in options if option.disposition]
        return [PartList("dispositions", "Dispositions", rows), option_list]
    if node.step == Step.EVENT:
        rows = [_describe_option(option) for option in node.triggers.select_related("node")]
        empty_text = (
            "Nothing yet. Open an option of a step and choose this event as its consequence."
        )
        return [option_list, PartList("triggers", "Triggered by", rows, empty_text)]
    return [option_list]


def list_events(case: Case) -> PartList:
    rows = [
        PartRow(
            get_change_url(event),
            str(event),
            get_any_translation(event, "prompt"),
            [] if event.triggers.all() else [("Not triggered", "warning")],
        )
        for event in case.nodes.filter(step=Step.EVENT).prefetch_related("triggers")
    ]
    empty_text = "None yet. An event is what follows from a poor choice, such as a collapse."
    return PartList("events", "Events", rows, empty_text, "Add event", get_add_url(CaseNode, case))


def _describe_option(option: CaseOption) -> PartRow:
    badges = _select_badges(
        [
            (option.is_key, "Key", "primary"),
            (option.is_useful, get_option_layout(option).useful_label, "success"),
            (option.is_harmful, "Harmful", "danger"),
            (option.event, "Event", "warning"),
            (option.image_id, "Image", "info"),
            (option.cost, f"Cost {option.cost}", ""),
            (option.points, f"Points {option.points}", ""),
        ]
    )
    text = get_any_translation(option, "reply") or get_any_translation(option, "explanation")
    return PartRow(get_change_url(option), str(option), text, badges)


def _describe_diagnosis(diagnosis: Diagnosis) -> PartRow:
    badges = _select_badges(
        [
            (diagnosis.is_correct, "Correct", "success"),
            (diagnosis.must_not_miss, "Must not miss", "danger"),
            (True, diagnosis.get_plausibility_display(), ""),
        ]
    )
    rationale = get_any_translation(diagnosis, "rationale")
    return PartRow(get_change_url(diagnosis), str(diagnosis), rationale, badges)


def _select_badges(candidates: Iterable[tuple[object, str, str]]) -> list[Badge]:
    return [(text, tone) for applies, text, tone in candidates if applies]
