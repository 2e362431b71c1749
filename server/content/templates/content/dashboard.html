{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content %}
  {% if kinds %}
    <div class="stack">
      <div class="tiles">
        {% for kind in kinds %}
          <a class="panel tile" href="{% url kind.meta|admin_urlname:'changelist' %}">
            <h2>{{ kind.meta.verbose_name_plural|capfirst }}</h2>
            <strong>{{ kind.published_count }}</strong>
            <span class="muted">published{% if kind.draft_count %} · {{ kind.draft_count }} not yet{% endif %}</span>
          </a>
        {% endfor %}
      </div>
      {% include "content/parts/part_list.html" %}
    </div>
  {% else %}
    <p>To edit content, ask an administrator to add you to the Editors group.</p>
  {% endif %}
{% endblock %}
