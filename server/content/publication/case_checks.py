from collections.abc import Iterable, Iterator
from functools import partial

from content.languages import get_any_translation
from content.models import (
    FINDING_STEPS,
    MAIN_STEPS,
    VITAL_SIGN_FIELDS,
    CaseNode,
    CaseOption,
    Disposition,
    Step,
    VitalSigns,
)
from content.publication.case_text import find_missing_case_text
from content.publication.drafts import CaseDraft
from content.publication.problems import Problem, find_language_problems


def find_case_problems(draft: CaseDraft) -> list[Problem]:
    """Return every reason for which `draft` cannot be published."""
    return [
        *_check_steps(draft),
        *_check_options(draft),
        *_check_topics(draft),
        *_check_evidence(draft),
        *_check_branches(draft),
        *_check_vital_signs(draft.case),
        *find_language_problems(partial(find_missing_case_text, draft)),
    ]


def _check_steps(draft: CaseDraft) -> Iterator[Problem]:
    existing_steps = {node.step for node in draft.nodes}
    for step in MAIN_STEPS:
        if step not in existing_steps:
            yield Problem(draft.case, "nodes", f"The {step.label} step is missing.")
    checks = {
        Step.HISTORY: _check_history,
        Step.EXAM: _check_exam,
        Step.INVESTIGATION: _check_investigations,
        Step.DIAGNOSIS: _check_diagnoses,
        Step.MANAGEMENT: _check_management,
        Step.EVENT: _check_event,
    }
    for node in draft.nodes:
        yield from checks[Step(node.step)](node)


def _check_history(node: CaseNode) -> Iterator[Problem]:
    if not any(option.is_key for option in node.options.all()):
        yield Problem(node, "options", "No history item is marked as a key item.")


def _check_exam(node: CaseNode) -> Iterator[Problem]:
    if not _list_useful_options(node):
        yield Problem(node, "options", "No examination is marked as useful.")


def _check_investigations(node: CaseNode) -> Iterator[Problem]:
    useful_tests = _list_useful_options(node)
    if not useful_tests:
        yield Problem(node, "options", "No test is marked as useful.")
    total_cost, budget = sum(test.cost for test in useful_tests), node.case.cost_budget
    if total_cost > budget:
        message = f"The useful tests cost {total_cost}, which is over the budget of {budget}."
        yield Problem(node.case, "cost_budget", message)


def _check_diagnoses(node: CaseNode) -> Iterator[Problem]:
    correct_count = sum(diagnosis.is_correct for diagnosis in node.diagnoses.all())
    if correct_count != 1:
        message = f"Exactly one diagnosis must be correct, not {correct_count}."
        yield Problem(node, "diagnoses", message)


def _check_management(node: CaseNode) -> Iterator[Problem]:
    existing_dispositions = {option.disposition for option in node.options.all()}
    for disposition in Disposition:
        if disposition not in existing_dispositions:
            yield Problem(node, "dispositions", f"The disposition “{disposition}” is missing.")
    useful_options = _list_useful_options(node)
    if not any(option.disposition for option in useful_options):
        yield Problem(node, "dispositions", "No disposition is marked as accepted.")
    if all(option.disposition for option in useful_options):
        yield Problem(node, "options", "No action is marked as useful.")


def _check_event(node: CaseNode) -> Iterator[Problem]:
    if len(node.options.all()) < 2:
        yield Problem(node, "options", "An event needs at least two choices.")
    if not _list_useful_options(node):
        yield Problem(node, "options", "No choice is marked as the best one.")
    yield from _check_vital_signs(node)


def _list_useful_options(node: CaseNode) -> list[CaseOption]:
    return [option for option in node.options.all() if option.is_useful]


def _check_vital_signs(record: VitalSigns) -> Iterator[Problem]:
    empty_fields = [field for field in VITAL_SIGN_FIELDS if getattr(record, field) is None]
    if len(empty_fields) < len(VITAL_SIGN_FIELDS):
        for field in empty_fields:
            yield Problem(record, field, "Give all six vital signs, or none.")


def _check_options(draft: CaseDraft) -> Iterator[Problem]:
    for option in draft.options:
        if option.is_useful and option.is_harmful:
            yield Problem(option, "is_harmful", "A right choice cannot also be harmful.")


def _check_topics(draft: CaseDraft) -> Iterator[Problem]:
    used_topics = set()
    for option in draft.options:
        if option.topic is None:
            continue
        if option.topic in used_topics:
            yield Problem(option, "topic", f"Another item already answers “{option.topic}”.")
        if not option.topic.published:
            yield Problem(option, "topic", f"The topic “{option.topic}” is not published.")
        used_topics.add(option.topic)
    for topic in draft.default_topics:
        if not get_any_translation(topic, "default_reply"):
            message = f"The topic “{topic}” has no default reply."
            yield Problem(draft.case, "default_topics", message)
        if not topic.published:
            yield Problem(draft.case, "default_topics", f"The topic “{topic}” is not published.")


def _check_evidence(draft: CaseDraft) -> Iterator[Problem]:
    finding_ids = {option.pk for option in draft.options if option.node.step in FINDING_STEPS}
    for diagnosis in draft.diagnoses:
        for evidence in diagnosis.evidence.all():
            if evidence.option_id not in finding_ids:
                message = "Choose a history item, an examination or a test of this case."
                yield Problem(evidence, "option", message)


def _check_branches(draft: CaseDraft) -> Iterator[Problem]:
    events = {event.pk: event for event in draft.events}
    for option in draft.options:
        if option.event_id is not None and option.event_id not in events:
            yield Problem(option, "event", "This does not lead to an event of this case.")
    main_nodes = [node for node in draft.nodes if node.step != Step.EVENT]
    reachable_ids = _find_reachable_event_ids(main_nodes, events)
    for event in events.values():
        if event.pk not in reachable_ids:
            yield Problem(event, "triggers", "No option of the five steps leads to this event.")
        if event.pk in _find_reachable_event_ids([event], events):
            yield Problem(event, "options", "A choice leads back to this event, in a cycle.")


def _find_reachable_event_ids(
    start_nodes: Iterable[CaseNode], events: dict[int, CaseNode]
) -> set[int]:
    reachable_ids: set[int] = set()
    pending_nodes = list(start_nodes)
    while pending_nodes:
        for option in pending_nodes.pop().options.all():
            if option.event_id in events and option.event_id not in reachable_ids:
                reachable_ids.add(option.event_id)
                pending_nodes.append(events[option.event_id])
    return reachable_ids
