from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from tereno.core.settings import DatabaseSettings


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """One connection pool, with a session factory for each isolation level in use."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
            json_serializer=to_json,
            json_deserializer=from_json,
            # JIT compilation takes longer than any of this server's queries.
            connect_args={"options": "-c timezone=UTC -c jit=off"},
        )
        self.open_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.open_snapshot_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="REPEATABLE READ")
        )
        self.open_autocommit_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT")
        )


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open a session outside the API process, and commit it unless the block raises."""
    database = Database(settings)
    try:
        async with database.open_session() as session:
            yield session
            await session.commit()
    finally:
        await database.engine.dispose()
