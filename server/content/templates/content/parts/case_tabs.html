<nav class="case-tabs" aria-label="Case">
  {% for name, label, url in case_tabs %}
    <a href="{{ url }}"{% if name == active_tab %} aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
  {% include "content/parts/badge.html" with text=status tone=status_tone %}
</nav>
