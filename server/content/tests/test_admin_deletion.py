import pytest

from content.admin.links import get_change_url
from content.models import Case, CaseNode, Diagnosis, HistoryTopic, Sheet
from content.services.versions import publish_case
from content.tests import factories
from content.tests.factories import create_event, get_option, update_option


def get_delete_url(record):
    return get_change_url(record).replace("change", "delete")


def list_refusal_urls(response):
    return [problem.url for problem in response.context["protected"]]


def delete_record(client, record):
    return client.post(get_delete_url(record), {"post": "yes"})


def test_deleting_an_option_returns_to_its_step(editor_client, case):
    option = get_option(case, "ecg")

    response = delete_record(editor_client, option)

    assert (response.url, option.node.options.count()) == (get_change_url(option.node), 0)


def test_step_cannot_be_deleted(editor_client, case):
    assert delete_record(editor_client, case.nodes.first()).status_code == 403


def test_disposition_cannot_be_deleted(editor_client, case):
    assert delete_record(editor_client, get_option(case, "disposition-icu")).status_code == 403


def test_event_cannot_be_deleted_while_an_option_leads_to_it(editor_client, case):
    event = create_event(case, "collapse")
    update_option(case, "ecg", event=event)

    delete_record(editor_client, event)

    assert get_option(case, "ecg").event == event


def test_case_that_was_never_published_can_be_deleted(editor_client, case):
    update_option(case, "ecg", event=create_event(case, "collapse"))

    delete_record(editor_client, case)

    assert not Case.objects.exists()


def test_case_with_a_version_cannot_be_deleted(editor_client):
    assert delete_record(editor_client, factories.create_published_case()).status_code == 403


def test_refusal_links_to_the_option_that_leads_to_the_event(editor_client, case):
    event = create_event(case, "collapse")
    update_option(case, "disposition-home", event=event)

    response = delete_record(editor_client, event)

    disposition_url = get_change_url(get_option(case, "disposition-home"))
    assert list_refusal_urls(response) == [f"{disposition_url}#id_event"]


def test_event_that_nothing_triggers_can_be_deleted(editor_client, case):
    delete_record(editor_client, create_event(case, "collapse"))

    assert not CaseNode.objects.filter(step="event").exists()


def test_confirmation_names_the_evidence_that_cites_the_option(editor_client, case):
    option = get_option(case, "ecg")
    Diagnosis.objects.get().evidence.create(option=option, direction="for", text_en="ST elevation")

    assert "The evidence “ST elevation”" in editor_client.get(get_delete_url(option)).text


@pytest.mark.parametrize(
    ("factory", "relation"),
    [(factories.SheetFactory, "related_sheets"), (factories.TopicFactory, "default_topics")],
)
class TestItemOfACase:
    def test_cannot_be_deleted_while_the_draft_uses_it(
        self, editor_client, case, factory, relation
    ):
        item = factory()
        getattr(case, relation).add(item)

        [url] = list_refusal_urls(delete_record(editor_client, item))

        assert url.endswith(f"#id_{relation}")

    def test_cannot_be_deleted_while_the_published_version_uses_it(
        self, editor_client, case, factory, relation
    ):
        item = factory()
        getattr(case, relation).add(item)
        publish_case(case.pk)
        getattr(case, relation).clear()

        [url] = list_refusal_urls(delete_record(editor_client, item))

        assert url.endswith("/publication/")


def test_topic_cannot_be_deleted_while_a_history_item_answers_it(editor_client, case):
    topic = factories.TopicFactory()
    update_option(case, "onset", topic=topic)

    delete_record(editor_client, topic)

    assert HistoryTopic.objects.exists()


def test_selection_with_one_sheet_in_use_deletes_none(editor_client, case):
    sheets = factories.SheetFactory.create_batch(2)
    case.related_sheets.add(sheets[0])
    selection = {"action": "delete_selected", "_selected_action": [sheet.pk for sheet in sheets]}

    editor_client.post("/admin/content/sheet/", {**selection, "post": "yes"})

    assert Sheet.objects.count() == 2
