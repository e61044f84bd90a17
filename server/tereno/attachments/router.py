from functools import partial

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from tereno.attachments.access import require_download_access
from tereno.attachments.downloads import DOWNLOAD_OPENAPI, build_download_response
from tereno.attachments.multipart import UPLOAD_OPENAPI, read_upload_form
from tereno.attachments.service import (
    apply_upload,
    authorize_upload,
    get_attachment,
    prepare_attachment,
)
from tereno.core.dependencies import AppSettings, CurrentUser, DatabaseSession, PathId
from tereno.records.schemas import ChangeResult

router = APIRouter(tags=["attachments"])


@router.post("/attachments", openapi_extra=UPLOAD_OPENAPI)
async def upload_attachment(
    request: Request, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> ChangeResult:
    """Attach a file to a record, or upload the file for a new document or a check-in."""
    async with (
        read_upload_form(request, partial(authorize_upload, session, user)) as form,
        prepare_attachment(session, settings.storage_directory, form, author_id=user.id) as row,
    ):
        return await apply_upload(session, user, form, row)


@router.get("/attachments/{id}/file", response_class=FileResponse, openapi_extra=DOWNLOAD_OPENAPI)
async def fetch_attachment_file(
    attachment_id: PathId, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> FileResponse:
    """Download a file under its full name."""
    attachment = await get_attachment(session, attachment_id=attachment_id)
    await require_download_access(session, user, attachment)
    return await build_download_response(settings.storage_directory, attachment)
