from django.contrib.postgres.fields import ArrayField
from django.db import models

from content.languages import get_any_translation
from content.models.base import Publishable

MAX_TOPIC_ID_LENGTH = 50


class HistoryTopic(Publishable):
    """A subject of history questions, with the keywords that all cases share for it."""

    id = models.SlugField(
        "reference",
        primary_key=True,
        max_length=MAX_TOPIC_ID_LENGTH,
        help_text="A permanent name without spaces, such as night_sweats.",
    )
    label_en = models.CharField("label (English)", max_length=200, blank=True)
    label_fr = models.CharField("label (French)", max_length=200, blank=True)
    keywords_en = ArrayField(
        models.TextField(), verbose_name="keywords (English)", default=list, blank=True
    )
    keywords_fr = ArrayField(
        models.TextField(), verbose_name="keywords (French)", default=list, blank=True
    )
    default_reply_en = models.TextField("default reply (English)", blank=True)
    default_reply_fr = models.TextField("default reply (French)", blank=True)

    class Meta:
        ordering = ("label_en", "id")

    def __str__(self) -> str:
        return get_any_translation(self, "label") or self.id
