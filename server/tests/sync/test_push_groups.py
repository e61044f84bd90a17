"""Pushes of several users that share one transaction."""

import pytest

from tereno.core.batches import MAX_BATCH_SIZE
from tereno.core.callers import load_caller
from tereno.sync.push import can_commit_together, commit_pushes
from tereno.sync.push_state import PushRequest
from tereno.sync.schemas import RecordChange
from tests.support.sync import build_create, build_update


@pytest.fixture
def build_request(app, lifespan_client, get_session_id):
    async def load_user(client):
        async with app.state.database.read_engine.connect() as connection:
            return await load_caller(connection, session_id=get_session_id(client))

    def build_push_request(client, *changes):
        user = lifespan_client.portal.call(load_user, client)
        return PushRequest(user, [RecordChange.model_validate(change) for change in changes])

    return build_push_request


@pytest.fixture
def commit_together(app, lifespan_client, build_request, jana, petr):
    def commit_changes(jana_change, petr_change):
        requests = [build_request(jana, jana_change), build_request(petr, petr_change)]
        results_by_push = lifespan_client.portal.call(commit_pushes, app.state.database, requests)
        return [result for [result] in results_by_push]

    return commit_changes


def test_each_record_keeps_its_author(commit_together):
    results = commit_together(build_create("a"), build_create("b"))

    assert [result.record.updated_by for result in results] == ["jana", "petr"]


def test_events_follow_the_order_of_the_pushes(commit_together, main_system):
    commit_together(build_create("a"), build_create("b"))

    events = main_system.fetch_events()
    assert [(event["userId"], event["entityId"]) for event in events] == [
        ("jana", "a"),
        ("petr", "b"),
    ]


def test_new_records_get_distinct_keys(commit_together):
    results = commit_together(build_create("a"), build_create("b"))

    assert [result.record.key for result in results] == ["SO-0001", "SO-0002"]


def test_record_of_another_pusher_stays_hidden(commit_together, main_system):
    main_system.put_record(id="hidden", readerIds=["jana"])

    results = commit_together(build_create(), build_update("hidden", title="Changed"))

    assert [result.status for result in results] == [200, 403]


def test_reference_is_checked_for_each_pusher(commit_together, main_system):
    main_system.put_record(id="hidden", readerIds=["jana"])
    values = {"parent": "hidden"}

    results = commit_together(build_create("a", values=values), build_create("b", values=values))

    assert [result.status for result in results] == [200, 422]


def test_agenda_of_another_pusher_stays_unavailable(commit_together, main_system):
    main_system.put_valid_item("users", {"id": "petr", "agendaIds": []})

    results = commit_together(build_create("a"), build_create("b"))

    assert [result.status for result in results] == [200, 403]


def test_equal_change_ids_of_two_users_are_both_applied(commit_together):
    results = commit_together(build_create("a") | {"id": "c1"}, build_create("b") | {"id": "c1"})

    assert [result.record.id for result in results] == ["a", "b"]


@pytest.mark.parametrize(("record_id", "expected"), [("a", False), ("b", True)])
def test_group_addresses_a_record_only_once(build_request, jana, record_id, expected):
    group = [build_request(jana, build_update("a"))]

    assert can_commit_together(build_request(jana, build_update(record_id)), group) == expected


def test_full_batch_is_a_group_of_its_own(build_request, jana):
    changes = [build_update(str(index)) for index in range(MAX_BATCH_SIZE)]
    group = [build_request(jana, *changes)]

    assert not can_commit_together(build_request(jana, build_update()), group)
