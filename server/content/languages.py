"""Translated text is stored in one column per language: `title_en`, `title_fr`."""

from collections.abc import Collection
from typing import Any

LANGUAGE_NAMES = {"en": "English", "fr": "French"}
LANGUAGES = tuple(LANGUAGE_NAMES)


def get_translated_names(field: str) -> tuple[str, ...]:
    return tuple(f"{field}_{language}" for language in LANGUAGES)


def get_translation(record: object, field: str, language: str) -> Any:
    return getattr(record, f"{field}_{language}")


def get_any_translation(record: object, field: str) -> str:
    """Return the first non-empty translation of `field`, or an empty string."""
    translations = (get_translation(record, field, language) for language in LANGUAGES)
    return next(filter(None, translations), "")


def choose_language(requested_language: str, complete_languages: Collection[str]) -> str:
    """Return `requested_language` unless only another language is complete."""
    if requested_language in complete_languages:
        return requested_language
    return next(iter(complete_languages), requested_language)
