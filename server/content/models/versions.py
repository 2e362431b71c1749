import uuid

from django.db import models


class CaseImage(models.Model):
    """A processed image. `id` is a digest of its bytes, so a row never changes."""

    id = models.CharField(primary_key=True, max_length=32)
    file = models.ImageField(upload_to="case_images")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()

    def __str__(self) -> str:
        return self.id


class CaseVersion(models.Model):
    """A case as it was published. Only `superseded_at` changes afterwards.

    `metadata` and `body` map each complete language to JSON in the API's shape. `metadata` is
    public; `body` is subject to the premium check.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    case = models.ForeignKey("content.Case", models.PROTECT, related_name="versions")
    number = models.PositiveIntegerField()
    premium = models.BooleanField()
    metadata = models.JSONField()
    body = models.JSONField()
    images = models.ManyToManyField(CaseImage, related_name="versions")
    published_at = models.DateTimeField(auto_now_add=True)
    superseded_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("case", "number"), name="case_version_number_unique"),
        )

    def __str__(self) -> str:
        return f"Version {self.number}"
