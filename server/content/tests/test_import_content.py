import shutil
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command

from content.models import Case, HistoryTopic, Question, Sheet, Vignette
from content.tests.factories import build_image_file

pytestmark = pytest.mark.django_db

MODELS = (HistoryTopic, Sheet, Vignette, Question, Case)
CASE_FILE = "cases/chest-pain.yaml"
QUESTION_FILE = "questions/cardiology.yaml"


@pytest.fixture
def library_path(tmp_path):
    directory = shutil.copytree(Path(__file__).parent / "library", tmp_path / "library")
    (directory / "images").mkdir()
    (directory / "images/ecg.png").write_bytes(build_image_file().read())
    return directory


def replace_text(file, old_text, new_text):
    content = file.read_text()
    assert old_text in content
    file.write_text(content.replace(old_text, new_text, 1))


def list_problems(library_path, *flags):
    with pytest.raises(CommandError) as raised:
        call_command("import_content", library_path, *flags)
    return str(raised.value).replace(f"{library_path}/", "").splitlines()[1:]


def count_items(**filters):
    return [model.objects.filter(**filters).count() for model in MODELS]


def test_items_are_drafts_by_default(library_path):
    call_command("import_content", library_path)

    assert count_items(published=False) == [1, 1, 1, 1, 1]


def test_publish_flag_publishes_every_kind(library_path):
    call_command("import_content", library_path, "--publish")

    assert count_items(published=True) == [1, 1, 1, 1, 1]


def test_imported_case_is_served_with_its_references_resolved(library_path, user_client):
    call_command("import_content", library_path, "--publish")

    body = user_client.get(f"/cases/{Case.objects.get().pk}?language=fr").json()

    options = {option["id"]: option for node in body["nodes"] for option in node["options"]}
    assert options["default-smoking"]["reply"] == "Je n’ai jamais fumé."
    assert options["ecg"]["image"]["altText"] == "Un ECG simulé"
    assert options["disposition-home"]["nextNodeId"] == "collapse"
    assert body["diagnoses"][0]["evidence"][0]["optionId"] == "ecg"
    assert body["relatedSheetIds"] == [str(Sheet.objects.get().pk)]


def test_item_receives_the_same_id_when_imported_afresh(library_path):
    call_command("import_content", library_path)
    first_id = Question.objects.get().pk
    Question.objects.all().delete()

    call_command("import_content", library_path)

    assert Question.objects.get().pk == first_id


def test_keyword_that_yaml_would_read_as_a_boolean_stays_text(library_path):
    call_command("import_content", library_path / "history_topics/social.yaml")

    assert HistoryTopic.objects.get().keywords_en == ["smoke", "no"]


def test_text_in_one_language_is_enough_to_publish(library_path):
    replace_text(library_path / CASE_FILE, "en: Onset, ", "")
    replace_text(library_path / QUESTION_FILE, "en: MRI, ", "")

    call_command("import_content", library_path, "--publish")

    assert list(Case.objects.get().latest_version.body) == ["fr"]
    assert Question.objects.get().published is True


def test_second_import_keeps_edits(library_path):
    call_command("import_content", library_path, "--publish")
    Case.objects.update(title_en="Edited")
    Question.objects.update(stem_en="Edited", published=False)

    call_command("import_content", library_path, "--publish")

    assert Case.objects.get().title_en == "Edited"
    assert Question.objects.values_list("stem_en", "published").get() == ("Edited", False)


def test_update_publishes_a_changed_case_as_its_next_version(library_path):
    call_command("import_content", library_path, "--publish")
    replace_text(library_path / CASE_FILE, "Chest pain", "Sharp pain")

    call_command("import_content", library_path, "--update", "--publish")

    version = Case.objects.get().latest_version
    assert (version.number, version.metadata["en"]["title"]) == (2, "Sharp pain")


def test_update_without_publish_changes_only_the_draft_of_a_case(library_path):
    call_command("import_content", library_path, "--publish")
    replace_text(library_path / CASE_FILE, "Chest pain", "Sharp pain")

    call_command("import_content", library_path, "--update")

    case = Case.objects.get()
    assert (case.title_en, case.published, case.latest_version.number) == ("Sharp pain", True, 1)


