"""The development settings, with a database and a task queue that belong to one test run."""

from dev.settings import *

RUN_NAME = env.str("E2E_RUN_NAME")

DATABASES["default"]["NAME"] = RUN_NAME
CELERY_TASK_DEFAULT_QUEUE = RUN_NAME
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = RUN_NAME
