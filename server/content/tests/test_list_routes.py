import gzip

import pytest

from content.api.pages import PAGE_SIZE
from content.models import HistoryTopic, Question, Sheet
from content.services.items import delete_items, unpublish_items
from content.tests.factories import (
    QuestionFactory,
    SheetFactory,
    TopicFactory,
    VignetteFactory,
    create_published_case,
)

pytestmark = pytest.mark.django_db

CREATORS_BY_PATH = {
    "/cases": create_published_case,
    "/history-topics": TopicFactory,
    "/questions": QuestionFactory,
    "/sheets": SheetFactory,
    "/vignettes": VignetteFactory,
}
for_each_list = pytest.mark.parametrize("path", CREATORS_BY_PATH)


@for_each_list
def test_withdrawn_item_leaves_the_list(user_client, path):
    published_item, withdrawn_item = CREATORS_BY_PATH[path](), CREATORS_BY_PATH[path]()
    user_client.get(path)

    unpublish_items(type(withdrawn_item).objects.filter(pk=withdrawn_item.pk))

    results = user_client.get(path).json()["results"]
    assert [item["id"] for item in results] == [str(published_item.pk)]


@for_each_list
@pytest.mark.parametrize("item_count", [1, 5])
def test_query_count_does_not_grow_with_the_list(
    user_client, django_assert_num_queries, path, item_count
):
    for _ in range(item_count):
        CREATORS_BY_PATH[path]()

    with django_assert_num_queries(4):
        user_client.get(path)


@pytest.mark.parametrize(
    ("path", "model"), [("/questions", Question), ("/history-topics", HistoryTopic)]
)
def test_cursor_leads_to_each_item_once(user_client, path, model):
    model.objects.bulk_create(CREATORS_BY_PATH[path].build_batch(PAGE_SIZE + 1))

    first_page = user_client.get(path).json()
    last_page = user_client.get(path, {"cursor": first_page["next"]}).json()

    assert len(first_page["results"]) == PAGE_SIZE
    assert last_page["results"][0] not in first_page["results"]
    assert (len(last_page["results"]), last_page["next"]) == (1, None)


@pytest.mark.parametrize("field", ["cursor", "language"])
def test_malformed_query_is_refused_naming_the_field(user_client, field):
    assert list(user_client.get("/questions", {field: "x"}).json()["fields"]) == [field]


def test_question_is_served_in_the_requested_language(user_client):
    QuestionFactory()

    [question] = user_client.get("/questions?language=fr").json()["results"]

    assert question["options"] == ["Fièvre", "Toux", "Œdème"]
    assert (question["correctIndexes"], question["multi"]) == ([0, 2], True)


def test_question_with_an_untranslated_option_falls_back_as_a_whole(user_client):
    QuestionFactory(options_fr=["Fièvre", "", "Œdème"])

    [question] = user_client.get("/questions?language=fr").json()["results"]

    assert question["options"] == ["Fever", "Cough", "Oedema"]
    assert question["explanation"] == "Cough comes later."


def test_unchanged_page_answers_304_without_reading_its_items(
    user_client, django_assert_num_queries
):
    QuestionFactory()
    etag = user_client.get("/questions")["ETag"]

    with django_assert_num_queries(3):
        response = user_client.get("/questions", HTTP_IF_NONE_MATCH=etag)

    assert (response.status_code, response.content) == (304, b"")


def test_edit_changes_the_etag(user_client):
    question = QuestionFactory()
    etag = user_client.get("/questions")["ETag"]
    question.stem_en = "Edited"
    question.save()

    response = user_client.get("/questions", HTTP_IF_NONE_MATCH=etag)

    assert response.json()["results"][0]["stem"] == "Edited"


def test_deleted_sheet_leaves_the_cached_page_of_a_question(user_client):
    QuestionFactory(related_sheet=SheetFactory())
    user_client.get("/questions")

    delete_items(Sheet.objects.all())

    assert user_client.get("/questions").json()["results"][0]["relatedSheetId"] is None


def test_etag_varies_with_the_language(user_client):
    QuestionFactory()
    etag = user_client.get("/questions?language=en")["ETag"]

    response = user_client.get("/questions?language=fr", HTTP_IF_NONE_MATCH=etag)

    assert response.status_code == 200


def test_page_is_compressed_for_a_client_that_accepts_gzip(user_client):
    QuestionFactory()

    response = user_client.get("/questions", HTTP_ACCEPT_ENCODING="gzip, br")

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == user_client.get("/questions").content
