"""Reads an upload. FastAPI's form parameters would read the whole body before any check."""

from collections.abc import AsyncGenerator, AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from typing import TypeVar

from fastapi import Request
from pydantic import ValidationError
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from tereno.attachments.schemas import UploadForm, UploadTarget
from tereno.core.errors import InvalidInputError, convert_validation_errors

MAX_FIELD_COUNT = 20
MAX_FIELD_BYTES = 16 * 1024
TARGET_FIELD_NAMES = {field.alias for field in UploadTarget.model_fields.values()}
UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UploadForm.model_json_schema()}},
    }
}

Authorizer = Callable[[UploadTarget], Awaitable[None]]
FormT = TypeVar("FormT", bound=UploadTarget)


def validate_parts(model: type[FormT], parts: Mapping[str, object]) -> FormT:
    try:
        return model.model_validate(dict(parts))
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error


@asynccontextmanager
async def read_upload_form(
    request: Request, authorize: Authorizer | None = None
) -> AsyncIterator[UploadForm]:
    """Parse the body, and call `authorize` as soon as the parts that name the target arrive."""
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        raise InvalidInputError("Content-Type must be multipart/form-data.")

    async def stream_authorized_body() -> AsyncGenerator[bytes]:
        pending_check = authorize
        async for chunk in request.stream():
            yield chunk
            parsed_parts = dict(parser.items)
            if pending_check and parsed_parts.keys() >= TARGET_FIELD_NAMES:
                await pending_check(validate_parts(UploadTarget, parsed_parts))
                pending_check = None

    parser: MultiPartParser = MultiPartParser(
        request.headers,
        stream_authorized_body(),
        max_files=1,
        max_fields=MAX_FIELD_COUNT,
        max_part_size=MAX_FIELD_BYTES,
    )
    try:
        parts = await parser.parse()
    except MultiPartException as error:
        raise InvalidInputError(error.message) from error
    except ClientDisconnect as error:
        raise InvalidInputError("The connection closed before the end of the body.") from error
    try:
        yield validate_parts(UploadForm, parts)
    finally:
        await parts.close()
