from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.connector import Connector
from tryton_connector.gateway_client import build_call
from tryton_connector.tereno_client import Event
from tryton_connector.to_tereno.tasks import format_task_key, get_task_key
from tryton_connector.to_tryton.records import fetch_current_row, get_timestamps
from tryton_connector.tryton_client import JsonObject, RefusalError

BUTTONS = {"task.approved": "approve", "task.rejected": "reject"}


def build_decision_calls(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    row = fetch_current_row(connector, mapping, event)
    # In another state Tryton's buttons would succeed and do nothing.
    if get_task_key(event.entity_id) != format_task_key(mapping, row, event.user_id):
        raise RefusalError("This request was changed or decided in Tryton before your answer.")
    timestamps = get_timestamps(mapping, row)
    calls = [build_call(mapping.model, BUTTONS[event.type], [row["id"]], timestamps=timestamps)]
    if comment := event.new_values["comment"]:
        note = {"resource": f"{mapping.model},{row['id']}", "message": comment}
        # A note needs write access to the record, which an approver may lack.
        calls.append(build_call("ir.note", "create", [note]) | {"check_access": False})
    return calls


def refuse_forwarding(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    raise RefusalError("This task can’t be forwarded. Everyone who may approve it already has it.")
