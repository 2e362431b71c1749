"""One page for each step, event, option and diagnosis, so that no form grows with its case."""

from typing import Any

from django.contrib import admin, messages
from django.core.exceptions import ValidationError
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404, redirect
from django.urls import reverse
from django.utils.html import format_html

from content.admin.base import ContentAdmin, Fieldset, build_fieldset, pair_translations
from content.admin.case_forms import HistoryStepForm, OptionForm
from content.admin.case_navigation import build_case_context, list_node_parts
from content.admin.evidence import EvidenceInline, convert_deleted_rows_to_new
from content.admin.layouts import OPTION_HELP_TEXTS, get_node_fieldsets, get_option_layout
from content.admin.links import get_add_url, get_change_url
from content.images import store_image
from content.models import Case, CaseNode, CaseOption, Diagnosis, Step
from content.services.drafts import mark_cases_edited

Part = CaseNode | CaseOption | Diagnosis


def get_node(part: Part) -> CaseNode:
    return part if isinstance(part, CaseNode) else part.node


def mark_case_edited(part: Part) -> None:
    mark_cases_edited(Case.objects.filter(pk=get_node(part).case_id))


class CasePartAdmin(ContentAdmin):
    """A new part joins the row of `parents` that the `parent` query parameter names."""

    change_form_template = "content/case_form.html"
    parent_field = "node"
    parents: Any

    def has_module_permission(self, request: HttpRequest) -> bool:
        return False

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return redirect("admin:content_case_changelist")

    def build_new_part(self, request: HttpRequest) -> Any:
        try:
            parent = get_object_or_404(self.parents, pk=request.GET.get("parent"))
        except (ValueError, ValidationError):
            raise Http404 from None
        return self.model(**{self.parent_field: parent})

    def find_next_part(self, part: Part) -> Part | None:
        if isinstance(part, CaseNode):
            return None
        return type(part).objects.filter(node=part.node, pk__gt=part.pk).first()

    def describe_part(self, part: Any) -> dict[str, Any]:
        """Return the template context that is particular to this kind of part."""
        raise NotImplementedError

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **options: Any
    ) -> Any:
        part = options["obj"] or self.build_new_part(request)
        node = get_node(part)
        context |= {
            **build_case_context(node.case, node.step),
            **self.describe_part(part),
            "has_next_part": bool(part.pk and self.find_next_part(part)),
        }
        return super().render_change_form(request, context, **options)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if not change:
            setattr(
                obj, self.parent_field, getattr(self.build_new_part(request), self.parent_field)
            )
        obj.save()

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if not change or any(submitted.has_changed() for submitted in (form, *formsets)):
            mark_case_edited(form.instance)

    def delete_model(self, request: HttpRequest, obj: Part) -> None:
        mark_case_edited(obj)
        obj.delete()

    def delete_view(self, request: HttpRequest, object_id: str, extra_context: Any = None) -> Any:
        part = self.get_object(request, object_id)
        if part:
            extra_context = build_case_context(get_node(part).case, get_node(part).step)
        response = super().delete_view(request, object_id, extra_context)
        if part is None or not isinstance(response, HttpResponseRedirect):
            return response
        if isinstance(part, CaseNode):
            return redirect("editing:case_events", part.case_id)
        return redirect(get_change_url(part.node))

    def response_change(self, request: HttpRequest, obj: Part) -> HttpResponse:
        messages.success(request, f"“{obj}” is saved.")
        if "_addanother" in request.POST:
            return redirect(get_add_url(self.model, getattr(obj, self.parent_field)))
        next_part = self.find_next_part(obj) if "_next" in request.POST else None
        return redirect(get_change_url(next_part or get_node(obj)))

    response_add = response_change


