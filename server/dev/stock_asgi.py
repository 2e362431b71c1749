"""The benchmark's baseline: Django's own ASGI handler on dev.stock_settings."""

import os

from django.core.asgi import get_asgi_application

os.environ["DJANGO_SETTINGS_MODULE"] = "dev.stock_settings"

application = get_asgi_application()
