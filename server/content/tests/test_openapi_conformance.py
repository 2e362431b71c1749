"""Content responses are built by hand, so they are checked against the generated schema."""

import pytest
from drf_spectacular.generators import SchemaGenerator
from jsonschema import Draft202012Validator

from content.models import VITAL_SIGN_FIELDS, Diagnosis
from content.services.versions import publish_case
from content.tests import factories


def convert_schema(value):
    """Convert OpenAPI 3.0 to a JSON Schema that also refuses undocumented properties."""
    if isinstance(value, list):
        return [convert_schema(element) for element in value]
    if not isinstance(value, dict):
        return value
    schema = {key: convert_schema(child) for key, child in value.items()}
    if "properties" in schema:
        schema["additionalProperties"] = False
    return {"anyOf": [schema, {"type": "null"}]} if schema.get("nullable") else schema


@pytest.fixture(scope="module")
def openapi_document():
    return convert_schema(SchemaGenerator().get_schema(public=True))


@pytest.fixture
def premium_case(db):
    sheet = factories.SheetFactory(premium=True, reviewed_at="2026-03-31")
    factories.VignetteFactory(premium=True)
    factories.QuestionFactory(premium=True, related_sheet=sheet)
    case = factories.create_draft_case(premium=True, **dict.fromkeys(VITAL_SIGN_FIELDS, 40))
    case.default_topics.add(factories.TopicFactory())
    factories.attach_image(case)
    factories.update_option(case, "aspirin", event=factories.create_event(case, "collapse"))
    finding = factories.get_option(case, "ecg")
    Diagnosis.objects.get().evidence.create(option=finding, direction="for", text_en="ST elevation")
    publish_case(case.pk)
    return case


@pytest.mark.parametrize("client_name", ["user_client", "premium_client"])
@pytest.mark.parametrize(
    "path", ["/cases", "/cases/{id}", "/history-topics", "/questions", "/sheets", "/vignettes"]
)
def test_response_matches_its_schema(request, openapi_document, premium_case, client_name, path):
    documented = openapi_document["paths"][path]["get"]["responses"]["200"]
    schema = documented["content"]["application/json"]["schema"]
    validator = Draft202012Validator({**schema, "components": openapi_document["components"]})

    response = request.getfixturevalue(client_name).get(path.format(id=premium_case.pk))

    assert list(validator.iter_errors(response.json())) == []
