import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tereno.models.payments import PaymentRow
from tereno.payments.nexo.terminal import get_terminal
from tests.payments.support import is_invoice_paid, post_payment, sign_in_cashier
from tests.payments.terminal_stub import build_approval, build_failure
from tests.support.responses import get_error
from tests.support.sync import pull_page


def test_approval_marks_the_record_paid(cashier, main_system):
    assert post_payment(cashier).json()["state"] == "approved"
    assert is_invoice_paid(main_system)


def test_decline_leaves_the_record_unpaid(cashier, terminal, main_system):
    terminal.answer_payment(build_failure("Refusal"))

    assert post_payment(cashier).json()["state"] == "declined"
    assert not is_invoice_paid(main_system)


def test_timeout_records_an_unresolved_error(unresolved_payment, main_system):
    assert (unresolved_payment["state"], unresolved_payment["isUnresolved"]) == ("error", True)
    assert not is_invoice_paid(main_system)


@pytest.mark.parametrize("error_condition", ["Refusal", "Cancel", "DeviceOut"])
def test_failure_without_a_charge_allows_another_attempt(cashier, terminal, error_condition):
    terminal.answer_payment(build_failure(error_condition))
    post_payment(cashier)
    terminal.answer_payment(build_approval(124.8))

    assert post_payment(cashier, id="payment-2").json()["state"] == "approved"


def test_paid_record_refuses_another_payment(cashier):
    post_payment(cashier)

    assert get_error(post_payment(cashier, id="payment-2")) == (409, "already_paid")


@pytest.mark.usefixtures("unresolved_payment")
def test_unresolved_payment_blocks_another_attempt(cashier):
    assert get_error(post_payment(cashier, id="payment-2")) == (409, "payment_in_progress")


def test_partial_approval_blocks_another_attempt(cashier, terminal):
    terminal.answer_payment(build_approval(60, "Partial"))
    post_payment(cashier)

    assert get_error(post_payment(cashier, id="payment-2")) == (409, "payment_in_progress")


def test_database_allows_one_blocking_payment_per_record(cashier, terminal, database):
    terminal.answer_payment(build_failure("Refusal"))
    post_payment(cashier)
    post_payment(cashier, id="payment-2")

    with pytest.raises(IntegrityError, match="ix_payments_blocking"):
        database.execute(update(PaymentRow).values(state="started"))


def test_replay_of_a_declined_payment_does_not_call_the_terminal(cashier, terminal):
    terminal.answer_payment(build_failure("Refusal"))
    first_payment = post_payment(cashier).json()

    assert post_payment(cashier).json() == first_payment
    assert terminal.payment_route.call_count == 1


def test_id_cannot_be_reused_for_another_amount(cashier):
    post_payment(cashier)

    assert get_error(post_payment(cashier, amountMinor=1)) == (409, "already_exists")


def test_id_cannot_be_reused_by_another_user(cashier, main_system):
    post_payment(cashier)

    assert get_error(post_payment(sign_in_cashier(main_system, "petr"))) == (409, "already_exists")


@pytest.mark.parametrize("overrides", [{"amountMinor": 12479}, {"currency": "EUR"}])
def test_amount_must_equal_the_records(cashier, overrides):
    assert get_error(post_payment(cashier, **overrides)) == (409, "amount_changed")


@pytest.mark.parametrize("amount_minor", [0, -1, 124.8, "12480"])
def test_amount_minor_must_be_a_positive_integer(cashier, amount_minor):
    assert get_error(post_payment(cashier, amountMinor=amount_minor)) == (422, "validation_failed")


def test_record_without_an_amount_is_refused(cashier, main_system):
    main_system.put_record(id="draft", agendaId="invoices", values={"currency": "CZK"})

    assert get_error(post_payment(cashier, recordId="draft")) == (422, "invalid_amount")


def test_agenda_must_be_payable(cashier, main_system):
    main_system.put_items("agendas", {"id": "invoices", "payable": False})

    assert get_error(post_payment(cashier)) == (422, "not_payable")


@pytest.mark.usefixtures("cashier")
@pytest.mark.parametrize("user_fields", [{"rights": []}, {"agendaIds": []}])
def test_user_needs_the_agenda_and_its_pay_right(main_system, user_fields):
    colleague = sign_in_cashier(main_system, "petr", **user_fields)

    assert get_error(post_payment(colleague)) == (403, "forbidden")


@pytest.mark.usefixtures("cashier")
def test_user_needs_a_terminal(main_system):
    colleague = sign_in_cashier(main_system, "petr", terminalId=None)

    assert get_error(post_payment(colleague)) == (409, "no_terminal")


def test_server_needs_a_terminal_url(cashier, monkeypatch):
    monkeypatch.setattr(get_terminal().settings, "url", "")

    assert get_error(post_payment(cashier)) == (409, "no_terminal")


def test_payment_can_be_fetched(cashier):
    payment = post_payment(cashier).json()

    assert cashier.get("/payments/payment-1").json() == payment


def test_payment_of_a_hidden_record_cannot_be_fetched(cashier, main_system):
    post_payment(cashier)
    colleague = sign_in_cashier(main_system, "petr", agendaIds=[])

    assert get_error(colleague.get("/payments/payment-1")) == (403, "forbidden")


def test_declined_payment_reaches_the_feed(cashier, terminal):
    cursor = pull_page(cashier)["cursor"]
    terminal.answer_payment(build_failure("Refusal"))

    payment = post_payment(cashier).json()

    [record] = pull_page(cashier, cursor)["records"]
    assert record["payments"] == [payment]


def test_main_system_learns_of_the_start_and_the_outcome(cashier, main_system):
    payment = post_payment(cashier).json()

    events = main_system.fetch_events()
    assert [event["type"] for event in events] == ["payment.started", "payment.approved"]
    assert events[-1]["newValues"] == payment
