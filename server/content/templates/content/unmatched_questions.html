{% extends "content/report.html" %}

{% block introduction %}Questions that the patient did not understand, the most frequent first. A new synonym applies to later questions; past ones stay listed.{% endblock %}

{% block table %}
  <thead><tr><th>Question</th><th>Language</th><th>Case</th><th class="number">Times asked</th><td></td></tr></thead>
  <tbody>
    {% for row in page %}
      <tr>
        <td><strong>{{ row.text }}</strong></td>
        <td>{{ row.language|upper }}</td>
        <td><a class="link" href="{% url 'editing:case_preview' row.case_id %}?language={{ row.language }}">{{ row.case }}</a></td>
        <td class="number">{{ row.ask_count }}</td>
        <td class="number"><a class="link" href="{% url 'editing:case_synonym' row.case_id %}?language={{ row.language }}&amp;keyword={{ row.text|urlencode:'' }}">Add synonym</a></td>
      </tr>
    {% endfor %}
  </tbody>
{% endblock %}
