{% load content_text %}
<div class="entry">
  <strong>{{ option.label }}</strong>
  <div class="paragraphs">
    {% if option.reply %}<p>{{ option.reply|format_findings }}</p>{% endif %}
    {% if option.image %}<img src="{% url 'editing:case_image' option.image.id %}" alt="{{ option.image.altText }}">{% endif %}
    {% if option.keywords %}<p class="muted">Keywords: {{ option.keywords|join:", " }}</p>{% endif %}
    {% if option.explanation %}<p class="explanation">{{ option.explanation|linebreaksbr }}</p>{% endif %}
    {% if option.event %}<p><a class="link" href="#node-{{ option.event.id }}">Leads to: {{ option.event.heading }}</a></p>{% endif %}
  </div>
  <span class="badges">
    {% if option.isDefault %}{% include "content/parts/badge.html" with text="Default reply" %}{% endif %}
    {% if option.isKey %}{% include "content/parts/badge.html" with text="Key" tone="primary" %}{% endif %}
    {% if option.isUseful %}{% include "content/parts/badge.html" with text=option.disposition|yesno:"Accepted,Useful" tone="success" %}{% endif %}
    {% if option.isHarmful %}{% include "content/parts/badge.html" with text="Harmful" tone="danger" %}{% endif %}
    {% if option.costWeight %}<span class="muted">Cost {{ option.costWeight }}</span>{% endif %}
    {% if option.points %}<span class="muted">Points {{ option.points }}</span>{% endif %}
  </span>
</div>
