from cachetools import FIFOCache
from sqlalchemy.ext.asyncio import AsyncConnection

from tereno.sync.record_json import load_json_by_id

CACHE_SIZE = 500


class RecordCache:
    """The JSON of recently changed records, which every live client pulls within a second.

    An entry cannot be stale: any change of a record or its children gives it a new key.
    """

    def __init__(self) -> None:
        self.json_by_key = FIFOCache[tuple[str, str, int], bytes](CACHE_SIZE)

    async def load_records_json(
        self, connection: AsyncConnection, epoch: str, sequences_by_id: dict[str, int]
    ) -> list[bytes]:
        """Return the records of `sequences_by_id` in that order, or raise `RowChangedError`."""
        # A page of a full sync would only evict the entries that other clients share.
        if len(sequences_by_id) > CACHE_SIZE:
            json_by_id = await load_json_by_id(connection, sequences_by_id)
        else:
            json_by_id = await self.load_through_cache(connection, epoch, sequences_by_id)
        return [json_by_id[record_id] for record_id in sequences_by_id]

    async def load_through_cache(
        self, connection: AsyncConnection, epoch: str, sequences_by_id: dict[str, int]
    ) -> dict[str, bytes]:
        json_by_id, missing_sequences_by_id = {}, {}
        for record_id, sequence in sequences_by_id.items():
            try:
                json_by_id[record_id] = self.json_by_key[epoch, record_id, sequence]
            except KeyError:
                missing_sequences_by_id[record_id] = sequence
        loaded_json_by_id = await load_json_by_id(connection, missing_sequences_by_id)
        for record_id, record_json in loaded_json_by_id.items():
            self.json_by_key[epoch, record_id, sequences_by_id[record_id]] = record_json
        return json_by_id | loaded_json_by_id
