from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.cursors import Cursor
from tereno.core.errors import NotFoundError
from tereno.core.schemas import Id
from tereno.core.search import contains_all_words
from tereno.documents.schemas import Document, DocumentPage, DocumentQuery, Folder
from tereno.models.documents import DocumentRow, FolderRow


class DocumentCursor(Cursor):
    last_id: Id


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


async def load_folders(session: AsyncSession) -> list[Folder]:
    rows = await session.scalars(select(FolderRow).where(~FolderRow.deleted).order_by(FolderRow.id))
    return [Folder.model_validate(row) for row in rows]


async def load_document_page(session: AsyncSession, query: DocumentQuery) -> DocumentPage:
    statement = select(DocumentRow).where(
        ~DocumentRow.deleted, contains_all_words(DocumentRow.search_text, query.q)
    )
    if query.folder_id:
        statement = statement.where(DocumentRow.folder_id == query.folder_id)
    if query.cursor:
        statement = statement.where(DocumentRow.id > DocumentCursor.decode(query.cursor).last_id)
    rows = (await session.scalars(statement.order_by(DocumentRow.id).limit(query.limit + 1))).all()
    documents = [Document.model_validate(row) for row in rows[: query.limit]]
    has_more = len(rows) > query.limit
    cursor = DocumentCursor(last_id=documents[-1].id).encode() if has_more else None
    return DocumentPage(documents=documents, cursor=cursor, has_more=has_more)
