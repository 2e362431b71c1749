<strong>Nothing was {{ outcome }}: {{ problem_count }} problem{{ problem_count|pluralize }}.</strong>
{% for problem in problems %}
  <br><a class="underline" href="{{ problem.url }}">{{ problem.location }}</a>: {{ problem.message }}
{% endfor %}
{% if problem_count > problems|length %}<br>Only the first {{ problems|length }} are listed.{% endif %}
