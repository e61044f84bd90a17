import asyncio
from collections.abc import Mapping

from cachetools import FIFOCache
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.records.queries import find_records
from tereno.records.schemas import BusinessRecord

CACHE_SIZE = 500


class RecordCache:
    """Recently changed records, which every live client of this worker pulls within a second.

    An entry cannot be stale: any change of a record or its children gives it a new key.
    """

    def __init__(self) -> None:
        self.records = FIFOCache[tuple[str, str, int], BusinessRecord](CACHE_SIZE)
        self.lock = asyncio.Lock()

    async def load_records(
        self, session: AsyncSession, epoch: str, sequences_by_id: Mapping[str, int]
    ) -> list[BusinessRecord]:
        """Return the records of `sequences_by_id`. One that is not cached may be newer."""
        # A page of a full sync would only evict the entries that other clients share.
        if len(sequences_by_id) > CACHE_SIZE:
            records = await find_records(session, sequences_by_id)
        else:
            # The pulls that one commit causes arrive together, and would each load its records.
            async with self.lock:
                records = await self.load_through_cache(session, epoch, sequences_by_id)
        return [records[record_id] for record_id in sequences_by_id]

    async def load_through_cache(
        self, session: AsyncSession, epoch: str, sequences_by_id: Mapping[str, int]
    ) -> dict[str, BusinessRecord]:
        records = {
            record_id: self.records[key]
            for record_id, sequence in sequences_by_id.items()
            if (key := (epoch, record_id, sequence)) in self.records
        }
        if missing_ids := sequences_by_id.keys() - records.keys():
            for record in (await find_records(session, missing_ids)).values():
                records[record.id] = self.records[epoch, record.id, record.change_sequence] = record
        return records
