"""The card terminal adapter: nexo Sale-to-POI JSON over HTTPS."""

import asyncio
from functools import cache
from http import HTTPStatus
from urllib.parse import quote

import httpx
import structlog
from pydantic import JsonValue, ValidationError

from tereno.models.payments import PaymentRow
from tereno.payments.nexo.requests import (
    build_abort_request,
    build_payment_request,
    build_status_request,
)
from tereno.payments.nexo.responses import parse_payment_message, parse_status_message
from tereno.payments.outcome import NOT_DELIVERED, UNRESOLVED, PaymentOutcome
from tereno.payments.settings import TerminalSettings

CONNECT_TIMEOUT_SECONDS = 10
CONTROL_TIMEOUT_SECONDS = 10
# The gateway answers with these before it forwards a request to the terminal.
NOT_FORWARDED_STATUSES = {
    HTTPStatus.PERMANENT_REDIRECT,
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
}
EXCHANGE_ERRORS = (httpx.HTTPError, TimeoutError, ValidationError)

logger = structlog.get_logger()


class NexoTerminal:
    """No method raises for a failed exchange: the outcome says what is known after it."""

    def __init__(self, settings: TerminalSettings) -> None:
        self.settings = settings
        self.ssl_context = httpx.create_ssl_context()

    async def request_payment(self, payment: PaymentRow) -> PaymentOutcome:
        """Send Payment once, without retries, and wait for the cardholder."""
        request = build_payment_request(payment)
        try:
            content = await self.post_request(payment, request, self.settings.timeout_seconds)
            return parse_payment_message(content, payment)
        except EXCHANGE_ERRORS as error:
            log_failure("Payment", payment, error)
            return NOT_DELIVERED if is_delivery_failure(error) else UNRESOLVED

    async def abort_payment(self, payment: PaymentRow) -> PaymentOutcome:
        """Send Abort, then TransactionStatus: Abort has no response, and it may come too late."""
        try:
            await self.post_request(payment, build_abort_request(payment), CONTROL_TIMEOUT_SECONDS)
        except EXCHANGE_ERRORS as error:
            log_failure("Abort", payment, error)
        return await self.fetch_outcome(payment)

    async def fetch_outcome(self, payment: PaymentRow) -> PaymentOutcome:
        request = build_status_request(payment)
        try:
            content = await self.post_request(payment, request, CONTROL_TIMEOUT_SECONDS)
            return parse_status_message(content, payment)
        except EXCHANGE_ERRORS as error:
            log_failure("TransactionStatus", payment, error)
            return UNRESOLVED

    async def post_request(
        self, payment: PaymentRow, request: JsonValue, timeout_seconds: float
    ) -> bytes:
        url = self.settings.url.replace("{terminalId}", quote(payment.terminal_id, safe=""))
        headers = {"X-API-Key": self.settings.api_key.get_secret_value()}
        # httpx limits each read, not the whole exchange, so asyncio enforces the deadline.
        timeout = httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS)
        # No connection pool: a failure on a stale connection would not prove non-delivery.
        async with (
            httpx.AsyncClient(verify=self.ssl_context, timeout=timeout) as client,
            asyncio.timeout(timeout_seconds),
        ):
            response = await client.post(url, json=request, headers=headers)
        return response.raise_for_status().content


@cache
def get_terminal() -> NexoTerminal:
    return NexoTerminal(TerminalSettings())


def is_delivery_failure(error: Exception) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.status_code in NOT_FORWARDED_STATUSES
    return isinstance(error, httpx.ConnectError | httpx.ConnectTimeout)


def log_failure(category: str, payment: PaymentRow, error: Exception) -> None:
    # The text of a ValidationError quotes the response, which can hold card data.
    reason = type(error).__name__ if isinstance(error, ValidationError) else repr(error)
    logger.warning(
        "terminal_request_failed", category=category, payment_id=payment.id, reason=reason
    )
