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

    async def load_records(
        self, session: AsyncSession, epoch: str, sequences_by_id: Mapping[str, int]
    ) -> list[BusinessRecord]:
        """Return the records of `sequences_by_id`. One that is not cached may be newer."""
        records = {
            record_id: self.records[key]
            for record_id, sequence in sequences_by_id.items()
            if (key := (epoch, record_id, sequence)) in self.records
        }
        if missing_ids := sequences_by_id.keys() - records.keys():
            loaded_records = await find_records(session, missing_ids)
            records |= loaded_records
            # A page of a full sync would only evict the entries that other clients share.
            if len(missing_ids) <= CACHE_SIZE:
                for record in loaded_records.values():
                    self.records[epoch, record.id, record.change_sequence] = record
        return [records[record_id] for record_id in sequences_by_id]
