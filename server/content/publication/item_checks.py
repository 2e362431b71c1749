"""Publication checks of the kinds without versions: sheets, vignettes, questions and topics."""

from collections.abc import Iterator
from functools import partial

from content.languages import LANGUAGES, choose_language, get_translated_names, get_translation
from content.models import ChoiceItem, HistoryTopic, Publishable, Sheet, Vignette
from content.models.items import MAX_VIGNETTE_LENGTH, OPTION_LETTERS
from content.option_fields import get_option_field
from content.publication.problems import (
    Problem,
    describe_missing_text,
    find_empty_fields,
    find_language_problems,
    list_complete_languages,
)


def find_item_problems(item: Publishable) -> list[Problem]:
    problems = find_language_problems(partial(find_missing_item_text, item))
    if isinstance(item, ChoiceItem):
        problems += [*_check_options(item), *_check_option_counts(item)]
    if isinstance(item, Vignette):
        problems += _check_vignette(item)
    return problems


def list_item_languages(item: Publishable) -> list[str]:
    return list_complete_languages(partial(find_missing_item_text, item))


def choose_item_language(item: Publishable, requested_language: str) -> str:
    return choose_language(requested_language, list_item_languages(item))


def find_missing_item_text(item: Publishable, language: str) -> Iterator[Problem]:
    if isinstance(item, HistoryTopic):
        yield from find_empty_fields(item, ("label", "keywords"), language)
    elif isinstance(item, Sheet):
        yield from find_empty_fields(item, ("title", *Sheet.SECTION_FIELDS), language)
    elif isinstance(item, ChoiceItem):
        yield from find_empty_fields(item, (item.PROMPT_FIELD, "explanation"), language)
        options = get_translation(item, "options", language)
        for index, letter in enumerate(OPTION_LETTERS[: _count_options(item)]):
            if index >= len(options) or not options[index]:
                message = describe_missing_text(language, f"Option {letter}")
                yield Problem(item, get_option_field(index, language), message)


def _count_options(item: ChoiceItem) -> int:
    """Return how many options a language needs in order to be complete."""
    lengths = [len(get_translation(item, "options", language)) for language in LANGUAGES]
    return max(item.MIN_OPTION_COUNT, *lengths)


def _check_options(item: ChoiceItem) -> Iterator[Problem]:
    if not item.correct_indexes:
        yield Problem(item, "correct_indexes", "No option is marked as correct.")
    elif max(item.correct_indexes) >= _count_options(item):
        yield Problem(item, "correct_indexes", "An empty option is marked as correct.")


def _check_option_counts(item: ChoiceItem) -> Iterator[Problem]:
    """`correct_indexes` is shared, so an option removed in one language would shift the answer."""
    counts = {language: len(get_translation(item, "options", language)) for language in LANGUAGES}
    for language, count in counts.items():
        has_text = not any(find_empty_fields(item, (item.PROMPT_FIELD, "explanation"), language))
        if has_text and 0 < count < max(counts.values()):
            message = "The other language has more options. Both need the same, in the same order."
            yield Problem(item, get_option_field(count, language), message)


def _check_vignette(vignette: Vignette) -> Iterator[Problem]:
    if len(vignette.correct_indexes) > 1:
        yield Problem(vignette, "correct_indexes", "A vignette has only one correct option.")
    for field in get_translated_names("text"):
        length = len(getattr(vignette, field))
        if length > MAX_VIGNETTE_LENGTH:
            message = f"The text has {length} characters; the limit is {MAX_VIGNETTE_LENGTH}."
            yield Problem(vignette, field, message)
