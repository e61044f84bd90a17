from datetime import UTC, datetime

from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.configuration import ConfigurationError
from tryton_connector.connector import Connector
from tryton_connector.snapshot import Snapshot
from tryton_connector.to_tereno.items import remove_other_items, send_changed_items
from tryton_connector.tryton_client import JsonObject


def send_agendas(connector: Connector, mappings: list[AgendaMapping]) -> None:
    agendas = [mapping.build_agenda() for mapping in mappings]
    for result in connector.tereno.put_items("agendas", agendas):
        if result.error:
            raise ConfigurationError(f"agendas.{result.id}: {result.error['message']}")


def send_records(connector: Connector, snapshots: list[Snapshot], user_count: int) -> bool:
    """Return whether every record in Tereno now has its current readers."""
    records = [
        build_record(snapshot, record_id, user_count)
        for snapshot in snapshots
        for record_id in snapshot.rows_by_record_id
    ]
    failures = send_changed_items(connector, "records", records)
    # An invalid record is deleted, because its previous version would keep its previous readers.
    invalid_ids = {failure.id for failure in failures if not failure.is_version_conflict}
    kept_ids = {record["id"] for record in records} - invalid_ids
    failures += remove_other_items(connector, "records", kept_ids, build_deletion)
    return not any(failure.is_version_conflict for failure in failures)


def build_deletion(record_id: str) -> JsonObject:
    return {"id": record_id, "deleted": True}


def build_record(snapshot: Snapshot, record_id: str, user_count: int) -> JsonObject:
    row = snapshot.rows_by_record_id[record_id]
    reader_ids = snapshot.list_reader_ids(row)
    creator_id = str(row["create_uid"])
    return {
        "id": record_id,
        "agendaId": snapshot.mapping.id,
        **snapshot.mapping.build_content(row),
        # With None, a new user does not change the records that everyone may read.
        "readerIds": None if len(reader_ids) == user_count else reader_ids,
        # Tereno shows a record to its owner regardless of readerIds.
        "ownerId": creator_id if creator_id in reader_ids else None,
        "updatedAt": datetime.fromtimestamp(float(row["_timestamp"]), UTC).isoformat(),
        "deleted": False,
    }
