from concurrent.futures import ThreadPoolExecutor

import bcrypt
import pytest
from sqlalchemy import func, update

from tereno.auth.throttling import MAX_FAILURES_PER_ADDRESS, MAX_FAILURES_PER_LOGIN
from tereno.models.users import LoginFailureRow
from tests.support.main_system import PASSWORD
from tests.support.responses import get_error


def log_in(client, login="jana", password=PASSWORD):
    return client.post("/auth/login", json={"systemLogin": login, "password": password})


def fail_logins(client, count, login="jana"):
    for _ in range(count):
        assert log_in(client, login, "wrong").status_code == 401


@pytest.fixture(autouse=True)
def user(main_system):
    main_system.put_user()


def test_login_returns_the_user_and_a_working_access_token(client, create_client):
    tokens = log_in(client).json()

    assert tokens["user"]["agendaIds"] == ["orders"]
    assert create_client(tokens["accessToken"]).get("/me").json() == tokens["user"]


@pytest.mark.parametrize("login", ["ŠÁRKA", "  šárka ", "S\u030ca\u0301rka"])
def test_login_ignores_case_outer_spaces_and_unicode_form(client, main_system, login):
    main_system.put_user(systemLogin="Šárka")

    assert log_in(client, login).status_code == 200


@pytest.mark.parametrize("password", ["wrong", "ř" * 37, "👍" * 1024])
def test_wrong_password_is_refused(client, password):
    response = log_in(client, password=password)

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_login_gets_the_same_answer_as_a_wrong_password(client):
    assert log_in(client, "nobody").json() == log_in(client, password="wrong").json()


def test_password_bytes_after_the_72nd_are_significant(client, main_system):
    main_system.put_user(password="ř" * 36 + "a")

    assert log_in(client, password="ř" * 36 + "b").status_code == 401


@pytest.mark.parametrize(("password", "expected_status"), [("imported", 200), ("ř" * 37, 401)])
def test_bcrypt_hash_from_the_main_system_is_verified(
    client, main_system, password, expected_status
):
    password_hash = bcrypt.hashpw(b"imported", bcrypt.gensalt(4)).decode()
    main_system.put_user(password=None, passwordHash=password_hash)

    assert log_in(client, password=password).status_code == expected_status


def test_deactivated_user_is_refused(client, main_system):
    main_system.put_user(active=False)

    assert log_in(client).status_code == 401


def test_user_without_a_password_is_refused_when_no_check_url_is_set(client, main_system):
    main_system.put_user(id="petr", password=None)

    assert log_in(client, "petr").status_code == 401


def test_repeated_failures_block_even_the_right_password(client):
    fail_logins(client, MAX_FAILURES_PER_ADDRESS)

    response = log_in(client)

    assert get_error(response) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 300


def test_unknown_login_is_throttled_like_a_known_one(client):
    fail_logins(client, MAX_FAILURES_PER_ADDRESS, "nobody")

    assert log_in(client, "nobody").status_code == 429


def test_failures_from_one_address_do_not_block_another(client, create_client):
    fail_logins(create_client(client=("192.0.2.1", 1)), MAX_FAILURES_PER_ADDRESS)

    assert log_in(client).status_code == 200


def test_failures_from_many_addresses_block_the_login(client, create_client):
    for index in range(MAX_FAILURES_PER_LOGIN):
        fail_logins(create_client(client=(f"192.0.2.{index}", 1)), 1)

    assert log_in(client).status_code == 429


def test_concurrent_guesses_get_no_more_verdicts_than_the_limit(client):
    with ThreadPoolExecutor(20) as executor:
        responses = executor.map(lambda index: log_in(client, password=f"guess {index}"), range(20))

    assert [response.status_code for response in responses].count(401) == MAX_FAILURES_PER_ADDRESS


def test_successful_login_resets_the_failure_count(client):
    fail_logins(client, MAX_FAILURES_PER_ADDRESS - 1)
    log_in(client)
    fail_logins(client, 1)

    assert log_in(client).status_code == 200


def test_failure_count_restarts_after_the_window(client, database):
    fail_logins(client, MAX_FAILURES_PER_ADDRESS)
    database.execute(update(LoginFailureRow).values(expires_at=func.now()))
    fail_logins(client, 1)

    assert log_in(client).status_code == 200
