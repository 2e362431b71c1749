from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass

from django.db import models

from content.languages import LANGUAGE_NAMES, LANGUAGES, get_translation


@dataclass(frozen=True)
class Problem:
    """A reason to refuse publication, located at the model field `field` of `record`."""

    record: models.Model
    field: str
    message: str


class PublicationError(Exception):
    def __init__(self, problems: list[Problem]) -> None:
        super().__init__("; ".join(f"{problem.field}: {problem.message}" for problem in problems))
        self.problems = problems


MissingTextFinder = Callable[[str], Iterable[Problem]]


def find_empty_fields(
    record: models.Model, fields: Iterable[str], language: str
) -> Iterator[Problem]:
    for field in fields:
        if not get_translation(record, field, language):
            yield Problem(record, f"{field}_{language}", describe_missing_text(language))


def describe_missing_text(language: str, subject: str = "This text") -> str:
    return f"{subject} is missing in {LANGUAGE_NAMES[language]}. One language must be complete."


def list_complete_languages(find_missing_text: MissingTextFinder) -> list[str]:
    return [language for language in LANGUAGES if not any(find_missing_text(language))]


def find_language_problems(find_missing_text: MissingTextFinder) -> list[Problem]:
    """Return the missing text of the language that is closest to complete."""
    return min((list(find_missing_text(language)) for language in LANGUAGES), key=len)