@admin.register(CaseNode)
class CaseNodeAdmin(CasePartAdmin):
    parent_field = "case"
    parents = Case.objects.all()

    def has_delete_permission(self, request: HttpRequest, obj: CaseNode | None = None) -> bool:
        is_main_step = obj is not None and obj.step != Step.EVENT
        return not is_main_step and super().has_delete_permission(request, obj)

    def get_fieldsets(
        self, request: HttpRequest, obj: CaseNode | None = None
    ) -> tuple[Fieldset, ...]:
        return get_node_fieldsets(obj.step if obj else Step.EVENT)

    def get_form(self, request: HttpRequest, obj: CaseNode | None = None, **options: Any) -> Any:
        if obj and obj.step == Step.HISTORY:
            options["form"] = HistoryStepForm
        return super().get_form(request, obj, **options)

    def describe_part(self, part: CaseNode) -> dict[str, Any]:
        return {
            "part_noun": "event" if part.step == Step.EVENT else "",
            "part_lists": list_node_parts(part) if part.pk else [],
        }

    def save_model(self, request: HttpRequest, obj: CaseNode, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if obj.step == Step.HISTORY:
            obj.case.default_topics.set(form.cleaned_data["default_topics"])


@admin.register(CaseOption)
class CaseOptionAdmin(CasePartAdmin):
    form = OptionForm
    parents = CaseNode.objects.exclude(step=Step.DIAGNOSIS)
    autocomplete_fields = ("topic",)
    readonly_fields = ("show_image",)

    @admin.display(description="current image")
    def show_image(self, option: CaseOption) -> str:
        if option.image_id is None:
            return "None"
        url = reverse("editing:case_image", args=[option.image_id])
        return format_html('<a href="{0}"><img src="{0}" alt="Current image"></a>', url)

    def get_fieldsets(
        self, request: HttpRequest, obj: CaseOption | None = None
    ) -> tuple[Fieldset, ...]:
        return get_option_layout(obj or self.build_new_part(request)).fieldsets

    def get_form(self, request: HttpRequest, obj: CaseOption | None = None, **options: Any) -> Any:
        option = obj or self.build_new_part(request)
        layout = get_option_layout(option)
        options["labels"] = {"is_useful": layout.useful_label}
        options["help_texts"] = OPTION_HELP_TEXTS | layout.help_texts
        form_class = super().get_form(request, obj, **options)
        if event_field := form_class.base_fields.get("event"):
            events = CaseNode.objects.filter(case=option.node.case_id, step=Step.EVENT)
            event_field.queryset = events.exclude(pk=option.node_id)
            event_field.empty_label = "No event"
        return form_class

    def describe_part(self, part: CaseOption) -> dict[str, Any]:
        return {"part_noun": get_option_layout(part).noun, "can_add_another": not part.disposition}

    def has_delete_permission(self, request: HttpRequest, obj: CaseOption | None = None) -> bool:
        is_disposition = obj is not None and bool(obj.disposition)
        return not is_disposition and super().has_delete_permission(request, obj)

    def save_model(self, request: HttpRequest, obj: CaseOption, form: Any, change: bool) -> None:
        if form.cleaned_data["image_upload"]:
            obj.image = store_image(form.cleaned_data["image_upload"])
        elif form.cleaned_data["remove_image"]:
            obj.image = None
        super().save_model(request, obj, form, change)


@admin.register(Diagnosis)
class DiagnosisAdmin(CasePartAdmin):
    parents = CaseNode.objects.filter(step=Step.DIAGNOSIS)
    inlines = (EvidenceInline,)
    fieldsets = (
        build_fieldset(
            "What the learner sees",
            *pair_translations("label", "synonyms"),
            description="Synonyms and abbreviations, one a line, help the learner’s search.",
        ),
        build_fieldset(
            "Score and debrief",
            ("is_correct", "must_not_miss", "plausibility"),
            *pair_translations("rationale"),
        ),
    )

    def describe_part(self, part: Diagnosis) -> dict[str, Any]:
        return {"part_noun": "diagnosis", "can_add_another": True}

    def get_formset_kwargs(
        self, request: HttpRequest, obj: Diagnosis, inline: Any, prefix: str
    ) -> dict[str, Any]:
        options: dict[str, Any] = super().get_formset_kwargs(request, obj, inline, prefix)
        if "data" in options and obj.pk:
            stored_ids = {str(evidence.pk) for evidence in obj.evidence.all()}
            options["data"] = convert_deleted_rows_to_new(options["data"], prefix, stored_ids)
        return options
