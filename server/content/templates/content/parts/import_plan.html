{% load unfold %}
{% if was_stale %}
  <p class="notice">Not imported yet: some of these {{ opts.verbose_name_plural }} changed since your preview. Check the new preview below, then import again.</p>
{% endif %}
{% if plan.ignored_headings %}
  <p class="notice">These columns are not in the template and are ignored: {{ plan.ignored_headings|join:", " }}.</p>
{% endif %}
{% if file_error %}
  <section class="panel">
    <header><h2>This file cannot be imported</h2></header>
    <p class="panel-body">{{ file_error }}</p>
  </section>
{% elif plan.errors %}
  <section class="panel">
    <header>
      <div>
        <h2>{{ plan.errors|length }} error{{ plan.errors|pluralize }}: nothing is imported</h2>
        <p class="muted">Correct the file and choose it again.{% if plan.errors|length > max_preview_row_count %} The first {{ max_preview_row_count }} errors are listed.{% endif %}</p>
      </div>
    </header>
    {% for error in plan.errors|slice:max_preview_row_count %}
      <div class="entry problem">
        <span class="material-symbols-outlined" aria-hidden="true">error</span>
        <strong>Row {{ error.row_number }}, column {{ error.column }}</strong>
        <span>{{ error.message }}</span>
      </div>
    {% endfor %}
  </section>
{% elif plan %}
  <section class="panel">
    <header>
      <div>
        <h2>{{ plan.counts.new }} new, {{ plan.counts.updated }} updated, {{ plan.counts.unchanged }} unchanged</h2>
        <p class="muted">
          {% if plan.changes %}Nothing is saved until you import.{% else %}There is nothing to import.{% endif %}
          {% if plan.changes|length > max_preview_row_count %}The first {{ max_preview_row_count }} changes are listed.{% endif %}
        </p>
      </div>
      {% if plan.changes %}
        <input type="hidden" name="previewed_digest" value="{{ plan.digest }}">
        {% component "unfold/components/button.html" with submit=1 %}Import {{ plan.changes|length }} row{{ plan.changes|pluralize }}{% endcomponent %}
      {% endif %}
    </header>
    {% for change in plan.changes|slice:max_preview_row_count %}
      <div class="entry">
        <div><span class="muted">Row {{ change.row_number }} · {{ change.item.get_specialty_display }}</span><br><strong>{{ change.item }}</strong></div>
        <div class="paragraphs">
          <ul>
            {% for option in change.item.options_en|default:change.item.options_fr %}
              <li>{% if forloop.counter0 in change.item.correct_indexes %}<strong>{{ option }} (correct)</strong>{% else %}{{ option }}{% endif %}</li>
            {% endfor %}
          </ul>
          {% for cell in change.changed_cells %}
            <p class="explanation"><strong>{{ cell.column }}</strong><br><del>{{ cell.stored_text }}</del>{% if cell.stored_text %}<br>{% endif %}<ins>{{ cell.new_text|default:"(emptied)" }}</ins></p>
          {% endfor %}
        </div>
        <span class="badges">{% include "content/parts/badge.html" with text=change.is_new|yesno:"New draft,Update" tone=change.is_new|yesno:"success,warning" %}</span>
      </div>
    {% endfor %}
  </section>
{% endif %}
