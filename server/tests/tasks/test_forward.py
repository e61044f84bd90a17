import pytest

from tests.support.responses import get_error, get_json
from tests.support.tasks import APPROVER_RIGHTS, act_on_task, fetch_tasks, put_task

pytestmark = pytest.mark.usefixtures("petr")


def forward_task(client, target_user_id="petr", **fields):
    return act_on_task(client, state="forwarded", targetUserId=target_user_id, **fields)


def test_forward_closes_the_task_and_names_the_target(jana, main_system):
    forward_task(jana)

    task = fetch_tasks(main_system)[0]
    assert (task["state"], task["targetUserId"]) == ("forwarded", "petr")


def test_target_gets_an_open_task_with_the_same_step_and_due_date(jana, petr):
    forward_task(jana)

    [task] = get_json(petr.get("/tasks", params={"state": "open"}))["tasks"]
    assert (task["step"], task["dueAt"]) == ("Approve purchase", "2027-01-07T11:00:00Z")


def test_event_names_the_new_task(jana, main_system):
    forward_task(jana)

    [event] = main_system.fetch_events()
    assert event["newValues"]["newTaskId"] == fetch_tasks(main_system)[1]["id"]


def test_replay_opens_no_second_task(jana, main_system):
    forward_task(jana, id="change-1")
    forward_task(jana, id="change-1")

    assert [task["state"] for task in fetch_tasks(main_system)] == ["forwarded", "open"]


def test_approval_ignores_a_target(jana, main_system):
    act_on_task(jana, targetUserId="petr")

    assert [task["targetUserId"] for task in fetch_tasks(main_system)] == [None]


def test_forward_requires_a_target(jana):
    response = forward_task(jana, None)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"targetUserId": "required"}


@pytest.mark.parametrize("target_user_id", ["jana", "unknown"])
def test_target_must_be_another_existing_user(jana, target_user_id):
    assert forward_task(jana, target_user_id).json()["code"] == "target_not_eligible"


@pytest.mark.parametrize("fields", [{"rights": []}, {"agendaIds": []}, {"active": False}])
def test_target_must_be_able_to_act(jana, main_system, fields):
    main_system.put_user(**{"id": "eva", "rights": APPROVER_RIGHTS} | fields)

    response = forward_task(jana, "eva")

    assert get_error(response) == (422, "target_not_eligible")
    assert [task["state"] for task in fetch_tasks(main_system)] == ["open"]


def test_target_must_be_a_reader_of_a_restricted_record(jana, main_system):
    main_system.put_record(id="secret", readerIds=["jana"])
    put_task(main_system, id="t2", recordId="secret")

    assert forward_task(jana, task_id="t2").json()["code"] == "target_not_eligible"
