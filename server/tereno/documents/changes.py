"""Writes that users and the main system share. The caller holds the change counter's lock."""

from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tereno.core.change_counter import take_change_sequence
from tereno.core.errors import ConflictError, InvalidInputError
from tereno.core.search import fold_accents
from tereno.models.attachments import AttachmentRow
from tereno.models.documents import DocumentRow, DocumentVersionRow


def build_empty_document(*, document_id: str) -> DocumentRow:
    return DocumentRow(id=document_id, current_version=0, versions=[], deleted=False)


def set_holder(document: DocumentRow, *, user_id: str | None) -> None:
    document.checked_out_by = user_id
    document.checked_out_at = datetime.now(UTC) if user_id else None


def require_base_version(document: DocumentRow, base_version: int) -> None:
    if base_version != document.current_version:
        raise ConflictError(
            "version_conflict",
            f"baseVersion is {base_version}, but document {document.id!r} "
            f"is at version {document.current_version}.",
        )


async def add_version(
    session: AsyncSession,
    document: DocumentRow,
    *,
    attachment_id: str,
    author_id: str | None,
    comment: str | None = None,
) -> None:
    attachment = await session.get(AttachmentRow, attachment_id)
    if (
        attachment is None
        or (attachment.parent_type, attachment.parent_id) != ("document", document.id)
        or any(version.attachment_id == attachment_id for version in document.versions)
    ):
        raise InvalidInputError(
            f"attachmentId {attachment_id!r} is not an unused upload for document {document.id!r}.",
            {"attachmentId": "not_found"},
        )
    document.current_version += 1
    document.attachment_id = attachment_id
    document.versions.append(
        DocumentVersionRow(
            version=document.current_version,
            attachment=attachment,
            comment=comment or None,
            created_by=author_id,
        )
    )


def stage_document(session: AsyncSession, document: DocumentRow, change_sequence: int) -> None:
    """Have the next flush write `document`, at `change_sequence` of the feed."""
    document.search_text = fold_accents(document.name)
    document.change_sequence = change_sequence
    session.add(document)


async def save_document(session: AsyncSession, document: DocumentRow) -> None:
    """Write `document` and move it up the feed."""
    stage_document(session, document, await take_change_sequence(session))
    await session.flush()
