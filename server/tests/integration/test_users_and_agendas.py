import pytest

from tereno.core.dependencies import get_settings
from tests.support.main_system import build_field


def test_integration_is_off_without_a_key(main_system, app, settings):
    app.dependency_overrides[get_settings] = lambda: settings.model_copy(
        update={"integration_key": None}
    )

    assert main_system.client.get("/integration/events").status_code == 401


def test_omitted_user_fields_stay_as_they_are(main_system):
    client = main_system.sign_in(terminalId="T1")
    user = client.get("/me").json()

    main_system.put_valid_item("users", {"id": "jana", "displayName": "Jana Nová"})

    assert client.get("/me").json() == user | {"displayName": "Jana Nová"}


def test_omitted_agenda_fields_stay_as_they_are(main_system):
    main_system.put_agenda()
    client = main_system.sign_in()
    [agenda] = client.get("/agendas").json()

    main_system.put_valid_item("agendas", {"id": "orders", "name": "Zakázky"})

    assert client.get("/agendas").json() == [agenda | {"name": "Zakázky"}]


def test_duplicate_login_fails_only_its_item(main_system):
    logins = {"a": "jana", "b": " JANA ", "c": "petr"}
    items = [{"id": key, "systemLogin": login, "displayName": key} for key, login in logins.items()]

    results = main_system.put_items("users", *items)

    assert [result["status"] for result in results] == [200, 409, 200]


def test_new_user_needs_a_login_and_a_name(main_system):
    [result] = main_system.put_items("users", {"id": "jana"})

    assert result["error"]["fieldErrors"] == {"systemLogin": "required", "displayName": "required"}


@pytest.mark.parametrize(
    "fields",
    [
        {"passwordHash": "5f4dcc3b5aa765d61d8327deb882cf99"},
        {"passwordHash": "$2b$31$" + "." * 53},
        {"passwordHash": "$2b$04$" + "." * 53, "password": "both"},
        {"password": ""},
        {"systemLogin": None},
    ],
)
def test_invalid_user_is_refused(main_system, fields):
    main_system.put_user()

    assert main_system.put_items("users", {"id": "jana", **fields})[0]["status"] == 422


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"fieldDefs": [build_field("a"), build_field("a")]}, "unique"),
        ({"fieldDefs": [build_field("title")]}, "reserved"),
        ({"fieldDefs": [build_field("a", "choice")]}, "options"),
        ({"fieldDefs": [build_field("a", "reference")]}, "referenceAgendaId"),
        ({"fieldDefs": [build_field("a", "table")]}, "columns"),
        ({"fieldDefs": [build_field("a", "colour")]}, "fieldDefs.0.type"),
        ({"payable": True}, "amount"),
        (
            {"payable": True, "fieldDefs": [build_field("amount"), build_field("currency")]},
            "number",
        ),
        ({"isAsset": True}, "holderId"),
        (
            {
                "isAsset": True,
                "fieldDefs": [build_field("location", "location"), build_field("holderId")],
            },
            "text or choice",
        ),
    ],
)
def test_invalid_agenda_is_refused_and_changes_nothing(main_system, fields, expected_message):
    main_system.put_agenda()
    client = main_system.sign_in()
    agendas = client.get("/agendas").json()

    [result] = main_system.put_items("agendas", {"id": "orders", **fields})

    assert expected_message in result["error"]["message"]
    assert client.get("/agendas").json() == agendas
