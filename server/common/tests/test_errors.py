import json
import logging

import pytest

from common.error_views import handle_server_error
from common.logging import RedactingFormatter


def post_raw_body(client, body, content_type="application/json"):
    response = client.generic("POST", "/auth/login", body, content_type)
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe", b'{"email": NaN}', b"9" * 5000], ids=len)
def test_invalid_json_is_malformed(anonymous_client, body):
    assert post_raw_body(anonymous_client, body) == (400, "malformed_request")


@pytest.mark.parametrize("body", ["", "null", "[]", "7"])
def test_body_that_is_not_an_object_fails_validation(anonymous_client, body):
    assert post_raw_body(anonymous_client, body) == (400, "validation_failed")


@pytest.mark.parametrize(
    ("depth", "expected_code"),
    [(32, "validation_failed"), (33, "malformed_request"), (100_000, "malformed_request")],
)
def test_nesting_is_limited_to_32_levels(anonymous_client, depth, expected_code):
    assert post_raw_body(anonymous_client, "[" * depth + "]" * depth) == (400, expected_code)


def test_body_is_limited_to_512_kilobytes(anonymous_client):
    body = " " * 512 * 1024 + "{}"

    assert post_raw_body(anonymous_client, body) == (413, "request_too_large")


def test_other_content_type_is_refused(anonymous_client):
    assert post_raw_body(anonymous_client, "a=b", "text/plain") == (415, "malformed_request")


def test_unknown_path_gets_the_error_body(anonymous_client):
    assert anonymous_client.get("/attempts/not-a-uuid").json()["code"] == "not_found"


def test_browser_gets_an_error_page(client):
    response = client.get("/missing", headers={"Accept": "text/html,*/*;q=0.8"})

    assert response.status_code == 404
    assert "<h1>This page does not exist</h1>" in response.text


def test_unknown_method_gets_the_error_body(user_client):
    assert user_client.post("/changes").json()["code"] == "method_not_allowed"


def test_server_error_gets_the_error_body(rf):
    assert json.loads(handle_server_error(rf.get("/")).content)["code"] == "server_error"


def test_logged_exception_loses_its_email_address():
    error = ValueError("Key (email)=(camille+ward@example.com) already exists.")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})

    assert RedactingFormatter().format(record).endswith("Key (email)=([e-mail]) already exists.")
