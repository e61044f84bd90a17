from alembic import context
from sqlalchemy import NullPool, create_engine

from tereno.core.database import build_engine_url
from tereno.core.settings import DatabaseSettings
from tereno.models.base import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
