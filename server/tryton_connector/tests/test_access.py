import pytest

from tryton_connector.gateway_client import build_call
from tryton_connector.tests.tryton_data import USER_PASSWORD
from tryton_connector.tryton_client import TrytonClient, TrytonError


def test_user_without_groups_gets_only_customers(new_phone):
    assert list(new_phone.fetch_agendas()) == ["customers"]
    assert new_phone.fetch_profile()["rights"] == [
        "agenda:customers:create",
        "agenda:customers:delete",
        "agenda:customers:update",
    ]


def test_joining_group_grants_its_records_and_rights(tryton, run_sync, new_phone, invoice):
    group_id = tryton.find_id("res.group", name="Account")
    tryton.write("res.user", new_phone.user.id, groups=[["add", [group_id]]])

    run_sync()

    assert new_phone.find_record(invoice.id)
    assert "agenda:invoices:pay" in new_phone.fetch_profile()["rights"]


def test_company_rule_hides_invoice_from_user_outside_company(tryton, run_sync, new_phone, invoice):
    tryton.write(
        "res.user",
        new_phone.user.id,
        groups=[["add", [tryton.find_id("res.group", name="Account")]]],
        company=None,
        employee=None,
    )

    run_sync()

    assert "invoices" in new_phone.fetch_agendas()
    assert new_phone.find_record(invoice.id) is None


def test_record_rule_hides_record_only_from_its_group(tryton, run_sync, phone, new_phone, customer):
    tryton.exclude_customer(new_phone.user, customer.tryton_id)

    run_sync()

    assert new_phone.find_record(customer.id) is None
    assert phone.find_record(customer.id)


def test_record_rule_hides_record_from_its_creator(tryton, run_sync, new_phone):
    record_id = new_phone.create_customer(title="Hidden from its creator")
    run_sync()
    tryton_id = tryton.find_id("party.party", name="Hidden from its creator")
    tryton.exclude_customer(new_phone.user, tryton_id)

    run_sync()

    assert new_phone.find_record(record_id) is None


def test_hidden_field_hides_agenda(tryton, run_sync, new_phone):
    field_id = tryton.find_id("ir.model.field", name="city", **{"model.model": "party.address"})
    group_id = tryton.create_group(new_phone.user)
    tryton.create("ir.model.field.access", field=field_id, group=group_id, perm_read=False)

    run_sync()

    assert new_phone.fetch_agendas() == {}


def test_edit_against_write_rule_is_rejected(tryton, run_sync, new_phone, customer):
    tryton.exclude_customer(new_phone.user, customer.tryton_id, perm_read=False)
    new_phone.update_record(customer.id, title="Not allowed")

    run_sync()

    [message] = new_phone.list_rejections(customer.id)
    assert "Other customers" in message
    assert new_phone.find_record(customer.id)["title"] == "Pekárna Žižkov"


def test_edit_by_deactivated_user_is_reverted(tryton, run_sync, phone, new_phone, customer):
    tryton.write("res.user", new_phone.user.id, active=False)
    new_phone.update_record(customer.id, title="Too late")

    run_sync()

    assert phone.find_record(customer.id)["title"] == "Pekárna Žižkov"


@pytest.mark.parametrize(
    ("method", "params"),
    [
        ("execute_query", [build_call("party.party", "search", [])]),
        ("list_users", []),
        ("get_access", [1, "party.party", [], {}]),
        ("list_created_ids", [[]]),
        ("apply_event", [{}, 1, []]),
    ],
)
def test_gateway_requires_administrator(tryton_server, phone, method, params):
    client = TrytonClient(tryton_server.http, phone.user.login, USER_PASSWORD)

    with pytest.raises(TrytonError, match="requires the group Administration"):
        client.call_method(f"model.tereno.gateway.{method}", *params)
