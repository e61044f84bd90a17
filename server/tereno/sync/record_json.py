"""Loads and serializes the records of a feed page."""

import asyncio
from collections.abc import Sequence

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.records.queries import RecordColumns, find_record_rows, parse_records
from tereno.records.schemas import BusinessRecord
from tereno.sync.feed_sources import require_unchanged

CHUNK_SIZE = 400
RECORD_SERIALIZER = TypeAdapter(BusinessRecord).serializer


async def load_json_by_id(
    connection: AsyncConnection, sequences_by_id: dict[str, int]
) -> dict[str, bytes]:
    """Return the JSON of each record, or raise `RowChangedError` if one has another sequence.

    PostgreSQL reads each chunk while the previous one is serialized, and other requests of this
    worker run between chunks.
    """
    json_by_id: dict[str, bytes] = {}
    loaded_sequences_by_id: dict[str, int] = {}

    async def serialize_rows(rows: Sequence[RecordColumns]) -> None:
        for record in parse_records(rows):
            json_by_id[record.id] = RECORD_SERIALIZER.to_json(record, by_alias=True)
            loaded_sequences_by_id[record.id] = record.change_sequence

    record_ids = list(sequences_by_id)
    rows: Sequence[RecordColumns] = []
    for offset in range(0, len(record_ids), CHUNK_SIZE):
        next_rows = find_record_rows(connection, record_ids[offset : offset + CHUNK_SIZE])
        rows, _ = await asyncio.gather(next_rows, serialize_rows(rows))
    await serialize_rows(rows)
    require_unchanged(sequences_by_id, loaded_sequences_by_id)
    return json_by_id
