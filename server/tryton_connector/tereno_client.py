"""Tereno's /integration API."""

from hashlib import sha256
from http import HTTPStatus
from mimetypes import guess_type
from urllib.parse import quote

import httpx
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from tryton_connector.tryton_client import JsonObject

# With at most 256 kB of values in a record, a batch stays below the body limit of 10 MB.
BATCH_SIZE = 35


class TerenoModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Event(TerenoModel):
    id: str
    type: str
    user_id: str
    entity_id: str
    record_id: str
    agenda_id: str
    old_values: JsonObject
    new_values: JsonObject


class ItemResult(TerenoModel):
    id: str
    status: int
    version: int | None = None
    error: JsonObject = {}

    @property
    def is_version_conflict(self) -> bool:
        return self.error.get("code") == "version_conflict"


class TerenoClient:
    """`http` has the base URL of /integration and sends the integration key."""

    def __init__(self, http: httpx.Client) -> None:
        self.http = http

    def fetch_events(self, cursor: str) -> tuple[list[Event], str]:
        """Return the next page of events that concern a record, and the cursor after it."""
        page = self.http.get("events", params={"since": cursor}).raise_for_status().json()
        events = [Event.model_validate(event) for event in page["events"] if event["recordId"]]
        return events, page["cursor"]

    def reject_event(self, event_id: str, message: str) -> None:
        body = {"eventId": event_id, "message": message[:4000]}
        self.http.post("rejections", json=body).raise_for_status()

    def put_items(self, collection: str, items: list[JsonObject]) -> list[ItemResult]:
        results = []
        for start in range(0, len(items), BATCH_SIZE):
            response = self.http.put(collection, json={"items": items[start : start + BATCH_SIZE]})
            results += response.raise_for_status().json()["results"]
        return [ItemResult.model_validate(result) for result in results]

    def fetch_record(self, record_id: str) -> JsonObject:
        """Return the record, also a deleted one, or {} if Tereno has never stored it."""
        response = self.http.get(f"records/{quote_id(record_id)}")
        is_missing = response.status_code == HTTPStatus.NOT_FOUND
        return {} if is_missing else dict(response.raise_for_status().json())

    def end_sessions(self, user_id: str) -> None:
        self.delete_if_present(f"users/{user_id}/sessions")

    def download_attachment(self, attachment_id: str) -> bytes | None:
        response = self.http.get(f"attachments/{quote_id(attachment_id)}/file")
        is_missing = response.status_code == HTTPStatus.NOT_FOUND
        return None if is_missing else response.raise_for_status().content

    def upload_attachment(
        self, attachment_id: str, record_id: str, file_name: str, content: bytes
    ) -> None:
        form = {
            "id": attachment_id,
            "parentType": "record",
            "parentId": record_id,
            "fileName": file_name,
            "sha256": sha256(content).hexdigest(),
        }
        file = ("file", content, guess_type(file_name)[0] or "application/octet-stream")
        self.http.post("attachments", data=form, files={"file": file}).raise_for_status()

    def delete_attachment(self, attachment_id: str) -> None:
        self.delete_if_present(f"attachments/{quote_id(attachment_id)}")

    def delete_if_present(self, path: str) -> None:
        response = self.http.delete(path)
        if response.status_code != HTTPStatus.NOT_FOUND:
            response.raise_for_status()


def quote_id(entity_id: str) -> str:
    """Dots are encoded too, because a phone may choose the id "..", which is a relative path."""
    return quote(entity_id, safe="").replace(".", "%2E")
