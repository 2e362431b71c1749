"""Settings for pytest: the development settings with a fast hasher and inline Celery tasks."""

from dev.settings import *
from dev.settings import DATABASES

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
# Concurrency tests start more threads than there are connections, also on a slow machine.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 120
# Avoids indexing every static file for each test client.
WHITENOISE_AUTOREFRESH = True
