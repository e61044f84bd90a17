from typing import Annotated

from fastapi import APIRouter, Query

from tereno.core.dependencies import CurrentUser, DatabaseSession, PathId
from tereno.core.rights import DOCUMENTS_READ, require_right
from tereno.documents.queries import load_document_page, load_folders
from tereno.documents.schemas import (
    CheckInRequest,
    Document,
    DocumentCreateRequest,
    DocumentPage,
    DocumentQuery,
    Folder,
)
from tereno.documents.service import (
    apply_check_in,
    apply_check_out,
    apply_check_out_cancellation,
    apply_document_create,
)

router = APIRouter(tags=["documents"])


@router.get("/folders")
async def fetch_folders(session: DatabaseSession, user: CurrentUser) -> list[Folder]:
    """List the whole folder tree."""
    require_right(user, DOCUMENTS_READ)
    return await load_folders(session)


@router.get("/documents")
async def fetch_documents(
    query: Annotated[DocumentQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> DocumentPage:
    """List documents, optionally of one folder or by words of their name, ordered by id."""
    require_right(user, DOCUMENTS_READ)
    return await load_document_page(session, query)


@router.post("/documents")
async def create_document(
    request: DocumentCreateRequest, session: DatabaseSession, user: CurrentUser
) -> Document:
    """Create a document from a file that was uploaded with the document's id as `parentId`."""
    return Document.model_validate(await apply_document_create(session, user, request))


@router.post("/documents/{id}/checkout")
async def check_out_document(
    document_id: PathId, session: DatabaseSession, user: CurrentUser
) -> Document:
    """Make the document read-only for everyone else. Its holder may repeat the request."""
    return Document.model_validate(await apply_check_out(session, user, document_id=document_id))


@router.delete("/documents/{id}/checkout")
async def cancel_check_out(
    document_id: PathId, session: DatabaseSession, user: CurrentUser
) -> Document:
    """End the caller's check-out without a new version."""
    document = await apply_check_out_cancellation(session, user, document_id=document_id)
    return Document.model_validate(document)


@router.post("/documents/{id}/checkin")
async def check_in_document(
    document_id: PathId, request: CheckInRequest, session: DatabaseSession, user: CurrentUser
) -> Document:
    """Add an uploaded file as the next version, and end the caller's check-out."""
    document = await apply_check_in(session, user, request, document_id=document_id)
    return Document.model_validate(document)
