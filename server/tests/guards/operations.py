"""Every operation in openapi.json, each with a request that is valid on the seeded data."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from tests.support.database import SERVER_DIRECTORY
from tests.support.files import CONTENT, build_upload_fields
from tests.support.main_system import PASSWORD, build_field
from tests.support.sync import build_update

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))
ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Example:
    path_id: str = ""
    body: object = None
    query: dict = field(default_factory=dict)
    is_multipart: bool = False


def build_batch_example(**item):
    return Example(body={"items": [item]})


def send_example(client, operation_id, example):
    """Encodes by hand, because the HTTP client refuses NaN and unpaired surrogates."""
    method, path = ROUTES[operation_id]
    path_id = quote(str(example.path_id), safe="", errors="surrogatepass")
    url = f"{path.format(id=path_id)}?{urlencode(example.query, True, errors='surrogatepass')}"
    if example.is_multipart and isinstance(example.body, dict):
        parts = {
            quote(name, errors="surrogatepass"): (None, str(value).encode(errors="surrogatepass"))
            for name, value in example.body.items()
        }
        return client.request(method, url, files=parts | {"file": ("file", CONTENT)})
    content = None if example.body is None else json.dumps(example.body, default=str)
    return client.request(
        method, url, content=content, headers={"Content-Type": "application/json"}
    )


RECORD_QUERY = {
    "q": "pump",
    "code": "SO-0001",
    "status": "new",
    "owner": "jana",
    "date": "",
    "dateFrom": "2020-01-01T00:00:00Z",
    "cursor": "",
    "limit": 10,
}
TRANSFER = {
    "id": "transfer-1",
    "assetRecordId": "r1",
    "fromLocation": "Warehouse A",
    "toLocation": "Warehouse B",
    "fromHolderId": None,
    "toHolderId": "jana",
    "date": "2027-03-01",
    "note": "Moved",
}
TASK_ACTION = {"id": "c1", "state": "approved", "comment": "Fine", "recordVersion": 1}

PUBLIC_EXAMPLES = {
    "fetch_liveness": Example(),
    "fetch_readiness": Example(),
    "log_in": Example(body={"systemLogin": "jana", "password": PASSWORD}),
    "refresh_tokens": Example(body={"refreshToken": "unknown"}),
}
# Any signed-in user may call these. The answer holds only what that user may see.
FILTERED_EXAMPLES = {
    "log_out": Example(),
    "fetch_current_user": Example(),
    "fetch_users": Example(),
    "fetch_agendas": Example(),
    "fetch_records": Example(query=RECORD_QUERY),
    "fetch_changes": Example(query={"since": "", "limit": 10}),
    "fetch_tasks": Example(query={"state": "open", "cursor": ""}),
}
READ_EXAMPLES = {
    "fetch_agenda_records": Example("orders", query=RECORD_QUERY),
    "fetch_record": Example("r1"),
    "fetch_attachment_file": Example("a1"),
    "fetch_folders": Example(),
    "fetch_documents": Example(query={"folderId": "f1", "q": "smlouva", "cursor": ""}),
    "fetch_payment": Example("approved-payment"),
}
WRITE_EXAMPLES = {
    "push_changes": Example(
        body={"changes": [build_update(title="Pump 8", values={"amount": 5, "site": None})]}
    ),
    "execute_agenda_action": Example("r1", {"id": "c1", "actionId": "finish", "baseVersion": 1}),
    "act_on_task": Example("t1", TASK_ACTION),
    "create_asset_transfer": Example(body=TRANSFER),
    "upload_attachment": Example(
        body=build_upload_fields(id="a2", caption="Leak"), is_multipart=True
    ),
    "create_document": Example(
        body={"id": "d3", "folderId": "f1", "name": "Návod.pdf", "attachmentId": "d3-upload"}
    ),
    "check_out_document": Example("d1"),
    "cancel_check_out": Example("d2"),
    "check_in_document": Example(
        "d2", {"id": "c1", "baseVersion": 1, "attachmentId": "d2-upload", "comment": "Signed"}
    ),
    "create_payment": Example(
        body={"id": "p1", "recordId": "r1", "amountMinor": 10000, "currency": "CZK"}
    ),
    "cancel_payment": Example("unresolved-payment"),
}
INTEGRATION_EXAMPLES = {
    "upsert_users": build_batch_example(
        id="eva", systemLogin="eva", displayName="Eva", email="", password="heslo", rights=["x"]
    ),
    "end_user_sessions": Example("jana"),
    "upsert_agendas": build_batch_example(
        id="assets", name="Assets", keyPrefix="A", fieldDefs=[build_field("note", maxLength=5)]
    ),
    "upsert_records": build_batch_example(
        id="r1",
        baseVersion=1,
        key="SO-0007",
        updatedAt="2027-01-01T00:00:00Z",
        readerIds=["jana"],
        values={"amount": 5, "site": {"lat": 49.2, "lng": 16.6}},
    ),
    "fetch_stored_record": Example("r1"),
    "upsert_tasks": build_batch_example(
        id="t2", recordId="r1", assigneeId="jana", step="Review", dueAt="2027-01-01T00:00:00Z"
    ),
    "upsert_folders": build_batch_example(id="f2", parentId="f1", name="Archive"),
    "upsert_documents": build_batch_example(id="d1", folderId="f1", name="Dodatek.pdf"),
    "fetch_stored_document": Example("d1"),
    "release_check_out": Example("d2"),
    "import_attachment": Example(body=build_upload_fields(id="a2"), is_multipart=True),
    "fetch_stored_file": Example("a1"),
    "delete_attachment": Example("a1"),
    "refund_payment": Example("approved-payment"),
    "resolve_payment": Example("unresolved-payment", {"state": "approved", "terminalRef": "T-1"}),
    "fetch_events": Example(query={"since": "", "limit": 10}),
    "reject_event": Example(body={"eventId": "unknown", "message": "Refused"}),
}
USER_EXAMPLES = FILTERED_EXAMPLES | READ_EXAMPLES | WRITE_EXAMPLES
EXAMPLES = PUBLIC_EXAMPLES | USER_EXAMPLES | INTEGRATION_EXAMPLES
