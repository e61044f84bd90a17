import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from tereno.attachments.access import require_upload_access
from tereno.attachments.schemas import Attachment, UploadForm, UploadTarget
from tereno.attachments.storage import delete_stored_file, store_file
from tereno.core.callers import Caller, load_caller
from tereno.core.change_counter import lock_change_counter
from tereno.core.errors import ConflictError, NotFoundError
from tereno.core.events import Event, log_event
from tereno.core.idempotency import AppliedChange, find_applied_change, store_applied_change
from tereno.models.attachments import AttachmentRow
from tereno.records.changes import apply_record_change
from tereno.records.schemas import ChangeResult

MIME_PATTERN = re.compile(r"[a-z0-9.+-]{1,127}/[a-z0-9.+_-]{1,127}")


async def get_attachment(session: AsyncSession, *, attachment_id: str) -> AttachmentRow:
    attachment = await session.get(AttachmentRow, attachment_id)
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id!r} does not exist.")
    return attachment


def normalize_mime(content_type: str | None) -> str:
    match = MIME_PATTERN.match((content_type or "").lower())
    return match[0] if match else "application/octet-stream"


@asynccontextmanager
async def prepare_attachment(
    session: AsyncSession, storage_directory: Path, form: UploadForm, *, author_id: str | None
) -> AsyncIterator[AttachmentRow]:
    """Store the file and yield its row. The file is deleted unless the block inserts the row."""
    storage_path = await store_file(
        storage_directory, form.file, file_name=form.file_name, expected_sha256=form.sha256
    )
    attachment = AttachmentRow(
        id=form.id,
        parent_type=form.parent_type,
        parent_id=form.parent_id,
        file_name=form.file_name,
        caption=form.caption or None,
        mime=normalize_mime(form.file.content_type),
        size_bytes=form.file.size,
        sha256=form.sha256,
        storage_path=storage_path,
        created_by=author_id,
    )
    try:
        yield attachment
    finally:
        if attachment not in session:
            await delete_stored_file(storage_directory, storage_path)


async def insert_attachment(session: AsyncSession, attachment: AttachmentRow) -> None:
    if await session.get(AttachmentRow, attachment.id):
        raise ConflictError("already_exists", f"Attachment {attachment.id!r} already exists.")
    session.add(attachment)
    await session.flush()


async def authorize_upload(session: AsyncSession, user: Caller, target: UploadTarget) -> None:
    """Refuse an upload before its file is read. A replay needs no rights."""
    if not await find_applied_change(
        session, user, change_id=target.id, entity_id=target.parent_id
    ):
        await require_upload_access(session, user, target)
    # Returns the connection to the pool while the file arrives.
    await session.rollback()


async def apply_upload(
    session: AsyncSession, user: Caller, target: UploadTarget, attachment: AttachmentRow
) -> ChangeResult:
    # The session may have ended, or rights changed, while the file arrived.
    user = await load_caller(session, session_id=user.session_id)

    async def attach_file(*_: object) -> None:
        await require_upload_access(session, user, target)
        await insert_attachment(session, attachment)
        await log_event(session, build_upload_event(user, attachment))

    if target.parent_type == "record":
        return await apply_record_change(
            session, user, change_id=target.id, record_id=target.parent_id, apply_change=attach_file
        )
    await lock_change_counter(session)
    if not await find_applied_change(
        session, user, change_id=target.id, entity_id=target.parent_id
    ):
        await attach_file()
        change = AppliedChange(target.id, target.parent_id, previous_version=0, version=0)
        await store_applied_change(session, user, change)
    return ChangeResult(id=target.id, status=HTTPStatus.OK)


def build_upload_event(user: Caller, attachment: AttachmentRow) -> Event:
    return Event(
        type="attachment.uploaded",
        user_id=user.id,
        entity_id=attachment.id,
        record_id=attachment.record_id,
        new_values=Attachment.model_validate(attachment).model_dump(by_alias=True),
    )
