from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select, update

from tereno.auth.jobs import remove_expired_sessions
from tereno.core.jobs import run_job
from tereno.core.tokens import decode_token, encode_token
from tereno.models.users import SessionRow


@pytest.fixture
def tokens(main_system):
    return main_system.start_session()


@pytest.fixture
def get_access_status(create_client):
    return lambda access_token: create_client(access_token).get("/me").status_code


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def test_refresh_returns_a_new_working_pair(client, tokens, get_access_status):
    new_tokens = refresh_tokens(client, tokens).json()

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert get_access_status(new_tokens["accessToken"]) == 200


def test_refresh_can_be_repeated_after_a_lost_reply(client, tokens):
    refresh_tokens(client, tokens)

    retried_tokens = refresh_tokens(client, tokens).json()

    assert refresh_tokens(client, retried_tokens).status_code == 200


def test_delayed_duplicate_of_a_refresh_keeps_the_first_reply_valid(client, tokens):
    first_reply = refresh_tokens(client, tokens).json()
    refresh_tokens(client, tokens)

    assert refresh_tokens(client, first_reply).status_code == 200


def test_refresh_token_is_refused_once_its_successor_was_used(client, tokens):
    refresh_tokens(client, refresh_tokens(client, tokens).json())

    assert refresh_tokens(client, tokens).status_code == 401


def test_token_types_are_not_interchangeable(client, tokens, get_access_status):
    assert get_access_status(tokens["refreshToken"]) == 401
    assert refresh_tokens(client, {"refreshToken": tokens["accessToken"]}).status_code == 401


def test_expired_access_token_is_refused(tokens, settings, get_access_status):
    claims = decode_token(settings, "access", tokens["accessToken"])
    expired_claims = replace(claims, expires_at=datetime.now(UTC) - timedelta(seconds=1))

    assert get_access_status(encode_token(settings, "access", expired_claims)) == 401


def test_token_signed_with_another_secret_is_refused(tokens, settings, get_access_status):
    claims = decode_token(settings, "access", tokens["accessToken"])
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})

    assert get_access_status(encode_token(other_settings, "access", claims)) == 401


def test_logout_invalidates_both_tokens(client, create_client, tokens, get_access_status):
    assert create_client(tokens["accessToken"]).post("/auth/logout").status_code == 204

    assert get_access_status(tokens["accessToken"]) == 401
    assert refresh_tokens(client, tokens).status_code == 401


def test_logout_keeps_the_session_of_another_device(main_system, tokens, get_access_status):
    main_system.sign_in().post("/auth/logout")

    assert get_access_status(tokens["accessToken"]) == 200


@pytest.mark.parametrize("change", [{"active": False}, {"password": "new password"}])
def test_account_change_ends_sessions(client, main_system, tokens, get_access_status, change):
    main_system.put_user(**change)

    assert get_access_status(tokens["accessToken"]) == 401
    assert refresh_tokens(client, tokens).status_code == 401


def test_resending_the_same_password_keeps_sessions(main_system, tokens, get_access_status):
    main_system.put_user(displayName="Jana Nová")

    assert get_access_status(tokens["accessToken"]) == 200


def test_main_system_can_end_the_sessions_of_a_user(main_system, tokens, get_access_status):
    assert main_system.client.delete("/integration/users/jana/sessions").status_code == 204

    assert get_access_status(tokens["accessToken"]) == 401


def test_cleanup_job_removes_only_expired_sessions(main_system, database, settings):
    main_system.start_session(id="expired")
    database.execute(update(SessionRow).values(expires_at=func.now()))
    main_system.start_session(id="current")

    run_job(remove_expired_sessions, settings)

    assert database.scalars(select(SessionRow.user_id)).all() == ["current"]
