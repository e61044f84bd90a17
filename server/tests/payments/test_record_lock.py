import pytest

pytestmark = pytest.mark.usefixtures("unresolved_payment")


def push_change(client, operation, payload):
    change = {
        "id": "change-1",
        "entity": "record",
        "entityId": "invoice",
        "op": operation,
        "baseVersion": 1,
        "payload": payload,
    }
    [result] = client.post("/sync", json={"changes": [change]}).json()["results"]
    return result


@pytest.mark.parametrize(
    ("operation", "payload"),
    [
        ("update", {"values": {"amount": 1}}),
        ("update", {"values": {"currency": "EUR"}}),
        ("delete", {}),
    ],
)
def test_pending_payment_blocks_a_change_of_amount_and_a_delete(cashier, operation, payload):
    result = push_change(cashier, operation, payload)

    assert (result["status"], result["error"]["code"]) == (409, "payment_in_progress")


def test_pending_payment_allows_other_edits(cashier):
    assert push_change(cashier, "update", {"title": "Corrected title"})["status"] == 200
