"""An interrupted connector loses nothing and repeats nothing."""

import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from functools import partial
from uuid import uuid4

import pytest

from tryton_connector.connector import create_connector
from tryton_connector.sync import run_sync_cycle
from tryton_connector.tests.phone import PHOTO, PHOTO_NAME, post_login
from tryton_connector.tests.terminal_server import CARD_PAYMENT
from tryton_connector.tests.tryton_server import find_free_port, wait_until
from tryton_connector.tryton_client import TrytonError


class FieldWork:
    """One of each kind of change, made on a phone and not yet synced."""

    def __init__(self, tryton, phone, customer, invoice, requisition):
        self.tryton, self.phone = tryton, phone
        self.customer, self.invoice, self.requisition = customer, invoice, requisition
        self.created_name = f"Customer {uuid4()}"
        self.created_id = phone.create_customer(title=self.created_name)
        phone.update_record(customer.id, title="First edit")
        phone.update_record(customer.id, title="Second edit")
        phone.upload_photo(customer.id)
        phone.act_on_task(requisition.id, "approved", comment="Souhlasím")
        phone.pay_invoice(invoice.id)

    def count_created_customers(self):
        return len(self.tryton.search("party.party", name=self.created_name))

    def assert_applied_once(self):
        tryton, phone = self.tryton, self.phone
        assert self.count_created_customers() == 1
        assert tryton.read("party.party", self.customer.tryton_id, "name")["name"] == "Second edit"
        assert tryton.list_files(self.customer.tryton_id) == [(PHOTO_NAME, PHOTO)]
        assert tryton.list_payments(self.invoice.tryton_id) == [CARD_PAYMENT]
        resource = f"purchase.requisition,{self.requisition.tryton_id}"
        assert len(tryton.search("ir.note", resource=resource)) == 1

        assert phone.list_files(self.customer.id) == [(PHOTO_NAME, PHOTO)]
        assert phone.find_record(self.invoice.id)["status"] == "paid"
        assert phone.find_record(self.requisition.id)["status"] == "processing"
        for record_id in (self.created_id, self.customer.id, self.invoice.id, self.requisition.id):
            assert phone.list_rejections(record_id) == []


class SimulatedKill(BaseException):
    """Not an Exception, so that no handler in the connector runs."""


class KillSwitch:
    """Kills the connector once before and once after each distinct request that writes."""

    def __init__(self):
        self.kill_points = set()

    def kill_once(self, phase, request):
        is_rpc_read = b"tereno.gateway" in request.read() and b"apply_event" not in request.content
        if request.method == "GET" or is_rpc_read or b"common.db.login" in request.content:
            return
        # A multipart body has a random boundary.
        body = request.content if "json" in request.headers.get("Content-Type", "") else None
        kill_point = (phase, request.method, request.url, body)
        if kill_point not in self.kill_points:
            self.kill_points.add(kill_point)
            raise SimulatedKill

    def run_until_cycle_completes(self, configuration):
        while True:
            connector = create_connector(configuration)
            connector.tereno.http.event_hooks = connector.gateway.tryton.http.event_hooks = {
                "request": [partial(self.kill_once, "before")],
                "response": [lambda response: self.kill_once("after", response.request)],
            }
            with suppress(SimulatedKill):
                return run_sync_cycle(connector)


@pytest.fixture
def field_work(tryton, phone, customer, invoice, requisition):
    return FieldWork(tryton, phone, customer, invoice, requisition)


@contextmanager
def start_connector_process(configuration_file):
    """Yield the connector's process, and end it with SIGKILL."""
    path = configuration_file.with_name("process.toml")
    overrides = f"password_check_port = {find_free_port()}\npoll_seconds = 0.2\n"
    path.write_text(overrides + configuration_file.read_text())
    command = [sys.executable, "-m", "tryton_connector", path]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            yield process
        finally:
            process.kill()


def test_kill_around_every_write_applies_each_event_once(connector, field_work):
    kill_switch = KillSwitch()

    kill_switch.run_until_cycle_completes(connector.configuration)

    field_work.assert_applied_once()
    assert len(kill_switch.kill_points) >= 18


def test_kill_around_every_write_delivers_rejection_once(tryton, connector, phone, customer):
    tryton.write("party.party", customer.tryton_id, name="From the office")
    phone.update_record(customer.id, title="From the phone")

    KillSwitch().run_until_cycle_completes(connector.configuration)

    assert len(phone.list_rejections(customer.id)) == 1
    assert phone.find_record(customer.id)["title"] == "From the office"


def test_record_sent_just_before_kill_is_removed_later(
    tryton, run_sync, connector, phone, monkeypatch
):
    def kill_after_records(response):
        if response.url.path.endswith("/records"):
            monkeypatch.undo()
            raise SimulatedKill

    tryton_id = tryton.create_customer()
    monkeypatch.setitem(connector.tereno.http.event_hooks, "response", [kill_after_records])
    with pytest.raises(SimulatedKill):
        run_sync()
    tryton.delete("party.party", tryton_id)

    run_sync()

    assert phone.find_record(f"customers:{tryton_id}") is None


def test_sigkill_between_events_applies_each_event_once(run_sync, configuration_file, field_work):
    with start_connector_process(configuration_file):
        wait_until(field_work.count_created_customers)

    run_sync()

    field_work.assert_applied_once()


def test_requests_overlapping_after_restart_apply_each_event_once(run_sync, connector, field_work):
    def run_cycle_allowing_lock_errors(configuration):
        with suppress(TrytonError):
            run_sync_cycle(create_connector(configuration))

    with ThreadPoolExecutor() as executor:
        list(executor.map(run_cycle_allowing_lock_errors, [connector.configuration] * 2))

    run_sync()

    field_work.assert_applied_once()


def test_running_connector_catches_up_after_tryton_outage(
    tryton_server, configuration_file, phone, invoice, field_work
):
    tryton_server.stop()
    with start_connector_process(configuration_file) as process:
        first_log_line = process.stdout.readline()
        tryton_server.start()
        wait_until(lambda: phone.find_record(invoice.id)["status"] == "paid")

    assert "sync_failed" in first_log_line
    field_work.assert_applied_once()


def test_sign_in_during_tryton_outage_reports_outage(tryton_server, tereno, phone):
    tryton_server.stop()
    response = post_login(tereno, phone.user)
    tryton_server.start()

    assert (response.status_code, response.json()["code"]) == (503, "main_system_unavailable")


def test_replay_of_processed_events_changes_nothing(run_sync, connector, field_work):
    cursor = connector.state.get_cursor()
    run_sync()
    connector.state.store_cursor(cursor)

    run_sync()

    field_work.assert_applied_once()


def test_resend_option_repairs_restored_tereno(tereno, configuration_file, phone, customer):
    tereno.main_system.put_record(id=customer.id, baseVersion=1, title="From the backup")
    command = [sys.executable, "-m", "tryton_connector", configuration_file, "--resend", "--once"]

    subprocess.run(command, check=True)

    assert phone.find_record(customer.id)["title"] == "Pekárna Žižkov"
