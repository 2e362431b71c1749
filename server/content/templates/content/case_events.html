{% extends "admin/base_site.html" %}

{% block content %}
  {% include "content/parts/case_tabs.html" %}
  {% include "content/parts/part_list.html" %}
{% endblock %}
