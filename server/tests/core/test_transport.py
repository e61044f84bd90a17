import pytest
from fastapi.testclient import TestClient
from starlette.testclient import WebSocketDenialResponse

from tereno.app import create_app
from tests.support.database import build_database_url, create_temporary_database
from tests.support.responses import get_error

LOOPBACK_CLIENT = {"base_url": "http://localhost", "client": ("127.0.0.1", 1)}


def test_plain_http_from_loopback_is_refused_by_default(settings):
    app = create_app(settings.model_copy(update={"allow_loopback_http": False}))

    response = TestClient(app, **LOOPBACK_CLIENT).get("/health/live")

    assert get_error(response) == (426, "https_required")


def test_loopback_exception_does_not_cover_other_addresses(create_client):
    remote_client = create_client(base_url="http://localhost", client=("192.0.2.1", 1))

    assert create_client(**LOOPBACK_CLIENT).get("/health/live").status_code == 200
    assert remote_client.get("/health/live").status_code == 426


def test_unencrypted_websocket_is_refused(client):
    with pytest.raises(WebSocketDenialResponse), client.websocket_connect("ws://testserver/live"):
        pass


def test_responses_are_not_cacheable(main_system):
    assert main_system.sign_in().get("/changes").headers["Cache-Control"] == "no-store"


def test_unknown_route_gets_an_error_body(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=len)
def test_malformed_json_gets_an_error_body(client, content):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/login", content=content, headers=headers)

    assert response.json()["code"] in {"validation_failed", "bad_request"}


def test_server_with_a_database_is_ready(client):
    assert client.get("/health/ready").json() == {"status": "ok"}


def get_health_statuses(settings, database_url):
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    with TestClient(app, **LOOPBACK_CLIENT) as client:
        return [client.get(f"/health/{probe}").status_code for probe in ("live", "ready")]


def test_server_without_a_database_is_live_but_not_ready(settings):
    assert get_health_statuses(settings, build_database_url("tereno_test_missing")) == [200, 503]


def test_server_with_an_unmigrated_database_is_live_but_not_ready(settings):
    with create_temporary_database() as database_url:
        assert get_health_statuses(settings, database_url) == [200, 503]
