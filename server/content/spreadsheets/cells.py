"""Parses cells as editors type them. Each parser raises `ValidationError` for the editor."""

import calendar
import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime, timedelta

from django.core.exceptions import ValidationError
from django.utils.text import slugify
from openpyxl.utils.datetime import WINDOWS_EPOCH

from common.choices import Specialty
from content.models.items import OPTION_LETTERS
from content.spreadsheets.files import Cell, NumberCell, UnreadableCell

BOOLEAN_TEXTS = {"en": ("False", "True"), "fr": ("Faux", "Vrai")}
TRUE_WORDS = {"yes", "y", "true", "oui", "o", "vrai", "1", "x"}
FALSE_WORDS = {"no", "n", "false", "non", "faux", "0", ""}
DATE_FORMATS = ("%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %m %y", "%m %d %y")
NAMED_MONTH_FORMATS = ("%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%d %b %y")
# A date cell that has lost its format shows its day count. These fall between 2009 and 2064.
SERIAL_DATE_PATTERN = r"[45]\d{4}"
FRENCH_MONTH_PREFIXES = (
    *("janv", "fev", "mars", "avr", "mai", "juin"),
    *("juil", "aou", "sept", "oct", "nov", "dec"),
)
FRENCH_SPECIALTIES = {
    Specialty.CARDIOLOGY: "Cardiologie",
    Specialty.RESPIRATORY: "Pneumologie",
    Specialty.DIGESTIVE: "Digestif",
    Specialty.NEUROLOGY: "Neurologie",
    Specialty.INFECTIOUS_DISEASES: "Infectiologie",
    Specialty.RENAL_ENDOCRINE: "Néphro-endocrinologie",
    Specialty.OBSTETRICS_GYNAECOLOGY: "Gynéco-obstétrique",
    Specialty.PAEDIATRICS: "Pédiatrie",
}


def fold_name(name: str) -> str:
    """Return the letters and digits of `name`, in lower case and without accents."""
    return re.sub(r"[-_]", "", slugify(name))


SPECIALTIES_BY_NAME = {
    fold_name(name): specialty.value
    for specialty in Specialty
    for name in (specialty.value, specialty.label, FRENCH_SPECIALTIES[specialty])
}


def parse_text(cell: Cell, language: str = "en") -> str:
    if isinstance(cell, bool):
        return BOOLEAN_TEXTS[language][cell]
    if isinstance(cell, NumberCell):
        return cell.text.replace(".", ",") if language == "fr" else cell.text
    if isinstance(cell, date | UnreadableCell):
        shown = cell.isoformat() if isinstance(cell, date) else cell.text
        raise ValidationError(
            f"The spreadsheet turned this cell into “{shown}”. Format it as text and type it again."
        )
    # Excel stores the carriage return of a pasted line break as `_x000D_`.
    return "\n".join(unicodedata.normalize("NFC", cell).replace("_x000D_", "").strip().splitlines())


def parse_boolean(cell: Cell) -> bool:
    text = parse_text(cell)
    if text.lower() not in TRUE_WORDS | FALSE_WORDS:
        raise ValidationError(f"“{text}” is neither yes nor no.")
    return text.lower() in TRUE_WORDS


def parse_specialty(cell: Cell) -> str:
    text = parse_text(cell)
    if specialty := SPECIALTIES_BY_NAME.get(fold_name(text)):
        return specialty
    raise ValidationError(f"“{text}” is not one of {', '.join(Specialty.values)}.")


def parse_correct_indexes(cell: Cell) -> list[int]:
    """Parse option letters such as "A,C", "a c", "AC" or "A et C"."""
    text = parse_text(cell)
    letters = re.sub(r"\b(AND|ET)\b|[\s,;/+&.]", "", text.upper())
    if not set(letters) <= set(OPTION_LETTERS):
        raise ValidationError(f"“{text}” is not a list of option letters, such as A,C.")
    return sorted(OPTION_LETTERS.index(letter) for letter in set(letters))


def parse_date(cell: Cell) -> date | None:
    if isinstance(cell, date):
        return cell
    text = parse_text(cell)
    if not text:
        return None
    if re.fullmatch(SERIAL_DATE_PATTERN, text):
        return WINDOWS_EPOCH.date() + timedelta(days=int(text))
    without_time = re.sub(r"[ T]\d\d?:\d\d.*", "", text)
    words = " ".join(map(_translate_month, re.findall(r"\w+", without_time)))
    readings = set()
    for date_format in (*DATE_FORMATS, *NAMED_MONTH_FORMATS):
        with suppress(ValueError):
            readings.add(datetime.strptime(words, date_format).date())  # noqa: DTZ007
    if len(readings) != 1:
        cause = "could be day/month or month/day" if readings else "is not a date"
        raise ValidationError(f"“{text}” {cause}. Write year-month-day, such as 2026-03-31.")
    return readings.pop()


def _translate_month(word: str) -> str:
    """Return the name that `strptime` knows if `word` is a French month, or else `word`."""
    for month_number, prefix in enumerate(FRENCH_MONTH_PREFIXES, start=1):
        if fold_name(word).startswith(prefix):
            return calendar.month_abbr[month_number]
    return word
