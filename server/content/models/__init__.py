from content.models.base import ContentItem, Publishable
from content.models.cases import (
    FINDING_STEPS,
    MAIN_STEPS,
    VITAL_SIGN_FIELDS,
    AgeGroup,
    Case,
    CaseNode,
    CaseOption,
    Disposition,
    Step,
    VitalSigns,
)
from content.models.diagnoses import Diagnosis, Direction, Evidence, Plausibility
from content.models.items import ChoiceItem, Question, Sheet, Vignette
from content.models.topics import HistoryTopic
from content.models.versions import CaseImage, CaseVersion

__all__ = [
    "FINDING_STEPS",
    "MAIN_STEPS",
    "VITAL_SIGN_FIELDS",
    "AgeGroup",
    "Case",
    "CaseImage",
    "CaseNode",
    "CaseOption",
    "CaseVersion",
    "ChoiceItem",
    "ContentItem",
    "Diagnosis",
    "Direction",
    "Disposition",
    "Evidence",
    "HistoryTopic",
    "Plausibility",
    "Publishable",
    "Question",
    "Sheet",
    "Step",
    "Vignette",
    "VitalSigns",
]
