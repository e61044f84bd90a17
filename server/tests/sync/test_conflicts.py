from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.sync import build_delete, build_update, push_change


@pytest.fixture(autouse=True)
def record(jana, main_system):
    main_system.put_record()


@pytest.mark.parametrize("change", [build_update(title="Mine"), build_delete()])
def test_stale_base_version_returns_the_current_record(jana, petr, change):
    push_change(petr, build_update(title="Theirs"))

    result = push_change(jana, change)

    assert (result["status"], result["error"]["code"]) == (409, "version_conflict")
    assert (result["record"]["title"], result["record"]["version"]) == ("Theirs", 2)


def test_conflict_lists_who_changed_what_since_the_base_version(jana, petr, main_system):
    push_change(jana, build_update(values={"price": 1}))
    push_change(petr, build_update(base_version=2, title="Theirs", values={"note": "Leaks"}))
    main_system.put_record(baseVersion=3, status="done")

    edits = push_change(jana, build_update(base_version=2, title="Mine"))["edits"]

    assert [(edit["userId"], edit["fieldKeys"]) for edit in edits] == [
        ("petr", ["title", "note"]),
        (None, ["status"]),
    ]


def test_base_version_ahead_of_the_server_is_a_conflict(jana):
    result = push_change(jana, build_update(base_version=5, title="Mine"))

    assert (result["status"], result["edits"]) == (409, [])


@pytest.mark.parametrize("base_version", [1, 2])
def test_edit_of_a_deleted_record_is_a_conflict(jana, petr, base_version):
    push_change(petr, build_delete())

    result = push_change(jana, build_update(base_version=base_version, title="Mine"))

    assert (result["status"], result["record"]["deleted"]) == (409, True)


def test_delete_of_a_deleted_record_succeeds_without_a_second_event(jana, petr, main_system):
    push_change(petr, build_delete())

    assert push_change(jana, build_delete())["status"] == 200
    assert len(main_system.fetch_events()) == 1


def test_one_of_concurrent_edits_is_applied(jana):
    changes = [build_update(title=f"Title {index}") for index in range(10)]

    with ThreadPoolExecutor(10) as executor:
        results = executor.map(lambda change: push_change(jana, change), changes)

    assert sorted(result["status"] for result in results) == [200] + [409] * 9
