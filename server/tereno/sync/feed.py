"""Builds one page of the change feed."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.cursors import Cursor
from tereno.core.events import Rejection
from tereno.core.visibility import is_record_visible
from tereno.documents.queries import load_documents
from tereno.documents.schemas import Folder
from tereno.models.records import RecordRow
from tereno.models.sync import ChangeCounterRow
from tereno.records.queries import parse_records
from tereno.sync.feed_sources import FEED_SOURCES, FeedPosition
from tereno.sync.schemas import ChangePage

SELECT_FEED_HEAD = select(
    ChangeCounterRow.epoch,
    ChangeCounterRow.metadata_version,
    *(source.last_sequence.label(source.name) for source in FEED_SOURCES),
)


class FeedCursor(Cursor):
    epoch: str
    access_version: int
    positions: dict[str, FeedPosition]


async def read_change_page(
    session: AsyncSession, user: Caller, *, since: str | None, limit: int
) -> ChangePage:
    """`session` must be a snapshot session, and `user` must have been read in it."""
    head = (await session.execute(SELECT_FEED_HEAD)).mappings().one()
    positions = get_start_positions(since, epoch=head["epoch"], user=user)
    slices = {
        source.name: await source.read_slice(
            session,
            user,
            positions.get(source.name, FeedPosition()),
            last_sequence=head[source.name],
            limit=limit,
        )
        for source in FEED_SOURCES
    }
    cursor = FeedCursor(
        epoch=head["epoch"],
        access_version=user.access_version,
        positions={name: feed_slice.position for name, feed_slice in slices.items()},
    )
    records, folders, documents, rejections = slices.values()
    document_ids = [row.id for row in documents.rows]
    return ChangePage(
        records=parse_records(records.rows),
        removed_record_ids=records.removed_ids,
        folders=[Folder.model_validate(row) for row in folders.rows],
        removed_folder_ids=folders.removed_ids,
        documents=await load_documents(session, document_ids) if document_ids else [],
        removed_document_ids=documents.removed_ids,
        rejections=[Rejection.model_validate(row) for row in rejections.rows],
        cursor=cursor.encode(),
        has_more=any(feed_slice.has_more for feed_slice in slices.values()),
        is_full_resync=not positions,
        total_record_count=None if positions else await count_visible_records(session, user),
        metadata_version=f"{head['epoch']}:{head['metadata_version']}",
    )


def get_start_positions(since: str | None, *, epoch: str, user: Caller) -> dict[str, FeedPosition]:
    """Return the positions in `since`, or none if the feed must start from the beginning."""
    if not since:
        return {}
    cursor = FeedCursor.decode(since)
    is_current = cursor.epoch == epoch and cursor.access_version == user.access_version
    return cursor.positions if is_current else {}


async def count_visible_records(session: AsyncSession, user: Caller) -> int:
    statement = select(func.count()).select_from(RecordRow).where(is_record_visible(user))
    return (await session.execute(statement)).scalar_one()
