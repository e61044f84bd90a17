"""Reads an agenda from Tryton in full.

Polling `write_date` would miss deletions, changed child rows, changed access rules and
transactions that commit late.
"""

from dataclasses import dataclass

from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.gateway_client import Access, GatewayClient, TrytonUser
from tryton_connector.tryton_client import JsonObject


@dataclass(frozen=True)
class Snapshot:
    mapping: AgendaMapping
    rows_by_record_id: dict[str, JsonObject]
    # Only the users who may read the agenda.
    access_by_user_id: dict[str, Access]

    def list_reader_ids(self, row: JsonObject) -> list[str]:
        return sorted(
            user_id
            for user_id, access in self.access_by_user_id.items()
            if row["id"] in access.readable_ids
        )


def take_snapshot(
    gateway: GatewayClient, mapping: AgendaMapping, users: list[TrytonUser]
) -> Snapshot:
    domain = mapping.configuration.domain
    phone_ids = gateway.fetch_phone_ids(agenda_id=mapping.id, event_type="record.created")
    rows_by_record_id = {
        phone_ids.get(row["id"]) or mapping.format_record_id(row["id"]): row
        for row in gateway.read_rows(mapping.model, domain, mapping.list_read_paths())
    }
    field_names = mapping.group_field_names_by_model()
    access_by_user_id = {
        str(user.id): access
        for user in users
        if (access := gateway.fetch_access(user.id, mapping.model, domain, field_names))
    }
    return Snapshot(mapping, rows_by_record_id, access_by_user_id)
