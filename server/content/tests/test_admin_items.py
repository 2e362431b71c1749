import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from content.admin.links import get_change_url
from content.models import Case, Question
from content.services.versions import publish_case
from content.tests import factories
from content.tests.factories import QuestionFactory
from content.tests.forms import get_errors, get_form, get_message, submit_form

LIST_URL = "/admin/content/question/"
IMPORT_URL = f"{LIST_URL}import/"


def run_action(client, action, *items):
    url = f"/admin/content/{items[0]._meta.model_name}/"
    return client.post(url, {"action": action, "_selected_action": [item.pk for item in items]})


def build_upload(correct="A"):
    header = "specialty,stem_en,option_a_en,option_b_en,correct,explanation_en"
    content = f"{header}\ncardiology,First test?,ECG,MRI,{correct},It is fast."
    return {"file": SimpleUploadedFile("questions.csv", content.encode())}


def preview_import(client, correct="A"):
    """Return the fields that the preview's Import button posts."""
    plan = client.post(f"{IMPORT_URL}?preview", build_upload(correct)).context["plan"]
    return {**build_upload(correct), "previewed_digest": plan.digest}


def create_imported_question(**values):
    return QuestionFactory(
        stem_en="First test?", options_en=["ECG", "MRI"], options_fr=[], **values
    )


def publish_case_with_default_topic():
    topic, case = factories.TopicFactory(), factories.create_draft_case()
    case.default_topics.add(topic)
    publish_case(case.pk)
    return topic


def test_question_form_stores_its_options_as_lists(editor_client):
    fields = {"option_a_fr": "IRM", "option_b_fr": "ECG", "correct_indexes": [1]}

    submit_form(editor_client, f"{LIST_URL}add/", specialty="cardiology", **fields)

    stored = Question.objects.values_list("options_en", "options_fr", "correct_indexes").get()
    assert stored == ([], ["IRM", "ECG"], [1])


@pytest.mark.parametrize(
    ("factory", "field", "value"),
    [
        (QuestionFactory, "correct_indexes", []),
        (factories.VignetteFactory, "option_d_en", ""),
        (factories.VignetteFactory, "text_en", "a" * 401),
        (factories.SheetFactory, "red_flags_en", ""),
    ],
    ids=["no correct option", "missing choice", "long text", "empty section"],
)
def test_published_item_cannot_be_saved_into_an_invalid_state(editor_client, factory, field, value):
    response = submit_form(editor_client, get_change_url(factory()), **{field: value})

    assert list(get_errors(response)) == [field]


@pytest.mark.parametrize("model_name", ["case", "question", "sheet", "vignette"])
def test_specialty_of_new_content_is_not_preselected(editor_client, model_name):
    form = get_form(editor_client, f"/admin/content/{model_name}/add/")

    assert '<option value="" selected>' in str(form["specialty"])


def test_browser_is_not_asked_to_truncate_long_text(editor_client):
    assert "maxlength" not in editor_client.get("/admin/content/vignette/add/").text


@pytest.mark.parametrize("field", ["stem_en", "option_a_en"])
def test_nul_character_is_refused_beside_its_field(editor_client, field):
    response = submit_form(editor_client, get_change_url(QuestionFactory()), **{field: "\0brin"})

    assert "unreadable character" in get_errors(response)[field][0]


def test_draft_can_be_saved_unfinished(editor_client):
    url = get_change_url(QuestionFactory(published=False))

    submit_form(editor_client, url, correct_indexes=[])

    assert Question.objects.get().correct_indexes == []


def test_line_break_counts_as_one_character_of_a_vignette(editor_client):
    url = get_change_url(factories.VignetteFactory())

    response = submit_form(editor_client, url, text_en=f"{'a' * 200}\r\n{'b' * 199}")

    assert response.status_code == 302


@pytest.mark.parametrize(("published", "expected_count"), [(True, 1), (False, 0)])
def test_only_an_edit_of_a_published_item_notifies_phones(
    editor_client, content_notifications, published, expected_count
):
    submit_form(editor_client, get_change_url(QuestionFactory(published=published)), stem_en="New")

    assert len(content_notifications) == expected_count


def test_deleting_published_items_notifies_phones(editor_client, content_notifications):
    selection = {"action": "delete_selected", "_selected_action": [QuestionFactory().pk]}

    editor_client.post(LIST_URL, {**selection, "post": "yes"})

    assert (Question.objects.count(), len(content_notifications)) == (0, 1)


def test_more_than_1000_items_can_be_deleted_together(editor_client):
    questions = Question.objects.bulk_create(QuestionFactory.build_batch(1001))
    ids = [question.pk for question in questions]

    editor_client.post(LIST_URL, {"action": "delete_selected", "_selected_action": ids, "post": 1})

    assert not Question.objects.exists()


@pytest.mark.parametrize("published", [True, False])
def test_bulk_action_sets_the_published_flag(editor_client, published):
    action = "publish_selected" if published else "unpublish_selected"

    run_action(editor_client, action, *QuestionFactory.create_batch(2, published=not published))

    assert Question.objects.filter(published=published).count() == 2


