import pytest

from tests.payments.support import is_invoice_paid, post_payment
from tests.payments.terminal_stub import build_approval, build_failure
from tests.support.responses import get_error


def refund_payment(main_system):
    return main_system.client.post("/integration/payments/payment-1/refund")


def resolve_payment(main_system, state):
    return main_system.client.post("/integration/payments/payment-1/resolve", json={"state": state})


def test_refund_makes_the_record_unpaid(cashier, main_system):
    post_payment(cashier)

    refund_payment(main_system)

    assert not is_invoice_paid(main_system)


@pytest.mark.parametrize("first_response", [build_approval(124.8), build_approval(60, "Partial")])
def test_refund_allows_a_new_payment(cashier, terminal, main_system, first_response):
    terminal.answer_payment(first_response)
    post_payment(cashier)
    terminal.answer_payment(build_approval(124.8))

    refund_payment(main_system)

    assert post_payment(cashier, id="payment-2").json()["state"] == "approved"


def test_replayed_refund_does_not_undo_a_later_payment(cashier, main_system):
    post_payment(cashier)
    refund_payment(main_system)
    post_payment(cashier, id="payment-2")

    assert refund_payment(main_system).status_code == 200
    assert is_invoice_paid(main_system)


def test_refund_of_a_partial_approval_keeps_a_record_paid_by_other_means(
    cashier, terminal, main_system
):
    terminal.answer_payment(build_approval(60, "Partial"))
    post_payment(cashier)
    main_system.put_record(id="invoice", baseVersion=1, paid=True)

    refund_payment(main_system)

    assert is_invoice_paid(main_system)


def test_payment_without_a_charge_cannot_be_refunded(cashier, terminal, main_system):
    terminal.answer_payment(build_failure("Refusal"))
    post_payment(cashier)

    assert get_error(refund_payment(main_system)) == (409, "payment_not_charged")


def test_unknown_payment_cannot_be_refunded(main_system):
    assert get_error(refund_payment(main_system)) == (404, "payment_not_found")


@pytest.mark.usefixtures("unresolved_payment")
def test_resolution_as_approved_marks_the_record_paid(main_system):
    assert resolve_payment(main_system, "approved").json()["chargedAmountMinor"] == 12480
    assert is_invoice_paid(main_system)


@pytest.mark.usefixtures("unresolved_payment")
def test_resolution_without_a_charge_allows_another_attempt(cashier, main_system):
    resolve_payment(main_system, "error")

    assert post_payment(cashier, id="payment-2").json()["state"] == "approved"


@pytest.mark.usefixtures("unresolved_payment")
def test_resolution_can_be_replayed(main_system):
    first_payment = resolve_payment(main_system, "cancelled").json()

    assert resolve_payment(main_system, "cancelled").json() == first_payment


def test_resolution_cannot_overwrite_a_known_outcome(cashier, main_system):
    post_payment(cashier)

    assert get_error(resolve_payment(main_system, "declined")) == (409, "payment_not_unresolved")
