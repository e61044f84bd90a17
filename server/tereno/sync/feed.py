"""Builds the pages of the change feed."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from typing import TypeVar

from pydantic_core import to_json
from sqlalchemy import RowMapping, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import joinedload

from tereno.core.bulk import is_any_of
from tereno.core.database import Database
from tereno.core.events import Rejection
from tereno.core.schemas import ApiModel
from tereno.core.visibility import is_record_visible
from tereno.documents.schemas import Document, Folder
from tereno.models.documents import DocumentRow, FolderRow
from tereno.models.events import RejectionRow
from tereno.models.records import RecordRow
from tereno.models.users import UserRow
from tereno.sync.feed_sources import (
    FEED_SOURCES,
    FeedSlice,
    RowChangedError,
    require_unchanged,
)
from tereno.sync.group_queue import GroupQueue
from tereno.sync.page_keys import FeedCursor, PullRequest, read_page_keys
from tereno.sync.record_cache import RecordCache
from tereno.sync.schemas import ChangePage

SchemaT = TypeVar("SchemaT", bound=ApiModel)

MAX_FIRST_PAGE_COUNT = 20_000


@dataclass(frozen=True)
class PullResult:
    user_id: str
    # A serialized `ChangePage`.
    page_json: bytes


class ChangeFeed:
    def __init__(self, database: Database) -> None:
        self.database = database
        self.cache = RecordCache()
        self.queue = GroupQueue(self.read_pages)

    async def read_page(self, pull: PullRequest) -> PullResult:
        if pull.cursor and pull.cursor.is_caught_up:
            return await self.queue.submit_request(pull)
        # A page of a full sync takes long, and would hold up the live pulls in the queue.
        return (await self.read_pages([pull]))[0]

    async def read_pages(self, pulls: Sequence[PullRequest]) -> list[PullResult]:
        """Return pages whose rights, rows and cursor are as of one snapshot.

        A transaction would triple the round trips of a live pull, so one is used only in the rare
        case that a row changes between reading its key and loading its content.
        """
        async with self.database.feed_engine.connect() as connection:
            with suppress(RowChangedError):
                return await build_pages(connection, self.cache, pulls)
            await connection.rollback()
            await connection.execution_options(isolation_level="REPEATABLE READ")
            return await build_pages(connection, self.cache, pulls)


async def build_pages(
    connection: AsyncConnection, cache: RecordCache, pulls: Sequence[PullRequest]
) -> list[PullResult]:
    rows = await read_page_keys(connection, pulls)
    return [
        await build_page(connection, cache, pull, columns)
        for pull, columns in zip(pulls, rows, strict=True)
    ]


async def build_page(
    connection: AsyncConnection, cache: RecordCache, pull: PullRequest, columns: RowMapping
) -> PullResult:
    cursor, epoch, access_version = pull.cursor, columns["epoch"], columns["access_version"]
    if cursor and (cursor.epoch, cursor.access_version) != (epoch, access_version):
        return (await build_pages(connection, cache, [replace(pull, cursor=None)]))[0]
    slices = {source.name: source.parse_slice(columns, pull.limit) for source in FEED_SOURCES}
    records_json = await cache.load_records_json(
        connection, epoch, slices["records"].sequences_by_id
    )
    record_count = await count_records(connection, cursor, user_id=columns["user_id"])
    next_cursor = FeedCursor(
        epoch=epoch,
        access_version=access_version,
        positions={name: feed_slice.position for name, feed_slice in slices.items()},
        is_count_deferred=cursor is None and record_count is None,
    )
    page = ChangePage(
        records=[],
        removed_record_ids=slices["records"].removed_ids,
        folders=await load_slice(connection, slices["folders"], FolderRow, Folder),
        removed_folder_ids=slices["folders"].removed_ids,
        documents=await load_slice(connection, slices["documents"], DocumentRow, Document),
        removed_document_ids=slices["documents"].removed_ids,
        rejections=await load_slice(connection, slices["rejections"], RejectionRow, Rejection),
        cursor=next_cursor.encode(),
        has_more=any(feed_slice.has_more for feed_slice in slices.values()),
        is_full_resync=cursor is None,
        total_record_count=record_count,
        metadata_version=f"{epoch}:{columns['metadata_version']}",
    )
    return PullResult(columns["user_id"], serialize_page(page, records_json))


def serialize_page(page: ChangePage, records_json: list[bytes]) -> bytes:
    """Serialize `page` with `records_json` as its records. Pydantic cannot embed finished JSON."""
    other_members = to_json(page, by_alias=True, exclude={"records"}).removeprefix(b"{")
    return b'{"records":[%b],%b' % (b",".join(records_json), other_members)


async def load_slice(
    connection: AsyncConnection,
    feed_slice: FeedSlice,
    model: type[FolderRow | DocumentRow | RejectionRow],
    schema: type[SchemaT],
) -> Sequence[SchemaT]:
    if not feed_slice.sequences_by_id:
        return []
    # The join reads a document and its versions with one statement, and so in one snapshot.
    statement = (
        select(model.id, model.change_sequence, model)
        .where(is_any_of(model.id, feed_slice.sequences_by_id))
        .options(joinedload("*"))
    )
    async with AsyncSession(connection) as session:
        rows = (await session.execute(statement)).unique().all()
    require_unchanged(
        feed_slice.sequences_by_id, {row_id: sequence for row_id, sequence, _ in rows}
    )
    items = {row_id: schema.model_validate(row) for row_id, _, row in rows}
    return [items[row_id] for row_id in feed_slice.sequences_by_id]


async def count_records(
    connection: AsyncConnection, cursor: FeedCursor | None, *, user_id: str
) -> int | None:
    """Count once in a full sync. A large count is deferred, as it would delay the first list."""
    if cursor and not cursor.is_count_deferred:
        return None
    max_count = None if cursor else MAX_FIRST_PAGE_COUNT
    visible_records = (
        select(RecordRow.id)
        .join_from(UserRow, RecordRow, is_record_visible(UserRow))
        .where(UserRow.id == user_id)
        .limit(max_count)
    )
    record_count = await connection.scalar(
        select(func.count()).select_from(visible_records.subquery())
    )
    return None if record_count == max_count else record_count