def test_update_of_a_topic_marks_its_cases_edited(library_path):
    call_command("import_content", library_path, "--publish")
    HistoryTopic.objects.update(label_en="Earlier label")

    call_command("import_content", library_path / "history_topics", "--update")

    assert Case.objects.get().has_unpublished_changes


def test_update_from_unchanged_files_changes_nothing_for_learners(library_path):
    call_command("import_content", library_path, "--publish")
    updated_at = Question.objects.get().updated_at

    call_command("import_content", library_path, "--update", "--publish")

    assert Question.objects.get().updated_at == updated_at
    assert Case.objects.get().latest_version.number == 1


def test_update_cannot_make_a_published_question_invalid(library_path):
    call_command("import_content", library_path, "--publish")
    replace_text(library_path / QUESTION_FILE, ", correct: true", "")

    assert list_problems(library_path, "--update") == [
        f"{QUESTION_FILE}: [first-test].options: No option is marked as correct."
    ]


def test_unfinished_case_is_imported_as_a_draft_with_five_steps(library_path):
    (library_path / CASE_FILE).write_text("specialty: cardiology")

    call_command("import_content", library_path)

    assert Case.objects.get().nodes.count() == 5


def test_check_writes_no_row_and_no_file(library_path, settings):
    call_command("import_content", library_path, "--check")

    assert count_items() == [0, 0, 0, 0, 0]
    assert not settings.MEDIA_ROOT.exists()


def test_one_problem_stops_every_row_and_file(library_path, settings):
    replace_text(library_path / CASE_FILE, "key: true", "key: false")

    list_problems(library_path, "--publish")

    assert count_items() == [0, 0, 0, 0, 0]
    assert not settings.MEDIA_ROOT.exists()


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_problem"),
    [
        ("cost: 1", "costs: 1", "investigation.options[ecg].costs: Unknown key."),
        ("cost: 1", "cost: 6", "investigation.options[ecg].cost: Ensure this value is less"),
        ("{ en: Onset, fr: Début }", "{}", "history.options[onset].label.en: This text is missing"),
        ("key: true", "key: false", "history.options: No history item is marked as a key item."),
        ("event: collapse", "event: nowhere", "dispositions[home].event: There is no event"),
        ("id: aspirin", "id: ecg", "management.options[ecg].id: This id is already used"),
        ("option: ecg", "option: mri", "evidence[mri].option: There is no history item"),
        ("[smoking]", "[alcohol]", "history.default_topics: There is no history topic"),
        ("[pericarditis]", "[asthma]", "related_sheets: There is no sheet “asthma”."),
        ("ecg.png", "xray.png", "image.file: images/xray.png: No such file or directory."),
        ("ecg.png", "../ecg.png", "image.file: This value does not match"),
        ("difficulty: 2", "specialty: neurology", "The key “specialty” is repeated"),
        ("difficulty: 2", "difficulty: [2", "line 2, column 13"),
    ],
)
def test_problem_is_reported_with_its_file_and_field(
    library_path, old_text, new_text, expected_problem
):
    replace_text(library_path / CASE_FILE, old_text, new_text)

    problem = list_problems(library_path, "--check")[0]

    assert problem.startswith(CASE_FILE)
    assert expected_problem in problem


def test_problems_of_every_file_are_reported_at_once(library_path):
    replace_text(library_path / CASE_FILE, "key: true", "keys: true")
    replace_text(library_path / CASE_FILE, "[pericarditis]", "[asthma]")
    replace_text(library_path / QUESTION_FILE, ", correct: true", "")
    (library_path / "vignettes/cardiology.yaml").write_text("not a list")

    assert len(list_problems(library_path, "--check")) == 5


def test_slug_used_twice_is_refused(library_path):
    shutil.copy(library_path / QUESTION_FILE, library_path / "questions/neurology.yaml")

    assert list_problems(library_path) == [
        f"questions/neurology.yaml: [first-test].slug: Already used in {QUESTION_FILE}."
    ]


def test_missing_path_is_refused(tmp_path):
    with pytest.raises(CommandError, match="No such file or directory"):
        call_command("import_content", tmp_path / "missing")
