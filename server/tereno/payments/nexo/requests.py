"""Builders of the nexo Sale-to-POI 3.0 requests."""

import secrets
import string
from typing import Literal

from pydantic import JsonValue

from tereno.models.payments import PaymentRow
from tereno.payments.amounts import convert_to_major_units

SALE_ID = "Tereno"
SERVICE_ID_ALPHABET = string.ascii_letters + string.digits
SERVICE_ID_MAX_LENGTH = 10


def generate_service_id() -> str:
    return "".join(secrets.choice(SERVICE_ID_ALPHABET) for _ in range(SERVICE_ID_MAX_LENGTH))


def build_payment_request(payment: PaymentRow) -> JsonValue:
    amount = convert_to_major_units(payment.amount_minor, payment.currency)
    body: JsonValue = {
        "SaleData": {
            "SaleTransactionID": {
                "TransactionID": payment.id,
                "TimeStamp": payment.created_at.isoformat(timespec="seconds"),
            }
        },
        "PaymentTransaction": {
            # nexo requires a JSON number. An amount has at most 12 significant digits, and a float
            # of up to 15 is serialized with exactly the digits that it was made from.
            "AmountsReq": {"Currency": payment.currency, "RequestedAmount": float(amount)}
        },
    }
    return build_envelope("Payment", payment.terminal_id, payment.service_id, body)


def build_abort_request(payment: PaymentRow) -> JsonValue:
    body: JsonValue = {
        "AbortReason": "MerchantAbort",
        "MessageReference": build_reference(payment),
    }
    return build_envelope("Abort", payment.terminal_id, generate_service_id(), body)


def build_status_request(payment: PaymentRow) -> JsonValue:
    body: JsonValue = {"MessageReference": build_reference(payment)}
    return build_envelope("TransactionStatus", payment.terminal_id, generate_service_id(), body)


def build_reference(payment: PaymentRow) -> JsonValue:
    return {"MessageCategory": "Payment", "SaleID": SALE_ID, "ServiceID": payment.service_id}


def build_envelope(
    category: Literal["Payment", "Abort", "TransactionStatus"],
    terminal_id: str,
    service_id: str,
    body: JsonValue,
) -> JsonValue:
    return {
        "SaleToPOIRequest": {
            "MessageHeader": {
                "ProtocolVersion": "3.0",
                "MessageClass": "Service",
                "MessageCategory": category,
                "MessageType": "Request",
                "SaleID": SALE_ID,
                "ServiceID": service_id,
                "POIID": terminal_id,
            },
            f"{category}Request": body,
        }
    }
