from dataclasses import dataclass

from django.contrib.admin.utils import quote
from django.db import models
from django.urls import reverse

from content.models import Case, CaseNode, CaseOption, Diagnosis, Evidence, Step
from content.publication.problems import Problem


@dataclass(frozen=True)
class ProblemLink:
    url: str
    location: str
    message: str


def get_change_url(record: models.Model) -> str:
    return reverse(f"admin:content_{record._meta.model_name}_change", args=[quote(record.pk)])


def get_add_url(model: type[models.Model], parent: models.Model) -> str:
    return reverse(f"admin:content_{model._meta.model_name}_add", query={"parent": parent.pk})


def link_problem(problem: Problem, *, names_case: bool = False) -> ProblemLink:
    """Name the problem's field as the editor sees it, and link to that field."""
    record, anchor = problem.record, f"id_{problem.field}"
    if isinstance(record, Case) and problem.field == "published":
        url = reverse("editing:case_publication", args=[record.pk])
        return ProblemLink(url, f"{record} › Publication", problem.message)
    field_labels = [
        str(field.verbose_name)
        for field in (*record._meta.fields, *record._meta.many_to_many)
        if field.name == problem.field
    ]
    if isinstance(record, Evidence):
        record, anchor = record.diagnosis, "evidence-group"
        field_labels.insert(0, "evidence")
    elif isinstance(record, Case) and problem.field == "default_topics":
        record = record.nodes.get(step=Step.HISTORY)
    path: list[models.Model] = (
        [record.node, record] if isinstance(record, CaseOption | Diagnosis) else [record]
    )
    if names_case and isinstance(path[0], CaseNode):
        path.insert(0, path[0].case)
    location = " › ".join(map(str, [*path, *field_labels]))
    return ProblemLink(f"{get_change_url(record)}#{anchor}", location, problem.message)
