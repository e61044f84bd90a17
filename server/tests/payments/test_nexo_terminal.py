import asyncio
import re
from datetime import UTC, datetime

import httpx
import pytest
from pydantic import ValidationError

from tereno.models.payments import PaymentRow
from tereno.payments.nexo.requests import generate_service_id
from tereno.payments.nexo.terminal import NexoTerminal, get_terminal
from tereno.payments.outcome import NOT_DELIVERED, UNRESOLVED, PaymentOutcome
from tereno.payments.settings import TerminalSettings
from tests.payments.terminal_stub import build_approval, build_failure, get_last_message

PAYMENT_REFERENCE = {"MessageCategory": "Payment", "SaleID": "Tereno", "ServiceID": "service001"}


def build_payment(**overrides):
    fields = {
        "id": "payment-1",
        "amount_minor": 1999,
        "currency": "EUR",
        "terminal_id": "P400-123",
        "service_id": "service001",
        "created_at": datetime(2027, 1, 9, 8, 41, tzinfo=UTC),
    }
    return PaymentRow(**fields | overrides)


def request_payment(**overrides):
    return asyncio.run(get_terminal().request_payment(build_payment(**overrides)))


def abort_payment():
    return asyncio.run(get_terminal().abort_payment(build_payment()))


def test_payment_request_has_the_fields_of_the_protocol(terminal):
    request_payment()

    assert get_last_message(terminal.payment_route) == {
        "MessageHeader": {
            "ProtocolVersion": "3.0",
            "MessageClass": "Service",
            "MessageCategory": "Payment",
            "MessageType": "Request",
            "SaleID": "Tereno",
            "ServiceID": "service001",
            "POIID": "P400-123",
        },
        "PaymentRequest": {
            "SaleData": {
                "SaleTransactionID": {
                    "TransactionID": "payment-1",
                    "TimeStamp": "2027-01-09T08:41:00+00:00",
                }
            },
            "PaymentTransaction": {"AmountsReq": {"Currency": "EUR", "RequestedAmount": 19.99}},
        },
    }


def test_request_carries_the_api_key(terminal):
    request_payment()

    assert terminal.payment_route.calls.last.request.headers["X-API-Key"] == "terminal-key"


def test_terminal_id_is_one_segment_of_the_url(terminal):
    request_payment(terminal_id="P400/1?a")

    assert terminal.payment_route.calls.last.request.url.raw_path == b"/devices/P400%2F1%3Fa/sync"


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected_json"),
    [(1, "EUR", b"0.01"), (1005, "KWD", b"1.005"), (9_999_999_999, "CZK", b"99999999.99")],
)
def test_amount_is_sent_with_its_exact_digits(terminal, amount_minor, currency, expected_json):
    request_payment(amount_minor=amount_minor, currency=currency)

    content = terminal.payment_route.calls.last.request.content
    assert b'"RequestedAmount":' + expected_json + b"}" in content


def test_service_id_is_ten_alphanumeric_characters():
    assert re.fullmatch("[A-Za-z0-9]{10}", generate_service_id())


def test_success_is_an_approval(terminal):
    terminal.answer_payment(build_approval(19.99))

    assert request_payment() == PaymentOutcome(
        "approved", charged_amount_minor=1999, terminal_ref="T04-118273", card_last_digits="1142"
    )


def test_charged_amount_includes_a_tip(terminal):
    terminal.answer_payment(build_approval(22))

    outcome = request_payment()

    assert (outcome.state, outcome.charged_amount_minor) == ("approved", 2200)


@pytest.mark.parametrize("result", ["Partial", "Success"])
def test_lower_authorized_amount_is_a_partial_approval(terminal, result):
    terminal.answer_payment(build_approval(8.2, result))

    outcome = request_payment()

    assert (outcome.state, outcome.failure_reason) == ("error", "partial_approval")
    assert outcome.charged_amount_minor == 820


def test_partial_result_without_an_amount_is_unresolved(terminal):
    terminal.answer_payment({"Response": {"Result": "Partial"}})

    assert request_payment() == UNRESOLVED


