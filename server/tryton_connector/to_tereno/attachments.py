from collections.abc import Iterator
from dataclasses import dataclass

import httpx
import structlog

from tryton_connector.connector import Connector
from tryton_connector.snapshot import Snapshot
from tryton_connector.state import compute_fingerprint
from tryton_connector.tryton_client import TrytonError

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 1000

logger = structlog.get_logger()


@dataclass(frozen=True)
class Attachment:
    id: str
    tryton_id: int
    record_id: str
    file_name: str


def send_attachments(connector: Connector, snapshots: list[Snapshot]) -> None:
    fingerprints = connector.state.get_fingerprints("attachments")
    attachments = [item for snapshot in snapshots for item in list_attachments(connector, snapshot)]
    for attachment_id in fingerprints.keys() - {attachment.id for attachment in attachments}:
        connector.state.mark_unconfirmed("attachments", attachment_id)
        connector.tereno.delete_attachment(attachment_id)
        connector.state.mark_removed("attachments", attachment_id)
    for attachment in attachments:
        if fingerprints.get(attachment.id) == compute_fingerprint(attachment):
            continue
        try:
            upload_attachment(connector, attachment)
        except (httpx.HTTPStatusError, TrytonError) as error:
            # One failing file must not hold up the others. The next cycle retries it.
            logger.warning("attachment_failed", id=attachment.id, error=str(error))


def list_attachments(connector: Connector, snapshot: Snapshot) -> Iterator[Attachment]:
    mapping = snapshot.mapping
    sent_record_ids = connector.state.get_fingerprints("records")
    record_ids_by_resource = {
        f"{mapping.model},{row['id']}": record_id
        for record_id, row in snapshot.rows_by_record_id.items()
        if record_id in sent_record_ids
    }
    phone_ids = connector.gateway.fetch_phone_ids(
        agenda_id=mapping.id, event_type="attachment.uploaded"
    )
    domain: list[object] = [["resource", "like", f"{mapping.model},%"], ["type", "=", "data"]]
    field_names = ["name", "resource", "data_size", "write_date", "_timestamp"]
    for row in connector.gateway.read_rows("ir.attachment", domain, field_names):
        record_id = record_ids_by_resource.get(row["resource"])
        if record_id and 0 < (row["data_size"] or 0) <= MAX_FILE_BYTES:
            # A file in Tereno is immutable, so a file edited in Tryton gets a new id.
            phone_id = None if row["write_date"] else phone_ids.get(row["id"])
            attachment_id = phone_id or f"{mapping.id}:{row['id']}:{row['_timestamp']}"
            file_name = row["name"].strip()[-MAX_FILE_NAME_LENGTH:] or str(row["id"])
            yield Attachment(attachment_id, row["id"], record_id, file_name)


def upload_attachment(connector: Connector, attachment: Attachment) -> None:
    connector.state.mark_unconfirmed("attachments", attachment.id)
    domain: list[object] = [["id", "=", attachment.tryton_id]]
    for row in connector.gateway.read_rows("ir.attachment", domain, ["data"]):
        connector.tereno.upload_attachment(
            attachment.id, attachment.record_id, attachment.file_name, row["data"]
        )
    connector.state.store_items(
        "attachments", {"id": attachment.id, "fingerprint": compute_fingerprint(attachment)}
    )
