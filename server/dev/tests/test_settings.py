import pytest

pytestmark = pytest.mark.django_db


def test_api_answers_a_phone_on_the_local_network(client):
    response = client.get("/health", HTTP_HOST="192.168.1.20:8000", REMOTE_ADDR="192.168.1.30")

    assert response.json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("host", "remote_address", "expected_status"),
    [
        ("localhost:8000", "127.0.0.1", 200),
        ("localhost:8000", "192.168.1.30", 404),
        ("rebinding.test:8000", "127.0.0.1", 404),
    ],
)
def test_admin_is_served_to_loopback_only(client, host, remote_address, expected_status):
    response = client.get("/admin/login/", HTTP_HOST=host, REMOTE_ADDR=remote_address)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("http://10.0.0.1.other.test", False),
    ],
)
def test_only_local_origins_may_send_conditional_requests(client, origin, is_allowed):
    headers = {"Origin": origin, "Access-Control-Request-Method": "GET"}

    response = client.options("/cases", headers=headers)

    assert ("if-none-match" in response.get("Access-Control-Allow-Headers", "")) is is_allowed
