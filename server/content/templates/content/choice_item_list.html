{% extends "admin/change_list.html" %}
{% load unfold %}

{% block object-tools-items %}
  {% url "editing:"|add:opts.model_name|add:"_import" as import_url %}
  {% component "unfold/components/button.html" with href=import_url variant="default" %}Import a spreadsheet{% endcomponent %}
  {{ block.super }}
{% endblock %}
