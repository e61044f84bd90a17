from tests.support.files import list_stored_files, upload_file
from tests.support.responses import get_error


def test_uploaded_page_is_served_so_that_it_never_runs(jana):
    upload_file(jana, b"<script>alert(1)</script>", fileName="page.html", mime="text/html")

    headers = jana.get("/attachments/a1/file").headers

    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["Content-Security-Policy"].startswith("sandbox;")
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_invalid_content_type_is_served_as_binary(jana):
    upload_file(jana, mime="not a type")

    assert jana.get("/attachments/a1/file").headers["Content-Type"] == "application/octet-stream"


def test_file_of_a_hidden_record_is_refused(jana, main_system):
    upload_file(jana)
    petr = main_system.sign_in(id="petr")
    main_system.put_record(baseVersion=1, readerIds=["jana"])

    assert get_error(petr.get("/attachments/a1/file")) == (403, "forbidden")


def test_file_of_a_deleted_record_is_not_found(jana, main_system):
    upload_file(jana)
    main_system.put_record(baseVersion=1, deleted=True)

    assert get_error(jana.get("/attachments/a1/file")) == (404, "not_found")


def test_file_missing_from_storage_is_not_found(jana, settings):
    upload_file(jana)
    list_stored_files(settings)[0].unlink()

    assert get_error(jana.get("/attachments/a1/file")) == (404, "not_found")
