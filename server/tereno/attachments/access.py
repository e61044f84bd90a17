"""Who may upload and download a file. Both follow from the rights to its parent."""

from sqlalchemy.ext.asyncio import AsyncSession

from tereno.agendas.access import is_operation_allowed, require_operation
from tereno.agendas.schemas import Agenda
from tereno.attachments.schemas import UploadTarget
from tereno.core.callers import Caller
from tereno.core.errors import NotFoundError
from tereno.core.rights import DOCUMENTS_READ, require_right
from tereno.core.visibility import get_visible_record
from tereno.documents.access import require_no_other_holder, require_write_rights
from tereno.documents.queries import get_document
from tereno.models.agendas import AgendaRow
from tereno.models.attachments import AttachmentRow
from tereno.models.documents import DocumentRow


async def require_upload_access(session: AsyncSession, user: Caller, target: UploadTarget) -> None:
    if target.parent_type == "record":
        record = await get_visible_record(session, user, record_id=target.parent_id)
        agenda = Agenda.model_validate(await session.get_one(AgendaRow, record.agenda_id))
        # The photos of a new record arrive after it, also from a user who may only create.
        if not (record.owner_id == user.id and is_operation_allowed(user, agenda, "create")):
            require_operation(user, agenda, "update")
        return
    require_write_rights(user)
    # The first file of a new document precedes the document.
    if document := await session.get(DocumentRow, target.parent_id, populate_existing=True):
        require_no_other_holder(document, user_id=user.id)


async def require_download_access(
    session: AsyncSession, user: Caller, attachment: AttachmentRow
) -> None:
    if attachment.parent_type == "record":
        await get_visible_record(session, user, record_id=attachment.parent_id)
        return
    require_right(user, DOCUMENTS_READ)
    document = await get_document(session, document_id=attachment.parent_id)
    if all(version.attachment_id != attachment.id for version in document.versions):
        raise NotFoundError(f"Attachment {attachment.id!r} has not been checked in.")
