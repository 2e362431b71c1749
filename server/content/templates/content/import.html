{% extends "admin/base_site.html" %}

{% block content %}
  <form
    class="stack" x-data
    hx-post="{{ request.path }}" hx-encoding="multipart/form-data" hx-target="#import-plan" hx-indicator="#import-progress" hx-sync="this:drop"
    x-on:htmx:after-request="if (!$event.detail.successful) $refs.plan.textContent = 'The file could not be sent. If you have changed it, choose it again. Otherwise reload the page.'"
  >
    {% csrf_token %}
    <section class="panel">
      <header><h2>Import {{ opts.verbose_name_plural }}</h2></header>
      <div class="panel-body paragraphs">
        <p>
          Start from the template (<a class="link" href="?template=xlsx">XLSX</a> or <a class="link" href="?template=csv">CSV</a>)
          or from an export (tick rows in the list, then choose an Export action), with one {{ opts.verbose_name }} a row and at most {{ max_row_count|floatformat:"g" }} rows.
          Under “correct”, write option letters. Leave “reference” empty for a new {{ opts.verbose_name }}.
        </p>
        <p class="muted">You see a preview first. New rows become drafts; a change to a published {{ opts.verbose_name }} reaches learners at once.</p>
        {# Resetting the form lets the editor choose the same file again after correcting it. #}
        <div
          hx-post="?preview" hx-trigger="change" hx-sync="closest form:replace"
          x-on:click="if ($event.target.type === 'file') { $root.reset(); $refs.plan.replaceChildren() }"
        >
          {% include "unfold/helpers/field.html" with field=form.file %}
        </div>
        <p id="import-progress" class="progress-note muted">Reading the file…</p>
      </div>
    </section>
    <div id="import-plan" x-ref="plan" aria-live="polite"></div>
  </form>
{% endblock %}
