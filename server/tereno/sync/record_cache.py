import asyncio

from cachetools import FIFOCache
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.records.queries import RECORD_LIST_ADAPTER, find_records
from tereno.records.schemas import BusinessRecord
from tereno.sync.feed_sources import require_unchanged

CACHE_SIZE = 500


class RecordCache:
    """The JSON of recently changed records, which every live client pulls within a second.

    An entry cannot be stale: any change of a record or its children gives it a new key.
    """

    def __init__(self) -> None:
        self.json_by_key = FIFOCache[tuple[str, str, int], bytes](CACHE_SIZE)
        self.lock = asyncio.Lock()

    async def load_records_json(
        self, connection: AsyncConnection, epoch: str, sequences_by_id: dict[str, int]
    ) -> bytes:
        """Return the records of `sequences_by_id` as a JSON array, or raise `RowChangedError`."""
        # A page of a full sync would only evict the entries that other clients share.
        if len(sequences_by_id) > CACHE_SIZE:
            records = await load_unchanged_records(connection, sequences_by_id)
            return RECORD_LIST_ADAPTER.dump_json(records, by_alias=True)
        # The pulls that one commit causes arrive together, and would each load its records.
        async with self.lock:
            json_by_id = await self.load_through_cache(connection, epoch, sequences_by_id)
        return b"[%b]" % b",".join([json_by_id[record_id] for record_id in sequences_by_id])

    async def load_through_cache(
        self, connection: AsyncConnection, epoch: str, sequences_by_id: dict[str, int]
    ) -> dict[str, bytes]:
        json_by_id, missing_sequences_by_id = {}, {}
        for record_id, sequence in sequences_by_id.items():
            try:
                json_by_id[record_id] = self.json_by_key[epoch, record_id, sequence]
            except KeyError:
                missing_sequences_by_id[record_id] = sequence
        if missing_sequences_by_id:
            for record in await load_unchanged_records(connection, missing_sequences_by_id):
                json_by_id[record.id] = to_json(record, by_alias=True)
                self.json_by_key[epoch, record.id, record.change_sequence] = json_by_id[record.id]
        return json_by_id


async def load_unchanged_records(
    connection: AsyncConnection, sequences_by_id: dict[str, int]
) -> list[BusinessRecord]:
    records = await find_records(connection, sequences_by_id)
    require_unchanged(
        sequences_by_id, {record.id: record.change_sequence for record in records.values()}
    )
    return [records[record_id] for record_id in sequences_by_id]
