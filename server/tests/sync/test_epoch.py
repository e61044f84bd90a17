import subprocess
import sys

import pytest
from sqlalchemy import delete, update

from tereno.models.events import EventRow
from tereno.models.records import RecordRow
from tereno.models.sync import ChangeCounterRow
from tests.support.live_server import build_environment
from tests.support.sync import (
    build_create,
    build_update,
    list_record_ids,
    pull_page,
    push_change,
    push_changes,
)


@pytest.fixture
def renew_epoch(settings):
    command = [sys.executable, "-m", "tereno", "renew-epoch"]
    return lambda: subprocess.run(command, env=build_environment(settings), check=True)


def test_new_epoch_ends_all_sessions(jana, renew_epoch):
    renew_epoch()

    assert jana.get("/me").status_code == 401


def test_new_epoch_restarts_the_feed(jana, main_system, renew_epoch):
    main_system.put_record()
    cursor = pull_page(jana)["cursor"]

    renew_epoch()

    page = pull_page(main_system.sign_in(), cursor)
    assert (page["isFullResync"], list_record_ids(page)) == (True, ["r1"])


def test_event_cursor_from_after_the_backup_skips_no_new_event(
    jana, main_system, database, renew_epoch
):
    push_changes(jana, build_create("in-backup"), build_create("lost-in-restore"))
    cursor = main_system.client.get("/integration/events").json()["cursor"]
    database.execute(delete(EventRow).where(EventRow.entity_id == "lost-in-restore"))
    renew_epoch()
    push_change(main_system.sign_in(), build_create("after-restore"))

    page = main_system.client.get("/integration/events", params={"since": cursor}).json()

    assert [event["entityId"] for event in page["events"]] == ["after-restore"]


def test_queued_edit_of_an_unchanged_record_is_accepted(jana, main_system, renew_epoch):
    main_system.put_record()

    renew_epoch()

    assert push_change(main_system.sign_in(), build_update(title="Queued"))["status"] == 200


def test_queued_edit_of_a_lost_version_does_not_overwrite_a_later_edit(
    jana, main_system, renew_epoch
):
    main_system.put_record()
    renew_epoch()
    main_system.put_record(baseVersion=1, title="Edited after the restore")

    result = push_change(main_system.sign_in(), build_update(base_version=2, title="Queued"))

    assert result["status"] == 409


def test_queued_edit_of_a_lost_record_does_not_overwrite_its_reimport(
    jana, main_system, renew_epoch
):
    renew_epoch()
    main_system.put_record(title="Reimported after the restore")

    assert push_change(main_system.sign_in(), build_update(title="Queued"))["status"] == 409


def test_second_restore_of_one_backup_repeats_no_version(jana, main_system, database, renew_epoch):
    renew_epoch()
    main_system.put_record()
    lost_version = main_system.fetch_record()["version"]
    database.execute(delete(RecordRow))
    database.execute(update(ChangeCounterRow).values(min_record_version=1))

    renew_epoch()
    main_system.put_record()

    assert main_system.fetch_record()["version"] > lost_version
