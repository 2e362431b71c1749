{% load static %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }} · Ausculta</title>
    <link rel="stylesheet" href="{% static 'common/page.css' %}">
    <link rel="stylesheet" href="{% static 'legal/document.css' %}">
  </head>
  <body>
    <main>
      <header>
        {% include "common/logo.html" %}
        <strong>Ausculta</strong>
        {% if language == "en" %}
          <a lang="fr" hreflang="fr" href="{% url 'legal-page' 'fr' page %}">Français</a>
        {% else %}
          <a lang="en" hreflang="en" href="{% url 'legal-page' 'en' page %}">English</a>
        {% endif %}
      </header>
      <h1>{{ title }}</h1>
      {% block content %}{% endblock %}
      <h2>Contact</h2>
      {% if publisher_name %}<p>{{ publisher_name }}</p>{% endif %}
      <p><a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
      <nav>
        {% for other_page, other_title in titles_by_page.items %}
          {% if other_page != page %}
            <a href="{% url 'legal-page' language other_page %}">{{ other_title }}</a>
          {% endif %}
        {% endfor %}
      </nav>
    </main>
  </body>
</html>
