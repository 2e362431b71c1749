"""The fields and help text that apply to each step of a case and to its options."""

from dataclasses import dataclass, field

from content.admin.base import VITAL_SIGN_ROWS, Fieldset, build_fieldset, pair_translations
from content.models import CaseOption, Step
from content.models.cases import MAX_COST, MIN_EVENT_POINTS

KEYWORDS_HELP = (
    "One keyword a line: a word, or a few that must all be in the question. “cough|phlegm” means"
    " either. Accents, capitals and plurals do not matter."
)


@dataclass(frozen=True)
class OptionLayout:
    noun: str
    fieldsets: tuple[Fieldset, ...]
    useful_label: str = "Useful"
    help_texts: dict[str, str] = field(default_factory=dict)


OPTION_HELP_TEXTS = {
    "is_key": "The history score is the share of key items asked.",
    "is_useful": "Useful options earn points. Choosing the others costs some.",
    "is_harmful": "The debrief flags it as unsafe.",
    "cost": f"From 0 to {MAX_COST}: bedside test 1, X-ray 2, CT 3 or 4, invasive test 5.",
    "points": f"0 for the best choice; down to {MIN_EVENT_POINTS} for a poor one.",
    "event": "Create it under Events first.",
    "priority": "When several chosen options lead to an event, the highest wins.",
}

_RESULT = build_fieldset(
    "What the learner sees",
    *pair_translations("label", "reply"),
    description="The reply is the result, one finding a line. Put abnormal values between double"
    " asterisks: Troponin T: **48 ng/L** (normal under 14).",
)
_IMAGE = build_fieldset(
    "Image", ("image_upload", "show_image", "remove_image"), *pair_translations("alt_text")
)
_LABEL = build_fieldset("What the learner sees", *pair_translations("label"))
_BRANCH = build_fieldset("Consequence", ("event", "priority"))


def _build_scoring_fieldset(*extra_fields: str) -> Fieldset:
    return build_fieldset(
        "Score and debrief",
        ("is_useful", "is_harmful", *extra_fields),
        *pair_translations("explanation"),
    )


DISPOSITION_LAYOUT = OptionLayout(
    "disposition",
    (_LABEL, _build_scoring_fieldset(), _BRANCH),
    useful_label="Accepted",
    help_texts={"is_useful": "Accept every disposition that is defensible."},
)

OPTION_LAYOUTS: dict[str, OptionLayout] = {
    Step.HISTORY: OptionLayout(
        "history item",
        (
            build_fieldset(
                "The learner’s question",
                "topic",
                *pair_translations("label", "keywords"),
                description="Choose a shared topic, which brings its label and keywords, or write"
                f" your own, or both. {KEYWORDS_HELP}",
            ),
            build_fieldset(
                "The patient’s reply",
                *pair_translations("reply"),
                description="It must make sense however the question was put, so do not start"
                " with a bare yes or no.",
            ),
            build_fieldset("Score and debrief", "is_key", *pair_translations("explanation")),
        ),
    ),
    Step.EXAM: OptionLayout("examination", (_RESULT, _build_scoring_fieldset(), _IMAGE, _BRANCH)),
    Step.INVESTIGATION: OptionLayout(
        "test", (_RESULT, _build_scoring_fieldset("cost"), _IMAGE, _BRANCH)
    ),
    Step.MANAGEMENT: OptionLayout("action", (_LABEL, _build_scoring_fieldset(), _BRANCH)),
    Step.EVENT: OptionLayout(
        "choice",
        (
            build_fieldset(
                "What the learner sees",
                *pair_translations("label", "reply"),
                description="The reply tells what happens after this choice.",
            ),
            _build_scoring_fieldset("points"),
            build_fieldset("Consequence", "event"),
        ),
        useful_label="Best choice",
        help_texts={"is_useful": "The debrief shows it as the right response."},
    ),
}

_OPTIONAL_PROMPT = build_fieldset(
    "Instruction",
    *pair_translations("prompt"),
    description="Optional: shown to the learner above this step’s options.",
)

_NODE_FIELDSETS: dict[str, tuple[Fieldset, ...]] = {
    Step.HISTORY: (
        build_fieldset("The patient’s opening words", *pair_translations("prompt")),
        build_fieldset(
            "Other questions",
            "default_topics",
            description="Tick each shared reply that is true of this patient. The patient does not"
            " understand a question that has neither a history item nor a tick.",
        ),
    ),
    Step.EVENT: (
        build_fieldset(
            "Event",
            *pair_translations("title", "time_label", "prompt"),
            description="It interrupts the case after the step that triggers it, then the case"
            " resumes. The time is optional (“Two hours later”). Do not name the diagnosis."
            " Once the event is saved, add its choices below.",
        ),
        build_fieldset("Vital signs", *VITAL_SIGN_ROWS, description="All six, or none."),
    ),
}


def get_node_fieldsets(step: str) -> tuple[Fieldset, ...]:
    return _NODE_FIELDSETS.get(step, (_OPTIONAL_PROMPT,))


def get_option_layout(option: CaseOption) -> OptionLayout:
    return DISPOSITION_LAYOUT if option.disposition else OPTION_LAYOUTS[option.node.step]
