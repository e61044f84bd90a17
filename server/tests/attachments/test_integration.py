from tests.support.files import CONTENT, import_file, list_stored_files, upload_file
from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page


def test_imported_file_reaches_the_feed(jana, main_system):
    cursor = pull_page(jana)["cursor"]

    attachment = get_json(import_file(main_system))

    assert pull_page(jana, cursor)["records"][0]["attachments"] == [attachment]


def test_repeated_import_changes_nothing(jana, main_system, settings):
    import_file(main_system)
    cursor = pull_page(jana)["cursor"]

    assert import_file(main_system).status_code == 200
    assert pull_page(jana, cursor)["records"] == []
    assert len(list_stored_files(settings)) == 1


def test_import_cannot_replace_the_content_of_a_file(main_system):
    import_file(main_system)

    assert get_error(import_file(main_system, b"other content")) == (409, "already_exists")


def test_import_to_an_unknown_record_leaves_no_file(main_system, settings):
    assert get_error(import_file(main_system, parentId="unknown")) == (404, "not_found")
    assert list_stored_files(settings) == []


def test_main_system_downloads_a_users_file(jana, main_system):
    upload_file(jana)

    assert main_system.client.get("/integration/attachments/a1/file").content == CONTENT


def test_deleted_attachment_leaves_its_record(jana, main_system):
    upload_file(jana)
    cursor = pull_page(jana)["cursor"]

    main_system.client.delete("/integration/attachments/a1")

    assert pull_page(jana, cursor)["records"][0]["attachments"] == []
