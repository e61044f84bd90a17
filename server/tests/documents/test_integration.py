import pytest

from tests.support.files import import_file
from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page


@pytest.fixture
def fetch_new_changes(jana):
    """Returns the feed page of what changed since the test began."""
    cursor = pull_page(jana)["cursor"]
    return lambda: pull_page(jana, cursor)


def put_second_version(main_system, **fields):
    import_file(main_system, id="v2", parentType="document", parentId="d1")
    [result] = main_system.put_items("documents", {"id": "d1", "attachmentId": "v2"} | fields)
    return result


def test_unchanged_items_change_nothing(main_system, document, fetch_new_changes):
    main_system.put_valid_item("folders", {"id": "f1", "name": "Contracts"})
    main_system.put_valid_item("documents", document)

    page = fetch_new_changes()
    assert (page["folders"], page["documents"]) == ([], [])


def test_rename_keeps_the_omitted_fields(main_system, fetch_new_changes):
    main_system.put_valid_item("documents", {"id": "d1", "name": "Dodatek.pdf"})

    [document] = fetch_new_changes()["documents"]
    assert (document["name"], document["folderId"]) == ("Dodatek.pdf", "f1")


def test_deletions_reach_the_feed(main_system, fetch_new_changes):
    main_system.put_valid_item("documents", {"id": "d1", "deleted": True})
    main_system.put_valid_item("folders", {"id": "f1", "deleted": True})

    page = fetch_new_changes()
    assert (page["removedFolderIds"], page["removedDocumentIds"]) == (["f1"], ["d1"])


def test_folder_with_content_cannot_be_deleted(main_system):
    [result] = main_system.put_items("folders", {"id": "f1", "deleted": True})

    assert result["error"]["code"] == "folder_not_empty"


def test_folder_cannot_move_into_its_descendant(main_system):
    results = main_system.put_items(
        "folders", {"id": "f2", "parentId": "f1", "name": "Child"}, {"id": "f1", "parentId": "f2"}
    )

    assert [result["status"] for result in results] == [200, 422]


def test_invalid_item_does_not_fail_the_others(main_system):
    results = main_system.put_items(
        "documents",
        {"id": "d2", "name": "Incomplete.pdf"},
        {"id": "d1", "folderId": "unknown"},
        {"id": "d1", "name": "Dodatek.pdf"},
    )

    assert [result["status"] for result in results] == [422, 404, 200]


def test_refused_item_leaves_no_partial_change(main_system):
    put_second_version(main_system, baseVersion=1, checkedOutBy="unknown")

    assert get_json(main_system.client.get("/integration/documents/d1"))["currentVersion"] == 1


def test_item_changes_a_document_created_earlier_in_its_batch(main_system, fetch_new_changes):
    import_file(main_system, id="a2", parentType="document", parentId="d2")
    new_document = {"id": "d2", "folderId": "f1", "name": "Návrh.pdf", "attachmentId": "a2"}

    main_system.put_items("documents", new_document, {"id": "d2", "name": "Dodatek.pdf"})

    assert [document["name"] for document in fetch_new_changes()["documents"]] == ["Dodatek.pdf"]


def test_new_file_adds_a_version(main_system):
    put_second_version(main_system, baseVersion=1)

    document = get_json(main_system.client.get("/integration/documents/d1"))
    assert [version["attachment"]["id"] for version in document["versions"]] == ["d1-v1", "v2"]


def test_new_version_needs_the_current_base_version(main_system):
    assert put_second_version(main_system)["error"]["code"] == "version_conflict"


def test_new_version_is_refused_during_a_check_out(jana, main_system):
    jana.post("/documents/d1/checkout")

    assert put_second_version(main_system, baseVersion=1)["error"]["code"] == "checked_out"


def test_check_out_in_the_main_system_blocks_phones(jana, petr, main_system):
    main_system.put_valid_item("documents", {"id": "d1", "checkedOutBy": "petr"})

    assert get_error(jana.post("/documents/d1/checkout")) == (409, "checked_out")


def test_item_cannot_take_over_or_end_a_check_out(jana, petr, main_system, fetch_new_changes):
    jana.post("/documents/d1/checkout")

    main_system.put_items(
        "documents", {"id": "d1", "checkedOutBy": None}, {"id": "d1", "checkedOutBy": "petr"}
    )

    assert fetch_new_changes()["documents"][0]["checkedOutBy"] == "jana"


def test_version_by_the_holder_ends_the_check_out(jana, main_system, fetch_new_changes):
    jana.post("/documents/d1/checkout")

    put_second_version(main_system, baseVersion=1, createdBy="jana")

    [document] = fetch_new_changes()["documents"]
    assert (document["currentVersion"], document["checkedOutBy"]) == (2, None)
