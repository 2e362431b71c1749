"""Writes to a case's draft. Learners see none of them until the case is published."""

from collections.abc import Sequence
from typing import Any, TypeVar

from django.db import models, transaction
from django.db.models import QuerySet
from django.utils import timezone

from content.models import MAIN_STEPS, Case, CaseNode, CaseOption, Disposition, Step
from content.models.base import generate_slug
from content.publication.drafts import load_case_draft

ModelT = TypeVar("ModelT", bound=models.Model)

DISPOSITION_LABELS = {
    Disposition.HOME: ("Discharge home", "Retour à domicile"),
    Disposition.WARD: ("Admit to a ward", "Hospitalisation conventionnelle"),
    Disposition.ICU: ("Admit to intensive care", "Soins intensifs ou réanimation"),
    Disposition.REFERRAL: ("Refer to a specialist", "Orientation vers un spécialiste"),
    Disposition.OPERATING_ROOM: ("Operating theatre", "Bloc opératoire"),
}


@transaction.atomic
def save_case(case: Case, *, is_edited: bool = True) -> None:
    """Save the case's own fields. Its publication state stays as stored."""
    if stored_case := Case.objects.select_for_update().filter(pk=case.pk).first():
        case.published = stored_case.published
        case.latest_version_id = stored_case.latest_version_id
        case.has_unpublished_changes = stored_case.has_unpublished_changes or is_edited
    case.save(force_update=stored_case is not None)


@transaction.atomic
def create_case_steps(case: Case) -> None:
    """Create whichever of the five steps and five dispositions `case` lacks."""
    nodes = {
        step: CaseNode.objects.get_or_create(case=case, slug=step, step=step)[0]
        for step in MAIN_STEPS
    }
    for disposition, (label_en, label_fr) in DISPOSITION_LABELS.items():
        CaseOption.objects.get_or_create(
            node=nodes[Step.MANAGEMENT],
            slug=disposition.option_slug,
            defaults={"disposition": disposition, "label_en": label_en, "label_fr": label_fr},
        )


def mark_cases_edited(cases: QuerySet[Case]) -> None:
    cases.update(has_unpublished_changes=True, updated_at=timezone.now())


@transaction.atomic
def duplicate_case(case: Case) -> Case:
    """Return a new, unpublished case with a copy of the draft of `case`."""
    draft = load_case_draft(case.pk)
    copy = _copy_row(
        draft.case,
        slug=generate_slug(),
        title_en=_mark_as_copy(case.title_en, "Copy of"),
        title_fr=_mark_as_copy(case.title_fr, "Copie de"),
        reviewed_at=None,
        published=False,
        latest_version_id=None,
        has_unpublished_changes=True,
    )
    copy.save()
    copy.default_topics.set(draft.case.default_topics.all())
    copy.similar_cases.set(draft.case.similar_cases.all())
    set_related_sheets(copy, draft.related_sheet_ids)
    node_ids = _copy_rows(draft.nodes, case_id={case.pk: copy.pk})
    option_ids = _copy_rows(draft.options, node_id=node_ids, event_id=node_ids)
    diagnosis_ids = _copy_rows(draft.diagnoses, node_id=node_ids)
    evidence = [link for diagnosis in draft.diagnoses for link in diagnosis.evidence.all()]
    _copy_rows(evidence, diagnosis_id=diagnosis_ids, option_id=option_ids)
    return copy


def set_related_sheets(case: Case, sheet_ids: Sequence[Any]) -> None:
    """Link the sheets one at a time, because the links' order is their order in the debrief."""
    case.related_sheets.clear()
    for sheet_id in sheet_ids:
        case.related_sheets.add(sheet_id)


def _mark_as_copy(title: str, prefix: str) -> str:
    return f"{prefix} {title}"[: Case._meta.get_field("title_en").max_length] if title else ""


def _copy_row(row: ModelT, **changes: Any) -> ModelT:
    fields = [field.attname for field in row._meta.concrete_fields if not field.primary_key]
    return type(row)(**{field: getattr(row, field) for field in fields} | changes)


def _copy_rows(rows: Sequence[models.Model], **id_maps: dict[Any, Any]) -> dict[Any, Any]:
    """Save copies of `rows` with each foreign key in `id_maps` translated; map old to new ids."""
    new_ids = {}
    for row in rows:
        copy = _copy_row(row, **{key: ids.get(getattr(row, key)) for key, ids in id_maps.items()})
        copy.save()
        new_ids[row.pk] = copy.pk
    return new_ids
