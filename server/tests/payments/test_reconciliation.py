from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from tereno.core.jobs import run_job
from tereno.models.payments import PaymentRow
from tereno.payments.jobs import reconcile_payments
from tereno.payments.outcome import UNRESOLVED, PaymentOutcome
from tereno.payments.transitions import store_terminal_outcome
from tests.payments.support import is_invoice_paid, post_payment, sign_in_cashier
from tests.payments.terminal_stub import build_approval, build_failure
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("unresolved_payment")


def reset_payment_to_started(database, age=timedelta()):
    database.execute(
        update(PaymentRow).values(
            state="started", is_unresolved=False, created_at=datetime.now(UTC) - age
        )
    )


def test_job_stores_a_late_approval(terminal, settings, main_system):
    terminal.repeat_in_status(build_approval(124.8))

    run_job(reconcile_payments, settings)

    assert is_invoice_paid(main_system)


def test_job_allows_another_attempt_once_the_terminal_aborted(cashier, terminal, settings):
    terminal.repeat_in_status(build_failure("Aborted"))

    run_job(reconcile_payments, settings)

    assert post_payment(cashier, id="payment-2").json()["state"] == "approved"


@pytest.mark.parametrize("error_condition", ["NotFound", "InProgress"])
def test_job_leaves_a_payment_without_a_status_unresolved(
    cashier, terminal, settings, error_condition
):
    terminal.answer_status(build_failure(error_condition))

    run_job(reconcile_payments, settings)

    assert cashier.get("/payments/payment-1").json()["isUnresolved"]


def test_job_reports_an_unresolved_payment_once(terminal, settings, main_system):
    terminal.answer_status(build_failure("NotFound"))

    run_job(reconcile_payments, settings)

    event_types = [event["type"] for event in main_system.fetch_events()]
    assert event_types == ["payment.started", "payment.unresolved"]


def test_job_does_not_abort_a_payment_that_waits_for_a_card(terminal, settings, database):
    reset_payment_to_started(database)

    run_job(reconcile_payments, settings)

    assert not terminal.abort_route.called


def test_job_marks_an_overdue_payment_unresolved(cashier, terminal, settings, database):
    reset_payment_to_started(database, age=timedelta(minutes=3))
    terminal.answer_status(build_failure("NotFound"))

    run_job(reconcile_payments, settings)

    assert cashier.get("/payments/payment-1").json()["isUnresolved"]


@pytest.mark.parametrize("late_outcome", [UNRESOLVED, PaymentOutcome("cancelled")])
def test_late_outcome_does_not_overwrite_an_approval(cashier, terminal, settings, late_outcome):
    async def store_late_outcome(session, _settings):
        await store_terminal_outcome(session, late_outcome, payment_id="payment-1")

    terminal.repeat_in_status(build_approval(124.8))
    run_job(reconcile_payments, settings)

    run_job(store_late_outcome, settings)

    assert cashier.get("/payments/payment-1").json()["state"] == "approved"


def test_cancel_stores_the_aborted_payment(cashier, terminal, database):
    reset_payment_to_started(database)
    terminal.repeat_in_status(build_failure("Aborted"))

    assert cashier.post("/payments/payment-1/cancel").json()["state"] == "cancelled"


def test_cancel_after_the_charge_stores_the_approval(cashier, terminal, database):
    reset_payment_to_started(database)
    terminal.repeat_in_status(build_approval(124.8))

    assert cashier.post("/payments/payment-1/cancel").json()["state"] == "approved"


def test_unconfirmed_cancel_leaves_the_payment_started(cashier, terminal, database):
    reset_payment_to_started(database)
    terminal.answer_status(build_failure("InProgress"))

    assert cashier.post("/payments/payment-1/cancel").json()["state"] == "started"


def test_only_its_author_can_cancel_a_payment(main_system):
    colleague = sign_in_cashier(main_system, "petr")

    assert get_error(colleague.post("/payments/payment-1/cancel")) == (403, "forbidden")
