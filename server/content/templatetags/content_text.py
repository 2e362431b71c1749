import re

from django import template
from django.template.defaultfilters import linebreaksbr
from django.utils.safestring import SafeString, mark_safe

register = template.Library()


@register.filter
def format_findings(text: str) -> SafeString:
    """Escape `text`, keep its line breaks, and set what is between double asterisks in bold."""
    return mark_safe(re.sub(r"\*\*(.+?)\*\*", r"<strong>\1</strong>", linebreaksbr(text)))
