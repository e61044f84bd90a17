"""One sync cycle. Start reading here."""

from tryton_connector.agenda_mapping import load_mappings
from tryton_connector.connector import Connector
from tryton_connector.snapshot import take_snapshot
from tryton_connector.to_tereno.attachments import send_attachments
from tryton_connector.to_tereno.records import send_agendas, send_records
from tryton_connector.to_tereno.tasks import send_tasks
from tryton_connector.to_tereno.users import send_users
from tryton_connector.to_tryton.events import process_events


def run_sync_cycle(connector: Connector) -> None:
    """May be interrupted at any point: the next cycle completes the work."""
    mappings = load_mappings(connector.gateway, connector.configuration.agendas)
    send_agendas(connector, list(mappings.values()))
    process_events(connector, mappings)

    users = connector.gateway.fetch_users()
    snapshots = [take_snapshot(connector.gateway, mapping, users) for mapping in mappings.values()]
    are_readers_current = send_records(connector, snapshots, len(users))
    if not are_readers_current:
        # A record may still be open to everyone, so new users wait for the next cycle.
        sent_user_ids = connector.state.get_fingerprints("users")
        users = [user for user in users if str(user.id) in sent_user_ids]
    send_users(connector, snapshots, users)
    send_tasks(connector, snapshots)
    send_attachments(connector, snapshots)
