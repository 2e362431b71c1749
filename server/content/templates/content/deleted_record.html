{% extends "admin/base_site.html" %}

{% block content %}
  <section class="panel">
    <header>
      <div>
        <h2>Not saved: this was deleted since you opened it</h2>
        <p class="muted">Here is the text of your form. Copy what you want to keep before you leave this page.</p>
      </div>
    </header>
    {% for label, text in texts %}
      <div class="entry"><strong>{{ label|capfirst }}</strong><p>{{ text|linebreaksbr }}</p></div>
    {% endfor %}
  </section>
{% endblock %}
