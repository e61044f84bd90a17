"""Calls the module tereno_gateway, which runs inside Tryton."""

from collections.abc import Iterator

from pydantic import BaseModel

from tryton_connector.configuration import ConfigurationError
from tryton_connector.tereno_client import Event
from tryton_connector.tryton_client import JsonObject, RefusalError, RpcResult, TrytonClient

PAGE_SIZE = 1000


class TrytonUser(BaseModel):
    id: int
    login: str
    name: str
    email: str | None
    password_fingerprint: str


class Access(BaseModel):
    """What Tryton allows one user in one agenda."""

    readable_ids: set[int]
    modes: set[str]
    buttons: set[str]


def build_call(
    model: str, method: str, *params: object, timestamps: dict[str, str] | None = None
) -> JsonObject:
    """With `timestamps`, the call fails if one of those records has changed since it was read."""
    return {
        "model": model,
        "method": method,
        "params": params,
        "timestamps": timestamps or {},
        "check_access": True,
    }


class GatewayClient:
    def __init__(self, tryton: TrytonClient) -> None:
        self.tryton = tryton

    def call_gateway(self, method: str, *params: object) -> RpcResult:
        return self.tryton.call_method(f"model.tereno.gateway.{method}", *params)

    def execute_query(self, model: str, method: str, *params: object) -> RpcResult:
        return self.call_gateway("execute_query", build_call(model, method, *params))

    def fetch_field_metadata(self, model: str) -> dict[str, JsonObject]:
        try:
            return dict(self.execute_query(model, "fields_get"))
        except RefusalError as error:
            raise ConfigurationError(f"Tryton has no model {model!r}.") from error

    def validate_domain(self, model: str, domain: list[object]) -> None:
        try:
            self.execute_query(model, "search", domain, 0, 1)
        except RefusalError as error:
            raise ConfigurationError(f"Tryton refuses the domain {domain}: {error}") from error

    def read_rows(
        self, model: str, domain: list[object], field_names: list[str]
    ) -> Iterator[JsonObject]:
        last_id = -1
        while True:
            page_domain = [domain, ["id", ">", last_id]]
            rows = self.execute_query(
                model, "search_read", page_domain, 0, PAGE_SIZE, [["id", "ASC"]], field_names
            )
            yield from rows
            if len(rows) < PAGE_SIZE:
                return
            last_id = rows[-1]["id"]

    def fetch_users(self) -> list[TrytonUser]:
        return [TrytonUser.model_validate(user) for user in self.call_gateway("list_users")]

    def fetch_access(
        self, user_id: int, model: str, domain: list[object], field_names: dict[str, list[str]]
    ) -> Access | None:
        access = self.call_gateway("get_access", user_id, model, domain, field_names)
        return Access.model_validate(access) if access else None

    def fetch_phone_ids(self, **receipt_fields: str) -> dict[int, str]:
        """Return, by Tryton's id, the ids that phones gave to the records or files they created."""
        domain = [[name, "=", value] for name, value in receipt_fields.items()]
        return dict(self.call_gateway("list_created_ids", domain))

    def apply_event(
        self, event: Event, calls: list[JsonObject], rejection: str | None = None
    ) -> str | None:
        """Execute `calls` or store `rejection`. Return the rejection of the event's first call."""
        receipt = {
            "event_id": event.id,
            "event_type": event.type,
            "agenda_id": event.agenda_id,
            "entity_id": event.entity_id,
            "rejection": rejection,
        }
        stored_rejection: str | None = self.call_gateway(
            "apply_event", receipt, int(event.user_id), calls
        )
        return stored_rejection
