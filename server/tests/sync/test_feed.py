import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest

from tereno.records.queries import find_record_rows
from tereno.sync.feed_sources import FeedPosition
from tereno.sync.page_keys import FeedCursor
from tests.support.files import import_file
from tests.support.sync import (
    build_create,
    build_delete,
    build_update,
    list_record_ids,
    pull_page,
    push_change,
    push_changes,
)


def test_first_page_starts_a_full_sync_and_counts_the_visible_records(jana, main_system):
    push_changes(jana, *map(build_create, "abc"))
    main_system.put_record(id="hidden", readerIds=[])

    page = pull_page(jana, limit=2)

    assert (page["isFullResync"], page["totalRecordCount"], page["hasMore"]) == (True, 3, True)


def test_large_count_arrives_with_the_second_page_only(jana, monkeypatch):
    monkeypatch.setattr("tereno.sync.feed.MAX_FIRST_PAGE_COUNT", 2)
    push_changes(jana, *map(build_create, "abc"))

    pages = [pull_page(jana, limit=1)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(jana, pages[-1]["cursor"], limit=1))

    assert [page["totalRecordCount"] for page in pages] == [None, 3, None]


def test_paging_resumes_inside_one_transaction(jana):
    push_changes(jana, *map(build_create, "abc"))

    page = pull_page(jana, pull_page(jana, limit=2)["cursor"], limit=2)

    assert (list_record_ids(page), page["hasMore"], page["isFullResync"]) == (["c"], False, False)


def test_page_of_several_chunks_is_complete_and_ordered(jana, monkeypatch):
    monkeypatch.setattr("tereno.sync.record_json.CHUNK_SIZE", 2)
    push_changes(jana, *map(build_create, "edcba"))

    assert list_record_ids(pull_page(jana)) == list("abcde")


@pytest.mark.parametrize("record_id", ['a","b', "a\\", "NULL", " {ž}\n"])
def test_id_with_array_syntax_is_delivered(jana, record_id):
    push_change(jana, build_create(record_id))

    assert list_record_ids(pull_page(jana)) == [record_id]


def test_incremental_page_has_only_what_changed(jana, petr):
    push_changes(jana, *map(build_create, "abc"))
    cursor = pull_page(jana)["cursor"]
    push_changes(petr, build_update("a", title="Changed"), build_delete("b"))

    page = pull_page(jana, cursor)

    assert (list_record_ids(page), page["removedRecordIds"]) == (["a"], ["b"])
    assert pull_page(jana, page["cursor"])["records"] == []


def test_record_is_delivered_again_with_a_new_child_at_the_same_version(jana, main_system):
    main_system.put_record()
    cursor = pull_page(jana)["cursor"]
    import_file(main_system)

    [record] = pull_page(jana, cursor)["records"]

    assert (record["version"], len(record["attachments"])) == (1, 1)


def test_record_pulled_by_its_reader_stays_hidden_from_others(jana, petr, main_system):
    main_system.put_record(readerIds=["petr"])
    assert list_record_ids(pull_page(petr)) == ["r1"]

    assert pull_page(jana)["records"] == []


def test_record_hidden_while_its_page_is_read_is_not_delivered(jana, main_system, monkeypatch):
    main_system.put_record(id="r1")

    async def hide_and_find_record_rows(connection, record_ids):
        await asyncio.to_thread(main_system.put_record, id="r1", baseVersion=1, readerIds=[])
        return await find_record_rows(connection, record_ids)

    monkeypatch.setattr("tereno.sync.record_json.find_record_rows", hide_and_find_record_rows)

    page = pull_page(jana)

    assert (page["records"], page["removedRecordIds"]) == ([], ["r1"])


def test_page_is_read_at_most_twice_under_continuous_edits(jana, main_system, monkeypatch):
    main_system.put_record(id="r1")
    base_versions = iter(range(1, 10))

    async def edit_and_find_record_rows(connection, record_ids):
        version = next(base_versions)
        await asyncio.to_thread(
            main_system.put_record, id="r1", baseVersion=version, title=f"Edit {version}"
        )
        return await find_record_rows(connection, record_ids)

    monkeypatch.setattr("tereno.sync.record_json.find_record_rows", edit_and_find_record_rows)

    assert [record["title"] for record in pull_page(jana)["records"]] == ["Edit 1"]


