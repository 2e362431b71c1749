from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from realtime.consumers import LiveUpdateConsumer
from realtime.relay import NotificationRelay

websocket_urlpatterns = [
    path("ws", LiveUpdateConsumer.as_asgi(relay=NotificationRelay())),
    re_path("", WebsocketDenier.as_asgi()),
]
