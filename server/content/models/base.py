import secrets
import uuid

from django.db import models

from common.choices import Specialty

MAX_SLUG_LENGTH = 100
MAX_PART_SLUG_LENGTH = 64


def generate_slug() -> str:
    """Return a random slug. The leading letter stops spreadsheets from reading it as a number."""
    return f"r{secrets.token_hex(6)}"


class Publishable(models.Model):
    published = models.BooleanField(default=False)
    # The API caches rendered pages by this value: a bulk update must set it.
    updated_at = models.DateTimeField("last change", auto_now=True)

    class Meta:
        abstract = True


class ContentItem(Publishable):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    slug = models.SlugField(
        "reference", max_length=MAX_SLUG_LENGTH, unique=True, default=generate_slug
    )
    specialty = models.CharField(max_length=32, choices=Specialty)
    premium = models.BooleanField(default=False, help_text="Only subscribers can open it.")
    source_citation = models.CharField(
        "source", max_length=500, blank=True, help_text="Shown to learners under the explanation."
    )
    reviewed_at = models.DateField(
        "review date", null=True, blank=True, help_text="When a clinician last checked it."
    )

    class Meta:
        abstract = True


class CasePart(models.Model):
    """A row of a case's draft. Attempts refer to it by `slug`; rows keep their authored order."""

    slug = models.SlugField(max_length=MAX_PART_SLUG_LENGTH, default=generate_slug, db_index=False)

    class Meta:
        abstract = True
        ordering = ("pk",)
