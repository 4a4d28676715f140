"""Builders that turn a service URL or directory into the settings of Django and its libraries."""

from typing import Any

import environ

env = environ.Env()


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    # Under ASGI each request has its own thread, so only a pool bounds the connection count.
    pool = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", 10),
        "timeout": 8,
        # Ends the pool's exponential backoff early, so the next request reconnects. With the
        # default of 300 s, an outage is prolonged by up to its own duration.
        "reconnect_timeout": 5,
    }
    database["OPTIONS"] = {"connect_timeout": 5, **database.get("OPTIONS", {}), "pool": pool}
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    # RedisChannelLayer is unsuitable: on Python 3.11 with a socket_timeout, its read can ignore
    # cancellation, which leaks the consumer of a socket that closes early.
    host = {"address": redis_url, "socket_connect_timeout": 2, "socket_timeout": 2}
    return {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [host]},
        }
    }


def build_storages(default_directory: str) -> dict[str, Any]:
    """Select an S3-compatible bucket if STORAGE_BUCKET is set, otherwise a directory."""
    if bucket_name := env.str("STORAGE_BUCKET", ""):
        backend = "storages.backends.s3.S3Storage"
        options = {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("STORAGE_ENDPOINT_URL", None),
            "max_memory_size": 1024 * 1024,
        }
    else:
        backend = "django.core.files.storage.FileSystemStorage"
        options = {"location": env.str("STORAGE_DIRECTORY", default_directory)}
    return {
        "default": {"BACKEND": backend, "OPTIONS": options},
        "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
    }