def test_refused_bulk_publication_links_to_the_field(editor_client):
    question = QuestionFactory(published=False, correct_indexes=[])

    response = run_action(editor_client, "publish_selected", question)

    assert f"{get_change_url(question)}#id_correct_indexes" in get_message(response)


def test_refused_bulk_publication_names_the_case(editor_client):
    case = factories.create_draft_case(title_en="Chest pain")
    factories.update_option(case, "onset", is_key=False)

    response = run_action(editor_client, "publish_selected", case)

    assert "Chest pain › History" in get_message(response)


@pytest.mark.parametrize("query", ["cephalee", "OEDEME", "l'effort"])
def test_search_ignores_accents_ligatures_and_apostrophe_style(editor_client, query):
    question = QuestionFactory(stem_fr="Céphalée à l’effort", options_en=[])
    QuestionFactory(options_en=["Yes", "No"], options_fr=[])

    assert list(editor_client.get(LIST_URL, {"q": query}).context["cl"].result_list) == [question]


def test_topic_picker_offers_a_matching_label_before_a_matching_keyword(editor_client):
    factories.TopicFactory(label_en="Family history", label_fr="Famille", keywords_fr=["tabac"])
    factories.TopicFactory(label_en="Smoking", label_fr="Tabac")
    field = {"app_label": "content", "model_name": "caseoption", "field_name": "topic"}

    response = editor_client.get("/admin/autocomplete/", {**field, "term": "tabac"})

    assert [topic["text"] for topic in response.json()["results"]] == ["Smoking", "Family history"]


def test_topic_picker_ignores_a_nul_character(editor_client):
    factories.TopicFactory()
    field = {"app_label": "content", "model_name": "caseoption", "field_name": "topic"}

    response = editor_client.get("/admin/autocomplete/", {**field, "term": "ta\0bac"})

    assert len(response.json()["results"]) == 1


def test_topic_in_use_cannot_be_unpublished_from_its_form(editor_client):
    url = get_change_url(publish_case_with_default_topic())

    assert list(get_errors(submit_form(editor_client, url, published=False))) == ["published"]


def test_new_default_reply_flags_the_cases_that_copy_it(editor_client):
    url = get_change_url(publish_case_with_default_topic())

    submit_form(editor_client, url, default_reply_en="Never.")

    assert Case.objects.get().has_unpublished_changes is True


def test_export_action_downloads_the_selection(editor_client):
    selected_question = QuestionFactory()
    QuestionFactory()

    response = run_action(editor_client, "export_comma_csv", selected_question)

    [_, row] = response.text.splitlines()
    assert row.startswith(selected_question.slug)
    assert response["Content-Disposition"] == 'attachment; filename="questions.csv"'


def test_template_has_only_the_header(editor_client):
    QuestionFactory()

    [header] = editor_client.get(IMPORT_URL, {"template": "csv"}).text.splitlines()

    assert "stem_en,stem_fr,option_a_en" in header


def test_import_preview_writes_nothing(editor_client):
    response = editor_client.post(f"{IMPORT_URL}?preview", build_upload())

    assert "1 new, 0 updated, 0 unchanged" in response.text
    assert not Question.objects.exists()


def test_confirmed_import_reports_what_it_saved(editor_client):
    response = editor_client.post(IMPORT_URL, preview_import(editor_client))

    assert get_message(response) == "Imported: 1 new (as drafts), 0 updated, 0 unchanged."
    assert Question.objects.count() == 1


def test_import_preview_shows_the_text_that_it_would_replace(editor_client):
    create_imported_question(explanation_en="Old.")

    assert "<del>Old.</del>" in editor_client.post(f"{IMPORT_URL}?preview", build_upload()).text


@pytest.mark.parametrize("previewed_explanation", ["Old.", "It is fast."])
def test_import_is_refused_if_an_item_was_edited_after_the_preview(
    editor_client, previewed_explanation
):
    create_imported_question(explanation_en=previewed_explanation)
    confirmation = preview_import(editor_client)
    Question.objects.update(explanation_en="Edited.")

    response = editor_client.post(IMPORT_URL, confirmation)

    assert "changed since your preview" in response.text
    assert Question.objects.get().explanation_en == "Edited."


def test_import_keeps_a_later_edit_outside_the_columns_of_the_file(editor_client):
    create_imported_question()
    confirmation = preview_import(editor_client)
    Question.objects.update(explanation_fr="Modifié.")

    editor_client.post(IMPORT_URL, confirmation)

    explanations = Question.objects.values_list("explanation_en", "explanation_fr").get()
    assert explanations == ("It is fast.", "Modifié.")


def test_refused_import_shows_the_row_and_column(editor_client):
    assert "Row 2, column correct" in editor_client.post(IMPORT_URL, build_upload("")).text


def test_import_without_a_file_asks_for_one(editor_client):
    assert "Choose a file." in editor_client.post(IMPORT_URL).text
