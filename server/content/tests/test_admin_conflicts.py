import psycopg
import pytest
from django.db.models.signals import pre_save

from common.database import get_connection_string
from content.admin.conflicts import CONFLICT_MESSAGE, DELETED_MESSAGE
from content.admin.links import get_change_url
from content.models import Case, Diagnosis, Evidence, Question
from content.services.versions import publish_case
from content.tests import factories
from content.tests.factories import QuestionFactory, get_option
from content.tests.forms import get_errors, open_form, post_form, read_form_values, submit_form

RECORD_BUILDERS = {
    "case": (lambda case: case, "title_en"),
    "history": (lambda case: case.nodes.get(step="history"), "prompt_en"),
    "step": (lambda case: case.nodes.get(step="exam"), "prompt_en"),
    "event": (lambda case: factories.create_event(case, "collapse"), "title_en"),
    "option": (lambda case: get_option(case, "ecg"), "reply_en"),
    "diagnosis": (lambda case: Diagnosis.objects.get(), "label_en"),
    "vignette": (lambda case: factories.VignetteFactory(), "text_en"),
    "sheet": (lambda case: factories.SheetFactory(), "title_en"),
    "question": (lambda case: QuestionFactory(), "stem_en"),
    "topic": (lambda case: factories.TopicFactory(), "label_en"),
}


def submit_stale_form(client, record, *, first_changes, second_changes):
    """Open the form of `record` twice, save both, and return the second response."""
    url = get_change_url(record)
    stale_values = open_form(client, url)
    assert submit_form(client, url, **first_changes).status_code == 302
    return post_form(client, url, stale_values, **second_changes)


def submit_again(client, refusal):
    return post_form(client, refusal.wsgi_request.path, read_form_values(refusal))


def create_evidence(case, text):
    option = get_option(case, "ecg")
    return Diagnosis.objects.get().evidence.create(option=option, direction="for", text_en=text)


def list_evidence_texts():
    return list(Evidence.objects.values_list("text_en", flat=True))


@pytest.fixture(name="question")
def create_question(db):
    return QuestionFactory()


@pytest.mark.parametrize("kind", RECORD_BUILDERS)
def test_stale_save_is_refused_and_keeps_both_texts(editor_client, case, kind):
    build_record, field = RECORD_BUILDERS[kind]
    record = build_record(case)

    response = submit_stale_form(
        editor_client, record, first_changes={field: "First"}, second_changes={field: "Second"}
    )

    record.refresh_from_db()
    assert get_errors(response)["__all__"] == [CONFLICT_MESSAGE]
    assert (getattr(record, field), read_form_values(response)[field]) == ("First", "Second")


@pytest.mark.parametrize("kind", RECORD_BUILDERS)
def test_page_carries_the_revision(editor_client, case, kind):
    build_record, _ = RECORD_BUILDERS[kind]

    assert 'name="revision"' in editor_client.get(get_change_url(build_record(case))).text


@pytest.mark.parametrize(
    ("field", "first_value", "second_value", "expected_text"),
    [
        ("option_a_en", "First", "Second", "“First”"),
        ("specialty", "neurology", "digestive", "“Neurology”"),
        ("correct_indexes", [0, 1], [2], "“A”, “B”"),
        ("stem_fr", "", "Second", "empty"),
    ],
)
def test_refusal_quotes_the_stored_value(
    editor_client, question, field, first_value, second_value, expected_text
):
    response = submit_stale_form(
        editor_client,
        question,
        first_changes={field: first_value},
        second_changes={field: second_value},
    )

    assert get_errors(response)[field][0].endswith(expected_text)


def test_refusal_names_the_stored_related_record(editor_client, question):
    response = submit_stale_form(
        editor_client,
        question,
        first_changes={"related_sheet": factories.SheetFactory(title_en="Angina").pk},
        second_changes={"related_sheet": factories.SheetFactory().pk},
    )

    assert get_errors(response)["related_sheet"][0].endswith("“Angina”")


def test_saving_again_replaces_the_contested_text(editor_client, question):
    refusal = submit_stale_form(
        editor_client,
        question,
        first_changes={"stem_en": "First"},
        second_changes={"stem_en": "Second"},
    )

    submit_again(editor_client, refusal)

    assert Question.objects.get().stem_en == "Second"


@pytest.mark.parametrize(
    ("field", "value"),
    [("stem_fr", "Autre"), ("published", False), ("premium", True), ("correct_indexes", [1])],
)
def test_saving_again_keeps_the_edits_of_both_editors(editor_client, question, field, value):
    refusal = submit_stale_form(
        editor_client, question, first_changes={field: value}, second_changes={"stem_en": "Second"}
    )

    submit_again(editor_client, refusal)

    assert Question.objects.values_list(field, "stem_en").get() == (value, "Second")


