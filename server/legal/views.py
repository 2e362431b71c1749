from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

PAGE_TITLES = {
    "en": {
        "privacy": "Privacy policy",
        "terms": "Terms of use",
        "account-deletion": "Delete your account",
    },
    "fr": {
        "privacy": "Politique de confidentialité",
        "terms": "Conditions d’utilisation",
        "account-deletion": "Supprimer votre compte",
    },
}


@require_safe
def show_legal_page(request: HttpRequest, language: str, page: str) -> HttpResponse:
    context = {
        "language": language,
        "page": page,
        "title": PAGE_TITLES[language][page],
        "titles_by_page": PAGE_TITLES[language],
        "publisher_name": settings.PUBLISHER_NAME,
        "support_email": settings.SUPPORT_EMAIL,
    }
    response = render(request, f"legal/{language}/{page}.html", context)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'self'"
    return response
