from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from tereno.core.database import build_engine_url
from tereno.models.base import Base
from tests.support.database import build_alembic_config, create_temporary_database


def test_migrations_match_the_models(database):
    assert compare_metadata(MigrationContext.configure(database.connection()), Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.upgrade(build_alembic_config(database_url), "head")

        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(build_engine_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
