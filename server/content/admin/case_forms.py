from typing import Any, cast

from django import forms
from django.db.models import Q, QuerySet
from django.utils.html import format_html
from unfold.widgets import (
    UnfoldAdminCheckboxSelectMultipleWidget,
    UnfoldAdminFileFieldWidget,
    UnfoldAdminSelectWidget,
    UnfoldBooleanSwitchWidget,
)

from content.admin.conflicts import ConflictCheckedForm
from content.digests import compute_digest
from content.images import MAX_UPLOAD_MEGABYTES, EncodedImage, encode_image
from content.languages import get_any_translation
from content.models import Case, CaseOption, HistoryTopic


def limit_choices(form: forms.BaseForm, field_name: str, choices: QuerySet[Any]) -> None:
    if field_name in form.fields:
        cast("forms.ModelChoiceField[Any]", form.fields[field_name]).queryset = choices


class CaseForm(ConflictCheckedForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        limit_choices(self, "similar_cases", Case.objects.exclude(pk=self.instance.pk))


class DefaultRepliesField(forms.ModelMultipleChoiceField[HistoryTopic]):
    def label_from_instance(self, obj: HistoryTopic) -> str:
        reply = get_any_translation(obj, "default_reply") or "(no default reply)"
        return format_html("<span><strong>{}</strong> {}</span>", obj, reply)


class HistoryStepForm(ConflictCheckedForm):
    default_topics = DefaultRepliesField(
        HistoryTopic.objects.none(),
        label="Default replies",
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        chosen_ids = list(self.instance.case.default_topics.values_list("pk", flat=True))
        has_reply = ~Q(default_reply_en="", default_reply_fr="")
        is_answered = Q(pk__in=self.instance.options.exclude(topic=None).values("topic"))
        topics = HistoryTopic.objects.filter(Q(pk__in=chosen_ids) | has_reply, ~is_answered)
        limit_choices(self, "default_topics", topics)
        shown_chosen_ids = list(topics.filter(pk__in=chosen_ids).values_list("pk", flat=True))
        self.initial = {**self.initial, "default_topics": shown_chosen_ids}


class OptionForm(ConflictCheckedForm):
    image_upload = forms.FileField(
        label="New image",
        required=False,
        help_text=f"PNG, JPEG or WebP, up to {MAX_UPLOAD_MEGABYTES} MB. Its metadata is removed;"
        " crop out any patient’s name yourself.",
        widget=UnfoldAdminFileFieldWidget({"accept": "image/png,image/jpeg,image/webp"}),
    )
    remove_image = forms.BooleanField(required=False, widget=UnfoldBooleanSwitchWidget)

    def clean_image_upload(self) -> EncodedImage | None:
        upload = self.cleaned_data["image_upload"]
        return encode_image(upload) if upload else None

    def compute_revision(self) -> dict[str, str]:
        revision = super().compute_revision()
        if revision:
            revision["image_upload"] = compute_digest(self.instance.image_id)
        return revision

    def check_changed_field(self, name: str, stored_digest: str, opened_digest: str | None) -> None:
        if name != "image_upload":
            super().check_changed_field(name, stored_digest, opened_digest)
        elif self.cleaned_data.get("image_upload") or self.cleaned_data["remove_image"]:
            self.add_conflict(name, "The current image changed since you opened the page.")

    def full_clean(self) -> None:
        super().full_clean()
        # A browser empties the file input of a form that is shown again.
        if self.errors and self.cleaned_data.get("image_upload"):
            self.add_error("image_upload", "The image is not saved yet. Choose it again.")


class FindingField(forms.ModelChoiceField[CaseOption]):
    def __init__(self, findings: QuerySet[CaseOption]) -> None:
        findings = findings.select_related("node", "topic").order_by("node", "pk")
        super().__init__(findings, label="Finding", widget=UnfoldAdminSelectWidget)

    def label_from_instance(self, obj: CaseOption) -> str:
        return f"{obj.node}: {obj}"
