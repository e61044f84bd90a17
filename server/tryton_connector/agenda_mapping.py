"""Converts a Tryton model to an agenda, and its rows to records."""

from collections import defaultdict
from functools import cache

from tryton_connector.configuration import (
    AgendaConfiguration,
    ConfigurationError,
    FieldConfiguration,
)
from tryton_connector.field_mapping import FieldMapping, MetadataLoader, get_options
from tryton_connector.gateway_client import GatewayClient
from tryton_connector.tryton_client import JsonObject

MAX_TITLE_LENGTH = 500


class AgendaMapping:
    def __init__(
        self, agenda_id: str, configuration: AgendaConfiguration, load_metadata: MetadataLoader
    ) -> None:
        self.id = agenda_id
        self.configuration = configuration
        self.model = configuration.model
        self.status_labels = get_options(load_metadata(self.model).get("state", {}))
        is_writable = not {"create", "update"}.isdisjoint(configuration.operations)
        title = FieldConfiguration(path=configuration.title_field, editable=is_writable)
        self.title = FieldMapping(self.model, title, load_metadata)
        record_key = FieldConfiguration(path=configuration.key_field)
        self.key = FieldMapping(self.model, record_key, load_metadata)
        self.fields = {
            key: FieldMapping(self.model, field, load_metadata)
            for key, field in configuration.fields.items()
        }
        self.all_fields = [self.key, self.title, *self.fields.values()]
        self.editable_fields = {
            key: field
            for key, field in {"title": self.title, **self.fields}.items()
            if field.configuration.editable
        }
        self.validate_states()

    def validate_states(self) -> None:
        states = list(self.configuration.status_colors)
        if self.configuration.approval:
            states.append(self.configuration.approval.state)
        for state in states:
            if state not in self.status_labels:
                raise ConfigurationError(f"State {state!r} is not in {list(self.status_labels)}.")

    def list_read_paths(self) -> list[str]:
        paths = {path for field in self.all_fields for path in field.list_read_paths()}
        if self.status_labels:
            paths.add("state")
        return sorted(paths | {"rec_name", "create_uid", "_timestamp"})

    def group_field_names_by_model(self) -> dict[str, list[str]]:
        names_by_model = defaultdict(list, {"ir.attachment": ["name", "data"]})
        for field in self.all_fields:
            for model, name in field.source_fields:
                names_by_model[model].append(name)
        return names_by_model

    def build_agenda(self) -> JsonObject:
        colors = self.configuration.status_colors
        return {
            "id": self.id,
            "name": self.configuration.name,
            "icon": self.configuration.icon,
            "fieldDefs": [field.build_definition(key) for key, field in self.fields.items()],
            "statuses": [
                {"value": state, "label": label, "color": colors.get(state, "gray")}
                for state, label in self.status_labels.items()
            ],
            "canCreate": "create" in self.configuration.operations,
            "canUpdate": "update" in self.configuration.operations,
            "canDelete": "delete" in self.configuration.operations,
            "payable": bool(self.configuration.payment_method),
        }

    def build_content(self, row: JsonObject) -> JsonObject:
        """Normalized as Tereno stores it, so that it compares equal to an event's old values."""
        title = str(self.title.read_value(row) or row["rec_name"].strip() or row["id"])
        return {
            "key": str(self.key.read_value(row) or row["id"]),
            "title": title[:MAX_TITLE_LENGTH].strip(),
            "status": row.get("state"),
            "values": {key: field.read_value(row) for key, field in self.fields.items()},
            "paid": row.get("state") == "paid",
        }

    def format_record_id(self, tryton_id: int) -> str:
        return f"{self.id}:{tryton_id}"

    def parse_record_id(self, record_id: str) -> int | None:
        agenda_id, _, number = record_id.partition(":")
        return int(number) if agenda_id == self.id and number.isdecimal() else None


def load_mappings(
    gateway: GatewayClient, agendas: dict[str, AgendaConfiguration]
) -> dict[str, AgendaMapping]:
    load_metadata = cache(gateway.fetch_field_metadata)
    mappings = {}
    for agenda_id, configuration in agendas.items():
        try:
            mappings[agenda_id] = AgendaMapping(agenda_id, configuration, load_metadata)
            gateway.validate_domain(configuration.model, configuration.domain)
        except ConfigurationError as error:
            raise ConfigurationError(f"agendas.{agenda_id}: {error}") from error
    return mappings
