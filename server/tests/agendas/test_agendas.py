def test_only_assigned_agendas_are_listed_in_the_order_first_sent(main_system):
    for agenda_id in ("orders", "salaries", "assets", "orders"):
        main_system.put_agenda(id=agenda_id)

    agendas = main_system.sign_in(agendaIds=["assets", "orders"]).get("/agendas").json()

    assert [agenda["id"] for agenda in agendas] == ["orders", "assets"]


def test_flag_needs_both_the_agenda_and_the_right(main_system):
    main_system.put_agenda(canDelete=False)
    client = main_system.sign_in(rights=["agenda:orders:create", "agenda:orders:delete"])

    [agenda] = client.get("/agendas").json()

    flags = [agenda[name] for name in ("canCreate", "canUpdate", "canEditStatus", "canDelete")]
    assert flags == [True, False, False, False]


def test_actions_without_the_right_are_omitted(main_system):
    actions = [{"id": name, "label": name, "fromStatuses": ["new"]} for name in ("start", "cancel")]
    main_system.put_agenda(actions=actions)

    [agenda] = main_system.sign_in(rights=["agenda:orders:action:start"]).get("/agendas").json()

    assert [action["id"] for action in agenda["actions"]] == ["start"]
