from typing import ClassVar

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.text import Truncator

from content.languages import get_any_translation
from content.models.base import ContentItem

MAX_VIGNETTE_LENGTH = 400
OPTION_LETTERS = "ABCDEF"


class Sheet(ContentItem):
    """A revision sheet. Its four sections are Markdown."""

    SECTION_FIELDS = ("pathophysiology", "key_points", "red_flags", "course_of_action")

    title_en = models.CharField("title (English)", max_length=200, blank=True)
    title_fr = models.CharField("title (French)", max_length=200, blank=True)
    pathophysiology_en = models.TextField("pathophysiology (English)", blank=True)
    pathophysiology_fr = models.TextField("pathophysiology (French)", blank=True)
    key_points_en = models.TextField("key points (English)", blank=True)
    key_points_fr = models.TextField("key points (French)", blank=True)
    red_flags_en = models.TextField("red flags (English)", blank=True)
    red_flags_fr = models.TextField("red flags (French)", blank=True)
    course_of_action_en = models.TextField("course of action (English)", blank=True)
    course_of_action_fr = models.TextField("course of action (French)", blank=True)

    class Meta:
        ordering = ("title_en", "slug")

    def __str__(self) -> str:
        return get_any_translation(self, "title") or self.slug


class ChoiceItem(ContentItem):
    """An item answered by choosing options. The option lists are parallel across languages."""

    PROMPT_FIELD: ClassVar[str]
    MIN_OPTION_COUNT: ClassVar[int]
    MAX_OPTION_COUNT: ClassVar[int]

    options_en = ArrayField(
        models.TextField(blank=True), verbose_name="options (English)", default=list, blank=True
    )
    options_fr = ArrayField(
        models.TextField(blank=True), verbose_name="options (French)", default=list, blank=True
    )
    correct_indexes = ArrayField(
        models.PositiveSmallIntegerField(), verbose_name="correct options", default=list, blank=True
    )
    explanation_en = models.TextField("explanation (English)", blank=True)
    explanation_fr = models.TextField("explanation (French)", blank=True)
    related_sheet = models.ForeignKey(
        Sheet, models.SET_NULL, null=True, blank=True, related_name="+"
    )

    class Meta:
        abstract = True
        ordering = ("slug",)

    def __str__(self) -> str:
        return Truncator(get_any_translation(self, self.PROMPT_FIELD)).chars(90) or self.slug


class Vignette(ChoiceItem):
    """A Flash vignette with four diagnoses, one of them correct."""

    PROMPT_FIELD = "text"
    MIN_OPTION_COUNT = 4
    MAX_OPTION_COUNT = 4

    text_en = models.TextField("text (English)", max_length=MAX_VIGNETTE_LENGTH, blank=True)
    text_fr = models.TextField("text (French)", max_length=MAX_VIGNETTE_LENGTH, blank=True)
    must_not_miss = models.BooleanField(
        default=False, help_text="Missing the correct diagnosis would endanger the patient."
    )


class Question(ChoiceItem):
    """A multiple-choice question with one or several correct options."""

    PROMPT_FIELD = "stem"
    MIN_OPTION_COUNT = 2
    MAX_OPTION_COUNT = 6

    stem_en = models.TextField("stem (English)", blank=True)
    stem_fr = models.TextField("stem (French)", blank=True)
