"""A real SMTP server on loopback."""

import email
import email.policy
import re
import socket
from queue import Queue

import pytest
from aiosmtpd.controller import Controller

DELIVERY_TIMEOUT_SECONDS = 120


class ReceivedMail:
    def __init__(self, envelope):
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.recipients = envelope.rcpt_tos
        self.subject = message["Subject"]
        self.text = message.get_body(["plain"]).get_content()
        self.html = message.get_body(["html"]).get_content()
        self.code = re.search(r"[0-9A-Z]{5}-[0-9A-Z]{5}", self.text).group()
        self.link = re.search(r"http\S+", self.text).group()


class Inbox:
    def __init__(self):
        self.mails = Queue()
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return f"451 Mailbox {envelope.rcpt_tos[0]} is unavailable"
        self.mails.put(ReceivedMail(envelope))
        return "250 OK"

    def receive_mail(self):
        return self.mails.get(timeout=DELIVERY_TIMEOUT_SECONDS)


@pytest.fixture
def smtp_inbox(settings, transactional_db):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = host
    settings.EMAIL_PORT = port
    controller = Controller(Inbox(), host, port, ready_timeout=DELIVERY_TIMEOUT_SECONDS)
    controller.start()
    yield controller.handler
    controller.stop()
