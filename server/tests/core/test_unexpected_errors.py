import pytest

from tereno.payments.nexo.terminal import get_terminal
from tests.support.responses import get_error


def raise_unexpected_error():
    raise RuntimeError("Unexpected failure.")


@pytest.fixture
def response(app, main_system, create_client):
    app.dependency_overrides[get_terminal] = raise_unexpected_error
    client = create_client(
        main_system.start_session()["accessToken"], raise_server_exceptions=False
    )
    return client.post("/payments/p1/cancel", headers={"X-Request-ID": "proxy-42"})


def test_unexpected_error_gets_an_error_body(response):
    assert get_error(response) == (500, "internal_error")


def test_unexpected_error_response_has_the_request_id(response):
    assert response.headers["X-Request-ID"] == "proxy-42"


def test_unexpected_error_response_is_not_cacheable(response):
    assert response.headers["Cache-Control"] == "no-store"
