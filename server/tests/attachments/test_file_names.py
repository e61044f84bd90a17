from urllib.parse import quote, unquote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tereno.attachments.storage import encode_file_name
from tests.support.files import CONTENT, list_stored_files, upload_file
from tests.support.responses import get_json


def upload_and_get_attachment(client, **fields):
    [attachment] = get_json(upload_file(client, **fields))["record"]["attachments"]
    return attachment


def test_decomposed_name_is_stored_in_nfc(jana):
    attachment = upload_and_get_attachment(jana, fileName="Z\u030ca\u0301dost c\u030c1.jpg")

    assert attachment["fileName"] == "Žádost č1.jpg"
    assert attachment["storagePath"].split("/")[1] == "%C5%BD%C3%A1dost%20%C4%8D1.jpg"


def test_name_comes_from_the_form_field_and_not_the_part_header(jana):
    attachment = upload_and_get_attachment(jana, fileName="Žádost č1.jpg", part_name="dost 1.jpg")

    assert attachment["fileName"] == "Žádost č1.jpg"


@pytest.mark.parametrize(
    "file_name",
    ["Žádost č1.jpg", "ř" * 400 + ".pdf", "契約書 📎.pdf", "عقد.pdf", 'a"\r\nX-Header: 1.txt'],
)
def test_download_carries_the_full_name(jana, file_name):
    upload_file(jana, fileName=file_name)

    response = jana.get("/attachments/a1/file")

    assert response.content == CONTENT
    expected_header = f"attachment; filename*=utf-8''{quote(file_name)}"
    assert response.headers["Content-Disposition"] == expected_header


@pytest.mark.parametrize("file_name", ["../../a.jpg", "/tmp/a.jpg", "..", ".", "%partial"])
def test_name_cannot_leave_the_directory_of_its_file(jana, settings, file_name):
    upload_file(jana, fileName=file_name)

    [path] = list_stored_files(settings)
    assert path.parent.parent == settings.storage_directory
    assert unquote(path.name) == file_name


@given(st.text(st.characters(codec="utf-8"), min_size=1, max_size=400))
def test_encoded_name_is_a_prefix_that_fits_and_keeps_the_extension(stem):
    segment = encode_file_name(f"{stem}.jpg")

    assert len(segment) <= 255
    assert segment.endswith(".jpg")
    assert stem.startswith(unquote(segment, errors="strict").removesuffix(".jpg"))
