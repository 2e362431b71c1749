from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from content.languages import get_any_translation
from content.models.base import CasePart, ContentItem
from content.models.items import Sheet
from content.models.topics import HistoryTopic
from content.models.versions import CaseImage, CaseVersion

MAX_COST = 5
MIN_EVENT_POINTS = -20


class Step(models.TextChoices):
    HISTORY = "history"
    EXAM = "exam", "Examination"
    INVESTIGATION = "investigation", "Investigations"
    DIAGNOSIS = "diagnosis"
    MANAGEMENT = "management"
    EVENT = "event"


FINDING_STEPS = (Step.HISTORY, Step.EXAM, Step.INVESTIGATION)
MAIN_STEPS = (*FINDING_STEPS, Step.DIAGNOSIS, Step.MANAGEMENT)


class Disposition(models.TextChoices):
    HOME = "home"
    WARD = "ward"
    ICU = "icu", "Intensive care"
    REFERRAL = "referral", "Specialist referral"
    OPERATING_ROOM = "operating_room", "Operating room"

    @property
    def option_slug(self) -> str:
        return f"disposition-{self.value.replace('_', '-')}"


class AgeGroup(models.TextChoices):
    INFANT = "infant", "Infant (under 1 year)"
    TODDLER = "toddler", "Toddler (1 to 4 years)"
    CHILD = "child", "Child (5 to 11 years)"
    ADULT = "adult", "Adolescent or adult"


class Difficulty(models.IntegerChoices):
    EASY = 1
    INTERMEDIATE = 2
    HARD = 3


class VitalSigns(models.Model):
    heart_rate = models.PositiveSmallIntegerField(
        "heart rate (/min)", null=True, blank=True, validators=[MaxValueValidator(350)]
    )
    systolic_pressure = models.PositiveSmallIntegerField(
        "systolic pressure (mmHg)", null=True, blank=True, validators=[MaxValueValidator(350)]
    )
    diastolic_pressure = models.PositiveSmallIntegerField(
        "diastolic pressure (mmHg)", null=True, blank=True, validators=[MaxValueValidator(250)]
    )
    respiratory_rate = models.PositiveSmallIntegerField(
        "respiratory rate (/min)", null=True, blank=True, validators=[MaxValueValidator(120)]
    )
    oxygen_saturation = models.PositiveSmallIntegerField(
        "oxygen saturation (%)", null=True, blank=True, validators=[MaxValueValidator(100)]
    )
    temperature = models.DecimalField(
        "temperature (°C)",
        max_digits=3,
        decimal_places=1,
        null=True,
        blank=True,
        validators=[MinValueValidator(Decimal(20)), MaxValueValidator(Decimal(45))],
    )

    class Meta:
        abstract = True


VITAL_SIGN_FIELDS = tuple(field.name for field in VitalSigns._meta.fields)


class Case(ContentItem, VitalSigns):
    """The draft of a clinical case. Learners receive `latest_version` while it is published."""

    difficulty = models.PositiveSmallIntegerField(choices=Difficulty, default=Difficulty.EASY)
    title_en = models.CharField("title (English)", max_length=200, blank=True)
    title_fr = models.CharField("title (French)", max_length=200, blank=True)
    summary_en = models.TextField("summary (English)", blank=True)
    summary_fr = models.TextField("summary (French)", blank=True)
    patient_summary_en = models.CharField("patient (English)", max_length=200, blank=True)
    patient_summary_fr = models.CharField("patient (French)", max_length=200, blank=True)
    setting_en = models.CharField("setting (English)", max_length=200, blank=True)
    setting_fr = models.CharField("setting (French)", max_length=200, blank=True)
    age_group = models.CharField(
        max_length=16,
        choices=AgeGroup,
        default=AgeGroup.ADULT,
        help_text="Decides which vital signs the app marks as abnormal.",
    )
    cost_budget = models.PositiveSmallIntegerField(
        default=10, help_text="The learner loses a point for each unit of test cost above it."
    )
    expert_summary_en = models.TextField("expert summary (English)", blank=True)
    expert_summary_fr = models.TextField("expert summary (French)", blank=True)
    default_topics = models.ManyToManyField(
        HistoryTopic, blank=True, related_name="default_cases", verbose_name="default replies"
    )
    related_sheets = models.ManyToManyField(
        Sheet, blank=True, related_name="+", help_text="Offered in the debrief."
    )
    similar_cases = models.ManyToManyField(
        "self",
        symmetrical=False,
        blank=True,
        related_name="+",
        help_text="Cases that present alike and end differently.",
    )
    latest_version = models.OneToOneField(
        CaseVersion, models.PROTECT, null=True, editable=False, related_name="+"
    )
    has_unpublished_changes = models.BooleanField(default=True, editable=False)

    class Meta:
        ordering = ("title_en", "slug")
        constraints = (
            models.CheckConstraint(
                condition=models.Q(published=False) | models.Q(latest_version__isnull=False),
                name="published_case_has_version",
            ),
        )

    def __str__(self) -> str:
        return get_any_translation(self, "title") or "Untitled case"


