"""Batch upserts that keep the index in the state file up to date."""

from collections.abc import Callable, Container
from http import HTTPStatus

import structlog

from tryton_connector.connector import Connector
from tryton_connector.state import REMOVED, Collection, compute_fingerprint
from tryton_connector.tereno_client import ItemResult
from tryton_connector.tryton_client import JsonObject

logger = structlog.get_logger()


def send_changed_items(
    connector: Connector, collection: Collection, items: list[JsonObject]
) -> list[ItemResult]:
    """Send the items that Tereno has not confirmed with this content. Return the failures."""
    confirmed = connector.state.get_fingerprints(collection)
    fingerprints = {item["id"]: compute_fingerprint(item) for item in items}
    changed = [item for item in items if confirmed.get(item["id"]) != fingerprints[item["id"]]]
    results = send_items(connector, collection, changed)
    rows = [
        {"id": result.id, "fingerprint": fingerprints[result.id], "version": result.version}
        for result in results
        if result.status == HTTPStatus.OK
    ]
    connector.state.store_items(collection, *rows)
    failures = [result for result in results if result.status != HTTPStatus.OK]
    for failure in failures:
        logger.warning("item_refused", collection=collection, id=failure.id, error=failure.error)
    return failures


def remove_other_items(
    connector: Connector,
    collection: Collection,
    kept_ids: Container[str],
    build_removal: Callable[[str], JsonObject],
) -> list[ItemResult]:
    """Send `build_removal(id)` for each item outside `kept_ids`. Return the conflicts."""
    sent_ids = connector.state.get_fingerprints(collection)
    items = [build_removal(item_id) for item_id in sent_ids if item_id not in kept_ids]
    results = send_items(connector, collection, items)
    # Any other failure means that the item never arrived, or is a task that is already closed.
    rows = [
        {"id": result.id, "fingerprint": REMOVED, "version": result.version}
        for result in results
        if not result.is_version_conflict
    ]
    connector.state.store_items(collection, *rows)
    return [result for result in results if result.is_version_conflict]


def send_items(
    connector: Connector, collection: Collection, items: list[JsonObject]
) -> list[ItemResult]:
    state = connector.state
    state.mark_unconfirmed(collection, *(item["id"] for item in items))
    versions = state.get_versions(collection)
    return connector.tereno.put_items(
        collection, [item | {"baseVersion": versions[item["id"]]} for item in items]
    )
