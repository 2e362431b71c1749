"""The application that daphne serves."""

import os

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# All views are synchronous. Django's ASGI handler would start a thread for each request and switch
# to it for each middleware; this runs a whole request on one thread of a fixed pool.
http_application = WSGIMiddleware(get_wsgi_application(), workers=settings.DATABASE_POOL_SIZE)

from realtime.routing import websocket_urlpatterns  # noqa: E402 (needs the loaded apps)

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
