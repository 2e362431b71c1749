from django.contrib.messages import get_messages


def get_form(client, url):
    return client.get(url).context["adminform"].form


def submit_form(client, url, **changes):
    """Open an admin form and post it as a browser would, with `changes` to its fields."""
    context = client.get(url).context
    management_forms = [
        inline.formset.management_form for inline in context["inline_admin_formsets"]
    ]
    fields = [field for form in (context["adminform"].form, *management_forms) for field in form]
    values = {field.html_name: field.value() for field in fields} | changes
    return client.post(url, {name: value for name, value in values.items() if value is not None})


def get_errors(response):
    return response.context["adminform"].form.errors


def get_message(response):
    return str(list(get_messages(response.wsgi_request))[-1])
