{% extends "content/report.html" %}

{% block introduction %}Each question’s rate of correct answers, the lowest first. A very low rate often means a wrong key or an unclear stem.{% endblock %}

{% block table %}
  <thead><tr><th>Question</th><th>Specialty</th><th class="number">Answers</th><th class="number">Correct</th></tr></thead>
  <tbody>
    {% for result in page %}
      <tr>
        <td><a class="link" href="{% url 'admin:content_question_change' result.question.pk %}">{{ result.question }}</a></td>
        <td>{{ result.question.get_specialty_display }}</td>
        <td class="number">{{ result.answer_count }}</td>
        <td class="number"><strong>{{ result.correct_percentage }}%</strong> <progress max="100" value="{{ result.correct_percentage }}" aria-hidden="true"></progress></td>
      </tr>
    {% endfor %}
  </tbody>
{% endblock %}
