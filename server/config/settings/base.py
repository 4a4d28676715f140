"""Settings that every environment shares. Secrets and addresses are set by the importing module."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext

from config.settings.connections import env

# Makes generic classes such as ModelAdmin[Account] subscriptable at run time.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]
KIB = 1024
MIB = 1024 * KIB

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "subscriptions",
    "backups",
    "catalog",
]

MIDDLEWARE = [
    "core.middleware.release_database_connection",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.http.ConditionalGetMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # With a sync-only middleware last, Django runs the whole chain in one thread instead of
    # switching between thread and event loop around each middleware.
    "core.middleware.disable_caching_by_default",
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
            ]
        },
    }
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.Account"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "UTC"
STATIC_URL = "/static/"

# Only operators have passwords.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_SCHEMA_CLASS": "core.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    # The catalog uses ?format= as a filter.
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Crosslet API",
    "DESCRIPTION": "Accounts, backup and the free pattern catalog.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "SCHEMA_PATH_PREFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "Difficulty": "catalog.models.Difficulty",
        "ErrorCode": "core.errors.ErrorCode",
        "PatternFormat": "catalog.models.PatternFormat",
        "Plan": "subscriptions.models.Plan",
    },
}

EMAIL_TIMEOUT = 10

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
# A request that enqueues a task must fail within the app's 10-second timeout if Redis is down.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 2,
    "socket_timeout": 2,
}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_BEAT_SCHEDULE: dict[str, Any] = {
    "delete-pending-files": {
        "task": "core.tasks.delete_pending_files",
        "schedule": timedelta(minutes=5),
    },
    "delete-unused-backup-files": {
        "task": "backups.tasks.delete_unused_files",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-sign-in-data": {
        "task": "accounts.tasks.delete_expired_sign_in_data",
        "schedule": timedelta(hours=1),
    },
}

# Limits per hour.
CODE_REQUESTS_PER_EMAIL = 10
CODE_REQUESTS_PER_CLIENT = env.int("CODE_REQUESTS_PER_CLIENT", 30)
SIGN_IN_ATTEMPTS_PER_CLIENT = env.int("SIGN_IN_ATTEMPTS_PER_CLIENT", 100)
# One client can request 5 and invalidate 3 of an address's 10 codes, so it cannot lock out
# the address's owner.
CODE_REQUESTS_PER_CLIENT_AND_EMAIL = 5
SIGN_IN_ATTEMPTS_PER_CLIENT_AND_EMAIL = 15

BACKUP_MAX_ACCOUNT_BYTES = env.int("BACKUP_MAX_ACCOUNT_BYTES", 2048 * MIB)
BACKUP_MAX_FILE_COUNT = 5000

# core.body_limit enforces these by path prefix, before Django reads the body.
MAX_BODY_BYTES_BY_PATH = {
    "/backup/files/": 110 * MIB,
    "/backup/records": 32 * MIB,
    "/admin/catalog/": 110 * MIB,
}
MAX_BODY_BYTES = 64 * KIB
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_BODY_BYTES_BY_PATH["/backup/records"]
# The admin form of a catalog entry posts 10 fields for each of up to 1,000 threads.
DATA_UPLOAD_MAX_NUMBER_FIELDS = 11_000

TRANSACTION_VERIFIER = "subscriptions.app_store.verify_transaction"
APP_STORE_BUNDLE_ID = "app.crosslet"
# DER bytes of the only root certificate that signed transactions may chain to.
APP_STORE_ROOT_CERTIFICATE = b""
