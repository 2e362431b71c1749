{% extends "common/page.html" %}

{% block content %}<p>{{ advice }}</p>{% endblock %}
