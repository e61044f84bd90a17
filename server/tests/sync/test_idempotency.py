from concurrent.futures import ThreadPoolExecutor

from tests.support.sync import build_create, build_update, push_change, push_changes


def test_replay_returns_the_first_result(jana, main_system):
    change = build_create()

    assert push_change(jana, change) == push_change(jana, change)
    assert len(main_system.fetch_events()) == 1


def test_concurrent_replays_are_applied_once(jana, main_system):
    with ThreadPoolExecutor(10) as executor:
        results = executor.map(lambda change: push_change(jana, change), [build_create()] * 10)

    assert {result["status"] for result in results} == {200}
    assert len(main_system.fetch_events()) == 1


def test_change_repeated_within_a_batch_is_applied_once(jana, main_system):
    change = build_create()

    assert [result["status"] for result in push_changes(jana, change, change)] == [200, 200]
    assert len(main_system.fetch_events()) == 1


def test_replay_has_the_original_versions_and_the_current_record(jana, petr):
    change = build_create()
    push_change(jana, change)
    push_change(petr, build_update(title="Theirs"))

    result = push_change(jana, change)

    assert (result["previousVersion"], result["version"]) == (0, 1)
    assert result["record"]["title"] == "Theirs"


def test_replay_after_access_was_revoked_succeeds_without_the_record(jana, main_system):
    change = build_create()
    push_change(jana, change)
    main_system.put_user(agendaIds=[], rights=[])

    result = push_change(jana, change)

    assert (result["status"], "record" in result) == (200, False)


def test_change_ids_are_scoped_to_the_user(jana, petr):
    push_change(jana, build_create() | {"id": "shared"})

    result = push_change(petr, build_update(title="Theirs") | {"id": "shared"})

    assert result["version"] == 2


def test_change_id_reused_for_another_record_is_refused(jana):
    push_change(jana, build_create() | {"id": "reused"})

    result = push_change(jana, build_create("r2") | {"id": "reused"})

    assert result["error"]["code"] == "change_id_reused"


def test_refused_change_can_be_retried_under_the_same_id(jana, main_system):
    change = build_create()
    main_system.put_user(rights=[])
    assert push_change(jana, change)["status"] == 403
    main_system.put_user()

    assert push_change(jana, change)["status"] == 200