def test_no_record_is_skipped_while_writers_commit_concurrently(jana, petr):
    expected_ids = {f"r{index}" for index in range(60)}
    pulled_ids, cursor, is_finished = set(), "", False

    with ThreadPoolExecutor(6) as executor:
        writes = [executor.submit(push_change, petr, build_create(name)) for name in expected_ids]
        while not is_finished:
            is_finished = all(write.done() for write in writes)
            page = pull_page(jana, cursor)
            pulled_ids.update(list_record_ids(page))
            cursor = page["cursor"]

    assert pulled_ids == expected_ids


@pytest.mark.parametrize(
    "initial_access", [{}, {"readerIds": ["jana"]}, {"readerIds": [], "ownerId": "jana"}]
)
def test_record_is_removed_for_a_former_reader(jana, main_system, initial_access):
    main_system.put_record(**initial_access)
    cursor = pull_page(jana)["cursor"]
    main_system.put_record(baseVersion=1, readerIds=["petr"], ownerId=None)
    main_system.put_record(baseVersion=2, title="Changed afterwards")

    page = pull_page(jana, cursor)

    assert (page["records"], page["removedRecordIds"]) == ([], ["r1"])


def test_id_of_a_record_that_was_never_visible_is_not_disclosed(jana, main_system):
    main_system.put_record(readerIds=["petr"])
    main_system.put_record(baseVersion=1, deleted=True)

    page = pull_page(jana)

    assert (page["records"], page["removedRecordIds"]) == ([], [])


def test_record_arrives_for_a_new_reader(jana, main_system):
    main_system.put_record(readerIds=[])
    cursor = pull_page(jana)["cursor"]
    main_system.put_record(baseVersion=1, readerIds=["jana"])

    assert list_record_ids(pull_page(jana, cursor)) == ["r1"]


def test_change_of_agendas_restarts_the_feed_with_the_new_access(jana, main_system):
    main_system.put_record()
    main_system.put_agenda(id="assets")
    main_system.put_record(id="old-asset", agendaId="assets")
    cursor = pull_page(jana)["cursor"]
    main_system.put_user(agendaIds=["assets"])

    page = pull_page(jana, cursor)

    assert (page["isFullResync"], list_record_ids(page)) == (True, ["old-asset"])


def test_reordered_rights_and_a_new_name_do_not_restart_the_feed(jana, main_system):
    cursor = pull_page(jana)["cursor"]
    main_system.put_user(displayName="Jana Nová", rights=jana.get("/me").json()["rights"][::-1])

    assert pull_page(jana, cursor)["isFullResync"] is False


@pytest.mark.parametrize(
    ("collection", "item"),
    [("users", {"id": "jana", "displayName": "J"}), ("agendas", {"id": "orders", "name": "O"})],
)
def test_metadata_version_changes_only_with_the_content(jana, main_system, collection, item):
    versions = [pull_page(jana)["metadataVersion"]]
    for _ in range(2):
        main_system.put_valid_item(collection, item)
        versions.append(pull_page(jana)["metadataVersion"])

    assert versions[0] != versions[1] == versions[2]


@pytest.mark.parametrize("since", ["forged", "žluť", "e30", "\x00"])
def test_undecodable_cursor_is_refused(jana, since):
    assert jana.get("/changes", params={"since": since}).json()["code"] == "invalid_cursor"


@pytest.mark.parametrize("position", [FeedPosition(2**70), FeedPosition(0, "\x00")])
def test_cursor_with_an_impossible_position_is_refused(jana, position):
    cursor = FeedCursor.decode(pull_page(jana)["cursor"])
    cursor.positions["records"] = position

    assert jana.get("/changes", params={"since": cursor.encode()}).status_code == 422
