from datetime import date

import pytest
from django.core.exceptions import ValidationError

from content.spreadsheets import cells


@pytest.mark.parametrize("text", ["A,C", "a c", "AC", "C; A", "A et C", "a and c", " A, C. "])
def test_correct_answers_are_read_in_any_usual_spelling(text):
    assert cells.parse_correct_indexes(text) == [0, 2]


@pytest.mark.parametrize("text", ["1,3", "A-C", "G", "Fever"])
def test_correct_answers_that_are_not_plain_letters_are_refused(text):
    with pytest.raises(ValidationError, match="option letters"):
        cells.parse_correct_indexes(text)


@pytest.mark.parametrize("text", ["infectious_diseases", "Infectious Diseases", "INFECTIOLOGIE"])
def test_specialty_is_read_by_its_code_or_its_name_in_either_language(text):
    assert cells.parse_specialty(text) == "infectious_diseases"


@pytest.mark.parametrize(
    ("cell", "expected"), [("VRAI", True), ("oui", True), (True, True), ("No", False), ("", False)]
)
def test_flag_is_read_in_either_language(cell, expected):
    assert cells.parse_boolean(cell) is expected


@pytest.mark.parametrize(
    "text", ["2026-03-31", "31/03/2026", "3/31/26", "31 Mar 2026", "2026-03-31 00:00:00", "46112"]
)
def test_unambiguous_date_is_read_in_any_usual_spelling(text):
    assert cells.parse_date(text) == date(2026, 3, 31)


@pytest.mark.parametrize("text", ["3 février 2026", "03-févr.-26", "3 FEV 2026"])
def test_month_is_read_in_french(text):
    assert cells.parse_date(text) == date(2026, 2, 3)


def test_ambiguous_date_is_refused_naming_the_cause():
    with pytest.raises(ValidationError, match="day/month or month/day"):
        cells.parse_date("01/02/2026")
