{% load content_text unfold %}
<section id="id_{{ part_list.field }}" class="panel" aria-label="{{ part_list.title }}">
  <header>
    <h2>{{ part_list.title }} <span class="muted">{{ part_list.rows|length|default:"" }}</span></h2>
    {% if part_list.add_url %}
      {% component "unfold/components/button.html" with href=part_list.add_url size="sm" %}{{ part_list.add_label }}{% endcomponent %}
    {% endif %}
  </header>
  {% for row in part_list.rows %}
    <a class="entry" href="{{ row.url }}">
      <strong>{{ row.label }}</strong>
      <span class="excerpt">{{ row.text|format_findings }}</span>
      <span class="badges">{% for text, tone in row.badges %}{% include "content/parts/badge.html" %}{% endfor %}</span>
    </a>
  {% empty %}
    <p class="panel-body muted">{{ part_list.empty_text }}</p>
  {% endfor %}
</section>
