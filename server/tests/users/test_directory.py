def fetch_directory(client):
    return {user["id"]: user for user in client.get("/users").json()}


def test_directory_has_names_but_no_account_details(main_system):
    main_system.put_user(id="petr", active=False)

    assert fetch_directory(main_system.sign_in())["petr"] == {
        "id": "petr",
        "displayName": "Petr",
        "active": False,
        "taskAgendaIds": [],
    }


def test_task_agendas_are_those_shared_with_the_caller(main_system):
    main_system.put_user(id="petr", agendaIds=["orders", "salaries"], rights=["tasks:act"])

    assert fetch_directory(main_system.sign_in())["petr"]["taskAgendaIds"] == ["orders"]


def test_user_without_any_access_sees_only_themselves(main_system):
    main_system.put_user(id="petr")

    assert list(fetch_directory(main_system.sign_in(agendaIds=[], rights=[]))) == ["jana"]
