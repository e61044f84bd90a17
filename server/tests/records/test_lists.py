import pytest

from tests.support.main_system import build_field
from tests.support.responses import get_json
from tests.support.sync import list_record_ids


@pytest.fixture
def jana(main_system):
    main_system.put_agenda()
    return main_system.sign_in()


def fetch_page(client, **parameters):
    return get_json(client.get("/agendas/orders/records", params=parameters))


def fetch_ids(client, **parameters):
    return list_record_ids(fetch_page(client, **parameters))


def test_most_recently_changed_record_is_first(main_system, jana):
    main_system.put_record(id="newer", updatedAt="2027-01-02T00:00:00Z")
    main_system.put_record(id="older", updatedAt="2027-01-01T00:00:00Z")

    assert fetch_ids(jana) == ["newer", "older"]


def test_cursor_pages_through_records_with_equal_timestamps(main_system, jana):
    for record_id in "abc":
        main_system.put_record(id=record_id, updatedAt="2027-01-01T00:00:00.123456Z")

    first_page = fetch_page(jana, limit=2)
    last_page = fetch_page(jana, limit=2, cursor=first_page["cursor"])

    assert (list_record_ids(first_page), first_page["hasMore"]) == (["c", "b"], True)
    assert (list_record_ids(last_page), last_page["hasMore"]) == (["a"], False)


@pytest.mark.parametrize(
    "query", ["zadost", "žádost", "PŘEVOD", " prevod  zadost ", "0142", "cerpadlo"]
)
def test_search_matches_title_key_and_values_ignoring_case_and_accents(main_system, jana, query):
    main_system.put_record(key="SO-2027-0142", title="Žádost o převod", values={"note": "Čerpadlo"})
    main_system.put_record(id="other")

    assert fetch_ids(jana, q=query) == ["r1"]


def test_search_matches_a_number_field(main_system, jana):
    main_system.put_agenda(fieldDefs=[build_field("amount", "number")])
    main_system.put_record(values={"amount": 12480.5})
    main_system.put_record(id="other", values={"amount": 990})

    assert fetch_ids(jana, q="12480.5") == ["r1"]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/", "'"])
def test_search_treats_sql_metacharacters_as_text(main_system, jana, character):
    main_system.put_record(title=f"Sleva 10{character}")
    main_system.put_record(id="other", title="Sleva 100")

    assert fetch_ids(jana, q=f"10{character}") == ["r1"]


@pytest.mark.parametrize(
    "parameters",
    [
        {"status": "done"},
        {"status": ["done", "cancelled"]},
        {"owner": "petr"},
        {"dateFrom": "2020-03-01T00:00:00+01:00", "dateTo": "2020-03-02T00:00:00+01:00"},
    ],
)
def test_filter_selects_matching_records(main_system, jana, parameters):
    main_system.put_record(status="done", ownerId="petr", updatedAt="2020-02-29T23:30:00Z")
    main_system.put_record(id="earlier", updatedAt="2020-02-29T22:30:00Z")
    main_system.put_record(id="later")

    assert fetch_ids(jana, **parameters) == ["r1"]


def test_date_selects_the_records_last_changed_on_that_utc_day(main_system, jana):
    main_system.put_record(updatedAt="2020-03-01T00:00:00Z")
    main_system.put_record(id="earlier", updatedAt="2020-02-29T23:59:59Z")
    main_system.put_record(id="later", updatedAt="2020-03-02T00:00:00Z")

    assert fetch_ids(jana, date="2020-03-01") == ["r1"]


def test_empty_parameters_filter_nothing(main_system, jana):
    names = ["cursor", "q", "status", "owner", "date", "dateFrom", "dateTo"]
    main_system.put_record()

    assert fetch_ids(jana, **dict.fromkeys(names, "")) == ["r1"]


def test_search_across_agendas_covers_only_assigned_ones(main_system):
    for agenda_id in ("orders", "assets", "salaries"):
        main_system.put_agenda(id=agenda_id)
        main_system.put_record(id=agenda_id, agendaId=agenda_id)

    page = main_system.sign_in(agendaIds=["orders", "assets"]).get("/records?q=pump").json()

    assert list_record_ids(page) == ["assets", "orders"]


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({}, 200),
        ({"readerIds": ["jana"]}, 200),
        ({"readerIds": [], "ownerId": "jana"}, 200),
        ({"readerIds": []}, 403),
        ({"readerIds": ["petr"], "ownerId": "petr"}, 403),
        ({"deleted": True}, 404),
    ],
)
def test_detail_and_list_agree_on_visibility(main_system, jana, fields, expected_status):
    main_system.put_record(**fields)

    assert jana.get("/records/r1").status_code == expected_status
    assert fetch_ids(jana) == (["r1"] if expected_status == 200 else [])


@pytest.mark.parametrize("parameters", [{"cursor": "forged"}, {"q": "\x00"}, {"limit": 0}])
def test_invalid_parameter_is_refused(jana, parameters):
    assert jana.get("/agendas/orders/records", params=parameters).status_code == 422
