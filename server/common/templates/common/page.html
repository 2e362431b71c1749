{% load static %}<!doctype html>
<html lang="{{ language|default:'en' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ title }}</title>
    <link rel="stylesheet" href="{% static 'common/page.css' %}">
  </head>
  <body>
    <main>
      {% include "common/logo.html" %}
      <h1>{{ title }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
