from django.contrib.postgres.fields import ArrayField
from django.db import models

from content.languages import get_any_translation
from content.models.base import CasePart
from content.models.cases import CaseNode, CaseOption


class Plausibility(models.TextChoices):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class Direction(models.TextChoices):
    FOR = "for"
    AGAINST = "against"


class Diagnosis(CasePart):
    """A diagnosis that the learner can rank in a case's diagnosis step."""

    node = models.ForeignKey(CaseNode, models.CASCADE, related_name="diagnoses")
    label_en = models.CharField("label (English)", max_length=200, blank=True)
    label_fr = models.CharField("label (French)", max_length=200, blank=True)
    synonyms_en = ArrayField(
        models.TextField(), verbose_name="synonyms (English)", default=list, blank=True
    )
    synonyms_fr = ArrayField(
        models.TextField(), verbose_name="synonyms (French)", default=list, blank=True
    )
    is_correct = models.BooleanField("correct", default=False)
    plausibility = models.CharField(
        max_length=8,
        choices=Plausibility,
        default=Plausibility.LOW,
        help_text="Judged on the presentation, before any test.",
    )
    must_not_miss = models.BooleanField(default=False)
    rationale_en = models.TextField("rationale (English)", blank=True)
    rationale_fr = models.TextField("rationale (French)", blank=True)

    class Meta(CasePart.Meta):
        verbose_name_plural = "diagnoses"
        constraints = (
            models.UniqueConstraint(fields=("node", "slug"), name="diagnosis_slug_unique"),
        )

    def __str__(self) -> str:
        return get_any_translation(self, "label") or "Untitled diagnosis"


class Evidence(models.Model):
    """A finding of the case that argues for or against one diagnosis."""

    diagnosis = models.ForeignKey(Diagnosis, models.CASCADE, related_name="evidence")
    option = models.ForeignKey(
        CaseOption, models.CASCADE, related_name="evidence", verbose_name="finding"
    )
    direction = models.CharField(max_length=8, choices=Direction)
    text_en = models.CharField("text (English)", max_length=200, blank=True)
    text_fr = models.CharField("text (French)", max_length=200, blank=True)

    class Meta:
        ordering = ("pk",)
        verbose_name_plural = "evidence"

    def __str__(self) -> str:
        return get_any_translation(self, "text") or "Evidence"
