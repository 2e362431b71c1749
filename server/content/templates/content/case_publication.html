{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  {% include "content/parts/case_tabs.html" %}
  <div class="stack">
    <section class="panel">
      <header>
        <div>
          <h2>
            {% if problems %}{{ problems|length }} problem{{ problems|pluralize }} to fix before publishing
            {% elif status == "Published" %}Learners have this case as you last edited it
            {% else %}Ready to publish{% endif %}
          </h2>
          <p class="muted">Edits reach learners only when you publish. An attempt in progress keeps its version.</p>
        </div>
        <div class="buttons">
          <form method="post" action="{% url 'editing:case_duplicate' case.pk %}">
            {% csrf_token %}
            {% component "unfold/components/button.html" with submit=1 variant="default" %}Duplicate{% endcomponent %}
          </form>
          {% if case.published %}
            <form method="post" action="{% url 'editing:case_unpublish' case.pk %}">
              {% csrf_token %}
              {% component "unfold/components/button.html" with submit=1 variant="default" %}Unpublish{% endcomponent %}
            </form>
          {% endif %}
          {% if not problems and status != "Published" %}
            <form method="post" action="{% url 'editing:case_publish' case.pk %}">
              {% csrf_token %}
              {% component "unfold/components/button.html" with submit=1 %}Publish{% endcomponent %}
            </form>
          {% endif %}
        </div>
      </header>
      {% for problem in problems %}{% include "content/parts/problem.html" %}{% endfor %}
    </section>

    {% for language_name, gaps in missing_text.items %}
      {% if gaps and not problems %}
        <section class="panel">
          <header>
            <div>
              <h2>{{ language_name }} is incomplete</h2>
              <p class="muted">This does not prevent publishing. Until these are written, every learner gets the other language.</p>
            </div>
          </header>
          <ul class="panel-body link-columns">
            {% for gap in gaps %}<li><a class="link" href="{{ gap.url }}">{{ gap.location }}</a></li>{% endfor %}
          </ul>
        </section>
      {% endif %}
    {% endfor %}

    <section class="panel">
      <header><h2>Versions</h2></header>
      {% for version in versions %}
        <div class="entry">
          <strong>{{ version }}</strong>
          <span>{{ version.published_at|date:"j F Y, H:i e" }} · {{ version.metadata|join:", "|upper }} · {{ version.premium|yesno:"Premium,Free" }}</span>
          <span class="badges">{% if forloop.first and case.published %}{% include "content/parts/badge.html" with text="Current" tone="success" %}{% endif %}</span>
        </div>
      {% empty %}
        <p class="panel-body muted">This case has never been published.</p>
      {% endfor %}
    </section>
  </div>
{% endblock %}
