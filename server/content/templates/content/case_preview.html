{% extends "admin/base_site.html" %}

{% block content %}
  {% include "content/parts/case_tabs.html" %}
  <div class="stack">
    <section class="panel">
      <header>
        <div>
          <h2>{{ preview.title|default:"Untitled case" }}</h2>
          <p class="muted">{{ preview.patientSummary }} · {{ preview.setting }} · Budget {{ preview.costBudget }}</p>
        </div>
        <nav class="case-tabs" aria-label="Language">
          {% for language, name in language_names.items %}
            <a href="?language={{ language }}"{% if language == preview_language %} aria-current="page"{% endif %}>{{ name }}</a>
          {% endfor %}
        </nav>
      </header>
      <div class="panel-body paragraphs">
        <p>{{ preview.summary }}</p>
        {% include "content/parts/vital_signs.html" with vital_signs=preview.vitalSigns %}
        <p class="explanation">{{ preview.expertSummary|linebreaksbr }}</p>
        <p>Go to: {% for node in preview.nodes %}<a class="link" href="#node-{{ node.id }}">{{ node.heading }}</a>{% if not forloop.last %} · {% endif %}{% endfor %}</p>
      </div>
    </section>

    {% for node in preview.nodes %}
      <section id="node-{{ node.id }}" class="panel">
        <header>
          <div class="paragraphs">
            <h2>{{ node.heading }} <span class="muted">{{ node.timeLabel }}</span></h2>
            {% if node.prompt %}<p>{{ node.prompt|linebreaksbr }}</p>{% endif %}
            {% include "content/parts/vital_signs.html" with vital_signs=node.vitalSigns %}
          </div>
          {% if node.step == "event" %}{% include "content/parts/badge.html" with text="Event" tone="warning" %}{% endif %}
        </header>
        {% for option in node.options %}{% include "content/parts/preview_option.html" %}{% endfor %}
        {% if node.step == "diagnosis" %}
          {% for diagnosis in preview.diagnoses %}{% include "content/parts/preview_diagnosis.html" %}{% endfor %}
        {% endif %}
      </section>
    {% endfor %}
  </div>
{% endblock %}
