import os
import shutil
from contextlib import ExitStack
from uuid import uuid4

import pytest
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, update
from sqlalchemy.orm import Session

from tereno.app import create_app
from tereno.core.database import build_engine_url
from tereno.core.settings import Settings
from tereno.models.sync import ChangeCounterRow
from tests.support.database import build_alembic_config, create_temporary_database
from tests.support.live_server import LiveServer, build_authorization_header, build_environment
from tests.support.main_system import MainSystem
from tests.support.snapshot import DELETE_ALL_ROWS


def pytest_configure():
    """Keep a developer's own settings, such as a real terminal's address, out of the tests."""
    for name in [name for name in os.environ if name.startswith("TERENO_")]:
        del os.environ[name]


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Settings with a migrated database of this test process's own."""
    with create_temporary_database() as database_url:
        command.upgrade(build_alembic_config(database_url), "head")
        yield Settings(
            DATABASE_URL=database_url,
            jwt_secret="test-jwt-secret-0123456789abcdef0123",
            integration_key="test-integration-key",
            storage_directory=tmp_path_factory.mktemp("storage"),
            redis_key_prefix=f"tereno-test-{uuid4().hex}:",
            allow_loopback_http=True,
            bcrypt_rounds=4,
            log_level="WARNING",
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(build_engine_url(settings.database_url), isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def lifespan_client(settings):
    """Keeps one application and its event loop running for all tests."""
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def database(engine, settings):
    """An autocommit session on the emptied database."""
    shutil.rmtree(settings.storage_directory)
    settings.storage_directory.mkdir()
    with Session(engine) as session:
        session.connection().exec_driver_sql(DELETE_ALL_ROWS)
        session.execute(update(ChangeCounterRow).values(min_record_version=1))
        yield session


@pytest.fixture
def app(lifespan_client, database):
    yield lifespan_client.app
    lifespan_client.app.dependency_overrides.clear()


@pytest.fixture
def create_client(app, lifespan_client):
    def create_test_client(token=None, **options):
        options.setdefault("base_url", "https://testserver")
        client = TestClient(app, headers=build_authorization_header(token), **options)
        # The connection pool belongs to the event loop in which the application started.
        client.portal = lifespan_client.portal
        return client

    return create_test_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def main_system(create_client, settings):
    return MainSystem(create_client, settings.integration_key.get_secret_value())


@pytest.fixture
def start_server(settings, database):
    """Starts uvicorn processes on the test database. Arguments override environment variables."""
    with ExitStack() as servers:

        def start_live_server(**environment):
            server = LiveServer(build_environment(settings) | environment)
            servers.callback(server.stop)
            server.create_client().get("/health/live")
            return server

        yield start_live_server
