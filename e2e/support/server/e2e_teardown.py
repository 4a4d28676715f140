"""Drop the database of one test run."""

import django
from django.conf import settings
from psycopg import sql

from dev.prepare import connect_to_postgres

django.setup()
with connect_to_postgres() as postgres:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    postgres.execute(statement.format(sql.Identifier(settings.RUN_NAME)))
