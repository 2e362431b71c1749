"""Learner records. They name content by id, without foreign keys, so that they outlive it.

JSON columns hold the API's representation, with camelCase keys.
"""

from django.conf import settings
from django.db import models

from common.choices import Language


class RecordKind(models.TextChoices):
    ATTEMPTS = "attempts"
    FLASH_SESSIONS = "flashSessions"
    QUIZ_ATTEMPTS = "quizAttempts"
    NOTES = "notes"


class AttemptStatus(models.TextChoices):
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class Confidence(models.TextChoices):
    UNSURE = "unsure"
    FAIRLY_SURE = "fairly_sure"
    CERTAIN = "certain"


class HypothesisStep(models.TextChoices):
    HISTORY = "history"
    EXAM = "exam"


class ChangeCounter(models.Model):
    """The sequence number of one user's latest change. Cursors are valid within one `epoch`."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True
    )
    epoch = models.BigIntegerField()
    sequence = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.epoch}.{self.sequence}"


class ChangeRow(models.Model):
    """A row that `/changes` reports. The phone chooses `record_id`, which is unique per user."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    record_id = models.UUIDField()
    sequence = models.BigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(name="%(class)s_changes", fields=["user", "sequence"])]

    def __str__(self) -> str:
        return str(self.record_id)


class Record(ChangeRow):
    kind: RecordKind

    updated_at = models.DateTimeField()

    class Meta(ChangeRow.Meta):
        abstract = True
        constraints = [
            models.UniqueConstraint(name="%(class)s_id_per_user", fields=["user", "record_id"]),
        ]


class CaseAttempt(Record):
    """One play of one version of a case."""

    kind = RecordKind.ATTEMPTS

    case_id = models.UUIDField()
    case_version = models.PositiveIntegerField()
    language = models.CharField(choices=Language)
    status = models.CharField(choices=AttemptStatus)
    current_node_id = models.CharField()
    actions = models.JSONField(default=list)
    differentials = models.JSONField(default=list)
    final_diagnosis_id = models.CharField(null=True)
    hypotheses = models.JSONField(default=list)
    confidence = models.CharField(choices=Confidence, null=True)
    score_by_step = models.JSONField(default=dict)
    total_score = models.PositiveSmallIntegerField(null=True)
    started_at = models.DateTimeField()
    completed_at = models.DateTimeField(null=True)

    class Meta(Record.Meta):
        indexes = [
            *Record.Meta.indexes,
            models.Index(name="caseattempt_case_version", fields=["case_id", "case_version"]),
        ]
        constraints = [
            *Record.Meta.constraints,
            models.UniqueConstraint(
                name="one_attempt_in_progress_per_case",
                fields=["user", "case_id"],
                condition=models.Q(status=AttemptStatus.IN_PROGRESS),
            ),
        ]

    @property
    def is_finished(self) -> bool:
        return self.status == AttemptStatus.COMPLETED


class PracticeRecord(Record):
    answers = models.JSONField(default=list)
    started_at = models.DateTimeField()
    finished_at = models.DateTimeField(null=True)

    class Meta(Record.Meta):
        abstract = True

    @property
    def is_finished(self) -> bool:
        return self.finished_at is not None


class FlashSession(PracticeRecord):
    """One run of vignettes."""

    kind = RecordKind.FLASH_SESSIONS

    vignette_ids = models.JSONField(default=list)


class QuizAttempt(PracticeRecord):
    """One run of questions. `answers[i]` and `results[i]` belong to `question_ids[i]`."""

    kind = RecordKind.QUIZ_ATTEMPTS

    question_ids = models.JSONField(default=list)
    results = models.JSONField(default=list)
    correct_count = models.PositiveSmallIntegerField(default=0)


class SheetNote(Record):
    """One user's bookmark and note on the sheet whose id is `record_id`."""

    kind = RecordKind.NOTES

    bookmarked = models.BooleanField()
    note = models.TextField(blank=True)
    conflicting_note = models.TextField(null=True)


class Deletion(ChangeRow):
    """The tombstone of a deleted record."""

    kind = models.CharField(choices=RecordKind)

    class Meta(ChangeRow.Meta):
        constraints = [
            models.UniqueConstraint(
                name="one_deletion_per_record", fields=["user", "kind", "record_id"]
            ),
        ]
