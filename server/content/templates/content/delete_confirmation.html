{# Confirms or refuses the deletion of one record (`object`) or of a list's selection (`queryset`). #}
{% extends "admin/base_site.html" %}
{% load l10n static unfold %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% static 'admin/js/cancel.js' %}" async></script>
{% endblock %}

{% block header %}
  {% if case %}{% with opts=case_meta object=case %}{{ block.super }}{% endwith %}{% else %}{{ block.super }}{% endif %}
{% endblock %}

{% block content %}
  {% if case %}{% include "content/parts/case_tabs.html" %}{% endif %}
  <form class="panel" method="post">
    {% csrf_token %}
    {% if protected %}
      <header>
        <div>
          <h2>{% if object %}“{{ object }}”{% else %}This selection{% endif %} is in use and cannot be deleted</h2>
          <p class="muted">Change these first. Nothing has been deleted.</p>
        </div>
        {% component "unfold/components/button.html" with href="#" variant="default" class="cancel-link" %}Go back{% endcomponent %}
      </header>
      {% for problem in protected %}{% include "content/parts/problem.html" %}{% endfor %}
    {% else %}
      <input type="hidden" name="post" value="yes">
      {% if queryset %}
        <input type="hidden" name="action" value="delete_selected">
        {% for record in queryset %}<input type="hidden" name="{{ action_checkbox_name }}" value="{{ record.pk|unlocalize }}">{% endfor %}
      {% endif %}
      <header>
        <div>
          <h2>Delete {% if object %}“{{ object }}”{% else %}{{ queryset|length }} {{ objects_name }}{% endif %}?</h2>
          <p class="muted">This cannot be undone.</p>
        </div>
        <div class="buttons">
          {% component "unfold/components/button.html" with href="#" variant="default" class="cancel-link" %}Keep{% endcomponent %}
          {% component "unfold/components/button.html" with submit=1 variant="danger" %}Delete{% endcomponent %}
        </div>
      </header>
      <ul class="panel-body outline-list">{% if object %}{{ deleted_objects|unordered_list }}{% else %}{{ deletable_objects.0|unordered_list }}{% endif %}</ul>
    {% endif %}
  </form>
{% endblock %}
