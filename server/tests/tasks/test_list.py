import pytest

from tests.support.responses import get_json
from tests.support.tasks import put_task

pytestmark = pytest.mark.usefixtures("petr")


def fetch_task_ids(client, **params):
    return [task["id"] for task in get_json(client.get("/tasks", params=params))["tasks"]]


def test_list_omits_tasks_of_other_users(jana, main_system):
    put_task(main_system, id="t2", assigneeId="petr")

    assert fetch_task_ids(jana) == ["t1"]


def test_list_omits_tasks_on_hidden_records(jana, main_system):
    main_system.put_record(id="secret", readerIds=["petr"])
    put_task(main_system, id="t2", recordId="secret")

    assert fetch_task_ids(jana) == ["t1"]


def test_list_filters_by_state(jana, main_system):
    put_task(main_system, id="t2", state="approved")

    assert fetch_task_ids(jana, state="approved") == ["t2"]


def test_empty_parameters_filter_nothing(jana):
    assert fetch_task_ids(jana, state="", cursor="") == ["t1"]


def test_cursor_continues_the_list(jana, main_system):
    put_task(main_system, id="t2")

    first_page = get_json(jana.get("/tasks", params={"limit": 1}))

    assert first_page["hasMore"]
    assert fetch_task_ids(jana, cursor=first_page["cursor"]) == ["t2"]
