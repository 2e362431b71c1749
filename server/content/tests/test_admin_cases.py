import pytest
from django.urls import reverse

from content.admin.links import get_add_url, get_change_url
from content.models import Case, CaseNode, CaseOption, Diagnosis
from content.tests import factories
from content.tests.factories import create_event, get_option, update_option
from content.tests.forms import get_errors, get_form, submit_form


def get_page_url(name, case):
    return reverse(f"editing:case_{name}", args=[case.pk])


def get_option_url(case, slug):
    return get_change_url(get_option(case, slug))


def test_new_case_starts_with_five_steps_and_five_dispositions(editor_client):
    submit_form(editor_client, "/admin/content/case/add/", specialty="neurology")

    assert (CaseNode.objects.count(), CaseOption.objects.exclude(disposition="").count()) == (5, 5)


def test_new_option_joins_the_step_from_which_it_is_added(editor_client, case):
    exam = case.nodes.get(step="exam")

    response = submit_form(editor_client, get_add_url(CaseOption, exam), label_en="Pulses")

    assert exam.options.last().label_en == "Pulses"
    assert response.url == get_change_url(exam)


@pytest.mark.parametrize("model_name", ["casenode", "caseoption", "diagnosis"])
@pytest.mark.parametrize("query", ["", "?parent=x", "?parent=0"])
def test_part_cannot_be_added_without_its_parent(editor_client, model_name, query):
    assert editor_client.get(f"/admin/content/{model_name}/add/{query}").status_code == 404


def test_save_and_open_next_leads_to_the_following_option(editor_client, case):
    response = submit_form(editor_client, get_option_url(case, "disposition-home"), _next="")

    assert response.url == get_option_url(case, "disposition-ward")


@pytest.mark.parametrize(
    ("slug", "expected_fields"),
    [
        ("onset", {"topic", "reply_en"}),
        ("ecg", {"cost", "event", "reply_en"}),
        ("aspirin", {"event"}),
    ],
)
def test_option_form_has_only_the_fields_of_its_step(editor_client, case, slug, expected_fields):
    form = get_form(editor_client, get_option_url(case, slug))

    assert set(form.fields) & {"topic", "cost", "points", "event", "reply_en"} == expected_fields


def test_keywords_are_split_on_lines_and_commas(editor_client, case):
    url = get_option_url(case, "onset")

    submit_form(editor_client, url, keywords_fr="depuis|quand\r\n\r\ndébut, 38,5\r\ndébut")

    assert get_option(case, "onset").keywords_fr == ["depuis|quand", "début", "38,5"]


def test_event_picker_offers_only_the_events_of_the_case(editor_client, case):
    own_event = create_event(case, "collapse")
    create_event(factories.create_draft_case(), "arrest")

    form = get_form(editor_client, get_option_url(case, "ecg"))

    assert list(form.fields["event"].queryset) == [own_event]


def test_evidence_picker_offers_only_the_findings_of_the_case(editor_client, case):
    url = get_change_url(Diagnosis.objects.get())
    factories.create_draft_case()

    [inline] = editor_client.get(url).context["inline_admin_formsets"]

    findings = inline.formset.empty_form.fields["option"].queryset
    assert list(findings) == [get_option(case, slug) for slug in ("onset", "auscultation", "ecg")]


def test_new_diagnosis_is_saved_with_its_evidence(editor_client, case):
    evidence = {
        "evidence-TOTAL_FORMS": 1,
        "evidence-0-option": get_option(case, "ecg").pk,
        "evidence-0-direction": "against",
    }
    url = get_add_url(Diagnosis, case.nodes.get(step="diagnosis"))

    submit_form(editor_client, url, label_en="Angina", **evidence)

    assert Diagnosis.objects.get(label_en="Angina").evidence.get().option.slug == "ecg"


def test_uploaded_image_is_attached_to_the_option(editor_client, case):
    upload = factories.build_image_file((60, 30))

    submit_form(editor_client, get_option_url(case, "ecg"), image_upload=upload)

    assert get_option(case, "ecg").image.width == 60


def test_unsupported_image_is_refused_beside_its_field(editor_client, case):
    upload = factories.build_image_file(image_format="GIF")

    response = submit_form(editor_client, get_option_url(case, "ecg"), image_upload=upload)

    assert list(get_errors(response)) == ["image_upload"]


def test_refused_form_asks_for_its_image_again(editor_client, case):
    upload = factories.build_image_file()

    response = submit_form(editor_client, get_option_url(case, "ecg"), image_upload=upload, cost=9)

    assert "Choose it again" in get_errors(response)["image_upload"][0]


@pytest.mark.parametrize("remove_image", [True, False])
def test_image_is_removed_only_on_request(editor_client, case, remove_image):
    factories.attach_image(case)

    submit_form(editor_client, get_option_url(case, "ecg"), remove_image=remove_image)

    assert (get_option(case, "ecg").image is None) is remove_image


def test_history_page_saves_the_default_replies(editor_client, case):
    topic = factories.TopicFactory()
    url = get_change_url(case.nodes.get(step="history"))

    submit_form(editor_client, url, default_topics=[topic.pk])

    assert list(case.default_topics.all()) == [topic]


@pytest.mark.parametrize(("changes", "is_flagged"), [({"cost": 1}, True), ({}, False)])
def test_published_case_is_flagged_only_by_a_real_edit(editor_client, changes, is_flagged):
    case = factories.create_published_case()

    submit_form(editor_client, get_option_url(case, "ecg"), **changes)

    assert Case.objects.get().has_unpublished_changes is is_flagged


def test_each_problem_links_to_a_field_that_its_page_shows(editor_client, case):
    CaseOption.objects.update(is_key=False, is_useful=False)
    update_option(case, "ecg", label_en="", label_fr="")
    create_event(case, "collapse")
    case.default_topics.add(factories.TopicFactory(published=False))
    Case.objects.update(heart_rate=80)
    Diagnosis.objects.update(is_correct=False)
    Diagnosis.objects.get().evidence.create(option=get_option(case, "ecg"))

    problems = editor_client.get(get_page_url("publication", case)).context["problems"]

    assert len(problems) == 15
    for problem in problems:
        path, anchor = problem.url.split("#")
        assert f'id="{anchor}"' in editor_client.get(path).text


def test_publish_button_publishes_the_case(editor_client, case):
    editor_client.post(get_page_url("publish", case))

    assert Case.objects.get().published is True


def test_duplicate_of_a_published_case_is_a_draft(editor_client):
    original = factories.create_published_case()

    editor_client.post(get_page_url("duplicate", original))

    copy = Case.objects.exclude(pk=original.pk).get()
    assert (copy.title_en, copy.published) == ("Copy of title (en)", False)


def test_preview_shows_default_replies_and_branches(editor_client, case):
    case.default_topics.add(factories.TopicFactory())
    update_option(case, "ecg", event=create_event(case, "collapse"))

    page = editor_client.get(get_page_url("preview", case), {"language": "fr"}).text

    assert "Je n’ai jamais fumé." in page
    assert "Leads to: title (fr)" in page
    assert "collapse-wait reply (fr)" in page


def test_preview_shows_markup_in_a_reply_as_text(editor_client, case):
    update_option(case, "ecg", reply_en="**<script>**")

    assert (
        "<strong>&lt;script&gt;</strong>" in editor_client.get(get_page_url("preview", case)).text
    )
