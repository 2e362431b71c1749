from urllib.parse import urlencode

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse

from accounts.codes import format_code
from accounts.models import EmailCode
from accounts.texts import MAIL_TEXTS, SHARED_TEXTS


def build_link(email_code: EmailCode, code: str) -> str:
    """Put the address and the code in the fragment, which reaches no server and no access log."""
    path = reverse("code-link", args=[email_code.language, email_code.purpose])
    return f"{settings.PUBLIC_URL}{path}#{urlencode({'email': email_code.email, 'code': code})}"


def deliver_code(email_code: EmailCode, code: str) -> None:
    mail_kind = "sign_up" if email_code.is_sign_up else email_code.purpose
    context = {
        **SHARED_TEXTS[email_code.language],
        **MAIL_TEXTS[email_code.language][mail_kind],
        "language": email_code.language,
        "code": format_code(code),
        "link": build_link(email_code, code),
    }
    send_mail(
        subject=context["title"],
        message=render_to_string("accounts/code_mail.txt", context),
        html_message=render_to_string("accounts/code_mail.html", context),
        from_email=None,
        recipient_list=[email_code.email],
    )
