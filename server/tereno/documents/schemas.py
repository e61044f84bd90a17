from datetime import datetime

from pydantic import Field

from tereno.attachments.schemas import Attachment, Caption, FileName
from tereno.core.schemas import ApiModel, EmptyAsNone, Id, RequestModel, SearchText, Version


class Folder(ApiModel):
    id: str
    parent_id: str | None
    name: str


class DocumentVersion(ApiModel):
    version: int
    attachment: Attachment
    comment: str | None
    created_by: str | None
    created_at: datetime


class Document(ApiModel):
    id: str
    folder_id: str
    name: str
    current_version: int
    attachment_id: str
    checked_out_by: str | None
    checked_out_at: datetime | None
    change_sequence: int
    versions: list[DocumentVersion]


class DocumentPage(ApiModel):
    documents: list[Document]
    cursor: str | None
    has_more: bool


class DocumentQuery(RequestModel):
    folder_id: EmptyAsNone[Id] = None
    q: SearchText = ""
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=500)


class DocumentCreateRequest(RequestModel):
    id: Id
    folder_id: Id
    name: FileName
    attachment_id: Id
    comment: Caption | None = None


class CheckInRequest(RequestModel):
    id: Id
    base_version: Version
    attachment_id: Id | None = Field(
        default=None, description="Defaults to the last upload since the check-out."
    )
    comment: Caption | None = None
