from pathlib import Path

import aiofiles.os
from fastapi.responses import FileResponse

from tereno.core.errors import NotFoundError
from tereno.models.attachments import AttachmentRow

DOWNLOAD_OPENAPI = {
    "responses": {"200": {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}}
}
# With the "attachment" disposition, these keep a browser from running an uploaded HTML or SVG file.
DOWNLOAD_HEADERS = {
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}


async def build_download_response(
    storage_directory: Path, attachment: AttachmentRow
) -> FileResponse:
    path = storage_directory / attachment.storage_path
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError(f"The file of attachment {attachment.id!r} is missing from storage.")
    return FileResponse(
        path, headers=DOWNLOAD_HEADERS, media_type=attachment.mime, filename=attachment.file_name
    )
