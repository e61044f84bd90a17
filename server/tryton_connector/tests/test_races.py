"""Changes that happen while a sync cycle is running."""

import pytest

from tryton_connector.tryton_client import TrytonError


@pytest.fixture
def run_before_gateway_call(connector, monkeypatch):
    def register_action(method_name, action):
        def call_after_action(*arguments):
            monkeypatch.undo()
            action()
            return getattr(connector.gateway, method_name)(*arguments)

        monkeypatch.setattr(connector.gateway, method_name, call_after_action)

    return register_action


def test_tryton_edit_between_check_and_write_is_not_overwritten(
    tryton, run_sync, phone, customer, run_before_gateway_call
):
    address_id = tryton.find_id("party.address", party=customer.tryton_id)
    phone.update_record(customer.id, values={"city": "Plzeň"})
    run_before_gateway_call(
        "apply_event", lambda: tryton.write("party.address", address_id, city="Brno")
    )

    with pytest.raises(TrytonError, match="ConcurrencyException"):
        run_sync()
    run_sync()

    assert len(phone.list_rejections(customer.id)) == 1
    assert phone.find_record(customer.id)["values"]["city"] == "Brno"


def test_phone_edit_after_events_were_read_is_not_overwritten(
    tryton, run_sync, phone, customer, run_before_gateway_call
):
    tryton.write("party.party", customer.tryton_id, name="From the office")
    run_before_gateway_call(
        "fetch_users", lambda: phone.update_record(customer.id, values={"city": "Plzeň"})
    )

    run_sync()

    assert phone.find_record(customer.id)["values"]["city"] == "Plzeň"


def test_new_user_waits_while_conflict_keeps_hidden_record_open(
    tryton, run_sync, phone, customer, run_before_gateway_call
):
    user = tryton.create_user("latecomer")
    tryton.exclude_customer(user, customer.tryton_id)
    run_before_gateway_call("fetch_users", lambda: phone.update_record(customer.id, title="Edited"))

    run_sync()

    assert str(user.id) not in [item["id"] for item in phone.client.get("/users").json()]
