import httpx
import pytest

from tryton_connector.tests.tryton_server import ADMIN_PASSWORD
from tryton_connector.tryton_client import RefusalError, TrytonClient


def test_ended_session_is_renewed(tryton_server):
    client = TrytonClient(tryton_server.http, "admin", ADMIN_PASSWORD)
    user_id = client.start_session()
    client.end_session()

    assert client.call_method("model.res.user.search", [["login", "=", "admin"]]) == [user_id]


def test_body_limit_of_proxy_is_refusal_rather_than_outage():
    transport = httpx.MockTransport(lambda request: httpx.Response(413))
    http = httpx.Client(base_url="https://tryton.example.test/erp", transport=transport)

    with pytest.raises(RefusalError, match="too large"):
        TrytonClient(http, "admin", ADMIN_PASSWORD).call_method("model.ir.attachment.create", [])
