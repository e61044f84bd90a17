import pytest

from tests.support.sync import pull_page
from tests.support.tasks import act_on_task, build_task, fetch_tasks, put_task


def test_new_task_travels_in_the_feed_without_a_new_record_version(jana, main_system):
    cursor = pull_page(jana)["cursor"]

    put_task(main_system, id="t2")

    [record] = pull_page(jana, cursor)["records"]
    assert [task["id"] for task in record["tasks"]] == ["t1", "t2"]
    assert record["version"] == 1


def test_unchanged_task_leaves_the_feed_empty(jana, main_system):
    cursor = pull_page(jana)["cursor"]

    put_task(main_system, dueAt="2027-01-07T12:00:00+01:00", state="open", comment=None)

    assert pull_page(jana, cursor)["records"] == []


def test_omitted_fields_stay(main_system):
    main_system.put_valid_item("tasks", {"id": "t1", "dueAt": None})

    [task] = fetch_tasks(main_system)
    assert (task["step"], task["dueAt"]) == ("Approve purchase", None)


def test_open_task_can_be_withdrawn(main_system):
    main_system.put_valid_item("tasks", {"id": "t1", "state": "withdrawn"})

    [task] = fetch_tasks(main_system)
    assert task["state"] == "withdrawn"
    assert task["actedAt"] is not None


@pytest.mark.parametrize("fields", [{"state": "open"}, {"state": "withdrawn"}, {"step": "Other"}])
def test_acted_task_is_immutable(jana, main_system, fields):
    act_on_task(jana)

    [result] = main_system.put_items("tasks", build_task(**fields))

    assert (result["status"], result["error"]["code"]) == (409, "task_already_acted")


def test_task_cannot_move_to_another_record(main_system):
    main_system.put_record(id="r2")

    [result] = main_system.put_items("tasks", build_task(recordId="r2"))

    assert result["error"]["fieldErrors"] == {"recordId": "read_only"}


@pytest.mark.parametrize("field_name", ["recordId", "assigneeId", "targetUserId"])
def test_unknown_reference_is_named(main_system, field_name):
    [result] = main_system.put_items("tasks", build_task(id="t2", **{field_name: "unknown"}))

    assert result["error"]["fieldErrors"] == {field_name: "not_found"}


def test_new_task_requires_its_record_assignee_and_step(main_system):
    [result] = main_system.put_items("tasks", {"id": "t2"})

    assert list(result["error"]["fieldErrors"]) == ["recordId", "assigneeId", "step"]


def test_invalid_item_fails_alone(main_system):
    results = main_system.put_items("tasks", build_task(id="t2", dueAt="soon"), build_task(id="t3"))

    assert [result["status"] for result in results] == [422, 200]
    assert [task["id"] for task in fetch_tasks(main_system)] == ["t1", "t3"]


def test_repeated_id_in_a_batch_applies_in_order(main_system):
    main_system.put_items("tasks", build_task(id="t2"), {"id": "t2", "step": "Check invoice"})

    assert fetch_tasks(main_system)[1]["step"] == "Check invoice"
