import os

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select
from sqlmodel import SQLModel

import tintling.app  # noqa: F401  Importing the application registers every table.
from tintling.database import build_driver_url

MIGRATION_LOCK_ID = 1

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
    # Several processes may migrate at once during a deployment; the lock makes them take turns.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
