"""Tryton's JSON-RPC protocol."""

import json
from base64 import b64decode, b64encode
from datetime import date
from decimal import Decimal
from http import HTTPStatus
from typing import Any

import httpx

JsonObject = dict[str, Any]
# The shape of a result depends on the method.
RpcResult = Any


class TrytonError(Exception):
    """A call failed. Unless it is a RefusalError, a retry may succeed."""


class RefusalError(TrytonError):
    """A change is not allowed. The message is shown to its author."""


class TrytonClient:
    """`http.base_url` is the server's address followed by the name of the database."""

    def __init__(self, http: httpx.Client, login: str, password: str) -> None:
        self.http = http
        self.login = login
        self.password = password
        self.session_headers: dict[str, str] = {}

    def start_session(self) -> int:
        """Sign in and return the user's id."""
        self.session_headers = {}
        params = [self.login, {"password": self.password}]
        user_id, session = self.send_request("common.db.login", params)
        token = b64encode(f"{self.login}:{user_id}:{session}".encode()).decode()
        self.session_headers = {"Authorization": f"Session {token}"}
        return int(user_id)

    def end_session(self) -> None:
        self.send_request("common.db.logout", [])

    def call_method(self, method: str, *params: object) -> RpcResult:
        """Call `method` with an empty context, signing in if the session is missing or expired."""
        try:
            return self.send_request(method, [*params, {}])
        except httpx.HTTPStatusError as error:
            if error.response.status_code != HTTPStatus.UNAUTHORIZED:
                raise
        self.start_session()
        return self.send_request(method, [*params, {}])

    def send_request(self, method: str, params: list[Any]) -> RpcResult:
        response = self.http.post(
            "",
            content=json.dumps({"id": 1, "method": method, "params": params}, default=encode_value),
            headers={"Content-Type": "application/json", **self.session_headers},
        )
        if response.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            raise RefusalError("This is too large for Tryton.")
        body = response.raise_for_status().json(object_hook=decode_value)
        match body.get("error"):
            case None:
                return body["result"]
            case ["UserError", [message, detail, *_]] | ["UserWarning", [_, message, detail]]:
                raise RefusalError(f"{message}\n{detail}".strip())
            case error:
                raise TrytonError(f"{method} failed: {error[0]}")


def encode_value(value: object) -> JsonObject:
    match value:
        case Decimal():
            return {"__class__": "Decimal", "decimal": str(value)}
        case date():
            return {"__class__": "date", "year": value.year, "month": value.month, "day": value.day}
        case bytes():
            return {"__class__": "bytes", "base64": b64encode(value).decode()}
    raise TypeError(f"Cannot encode a value of type {type(value).__name__}.")


def decode_value(value: JsonObject) -> object:
    match value.get("__class__"):
        case "Decimal":
            return Decimal(value["decimal"])
        case "date":
            return date(value["year"], value["month"], value["day"])
        case "bytes":
            return b64decode(value["base64"])
    return value
