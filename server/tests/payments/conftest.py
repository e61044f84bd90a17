import pytest

from tereno.payments.nexo.terminal import get_terminal
from tests.payments.support import post_payment, sign_in_cashier
from tests.payments.terminal_stub import TERMINAL_URL, TerminalStub, build_approval


@pytest.fixture(autouse=True)
def terminal(monkeypatch, respx_mock):
    """A terminal that approves the invoice's amount unless a test prepares another answer."""
    monkeypatch.setenv("TERENO_TERMINAL_URL", TERMINAL_URL)
    monkeypatch.setenv("TERENO_TERMINAL_API_KEY", "terminal-key")
    get_terminal.cache_clear()
    stub = TerminalStub(respx_mock)
    stub.answer_payment(build_approval(124.8))
    yield stub
    get_terminal.cache_clear()


@pytest.fixture
def cashier(main_system):
    """The client of a user who may take a payment for the record "invoice" of CZK 124.80."""
    field_defs = [
        {"key": "amount", "label": "Amount", "type": "number"},
        {"key": "currency", "label": "Currency", "type": "text"},
    ]
    main_system.put_agenda(id="invoices", payable=True, fieldDefs=field_defs)
    client = sign_in_cashier(main_system, "jana")
    main_system.put_record(
        id="invoice", agendaId="invoices", values={"amount": 124.8, "currency": "CZK"}
    )
    return client


@pytest.fixture
def unresolved_payment(cashier, terminal):
    terminal.time_out_payment()
    payment = post_payment(cashier).json()
    terminal.answer_payment(build_approval(124.8))
    return payment
