from fastapi import APIRouter
from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.batches import Batch, BatchItem, BatchResults, apply_items
from tereno.core.change_counter import take_change_sequence
from tereno.core.dependencies import DatabaseSession
from tereno.core.errors import ConflictError, InvalidInputError
from tereno.core.schemas import EmptyAsNone, Id, Name
from tereno.documents.queries import get_folder
from tereno.models.documents import DocumentRow, FolderRow

router = APIRouter()


class FolderItem(BatchItem):
    parent_id: EmptyAsNone[Id] = None
    name: Name | None = None
    deleted: bool | None = None


@router.put("/folders")
async def upsert_folders(batch: Batch[FolderItem], session: DatabaseSession) -> BatchResults:
    """Create, rename, move or delete folders. A parent must precede its children."""
    return await apply_items(session, batch, upsert_folder)


async def upsert_folder(session: AsyncSession, item: FolderItem) -> None:
    folder = await session.get(FolderRow, item.id)
    if folder is None:
        item.require_fields("name")
        folder = FolderRow(id=item.id, deleted=False)
    name = item.name or folder.name
    parent_id = item.parent_id if "parent_id" in item.model_fields_set else folder.parent_id
    deleted = folder.deleted if item.deleted is None else item.deleted
    if (name, parent_id, deleted) == (folder.name, folder.parent_id, folder.deleted):
        return

    if deleted:
        await require_empty_folder(session, folder_id=item.id)
    if parent_id != folder.parent_id or not deleted:
        await require_valid_parent(session, folder_id=item.id, parent_id=parent_id)
    folder.change_sequence = await take_change_sequence(session)
    folder.name, folder.parent_id, folder.deleted = name, parent_id, deleted
    session.add(folder)


async def require_valid_parent(
    session: AsyncSession, *, folder_id: str, parent_id: str | None
) -> None:
    ancestor_id = parent_id
    while ancestor_id is not None:
        if ancestor_id == folder_id:
            raise InvalidInputError(
                f"parentId {parent_id!r} would put folder {folder_id!r} inside itself.",
                {"parentId": "cycle"},
            )
        ancestor_id = (await get_folder(session, folder_id=ancestor_id)).parent_id


async def require_empty_folder(session: AsyncSession, *, folder_id: str) -> None:
    has_content = or_(
        exists().where(FolderRow.parent_id == folder_id, ~FolderRow.deleted),
        exists().where(DocumentRow.folder_id == folder_id, ~DocumentRow.deleted),
    )
    if await session.scalar(select(has_content)):
        raise ConflictError("folder_not_empty", f"Folder {folder_id!r} is not empty.")
