import unicodedata
from datetime import datetime
from typing import Annotated, Literal

from fastapi import UploadFile
from pydantic import AfterValidator, StringConstraints

from tereno.core.schemas import ApiModel, Id, RequestModel


def normalize_to_nfc(text: str) -> str:
    return unicodedata.normalize("NFC", text)


ParentType = Literal["record", "document"]
FileName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=1000),
    AfterValidator(normalize_to_nfc),
]
Caption = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]
Sha256 = Annotated[str, StringConstraints(to_lower=True, pattern="^[0-9a-fA-F]{64}$")]


class Attachment(ApiModel):
    id: str
    parent_type: ParentType
    parent_id: str
    file_name: str
    caption: str | None
    mime: str
    size_bytes: int
    sha256: str
    storage_path: str
    # The other states exist only in the app, while the upload is queued.
    upload_state: Literal["pending", "uploading", "done", "failed"] = "done"
    created_by: str | None
    created_at: datetime


class UploadTarget(RequestModel):
    """The parts of a multipart upload that decide whether it is allowed."""

    id: Id
    parent_type: ParentType
    parent_id: Id


class UploadForm(UploadTarget):
    file_name: FileName
    caption: Caption | None = None
    sha256: Sha256
    file: UploadFile
