import json
from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tereno.core.notifications import BROADCAST_TOPIC
from tereno.core.tokens import decode_token, encode_token
from tereno.sync.hub import NotificationHub, Subscription
from tests.support.files import import_document
from tests.support.live_server import TIMEOUT_SECONDS, LiveServer, build_environment
from tests.support.sync import build_create, push_change

CHANGED_MESSAGE = '{"type":"changed"}'


@pytest.fixture(scope="module")
def live_url(settings):
    """The WebSocket of a second API process. The tests write through the first one."""
    server = LiveServer(build_environment(settings))
    yield f"{server.url.replace('http', 'ws')}/live"
    server.stop()


@pytest.fixture
def access_token(main_system):
    main_system.put_agenda()
    return main_system.start_session()["accessToken"]


@contextmanager
def subscribe_client(live_url, access_token):
    with connect(live_url, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.send(json.dumps({"accessToken": access_token}))
        yield websocket


@pytest.fixture
def websocket(live_url, petr, access_token):
    with subscribe_client(live_url, access_token) as websocket:
        assert websocket.recv(TIMEOUT_SECONDS) == CHANGED_MESSAGE
        yield websocket


def wait_for_close_code(websocket):
    try:
        while True:
            websocket.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as closure:
        return closure.rcvd.code


def test_commit_in_another_worker_is_announced(websocket, petr):
    push_change(petr, build_create())

    assert websocket.recv(TIMEOUT_SECONDS) == CHANGED_MESSAGE


def test_imported_document_is_announced(live_url, access_token, main_system):
    main_system.put_valid_item("folders", {"id": "f1", "name": "Contracts"})

    with subscribe_client(live_url, access_token) as websocket:
        websocket.recv(TIMEOUT_SECONDS)
        import_document(main_system)

        assert websocket.recv(TIMEOUT_SECONDS) == CHANGED_MESSAGE


def test_commit_during_a_listener_outage_is_announced(websocket, petr, database):
    database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )
    push_change(petr, build_create())

    assert websocket.recv(TIMEOUT_SECONDS) == CHANGED_MESSAGE


def test_deactivation_closes_the_connection(websocket, main_system):
    main_system.put_user(active=False)

    assert wait_for_close_code(websocket) == 4401


def test_token_expiry_closes_the_connection(live_url, access_token, settings):
    claims = decode_token(settings, "access", access_token)
    expiring_claims = replace(claims, expires_at=datetime.now(UTC) + timedelta(seconds=2))

    with subscribe_client(live_url, encode_token(settings, "access", expiring_claims)) as websocket:
        assert wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ['{"accessToken": "forged"}', "{}", "not JSON", b"binary"])
def test_invalid_first_message_closes_the_connection_without_a_notification(live_url, message):
    with connect(live_url, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.send(message)

        with pytest.raises(ConnectionClosed, match="4401"):
            websocket.recv(TIMEOUT_SECONDS)


@pytest.mark.parametrize(
    ("topic", "is_woken"),
    [("agenda:orders", True), (BROADCAST_TOPIC, True), ("agenda:salaries", False)],
)
def test_subscription_is_woken_only_by_its_topics(topic, is_woken):
    hub, subscription = NotificationHub(), Subscription("user:jana", topics={"agenda:orders"})

    with hub.subscribe(subscription):
        hub.publish(topic)

    assert subscription.changed.is_set() == is_woken
