from dataclasses import dataclass, field
from typing import Any, TypeVar

from django.db import models

from content.library.documents import CASES, SHEETS, TOPICS, Document, Kind
from content.library.references import References
from content.models import MAIN_STEPS, Case, CaseNode, CaseOption, Diagnosis, Evidence
from content.models.base import CasePart
from content.publication.snapshots import DEFAULT_OPTION_PREFIX
from content.services.drafts import save_case, set_related_sheets

Values = dict[str, Any]
PartT = TypeVar("PartT", bound=CasePart)

CHILD_KEYS = ("dispositions", "options", "diagnoses")


@dataclass
class CaseWriter:
    """Replaces a case's draft with the validated values of one document."""

    document: Document
    references: References
    nodes: dict[str, CaseNode] = field(default_factory=dict)
    options: dict[str, CaseOption] = field(default_factory=dict)
    diagnoses: dict[str, Diagnosis] = field(default_factory=dict)
    evidence: list[Evidence] = field(default_factory=list)
    record_paths: list[tuple[models.Model, str]] = field(default_factory=list)

    def write_case(self, values: Values) -> Case:
        """Save the draft. `values` is consumed."""
        topic_slugs = values.get("history", {}).pop("default_topics", [])
        topic_ids = self._resolve_items(TOPICS, topic_slugs, "history.default_topics")
        sheet_ids = self._resolve_items(SHEETS, values.pop("related_sheets", []), "related_sheets")
        case_ids = self._resolve_items(CASES, values.pop("similar_cases", []), "similar_cases")
        node_values = {
            step.value: {**values.pop(step), "slug": step.value, "step": step}
            for step in MAIN_STEPS
            if step in values
        }
        for index, event_values in enumerate(values.pop("events", [])):
            node_values[f"events.{index}"] = event_values

        case = self._save_case(values)
        case.default_topics.set(topic_ids)
        case.similar_cases.set(case_ids)
        set_related_sheets(case, sheet_ids)
        self._build_nodes(case, node_values)
        CaseNode.objects.bulk_create(self.nodes.values())
        CaseOption.objects.bulk_create(self.options.values())
        Diagnosis.objects.bulk_create(self.diagnoses.values())
        Evidence.objects.bulk_create(self.evidence)
        return case

    def _save_case(self, values: Values) -> Case:
        case = Case(id=self.references.ids[CASES][self.document.slug], **values)
        save_case(case)
        case.nodes.all().delete()
        self.record_paths.append((case, ""))
        return case

    def _build_nodes(self, case: Case, values_by_path: dict[str, Values]) -> None:
        nodes_by_path = {}
        for path, values in values_by_path.items():
            own_values = {key: value for key, value in values.items() if key not in CHILD_KEYS}
            node = CaseNode(case=case, **own_values)
            if self._register_part(self.nodes, node, path):
                nodes_by_path[path] = node
        for path, node in nodes_by_path.items():
            for key in ("dispositions", "options"):
                for index, values in enumerate(values_by_path[path].get(key, [])):
                    self._build_option(node, values, f"{path}.{key}.{index}")
            for index, values in enumerate(values_by_path[path].get("diagnoses", [])):
                self._build_diagnosis(node, values, f"{path}.options.{index}")

    def _build_option(self, node: CaseNode, values: Values, path: str) -> None:
        event_slug = values.pop("event", None)
        if event_slug and event_slug not in self.nodes:
            self.document.report_problem(f"{path}.event", f"There is no event “{event_slug}”.")
        topic_id = self.references.resolve_item(
            TOPICS, values.pop("topic", None), self.document, f"{path}.topic"
        )
        image_id = self.references.resolve_image(
            values.pop("image", None), self.document, f"{path}.image.file"
        )
        event = self.nodes.get(event_slug)
        option = CaseOption(node=node, event=event, topic_id=topic_id, image_id=image_id, **values)
        if option.slug.startswith(DEFAULT_OPTION_PREFIX):
            message = f"The prefix “{DEFAULT_OPTION_PREFIX}” is reserved for default replies."
            self.document.report_problem(f"{path}.id", message)
        self._register_part(self.options, option, path)

    def _build_diagnosis(self, node: CaseNode, values: Values, path: str) -> None:
        evidence_values = values.pop("evidence", [])
        diagnosis = Diagnosis(node=node, **values)
        if not self._register_part(self.diagnoses, diagnosis, path):
            return
        for index, link_values in enumerate(evidence_values):
            link_path = f"{path}.evidence.{index}"
            slug = link_values.pop("option")
            if slug in self.options:
                evidence = Evidence(diagnosis=diagnosis, option=self.options[slug], **link_values)
                self.evidence.append(evidence)
                self.record_paths.append((evidence, link_path))
            else:
                message = f"There is no history item, examination or test “{slug}”."
                self.document.report_problem(f"{link_path}.option", message)

    def _register_part(self, parts: dict[str, PartT], part: PartT, path: str) -> bool:
        """Add `part` to `parts`, or report that its slug is taken and return False."""
        if part.slug in parts:
            self.document.report_problem(f"{path}.id", "This id is already used in the case.")
            return False
        parts[part.slug] = part
        self.record_paths.append((part, path))
        return True

    def _resolve_items(self, kind: Kind, slugs: list[str], path: str) -> list[Any]:
        ids = [self.references.resolve_item(kind, slug, self.document, path) for slug in slugs]
        return list(filter(None, ids))