class CaseNode(CasePart, VitalSigns):
    """One of a case's five steps, whose slug is the step's name, or one of its events."""

    case = models.ForeignKey(Case, models.CASCADE, related_name="nodes")
    step = models.CharField(max_length=16, choices=Step, default=Step.EVENT)
    prompt_en = models.TextField("prompt (English)", blank=True)
    prompt_fr = models.TextField("prompt (French)", blank=True)
    title_en = models.CharField("title (English)", max_length=200, blank=True)
    title_fr = models.CharField("title (French)", max_length=200, blank=True)
    time_label_en = models.CharField("time (English)", max_length=200, blank=True)
    time_label_fr = models.CharField("time (French)", max_length=200, blank=True)

    class Meta(CasePart.Meta):
        verbose_name = "step"
        constraints = (
            models.UniqueConstraint(fields=("case", "slug"), name="case_node_slug_unique"),
            models.CheckConstraint(
                condition=models.Q(step=Step.EVENT) | models.Q(slug=models.F("step")),
                name="main_step_slug_is_step",
            ),
        )

    def __str__(self) -> str:
        if self.step == Step.EVENT:
            return get_any_translation(self, "title") or "Untitled event"
        return self.get_step_display()


class CaseOption(CasePart):
    """A history item, examination, test, disposition, action or answer to an event."""

    node = models.ForeignKey(CaseNode, models.CASCADE, related_name="options")
    label_en = models.CharField("label (English)", max_length=200, blank=True)
    label_fr = models.CharField("label (French)", max_length=200, blank=True)
    topic = models.ForeignKey(
        HistoryTopic, models.PROTECT, null=True, blank=True, related_name="options"
    )
    keywords_en = ArrayField(
        models.TextField(), verbose_name="keywords (English)", default=list, blank=True
    )
    keywords_fr = ArrayField(
        models.TextField(), verbose_name="keywords (French)", default=list, blank=True
    )
    reply_en = models.TextField("reply (English)", blank=True)
    reply_fr = models.TextField("reply (French)", blank=True)
    explanation_en = models.TextField("explanation (English)", blank=True)
    explanation_fr = models.TextField("explanation (French)", blank=True)
    is_key = models.BooleanField("key item", default=False)
    is_useful = models.BooleanField("useful", default=False)
    is_harmful = models.BooleanField("harmful", default=False)
    cost = models.PositiveSmallIntegerField(default=0, validators=[MaxValueValidator(MAX_COST)])
    points = models.SmallIntegerField(
        default=0, validators=[MinValueValidator(MIN_EVENT_POINTS), MaxValueValidator(0)]
    )
    event = models.ForeignKey(
        CaseNode, models.RESTRICT, null=True, blank=True, related_name="triggers"
    )
    priority = models.PositiveSmallIntegerField(default=0)
    disposition = models.CharField(max_length=16, choices=Disposition, blank=True)
    image = models.ForeignKey(
        CaseImage, models.PROTECT, null=True, blank=True, related_name="options"
    )
    alt_text_en = models.TextField("image description (English)", blank=True)
    alt_text_fr = models.TextField("image description (French)", blank=True)

    class Meta(CasePart.Meta):
        verbose_name = "option"
        constraints = (
            models.UniqueConstraint(fields=("node", "slug"), name="case_option_slug_unique"),
            models.CheckConstraint(
                condition=models.Q(cost__lte=MAX_COST), name="case_option_cost_in_range"
            ),
            models.CheckConstraint(
                condition=models.Q(points__lte=0), name="case_option_points_not_positive"
            ),
        )

    def __str__(self) -> str:
        return get_any_translation(self, "label") or str(self.topic or "Untitled option")
