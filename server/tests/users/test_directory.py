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


def test_namesakes_are_qualified_by_email(main_system):
    main_system.put_user(id="petr1", displayName="Petr Novák", email="petr@example.test")
    main_system.put_user(id="petr2", displayName="PETR NOVÁK", email="novak@example.test")

    directory = fetch_directory(main_system.sign_in())

    assert directory["petr1"]["nameQualifier"] == "petr@example.test"
    assert directory["petr2"]["nameQualifier"] == "novak@example.test"


def test_namesake_without_email_is_qualified_by_id(main_system):
    main_system.put_user(id="petr1", displayName="Petr Novák", systemLogin="pnovak", email="")
    main_system.put_user(id="petr2", displayName="Petr Novák")

    assert fetch_directory(main_system.sign_in())["petr1"]["nameQualifier"] == "petr1"
