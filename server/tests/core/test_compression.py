import pytest

from tereno.core.middleware import MIN_COMPRESSED_BYTES
from tests.support.files import import_file

LONG_NOTE = "ž" * MIN_COMPRESSED_BYTES


@pytest.fixture
def jana(main_system):
    main_system.put_agenda()
    main_system.put_record(values={"note": LONG_NOTE})
    return main_system.sign_in()


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_large_response_is_compressed_if_the_client_accepts_gzip(jana, accepted, expected):
    response = jana.get("/records/r1", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["values"] == {"note": LONG_NOTE}


def test_content_length_is_the_compressed_size(jana):
    response = jana.get("/records/r1")

    assert int(response.headers["Content-Length"]) == response.num_bytes_downloaded


def test_small_response_is_not_compressed(jana):
    assert "Content-Encoding" not in jana.get("/me").headers


def test_download_is_not_compressed(jana, main_system):
    import_file(main_system, LONG_NOTE.encode())

    response = jana.get("/attachments/a1/file")

    assert int(response.headers["Content-Length"]) == len(LONG_NOTE.encode())
