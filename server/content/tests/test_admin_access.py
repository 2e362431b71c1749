import pytest
from django.contrib import admin
from django.urls import reverse

from accounts.tests.factories import UserFactory
from content.admin.links import get_change_url
from content.admin.urls import ROUTES
from content.models import CaseOption, Diagnosis
from content.tests import factories

pytestmark = pytest.mark.django_db

POST_ROUTES = {"case_publish", "case_unpublish", "case_duplicate"}


def build_route_url(name):
    case = factories.create_draft_case()
    parameters = {"case_id": case.pk, "image_id": factories.attach_image(case).pk}
    route, _ = ROUTES[name]
    return reverse(f"editing:{name}", args=[parameters[key] for key in parameters if key in route])


def request_route(client, name):
    return (client.post if name in POST_ROUTES else client.get)(build_route_url(name))


@pytest.mark.parametrize("name", ROUTES)
def test_editor_can_use_each_editing_route(editor_client, name):
    assert request_route(editor_client, name).status_code == (302 if name in POST_ROUTES else 200)


@pytest.mark.parametrize("name", ROUTES)
def test_learner_is_sent_to_the_login_page(client, user, name):
    client.force_login(user)

    assert request_route(client, name).url.startswith("/admin/login/")


@pytest.mark.parametrize("name", ROUTES)
def test_staff_member_outside_the_editors_group_is_refused(client, name):
    client.force_login(UserFactory(is_staff=True))

    assert request_route(client, name).status_code == 403


@pytest.mark.parametrize("name", sorted(POST_ROUTES))
def test_following_a_link_changes_no_case(editor_client, name):
    assert editor_client.get(build_route_url(name)).status_code == 405


def test_editor_can_list_nothing_but_content(editor_client):
    other_models = [model for model in admin.site._registry if model._meta.app_label != "content"]
    urls = [f"/admin/{model._meta.app_label}/{model._meta.model_name}/" for model in other_models]

    assert {editor_client.get(url).status_code for url in urls} == {403}


@pytest.mark.parametrize("model_name", ["case", "vignette", "sheet", "question", "historytopic"])
@pytest.mark.parametrize("page", ["", "add/", "?q=pain&published__exact=1"])
def test_editor_can_open_the_pages_of_each_kind(editor_client, model_name, page):
    assert editor_client.get(f"/admin/content/{model_name}/{page}").status_code == 200


def test_editor_can_open_each_part_of_a_case(editor_client):
    case = factories.create_draft_case()
    factories.create_event(case, "collapse")
    parts = [case, *case.nodes.all(), *CaseOption.objects.all(), Diagnosis.objects.get()]

    assert {editor_client.get(get_change_url(part)).status_code for part in parts} == {200}


def test_dashboard_lists_the_cases_with_unpublished_work(editor_client):
    factories.create_draft_case(title_en="Unfinished")
    factories.create_published_case(title_en="Finished")

    rows = editor_client.get("/admin/").context["part_list"].rows

    assert [row.label for row in rows] == ["Unfinished"]
