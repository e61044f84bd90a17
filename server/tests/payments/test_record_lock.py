import pytest

from tests.support.sync import build_delete, build_update, push_change

pytestmark = pytest.mark.usefixtures("unresolved_payment")


@pytest.mark.parametrize(
    "change",
    [
        build_update("invoice", values={"amount": 1}),
        build_update("invoice", values={"currency": "EUR"}),
        build_delete("invoice"),
    ],
)
def test_pending_payment_blocks_a_change_of_amount_and_a_delete(cashier, change):
    result = push_change(cashier, change)

    assert (result["status"], result["error"]["code"]) == (409, "payment_in_progress")


def test_pending_payment_allows_other_edits(cashier):
    assert push_change(cashier, build_update("invoice", title="Corrected title"))["status"] == 200
