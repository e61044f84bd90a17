"""All tests share one Tryton and one Tereno server. Each test creates its own records."""

import os
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

import pytest
from alembic import command

from tests.support.database import build_alembic_config, create_temporary_database
from tests.support.live_server import LiveServer
from tryton_connector.configuration import load_configuration
from tryton_connector.connector import create_connector
from tryton_connector.password_check import start_password_check_server
from tryton_connector.sync import run_sync_cycle
from tryton_connector.tests.phone import Phone
from tryton_connector.tests.terminal_server import start_terminal
from tryton_connector.tests.tryton_data import TrytonData
from tryton_connector.tests.tryton_server import ADMIN_PASSWORD, find_free_port, start_tryton

EXAMPLE_FILE = Path(__file__).parents[1] / "example.toml"
PASSLIB_FILE = Path(__file__).with_name("trytond_passlib.ini")


class SyncedRecord(NamedTuple):
    id: str
    tryton_id: int


@pytest.fixture(scope="session", autouse=True)
def environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        # A developer's own settings, such as a real mail server, stay out of the tests.
        for name in [name for name in os.environ if name.startswith("TERENO_")]:
            monkeypatch.delenv(name)
        monkeypatch.setenv("TERENO_INTEGRATION_KEY", "test-integration-key")
        monkeypatch.setenv("TRYTON_PASSWORD", ADMIN_PASSWORD)
        monkeypatch.setenv("TRYTOND_PASSWORD__PASSLIB", str(PASSLIB_FILE))
        yield


@pytest.fixture(scope="session")
def tryton_server():
    with start_tryton(["account_invoice", "purchase_requisition", "tereno_gateway"]) as server:
        yield server


@pytest.fixture(scope="session")
def tryton(tryton_server):
    return TrytonData(tryton_server.admin)


@pytest.fixture(scope="session")
def password_check_port():
    return find_free_port()


@pytest.fixture(scope="session")
def tereno(tmp_path_factory, password_check_port):
    with create_temporary_database() as database_url, start_terminal() as terminal_url:
        command.upgrade(build_alembic_config(database_url), "head")
        environment = {
            "DATABASE_URL": database_url,
            "TERENO_JWT_SECRET": "test-jwt-secret-0123456789abcdef0123",
            "TERENO_STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("storage")),
            "TERENO_ALLOW_LOOPBACK_HTTP": "true",
            "TERENO_LOG_LEVEL": "WARNING",
            "TERENO_PASSWORD_CHECK_URL": f"http://127.0.0.1:{password_check_port}/password-check",
            "TERENO_TERMINAL_URL": terminal_url,
        }
        server = LiveServer(os.environ | environment)
        yield server
        server.stop()


@pytest.fixture(scope="session")
def example_text():
    return EXAMPLE_FILE.read_text()


@pytest.fixture(scope="session")
def configuration_file(tmp_path_factory, example_text, tryton_server, tereno):
    """The example configuration, with the addresses of the test servers."""
    path = tmp_path_factory.mktemp("connector") / "connector.toml"
    path.write_text(
        example_text.replace("https://tereno.example.test", tereno.url)
        .replace("https://tryton.example.test/erp", tryton_server.url.rstrip("/"))
        .replace('tryton_login = "tereno"', 'tryton_login = "admin"')
    )
    return path


@pytest.fixture(scope="session")
def connector(configuration_file, password_check_port):
    configuration = load_configuration(configuration_file)
    configuration.password_check_port = password_check_port
    start_password_check_server(configuration)
    return create_connector(configuration)


@pytest.fixture(scope="session")
def run_sync(connector):
    return lambda: run_sync_cycle(connector)


@pytest.fixture(scope="session")
def create_phone(tryton, tereno, run_sync):
    def create_signed_in_phone(login, *group_names):
        user = tryton.create_user(login, *group_names)
        run_sync()
        return Phone(tereno, user)

    return create_signed_in_phone


@pytest.fixture(scope="session")
def phone(create_phone):
    """The phone of a user who may edit customers, take payments and approve requisitions."""
    return create_phone("jana", "Account", "Purchase Requisition Approval")


@pytest.fixture(scope="session")
def approver_phone(create_phone):
    return create_phone("petr", "Purchase Requisition Approval")


@pytest.fixture
def new_phone(create_phone, tryton):
    """The phone of a user without groups, whom the test may change."""
    phone = create_phone(f"user-{uuid4().hex}")
    yield phone
    tryton.write("res.user", phone.user.id, active=False)


@pytest.fixture
def customer(tryton, run_sync):
    tryton_id = tryton.create_customer(
        addresses=[["create", [{"street": "Husitská 7", "city": "Praha"}]]],
        contact_mechanisms=[["create", [{"type": "email", "value": "pekarna@example.test"}]]],
    )
    run_sync()
    return SyncedRecord(f"customers:{tryton_id}", tryton_id)


@pytest.fixture
def invoice(tryton, run_sync):
    tryton_id = tryton.create_invoice(tryton.create_customer())
    run_sync()
    return SyncedRecord(f"invoices:{tryton_id}", tryton_id)


@pytest.fixture
def requisition(tryton, run_sync):
    tryton_id = tryton.create_requisition()
    run_sync()
    return SyncedRecord(f"requisitions:{tryton_id}", tryton_id)
