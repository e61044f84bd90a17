from collections import defaultdict

from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.connector import Connector
from tryton_connector.gateway_client import build_call
from tryton_connector.tereno_client import Event
from tryton_connector.tryton_client import JsonObject, RefusalError


def fetch_current_row(
    connector: Connector, mapping: AgendaMapping, event: Event, *extra_paths: str
) -> JsonObject:
    phone_ids = connector.gateway.fetch_phone_ids(
        event_type="record.created", entity_id=event.record_id
    )
    tryton_id = next(iter(phone_ids), None) or mapping.parse_record_id(event.record_id)
    domain: list[object] = [mapping.configuration.domain, ["id", "=", tryton_id]]
    paths = sorted({*mapping.list_read_paths(), *extra_paths})
    for row in connector.gateway.read_rows(mapping.model, domain, paths):
        return row
    raise RefusalError("This record is no longer available in Tryton.")


def get_timestamps(mapping: AgendaMapping, row: JsonObject) -> dict[str, str]:
    """Return the timestamps of `row` and of the child rows that hold its editable fields."""
    timestamps = {f"{mapping.model},{row['id']}": row["_timestamp"]}
    for field in mapping.fields.values():
        if field.relation and "_timestamp" in (child := field.find_source_row(row)):
            timestamps[f"{field.relation['relation']},{child['id']}"] = child["_timestamp"]
    return timestamps


def build_create_calls(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    # Ids with a colon are reserved for records created in Tryton.
    if ":" in event.record_id:
        raise RefusalError("This record has an invalid ID. Create it again.")
    values = build_tryton_values(mapping, flatten_values(event.new_values), row=None)
    return [build_call(mapping.model, "create", [values])]


def build_update_calls(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    row = fetch_current_row(connector, mapping, event)
    old_values, new_values = flatten_values(event.old_values), flatten_values(event.new_values)
    values = build_tryton_values(mapping, new_values, row)
    for key, new_value in new_values.items():
        require_current_value(mapping, row, key, [old_values.get(key), new_value])
    timestamps = get_timestamps(mapping, row)
    return [build_call(mapping.model, "write", [row["id"]], values, timestamps=timestamps)]


def build_delete_calls(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    row = fetch_current_row(connector, mapping, event)
    deleted_values = flatten_values(connector.tereno.fetch_record(event.record_id))
    for key in mapping.editable_fields:
        require_current_value(mapping, row, key, [deleted_values.get(key)])
    timestamps = get_timestamps(mapping, row)
    return [build_call(mapping.model, "delete", [row["id"]], timestamps=timestamps)]


def build_attachment_calls(
    connector: Connector, mapping: AgendaMapping, event: Event
) -> list[JsonObject]:
    row = fetch_current_row(connector, mapping, event)
    content = connector.tereno.download_attachment(event.entity_id)
    if content is None:
        raise RefusalError("The file was removed before it reached Tryton.")
    values = {
        "resource": f"{mapping.model},{row['id']}",
        "name": event.new_values["fileName"],
        "description": event.new_values["caption"],
        "data": content,
    }
    return [build_call("ir.attachment", "create", [values])]


def require_current_value(
    mapping: AgendaMapping, row: JsonObject, key: str, expected_values: list[object]
) -> None:
    if flatten_values(mapping.build_content(row))[key] not in expected_values:
        label = mapping.editable_fields[key].label
        raise RefusalError(f"Someone changed “{label}” in Tryton before your edit arrived.")


def flatten_values(content: JsonObject) -> JsonObject:
    title = {"title": content["title"]} if "title" in content else {}
    return {**title, **content.get("values", {})}


def build_tryton_values(
    mapping: AgendaMapping, values: JsonObject, row: JsonObject | None
) -> JsonObject:
    """Return the argument of Tryton's `write` for `row`, or of `create` if `row` is None."""
    tryton_values: JsonObject = {}
    # Fields of one child, such as street and city, must end up in one command.
    values_by_child: dict[tuple[str, str | None, int | None], JsonObject] = defaultdict(dict)
    for key, value in values.items():
        field = mapping.editable_fields.get(key)
        if field is None:
            raise RefusalError(f"“{key}” can no longer be edited.")
        if field.relation:
            child_id = field.find_source_row(row).get("id") if row else None
            child = (field.relation["name"], field.configuration.child_type, child_id)
            values_by_child[child][field.name] = field.convert_to_tryton(value)
        else:
            tryton_values[field.name] = field.convert_to_tryton(value)
    for (relation_name, child_type, child_id), child_values in values_by_child.items():
        commands = tryton_values.setdefault(relation_name, [])
        commands.append(build_child_command(child_type, child_id, child_values))
    return tryton_values


def build_child_command(
    child_type: str | None, child_id: int | None, values: JsonObject
) -> list[object]:
    if child_type and all(value is None for value in values.values()):
        return ["delete", [child_id] if child_id else []]
    if child_id:
        return ["write", [child_id], values]
    return ["create", [{"type": child_type, **values} if child_type else values]]
