from datetime import date
from io import BytesIO

import openpyxl
import psycopg
import pytest
from django.core.files.base import ContentFile

from common.database import get_connection_string
from content.models import Question, Vignette
from content.spreadsheets.exporting import COMMA_CSV, SEMICOLON_CSV, XLSX, export_items
from content.spreadsheets.files import SpreadsheetError
from content.spreadsheets.importing import import_spreadsheet
from content.spreadsheets.tables import MAX_ROW_COUNT
from content.tests.factories import QuestionFactory, SheetFactory, VignetteFactory

pytestmark = pytest.mark.django_db

HEADER = "specialty;stem_fr;option_a_fr;option_b_fr;correct;explanation_fr"
ROW = "cardiology;Fièvre;38,5;Œdème;A;C’est le seuil."
CLEAN_FILE = f"{HEADER}\n{ROW}\n"


def import_content(content, model=Question):
    return import_spreadsheet(model, ContentFile(content))


def import_lines(*lines):
    return import_content("\n".join(lines).encode())


def list_error_cells(plan):
    return [(error.row_number, error.column) for error in plan.errors]


def build_workbook(option_value, number_format="General"):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Read me first"])
    worksheet = workbook.create_sheet("Questions")
    worksheet.append(HEADER.split(";"))
    worksheet.append(ROW.split(";"))
    worksheet["C2"].number_format = number_format
    worksheet["C2"] = option_value
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


SAVED_FILES = {
    "utf-8": CLEAN_FILE.encode(),
    "byte order mark": CLEAN_FILE.encode("utf-8-sig"),
    "windows-1252": CLEAN_FILE.replace("\n", "\r\n").encode("cp1252"),
    "mac os roman": CLEAN_FILE.replace("\n", "\r").encode("mac_roman"),
    "utf-16 with tabs": CLEAN_FILE.replace(";", "\t").encode("utf-16"),
    "commas": CLEAN_FILE.replace("38,5", '"38,5"').replace(";", ",").encode(),
    "title rows": f"Questions de cardiologie;;\n\n{CLEAN_FILE}".encode(),
    "empty rows": f"{HEADER}\n;;;;;\n\n{ROW}\n;;;;;\n".encode(),
    "retyped headings": f"{HEADER.upper().replace('_', ' ')}\n{ROW}".encode(),
    "xlsx with a number": build_workbook(38.5),
}


@pytest.mark.parametrize("name", SAVED_FILES)
def test_file_as_spreadsheets_save_it_imports_intact(name):
    import_content(SAVED_FILES[name])

    question = Question.objects.get()
    assert (question.stem_fr, question.explanation_fr) == ("Fièvre", "C’est le seuil.")
    assert (question.options_fr, question.correct_indexes) == (["38,5", "Œdème"], [0])


def test_percentage_cell_is_read_as_displayed():
    import_content(build_workbook(0.07, "0%"))

    assert Question.objects.get().options_fr[0] == "7%"


@pytest.mark.parametrize("value", [date(2026, 2, 1), "#NAME?"])
def test_text_that_the_spreadsheet_converted_is_refused(value):
    assert list_error_cells(import_content(build_workbook(value))) == [(2, "option_a_fr")]


def test_new_item_is_a_draft():
    import_lines(HEADER, ROW)

    assert Question.objects.get().published is False


def test_second_import_of_a_file_without_references_creates_no_duplicate():
    import_lines(HEADER, ROW)

    plan = import_lines(HEADER, ROW)

    assert (plan.counts, Question.objects.count()) == ({"unchanged": 1}, 1)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE content_question SET published = false", "SELECT FROM content_question FOR UPDATE"],
)
def test_edit_waits_for_an_uncommitted_import(statement):
    import_lines(HEADER, ROW)

    with (
        psycopg.connect(get_connection_string(), options="-c lock_timeout=1") as other_connection,
        pytest.raises(psycopg.errors.LockNotAvailable),
    ):
        other_connection.execute(statement)


def test_rows_that_share_only_their_stem_are_separate_items():
    import_lines(HEADER, ROW, ROW.replace("Œdème", "Toux"))

    assert Question.objects.count() == 2


