import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
from sqlalchemy import select

from tereno.auth.throttling import MAX_FAILURES_PER_ADDRESS
from tereno.core.dependencies import get_settings
from tereno.models.users import UserRow
from tests.support.responses import get_error

CREDENTIALS = {"systemLogin": " JANA ", "password": "heslo z ERP"}


class PasswordCheckHandler(BaseHTTPRequestHandler):
    """Records each request and answers with `server.reply`, or disconnects if that is None."""

    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.headers["Authorization"], body))
        if self.server.reply:
            status, text = self.server.reply
            self.send_response_only(status)
            self.end_headers()
            self.wfile.write(text.encode())


@pytest.fixture
def password_service(app, settings, main_system):
    main_system.put_user(password=None)
    with HTTPServer(("127.0.0.1", 0), PasswordCheckHandler) as server:
        server.requests = []
        server.reply = (200, '{"valid": true}')
        url = f"http://127.0.0.1:{server.server_port}/check"
        app.dependency_overrides[get_settings] = lambda: settings.model_copy(
            update={"password_check_url": url}
        )
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def test_main_system_receives_the_stored_login_and_the_password(client, password_service):
    assert client.post("/auth/login", json=CREDENTIALS).status_code == 200

    expected_body = {"userId": "jana", "systemLogin": "jana", "password": "heslo z ERP"}
    assert password_service.requests == [("Bearer test-integration-key", expected_body)]


def test_delegated_password_is_not_stored(client, password_service, database):
    client.post("/auth/login", json=CREDENTIALS)

    assert database.scalars(select(UserRow.password_hash)).all() == [None]


def test_negative_verdict_is_a_wrong_password(client, password_service):
    password_service.reply = (200, '{"valid": false}')

    assert client.post("/auth/login", json=CREDENTIALS).json()["code"] == "invalid_credentials"


@pytest.mark.parametrize(
    "reply", [None, (500, ""), (401, ""), (302, ""), (200, "<html>"), (200, '{"valid": "yes"}')]
)
def test_any_other_reply_is_an_outage(client, password_service, reply):
    password_service.reply = reply

    response = client.post("/auth/login", json=CREDENTIALS)

    assert get_error(response) == (503, "main_system_unavailable")


def test_outage_does_not_count_as_failed_attempts(client, password_service):
    accepting_reply, password_service.reply = password_service.reply, (500, "")
    for _ in range(MAX_FAILURES_PER_ADDRESS):
        client.post("/auth/login", json=CREDENTIALS)
    password_service.reply = accepting_reply

    assert client.post("/auth/login", json=CREDENTIALS).status_code == 200


def test_lockout_in_the_main_system_is_passed_on(client, password_service):
    password_service.reply = (429, "")

    assert client.post("/auth/login", json=CREDENTIALS).json()["code"] == "too_many_attempts"


def test_user_with_a_stored_hash_is_not_delegated(client, password_service, main_system):
    main_system.put_user()

    assert client.post("/auth/login", json=CREDENTIALS).status_code == 401
    assert password_service.requests == []
