{% extends "admin/change_form.html" %}
{% load admin_urls unfold %}

{# The breadcrumbs lead to the case, also from the page of one of its parts. #}
{% block header %}
  {% with opts=case_meta|default:opts original=case %}{{ block.super }}{% endwith %}
{% endblock %}

{% block nav-global %}{% endblock %}
{% block nav-global-side %}{% endblock %}

{% block form_before %}
  {% if case %}{% include "content/parts/case_tabs.html" %}{% endif %}
  {% if part_noun %}
    <h2 class="page-heading">{% if original %}<span class="muted">{{ part_noun|capfirst }}:</span> {{ original }}{% else %}New {{ part_noun }}{% endif %}</h2>
  {% endif %}
{% endblock %}

{% block field_sets %}
  {% for fieldset in adminform %}
    {% include "admin/includes/fieldset.html" %}
    {% if forloop.first %}
      {% for part_list in part_lists %}{% include "content/parts/part_list.html" %}{% endfor %}
    {% endif %}
  {% endfor %}
{% endblock %}

{% block submit_buttons_bottom %}
  {% with form_id=opts.model_name|add:"_form" %}
    <div class="submit-bar">
      <div class="container mx-auto">
        {% if has_change_permission %}
          {% component "unfold/components/button.html" with submit=1 form=form_id name="_save" %}Save{% endcomponent %}
          {% if has_next_part %}
            {% component "unfold/components/button.html" with submit=1 form=form_id name="_next" variant="default" %}Save and open next{% endcomponent %}
          {% endif %}
          {% if can_add_another %}
            {% component "unfold/components/button.html" with submit=1 form=form_id name="_addanother" variant="default" %}Save and add another{% endcomponent %}
          {% endif %}
        {% endif %}
        {% if original and has_delete_permission %}
          {% url opts|admin_urlname:"delete" original.pk as delete_url %}
          {% component "unfold/components/button.html" with href=delete_url variant="danger" class="mr-auto" %}Delete {{ part_noun|default:"case" }}{% endcomponent %}
        {% endif %}
      </div>
    </div>
  {% endwith %}
{% endblock %}
