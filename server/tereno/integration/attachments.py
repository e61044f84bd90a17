from http import HTTPStatus

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.attachments.downloads import DOWNLOAD_OPENAPI, build_download_response
from tereno.attachments.multipart import UPLOAD_OPENAPI, read_upload_form
from tereno.attachments.schemas import Attachment
from tereno.attachments.service import get_attachment, insert_attachment, prepare_attachment
from tereno.core.change_counter import lock_change_counter
from tereno.core.dependencies import AppSettings, DatabaseSession, PathId
from tereno.core.errors import ConflictError
from tereno.core.visibility import RecordNotFoundError
from tereno.models.attachments import AttachmentRow
from tereno.models.records import RecordRow
from tereno.records.changes import touch_records

router = APIRouter()


@router.post("/attachments", openapi_extra=UPLOAD_OPENAPI)
async def import_attachment(
    request: Request, session: DatabaseSession, settings: AppSettings
) -> Attachment:
    """Upload a file of a record or a document. Repeating an upload changes nothing."""
    async with (
        read_upload_form(request) as form,
        prepare_attachment(session, settings.storage_directory, form, author_id=None) as row,
    ):
        return Attachment.model_validate(await insert_unless_repeated(session, row))


@router.get("/attachments/{id}/file", response_class=FileResponse, openapi_extra=DOWNLOAD_OPENAPI)
async def fetch_stored_file(
    attachment_id: PathId, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    """Download any file."""
    attachment = await get_attachment(session, attachment_id=attachment_id)
    return await build_download_response(settings.storage_directory, attachment)


@router.delete("/attachments/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_attachment(attachment_id: PathId, session: DatabaseSession) -> None:
    """Remove a file from its record. The nightly job deletes it from the disk."""
    await lock_change_counter(session)
    attachment = await get_attachment(session, attachment_id=attachment_id)
    if attachment.record_id is None:
        raise ConflictError("document_file", f"Attachment {attachment_id!r} belongs to a document.")
    await session.delete(attachment)
    await touch_records(session, [attachment.record_id])


async def insert_unless_repeated(session: AsyncSession, attachment: AttachmentRow) -> AttachmentRow:
    await lock_change_counter(session)
    stored = await session.get(AttachmentRow, attachment.id)
    if stored and (stored.parent_id, stored.sha256) == (attachment.parent_id, attachment.sha256):
        return stored
    if attachment.parent_type == "record":
        if await session.get(RecordRow, attachment.parent_id) is None:
            raise RecordNotFoundError(attachment.parent_id)
        await touch_records(session, [attachment.parent_id])
    await insert_attachment(session, attachment)
    return attachment
