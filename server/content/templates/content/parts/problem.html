<a class="entry problem" href="{{ problem.url }}">
  <span class="material-symbols-outlined" aria-hidden="true">error</span>
  <strong>{{ problem.location }}</strong>
  <span>{{ problem.message }}</span>
</a>
