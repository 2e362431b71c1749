<div class="entry">
  <div>
    <strong>{{ diagnosis.label }}</strong>
    <p class="muted">{{ diagnosis.synonyms|join:", " }}</p>
  </div>
  <div class="paragraphs">
    <p>{{ diagnosis.rationale|linebreaksbr }}</p>
    {% if diagnosis.evidence %}
      <ul class="explanation">
        {% for evidence in diagnosis.evidence %}
          <li><strong>{{ evidence.direction|capfirst }}:</strong> {{ evidence.text }} ({{ evidence.option.label }})</li>
        {% endfor %}
      </ul>
    {% endif %}
  </div>
  <span class="badges">
    {% if diagnosis.isCorrect %}{% include "content/parts/badge.html" with text="Correct" tone="success" %}{% endif %}
    {% if diagnosis.mustNotMiss %}{% include "content/parts/badge.html" with text="Must not miss" tone="danger" %}{% endif %}
    {% include "content/parts/badge.html" with text=diagnosis.plausibility %}
  </span>
</div>
