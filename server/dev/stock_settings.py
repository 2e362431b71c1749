"""The benchmark's baseline: the middleware and database settings of `startproject`.

Serve it with `daphne dev.stock_asgi:application`.
"""

from dev import settings as development
from dev.settings import *

DATABASES = {
    "default": {**development.DATABASES["default"], "CONN_HEALTH_CHECKS": False, "OPTIONS": {}}
}
MIDDLEWARE = [name for name in development.MIDDLEWARE if name.startswith("django.")]
