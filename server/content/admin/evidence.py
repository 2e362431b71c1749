"""The findings for and against a diagnosis, as rows of the diagnosis's form."""

import re
from typing import Any

from django.http import HttpRequest, QueryDict
from unfold.admin import TabularInline

from content.admin.case_forms import FindingField
from content.admin.conflicts import ConflictCheckedForm
from content.admin.fields import FormfieldMixin
from content.models import FINDING_STEPS, CaseOption, Diagnosis, Evidence


class EvidenceInline(FormfieldMixin, TabularInline):
    model = Evidence
    form = ConflictCheckedForm
    extra = 0
    hide_title = True
    verbose_name = "finding"
    verbose_name_plural = "evidence"

    def get_formset(
        self, request: HttpRequest, obj: Diagnosis | None = None, **options: Any
    ) -> Any:
        diagnosis = obj or self.admin_site.get_model_admin(Diagnosis).build_new_part(request)
        findings = CaseOption.objects.filter(
            node__case=diagnosis.node.case_id, node__step__in=FINDING_STEPS
        )
        formset_class = super().get_formset(request, obj, **options)
        formset_class.form.base_fields["option"] = FindingField(findings)
        return formset_class


def convert_deleted_rows_to_new(data: QueryDict, prefix: str, stored_ids: set[str]) -> QueryDict:
    """Return formset `data` in which each row whose id is not in `stored_ids` is a new row.

    A formset cannot validate or display a row that another request has deleted. It expects its
    stored rows first, so the rows are renumbered.
    """
    rows: dict[str, dict[str, str]] = {}
    converted = data.copy()
    for key in data:
        if match := re.fullmatch(rf"{prefix}-(\d+)-(\w+)", key):
            rows.setdefault(match[1], {})[match[2]] = converted.pop(key)[-1]
    stored_rows = [row for row in rows.values() if row.get("id") in stored_ids]
    new_rows = [row | {"id": ""} for row in rows.values() if row.get("id") not in stored_ids]
    for index, row in enumerate([*stored_rows, *new_rows]):
        converted.update({f"{prefix}-{index}-{name}": value for name, value in row.items()})
    converted[f"{prefix}-INITIAL_FORMS"] = str(len(stored_rows))
    return converted
