import shutil
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from itertools import islice
from pathlib import Path

from celery.schedules import crontab
from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tereno.attachments.storage import DIRECTORY_NAME_PATTERN
from tereno.core.bulk import is_any_of
from tereno.core.change_counter import lock_change_counter
from tereno.core.jobs import PeriodicJob
from tereno.core.settings import Settings
from tereno.models.attachments import AttachmentRow
from tereno.models.documents import DocumentVersionRow

# A file is on disk before its row commits.
ORPHAN_GRACE_PERIOD = timedelta(days=1)
# A phone may go offline between an upload and the check-in that uses it.
UNUSED_UPLOAD_RETENTION = timedelta(days=90)
SCAN_BATCH_SIZE = 1000


async def remove_orphaned_files(session: AsyncSession, settings: Settings) -> None:
    """Delete the files that no record and no document version refers to."""
    await delete_unused_document_uploads(session)
    directories = iterate_old_directories(settings.storage_directory)
    while batch := list(islice(directories, SCAN_BATCH_SIZE)):
        for directory in await find_unreferenced_directories(session, batch):
            shutil.rmtree(directory)


async def delete_unused_document_uploads(session: AsyncSession) -> None:
    await lock_change_counter(session)
    await session.execute(
        delete(AttachmentRow).where(
            AttachmentRow.record_id.is_(None),
            AttachmentRow.created_at < func.now() - UNUSED_UPLOAD_RETENTION,
            ~exists().where(DocumentVersionRow.attachment_id == AttachmentRow.id),
        )
    )
    await session.commit()


def iterate_old_directories(storage_directory: Path) -> Iterator[Path]:
    cutoff = (datetime.now(UTC) - ORPHAN_GRACE_PERIOD).timestamp()
    for directory in storage_directory.glob("*/"):
        if DIRECTORY_NAME_PATTERN.fullmatch(directory.name) and directory.stat().st_mtime < cutoff:
            yield directory


async def find_unreferenced_directories(
    session: AsyncSession, directories: list[Path]
) -> list[Path]:
    storage_paths = [
        f"{directory.name}/{file.name}" for directory in directories for file in directory.iterdir()
    ]
    referenced_paths = await session.scalars(
        select(AttachmentRow.storage_path).where(
            is_any_of(AttachmentRow.storage_path, storage_paths)
        )
    )
    referenced_names = {path.partition("/")[0] for path in referenced_paths}
    return [directory for directory in directories if directory.name not in referenced_names]


JOBS = [PeriodicJob(remove_orphaned_files, crontab(hour=2, minute=30))]
