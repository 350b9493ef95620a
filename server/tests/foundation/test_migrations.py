from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from tintling.database import build_alembic_config, build_driver_url, migrate_database


def list_schema_differences(database_url):
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)


def test_models_and_migrations_agree(migrated_database_url):
    assert list_schema_differences(migrated_database_url) == []


def test_migrations_apply_again_after_a_full_downgrade():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")
        migrate_database(database_url)

        assert list_schema_differences(database_url) == []