def test_saving_again_keeps_the_default_replies_of_the_other_editor(editor_client, case):
    topic = factories.TopicFactory()
    refusal = submit_stale_form(
        editor_client,
        case.nodes.get(step="history"),
        first_changes={"default_topics": [topic.pk]},
        second_changes={"prompt_en": "Second"},
    )

    submit_again(editor_client, refusal)

    assert list(case.default_topics.all()) == [topic]


def test_default_reply_that_an_item_hides_is_no_edit_of_the_second_editor(editor_client, case):
    hidden_topic, topic = factories.TopicFactory.create_batch(2)
    case.default_topics.add(hidden_topic)
    factories.update_option(case, "onset", topic=hidden_topic)
    refusal = submit_stale_form(
        editor_client,
        case.nodes.get(step="history"),
        first_changes={"default_topics": [topic.pk]},
        second_changes={"prompt_en": "Second"},
    )

    submit_again(editor_client, refusal)

    assert list(case.default_topics.all()) == [topic]


def test_repeated_submission_is_no_conflict(editor_client, question):
    changes = {"stem_en": "Two\r\nlines "}

    response = submit_stale_form(
        editor_client, question, first_changes=changes, second_changes=changes
    )

    assert response.status_code == 302


def test_edit_of_a_part_and_publication_leave_the_overview_saveable(editor_client, case):
    url = get_change_url(case)
    values = open_form(editor_client, url)
    submit_form(editor_client, get_change_url(get_option(case, "ecg")), cost=1)
    publish_case(case.pk)

    post_form(editor_client, url, values, title_en="New")

    assert Case.objects.values_list("title_en", "published").get() == ("New", True)


@pytest.mark.parametrize("field", ["image_upload", "remove_image"])
def test_stale_form_cannot_replace_or_remove_a_newer_image(editor_client, case, field):
    url = get_change_url(get_option(case, "ecg"))
    values = open_form(editor_client, url)
    image = factories.attach_image(case)
    changes = {"image_upload": factories.build_image_file(color="blue"), "remove_image": True}

    response = post_form(editor_client, url, values, **{field: changes[field]})

    assert "The current image changed" in get_errors(response)["image_upload"][0]
    assert get_option(case, "ecg").image == image


@pytest.mark.parametrize("changes", [{"evidence-0-text_en": "Second"}, {"evidence-0-DELETE": True}])
def test_stale_form_cannot_replace_or_delete_newer_evidence(editor_client, case, changes):
    evidence = create_evidence(case, "Original")

    submit_stale_form(
        editor_client,
        evidence.diagnosis,
        first_changes={"evidence-0-text_en": "First"},
        second_changes=changes,
    )

    assert list_evidence_texts() == ["First"]


class TestDeletedEvidenceRow:
    @pytest.fixture(name="refusal")
    def submit_deleted_row(self, editor_client, case):
        create_evidence(case, "Deleted")
        create_evidence(case, "Kept")
        return submit_stale_form(
            editor_client,
            Diagnosis.objects.get(),
            first_changes={"evidence-0-DELETE": True},
            second_changes={"evidence-0-text_en": "Reworded"},
        )

    def test_is_reported(self, refusal):
        assert DELETED_MESSAGE in refusal.text

    def test_is_restored_by_saving_again(self, editor_client, refusal):
        submit_again(editor_client, refusal)

        assert list_evidence_texts() == ["Kept", "Reworded"]


def test_form_of_a_deleted_item_returns_its_text(editor_client, question):
    url = get_change_url(question)
    values = open_form(editor_client, url)
    question.delete()

    response = post_form(editor_client, url, values, stem_en="An hour of work")

    assert "An hour of work" in response.text


@pytest.mark.django_db(transaction=True)
def test_row_is_locked_between_the_check_and_the_write(editor_client, question):
    unlocked_rows = []

    def record_unlocked_rows(**signal_arguments):
        with psycopg.connect(get_connection_string()) as other_connection:
            statement = "SELECT id FROM content_question FOR UPDATE SKIP LOCKED"
            unlocked_rows.append(other_connection.execute(statement).fetchall())

    pre_save.connect(record_unlocked_rows, sender=Question)
    try:
        submit_form(editor_client, get_change_url(question), stem_en="New")
    finally:
        pre_save.disconnect(record_unlocked_rows, sender=Question)

    assert unlocked_rows == [[]]
