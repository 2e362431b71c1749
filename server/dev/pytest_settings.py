"""Settings for pytest: the development settings with a fast hasher and inline Celery tasks."""

from dev.settings import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
# Avoids indexing every static file for each test client.
WHITENOISE_AUTOREFRESH = True
