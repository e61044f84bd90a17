from tryton_connector.connector import Connector
from tryton_connector.gateway_client import TrytonUser
from tryton_connector.snapshot import Snapshot
from tryton_connector.to_tereno.items import remove_other_items, send_changed_items
from tryton_connector.tryton_client import JsonObject

TRYTON_MODES = {"create": "create", "update": "write", "delete": "delete"}


def send_users(connector: Connector, snapshots: list[Snapshot], users: list[TrytonUser]) -> None:
    items = [build_user(user, snapshots, connector.configuration.terminals) for user in users]
    remove_other_items(connector, "users", {item["id"] for item in items}, build_deactivation)
    end_outdated_sessions(connector, users)
    send_changed_items(connector, "users", items)


def end_outdated_sessions(connector: Connector, users: list[TrytonUser]) -> None:
    """Sign out the users whose Tryton password has changed."""
    fingerprints = connector.state.get_fingerprints("passwords")
    for user in users:
        if fingerprints.get(str(user.id)) != user.password_fingerprint:
            connector.tereno.end_sessions(str(user.id))
            connector.state.store_items(
                "passwords", {"id": str(user.id), "fingerprint": user.password_fingerprint}
            )


def build_deactivation(user_id: str) -> JsonObject:
    """Release the login too, because Tryton may give it to another user."""
    return {"id": user_id, "active": False, "systemLogin": f"deactivated:{user_id}"}


def build_user(
    user: TrytonUser, snapshots: list[Snapshot], terminals: dict[str, str]
) -> JsonObject:
    user_id = str(user.id)
    readable = [snapshot for snapshot in snapshots if user_id in snapshot.access_by_user_id]
    return {
        "id": user_id,
        "systemLogin": user.login,
        "displayName": user.name,
        "email": user.email,
        "active": True,
        # Without a hash, Tereno asks the connector to check the password.
        "passwordHash": None,
        "terminalId": terminals.get(user.login),
        "agendaIds": [snapshot.mapping.id for snapshot in readable],
        "rights": [right for snapshot in readable for right in list_rights(snapshot, user_id)],
    }


def list_rights(snapshot: Snapshot, user_id: str) -> list[str]:
    agenda_id, configuration = snapshot.mapping.id, snapshot.mapping.configuration
    access = snapshot.access_by_user_id[user_id]
    rights = [
        f"agenda:{agenda_id}:{operation}"
        for operation in configuration.operations
        if TRYTON_MODES[operation] in access.modes
    ]
    if configuration.payment_method and "pay" in access.buttons:
        rights.append(f"agenda:{agenda_id}:pay")
    if configuration.approval and "approve" in access.buttons:
        rights.append("tasks:act")
    return rights
