from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.attachments.schemas import Caption, FileName
from tereno.core.batches import Batch, BatchItem, BatchResults, apply_each
from tereno.core.change_counter import lock_change_counter
from tereno.core.dependencies import DatabaseSession, PathId
from tereno.core.schemas import EmptyAsNone, Id, Timestamp, Version
from tereno.documents.access import require_no_other_holder
from tereno.documents.changes import (
    add_version,
    build_empty_document,
    require_base_version,
    save_document,
    set_holder,
)
from tereno.documents.queries import get_document, get_folder
from tereno.documents.schemas import Document
from tereno.models.documents import DocumentRow
from tereno.users.service import require_user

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


@router.put("/documents")
async def upsert_documents(batch: Batch[DocumentItem], session: DatabaseSession) -> BatchResults:
    """Create, rename, move, check out or delete documents, or add an uploaded version."""
    return await apply_each(session, batch, upsert_document)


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


async def upsert_document(session: AsyncSession, item: DocumentItem) -> None:
    document = await session.get(DocumentRow, item.id, populate_existing=True)
    if document is None:
        item.require_fields("folder_id", "name", "attachment_id")
        document = build_empty_document(document_id=item.id)
    previous_content = get_content(document)

    folder_id = item.folder_id or document.folder_id
    deleted = document.deleted if item.deleted is None else item.deleted
    if folder_id != document.folder_id or not deleted:
        await get_folder(session, folder_id=folder_id)
    if item.attachment_id and item.attachment_id != document.attachment_id:
        await import_version(session, document, item, attachment_id=item.attachment_id)
    if item.checked_out_by and item.checked_out_by != document.checked_out_by:
        require_no_other_holder(document, user_id=item.checked_out_by)
        await require_user(session, user_id=item.checked_out_by)
        set_holder(document, user_id=item.checked_out_by)
    document.folder_id = folder_id
    document.name = item.name or document.name
    document.deleted = deleted

    if get_content(document) != previous_content:
        await save_document(session, document)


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
