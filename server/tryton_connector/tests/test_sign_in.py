import httpx

from tryton_connector.tests.phone import post_login
from tryton_connector.tests.tryton_data import USER_PASSWORD


def test_user_signs_in_with_tryton_password(tereno, phone):
    response = post_login(tereno, phone.user, USER_PASSWORD)

    assert response.status_code == 200


def test_wrong_password_is_refused(tereno, phone):
    response = post_login(tereno, phone.user, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_password_of_another_user_who_took_over_the_login_is_refused(tereno, tryton, new_phone):
    tryton.write("res.user", new_phone.user.id, login=f"former-{new_phone.user.login}")
    tryton.create_user(new_phone.user.login)

    assert post_login(tereno, new_phone.user).status_code == 401


def test_login_of_deactivated_user_can_be_reused(tryton, create_phone, new_phone):
    login = new_phone.user.login
    tryton.write("res.user", new_phone.user.id, login=f"former-{login}", active=False)

    successor_phone = create_phone(login)

    assert successor_phone.fetch_profile()["id"] == str(successor_phone.user.id)


def test_password_change_ends_sessions(tryton, run_sync, new_phone):
    tryton.write("res.user", new_phone.user.id, password="nový klíč 2030")

    run_sync()

    assert new_phone.client.get("/me").status_code == 401


def test_name_change_keeps_sessions(tryton, run_sync, new_phone):
    tryton.write("res.user", new_phone.user.id, name="Eva Malá")

    run_sync()

    assert new_phone.fetch_profile()["displayName"] == "Eva Malá"


def test_deactivation_ends_sessions(tryton, run_sync, new_phone):
    tryton.write("res.user", new_phone.user.id, active=False)

    run_sync()

    assert new_phone.client.get("/me").status_code == 401


def test_password_check_requires_integration_key(phone, password_check_port):
    body = {"userId": str(phone.user.id), "systemLogin": "jana", "password": USER_PASSWORD}

    response = httpx.post(f"http://127.0.0.1:{password_check_port}/password-check", json=body)

    assert response.status_code == 401
