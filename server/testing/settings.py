"""Test settings: the shared settings on local PostgreSQL and Redis, with nothing from dev/."""

import os

from config.settings.base import *
from config.settings.connections import build_channel_layers, build_databases, env

SECRET_KEY = "tests-only"
ALLOWED_HOSTS = ["testserver", "127.0.0.1"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# The process id keeps concurrent test runs, and a running development worker, apart.
RUN_NAME = f"test_crosslet_{os.getpid()}"

DATABASES = build_databases(env.str("DATABASE_URL", "postgres://postgres@localhost:5432/crosslet"))
DATABASES["default"]["TEST"] = {"NAME": RUN_NAME}
REDIS_URL = env.str("REDIS_URL", "redis://localhost:6379/0")
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = RUN_NAME
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
