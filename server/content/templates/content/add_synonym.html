{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  {% include "content/parts/case_tabs.html" %}
  <form class="panel" method="post">
    <header>
      <div>
        <h2>Add a synonym</h2>
        <p class="muted">It applies to every case that uses the topic, and reaches phones without a new version of the app.</p>
      </div>
    </header>
    <div class="panel-body">
      {% csrf_token %}
      {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
      {% component "unfold/components/button.html" with submit=1 %}Add synonym{% endcomponent %}
    </div>
  </form>
{% endblock %}
