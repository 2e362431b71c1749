import pytest
from pytest_django.asserts import assertContains

from legal.views import PAGE_TITLES


@pytest.mark.parametrize("language", ["en", "fr"])
@pytest.mark.parametrize("page", ["privacy", "terms", "account-deletion"])
def test_page_is_public(client, language, page):
    response = client.get(f"/legal/{language}/{page}")

    assertContains(response, f"<h1>{PAGE_TITLES[language][page]}</h1>")


def test_page_names_the_publisher_and_its_address(client, settings):
    settings.PUBLISHER_NAME = "Laennec & Co"
    settings.SUPPORT_EMAIL = "help@example.org"

    response = client.get("/legal/en/privacy")

    assertContains(response, "Laennec &amp; Co")
    assertContains(response, 'href="mailto:help@example.org"')


def test_page_links_to_its_translation(client):
    assertContains(client.get("/legal/en/terms"), 'href="/legal/fr/terms"')


@pytest.mark.parametrize("path", ["/legal/de/terms", "/legal/en/base"])
def test_unknown_page_is_not_found(client, path):
    assert client.get(path).status_code == 404
