{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <div class="stack">
    <p>{% block introduction %}{% endblock %}</p>
    <form class="filters" method="get">
      {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
      {% component "unfold/components/button.html" with submit=1 variant="default" %}Filter{% endcomponent %}
    </form>
    <section class="panel">
      {% if page %}
        <table class="report">{% block table %}{% endblock %}</table>
      {% else %}
        <p class="panel-body muted">Nothing to report for these filters. Rows appear as learners’ work syncs.</p>
      {% endif %}
    </section>
    {% if page.has_other_pages %}
      <nav class="buttons" aria-label="Pages">
        {% if page.has_previous %}<a class="link" href="{% querystring page=page.previous_page_number %}">Previous</a>{% endif %}
        <span>Page {{ page.number }} of {{ page.paginator.num_pages }}</span>
        {% if page.has_next %}<a class="link" href="{% querystring page=page.next_page_number %}">Next</a>{% endif %}
      </nav>
    {% endif %}
  </div>
{% endblock %}
