from django.core.mail import EmailMessage
from django.core.mail.backends import console


class TextConsoleBackend(console.EmailBackend):
    """Prints the text part of a mail, without MIME encoding and without the HTML part."""

    def write_message(self, message: EmailMessage) -> None:
        separator = "-" * 79
        self.stream.write(
            f"{separator}\nTo: {', '.join(message.to)}\n\n{message.body}{separator}\n"
        )
