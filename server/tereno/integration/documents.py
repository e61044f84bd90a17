from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.attachments.schemas import Caption, FileName
from tereno.core.batches import Batch, BatchItem, BatchResults, collect_results, list_valid_items
from tereno.core.bulk import ANY_OF_IDS
from tereno.core.change_counter import lock_change_counter
from tereno.core.dependencies import DatabaseSession, PathId
from tereno.core.notifications import BROADCAST_TOPIC, notify_topics
from tereno.core.schemas import EmptyAsNone, Id, Timestamp, Version
from tereno.documents.access import require_no_other_holder
from tereno.documents.changes import (
    add_version,
    build_empty_document,
    require_base_version,
    save_document,
    set_holder,
    stage_document,
)
from tereno.documents.queries import get_document, get_folder
from tereno.documents.schemas import Document
from tereno.models.attachments import AttachmentRow
from tereno.models.base import Base
from tereno.models.documents import DocumentRow, FolderRow
from tereno.models.users import UserRow
from tereno.users.service import require_user

RowT = TypeVar("RowT", AttachmentRow, DocumentRow, FolderRow, UserRow)

router = APIRouter()


class DocumentItem(BatchItem):
    """A new `attachmentId` adds a version with the given `comment`, `createdBy`, `createdAt`."""

    folder_id: Id | None = None
    name: FileName | None = None
    deleted: bool | None = None
    # Null changes nothing, so that an outdated item cannot end a check-out made on a phone.
    checked_out_by: EmptyAsNone[Id] = None
    attachment_id: Id | None = None
    base_version: Version = 0
    comment: Caption | None = None
    created_by: Id | None = None
    created_at: Timestamp | None = None


@dataclass(frozen=True)
class StoredRows:
    documents: dict[str, DocumentRow]
    # While a row is referenced, `session.get` finds it without a query.
    related_rows: list[Base]


@router.put("/documents")
async def upsert_documents(batch: Batch[DocumentItem], session: DatabaseSession) -> BatchResults:
    """Create, rename, move, check out or delete documents, or add an uploaded version."""
    counter = await lock_change_counter(session)
    stored_rows = await load_stored_rows(session, list_valid_items(batch.items))

    async def stage_item(item: DocumentItem) -> None:
        document = stored_rows.documents.get(item.id) or build_new_document(item)
        previous_content = get_content(document)
        await apply_item(session, document, item)
        if get_content(document) != previous_content:
            stage_document(session, document, counter.change_sequence)
            stored_rows.documents[item.id] = document

    results = await collect_results(batch, stage_item)
    documents = stored_rows.documents.values()
    if any(document.change_sequence == counter.change_sequence for document in documents):
        await notify_topics(session, [BROADCAST_TOPIC])
    return results


@router.get("/documents/{id}")
async def fetch_stored_document(document_id: PathId, session: DatabaseSession) -> Document:
    """Return a document with all its versions."""
    return Document.model_validate(await get_document(session, document_id=document_id))


@router.delete("/documents/{id}/checkout")
async def release_check_out(document_id: PathId, session: DatabaseSession) -> Document:
    """End a check-out, whoever holds it."""
    await lock_change_counter(session)
    document = await get_document(session, document_id=document_id)
    if document.checked_out_by is not None:
        set_holder(document, user_id=None)
        await save_document(session, document)
    return Document.model_validate(document)


async def load_rows(
    session: AsyncSession, model: type[RowT], ids: Iterable[str | None]
) -> Sequence[RowT]:
    statement = select(model).where(model.id == ANY_OF_IDS)
    return (await session.scalars(statement, {"ids": set(filter(None, ids))})).all()


async def load_stored_rows(session: AsyncSession, items: Sequence[DocumentItem]) -> StoredRows:
    documents = await load_rows(session, DocumentRow, (item.id for item in items))
    folder_ids = [item.folder_id for item in items] + [row.folder_id for row in documents]
    user_ids = [user_id for item in items for user_id in (item.created_by, item.checked_out_by)]
    return StoredRows(
        {document.id: document for document in documents},
        [
            *await load_rows(session, FolderRow, folder_ids),
            *await load_rows(session, UserRow, user_ids),
            *await load_rows(session, AttachmentRow, (item.attachment_id for item in items)),
        ],
    )


def build_new_document(item: DocumentItem) -> DocumentRow:
    item.require_fields("folder_id", "name", "attachment_id")
    return build_empty_document(document_id=item.id)


async def apply_item(session: AsyncSession, document: DocumentRow, item: DocumentItem) -> None:
    """Change `document` in place, or raise before changing anything."""
    folder_id = item.folder_id or document.folder_id
    deleted = document.deleted if item.deleted is None else item.deleted
    if folder_id != document.folder_id or not deleted:
        await get_folder(session, folder_id=folder_id)
    if item.checked_out_by:
        await require_user(session, user_id=item.checked_out_by)
    if item.attachment_id and item.attachment_id != document.attachment_id:
        await import_version(session, document, item, attachment_id=item.attachment_id)
    if item.checked_out_by and item.checked_out_by != document.checked_out_by:
        require_no_other_holder(document, user_id=item.checked_out_by)
        set_holder(document, user_id=item.checked_out_by)
    document.folder_id = folder_id
    document.name = item.name or document.name
    document.deleted = deleted


def get_content(document: DocumentRow) -> tuple[object, ...]:
    return (
        document.folder_id,
        document.name,
        document.attachment_id,
        document.checked_out_by,
        document.deleted,
    )


async def import_version(
    session: AsyncSession, document: DocumentRow, item: DocumentItem, *, attachment_id: str
) -> None:
    """A version by the holder is their check-in from the main system."""
    require_no_other_holder(document, user_id=item.created_by)
    require_base_version(document, item.base_version)
    if item.created_by:
        await require_user(session, user_id=item.created_by)
    await add_version(
        session,
        document,
        attachment_id=attachment_id,
        author_id=item.created_by,
        comment=item.comment,
    )
    if item.created_at:
        document.versions[-1].created_at = item.created_at
    set_holder(document, user_id=None)
