{% extends "common/page.html" %}
{% load static %}

{% block content %}
  <p id="fallback">{{ fallback }}</p>
  <section id="actions" data-purpose="{{ purpose }}" hidden>
    <p>{{ introduction }}</p>
    <a id="app-link" class="button">{{ action }}</a>
    <p>{{ code_label }}</p>
    <code id="code"></code>
    <small>{{ validity }}</small>
  </section>
  <script src="{% static 'accounts/code_link.js' %}"></script>
{% endblock %}
