"""What users do with documents. The change counter's lock serializes simultaneous requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.callers import Caller
from tereno.core.change_counter import lock_change_counter
from tereno.core.errors import ConflictError
from tereno.core.events import Event, log_event
from tereno.core.idempotency import AppliedChange, find_applied_change, store_applied_change
from tereno.core.rights import DOCUMENTS_READ, require_right
from tereno.core.schemas import JsonObject
from tereno.documents.access import require_no_other_holder, require_write_rights
from tereno.documents.changes import (
    add_version,
    build_empty_document,
    require_base_version,
    save_document,
    set_holder,
)
from tereno.documents.queries import get_document, get_folder, get_last_upload_id
from tereno.documents.schemas import CheckInRequest, DocumentCreateRequest
from tereno.models.documents import DocumentRow


async def apply_document_create(
    session: AsyncSession, user: Caller, request: DocumentCreateRequest
) -> DocumentRow:
    require_right(user, DOCUMENTS_READ)
    await lock_change_counter(session)
    if await find_applied_change(session, user, change_id=request.id, entity_id=request.id):
        return await get_document(session, document_id=request.id)
    require_write_rights(user)
    if await session.get(DocumentRow, request.id):
        raise ConflictError("already_exists", f"Document {request.id!r} already exists.")
    folder = await get_folder(session, folder_id=request.folder_id)

    document = build_empty_document(document_id=request.id)
    async with edit_document(session, user, document, event_type="document.created"):
        document.folder_id = folder.id
        document.name = request.name
        await add_version(
            session,
            document,
            attachment_id=request.attachment_id,
            author_id=user.id,
            comment=request.comment,
        )
    await store_applied_version(session, user, document, change_id=request.id)
    return document


async def apply_check_out(session: AsyncSession, user: Caller, *, document_id: str) -> DocumentRow:
    require_write_rights(user)
    await lock_change_counter(session)
    document = await get_document(session, document_id=document_id)
    require_no_other_holder(document, user_id=user.id)
    if document.checked_out_by is None:
        async with edit_document(session, user, document, event_type="document.checked_out"):
            set_holder(document, user_id=user.id)
    return document


async def apply_check_out_cancellation(
    session: AsyncSession, user: Caller, *, document_id: str
) -> DocumentRow:
    require_write_rights(user)
    await lock_change_counter(session)
    document = await get_document(session, document_id=document_id)
    require_no_other_holder(document, user_id=user.id)
    if document.checked_out_by is not None:
        async with edit_document(session, user, document, event_type="document.released"):
            set_holder(document, user_id=None)
    return document


async def apply_check_in(
    session: AsyncSession, user: Caller, request: CheckInRequest, *, document_id: str
) -> DocumentRow:
    require_right(user, DOCUMENTS_READ)
    await lock_change_counter(session)
    document = await get_document(session, document_id=document_id)
    if await find_applied_change(session, user, change_id=request.id, entity_id=document_id):
        return document
    require_write_rights(user)
    require_no_other_holder(document, user_id=user.id)
    if document.checked_out_by is None:
        raise ConflictError("not_checked_out", f"Document {document_id!r} is not checked out.")
    require_base_version(document, request.base_version)
    attachment_id = request.attachment_id or await get_last_upload_id(session, document)

    async with edit_document(session, user, document, event_type="document.checked_in"):
        await add_version(
            session,
            document,
            attachment_id=attachment_id,
            author_id=user.id,
            comment=request.comment,
        )
        set_holder(document, user_id=None)
    await store_applied_version(session, user, document, change_id=request.id)
    return document


@asynccontextmanager
async def edit_document(
    session: AsyncSession, user: Caller, document: DocumentRow, *, event_type: str
) -> AsyncIterator[None]:
    """Save the block's changes to `document`, and log them as an event of `user`."""
    old_values = get_event_values(document) if document.versions else {}
    yield
    await save_document(session, document)
    event = Event(
        type=event_type,
        user_id=user.id,
        entity_id=document.id,
        old_values=old_values,
        new_values=get_event_values(document),
    )
    await log_event(session, event)


def get_event_values(document: DocumentRow) -> JsonObject:
    return {
        "folderId": document.folder_id,
        "name": document.name,
        "currentVersion": document.current_version,
        "attachmentId": document.attachment_id,
        "comment": document.versions[-1].comment,
        "checkedOutBy": document.checked_out_by,
    }


async def store_applied_version(
    session: AsyncSession, user: Caller, document: DocumentRow, *, change_id: str
) -> None:
    version = document.current_version
    change = AppliedChange(change_id, document.id, previous_version=version - 1, version=version)
    await store_applied_change(session, user, change)