def test_row_with_a_reference_updates_only_the_columns_of_the_file():
    question = QuestionFactory(slug="signs", premium=True)

    import_lines("reference;specialty;correct", "signs;neurology;B")

    question.refresh_from_db()
    assert (question.specialty, question.correct_indexes) == ("neurology", [1])
    assert (question.options_en[0], question.premium, question.published) == ("Fever", True, True)


def test_errors_name_the_row_that_the_spreadsheet_shows_and_the_column():
    plan = import_lines(
        "Title", HEADER, "", "lungs;Toux;Oui;Non;A;Oui.", "neurology;Aura;Oui;;;Oui."
    )

    assert list_error_cells(plan) == [(4, "specialty"), (5, "option_b_fr"), (5, "correct")]


def test_one_invalid_row_stops_the_whole_file():
    import_lines(HEADER, ROW, "lungs;Toux;Oui;Non;A;Oui.")

    assert not Question.objects.exists()


def test_repeated_row_is_refused():
    [error] = import_lines(HEADER, ROW, ROW).errors

    assert (error.row_number, error.message) == (3, "Row 2 holds the same item.")


def test_unknown_column_is_listed_as_ignored():
    assert import_lines(f"{HEADER};Auteur", f"{ROW};Camille").ignored_headings == ["Auteur"]


@pytest.mark.parametrize(
    ("lines", "expected_message"),
    [
        ([], "The file is empty"),
        ([ROW], "No header was found"),
        ([HEADER], "no rows under its header"),
        ([HEADER.replace(";correct", ""), ROW], "no column “correct”"),
        ([f"{HEADER};correct", ROW], "“correct” more than once"),
        ([HEADER, f"{ROW};extra"], "Row 2 has a value in column G"),
        ([HEADER, ROW.replace("C’est", '"C’est'), ROW], "quotation mark"),
        ([HEADER, f"{ROW}\0"], "not readable: line 2"),
        ([HEADER, *[ROW] * (MAX_ROW_COUNT + 1)], "more than 10,000 rows"),
    ],
)
def test_unusable_file_is_refused_naming_the_cause(lines, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        import_lines(*lines)


def test_damaged_workbook_is_refused():
    content = build_workbook("38,5").replace(b"xl/workbook.xml", b"xl/notebook.xml")

    with pytest.raises(SpreadsheetError, match="not a readable XLSX"):
        import_content(content)


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_does_not_grow_with_the_file(django_assert_num_queries, row_count):
    rows = [ROW.replace("Fièvre", f"Fièvre {number}") for number in range(row_count)]

    with django_assert_num_queries(9):
        import_lines(HEADER, *rows)


def test_csv_export_has_a_byte_order_mark_and_no_formula():
    question = QuestionFactory(stem_fr="=Fièvre")

    text = export_items(Question, [question], SEMICOLON_CSV).decode()

    assert text.startswith("\ufeffreference;")
    assert ";'=Fièvre;" in text


def test_xlsx_export_stores_a_formula_like_stem_as_text():
    content = export_items(Question, [QuestionFactory(stem_fr="=Fièvre")], XLSX)

    cell = openpyxl.load_workbook(BytesIO(content)).active["E2"]

    assert (cell.value, cell.data_type) == ("=Fièvre", "s")


@pytest.mark.parametrize("file_format", [XLSX, COMMA_CSV, SEMICOLON_CSV])
@pytest.mark.parametrize(
    ("model", "factory"), [(Question, QuestionFactory), (Vignette, VignetteFactory)]
)
def test_export_imports_again_as_unchanged(model, factory, file_format):
    for explanation in ("=1+1", "'=1+1", "- Fièvre", 'A "quote"; a, comma\nand a second line'):
        factory(explanation_en=explanation, related_sheet=SheetFactory(), reviewed_at="2026-01-02")

    plan = import_content(export_items(model, model.objects.all(), file_format), model)

    assert (plan.errors, plan.counts) == ([], {"unchanged": 4})
