import structlog

from tryton_connector.agenda_mapping import AgendaMapping
from tryton_connector.connector import Connector
from tryton_connector.state import UNCONFIRMED
from tryton_connector.tereno_client import Event
from tryton_connector.to_tryton.approvals import build_decision_calls, refuse_forwarding
from tryton_connector.to_tryton.payments import build_payment_calls
from tryton_connector.to_tryton.records import (
    build_attachment_calls,
    build_create_calls,
    build_delete_calls,
    build_update_calls,
)
from tryton_connector.tryton_client import RefusalError

CALL_BUILDERS = {
    "record.created": build_create_calls,
    "record.updated": build_update_calls,
    "record.deleted": build_delete_calls,
    "attachment.uploaded": build_attachment_calls,
    "task.approved": build_decision_calls,
    "task.rejected": build_decision_calls,
    "task.forwarded": refuse_forwarding,
    "payment.approved": build_payment_calls,
}

logger = structlog.get_logger()


def process_events(connector: Connector, mappings: dict[str, AgendaMapping]) -> None:
    """Read until a page is empty, so that no version fetched here includes an unprocessed edit."""
    for record_id, fingerprint in connector.state.get_fingerprints("records").items():
        if fingerprint == UNCONFIRMED:
            refresh_record_version(connector, record_id)
    while True:
        cursor = connector.state.get_cursor()
        events, next_cursor = connector.tereno.fetch_events(cursor)
        if next_cursor == cursor:
            return
        for event in events:
            if event.type in CALL_BUILDERS and event.agenda_id in mappings:
                process_event(connector, mappings[event.agenda_id], event)
        connector.state.store_cursor(next_cursor)


def process_event(connector: Connector, mapping: AgendaMapping, event: Event) -> None:
    """Safe to repeat: Tryton answers every attempt with the outcome of the first."""
    try:
        calls = CALL_BUILDERS[event.type](connector, mapping, event)
        rejection = connector.gateway.apply_event(event, calls)
    except RefusalError as error:
        rejection = connector.gateway.apply_event(event, [], rejection=str(error))
    if rejection:
        logger.warning("event_rejected", event_id=event.id, type=event.type, message=rejection)
        connector.tereno.reject_event(event.id, rejection)
    invalidate_sent_items(connector, event, is_rejected=bool(rejection))


def invalidate_sent_items(connector: Connector, event: Event, *, is_rejected: bool) -> None:
    """Make this cycle send Tryton's state of everything that the event changed in Tereno."""
    state = connector.state
    refresh_record_version(connector, event.record_id)
    # A rejected file stays out of the index, so that its only copy is not deleted.
    if event.type == "attachment.uploaded" and not is_rejected:
        state.mark_unconfirmed("attachments", event.entity_id)
    # An acted task cannot be reopened. Once it counts as removed, the user gets a new one.
    if event.type.startswith("task.") and is_rejected:
        state.mark_removed("tasks", event.entity_id)
    if event.type == "task.forwarded":
        state.mark_unconfirmed("tasks", event.new_values["newTaskId"])


def refresh_record_version(connector: Connector, record_id: str) -> None:
    version = connector.tereno.fetch_record(record_id).get("version")
    connector.state.store_items(
        "records", {"id": record_id, "fingerprint": UNCONFIRMED, "version": version}
    )
