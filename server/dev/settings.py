"""Development settings: the production settings with local defaults and without TLS."""

import os

from config.environment import env

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("DATABASE_URL", "postgresql:///ausculta")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{env.int('API_PORT', default=8000)}")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Ausculta <no-reply@ausculta.test>")
os.environ.setdefault("SUPPORT_EMAIL", "support@example.org")
os.environ.setdefault("NUM_PROXIES", "0")

from config import settings as production
from config.settings import *

# A phone reaches the server at whichever address the computer has on the local network.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "dev.middleware.restrict_admin_to_loopback",
    *production.MIDDLEWARE,
]

# The browser preview, on loopback or a private network address.
CORS_ALLOWED_ORIGIN_REGEXES = [
    r"^http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?$"
]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag", "retry-after"]

# Static files are served from the installed apps, without collectstatic.
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
STORAGES = {
    **production.STORAGES,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

RECEIPT_VERIFIERS = dict.fromkeys(production.RECEIPT_VERIFIERS, "dev.receipts.verify_fake_receipt")

if env.str("EMAIL_URL") == "consolemail://":
    EMAIL_BACKEND = "dev.mail.TextConsoleBackend"
