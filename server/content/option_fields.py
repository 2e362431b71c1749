"""Forms and spreadsheets hold a choice item's option lists as one field each: `option_a_en`."""

from collections.abc import Mapping

from content.languages import LANGUAGES, get_translation
from content.models import ChoiceItem
from content.models.items import OPTION_LETTERS


def get_option_field(index: int, language: str) -> str:
    return f"option_{OPTION_LETTERS[index].lower()}_{language}"


def read_option_fields(item: ChoiceItem) -> dict[str, str]:
    """Return every option field that `item` can have, the unused ones as empty strings."""
    texts = {
        language: dict(enumerate(get_translation(item, "options", language)))
        for language in LANGUAGES
    }
    return {
        get_option_field(index, language): texts[language].get(index, "")
        for index in range(item.MAX_OPTION_COUNT)
        for language in LANGUAGES
    }


def write_option_fields(item: ChoiceItem, values: Mapping[str, str]) -> None:
    """Set the options that `values` names. Empty options at the end of a list are dropped."""
    texts = {**read_option_fields(item), **values}
    for language in LANGUAGES:
        options = [
            texts[get_option_field(index, language)] for index in range(item.MAX_OPTION_COUNT)
        ]
        while options and not options[-1]:
            options.pop()
        setattr(item, f"options_{language}", options)
