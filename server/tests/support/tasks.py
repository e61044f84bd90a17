from uuid import uuid4

APPROVER_RIGHTS = ["tasks:act"]


def build_task(**fields):
    defaults = {"id": "t1", "recordId": "r1", "assigneeId": "jana", "step": "Approve purchase"}
    return defaults | fields


def put_task(main_system, **fields):
    return main_system.put_valid_item("tasks", build_task(**fields))


def act_on_task(client, task_id="t1", **fields):
    defaults = {"id": str(uuid4()), "state": "approved", "recordVersion": 1}
    return client.post(f"/tasks/{task_id}/act", json=defaults | fields)


def fetch_tasks(main_system):
    return main_system.fetch_record()["tasks"]
