from tereno.core.callers import Caller
from tereno.core.errors import ConflictError
from tereno.core.rights import DOCUMENTS_READ, DOCUMENTS_WRITE, require_right
from tereno.models.documents import DocumentRow


def require_write_rights(user: Caller) -> None:
    # Every write answers with the document, so writing without reading would disclose it.
    require_right(user, DOCUMENTS_READ)
    require_right(user, DOCUMENTS_WRITE)


def require_no_other_holder(document: DocumentRow, *, user_id: str | None) -> None:
    """`user_id` is None for the main system."""
    if document.checked_out_by not in {None, user_id}:
        raise ConflictError(
            "checked_out",
            f"Document {document.id!r} is checked out by user {document.checked_out_by!r}.",
        )
