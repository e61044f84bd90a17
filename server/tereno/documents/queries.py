from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.errors import InvalidInputError, NotFoundError
from tereno.core.paging import load_page_by_id
from tereno.core.search import list_word_patterns
from tereno.documents.schemas import Document, DocumentPage, DocumentQuery, Folder
from tereno.models.attachments import AttachmentRow
from tereno.models.documents import DocumentRow, FolderRow


async def get_folder(session: AsyncSession, *, folder_id: str) -> FolderRow:
    folder = await session.get(FolderRow, folder_id)
    if folder is None or folder.deleted:
        raise NotFoundError(f"Folder {folder_id!r} does not exist.")
    return folder


async def get_document(session: AsyncSession, *, document_id: str) -> DocumentRow:
    document = await session.get(DocumentRow, document_id)
    if document is None or document.deleted:
        raise NotFoundError(f"Document {document_id!r} does not exist.")
    return document


async def get_last_upload_id(session: AsyncSession, document: DocumentRow) -> str:
    """Return the newest file that the holder of `document` uploaded for it since the check-out."""
    attachment_id = await session.scalar(
        select(AttachmentRow.id)
        .where(
            AttachmentRow.record_id.is_(None),
            AttachmentRow.parent_id == document.id,
            AttachmentRow.created_by == document.checked_out_by,
            AttachmentRow.created_at >= document.checked_out_at,
        )
        .order_by(AttachmentRow.created_at.desc())
        .limit(1)
    )
    if attachment_id is None:
        raise InvalidInputError(
            f"No file was uploaded for document {document.id!r} since its check-out.",
            {"attachmentId": "required"},
        )
    return attachment_id


async def load_folders(session: AsyncSession) -> list[Folder]:
    rows = await session.scalars(select(FolderRow).where(~FolderRow.deleted).order_by(FolderRow.id))
    return [Folder.model_validate(row) for row in rows]


async def load_document_page(session: AsyncSession, query: DocumentQuery) -> DocumentPage:
    statement = select(DocumentRow).where(
        ~DocumentRow.deleted, *map(DocumentRow.search_text.like, list_word_patterns(query.q))
    )
    if query.folder_id:
        statement = statement.where(DocumentRow.folder_id == query.folder_id)
    rows, cursor = await load_page_by_id(session, statement, cursor=query.cursor, limit=query.limit)
    documents = [Document.model_validate(row) for row in rows]
    return DocumentPage(documents=documents, cursor=cursor, has_more=cursor is not None)
