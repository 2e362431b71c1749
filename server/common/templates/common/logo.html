<svg class="logo" viewBox="0 0 64 64" aria-hidden="true">
  <path d="M13 35h8l5-16 8 27 5-15 3 4h5" />
  <circle cx="49" cy="35" r="2" />
</svg>
