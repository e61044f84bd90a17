from datetime import datetime
from decimal import Decimal

from iso4217 import Currency

from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.connector import Connector
from tryton_connector.tereno_client import Event
from tryton_connector.to_tryton.records import fetch_current_row
from tryton_connector.tryton_client import JsonObject, RefusalError


def build_payment_calls(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    payment = event.new_values
    invoice = fetch_current_row(connector, mapping, event, "company", "currency.code")
    if invoice["state"] != "posted" or invoice["currency."]["code"] != payment["currency"]:
        raise RefusalError(
            "The invoice was paid or changed in Tryton. Ask the office for a refund."
        )
    exponent = Currency(payment["currency"]).exponent or 0
    form = {
        "amount": Decimal(payment["amountMinor"]).scaleb(-exponent),
        "currency": invoice["currency."]["id"],
        "payment_method": fetch_payment_method_id(connector, mapping, invoice["company"]),
        "date": datetime.fromisoformat(payment["createdAt"]).astimezone().date(),
        "description": payment["terminalRef"] or payment["id"],
    }
    call = {
        "wizard": "account.invoice.pay",
        "state": "pay",
        "data": {"start": form, "ask": {"type": "partial"}},
        "context": {"active_model": mapping.model, "active_id": invoice["id"]},
        # The card is charged, so it is booked even if the user has lost their rights since.
        "check_access": False,
    }
    return [call]


def fetch_payment_method_id(connector: Connector, mapping: AgendaMapping, company_id: int) -> int:
    name = mapping.configuration.payment_method
    domain: list[object] = [["name", "=", name], ["company", "=", company_id]]
    for method in connector.gateway.read_rows("account.invoice.payment.method", domain, ["id"]):
        return int(method["id"])
    raise RefusalError(
        f"Tryton has no payment method “{name}”. Ask the office to book the payment."
    )
