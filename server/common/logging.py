import logging
import re

EMAIL_PATTERN = re.compile(r"[\w.+'%-]{1,64}(@|%40)[\w-]+(\.[\w-]+)+")


class RedactingFormatter(logging.Formatter):
    """Removes e-mail addresses, which database and SMTP exceptions quote in their messages."""

    def format(self, record: logging.LogRecord) -> str:
        return EMAIL_PATTERN.sub("[e-mail]", super().format(record))
