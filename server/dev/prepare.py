"""Check PostgreSQL and Redis, create the database if missing, migrate, and build the catalog."""

import os
import sys

import django
import psycopg
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError


def connect_to_postgres() -> psycopg.Connection:
    """Connect to the maintenance database, since the project's may not exist yet."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host', 'localhost')}:{parameters.get('port', 5432)}"
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL at {address} ({reason}). Start it or set DATABASE_URL."
        )


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_postgres() as postgres:
        if not postgres.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            postgres.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def check_redis() -> None:
    try:
        with Redis.from_url(settings.REDIS_URL, socket_timeout=5) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot connect to Redis ({str(error).rstrip('.')}). Start it or set REDIS_URL.")


def prepare_services() -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    django.setup()
    check_redis()
    create_database_if_missing()
    call_command("migrate", verbosity=0)
    call_command("build_catalog")


if __name__ == "__main__":
    prepare_services()
