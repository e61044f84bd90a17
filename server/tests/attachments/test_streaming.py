"""Sends bodies chunk by chunk, which the test client cannot do."""

import asyncio
import tracemalloc
from io import BytesIO

import httpx

from tereno.attachments.storage import MAX_FILE_BYTES
from tests.support.files import CONTENT, build_upload_fields, get_error, list_stored_files

CONCURRENT_UPLOAD_COUNT = 20
LARGE_CONTENT = bytes(MAX_FILE_BYTES)


def stream_uploads(client, sources):
    fields = build_upload_fields(LARGE_CONTENT)

    async def post_all():
        transport = httpx.ASGITransport(client.app)
        headers = {"Authorization": client.headers["Authorization"]}
        async with httpx.AsyncClient(transport=transport, headers=headers) as async_client:
            requests = [
                async_client.post(
                    "https://testserver/attachments",
                    data=fields | {"id": f"a{index}"},
                    files={"file": source},
                )
                for index, source in enumerate(sources)
            ]
            return [response.status_code for response in await asyncio.gather(*requests)]

    return client.portal.call(post_all)


def test_missing_right_is_refused_before_the_file_is_read(main_system):
    petr = main_system.sign_in(id="petr", rights=[])
    source = BytesIO(LARGE_CONTENT)

    assert stream_uploads(petr, [source]) == [403]
    assert source.tell() == 0


def test_rights_are_checked_when_the_file_precedes_the_fields(main_system, settings):
    petr = main_system.sign_in(id="petr", rights=[])
    text_parts = {name: (None, value) for name, value in build_upload_fields().items()}

    response = petr.post("/attachments", files={"file": ("file", CONTENT)} | text_parts)

    assert get_error(response) == (403, "forbidden")
    assert list_stored_files(settings) == []


def test_concurrent_large_uploads_are_not_held_in_memory(jana):
    sources = [BytesIO(LARGE_CONTENT) for _ in range(CONCURRENT_UPLOAD_COUNT)]

    tracemalloc.start()
    try:
        statuses = stream_uploads(jana, sources)
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert statuses == [200] * CONCURRENT_UPLOAD_COUNT
    assert peak_bytes < 2 * MAX_FILE_BYTES
