"""Sends bodies chunk by chunk, which the test client cannot do."""

import asyncio
import tracemalloc
from io import BytesIO

import httpx
import pytest
from sqlalchemy import update

from tereno.core.file_limit import MAX_FILE_BYTES
from tereno.models.users import UserRow
from tests.support.files import CONTENT, build_upload_fields, list_stored_files
from tests.support.responses import get_error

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


@pytest.mark.parametrize(
    ("user_columns", "expected_status"), [({"rights": []}, 403), ({"active": False}, 401)]
)
def test_access_revoked_while_the_file_arrives_refuses_the_upload(
    jana, database, user_columns, expected_status
):
    class RevokingSource(BytesIO):
        def read(self, size):
            if self.tell() == 0:
                database.execute(update(UserRow).values(user_columns))
            return super().read(size)

    assert stream_uploads(jana, [RevokingSource(LARGE_CONTENT)]) == [expected_status]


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