@pytest.mark.parametrize(
    ("error_condition", "expected_outcome"),
    [
        ("Refusal", PaymentOutcome("declined")),
        ("PaymentRestriction", PaymentOutcome("declined")),
        ("InvalidCard", PaymentOutcome("declined", "invalid_card")),
        ("WrongPIN", PaymentOutcome("declined", "wrong_pin")),
        ("Aborted", PaymentOutcome("cancelled")),
        ("Cancel", PaymentOutcome("cancelled")),
        ("Busy", PaymentOutcome("error", "terminal_busy")),
        ("UnreachableHost", PaymentOutcome("error", "acquirer_unreachable")),
        ("DeviceOut", PaymentOutcome("error")),
        ("InsertedCard", PaymentOutcome("error")),
        ("LoggedOut", PaymentOutcome("error")),
        ("MessageFormat", PaymentOutcome("error")),
        ("NotAllowed", PaymentOutcome("error")),
        ("NotFound", PaymentOutcome("error")),
        ("UnavailableDevice", PaymentOutcome("error")),
        ("UnavailableService", PaymentOutcome("error")),
        ("InProgress", UNRESOLVED),
    ],
)
def test_error_condition_decides_the_outcome(terminal, error_condition, expected_outcome):
    terminal.answer_payment(build_failure(error_condition))

    assert request_payment() == expected_outcome


@pytest.mark.parametrize(
    "failure", [httpx.ConnectError, httpx.ConnectTimeout, httpx.Response(401), httpx.Response(403)]
)
def test_failure_before_delivery_is_final(terminal, failure):
    terminal.payment_route.mock(side_effect=[failure])

    assert request_payment() == NOT_DELIVERED


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ReadError,
        httpx.RemoteProtocolError,
        httpx.Response(500),
        httpx.Response(504),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={}),
    ],
)
def test_failure_after_possible_delivery_is_unresolved(terminal, failure):
    terminal.payment_route.mock(side_effect=[failure])

    assert request_payment() == UNRESOLVED


def test_response_that_misses_the_deadline_is_unresolved(terminal):
    async def wait_forever(_request):
        await asyncio.Event().wait()

    terminal.payment_route.mock(side_effect=wait_forever)
    adapter = NexoTerminal(TerminalSettings(timeout_seconds=0.01))

    assert asyncio.run(adapter.request_payment(build_payment())) == UNRESOLVED


def test_reject_event_for_a_disconnected_terminal_is_final(terminal):
    terminal.reject_payment("message=Failed+to+send+message+to+POI.")

    assert request_payment() == NOT_DELIVERED


def test_any_other_reject_event_is_unresolved(terminal):
    terminal.reject_payment("message=Did+not+receive+a+response+from+the+POI.")

    assert request_payment() == UNRESOLVED


def test_response_to_another_request_is_unresolved(terminal):
    terminal.answer_payment(build_failure("Refusal"), ServiceID="other")

    assert request_payment() == UNRESOLVED


def test_abort_refers_to_the_payment_request(terminal):
    abort_payment()

    assert get_last_message(terminal.abort_route)["AbortRequest"] == {
        "AbortReason": "MerchantAbort",
        "MessageReference": PAYMENT_REFERENCE,
    }


def test_status_is_requested_even_when_abort_fails(terminal):
    terminal.abort_route.mock(side_effect=httpx.ReadError)

    abort_payment()

    status_request = get_last_message(terminal.status_route)["TransactionStatusRequest"]
    assert status_request == {"MessageReference": PAYMENT_REFERENCE}


def test_undelivered_status_request_is_unresolved(terminal):
    terminal.status_route.mock(side_effect=httpx.ConnectError)

    assert abort_payment() == UNRESOLVED


def test_status_of_another_payment_is_unresolved(terminal):
    request_payment()
    terminal.repeat_in_status(build_failure("Refusal"), ServiceID="other")

    assert abort_payment() == UNRESOLVED


def test_settings_refuse_a_plain_http_url():
    with pytest.raises(ValidationError, match="https"):
        TerminalSettings(url="http://terminal.example.test")
