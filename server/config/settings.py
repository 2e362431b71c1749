"""Production settings. docs/deployment.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path

import django_stubs_ext
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

from config.admin_theme import ADMIN_THEME
from config.environment import BASE_DIR, env

django_stubs_ext.monkeypatch()

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "DATABASE_URL",
    "PUBLIC_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    "SUPPORT_EMAIL",
]
if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_variables)}.")

# HTTP

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[env.url("PUBLIC_URL").hostname])
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

ROOT_URLCONF = "config.urls"
# Deleting the 10,000 rows of a mistaken import posts one field for each.
DATA_UPLOAD_MAX_NUMBER_FIELDS = 10_100

# Request threads by path prefix; the first match applies. Slow paths have their own threads, so
# that imports, password hashing and waiting for a store cannot hold up sync.
REQUEST_THREAD_COUNTS = {
    ("/admin/",): 2,
    ("/auth/login", "/auth/signup", "/auth/reset/confirm"): 2,
    ("/entitlements/receipt",): 2,
    ("",): env.int("REQUEST_THREAD_COUNT", default=4),
}

INSTALLED_APPS = [
    "unfold",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_celery_results",
    "drf_spectacular",
    "rest_framework",
    "common",
    "accounts",
    "billing",
    "content",
    "legal",
    "progress",
    "realtime",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "common.middleware.forbid_caching",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

CHANNEL_LAYERS = {"default": {"BACKEND": "realtime.layers.PeriodicCleanupChannelLayer"}}

# Database and files

DATABASE_URL = env.str("DATABASE_URL")
DATABASES = {"default": {**env.db_url_config(DATABASE_URL), "CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": sum(REQUEST_THREAD_COUNTS.values()),
    "timeout": 8,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

STATIC_URL = "/static/"
STATIC_ROOT: Path | None = BASE_DIR / "staticfiles"
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "media")))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["accounts.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
LOGIN_REDIRECT_URL = "admin:index"
# Ten requests each for a lecture hall of 300 behind one IP address.
SIGN_IN_LIMIT_PER_IP_ADDRESS = env.int("SIGN_IN_LIMIT_PER_IP_ADDRESS", default=3000)

# Mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Stores and legal pages, which docs/release.md describes

# The iOS bundle identifier and Android package of app.config.ts.
APP_IDENTIFIER = "com.ausculta.app"
RECEIPT_VERIFIERS = {
    "apple": "billing.stores.apple.verify_receipt",
    "google": "billing.stores.google.verify_receipt",
}
APPLE_APP_ID = env.int("APPLE_APP_ID", default=None)
APPLE_ISSUER_ID = env.str("APPLE_ISSUER_ID", default="")
APPLE_KEY_ID = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY_FILE = env.str("APPLE_PRIVATE_KEY_FILE", default="")
APPLE_ROOT_CERTIFICATE_FILES = env.list("APPLE_ROOT_CERTIFICATE_FILES", default=[])
GOOGLE_SERVICE_ACCOUNT_FILE = env.str("GOOGLE_SERVICE_ACCOUNT_FILE", default="")
PUBLISHER_NAME = env.str("PUBLISHER_NAME", default="")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

# Languages

LANGUAGE_CODE = "en"
TIME_ZONE = "UTC"

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "common.openapi.ErrorAwareSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "common.errors.handle_api_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Ausculta API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Language": "common.choices.Language",
        "Specialty": "common.choices.Specialty",
        "CaseStep": "content.models.Step",
        "EvidenceDirection": "content.models.Direction",
        "Level": "accounts.models.Level",
        "AttemptStatus": "progress.models.AttemptStatus",
        "HypothesisStep": "progress.models.HypothesisStep",
        "RecordKind": "progress.models.RecordKind",
        "EntitlementStatus": "billing.models.EntitlementStatus",
        "EntitlementSource": "billing.models.EntitlementSource",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "common.openapi.require_response_properties",
    ],
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The proxy's access log already lists 4xx responses.
    "loggers": {"django.request": {"level": "ERROR"}},
}

# Admin

UNFOLD = ADMIN_THEME

# Background jobs

CELERY_BROKER_URL = "sqla+postgresql+psycopg://" + DATABASE_URL.partition("://")[2]
CELERY_BROKER_TRANSPORT_OPTIONS = {"pool_pre_ping": True, "pool_size": 2}
CELERY_RESULT_BACKEND = "django-db"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_STORE_ERRORS_EVEN_IF_IGNORED = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval}
    for task, interval in {
        "accounts.tasks.send_pending_code_mails": timedelta(seconds=30),
        "accounts.tasks.delete_expired_rows": timedelta(minutes=15),
        "billing.tasks.refresh_due_entitlements": timedelta(minutes=1),
        "content.tasks.delete_unused_case_versions": crontab(hour=3, minute=0),
        "common.tasks.delete_consumed_messages": timedelta(hours=1),
    }.items()
}
