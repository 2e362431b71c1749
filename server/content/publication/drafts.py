from dataclasses import dataclass
from uuid import UUID

from content.models import Case, CaseNode, CaseOption, Diagnosis, HistoryTopic, Step


@dataclass(frozen=True)
class CaseDraft:
    """All rows of a case, loaded with a constant number of queries."""

    case: Case
    nodes: list[CaseNode]
    options: list[CaseOption]
    diagnoses: list[Diagnosis]
    default_topics: list[HistoryTopic]
    related_sheet_ids: list[UUID]

    @property
    def events(self) -> list[CaseNode]:
        return [node for node in self.nodes if node.step == Step.EVENT]


def load_case_draft(case_id: UUID) -> CaseDraft:
    """Load a draft. A default topic is left out when the case has its own reply for it."""
    case = Case.objects.prefetch_related(
        "nodes__options__topic",
        "nodes__options__event",
        "nodes__options__image",
        "nodes__diagnoses__evidence__option__topic",
        "default_topics",
        "similar_cases",
    ).get(pk=case_id)
    nodes = sorted(case.nodes.all(), key=lambda node: Step.values.index(node.step))
    options = [option for node in nodes for option in node.options.all()]
    own_topic_ids = {option.topic_id for option in options}
    sheet_links = Case.related_sheets.through.objects.filter(case=case).order_by("pk")
    return CaseDraft(
        case=case,
        nodes=nodes,
        options=options,
        diagnoses=[diagnosis for node in nodes for diagnosis in node.diagnoses.all()],
        default_topics=[
            topic for topic in case.default_topics.all() if topic.pk not in own_topic_ids
        ],
        related_sheet_ids=list(sheet_links.values_list("sheet_id", flat=True)),
    )
