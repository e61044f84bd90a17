"""Builds and sends what the app's sync cycle sends."""

from uuid import uuid4

from tests.support.responses import get_json


def build_change(op, record_id, base_version, payload):
    return {
        "id": str(uuid4()),
        "entity": "record",
        "entityId": record_id,
        "op": op,
        "baseVersion": base_version,
        "payload": payload,
    }


def build_create(record_id="r1", **payload):
    return build_change("create", record_id, 0, {"agendaId": "orders", "title": "Pump 7"} | payload)


def build_update(record_id="r1", base_version=1, **payload):
    return build_change("update", record_id, base_version, payload)


def build_delete(record_id="r1", base_version=1):
    return build_change("delete", record_id, base_version, {})


def push_changes(client, *changes):
    return get_json(client.post("/sync", json={"changes": changes}))["results"]


def push_change(client, change):
    [result] = push_changes(client, change)
    return result


def pull_page(client, since="", **parameters):
    return get_json(client.get("/changes", params={"since": since, **parameters}))


def list_record_ids(page):
    return [record["id"] for record in page["records"]]
