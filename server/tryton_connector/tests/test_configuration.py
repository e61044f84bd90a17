import subprocess
import sys
from dataclasses import replace

import pytest

from tryton_connector.configuration import ConfigurationError, load_configuration
from tryton_connector.connector import create_connector
from tryton_connector.sync import run_sync_cycle


@pytest.fixture
def path(tmp_path, example_text):
    path = tmp_path / "connector.toml"
    path.write_text(example_text)
    return path


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text().replace(old_text, new_text, 1))


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ('"tereno"', "tereno", r"is not valid TOML: .*line 4"),
        ('model = "party.party"', "", "agendas.customers.model: Field required"),
        ("icon =", "ikon =", "agendas.customers.ikon: Extra inputs"),
        ('"delete"', '"remove"', "operations.2: Input should be 'create', 'update' or 'delete'"),
        ("https://tryton", "http://tryton", "tryton_url: .*must start with https://"),
        ("/erp", "", "tryton_url: .*must end with the name of the database"),
        ('"account.invoice"', '"party.party"', "agendas.invoices: .*payment_method requires"),
    ],
)
def test_invalid_file_names_cause(path, old_text, new_text, expected_message):
    replace_text(path, old_text, new_text)

    with pytest.raises(ConfigurationError, match=expected_message):
        load_configuration(path)


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ('"party.party"', '"party.parti"', "agendas.customers: Tryton has no model 'party.parti'"),
        ("addresses.city", "addresses.town", "Model party.address has no field 'town'"),
        ("addresses.city", "name.city", "party.party.name is no many2one or one2many"),
        ("addresses.city", "full_name", "'full_name' is read-only"),
        ("invoice_date", "create_date", "'create_date' has the unsupported type timestamp"),
        ("invoice_date", "taxes", "'taxes' needs columns"),
        ('child_type = "phone"', 'child_type = "pager"', "child_type 'pager' is not in"),
        ('state = "waiting"', 'state = "wait"', "agendas.requisitions: State 'wait' is not in"),
        ('["type", "="', '["kind", "="', "agendas.invoices: Tryton refuses the domain"),
        ("amount = {", "due = {", "agendas.invoices: A payable agenda requires the fields"),
    ],
)
def test_mapping_that_servers_refuse_names_cause(
    connector, path, old_text, new_text, expected_message
):
    replace_text(path, old_text, new_text)

    with pytest.raises(ConfigurationError, match=expected_message):
        run_sync_cycle(replace(connector, configuration=load_configuration(path)))


def test_byte_order_mark_is_accepted(path):
    path.write_text(path.read_text(), "utf-8-sig")

    assert load_configuration(path).tryton_login == "tereno"


def test_other_encoding_names_cause(path):
    path.write_text(path.read_text().replace("Customers", "Zákazníci"), "cp1250")

    with pytest.raises(ConfigurationError, match="must be saved as UTF-8"):
        load_configuration(path)


def test_missing_secret_names_variable(path, monkeypatch):
    monkeypatch.delenv("TRYTON_PASSWORD")

    with pytest.raises(ConfigurationError, match="TRYTON_PASSWORD is not set"):
        create_connector(load_configuration(path))


def test_corrupt_state_file_names_cause(path):
    path.with_name("tryton_connector.sqlite").write_text("not an SQLite file")

    with pytest.raises(ConfigurationError, match=r"state_file: .*file is not a database"):
        create_connector(load_configuration(path))


def test_command_reports_missing_file_without_traceback(tmp_path):
    path = tmp_path / "missing.toml"

    result = subprocess.run(
        [sys.executable, "-m", "tryton_connector", path], capture_output=True, text=True
    )

    assert result.returncode == 1
    assert result.stderr == f"Invalid configuration: {path}: No such file or directory\n"
