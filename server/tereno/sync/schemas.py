from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from tereno.agendas.access import Operation
from tereno.core.batches import BatchItem, BatchItems
from tereno.core.events import Rejection
from tereno.core.schemas import ApiModel, Id, JsonObject, RequestModel, Version
from tereno.documents.schemas import Document, Folder
from tereno.records.schemas import BusinessRecord, ChangeResult


class RecordPayload(RequestModel):
    """An update sends only what changed. Null in `values` clears a field."""

    agenda_id: Id | None = None
    title: Annotated[str, StringConstraints(strip_whitespace=True)] | None = None
    status: str | None = None
    values: JsonObject = Field(default_factory=dict)


class RecordChange(BatchItem):
    """`id` is the idempotency key. `baseVersion` is 0 for a create."""

    entity: Literal["record"]
    entity_id: Id
    op: Operation
    base_version: Version
    payload: RecordPayload | None = None


class SyncRequest(RequestModel):
    changes: BatchItems[RecordChange]


class SyncResponse(ApiModel):
    results: list[ChangeResult]


class ChangePage(ApiModel):
    records: list[BusinessRecord]
    removed_record_ids: list[str]
    folders: list[Folder]
    removed_folder_ids: list[str]
    documents: list[Document]
    removed_document_ids: list[str]
    rejections: list[Rejection]
    cursor: str
    has_more: bool
    is_full_resync: bool = Field(description="True on the page that starts from the beginning.")
    total_record_count: int | None = Field(
        description="Set on the first page of a full sync, or if large on the second."
    )
    metadata_version: str = Field(description="Changes with any user or agenda.")
