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
      <svg class="logo" viewBox="0 0 64 64" aria-hidden="true">
        <path d="M13 35h8l5-16 8 27 5-15 3 4h5" />
        <circle cx="49" cy="35" r="2" />
      </svg>
      <h1>{{ title }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
