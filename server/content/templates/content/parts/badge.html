{% include "unfold/helpers/label.html" with text=text variant=tone only %}
