from decimal import Decimal

import pytest

from tryton_connector.tests.terminal_server import CARD_PAYMENT
from tryton_connector.tests.tryton_data import TODAY


def test_agenda_takes_labels_and_types_from_tryton(phone):
    field_defs = phone.fetch_agendas()["invoices"]["fieldDefs"]

    assert [(field["label"], field["type"], field["required"]) for field in field_defs] == [
        ("Invoice Date", "date", False),
        ("Total", "number", False),
        ("Amount to Pay", "number", False),
        ("Currency", "text", True),
        ("Lines", "table", False),
    ]


def test_agenda_takes_statuses_from_tryton(phone):
    statuses = phone.fetch_agendas()["invoices"]["statuses"]

    assert {"value": "posted", "label": "Posted", "color": "amber"} in statuses


def test_invoice_arrives_with_its_lines(phone, invoice):
    record = phone.find_record(invoice.id)

    assert (record["title"], record["status"]) == ("Pekárna Žižkov", "posted")
    assert record["values"] == {
        "date": TODAY.isoformat(),
        "total": 124.8,
        "amount": 124.8,
        "currency": "CZK",
        "lines": [
            {"product": None, "description": "Výměna těsnění", "quantity": 2, "amount": 124.8}
        ],
    }


def test_card_payment_is_booked_with_terminal_reference(tryton, run_sync, phone, invoice):
    phone.pay_invoice(invoice.id)

    run_sync()

    assert tryton.list_payments(invoice.tryton_id) == [CARD_PAYMENT]
    assert tryton.read("account.invoice", invoice.tryton_id, "state")["state"] == "paid"


def test_payment_in_tryton_marks_record_paid(tryton, run_sync, phone, invoice):
    tryton.pay_invoice(invoice.tryton_id, Decimal("124.80"))

    run_sync()

    record = phone.find_record(invoice.id)
    assert (record["status"], record["paid"], record["values"]["amount"]) == ("paid", True, 0)


@pytest.mark.parametrize(
    ("office_amount", "expected_message"),
    [(Decimal("124.80"), "was paid or changed in Tryton"), (Decimal(100), "amount greater than")],
)
def test_card_payment_after_payment_in_tryton_is_rejected(
    tryton, run_sync, phone, invoice, office_amount, expected_message
):
    tryton.pay_invoice(invoice.tryton_id, office_amount)
    phone.pay_invoice(invoice.id)

    run_sync()

    [message] = phone.list_rejections(invoice.id)
    assert expected_message in message
    assert tryton.list_payments(invoice.tryton_id) == [(office_amount, "Office")]


def test_card_payment_is_booked_after_its_author_was_deactivated(
    tryton, run_sync, connector, create_phone, invoice, monkeypatch
):
    monkeypatch.setitem(connector.configuration.terminals, "cashier", "T05")
    phone = create_phone("cashier", "Account")
    phone.pay_invoice(invoice.id)
    tryton.write("res.user", phone.user.id, active=False)

    run_sync()

    assert tryton.list_payments(invoice.tryton_id) == [CARD_PAYMENT]
