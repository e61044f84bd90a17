from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.responses import get_error, get_json
from tests.support.sync import pull_page
from tests.support.tasks import act_on_task, fetch_tasks, put_task


def test_approval_closes_the_task_with_its_comment(jana):
    result = get_json(act_on_task(jana, comment=" V pořádku. "))

    [task] = result["record"]["tasks"]
    assert (task["state"], task["comment"]) == ("approved", "V pořádku.")
    assert task["actedAt"] is not None


def test_action_keeps_the_record_version(jana):
    result = get_json(act_on_task(jana))

    assert (result["previousVersion"], result["version"]) == (1, 1)


def test_action_reaches_other_users_through_the_feed(jana, petr):
    cursor = pull_page(petr)["cursor"]

    act_on_task(jana)

    [record] = pull_page(petr, cursor)["records"]
    assert record["tasks"][0]["state"] == "approved"


def test_action_is_logged_for_the_main_system(jana, main_system):
    act_on_task(jana, state="rejected", comment="Too expensive")

    [event] = main_system.fetch_events()
    assert (event["type"], event["userId"], event["entityId"]) == ("task.rejected", "jana", "t1")
    assert event["newValues"]["comment"] == "Too expensive"


@pytest.mark.parametrize("comment", [None, "", " \n\u00a0"])
def test_rejection_requires_a_comment(jana, comment):
    response = act_on_task(jana, state="rejected", comment=comment)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"comment": "required"}


def test_replay_succeeds_without_acting_again(jana, main_system):
    first_result = get_json(act_on_task(jana, id="change-1"))

    assert get_json(act_on_task(jana, id="change-1")) == first_result
    assert len(main_system.fetch_events()) == 1


def test_second_action_is_refused(jana, main_system):
    act_on_task(jana)

    response = act_on_task(jana, state="rejected", comment="No")

    assert get_error(response) == (409, "task_already_acted")
    assert fetch_tasks(main_system)[0]["state"] == "approved"


def test_exactly_one_of_concurrent_actions_succeeds(jana):
    with ThreadPoolExecutor(max_workers=6) as executor:
        responses = list(executor.map(act_on_task, [jana] * 6))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_task_stays_open_when_the_record_changed(jana, main_system):
    main_system.put_record(baseVersion=1, title="Pump 8")

    response = act_on_task(jana, recordVersion=1)

    assert get_error(response) == (409, "version_conflict")
    assert fetch_tasks(main_system)[0]["state"] == "open"


def test_withdrawn_task_is_refused(jana, main_system):
    put_task(main_system, state="withdrawn")

    response = act_on_task(jana)

    assert get_error(response) == (409, "task_withdrawn")


def test_only_the_assignee_may_act(petr):
    assert act_on_task(petr).status_code == 403


def test_action_requires_the_right(jana, main_system):
    main_system.put_valid_item("users", {"id": "jana", "rights": []})

    assert act_on_task(jana).status_code == 403


@pytest.mark.usefixtures("petr")
def test_action_requires_a_visible_record(jana, main_system):
    main_system.put_record(id="secret", readerIds=["petr"])
    put_task(main_system, id="t2", recordId="secret")

    assert act_on_task(jana, "t2").status_code == 403


def test_unknown_task_is_not_found(jana):
    assert act_on_task(jana, "unknown").status_code == 404
