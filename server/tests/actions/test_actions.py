from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_json

ACTIONS = [
    {"id": "complete", "label": "Complete", "fromStatuses": ["new"], "toStatus": "done"},
    {"id": "remind", "label": "Send reminder", "fromStatuses": ["new"]},
]


@pytest.fixture(autouse=True)
def jana(main_system):
    main_system.put_agenda(actions=ACTIONS, canEditStatus=False)
    main_system.put_record()
    action_ids = ["complete", "remind", "removed"]
    return main_system.sign_in(rights=[f"agenda:orders:action:{name}" for name in action_ids])


def execute_action(client, action_id="complete", record_id="r1", **fields):
    body = {"id": str(uuid4()), "actionId": action_id, "baseVersion": 1} | fields
    return client.post(f"/records/{record_id}/actions", json=body)


def test_action_stores_its_status_as_a_new_version(jana):
    result = get_json(execute_action(jana))

    assert result["record"]["status"] == "done"
    assert (result["previousVersion"], result["version"]) == (1, 2)


def test_action_without_a_status_keeps_the_version(jana):
    record = get_json(execute_action(jana, "remind"))["record"]

    assert (record["status"], record["version"]) == ("new", 1)


@pytest.mark.parametrize(("action_id", "status"), [("complete", "done"), ("remind", "new")])
def test_action_is_logged_for_the_main_system(jana, main_system, action_id, status):
    execute_action(jana, action_id)

    [event] = main_system.fetch_events()
    assert (event["type"], event["userId"], event["entityId"]) == ("record.action", "jana", "r1")
    assert event["newValues"] == {"actionId": action_id, "status": status}


def test_replay_succeeds_without_a_second_event(jana, main_system):
    first_result = get_json(execute_action(jana, "remind", id="change-1"))

    assert get_json(execute_action(jana, "remind", id="change-1")) == first_result
    assert len(main_system.fetch_events()) == 1


def test_action_on_an_outdated_version_is_refused(jana, main_system):
    main_system.put_record(baseVersion=1, title="Pump 8")

    response = execute_action(jana, baseVersion=1)

    assert get_error(response) == (409, "version_conflict")
    assert main_system.fetch_record()["status"] == "new"


def test_action_requires_one_of_its_statuses(jana):
    execute_action(jana)

    response = execute_action(jana, "remind", baseVersion=2)

    assert get_error(response) == (409, "action_not_available")


def test_action_that_the_agenda_lacks_is_refused(jana):
    response = execute_action(jana, "removed")

    assert get_error(response) == (422, "action_not_available")


def test_action_requires_its_own_right(main_system):
    petr = main_system.sign_in(id="petr", rights=["agenda:orders:action:remind"])

    assert execute_action(petr).status_code == 403


def test_action_requires_a_visible_record(jana, main_system):
    main_system.put_record(id="secret", readerIds=[])

    assert execute_action(jana, record_id="secret").status_code == 403


def test_unknown_record_is_not_found(jana):
    assert execute_action(jana, record_id="unknown").status_code == 404
