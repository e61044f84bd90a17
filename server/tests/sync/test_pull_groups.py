"""Pulls of several users that share one statement."""

import asyncio
import json

import pytest

from tereno.sync.page_keys import FeedCursor, PullRequest
from tests.support.sync import list_record_ids, pull_page


@pytest.fixture
def build_pull(get_session_id):
    def build_caught_up_pull(client, limit=10):
        cursor = FeedCursor.decode(pull_page(client)["cursor"])
        return PullRequest(get_session_id(client), cursor, limit)

    return build_caught_up_pull


@pytest.fixture
def pull_together(app, lifespan_client):
    async def read_pages(pulls):
        reads = map(app.state.change_feed.read_page, pulls)
        return await asyncio.gather(*reads, return_exceptions=True)

    return lambda *pulls: lifespan_client.portal.call(read_pages, pulls)


def list_pulled_ids(results):
    return [list_record_ids(json.loads(result.page_json)) for result in results]


def test_each_pull_has_the_rights_of_its_user(build_pull, pull_together, jana, petr, main_system):
    pulls = [build_pull(jana), build_pull(petr)]
    main_system.put_record(readerIds=["jana"])

    assert list_pulled_ids(pull_together(*pulls)) == [["r1"], []]


def test_each_pull_starts_at_its_cursor(build_pull, pull_together, jana, main_system):
    earlier_pull = build_pull(jana)
    main_system.put_record(id="a")
    later_pull = build_pull(jana)
    main_system.put_record(id="b")

    assert list_pulled_ids(pull_together(later_pull, earlier_pull)) == [["b"], ["a", "b"]]


def test_each_pull_keeps_its_limit(build_pull, pull_together, jana, main_system):
    pulls = [build_pull(jana, limit=1), build_pull(jana, limit=2)]
    main_system.put_record(id="a")
    main_system.put_record(id="b")

    assert list_pulled_ids(pull_together(*pulls)) == [["a"], ["a", "b"]]


def test_ended_session_fails_only_its_own_pull(build_pull, pull_together, jana, petr, main_system):
    pulls = [build_pull(jana), build_pull(petr)]
    main_system.put_user(id="jana", active=False)

    error, result = pull_together(*pulls)

    assert (error.status, result.user_id) == (401, "petr")
