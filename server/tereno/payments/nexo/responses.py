"""Interpretation of nexo responses. Whatever does not prove a result leaves it unresolved."""

from dataclasses import replace
from decimal import Decimal
from typing import Annotated, Literal
from urllib.parse import unquote_plus

from pydantic import AliasPath, BaseModel, Field

from tereno.models.payments import PaymentRow
from tereno.payments.amounts import convert_to_minor_units
from tereno.payments.outcome import NOT_DELIVERED, UNRESOLVED, PaymentOutcome

# Every other ErrorCondition of a Failure is an error without a charge.
FAILURE_OUTCOMES: dict[str | None, PaymentOutcome] = {
    "Refusal": PaymentOutcome("declined"),
    "PaymentRestriction": PaymentOutcome("declined"),
    "InvalidCard": PaymentOutcome("declined", "invalid_card"),
    "WrongPIN": PaymentOutcome("declined", "wrong_pin"),
    "Aborted": PaymentOutcome("cancelled"),
    "Cancel": PaymentOutcome("cancelled"),
    "Busy": PaymentOutcome("error", "terminal_busy"),
    "UnreachableHost": PaymentOutcome("error", "acquirer_unreachable"),
    "InProgress": UNRESOLVED,
}

# The gateway sends the same Reject event for a disconnected terminal and for one that received the
# request and did not answer. Only EventDetails tells them apart.
NOT_DELIVERED_DETAILS = "Failed to send message to POI"


def build_alias_field(path: str) -> object:
    return Field(validation_alias=AliasPath(*path.split(".")))


class PaymentResponse(BaseModel):
    result: Annotated[
        Literal["Success", "Partial", "Failure"], build_alias_field("Response.Result")
    ]
    error_condition: Annotated[str | None, build_alias_field("Response.ErrorCondition")] = None
    terminal_ref: Annotated[
        str | None, build_alias_field("POIData.POITransactionID.TransactionID")
    ] = None
    authorized_amount: Annotated[
        Decimal | None, build_alias_field("PaymentResult.AmountsResp.AuthorizedAmount")
    ] = None
    masked_pan: Annotated[
        str, build_alias_field("PaymentResult.PaymentInstrumentData.CardData.MaskedPan")
    ] = ""


class DirectMessage(BaseModel):
    """The answer to a Payment request."""

    service_id: Annotated[
        str | None, build_alias_field("SaleToPOIResponse.MessageHeader.ServiceID")
    ] = None
    response: Annotated[
        PaymentResponse | None, build_alias_field("SaleToPOIResponse.PaymentResponse")
    ] = None
    event_details: Annotated[
        str, build_alias_field("SaleToPOIRequest.EventNotification.EventDetails")
    ] = ""


class RepeatedMessage(BaseModel):
    service_id: Annotated[str, build_alias_field("MessageHeader.ServiceID")]
    response: Annotated[
        PaymentResponse, build_alias_field("RepeatedResponseMessageBody.PaymentResponse")
    ]


class StatusMessage(BaseModel):
    """The answer to a TransactionStatus request. InProgress and NotFound repeat no message."""

    repeated_message: Annotated[
        RepeatedMessage | None,
        build_alias_field("SaleToPOIResponse.TransactionStatusResponse.RepeatedMessageResponse"),
    ] = None


def parse_payment_message(content: bytes, payment: PaymentRow) -> PaymentOutcome:
    message = DirectMessage.model_validate_json(content)
    if NOT_DELIVERED_DETAILS in unquote_plus(message.event_details):
        return NOT_DELIVERED
    if message.response is None or message.service_id != payment.service_id:
        return UNRESOLVED
    return build_outcome(message.response, payment)


def parse_status_message(content: bytes, payment: PaymentRow) -> PaymentOutcome:
    # NotFound proves nothing: the request may still be in transit, or have left the terminal's log.
    message = StatusMessage.model_validate_json(content).repeated_message
    if message is None or message.service_id != payment.service_id:
        return UNRESOLVED
    return build_outcome(message.response, payment)


def build_outcome(response: PaymentResponse, payment: PaymentRow) -> PaymentOutcome:
    if response.result == "Failure":
        outcome = FAILURE_OUTCOMES.get(response.error_condition, PaymentOutcome("error"))
    else:
        outcome = build_charged_outcome(response, payment)
    return replace(
        outcome,
        terminal_ref=response.terminal_ref,
        card_last_digits=response.masked_pan[-4:] or None,
    )


def build_charged_outcome(response: PaymentResponse, payment: PaymentRow) -> PaymentOutcome:
    if response.authorized_amount:
        charged_amount_minor = convert_to_minor_units(response.authorized_amount, payment.currency)
    elif response.result == "Success":
        charged_amount_minor = payment.amount_minor
    else:
        return UNRESOLVED
    if charged_amount_minor < payment.amount_minor:
        return PaymentOutcome(
            "error", "partial_approval", charged_amount_minor=charged_amount_minor
        )
    return PaymentOutcome("approved", charged_amount_minor=charged_amount_minor)
