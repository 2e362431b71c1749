from django.contrib.messages import get_messages


def get_form(client, url):
    return client.get(url).context["adminform"].form


def open_form(client, url):
    """Return the values that a browser would post for the admin form at `url`."""
    return read_form_values(client.get(url))


def read_form_values(response):
    forms = [response.context["adminform"].form]
    for inline in response.context["inline_admin_formsets"]:
        forms += [inline.formset.management_form, *inline.formset]
    return {field.html_name: field.value() for form in forms for field in form}


def post_form(client, url, values, **changes):
    values = values | changes
    return client.post(url, {name: value for name, value in values.items() if value is not None})


def submit_form(client, url, **changes):
    """Open an admin form and post it as a browser would, with `changes` to its fields."""
    return post_form(client, url, open_form(client, url), **changes)


def get_errors(response):
    return response.context["adminform"].form.errors


def get_message(response):
    return str(list(get_messages(response.wsgi_request))[-1])
