"""Files on disk. A storage path is `<random directory>/<URL-encoded file name>`."""

import asyncio
import hashlib
import os
import re
import secrets
import shutil
from pathlib import Path
from urllib.parse import quote

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from tereno.core.errors import InvalidInputError, TooLargeError
from tereno.core.file_limit import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES

CHUNK_BYTES = 256 * 1024
MAX_SEGMENT_BYTES = 255
DIRECTORY_NAME_BYTES = 16
DIRECTORY_NAME_PATTERN = re.compile(f"[0-9a-f]{{{2 * DIRECTORY_NAME_BYTES}}}")
EXTENSION_PATTERN = re.compile(r"\.[A-Za-z0-9]{1,10}\Z")
# No URL-encoded name contains "%p".
PARTIAL_FILE_NAME = "%partial"


def encode_file_name(file_name: str) -> str:
    """URL-encode `file_name` as one path segment, cutting whole characters off its stem to fit."""
    if file_name in {".", ".."}:
        return file_name.replace(".", "%2E")
    stem = EXTENSION_PATTERN.sub("", file_name)
    extension = file_name.removeprefix(stem)
    encoded_stem = ""
    for character in stem:
        encoded_character = quote(character, safe="")
        if len(encoded_stem + encoded_character + extension) > MAX_SEGMENT_BYTES:
            break
        encoded_stem += encoded_character
    return encoded_stem + extension


async def store_file(
    storage_directory: Path, source: UploadFile, *, file_name: str, expected_sha256: str
) -> str:
    """Write `source` durably and return its storage path. A failure leaves nothing on disk."""
    if (source.size or 0) > MAX_FILE_BYTES:
        raise TooLargeError(FILE_TOO_LARGE_MESSAGE)
    storage_path = f"{secrets.token_hex(DIRECTORY_NAME_BYTES)}/{encode_file_name(file_name)}"
    final_path = storage_directory / storage_path
    partial_path = final_path.with_name(PARTIAL_FILE_NAME)
    await aiofiles.os.makedirs(final_path.parent)
    try:
        actual_sha256 = await copy_and_hash(source, partial_path)
        if actual_sha256 != expected_sha256:
            raise InvalidInputError(
                f"sha256 is {expected_sha256}, but the received file hashes to {actual_sha256}.",
                code="hash_mismatch",
            )
        await aiofiles.os.replace(partial_path, final_path)
        await asyncio.to_thread(flush_to_disk, final_path, final_path.parent, storage_directory)
    except BaseException:
        await delete_stored_file(storage_directory, storage_path)
        raise
    return storage_path


async def copy_and_hash(source: UploadFile, destination: Path) -> str:
    digest = hashlib.sha256()
    async with aiofiles.open(destination, "wb") as output:
        while chunk := await source.read(CHUNK_BYTES):
            digest.update(chunk)
            await output.write(chunk)
    return digest.hexdigest()


def flush_to_disk(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


async def delete_stored_file(storage_directory: Path, storage_path: str) -> None:
    await asyncio.to_thread(shutil.rmtree, (storage_directory / storage_path).parent)
